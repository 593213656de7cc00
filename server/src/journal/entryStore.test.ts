import {expect, test} from 'vitest';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';
import {putRecords, withWrite} from '../sync/write';
import {entryStore} from './entryStore';

const server = await serverForFile();
const user = await server.signIn();
await user.save('profiles', aProfile());

const BROKEN = [
  [
    {lines: [debit('supplies', 3300), credit('cash', 3000)]},
    'lines',
    'Debits and credits must match',
  ],
  [
    {lines: [debit('supplies', 0), credit('cash', 0)]},
    'lines.0.amountYen',
    'Enter an amount greater than 0',
  ],
  [{date: '2027-01-01', taxYear: 2026}, 'date', 'The date must fall inside the tax year'],
];

test.each([
  ...BROKEN,
  [{date: '2025-01-01'}, 'taxYear', 'Open that tax year first'],
  [
    {lines: [debit('nowhere', 1), credit('cash', 1)]},
    'lines',
    'An account is unknown. Choose it again',
  ],
])('the route refuses %j with a field error', async (changes, field, message) => {
  const {status, data} = await user.http.post('/entries', anEntry(changes));
  expect([status, data.fields[field].en]).toEqual([422, message]);
});

test.each(BROKEN)('PostgreSQL refuses %j too', async changes => {
  const saving = withWrite(server.services, user.session.user.id, write =>
    putRecords(write, entryStore, [anEntry(changes)]),
  );
  await expect(saving).rejects.toMatchObject({code: '23514'});
});

test('an entry comes back as it was saved', async () => {
  const entry = anEntry({
    date: '2026-01-01',
    description: `'); DROP TABLE users; -- "𠮷" {a,b}\\`,
    lines: [
      debit('purchases', 9_999_999_998, {taxRate: 8, qualifiedInvoice: false}),
      debit('insurance', 1),
      credit('sales', 9_999_999_999, {taxRate: 0, businessType: 2}),
    ],
  });
  const {version, updatedAt} = await user.save('entries', entry);
  expect((await user.http.get(`/entries/${entry.id}`)).data).toEqual({
    ...entry,
    version,
    updatedAt,
  });
});
