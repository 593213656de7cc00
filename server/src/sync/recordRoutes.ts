import {randomUUID} from 'node:crypto';
import {type Collection, COLLECTIONS, type RecordOf, schemaOf} from '@choba/core/api/collections';
import {MAX_PAGE_SIZE, NEW_RECORD} from '@choba/core/api/sync';
import {text} from '@choba/core/text';
import {parse, recordId, rule} from '@choba/core/validation';
import type {Request, Response, Router} from 'express';
import {z} from 'zod';
import {callerOf} from '../auth/caller';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import {currentState, recordsAfter} from './changes';
import {applyDeviceWrite} from './deviceWrite';
import {withSnapshot, withWrite} from './write';

export const pageLimit = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE);
const listQuery = z.object({after: recordId.default(''), limit: pageLimit});

const ifMatch = z
  .string()
  .refine(
    header => /^"?\d{1,16}"?$/.test(header),
    rule(text('If-Match に元のバージョンを指定してください', 'Give the version in If-Match')),
  )
  .transform(header => Number(header.replaceAll('"', '')));

const idIn = (req: Request) => parse(recordId, req.params.id);
const baseIn = (req: Request) => parse(ifMatch, req.get('If-Match') ?? '');

/** The REST routes that every collection has. A device's outbox replays these same calls. */
export function addRecordRoutes<C extends Collection>(
  router: Router,
  services: Services,
  collection: C,
): void {
  const {path} = COLLECTIONS[collection];
  const writes: readonly string[] = COLLECTIONS[collection].writes;
  const schema = schemaOf(collection);

  async function apply(
    req: Request,
    res: Response,
    id: string,
    basedOn: number,
    record: RecordOf<C> | null,
  ) {
    const key = parse(recordId, req.get('Idempotency-Key') ?? randomUUID());
    const stamp = await withWrite(services, callerOf(res).userId, write =>
      applyDeviceWrite(write, {key, collection, id, basedOn, record}),
    );
    res.status(basedOn === NEW_RECORD ? 201 : 200).json({id, ...record, ...stamp});
  }

  router.get(path, async (req, res) => {
    const {after, limit} = parse(listQuery, req.query);
    const records = await withSnapshot(services, callerOf(res).userId, scope =>
      recordsAfter(scope, collection, after, limit),
    );
    res.json({records});
  });

  router.get(`${path}/:id`, async (req, res) => {
    const {record} = await withSnapshot(services, callerOf(res).userId, scope =>
      currentState(scope, collection, idIn(req)),
    );
    if (!record) {
      throw notFound();
    }
    res.json(record);
  });

  if (writes.includes('save')) {
    router.post(path, (req, res) => {
      const record = parse(schema, req.body);
      return apply(req, res, record.id, NEW_RECORD, record);
    });
    router.put(`${path}/:id`, (req, res) => {
      const record = parse(schema, {...req.body, id: idIn(req)});
      return apply(req, res, record.id, baseIn(req), record);
    });
  }
  if (writes.includes('delete')) {
    router.delete(`${path}/:id`, (req, res) => apply(req, res, idIn(req), baseIn(req), null));
  }
}
