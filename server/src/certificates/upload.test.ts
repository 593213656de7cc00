import {documentSchema} from '@choba/core/records/document';
import {expect, test} from 'vitest';
import {medicalNoticeXml, siteCertificateXml} from '../../../test/certificates/builders';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();

const xml = siteCertificateXml(2026, [{date: '2026-06-15', to: '津市', yen: 30_000}]);
const bytes = Buffer.from(`\ufeff${xml.replaceAll('\n', '\r\n')}`);
const upload = (user, file = bytes) =>
  user.upload('/certificates', {taxYear: 2026}, file, '寄附.xml');

test('the same bytes make one document, kept untouched', async () => {
  const user = await server.signIn();
  const replies = await Promise.all([upload(user), upload(user)]);
  const documents = await user.list('documents');
  expect(documents.map(document => documentSchema.parse(document))).toMatchObject([
    {kind: 'donationCert', mime: 'application/xml', fileName: '寄附.xml', awaitingReview: false},
  ]);
  const [{id}] = documents;
  for (const {data} of replies) {
    expect(data.items).toMatchObject([{amountYen: 30_000, source: 'hometownSite', documentId: id}]);
  }
  const stored = await user.http.get(`/documents/${id}/file`, {responseType: 'arraybuffer'});
  expect(bytes.equals(stored.data)).toBe(true);
});

test('a deleted certificate can be imported again', async () => {
  const user = await server.signIn();
  await upload(user);
  await user.remove('documents', (await user.list('documents'))[0]);
  await upload(user);
  const {data} = await upload(user);
  await server.runJobs();
  expect(await user.list('documents')).toHaveLength(1);
  expect((await user.http.get(`/documents/${data.items[0].documentId}/file`)).status).toBe(200);
});

test.each([
  [bytes.subarray(0, 900), 'The file is damaged. Download it again from its issuer'],
  [Buffer.from(medicalNoticeXml([])), 'This file has no amounts to import'],
])('a refused file is not stored (%#)', async (file, en) => {
  const user = await server.signIn();
  expect(await upload(user, file)).toMatchObject({status: 422, data: {fields: {file: {en}}}});
  expect(await user.list('documents')).toEqual([]);
});
