import {randomUUID} from 'node:crypto';
import {createOcrReader} from '@choba/server/reading/ocrReader';
import type {ApiUser} from '../support/apiUser';
import {drawPdf, drawPhoto, stationeryReceipt} from '../support/drawPaper';
import {anEntry, credit, debit} from '../support/records';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';

const picked = async (bytes: Promise<Buffer>, name = 'photo.png', mimeType = 'image/png') => ({
  name,
  mimeType,
  buffer: await bytes,
});
const entriesOf = (user: ApiUser) =>
  expect.poll(async () => (await user.list('entries')).sort((a, b) => a.version - b.version));

async function openScan(phone: Phone, [journal, scan] = ['Journal', 'Scan']) {
  await phone.tab(journal!);
  await phone.role('button', scan).first().click();
}

test('Acceptance check 3: Receipt scan', async ({app, newFiler, openPhone}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  let finishReading = () => {};
  const read = new Promise<object>(resolve => (finishReading = () => resolve({})));
  await openScan(phone);
  await phone.pick('Camera', await picked(app.reader.photoOf(() => read)));
  try {
    await phone.sees('Reading…');
    await phone.audit('scan-reading');
  } finally {
    finishReading();
  }

  await expect(phone.role('textbox', 'Total')).toHaveValue('1,100');
  await phone.tap('Confirm');
  await phone.sees('Scan a receipt, invoice or bill');
  await phone.tap('Back');
  await phone.sees('あおぞら文具店', '−¥1,100');
  await entriesOf(user).toMatchObject([
    {status: 'confirmed', source: 'scan', lines: [debit('supplies', 1100), credit('cash', 1100)]},
  ]);
  await expect.poll(() => user.list('documents')).toMatchObject([{awaitingReview: false}]);
});

test('the real reader splits a mixed receipt, in Japanese', async ({app, newFiler, openPhone}) => {
  const receipt = `
    #スーパーみどり屋
    ^東京都杉並区阿佐谷南9-2-8
    ^TEL 03-5550-0177
    登録番号 T7123456789012
    2026年11月14日(土) 12:31
    コピー用紙|¥660
    付箋|¥440
    緑茶 2L ※|¥216
    来客用菓子 ※|¥324
    =合計|¥1,640
    (10%対象|¥1,100)
    (内消費税|¥100)
    (8%対象|¥540)
    (内消費税|¥40)
    お預り|¥2,000
    お釣り|¥360`;
  const user = await newFiler({consumptionTaxLiable: true});
  const phone = await openPhone(user, {locale: 'ja-JP'});
  app.services.reader = createOcrReader();
  try {
    await openScan(phone, ['帳簿', 'スキャン']);
    await phone.pick('カメラ', await picked(drawPhoto(receipt), 'IMG_0412.jpg', 'image/jpeg'));
    await expect(phone.role('textbox', '合計金額（税込）')).toHaveValue('1,640', {timeout: 90_000});
  } finally {
    await app.services.reader.close();
    app.services.reader = app.reader;
  }
  await phone.audit('scan-draft-ja');
  await phone.choose('支払い方法', '個人のお金');
  await phone.type('内容', '事務用品と来客用のお茶');
  await phone.audit('scan-booking-ja');
  await phone.tap('確定する');
  await entriesOf(user).toMatchObject([
    {
      date: '2026-11-14',
      counterparty: 'スーパーみどり屋',
      lines: [
        debit('supplies', 1100, {qualifiedInvoice: true}),
        debit('supplies', 540, {taxRate: 8, qualifiedInvoice: true}),
        credit('ownerFunds', 1640),
      ],
    },
  ]);
});

test('a batch: a correction carries on, a copy is noticed, bad files lose nothing', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  const misread = {vendor: '文貝店', vendorCandidates: ['文貝店', '青空書房']};
  const first = await picked(app.reader.photoOf({...misread, unsure: ['vendor', 'total']}));
  await openScan(phone);
  await phone.pick(
    'File',
    first,
    await picked(app.reader.photoOf({...misread, date: '2027-01-05'})),
    first,
    await picked(drawPdf(stationeryReceipt(), {password: 'x'}), 'bill.pdf', 'application/pdf'),
    await picked(app.reader.photoOf({total: null, date: null})),
  );

  await expect(phone.group('Check').role('textbox', 'Total')).toBeVisible();
  await phone.audit('scan-doubts');
  await phone.choose('Possible vendors', '青空書房');
  await phone.choose('Account', 'Books and news');
  await phone.doubleTap('Confirm');

  await phone.sees('This is in 2027, and the open tax year is 2026');
  await phone.tap('Confirm');
  await phone.dialog().tap('Open 2027');

  await phone.sees('This receipt seems to be recorded already');
  await phone.audit('scan-copy');
  await phone.tap('Discard this copy');
  await phone.dialog().tap('Discard');

  await phone.sees(/^No amount could be read/);
  await expect(phone.role('button', 'Attached document')).toBeVisible();
  await expect(phone.role('textbox', 'Total')).toHaveValue('');
  await phone.audit('scan-blank');
  await phone.type('Date', '2027/1/6');
  await phone.type('Total', '４８０');
  await phone.choose('Account', 'Travel');
  await phone.tap('Confirm');

  await phone.sees('This PDF is protected by a password. Save a copy without one');
  await phone.audit('scan-refused');
  await phone.tap('Discard');
  await phone.dialog().tap('Discard');

  const books = {counterparty: '青空書房', lines: [debit('books', 1100), credit('cash', 1100)]};
  await entriesOf(user).toMatchObject([
    {...books, taxYear: 2026},
    {...books, taxYear: 2027},
    {lines: [debit('travel', 480), credit('cash', 480)]},
  ]);
  await expect.poll(() => user.list('documents')).toHaveLength(3);
});

test('with no camera and no signal, a side-job invoice waits and is then booked as income', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({mode: 'sideJob'});
  const phone = await openPhone(user);
  const invoice = app.reader.photoOf({
    looksLike: 'invoice',
    addressee: '株式会社みなと',
    total: 110_000,
    rates: [],
    withheldTaxYen: 10_210,
  });
  await openScan(phone);
  await phone.page.evaluate("localStorage.setItem('cameraDenied', 'yes')");
  await phone.tap('Camera');
  await phone.sees('Open settings');
  await phone.setOffline(true);
  await phone.sees(/^Offline\./);
  await phone.pick('Gallery', await picked(invoice, '請求書.png'));
  await phone.sees('Waiting for a connection', 'not synced');
  await phone.audit('scan-offline');

  await phone.setOffline(false);
  await phone.tap(/¥110,000/);
  await phone.tap('Confirm');
  await phone.sees('Choose one');
  await phone.choose('Did you receive it or issue it?', 'Issued (income)');
  await phone.choose('Have you been paid?', 'No');
  await phone.audit('scan-invoice');
  await phone.setOffline(true);
  await phone.tap('Confirm');
  await phone.sees('Scan a receipt, invoice or bill');
  await phone.seesNo('To review (1)');

  await phone.setOffline(false);
  await entriesOf(user).toMatchObject([
    {
      counterparty: '株式会社みなと',
      lines: [debit('receivable', 99_790), debit('withheldTax', 10_210), credit('sales', 110_000)],
    },
  ]);
});

test('a stored receipt joins its card payment, is found, and is deleted without it', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const lines = [debit('supplies', 1100), credit('card', 1100)];
  await user.save('entries', anEntry({source: 'card', description: 'アオゾラブング', lines}));
  for (const script of [{}, {vendor: '日本交通', date: '2026-07-21', total: 3200, rates: []}]) {
    const details = {id: randomUUID(), taxYear: 2026, kind: 'receipt', awaitingReview: true};
    await user.upload('/documents', details, await app.reader.photoOf(script));
  }
  await expect
    .poll(() => user.list('documents'))
    .toMatchObject(Array(2).fill({extractStatus: 'done'}));
  const phone = await openPhone(user);
  await openScan(phone);
  await phone.tap(/あおぞら文具店/);
  await phone.tap('Attach to this entry');
  await expect(phone.role('textbox', 'Vendor')).toHaveValue('日本交通');
  await phone.tap('Cancel');

  await phone.tap(/^Stored documents/);
  await phone.tap('Date and amount ranges');
  await phone.sees('2 documents');
  await phone.audit('stored-documents');
  await phone.type('At most', 2000);
  await phone.sees('1 document');
  await phone.tap(/アオゾラブング/);
  await phone.sees('Open its entry');
  await phone.audit('stored-document');
  await phone.tap(/^Open its entry/);
  await expect(phone.role('textbox', 'Description')).toHaveValue('アオゾラブング');
  await phone.tap('Cancel');
  await phone.tap('Delete this document');
  await phone.dialog().tap('Delete');
  await phone.sees('Nothing matches. Try other words');
  await expect.poll(() => user.list('documents')).toMatchObject([{vendor: '日本交通'}]);
  await entriesOf(user).toMatchObject([{documentId: null, lines}]);
});

test('with little room, a draft’s total stays on one line', async ({app, newFiler, openPhone}) => {
  const phone = await openPhone(await newFiler(), {viewport: {width: 240, height: 640}});
  await openScan(phone);
  await phone.pick('Camera', await picked(app.reader.photoOf({total: 149_529, paidBy: 'card'})));
  await phone.sees('¥149,529', /\/ Credit card$/);
  expect((await phone.text('¥149,529').boundingBox())?.height).toBeLessThan(36);
});
