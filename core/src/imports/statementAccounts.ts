import {type Account, type Chart, growthOf} from '../books/chart';
import {sortBy} from '../lists';
import type {Connection} from '../records/connection';
import type {JournalEntry} from '../records/entry';
import type {StatementImport} from '../records/statementImport';
import {STATEMENT_TYPES, type StatementType} from './statementFile';
import {statementTypeOf} from './transaction';

/** A bank, card or e-money account, with what feeds it and where it stands in one year's journal. */
export type StatementAccount = {
  account: Account;
  type: StatementType;
  connection: Connection | null;
  lastImportAt: string | null;
  /** Entries that wait for review count, as they do in the balance check. On a card, what is owed. */
  balanceYen: number;
  toReviewCount: number;
  /** Whether an entry that came from no statement uses it. */
  usedByHand: boolean;
};

type Sources = {connections: readonly Connection[]; imports: readonly StatementImport[]};

export function statementAccounts(
  chart: Chart,
  {connections, imports}: Sources,
  journal: readonly JournalEntry[],
): StatementAccount[] {
  const byId = new Map<string, StatementAccount>();
  for (const account of chart.accounts) {
    const type = statementTypeOf(account.role);
    if (type) {
      const feeds = ({accountId}: {accountId: string | null}) => accountId === account.id;
      byId.set(account.id, {
        account,
        type,
        connection: connections.find(feeds) ?? null,
        lastImportAt:
          sortBy(imports.filter(feeds), file => file.importedAt).at(-1)?.importedAt ?? null,
        balanceYen: 0,
        toReviewCount: 0,
        usedByHand: false,
      });
    }
  }
  for (const {lines, source, status} of journal) {
    for (const line of lines) {
      const held = byId.get(line.accountId);
      if (held) {
        held.balanceYen += growthOf(held.account, line);
        held.toReviewCount += Number(status === 'toReview' && source === held.type);
        held.usedByHand ||= !STATEMENT_TYPES.some(type => type === source);
      }
    }
  }
  return sortBy(
    byId.values(),
    ({type, account}) => STATEMENT_TYPES.indexOf(type) + account.name.ja,
  );
}

/** Archiving hides an account, unless it is still linked and so still brings lines. */
export function isFed({account, connection, lastImportAt}: StatementAccount): boolean {
  const linked = connection !== null && connection.status !== 'unlinked';
  return linked || (!account.archived && (connection !== null || lastImportAt !== null));
}

/** Transfers pass through the built-in accounts, so one is offered only to those who already use it. */
export function takesFiles(held: StatementAccount): boolean {
  return isFed(held) || (held.account.builtIn ? held.usedByHand : !held.account.archived);
}

const TYPE_WORDS: [StatementType, RegExp][] = [
  ['card', /(カード|card)(?![一-龠])/],
  ['bank', /(銀行|信用金庫|信金|信用組合|労働金庫|ろうきん|ゆうちょ|bank)(?!.*[料費息金])/],
  ['emoney', /(suica|pasmo|icoca|nanaco|waon|edy|pay|ペイ)(?![一-龠a-z])/],
];

/** freee's journals name each bank and card as an account of its own. */
export function statementTypeNamed(name: string): StatementType | undefined {
  const words = name.normalize('NFKC').toLowerCase();
  return TYPE_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}
