import {chartOf} from '@choba/core/books/chart';
import {learnChoices, type PastChoices} from '@choba/core/imports/pastChoices';
import {suggest} from '@choba/core/imports/suggest';
import type {Suggestion, Transaction} from '@choba/core/imports/transaction';
import {newReader} from '@choba/core/review/reader';
import {accountStore} from '../journal/accountStore';
import {entryStore} from '../journal/entryStore';
import type {Scope} from '../sync/write';

/** Years of an ordinary freelancer's books. The bound keeps a sync quick for the largest. */
const ENTRIES_LEARNT_FROM = 5_000;

export async function loadChoices(scope: Scope): Promise<PastChoices> {
  const latest = await scope.sql.rows<{id: string}>(
    `SELECT id FROM journal_entries WHERE user_id = $1 AND status = 'confirmed'
     ORDER BY date DESC, id DESC LIMIT $2`,
    [scope.userId, ENTRIES_LEARNT_FROM],
  );
  const entries = await entryStore.read(
    scope,
    latest.map(({id}) => id),
  );
  return learnChoices(entries, chartOf(await accountStore.list(scope)));
}

export type Suggest = (transaction: Transaction) => Suggestion;

/** For many lines: each wording is read once. */
export async function loadSuggester(scope: Scope): Promise<Suggest> {
  const choices = await loadChoices(scope);
  const {recognise} = newReader();
  return transaction => suggest(transaction, choices, recognise);
}
