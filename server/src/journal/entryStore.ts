import {isBuiltIn} from '@choba/core/books/builtInAccounts';
import type {JournalEntry} from '@choba/core/records/entry';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {yearStore} from '../profiles/yearStore';
import type {RecordStore, Scope} from '../sync/write';
import {accountStore} from './accountStore';
import {keepHistory} from './history';
import {post, unpost} from './postedLines';

const table = yearStore('entries', 'journal_entries');

const UNKNOWN_ACCOUNT = text(
  '勘定科目が見つかりません。選び直してください',
  'An account is unknown. Choose it again',
);

const isConfirmed = (entry: JournalEntry) => entry.status === 'confirmed';
const idsOf = (entries: readonly JournalEntry[]) => entries.map(entry => entry.id);

async function requireAccounts(scope: Scope, entries: readonly JournalEntry[]): Promise<void> {
  const used = new Set(entries.flatMap(entry => entry.lines.map(line => line.accountId)));
  const own = [...used].filter(id => !isBuiltIn(id));
  if (own.length > 0 && (await accountStore.read(scope, own)).length < own.length) {
    throw refuseField('lines', UNKNOWN_ACCOUNT);
  }
}

export const entryStore: RecordStore<'entries'> = {
  ...table,

  async upsert(write, entries) {
    await requireAccounts(write, entries);
    const wereConfirmed = (await table.read(write, idsOf(entries))).filter(isConfirmed);
    await table.upsert(write, entries);
    await unpost(write, idsOf(wereConfirmed));
    await post(write, entries.filter(isConfirmed));
    await keepHistory(write, wereConfirmed, entries);
  },

  async erase(write, ids) {
    const wereConfirmed = (await table.read(write, ids)).filter(isConfirmed);
    await table.erase(write, ids);
    await keepHistory(write, wereConfirmed, []);
  },
};
