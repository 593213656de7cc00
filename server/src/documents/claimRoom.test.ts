import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {accepted} from '../../../test/support/apiUser';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();
const photo = await server.reader.photoOf();
const upload = (user, id = randomUUID()) =>
  user.upload('/documents', {id, taxYear: 2026, kind: 'receipt', awaitingReview: false}, photo);

test('an account holds 10 GB, and a refused file is taken once there is room', async () => {
  const user = await server.signIn();
  const large = await accepted(upload(user));
  await server.services.db.rows('UPDATE documents SET size_bytes = $2 WHERE id = $1', [
    large.id,
    10 * 1024 ** 3 - photo.length,
  ]);
  const last = await accepted(upload(user));
  await accepted(upload(user, last.id));

  const id = randomUUID();
  const refused = await upload(user, id);
  expect(refused.status).toBe(413);
  expect(JSON.stringify(refused.data)).toContain('An account can store 10 GB');
  expect((await user.http.get(`/documents/${id}`)).status).toBe(404);
  await accepted(upload(await server.signIn()));

  await user.remove('documents', large);
  await accepted(upload(user, id));
});
