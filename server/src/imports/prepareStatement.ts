import type {FileQuestion, StatementOptions} from '@choba/core/api/imports';
import {chartOf} from '@choba/core/books/chart';
import type {IsoDate} from '@choba/core/dates';
import {
  type LayoutChoices,
  layoutChoicesSchema,
  type StatementRow,
  withAnswer,
} from '@choba/core/imports/statementFile';
import {statementTypeOf} from '@choba/core/imports/transaction';
import type {LedgerAccount} from '@choba/core/records/account';
import {refuseField} from '@choba/core/refusal';
import {searchKey, text} from '@choba/core/text';
import {accountStore} from '../journal/accountStore';
import type {Scope} from '../sync/write';
import {readStatement} from './files/readStatement';
import {accountHolding} from './lines/lineTable';
import {type SourceRow, sourceRow} from './lines/sourceRow';
import {newAccount} from './newAccount';
import type {PreparedFile} from './preparedFile';
import {recallAnswers} from './rememberedAnswers';

const CHOOSE_ACCOUNT = text(
  'このファイルの口座、カード、電子マネーを選んでください',
  'Choose the bank, card or e-money account that this file is from',
);

/** The part of a payment that points covered is a row of its own, since it moves no balance. */
function asSourceRows(row: StatementRow): SourceRow[] {
  const {date, description, balanceYen, sourceId: reference, instalment, pending, fundedBy} = row;
  const totalYen = row.inYen - row.outYen;
  const pointsYen = Math.sign(totalYen) * Math.min(row.pointsYen ?? 0, Math.abs(totalYen));
  const amountYen = totalYen - pointsYen;
  const paid = sourceRow({
    date,
    description,
    amountYen,
    balanceYen,
    reference,
    instalment,
    pending,
    fundedBy,
  });
  return pointsYen ? [paid, {...paid, amountYen: pointsYen, fundedBy: 'points'}] : [paid];
}

async function chosenAccount(
  scope: Scope,
  {type, accountId, newAccountName}: StatementOptions,
): Promise<{id: string; added: LedgerAccount[]} | null> {
  const {accounts} = chartOf(await accountStore.list(scope));
  const ofType = accounts.filter(account => statementTypeOf(account.role) === type);
  if (accountId) {
    if (!ofType.some(account => account.id === accountId)) {
      throw refuseField('accountId', CHOOSE_ACCOUNT);
    }
    return {id: accountId, added: []};
  }
  if (!newAccountName) {
    return null;
  }
  const namesake = ofType.find(({name}) => searchKey(name.ja) === searchKey(newAccountName));
  const account = newAccount(newAccountName, type);
  return namesake ? {id: namesake.id, added: []} : {id: account.id, added: [account]};
}

export async function prepareStatement(
  scope: Scope,
  bytes: Uint8Array,
  options: StatementOptions,
  today: IsoDate,
): Promise<PreparedFile | FileQuestion> {
  const {type: source, askAgain} = options;
  const unaided = readStatement(bytes, source, options.choices, today);
  const account = await chosenAccount(scope, options);
  const recalled =
    account && !askAgain
      ? await recallAnswers<LayoutChoices>(scope, {accountId: account.id, origin: unaided.layout})
      : null;
  const choices = recalled ? withAnswer(recalled, options.choices) : options.choices;
  const reading = recalled ? readStatement(bytes, source, choices, today) : unaided;
  if (reading.kind === 'question') {
    return reading;
  }
  const rows = reading.rows.flatMap(asSourceRows);
  const likelyAccountId = await accountHolding(scope, {source, rows});
  return {
    kind: 'prepared',
    batch: {
      source,
      accountId: account?.id ?? likelyAccountId ?? source,
      origin: reading.layout,
      rows,
    },
    alsoHeld: [],
    leftOut: reading.leftOut,
    proof: reading.proof,
    newAccounts: account?.added ?? [],
    answers: layoutChoicesSchema.parse(choices),
    undecided: account ? null : refuseField('accountId', CHOOSE_ACCOUNT),
    remembered: recalled !== null,
    likelyAccountId,
    journal: null,
  };
}
