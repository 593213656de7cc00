import {netDebit} from '@choba/core/records/entry';
import {sumBy} from '@choba/core/money';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {csv, TODAY} from '../../../../../test/support/statementFiles';
import {readJournal} from '../readJournal';

/** Each entry is its lines, as `debit account,tax class,yen,credit account,tax class,yen`. */
const read = (...entries) =>
  readJournal(
    csv(
      [
        '伝票番号,日付,借方科目,借方税区分,借方金額,貸方科目,貸方税区分,貸方金額',
        ...entries.flatMap((lines, n) => lines.map(line => `${n + 1},2026/12/31,${line}`)),
      ].join('\n'),
    ),
    TODAY,
  );
const summaryOf = ({status, lines}) =>
  `${status}: ${lines.map(line => `${line.builtInId} ${netDebit(line)}`).join(', ')}`;

// prettier-ignore
test.each([
  ['a sale, with no tax classes', ['売掛金,,110000,売上高,,100000', ',,,仮受消費税等,,10000'], 'confirmed: receivable 110000, sales -110000'],
  ['the tax line first', ['仮払消費税,,100,現金,,1100', '消耗品費,課税仕入10%,1000,,,'], 'confirmed: cash -1100, supplies 1100'],
  ['one tax line for two rates and an untaxed line', ['消耗品費,課税仕入10%,1000,現金,,3460', '会議費,課税仕入(軽)8%,2000,,,', '租税公課,対象外,200,,,', '仮払消費税,,260,,,'], 'confirmed: supplies 1100, cash -3460, meetings 2160, taxes 200'],
  ['a sale less a fee', ['普通預金,,9900,売上高,,10000', '支払手数料,,1000,仮受消費税,,1000', '仮払消費税,,100,,,'], 'confirmed: bank 9900, sales -11000, fees 1100'],
  ['a fee that happens to equal the tax', ['普通預金,,10000,売上高,,10000', '支払手数料,対象外,1000,仮受消費税,,1000'], 'confirmed: bank 10000, sales -11000, fees 1000'],
  ['a refund', ['現金,,550,消耗品費,,500', ',,,仮払消費税,,50'], 'confirmed: cash 550, supplies -550'],
  ['tax taken out within the entry', ['消耗品費,,11000,現金,,11000', '仮払消費税,,1000,消耗品費,,1000'], 'confirmed: supplies 11000, cash -11000'],
  ["the year's settlement, after an interim payment", ['仮受消費税,,100000,仮払消費税,,30000', ',,,仮払金,,20000', ',,,未払消費税,,30000', ',,,雑収入,,20000'], 'confirmed: taxes 50000, suspensePaid -20000, accrued -30000'],
  ['a settlement with a refund due', ['仮受消費税,,1000,仮払消費税,,5010', '未収消費税,,4000,,,', '雑損失,,10,,,'], 'confirmed: otherIncome -4000, otherReceivable 4000'],
  ['a balance carried forward', ['現金,,900,元入金,,1000', '仮払消費税,,100,,,'], 'confirmed: cash 900, capital -1000, capital 100'],
  ['tax that fits no rate', ['外注費,課税仕入10%,10200,現金,,11000', '仮払消費税,,800,,,'], 'toReview: outsourcing 11000, cash -11000'],
  ['tax on nothing', ['仮払消費税,,50000,普通預金,,50000'], 'toReview: taxes 50000, bank -50000'],
])('%s', (_, lines, expected) => {
  const {entries, unknownAccounts} = read(lines);
  expect(entries.map(summaryOf)).toEqual([expected]);
  expect(unknownAccounts).toEqual([]);
});

test('tax booked as the next entry joins its purchase, and shows its rate', () => {
  const {entries} = read(['会議費,,1000,現金,,1000'], ['仮払消費税,,80,現金,,80']);
  expect(entries.map(summaryOf)).toEqual(['confirmed: meetings 1080, cash -1000, cash -80']);
  expect(entries[0].lines[0].taxRate).toBe(8);
});

test('tax taken out at the year end stays in, and depreciation is left to review', () => {
  const {entries, leftOut, taxExclusive} = read(
    ['消耗品費,,3300,現金,,3300'],
    ['仮払消費税,,500,消耗品費,,300', ',,,通信費,,200', '売上高,,5000,仮受消費税,,5000'],
    ['減価償却費,,800,工具器具備品,,800'],
  );
  expect(entries.map(summaryOf)).toEqual([
    'confirmed: supplies 3300, cash -3300',
    'toReview: depreciation 800, equipment -800',
  ]);
  expect(leftOut.filter(line => line.reason === 'taxTransfer')).toHaveLength(3);
  expect(taxExclusive).toBe(true);
});

test('any entry ends balanced, with its cash unchanged and no tax account left', () => {
  const account = fc.constantFrom(
    ...'現金 消耗品費 売上高 雑収入 仮払消費税 仮受消費税 未払消費税'.split(' '),
  );
  const line = fc.tuple(account, account, fc.constantFrom(1, 8, 10, 100, 108, 1000));
  const property = fc.property(fc.array(line, {minLength: 1, maxLength: 5}), printed => {
    const {entries, leftOut, unknownAccounts} = read(
      printed.map(([debit, credit, yen]) => `${debit},,${yen},${credit},,${yen}`),
    );
    const lines = entries.flatMap(entry => entry.lines);
    expect(unknownAccounts).toEqual([]);
    expect(leftOut.map(({reason}) => reason)).not.toContain('unbalanced');
    expect(sumBy(lines, each => (each.builtInId === 'cash' ? netDebit(each) : 0))).toBe(
      sumBy(
        printed,
        ([debit, credit, yen]) => (Number(debit === '現金') - Number(credit === '現金')) * yen,
      ),
    );
  });
  fc.assert(property, {numRuns: 200});
});
