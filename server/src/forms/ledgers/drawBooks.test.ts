import {journalBook} from '@choba/core/books/ledger';
import {addDays} from '@choba/core/dates';
import type {ConsumptionAnswers} from '@choba/core/records/consumptionReturn';
import {expect, test} from 'vitest';
import {anAsset} from '../../../../test/support/books';
import {
  aPurchase,
  aSale,
  LARGE_ISSUER,
  SMALL_ISSUER,
} from '../../../../test/support/consumptionTax';
import {pagesOf} from '../../../../test/support/filedForms';
import {filingYearOf, type YearRecords} from '../../../../test/support/filingYear';
import {anEntry, credit, debit} from '../../../../test/support/records';
import {sourceOf} from '../fillForms';
import {renderPdf} from '../pdf/pdf';
import {drawGeneralLedger, drawJournal} from './drawBooks';

function render(draw: typeof drawJournal, records: YearRecords) {
  const year = filingYearOf({...records, profile: {mode: 'business', ...records.profile}});
  const source = sourceOf(year, 'incomeTax');
  const journal = journalBook(records.entries ?? [], source.closed.derivedEntries);
  return renderPdf('', 'none', pdf => draw(pdf, source, journal, year.consumption));
}
const printed = async (...args: Parameters<typeof render>) => pagesOf(await render(...args));

const smallYear = {
  entries: [
    anEntry({counterparty: '文具店'}),
    anEntry({
      date: '2026-04-01',
      description: '出張',
      lines: [debit('travel', 700), debit('meetings', 200), credit('cash', 900)],
    }),
    anEntry({description: '未確認', status: 'toReview'}),
  ],
  assets: [anAsset({acquiredOn: '2025-01-10'})],
  yearEnd: {openingBalances: [{accountId: 'cash', amountYen: 50_000}]},
};

const daily = (count: number) =>
  Array.from({length: count}, (_, n) => anEntry({date: addDays('2026-01-01', n)}));

test('the journal runs from the opening balances to the year-end entries', async () => {
  const [page = ''] = await printed(drawJournal, smallYear);
  expect(page.split('\n').slice(2, -1)).toEqual([
    '11/1現金50,000元入金50,000期首残高(現金)',
    '21/1工具器具備品360,000元入金360,000期首残高(工具器具備品)',
    '33/5消耗品費1,100現金1,100文具店コピー用紙',
    '44/1旅費交通費700現金900出張',
    '会議費200',
    '512/31減価償却費120,000工具器具備品120,000決算整理減価償却(パソコン)',
    '532,000532,000合計',
  ]);
});

test('an account has a running balance, monthly totals and the journal’s numbers', async () => {
  const [index = '', cash = ''] = await printed(drawGeneralLedger, smallYear);
  expect(index).toContain('現金50,00002,00048,0002');
  expect(cash.split('\n').slice(3, -1)).toEqual([
    '3/53消耗品費文具店コピー用紙1,10048,900',
    '3月計01,100',
    '4/14諸口出張90048,000',
    '4月計0900',
    '年間合計02,000',
    '次期繰越48,000',
  ]);
});

test('a long account carries its balance from page to page, and the index finds the next', async () => {
  const pages = await printed(drawGeneralLedger, {entries: daily(120)});
  const lastBalance = pages[1]!.match(/△[\d,]+/g)!.at(-1);
  expect(pages[2]).toContain(`前頁より繰越${lastBalance}`);
  expect(
    pages
      .slice(1, 4)
      .join()
      .match(/コピー用紙/g),
  ).toHaveLength(120);
  expect(pages[0]).toContain('消耗品費0132,0000132,0005');
  expect(pages[4]).toContain('総勘定元帳消耗品費');
  expect(pages.map(page => page.slice(-3))).toEqual([1, 2, 3, 4, 5, 6, 7].map(n => `${n}/7`));
});

test('nothing is cut from the longest entry', async () => {
  const lines = [...Array(99).fill(debit('supplies', 100_000_000)), credit('bank', 9_900_000_000)];
  const entries = [
    anEntry({counterparty: '甲'.repeat(100), description: '乙\n'.repeat(100), lines}),
  ];
  const text = (await printed(drawJournal, {entries})).join();
  expect([/甲/g, /乙/g, /消耗品費100,000,000/g].map(each => text.match(each)?.length)).toEqual([
    100, 100, 99,
  ]);
  expect(text).toContain('9,900,000,000');
});

test('empty books still make a page', async () => {
  expect(await printed(drawJournal, {})).toHaveLength(1);
  expect(await printed(drawGeneralLedger, {})).toHaveLength(1);
});

test.each<[string, ConsumptionAnswers | null, string[]]>([
  ['the general method', LARGE_ISSUER, ['80%控除対象', '70%控除対象', '少額特例']],
  [
    'a business too large for 少額特例',
    {...LARGE_ISSUER, basePeriodSalesYen: 200_000_000, firstHalfSalesLarge: true},
    ['80%控除対象', '70%控除対象', '70%控除対象'],
  ],
  ['2割特例', SMALL_ISSUER, []],
  ['an exempt filer', null, []],
])('purchases with no invoice are noted as they count under %s', async (_, answers, notes) => {
  const uninvoiced = {qualifiedInvoice: false};
  const records = {
    profile: {consumptionTaxLiable: answers !== null},
    consumption: answers ? {answers, method: null} : undefined,
    entries: [
      aSale('2026-01-05', 5_500_000),
      aPurchase('2026-09-29', 10_000),
      aPurchase('2026-09-30', 10_000, uninvoiced),
      aPurchase('2026-10-01', 10_000, uninvoiced),
      aPurchase('2026-10-02', 9_999, uninvoiced),
    ],
  };
  for (const draw of [drawJournal, drawGeneralLedger]) {
    expect((await printed(draw, records)).join().match(/[78]0%控除対象|少額特例/g) ?? []).toEqual(
      notes,
    );
  }
});

test('other work gets a turn between pages', async () => {
  let turns = 0;
  let waiting = setImmediate(function turn() {
    turns++;
    waiting = setImmediate(turn);
  });
  const startedAt = new Set<number>();
  const watched: typeof drawJournal = (pdf, ...rest) => {
    const page = () => {
      startedAt.add(turns);
      return pdf.page();
    };
    return drawGeneralLedger({page}, ...rest);
  };
  await render(watched, {entries: daily(120)});
  clearImmediate(waiting);
  expect(startedAt.size).toBe(7);
});
