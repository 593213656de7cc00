import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {importCsv, importedLines} from '../../../test/support/importing';
import {aProfile, credit, debit} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();

const BANK = {type: 'bank', newAccountName: 'こもれび銀行'};
const CARD = {type: 'card', newAccountName: 'なぎさカード'};
const bankCsv = (...rows) => ['日付,摘要,出金,入金,残高', ...rows].join('\n');
const cardCsv = (...rows) => ['利用日,利用店名,支払区分,利用金額', ...rows].join('\n');
const SALE = '2026/1/30,振込 ｶ)ﾂｷｱｶﾘ,,50000,50000';
const PHONE = '2026/2/26,ﾄﾞｺﾓ,3000,,47000';
const FEE = '2026/3/2,振込手数料,220,,46780';
const SECOND_FEE = '2026/3/2,振込手数料,220,,46560';

async function newUser() {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  const preview = async (csv, details) =>
    (await user.upload('/imports/preview', details, Buffer.from(csv))).data;
  return {...user, preview};
}

describe('preview', () => {
  test('gives the count, period, totals, new rows and left-out lines, and books nothing', async () => {
    const user = await newUser();
    await importCsv(user, bankCsv(SALE), BANK);
    expect(
      await user.preview(bankCsv(SALE, PHONE, FEE, '2026/2/31,ﾌﾒｲ,100,,46680'), BANK),
    ).toMatchObject({
      count: 3,
      period: {firstDate: '2026-01-30', lastDate: '2026-03-02'},
      inYen: 50_000,
      outYen: 3220,
      tally: {added: 2, known: 1},
      leftOut: expect.arrayContaining([expect.objectContaining({line: 5, reason: 'badDate'})]),
    });
    expect(await user.list('entries')).toHaveLength(1);
  });

  test('asks where a file is ambiguous, and remembers the answer for that account', async () => {
    const user = await newUser();
    const csv = day => cardCsv(`${day}/04/2026,青空書店,1回,500`);
    const {question} = await user.preview(csv('03'), CARD);
    expect(question.about).toBe('dateOrder');
    await expect(importCsv(user, csv('03'), CARD)).rejects.toThrow('answered 422');
    await importCsv(user, csv('03'), {...CARD, choices: {dateOrder: 'dmy'}});
    expect(await user.preview(csv('05'), CARD)).toMatchObject({
      remembered: true,
      period: {firstDate: '2026-04-05'},
    });
    expect((await user.preview(csv('05'), {...CARD, askAgain: true})).kind).toBe('question');
    expect((await user.preview(csv('05'), {...CARD, newAccountName: '別'})).kind).toBe('question');
  });

  test("refuses an account of the wrong kind, another user's, or none", async () => {
    const [user, other] = [await newUser(), await newUser()];
    await importCsv(other, bankCsv(SALE), BANK);
    for (const accountId of ['card', (await other.list('accounts'))[0].id, undefined]) {
      await expect(importCsv(user, bankCsv(SALE), {type: 'bank', accountId})).rejects.toThrow(
        'Choose the bank, card or e-money account that this file is from',
      );
    }
  });
});

describe('booking once', () => {
  test('overlapping files add only what is new, down to an equal fee on the same day', async () => {
    const user = await newUser();
    await importCsv(user, bankCsv(SALE, PHONE), BANK);
    expect((await importCsv(user, bankCsv(PHONE, FEE), BANK)).tally).toMatchObject({
      added: 1,
      known: 1,
    });
    expect((await importCsv(user, bankCsv(SECOND_FEE), BANK)).tally.added).toBe(1);
    expect(await importCsv(user, bankCsv(SALE, PHONE, FEE, SECOND_FEE), BANK)).toMatchObject({
      importId: null,
      tally: {added: 0, known: 4},
    });
  });

  test('an instalment that recurs is booked once and does not widen the period', async () => {
    const user = await newUser();
    await importCsv(user, cardCsv('2026/1/10,青空電機 1回目,分割3回,48000'), CARD);
    const {tally, importId} = await importCsv(
      user,
      cardCsv('2026/1/10,青空電機 3回目,分割3回,48000', '2026/3/4,青空書店,1回,500'),
      CARD,
    );
    expect(tally).toMatchObject({added: 1, known: 1});
    expect((await user.http.get(`/imports/${importId}`)).data.firstDate).toBe('2026-03-04');
  });

  test('a request sent twice at once gets the same answer', async () => {
    const user = await newUser();
    const details = {...BANK, id: randomUUID()};
    const [first, second] = await Promise.all(
      [1, 2].map(() => importCsv(user, bankCsv(SALE), details)),
    );
    expect(second).toEqual(first);
    expect(await user.list('entries')).toHaveLength(1);
  });

  test('e-money paid by card waits for the card, and points leave the balance alone', async () => {
    const user = await newUser();
    const csv = `取引日,出金金額（円）,入金金額（円）,取引内容,取引先,取引方法
2026/3/1,900,-,支払い,青空書店,クレジット VISA 0000
2026/3/2,500,-,支払い,青空書店,"ポイント (100円), 残高 (400円)"`;
    await importCsv(user, csv, {type: 'emoney', accountId: 'emoney'});
    expect((await user.list('entries')).map(entry => entry.lines)).toEqual([
      [debit('books', 400), credit('emoney', 400)],
      [debit('books', 100), credit('ownerFunds', 100)],
    ]);
    expect(await importedLines(user, 'setAside')).toMatchObject([
      {amountYen: -900, reason: 'paidElsewhere', canBook: true},
    ]);
  });

  test("the next file follows the user's confirmed choice", async () => {
    const user = await newUser();
    await importCsv(user, cardCsv('2026/1/10,ｱｵｿﾞﾗﾔ ﾅｶﾉﾃﾝ,1回,800'), CARD);
    const [entry] = await user.list('entries');
    const lines = [debit('purchases', 800, {taxRate: 8}), entry.lines[1]];
    await user.save('entries', {...entry, description: '小麦粉', status: 'confirmed', lines});
    await importCsv(user, cardCsv('2026/2/10,ｱｵｿﾞﾗﾔ ｶﾝﾀﾞﾃﾝ,1回,600'), CARD);
    const next = (await user.list('entries')).find(({status}) => status === 'toReview');
    expect(next.lines[0]).toEqual(debit('purchases', 600, {taxRate: 8}));
  });
});

describe('lines outside the books', () => {
  test('those of a year that is not open are set aside, and can be booked later', async () => {
    const user = await newUser();
    await user.save('profiles', aProfile({taxYear: 2025, locked: true}));
    const csv = cardCsv(...[2019, 2025, 2026, 2027].map(year => `${year}/1/5,青空書店,1回,500`));
    expect((await importCsv(user, csv, CARD)).tally).toMatchObject({added: 1, setAside: 3});
    const reasons = async () => (await importedLines(user, 'setAside')).map(line => line.reason);
    const book = async taxYear => (await user.http.post('/imported-lines/book', {taxYear})).data;
    expect(await reasons()).toEqual(['yearNotOpen', 'yearLocked', 'yearUnsupported']);
    expect((await book(2025)).message.en).toBe('Its tax year is filed and locked');
    await user.save('profiles', aProfile({taxYear: 2027}));
    expect((await reasons())[0]).toBe('ready');
    expect(await book(2027)).toEqual({booked: 1});
    expect((await user.list('entries')).map(entry => entry.taxYear)).toEqual([2026, 2027]);
  });

  test('a deleted import stays gone until its owner restores it', async () => {
    const user = await newUser();
    await importCsv(user, bankCsv(SALE), BANK);
    const [entry] = await user.list('entries');
    await user.remove('entries', entry);
    await importCsv(user, bankCsv(SALE), BANK);
    expect(await user.list('entries')).toEqual([]);
    const ids = (await importedLines(user, 'removed')).map(line => line.id);
    const restore = async ({http}) => (await http.post('/imported-lines/book', {ids})).data.booked;
    expect([await restore(await newUser()), await restore(user), await restore(user)]).toEqual([
      0, 1, 0,
    ]);
    expect(await user.list('entries')).toMatchObject([{id: entry.id, lines: entry.lines}]);
  });
});

describe('undo', () => {
  test('leaves what another file also holds, and the file can be imported again', async () => {
    const user = await newUser();
    const undo = async ({importId}) => (await user.http.delete(`/imports/${importId}`)).data;
    const first = await importCsv(user, bankCsv(SALE, PHONE), BANK);
    const second = await importCsv(user, bankCsv(PHONE, FEE), BANK);
    expect(await undo(first)).toEqual({removed: 1, kept: 1});
    expect(await undo(second)).toEqual({removed: 2, kept: 0});
    expect([await user.list('entries'), await user.list('imports')]).toEqual([[], []]);
    expect((await importCsv(user, bankCsv(SALE, PHONE), BANK)).tally.added).toBe(2);
  });

  test('is refused in a filed year, and to another user', async () => {
    const user = await newUser();
    const {importId} = await importCsv(user, bankCsv(SALE), BANK);
    expect((await (await newUser()).http.delete(`/imports/${importId}`)).status).toBe(404);
    await user.save('profiles', {...(await user.list('profiles'))[0], locked: true});
    expect((await user.http.delete(`/imports/${importId}`)).status).toBe(422);
    expect(await user.list('entries')).toHaveLength(1);
  });
});

test('the account check names the missing months, and the line since which the books differ', async () => {
  const user = await newUser();
  await importCsv(user, bankCsv(SALE, PHONE, FEE, '2026/10/31,利息,,20,46800'), BANK);
  const check = async () => (await user.http.get('/account-checks?taxYear=2026')).data.checks[0];
  expect(await check()).toMatchObject({
    coverage: {missingMonths: [11, 12]},
    balance: {status: 'agrees', booksYen: 46_800},
  });
  const phone = (await user.list('entries'))[1];
  await user.remove('entries', phone);
  expect((await check()).balance).toMatchObject({
    status: 'differs',
    date: '2026-02-26',
    sourceYen: 47_000,
    booksYen: 50_000,
    cause: {kind: 'lineNotBooked', move: {id: phone.id}},
  });
});
