import type {Account} from '../../books/chart';
import type {LineTotal} from '../../books/totals';
import {isoDate, monthOf} from '../../dates';
import type {AnswerKey, ConsumptionAnswers} from '../../records/consumptionReturn';
import type {BusinessType} from '../../records/entry';
import {text} from '../../text';
import {type AccountTable, accountTable, type Cell} from './accountTable';
import {type Dealing, dealing, type DealingKind} from './dealings';
import {RATES} from './rates';
import {SMALL_PURCHASES} from './rules';
import type {TradeBooks} from './tradeBooks';

/** The same amounts twice: as the filer checks them, and as the forms take them. */
export type Trade = {table: AccountTable; dealings: readonly Dealing[]};

type Moment = {month: number; beforeRegistration: boolean};

/** The sale of a fixed asset is type 4 whatever the trade (消費税法基本通達 13-2-9). */
const ASSET_SALE = {rate: 'standard', businessType: 4} as const;

export function tradeWhileLiable(books: TradeBooks, answers: ConsumptionAnswers): Trade {
  const {table, dealings} = tradeWhere(books, answers, moment => !moment.beforeRegistration);
  return {table, dealings: [...dealings, ...answeredDealings(answers)]};
}

/** What the journal and the register of assets hold for a part of the year. */
export function tradeWhere(
  {taxYear, chart, entered, businessLines, disposals}: TradeBooks,
  answers: ConsumptionAnswers,
  include: (moment: Moment) => boolean,
): Trade {
  const {basePeriodSalesYen = 0, firstHalfSalesLarge, businessType} = answers;
  const from = answers.registeredOn ?? isoDate(taxYear, 1, 1);
  const within = (lines: readonly LineTotal[]) =>
    lines.filter(line => include(momentOf(line, answers)));
  const table = accountTable(
    {entered: within(entered), business: within(businessLines())},
    {
      taxYear,
      chart,
      from,
      smallPurchaseRule:
        basePeriodSalesYen <= SMALL_PURCHASES.mostBasePeriodYen || firstHalfSalesLarge === false,
      soldAssets: answers.soldAssets || disposals.length > 0,
    },
  );
  const booked = Object.values(table)
    .flat()
    .flatMap(({account, cells}) => cells.flatMap(cell => cellDealing(account, cell, businessType)));
  const sold = disposals
    .filter(({date}) => include({month: monthOf(date), beforeRegistration: date < from}))
    .map(({price}): Dealing => ({kind: 'sale', ...ASSET_SALE, figure: price}));
  return {table, dealings: [...booked, ...sold]};
}

/** The books stay cut at a stored registration day that other answers have made irrelevant. */
export function momentOf(
  {month, beforeCut}: LineTotal,
  {registeredOn}: ConsumptionAnswers,
): Moment {
  if (!registeredOn) {
    return {month, beforeRegistration: false};
  }
  if (beforeCut ? month > monthOf(registeredOn) : month < monthOf(registeredOn)) {
    throw new Error('The books were not totalled with the day of registration as their cut date');
  }
  return {month, beforeRegistration: beforeCut};
}

function cellDealing(account: Account, cell: Cell, usualType?: BusinessType): Dealing[] {
  const {treatment, label, amountYen, how, origin} = cell;
  const {taxRate, businessType = usualType, uninvoicedPercent: creditPercent = 100} = treatment;
  const rate = treatment.rate?.key;
  const named = text(`${account.name.ja}・${label.ja}`, `${account.name.en}: ${label.en}`);
  const signed = {label: named, amountYen, how, origin};
  const figure = {...signed, amountYen: Math.abs(amountYen)};
  const reversed = amountYen < 0;

  if (!rate) {
    return account.kind === 'revenue' && taxRate !== 'outOfScope'
      ? [{kind: taxRate === 0 ? 'exportSale' : 'nonTaxableSale', figure: signed}]
      : [];
  }
  if (account.kind === 'revenue') {
    return [{kind: reversed ? 'salesReturn' : 'sale', rate, businessType, figure}];
  }
  return account.role === 'badDebts'
    ? [{kind: reversed ? 'recoveredDebt' : 'badDebt', rate, figure}]
    : [{kind: reversed ? 'purchaseReturn' : 'purchase', rate, creditPercent, figure}];
}

const BY_RATE = [
  ['openingStockYen', 'openingStock'],
  ['closingStockYen', 'closingStock'],
  ['importTaxYen', 'importTax'],
  ['recoveredDebtsYen', 'recoveredDebt'],
] as const satisfies [AnswerKey, DealingKind][];

/** The amounts that the books cannot know. */
export function answeredDealings(answers: ConsumptionAnswers): Dealing[] {
  const {assetSalesYen = 0, interimNationalYen = 0, interimLocalYen = 0} = answers;
  const from = (step: AnswerKey, given: Dealing, label = given.figure.label): Dealing => ({
    ...given,
    figure: {
      label,
      amountYen: given.figure.amountYen,
      how: text('質問への回答で入力した金額です', 'The amount that you gave in your answers'),
      origin: {at: 'consumptionTax', step},
    },
  });
  const assetSales = text('台帳にない資産の売却', 'Other equipment sold');
  return [
    ...BY_RATE.flatMap(([step, kind]) =>
      RATES.map(({key}) => from(step, dealing(kind, answers[step]?.[key] ?? 0, {rate: key}))),
    ),
    from('assetSalesYen', dealing('sale', assetSalesYen, ASSET_SALE), assetSales),
    from('interimNationalYen', dealing('interimNational', interimNationalYen)),
    from('interimLocalYen', dealing('interimLocal', interimLocalYen)),
  ].filter(each => each.figure.amountYen > 0);
}
