import {setTimeout as sleep} from 'node:timers/promises';
import type {StatementType} from '@choba/core/imports/statementFile';
import {MAX_YEN} from '@choba/core/money';
import type {Connection} from '@choba/core/records/connection';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {calendarDate, fitWords, words} from '@choba/core/validation';
import {z} from 'zod';
import {ConsentEnded, type OutsideService} from '../consent/outsideService';
import {readReply} from '../consent/replies';
import {type SourceRow, sourceRow} from '../imports/lines/sourceRow';
import type {Services} from '../services';

// The calls of docs/services/aggregator.md.

const NOT_CONFIGURED = text(
  'このサーバーでは口座連携を使えません。明細ファイルを取り込んでください',
  'This server cannot link accounts. Import a statement file instead',
);

export function requireAggregator({aggregator}: Services): OutsideService {
  if (!aggregator) {
    throw new Refusal('notConfigured', NOT_CONFIGURED);
  }
  return aggregator;
}

export function noAnswer(): Refusal {
  return new Refusal(
    'outsideService',
    text(
      '金融機関から明細を取得できませんでした。しばらくしてからもう一度お試しください',
      'The institution could not be reached. Try again in a while',
    ),
  );
}

/** Gives the milliseconds that are left. Once they run out, nothing new is tried. */
export type Deadline = () => number;

export function deadlineIn({now}: Pick<Services, 'now'>, ms: number): Deadline {
  const end = now().getTime() + ms;
  return () => end - now().getTime();
}

/** One consent's access. */
export type Session = {get(path: string): Promise<Response>; deadline: Deadline};

const MAX_TRIES = 4;
const FIRST_PAUSE_MS = 200;
const PAGE_SIZE = 500;
const MAX_PAGES = 200;

const TYPES = new Map<string, StatementType>([
  ['bank', 'bank'],
  ['credit_card', 'card'],
  ['stored_value', 'emoney'],
]);

const externalId = words(200).min(1);
const fitted = (maxLength: number) => z.string().transform(raw => fitWords(raw, maxLength));
const signedYen = z.int().min(-MAX_YEN).max(MAX_YEN);

const accountsSchema = z.object({
  accounts: z
    .array(
      z.object({
        id: externalId,
        institution_name: fitted(100).pipe(z.string().min(1)),
        number: fitted(40),
        account_type: z.string(),
        currency: z.string(),
        state: z.enum(['success', 'running', 'needs_user', 'error']),
      }),
    )
    .max(100),
});

const transactionSchema = z
  .object({
    id: externalId,
    date: calendarDate,
    amount: signedYen,
    description: fitted(200),
    balance: z.int().nullable().default(null),
    funded_by: z.enum(['card', 'bank', 'points']).nullable().default(null),
  })
  .transform(({id, amount, balance, funded_by: fundedBy, ...rest}) =>
    sourceRow({...rest, externalId: id, amountYen: amount, balanceYen: balance, fundedBy}),
  );

const pageSchema = z.object({
  transactions: z.array(transactionSchema).max(PAGE_SIZE),
  has_more: z.boolean(),
  as_of: z.iso.datetime({offset: true}),
});

export type RemoteAccount = Pick<
  Connection,
  'externalId' | 'institutionName' | 'accountNumber' | 'type'
> & {
  state: z.infer<typeof accountsSchema>['accounts'][number]['state'];
};

/** Tries again after a time-out, a 429 or a 5xx, with pauses that double and are jittered. */
async function getJson<T>(session: Session, path: string, schema: z.ZodType<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    const reply = await session.get(path).catch((error: unknown) => {
      if (error instanceof ConsentEnded) {
        throw error;
      }
      return null;
    });
    if (reply?.ok) {
      return readReply(reply, schema);
    }
    await reply?.body?.cancel();
    const mayPass = !reply || reply.status === 429 || reply.status >= 500;
    const askedMs = Number(reply?.headers.get('Retry-After')) * 1000 || 0;
    const pauseMs = askedMs + FIRST_PAUSE_MS * 2 ** (tries - 1) * (0.5 + Math.random() / 2);
    if (!mayPass || tries === MAX_TRIES || pauseMs > session.deadline()) {
      throw Object.assign(new Error('The aggregator gave no answer'), {code: reply?.status});
    }
    await sleep(pauseMs);
  }
}

/** The consent's yen accounts. Points, shares and foreign currency are not for the books. */
export async function fetchAccounts(session: Session): Promise<RemoteAccount[]> {
  const {accounts} = await getJson(session, '/accounts', accountsSchema);
  return accounts.flatMap(({id, institution_name: institutionName, number, state, ...rest}) => {
    const type = TYPES.get(rest.account_type);
    return type && rest.currency === 'JPY'
      ? [{externalId: id, institutionName, accountNumber: number, type, state}]
      : [];
  });
}

export type Fetched = {rows: SourceRow[]; asOf: string};

/** All that was added or changed since `since`, each id once. `asOf` is the next call's `since`. */
export async function fetchTransactions(
  session: Session,
  accountId: string,
  since: string | null,
): Promise<Fetched> {
  const path = `/accounts/${encodeURIComponent(accountId)}/transactions`;
  const byId = new Map<SourceRow['externalId'], SourceRow>();
  let asOf: string | undefined;
  for (let page = 1; page <= MAX_PAGES && session.deadline() > 0; page++) {
    const query = new URLSearchParams({
      page: `${page}`,
      per_page: `${PAGE_SIZE}`,
      ...(since && {since}),
    });
    const reply = await getJson(session, `${path}?${query}`, pageSchema);
    // The first page's moment, so that a change made while we turn pages is fetched next time.
    asOf ??= new Date(reply.as_of).toISOString();
    reply.transactions.forEach(row => byId.set(row.externalId, row));
    if (!reply.has_more) {
      return {rows: [...byId.values()], asOf};
    }
  }
  throw new Error('The aggregator has more pages than there is time or room for');
}
