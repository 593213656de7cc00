import {reviewProposals} from '@choba/core/deductions/review';
import {sumBy} from '@choba/core/money';
import {expect, test} from 'vitest';
import {EMPLOYEE_CERTIFICATES} from '../../../test/certificates/employee';
import {nationalPensionXml} from '../../../test/certificates/premiums';
import {certificateXml} from '../../../test/certificates/xml';
import {answerConsent} from '../../../test/standIn/oauthProvider';
import {aProfile} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';

const [server, withoutPortal] = await Promise.all([serverForFile(), serverForFile({portal: null})]);

async function consent(user, choice, taxYear = 2026) {
  const {data} = await user.http.post('/portal/link', {taxYear});
  return {taxYear, ...(await answerConsent(data.url, choice))};
}

async function link(user, choice, taxYear) {
  return user.http.post('/portal/import', await consent(user, choice, taxYear));
}

test('an import proposes the year’s records, and a second one adds nothing', async () => {
  const user = await server.signIn();
  await user.save('profiles', aProfile({mode: 'deductionsOnly'}));
  const {items, slips} = (await link(user, 'agree')).data.proposals;
  const total = kind => sumBy(items, item => (item.kind === kind ? item.amountYen : 0));
  expect([total('medical'), total('donation')]).toEqual([300_000, 40_000]);
  expect(slips).toMatchObject([{grossPayYen: 5_000_000, careYen: 85_000, source: 'portal'}]);
  expect(await user.list('deductionItems')).toEqual([]);
  const original = await user.http.get(`/documents/${slips[0].documentId}/file`);
  expect(original.data).toBe(EMPLOYEE_CERTIFICATES['源泉徴収票情報.xml']);
  await expect.poll(() => server.standIn.portal.consents.at(-1).ended).toBe(true);

  await Promise.all(items.map(item => user.save('deductionItems', item)));
  await user.save('slips', slips[0]);
  const held = {items: await user.list('deductionItems'), slips: await user.list('slips')};
  expect(held.slips).toMatchObject(slips);

  const again = reviewProposals(
    (await link(user, 'agree')).data.proposals,
    {taxYear: 2026, fullName: '佐藤 健太'},
    held,
  );
  const standings = [...again.items, ...again.slips].map(row => row.standing);
  expect(standings).toEqual(Array(9).fill('alreadyThere'));
  expect(await user.list('documents')).toHaveLength(3);
});

test.each([
  ['', 200, {outcome: 'cancelled'}],
  ['empty', 200, {outcome: 'empty'}],
  ['fail', 502, {code: 'outsideService'}],
])('the choice “%s” answers %i %o and stores nothing', async (choice, status, data) => {
  const user = await server.signIn();
  expect(await link(user, choice)).toMatchObject({status, data});
  expect(await user.list('documents')).toEqual([]);
});

test('a server with no portal points to the files', async () => {
  const {http} = await withoutPortal.signIn();
  const {status, data} = await http.post('/portal/link', {taxYear: 2026});
  expect([status, data.code]).toEqual([501, 'notConfigured']);
  expect(data.message.en).toContain('Download the XML files');
});

test('a consent serves its own user and year, once', async () => {
  const [user, stranger] = [await server.signIn(), await server.signIn()];
  const request = await consent(user, 'agree');
  const status = async (who, changes) =>
    (await who.http.post('/portal/import', {...request, ...changes})).status;
  expect(await status(stranger)).toBe(422);
  expect(await status(user, {taxYear: 2025})).toBe(422);
  expect(await status(user)).toBe(200);
  expect(await status(user)).toBe(422);
});

test('a certificate that cannot be read is named, and is never taken for an empty year', async () => {
  const unknown = {'other.xml': certificateXml('TEG204', {})};
  const pension = nationalPensionXml(2025, {WOK00000: 210_000});
  server.standIn.portal.certificates.set(2024, unknown).set(2025, {...unknown, 'a.xml': pension});
  const user = await server.signIn();
  const reason = {en: expect.stringContaining('other.xml: Choba does not read')};
  expect((await link(user, 'agree', 2025)).data.proposals).toMatchObject({
    items: [{amountYen: 210_000}],
    notes: [reason],
  });
  expect(await link(user, 'agree', 2024)).toMatchObject({status: 502, data: {message: reason}});
});
