import {type Collection, COLLECTIONS} from '@choba/core/api/collections';
import {NEW_RECORD, type Stored} from '@choba/core/api/sync';
import type {StoredDocument} from '@choba/core/records/document';
import type {Refusal, RefusalCode} from '@choba/core/refusal';
import type {Api} from '../../services/api';
import {asRefusal, Conflict} from '../../services/failures';
import type {DocumentFiles} from '../documentFiles';
import {type Pending, refKey} from '../replica/data';
import type {Replica} from '../replica/replica';
import type {Lineage} from './edits';
import {judgeConflict, nextBatch, type Outcome, planOutcomes} from './outcomes';

/** Answers that are about the change itself, so that sending it again would not help. */
const FINAL: readonly RefusalCode[] = ['invalid', 'malformed', 'tooLarge', 'notFound', 'conflict'];

/** After this many server errors a change steps aside, if the server answers other requests. */
const MAX_SERVER_ERRORS = 3;

type Pusher = {
  /** Sends the outbox in order. Throws if the server cannot be reached. */
  push(): Promise<void>;
  lineage: Lineage;
};

export function createPusher(replica: Replica, api: Api, documents: DocumentFiles): Pusher {
  const successors = new Map<string, number>();
  const serverErrors = new Map<string, number>();

  function call({collection, id, key, basedOn, record}: Pending): Promise<Stored<Collection>> {
    const {path} = COLLECTIONS[collection];
    const headers = {'Idempotency-Key': key};
    if (record && collection === 'documents') {
      return documents.upload(record as StoredDocument);
    }
    if (record && basedOn === NEW_RECORD) {
      return api.request({method: 'post', url: path, data: record, headers});
    }
    return api.request({
      method: record ? 'put' : 'delete',
      url: `${path}/${id}`,
      data: record ?? undefined,
      headers: {...headers, 'If-Match': `"${basedOn}"`},
    });
  }

  async function breaksServer({key}: Pending, {code}: Refusal): Promise<boolean> {
    if (code !== 'internal') {
      return false;
    }
    await api.get('/health/ready');
    serverErrors.set(key, (serverErrors.get(key) ?? 0) + 1);
    return serverErrors.get(key)! >= MAX_SERVER_ERRORS;
  }

  async function send(sent: Pending): Promise<Outcome> {
    const {collection, id} = sent;
    try {
      const stored = await call(sent);
      return {
        sent,
        taken: {collection, id, version: stored.version, record: sent.record && stored},
      };
    } catch (error) {
      const refusal = asRefusal(error);
      if (refusal instanceof Conflict) {
        return judgeConflict(sent, refusal.theirs);
      }
      if (refusal.code === 'notFound' && !sent.record) {
        return {sent, taken: {collection, id, version: NEW_RECORD, record: null}};
      }
      if (FINAL.includes(refusal.code) || (await breaksServer(sent, refusal))) {
        return {sent, problem: {kind: 'refused', reason: refusal.reason, fields: refusal.fields}};
      }
      throw refusal;
    }
  }

  async function sendBatch(batch: readonly Pending[]): Promise<void> {
    const outcomes: Outcome[] = [];
    try {
      for (const pending of batch) {
        // The user may have discarded it while earlier ones were on their way.
        if (replica.data().outbox.includes(pending)) {
          const outcome = await send(pending);
          outcomes.push(outcome);
          if ('taken' in outcome && outcome.taken.version > pending.basedOn) {
            successors.set(`${refKey(pending)}@${pending.basedOn}`, outcome.taken.version);
          }
        }
      }
    } finally {
      await replica.commit(data => planOutcomes(data, outcomes));
    }
  }

  const lineage: Lineage = (ref, version) => {
    const next = successors.get(`${refKey(ref)}@${version}`);
    return next === undefined ? version : lineage(ref, next);
  };

  return {
    lineage,
    async push() {
      for (let batch; (batch = nextBatch(replica.data().outbox)).length > 0;) {
        await sendBatch(batch);
      }
    },
  };
}
