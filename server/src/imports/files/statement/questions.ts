import {type IsoDate, yearOf} from '@choba/core/dates';
import type {StatementQuestion} from '@choba/core/imports/statementFile';
import {formatYen} from '@choba/core/money';
import {asWritten, text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import type {DateOrder} from '../dateCells';
import type {Sample} from './samples';

/** Stops the reading where only the user can say what the file means. */
export class Ambiguity extends Error {
  readonly question: StatementQuestion;

  constructor(question: StatementQuestion) {
    super(`The file leaves ${question.about} open`);
    this.question = question;
  }
}

type Example = {source: {line: number}; description: string; amountYen: number};

const MONEY_OUT = text('出金・支払い', 'Money out');
const MONEY_IN = text('入金・返金', 'Money in');

const ORDER_NAMES = {
  ymd: text('年・月・日', 'Year, month, day'),
  mdy: text('月・日・年', 'Month, day, year'),
  dmy: text('日・月・年', 'Day, month, year'),
};

const COLUMN_WORDINGS = {
  amountColumn: text('取引の金額はどの列ですか？', 'Which column holds the amount?'),
  outColumn: text('出金はどちらの列ですか？', 'Which column holds the money going out?'),
};

export function whichYear(today: IsoDate): Ambiguity {
  return new Ambiguity({
    about: 'year',
    wording: text(
      'このファイルの日付には年がありません。いちばん新しい取引は何年のものですか？',
      'The dates in this file have no year. Which year is the newest transaction from?',
    ),
    options: [0, 1, 2, 3, 4]
      .map(yearsAgo => yearOf(today) - yearsAgo)
      .map(year => ({label: text(`${year}年`, String(year)), answer: {year}})),
  });
}

export function whichDateOrder(example: string, orders: readonly DateOrder[]): Ambiguity {
  return new Ambiguity({
    about: 'dateOrder',
    wording: text(
      `日付「${example}」はどの順番で書かれていますか？`,
      `In which order is the date ${example} written?`,
    ),
    options: orders.map(dateOrder => ({label: ORDER_NAMES[dateOrder], answer: {dateOrder}})),
  });
}

export function whichColumn(
  about: keyof typeof COLUMN_WORDINGS,
  columns: readonly Sample[],
): Ambiguity {
  return new Ambiguity({
    about,
    wording: COLUMN_WORDINGS[about],
    options: columns.map(({index, heading, examples}) => {
      const sample = fitWords(`${heading && `[${heading}]`} ${examples().join(' / ') || '0'}`, 80);
      return {
        label: text(`${index + 1}列目：${sample}`, `Column ${index + 1}: ${sample}`),
        answer: {[about]: index},
      };
    }),
  });
}

export function whichAccount(accounts: readonly string[]): Ambiguity {
  return new Ambiguity({
    about: 'account',
    wording: text(
      'このファイルには複数の口座の取引があります。どの口座を取り込みますか？',
      'This file covers several accounts. Which one is this?',
    ),
    options: accounts
      .slice(0, 100)
      .map(account => ({label: asWritten(account), answer: {account}})),
  });
}

function inOrOut({source, description, amountYen}: Example): StatementQuestion['wording'] {
  const row = `${description} ${formatYen(amountYen)}`.trim();
  return text(
    `${source.line}行目の「${row}」は出金と入金のどちらですか？同じ形の行にも適用します`,
    `Is line ${source.line} (${row}) money out or money in? Lines like it will follow`,
  );
}

export function whichSign(example: Example): Ambiguity {
  const [same, opposite] =
    example.amountYen > 0
      ? (['positive', 'negative'] as const)
      : (['negative', 'positive'] as const);
  return new Ambiguity({
    about: 'spendingSign',
    wording: inOrOut(example),
    options: [
      {label: MONEY_OUT, answer: {spendingSign: same}},
      {label: MONEY_IN, answer: {spendingSign: opposite}},
    ],
  });
}

export function whichDirection(word: string, example: Example): Ambiguity {
  return new Ambiguity({
    about: 'directions',
    wording: inOrOut({...example, description: word}),
    options: [
      {label: MONEY_OUT, answer: {directions: {[word]: 'out'}}},
      {label: MONEY_IN, answer: {directions: {[word]: 'in'}}},
    ],
  });
}
