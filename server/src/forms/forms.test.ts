import type {Proposals} from '@choba/core/api/certificates';
import {pdfPath, xtxPath} from '@choba/core/api/forms';
import {expect, test} from 'vitest';
import {employee} from '../../../dev/filers/people/employee';
import {partTimer} from '../../../dev/filers/people/partTimer';
import {
  enterAnswers,
  enterPapers,
  sampleMyNumber,
  type SampleYear,
} from '../../../dev/filers/sampleYear';
import {medicalNoticeXml, siteCertificateXml} from '../../../test/certificates/builders';
import {aBill, aGift} from '../../../test/certificates/records';
import {medicalCsv} from '../../../test/certificates/tables';
import {accepted, type ApiUser} from '../../../test/support/apiUser';
import {boxesOf, pagesOf} from '../../../test/support/filedForms';
import {aProfile} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';
import {withSnapshot} from '../sync/write';
import {filingOf} from './assemble';
import {loadFilingYear} from './filingYear';

const server = await serverForFile();

async function filer(sample: SampleYear) {
  const user = await server.signIn();
  await enterPapers(user, sample);
  await enterAnswers(user, sample);
  return user;
}

const download = (user: ApiUser, path: string) =>
  accepted(user.http.get<Buffer>(path, {responseType: 'arraybuffer'}));
const xtx = async (user: ApiUser) => String(await download(user, xtxPath(2026, 'incomeTax')));

const upload = (user: ApiUser, file: string) =>
  accepted<Proposals>(user.upload('/certificates', {taxYear: 2026}, Buffer.from(file)));

async function confirm(user: ApiUser, file: string) {
  const {items} = await upload(user, file);
  await Promise.all(items.map(item => user.save('deductionItems', item)));
}

test('the PDF and the e-Tax data hold the same figures, and only the data holds My Numbers', async () => {
  const user = await filer(employee);
  expect(boxesOf(await xtx(user))).toMatchObject({
    ABB00080: '5000000',
    ABB00440: '80000',
    ABB00490: '38000',
    ABB00720: '-5949',
    ABB00760: '5949',
    ABI00240: '40000',
    'gen:kojinbango': `${sampleMyNumber(0)}|${sampleMyNumber(1)}`,
  });
  const pages = await pagesOf(await download(user, pdfPath(2026, 'incomeTax')));
  for (const box of ['オG325,000,000', '28G6280,000', '29G6338,000', '50G79△5,949', '53G825,949']) {
    expect(pages[0]).toContain(box);
  }
  expect(pages[1]).toContain('G3240,000');
  expect(pages.filter(page => page.includes('確認用の控え'))).toHaveLength(4);
  expect(pages.join()).not.toMatch(/9999|下書き/);
});

test('an unfinished return is previewed as a draft, and gives no e-Tax data', async () => {
  const user = await server.signIn();
  await user.save('profiles', aProfile({mode: 'deductionsOnly'}));
  await user.save('profiles', aProfile({taxYear: 2027}));
  for (const year of [2026, 2027]) {
    const [first] = await pagesOf(await download(user, pdfPath(year, 'incomeTax')));
    expect(first).toContain('下書き');
    const refused = await user.http.get(xtxPath(year, 'incomeTax'));
    expect(refused.status).toBe(422);
  }
  expect((await user.http.get(xtxPath(2026, 'incomeTax'))).data.message.en).toContain('unanswered');
});

test('what a year does not have is refused', async () => {
  const user = await filer(partTimer);
  const status = async (path: string) => (await user.http.get(path)).status;
  expect(await status(pdfPath(2026, 'blueStatement'))).toBe(404);
  expect(await status(xtxPath(2026, 'consumptionTax'))).toBe(422);
  expect(await status(pdfPath(2025, 'incomeTax'))).toBe(404);
  expect(await status(pdfPath(1999, 'incomeTax'))).toBe(422);
});

test('signed certificates in use are attached byte for byte, and paper ones itemised', async () => {
  const user = await filer(partTimer);
  const site = siteCertificateXml(2026, [
    {date: '2026-06-15', to: '北海道紋別市', yen: 15_000},
  ]).replaceAll('\n', '\r\n\t');
  await confirm(user, site);
  await upload(
    user,
    medicalNoticeXml([{year: 2026, month: 1, provider: '未確認の病院', yen: 300_000}]),
  );
  await user.save('deductionItems', aGift(10_000));
  const xml = await xtx(user);
  expect(xml).toContain(`<TENPU id="TENPU">${site.slice(site.indexOf('<TEG830'))}</TENPU>`);
  expect(boxesOf(xml)).toMatchObject({ABI00240: '25000', IGC00030: '津市', IGE00010: '10000'});
});

test('only the insurer’s own file counts as a notice; the portal’s CSV is itemised', async () => {
  const user = await filer(partTimer);
  await confirm(
    user,
    medicalNoticeXml([{year: 2026, month: 1, provider: '中央病院', yen: 200_000}]),
  );
  await confirm(user, medicalCsv([{year: 2026, month: 9, provider: 'あおば歯科', yen: 30_000}]));
  expect(boxesOf(await xtx(user))).toMatchObject({
    DHE00020: '200000',
    DHC00050: 'あおば歯科',
    DHC00080: '30000',
  });
});

test('the digest changes with what would be sent, and with nothing else', async () => {
  const user = await filer(partTimer);
  async function assembled(services = server.services) {
    const year = await withSnapshot(services, user.session.user.id, scope =>
      loadFilingYear(services, scope, 2026),
    );
    return filingOf(year, 'incomeTax').content!;
  }
  const {digest} = await assembled();

  await user.save('deductionItems', aBill(500));
  expect((await assembled({...server.services, now: () => new Date('2027-03-01')})).digest).toBe(
    digest,
  );

  const [slip] = await user.list('slips');
  await user.save('slips', {...slip!, payerAddress: '引っ越した先'});
  expect((await assembled()).digest).not.toBe(digest);
});
