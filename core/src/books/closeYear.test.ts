import fc from 'fast-check';
import {expect, test} from 'vitest';
import {booksFrom, closed} from '../../../test/support/books';
import {twoYears} from '../../../test/support/generatedBooks';
import {sumBy} from '../money';
import {entrySchema, netDebit} from '../records/entry';
import {businessLines} from './businessLines';
import {chartOf, isCarried} from './chart';
import {journalBook, ledgerOf} from './ledger';

const CASES = fc.sample(twoYears, 60).map(records => ({
  records,
  chart: chartOf(records.accounts),
  years: [closed(records, 2025), closed(records, 2026)],
}));
const YEARS = CASES.flatMap(({years, ...rest}) => years.map(year => ({year, ...rest})));

const total = amounts => sumBy(Object.values(amounts), yen => yen);
const entriesOf = (records, {taxYear}) =>
  records.entries.filter(entry => entry.taxYear === taxYear);

test('the trial balance and the balance sheet balance', () => {
  for (const {year} of YEARS) {
    expect(sumBy(year.trialBalance, row => row.debitYen - row.creditYen)).toBe(0);
    expect(year.balanceSheet.assetsTotal).toEqual(year.balanceSheet.liabilitiesAndCapitalTotal);
  }
});

test("the blue statement's boxes sum to the books", () => {
  for (const {year} of YEARS) {
    const {blue, profitAndLoss, balanceSheet} = year;
    const expensesYen = total(blue.expenses) + sumBy(blue.spareExpenses, row => row.amountYen);
    expect([blue.expensesYen, blue.profitYen]).toEqual([expensesYen, profitAndLoss.profitYen]);
    expect(sumBy(blue.months, month => month.salesYen) + blue.ownUseYen + blue.otherIncomeYen).toBe(
      blue.salesYen,
    );
    expect(sumBy(blue.months, month => month.purchasesYen)).toBe(blue.costOfSales.purchasesYen);
    expect(blue.balanceSheet.total).toEqual(balanceSheet.assetsTotal);
    const {openingYen = 0, closingYen = 0} =
      year.trialBalance.find(row => row.role === 'capital') ?? {};
    expect(blue.balanceSheet.capital).toEqual({openingYen, closingYen});
  }
});

test("the white statement's boxes sum to the books", () => {
  for (const {year} of YEARS) {
    const {white, profitAndLoss} = year;
    const spareYen = sumBy(white.spareExpenses, row => row.amountYen);
    expect(white.expensesYen).toBe(
      total(white.mainExpenses) + total(white.otherExpenses) + spareYen,
    );
    expect(white.profitYen).toBe(profitAndLoss.profitYen);
  }
});

test('the months, the clients and the figures sum to the books', () => {
  for (const {year} of YEARS) {
    const {monthly, figures, clients, trialBalance} = year;
    const {profitYen} = year.profitAndLoss;
    expect(sumBy([...monthly.months, monthly.adjustments], month => month.profitYen)).toBe(
      profitYen,
    );
    expect(
      figures.revenue.amountYen - figures.expenses.amountYen - figures.familyDeduction.amountYen,
    ).toBe(profitYen);
    expect(sumBy(clients, client => client.salesYen)).toBe(year.white.salesYen);
    expect(sumBy(clients, client => client.receivableYen)).toBe(
      sumBy(trialBalance, row => (row.role === 'receivable' ? row.closingYen : 0)),
    );
  }
});

test('a year opens as the last one closed', () => {
  for (const {years, chart} of CASES) {
    const carried = ({trialBalance}, column) =>
      trialBalance
        .filter(row => row[column] !== 0 && isCarried(chart.get(row.accountId)))
        .map(row => [row.accountId, row[column]]);
    expect(carried(years[1], 'openingYen')).toEqual(carried(years[0], 'closingYen'));
    const {capital, ownerFundsYen, ownerDrawingsYen} = years[0].blue.balanceSheet;
    expect(years[1].blue.balanceSheet.capital.openingYen).toBe(
      capital.closingYen + years[0].blue.profitYen + ownerFundsYen - ownerDrawingsYen,
    );
  }
});

test("each ledger runs to the account's closing balance", () => {
  for (const {year, records, chart} of YEARS) {
    const journal = journalBook(entriesOf(records, year), year.derivedEntries);
    const ends = year.trialBalance.map(
      row => ledgerOf(chart.get(row.accountId), journal).at(-1).balanceYen,
    );
    expect(ends).toEqual(year.trialBalance.map(row => row.closingYen));
  }
});

test('derived entries that come back as an import count once, with or without their records', () => {
  for (const {year, records} of YEARS) {
    const stored = year.derivedEntries.map(entry => entrySchema.parse(entry));
    const beside = {...records, entries: [...records.entries, ...stored]};
    const alone = {
      ...records,
      assets: [],
      yearEnds: [],
      entries: [...entriesOf(records, year), ...stored],
    };
    expect(closed(beside, year.taxYear).trialBalance).toEqual(year.trialBalance);
    expect(closed(alone, year.taxYear).trialBalance).toEqual(year.trialBalance);
  }
});

test('neither entries to review nor the order of entries changes anything', () => {
  for (const {year, records} of YEARS) {
    const entries = records.entries.filter(entry => entry.status === 'confirmed').reverse();
    expect(JSON.stringify(closed({...records, entries}, year.taxYear))).toBe(JSON.stringify(year));
  }
});

test('consumption tax sees the same share of a mixed cost as the profit does', () => {
  for (const {year, records} of YEARS) {
    const lines = businessLines(booksFrom(records), year.taxYear);
    expect(sumBy(lines, line => (line.accountId === 'rent' ? netDebit(line) : 0))).toBe(
      year.trialBalance.find(row => row.accountId === 'rent')?.closingYen ?? 0,
    );
  }
});
