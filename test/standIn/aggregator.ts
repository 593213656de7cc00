import {randomUUID} from 'node:crypto';
import type {Request, RequestHandler, Response} from 'express';
import {SAMPLE_ACCOUNTS, type SampleAccount, type SampleTransaction} from './aggregatorSamples';
import {type Consent, consentOf, type OAuthProvider, oauthProvider} from './oauthProvider';

type Transaction = SampleTransaction & {id: string; updatedAt: number};

type StandInAccount = Omit<SampleAccount, 'transactions'> & {
  id: string;
  state: 'success' | 'running' | 'needs_user' | 'error';
  transactions: Transaction[];
  add(transaction: SampleTransaction): Transaction;
  /** With no changes, the same transaction is simply sent again. */
  update(transaction: Transaction, changes?: Partial<SampleTransaction>): void;
};

/** What one consent sees. Each has its own copy of the samples, under ids of its own. */
export type StandInFeed = {
  consent: Consent;
  accounts: StandInAccount[];
  pageSize: number;
  /** The next calls get these in turn: a status, no answer at all, or an answer after the hook. */
  upsets: (number | 'silence' | (() => Promise<unknown>))[];
};

export type AggregatorStandIn = OAuthProvider & {
  /** The feed of the consent that was given with this `state`. */
  feedOf(state: string): StandInFeed;
};

/** A clock that never shows the same moment twice. */
let lastMoment = 0;
const moment = () => (lastMoment = Math.max(lastMoment + 1, Date.now()));

function openAccount(sample: SampleAccount): StandInAccount {
  const account: StandInAccount = {
    ...sample,
    id: randomUUID(),
    state: 'success',
    transactions: [],
    add(given) {
      const transaction = {...given, id: randomUUID(), updatedAt: lastMoment + 1};
      account.transactions.push(transaction);
      return transaction;
    },
    update(transaction, changes) {
      Object.assign(transaction, changes, {updatedAt: lastMoment + 1});
    },
  };
  sample.transactions.forEach(account.add);
  return account;
}

function transactionPage(
  account: StandInAccount,
  pageSize: number,
  query: Request['query'],
): object {
  const since = query.since ? Date.parse(String(query.since)) : 0;
  const size = Math.min(pageSize, Number(query.per_page));
  const end = Number(query.page) * size;
  let balance = account.openingYen;
  const all = account.transactions.map(({updatedAt, ...transaction}) => {
    if (balance !== null && !transaction.funded_by) {
      balance += transaction.amount;
    }
    return {isNew: updatedAt > since, transaction: {...transaction, balance}};
  });
  // The latest transaction comes with every reply, and so twice in the first.
  const sent = [...all.filter(({isNew}) => isNew), ...all.slice(-1)];
  return {
    transactions: sent.slice(end - size, end).map(({transaction}) => transaction),
    has_more: end < sent.length,
    as_of: new Date(moment()).toISOString(),
  };
}

/** Plays docs/services/aggregator.md. Its consent page offers each sample account, or `all`. */
export function aggregatorStandIn(): AggregatorStandIn {
  const samples = Object.entries(SAMPLE_ACCOUNTS);
  const provider = oauthProvider('口座連携', {
    ...Object.fromEntries(samples.map(([type, sample]) => [type, sample.institution_name])),
    all: 'すべて連携する / Link all three',
  });
  const feeds = new Map<Consent, StandInFeed>();

  function feedFor(consent: Consent): StandInFeed {
    if (!feeds.has(consent)) {
      const chosen = samples.filter(([type]) => [type, 'all'].includes(consent.choice));
      const accounts = chosen.map(([, sample]) => openAccount(sample));
      feeds.set(consent, {consent, accounts, pageSize: 500, upsets: []});
    }
    return feeds.get(consent)!;
  }
  const callersFeed = (res: Response) => feedFor(consentOf(res));

  const upset: RequestHandler = async (_req, res, next) => {
    const planned = callersFeed(res).upsets.shift();
    if (typeof planned === 'number') {
      res.status(planned).json({error: 'planned'});
    } else if (planned !== 'silence') {
      await planned?.();
      next();
    }
  };

  provider.router.use('/accounts', provider.requireToken, upset);
  provider.router.get('/accounts', (_req, res) => {
    const accounts = callersFeed(res).accounts.map(
      ({id, institution_name, number, account_type, state}) => ({
        id,
        institution_name,
        number,
        account_type,
        state,
        currency: 'JPY',
      }),
    );
    res.json({accounts});
  });
  provider.router.get('/accounts/:id/transactions', (req, res) => {
    const {accounts, pageSize} = callersFeed(res);
    const account = accounts.find(({id}) => id === req.params.id);
    if (account) {
      res.json(transactionPage(account, pageSize, req.query));
    } else {
      res.status(404).json({error: 'not_found'});
    }
  });

  return {
    ...provider,
    feedOf: state => feedFor(provider.consents.find(({query}) => query.state === state)!),
  };
}
