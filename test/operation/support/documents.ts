import {randomUUID} from 'node:crypto';
import type {Stored} from '@choba/core/api/sync';
import {accepted, type ApiUser} from '../../support/apiUser';
import {PHOTO_BYTES} from '../../support/photo';

type Receipt = {id?: string; bytes?: Uint8Array; name?: string; awaitingReview?: boolean};

/** Uploads a receipt for 2026. With `awaitingReview` a job is queued to read it. */
export function addReceipt(
  user: ApiUser,
  {id = randomUUID(), bytes = PHOTO_BYTES, name, awaitingReview = false}: Receipt = {},
): Promise<Stored<'documents'>> {
  const details = {id, taxYear: 2026, kind: 'receipt', awaitingReview};
  return accepted(user.upload('/documents', details, bytes, name));
}
