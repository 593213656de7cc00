import type {LedgerAccount} from '@choba/core/records/account';
import {YEAR_LOCKED} from '@choba/core/records/profile';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {tableStore} from '../sync/tableStore';
import type {RecordStore, Scope} from '../sync/write';

const table = tableStore('accounts', 'ledger_accounts');

const KIND_IS_FIXED = text(
  '科目の区分は変更できません。新しい科目を追加してください',
  "An account's kind cannot change. Add a new account instead",
);

async function isInLockedYear({sql, userId}: Scope, {id}: LedgerAccount): Promise<boolean> {
  const found = await sql.rows(
    `SELECT FROM journal_lines JOIN tax_profiles USING (user_id, tax_year)
     WHERE user_id = $1 AND account_id = $2 AND locked LIMIT 1`,
    [userId, id],
  );
  return found.length > 0;
}

export const accountStore: RecordStore<'accounts'> = {
  ...table,
  async upsert(write, accounts) {
    const next = new Map(accounts.map(account => [account.id, account]));
    for (const held of await table.read(write, [...next.keys()])) {
      const {kind, parentId} = next.get(held.id)!;
      if (kind !== held.kind) {
        throw refuseField('kind', KIND_IS_FIXED);
      }
      // The parent decides the box, so a new one would redraw a filed statement.
      if (parentId !== held.parentId && (await isInLockedYear(write, held))) {
        throw refuseField('parentId', YEAR_LOCKED);
      }
    }
    await table.upsert(write, accounts);
  },
};
