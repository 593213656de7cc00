import type {ClosedYear} from '../../books/closeYear';
import type {Place} from '../../place';
import type {FilingWay} from '../../records/taxReturn';
import {type BlueFiling, blueTier} from '../../tax/income/blueTier';
import {heading, total} from '../../tax/income/explain';
import type {Activity, IncomeTaxFacts, Payment, YearLoss} from '../../tax/income/facts';
import {text} from '../../text';
import type {Circumstances} from '../circumstances';
import {
  INCOME_NAMES,
  MISC_SOURCE_NAMES,
  type TypedIncome,
  type TypedIncomeKind,
} from '../inputs/amounts';
import type {Answers} from '../inputs/answers';
import {booksIncome, papersOfYear} from '../papers';
import {atQuestion, entered, labelled} from './figures';

const PAY = text('給与', 'Pay');
const SALES = text('売上', 'Sales');
const WITHHELD = text('源泉徴収', 'Withheld');
const REVENUE = heading('収入金額', 'Revenue', '所得税法 第36条');
const EXPENSES = heading('必要経費', 'Expenses', '所得税法 第37条');

function payFromSlips({slips}: Circumstances): IncomeTaxFacts['pay'] {
  return slips.map(({id, payer, payerAddress, payKind, yearEndAdjusted, ...slip}) => ({
    payer,
    payerAddress,
    category: payKind || PAY.ja,
    yearEndAdjusted,
    gross: entered(labelled(payer, PAY), slip.grossPayYen, {at: 'slip', id}),
    withheld: entered(labelled(payer, WITHHELD), slip.withheldTaxYen, {at: 'slip', id}),
  }));
}

function typedPayment(income: TypedIncome): Payment {
  const {kind, payer, payerAddress, category, miscSource} = income;
  return {
    payer,
    payerAddress,
    category: category || (kind === 'otherMisc' ? MISC_SOURCE_NAMES[miscSource].ja : ''),
    gross: entered(labelled(payer, INCOME_NAMES[kind]), income.grossYen, atQuestion(kind)),
    withheld: entered(labelled(payer, WITHHELD), income.withheldYen, atQuestion(kind)),
  };
}

/** A business lists only the clients who withheld tax; its statement names the others. */
function bookedActivity({figures, clients}: ClosedYear, listsAll: boolean): Activity {
  const payers = clients
    .filter(client => client.withheldYen > 0 || (listsAll && client.name && client.salesYen > 0))
    .map(({name, address, salesYen, otherIncomeYen, withheldYen}): Payment => {
      const filter = name ? {counterparty: name} : {accountIds: ['withheldTax']};
      const origin: Place = {at: 'journal', filter};
      return {
        payer: name,
        payerAddress: address,
        category: '報酬',
        gross: entered(labelled(name, SALES), salesYen + otherIncomeYen, origin),
        withheld: entered(labelled(name, WITHHELD), withheldYen, origin),
      };
    });
  return {revenue: figures.revenue, expenses: figures.expenses, payers};
}

function activityOf(typed: readonly TypedIncome[], booked?: Activity): Activity | undefined {
  if (typed.length === 0) {
    return booked;
  }
  const payers = typed.map(typedPayment);
  const costs = typed.map(({kind, payer, expensesYen}) =>
    entered(labelled(payer, EXPENSES.label), expensesYen, atQuestion(kind)),
  );
  return {
    revenue: total(REVENUE, [booked?.revenue, ...payers.map(payer => payer.gross)]),
    expenses: total(EXPENSES, [booked?.expenses, ...costs]),
    payers: [...(booked?.payers ?? []), ...payers],
  };
}

/** The losses that the filer typed or, until then, those that last year's return leaves. */
export function lossesOf({record, carried}: Circumstances): YearLoss[] {
  const left = carried?.losses.map(({year, amount}) => ({year, amountYen: amount.amountYen}));
  return (record.losses ?? left ?? [])
    .filter(({amountYen}) => amountYen > 0)
    .map(({year, amountYen}) => {
      const label = text(`${year}年分から繰り越した損失`, `Loss brought forward from ${year}`);
      return {year, amount: entered(label, amountYen, atQuestion('losses'))};
    });
}

/** Someone whose profile aims at the ¥550,000 tier means to file on paper. */
export function filingWayOf({record, profile}: Circumstances): FilingWay {
  return record.choices.filingWay ?? (profile.blueDeductionTier === '550k' ? 'paper' : 'eFiling');
}

/** Null for a white return. Until the questions say otherwise, the profile's aim is taken as met. */
export function blueFilingOf(year: Circumstances, answers: Answers): BlueFiling | null {
  const {profile, record, today, deadline} = year;
  if (profile.returnType !== 'blue') {
    return null;
  }
  const simple = profile.blueDeductionTier === '100k' || answers.doubleEntry === false;
  const filedEarlier = profile.locked || answers.alreadyFiled === true;
  return {
    books: simple ? 'simple' : 'doubleEntry',
    eFiled: filingWayOf(year) === 'eFiling',
    onTime: record.filedOn ? record.filedOn <= deadline : filedEarlier || today <= deadline,
    qualifyingRecords: answers.qualifyingRecords,
    receiptsTwoYearsAgoYen: papersOfYear(year, year.taxYear - 2)?.books.figures.revenue.amountYen,
  };
}

export function incomeFacts(year: Circumstances, answers: Answers): IncomeTaxFacts {
  const {taxYear, record, books} = year;
  const typed = (kind: TypedIncomeKind) => record.incomes.filter(income => income.kind === kind);
  const booked = (kind: 'business' | 'sideWork') =>
    booksIncome(year) === kind ? bookedActivity(books, kind === 'sideWork') : undefined;
  const blue = blueFilingOf(year, answers);
  const prepaid = text('通知された予定納税額', 'Prepayment notified');
  return {
    taxYear,
    pay: payFromSlips(year),
    pensions: typed('pension').map(typedPayment),
    dividends: typed('dividends').map(typedPayment),
    business: booked('business'),
    sideWork: activityOf(typed('sideWork'), booked('sideWork')),
    rental: activityOf(typed('rental')),
    otherMisc: activityOf(typed('otherMisc')),
    occasional: activityOf(typed('occasional')),
    blueTier: blue ? blueTier(taxYear, blue) : undefined,
    homeWorker: answers.homeWorker,
    lossesBroughtForward: answers.losses ? lossesOf(year) : [],
    prepaid: answers.prepaid
      ? entered(prepaid, record.prepaidYen ?? 0, atQuestion('prepaid'))
      : undefined,
  };
}
