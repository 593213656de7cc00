import {expect, test} from 'vitest';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {aLine, Desk} from '../../../test/support/reviewing';

const COSTS = [debit('meetings', 1080, {taxRate: 8, qualifiedInvoice: false}), debit('books', 550)];
const receipt = (date, paidWith = 'cash') =>
  anEntry({
    date,
    source: 'scan',
    description: '',
    counterparty: '山猫商会',
    documentId: 'photo',
    lines: [...COSTS, credit(paidWith, 1630)],
  });
const cardLine = date => aLine('visa', date, -1630, 'YAMANEKO');
const fare = (date, changes?) => aLine('transit', date, -210, '運賃 渋谷 → 銀座', changes);

test.each(['cash', 'card', 'visa', 'ownerFunds'])(
  "merging a receipt paid with %s keeps its document and accounts, and the line's id",
  paidWith => {
    const line = cardLine('2026-03-08');
    const desk = new Desk([receipt('2026-03-05', paidWith), line]);
    expect(desk.review().lines).toEqual([]);
    desk.acceptAll();
    expect(desk.entries).toEqual([
      {
        ...line,
        date: '2026-03-05',
        status: 'confirmed',
        counterparty: '山猫商会',
        documentId: 'photo',
        lines: [...COSTS, credit('visa', 1630)],
      },
    ]);
  },
);

test('a merge that stops after any step still has the purchase and its document', () => {
  const entries = [receipt('2026-03-05'), cardLine('2026-03-08')];
  const [{accept}] = new Desk(entries).review().duplicates;
  for (let done = 0; done <= accept.length; done++) {
    const desk = new Desk(entries);
    desk.decide(accept.slice(0, done));
    expect(desk.entries).toContainEqual(
      expect.objectContaining({status: 'confirmed', documentId: 'photo'}),
    );
  }
});

test('a receipt takes the line of its own shop before a nearer one, and none from weeks away', () => {
  const own = aLine('visa', '2026-03-13', -1630, '山猫商会 駅前店');
  const near = new Desk([receipt('2026-03-05'), cardLine('2026-03-05'), own]);
  expect(near.review().duplicates).toMatchObject([
    {rows: [{}, {entry: {id: own.id}}], same: {date: false, payee: true}},
  ]);
  expect(new Desk([receipt('2026-03-05'), cardLine('2026-03-25')]).review().duplicates).toEqual([]);
});

test('a line that has taken in one receipt is not offered to the next', () => {
  const typed = date => anEntry({date, lines: [debit('travel', 210), credit('cash', 210)]});
  const desk = new Desk([typed('2026-03-05'), typed('2026-03-06'), fare('2026-03-05')]);
  desk.acceptAll();
  expect(desk.review().duplicates).toEqual([]);
  expect(desk.balances()).toEqual({travel: 420, cash: -210, transit: -210});
});

test('equal fares from one statement or one journal are not duplicates', () => {
  const fromJournal = () => anEntry({source: 'journalFile'});
  const desk = new Desk([
    fare('2026-03-05'),
    fare('2026-03-05', {status: 'confirmed'}),
    fromJournal(),
    fromJournal(),
  ]);
  expect(desk.review().duplicates).toEqual([]);
});

test('cash from an ATM is not the purchase that it paid for', () => {
  const desk = new Desk([anEntry(), aLine('mainBank', '2026-03-05', -1100, 'ATM 引出')]);
  expect(desk.review().duplicates).toEqual([]);
});

test('one "Not duplicates" covers every line under that name', () => {
  const bus = anEntry({description: 'バス', lines: [debit('travel', 210), credit('cash', 210)]});
  const desk = new Desk([bus, fare('2026-03-05'), fare('2026-03-05'), fare('2026-03-06')]);
  desk.decide(desk.review().duplicates[0].reject);
  expect(desk.review()).toMatchObject({duplicates: [], lines: {length: 3}});
});

test('of a purchase typed twice, the entry with the document stays', () => {
  const scanned = anEntry({documentId: 'photo'});
  const desk = new Desk([anEntry(), scanned]);
  expect(desk.review().duplicates).toMatchObject([{sure: false}]);
  desk.acceptAll();
  expect(desk.entries).toEqual([scanned]);
});

test('a payment that both an app and its card list stays on the card, still to review', () => {
  const desk = new Desk([
    aLine('transit', '2026-02-24', -1580, 'カフェ しおさい'),
    aLine('visa', '2026-02-24', -1580, 'ｶﾌｴ ｼｵｻｲ'),
  ]);
  desk.acceptAll();
  expect(desk.entries).toMatchObject([{source: 'card', status: 'toReview'}]);
});

test("December's receipt keeps its year when the card line is January's", () => {
  const desk = new Desk([receipt('2026-12-30'), cardLine('2027-01-02')], {
    profiles: [aProfile(), aProfile({taxYear: 2027})],
  });
  desk.acceptAll(2027);
  expect(desk.entries).toMatchObject([{taxYear: 2026, source: 'card'}]);
});

test.each(['card', 'visa'])(
  "a filed year's receipt paid with %s is not expensed again",
  paidWith => {
    const filed = receipt('2026-12-30', paidWith);
    const desk = new Desk([filed, cardLine('2027-01-02')], {
      profiles: [aProfile({locked: true}), aProfile({taxYear: 2027})],
    });
    desk.acceptAll(2027);
    expect(desk.entries[0]).toBe(filed);
    expect(desk.balances()).toEqual({meetings: 1080, books: 550, visa: -1630});
    expect(desk.review(2027)).toMatchObject({matches: [], duplicates: [], lines: []});
  },
);

test('a transaction that its feed brought twice keeps the confirmed copy, and an equal fare stays', () => {
  const confirmed = fare('2026-03-05', {status: 'confirmed', description: '客先へ'});
  const again = fare('2026-03-05', {externalTxnId: confirmed.externalTxnId});
  const another = fare('2026-03-05');
  const desk = new Desk([again, confirmed, another]);
  expect(desk.review().duplicates).toMatchObject([{sure: true}]);
  desk.acceptAll();
  expect(desk.entries).toEqual([confirmed, another]);
});
