import type {Connection} from '@choba/core/records/connection';
import type {RemoteAccount} from './aggregator';

type Likeness = (held: Connection, account: RemoteAccount) => boolean;

const sameId: Likeness = (a, b) => a.externalId === b.externalId;
const sameInstitution: Likeness = (a, b) => a.institutionName === b.institutionName;
const sameNumber: Likeness = (a, b) => a.accountNumber === b.accountNumber;
const numbered: Likeness = held => held.accountNumber !== '';

/** The surest first. An id alone is never enough, since a new consent may give it to another account. */
const MATCHES: readonly Likeness[][] = [
  [sameInstitution, sameNumber, sameId],
  [sameInstitution, sameNumber],
  // A reissued card, and a renamed bank.
  [sameInstitution, sameId],
  [numbered, sameNumber, sameId],
];

/** The connection that each account had before, whether or not its id has changed since. */
export function earlierConnections(
  accounts: readonly RemoteAccount[],
  held: readonly Connection[],
): Map<RemoteAccount, Connection> {
  const earlier = new Map<RemoteAccount, Connection>();
  const free = new Set(held);
  for (const likenesses of MATCHES) {
    for (const account of accounts.filter(each => !earlier.has(each))) {
      const connection = [...free].find(
        each => each.type === account.type && likenesses.every(alike => alike(each, account)),
      );
      if (connection) {
        earlier.set(account, connection);
        free.delete(connection);
      }
    }
  }
  return earlier;
}
