import {HOLDER, medicalNoticeXml, siteCertificateXml} from '../certificates/builders';
import {earthquakeInsuranceXml} from '../certificates/premiums';
import {aBill, aPremium, aSlip} from '../certificates/records';
import {PAPERS} from '../papers/receipts';
import {drawSlip, SLIPS} from '../papers/slips';
import {PHOTO_BYTES} from '../support/photo';
import {
  addItem,
  addSlip,
  fillItem,
  fillSlip,
  importEmployeeFromPortal,
  openAddSheet,
} from './support/deductions';
import {expect, test} from './support/fixtures';

const EMPLOYEE = {mode: 'deductionsOnly', fullName: HOLDER} as const;
/** Pay that leaves a total income of ¥3,000,000. */
const PAY = {payer: 'みなと商事', grossPayYen: 4_300_000, withheldTaxYen: 120_000};

const xmlFile = (name: string, xml: string) => ({
  name,
  mimeType: 'text/xml',
  buffer: Buffer.from(xml),
});
const pdfFile = (buffer: Buffer) => ({name: 'paper.pdf', mimeType: 'application/pdf', buffer});

test('Acceptance check 5: Medical deduction', async ({newFiler, openPhone}) => {
  const phone = await openPhone(await newFiler(EMPLOYEE));
  await phone.tab('Deductions');
  await phone.audit('tab-empty');
  await addSlip(phone, PAY);
  await phone.group('Withholding slips').group('Income').sees('¥3,000,000');
  await addItem(phone, {
    kind: 'medical',
    payee: '中央病院',
    amountYen: 180_000,
    reimbursedYen: 20_000,
  });
  const card = phone.group('Medical');
  await card.group('Deduction').sees('¥60,000');
  await card.tap('How it is worked out');
  await phone.group('Medical expenses deduction').sees('¥60,000');
});

test('Acceptance check 6: Medical or self-medication', async ({newFiler, openPhone}) => {
  const user = await newFiler(EMPLOYEE);
  await user.save('slips', aSlip(PAY));
  await user.save('deductionItems', aBill(180_000, {reimbursedYen: 20_000}));
  const phone = await openPhone(user);
  await phone.tab('Deductions');
  await addItem(phone, {kind: 'selfMedication', payee: 'ひまわりドラッグ', amountYen: 50_000});
  await phone.group('Self-medication').sees('Not applied');
  // ¥22,000 of deduction, at 5.105% and 10%.
  await phone.sees('Medical saves about ¥3,323 more in tax.');

  await phone.choose('Which one do you claim?', 'Self-medication');
  await phone.group('Medical').sees('Not applied');
  await phone.group('Self-medication').group('Deduction').sees('¥38,000');
  await phone.group('Self-medication').seesNo('Not applied');
  await phone.audit('choice');
});

test('Acceptance check 7: Donation deduction', async ({newFiler, openPhone}) => {
  const gift = {date: '2026-06-15', to: '北海道紋別市', yen: 30_000};
  const certificate = xmlFile('証明書.xml', siteCertificateXml(2026, [gift]));
  const phone = await openPhone(await newFiler(EMPLOYEE));
  await phone.tab('Deductions');
  await openAddSheet(phone, 'donation');
  await phone.pick('File', xmlFile('memo.xml', '<memo/>'));
  await phone.sees(/^This file cannot be imported/);
  await phone.audit('add-sheet');
  await phone.pick('File', certificate, {...certificate, name: '証明書 (1).xml'});
  await phone.tap('Save 1 item');
  const card = phone.group('Donations');
  await card.group('Deduction').sees('¥28,000');
  await card.sees('Provisional');
});

test('the portal brings an employee’s year in five taps, and importing twice adds nothing', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler(EMPLOYEE);
  const phone = await openPhone(user);
  await phone.tab('Deductions');
  await importEmployeeFromPortal(phone);
  await phone.group('Medical').group('Deduction').sees('¥80,000');
  await phone.group('Donations').group('Deduction').sees('¥38,000');

  await phone.tap('Import from My Number portal');
  await phone.tap('Continue to the portal');
  await phone.consent('Agree');
  await phone.sees('There is nothing new to import.', 'You already have this');
  await phone.tap('Done');
  await phone.group('Medical').group('Deduction').sees('¥80,000');
  expect(await user.list('deductionItems')).toHaveLength(8);
  expect(await user.list('slips')).toHaveLength(1);
});

test('a portal link that is cancelled, empty, failed, not set up or offline says so', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const phone = await openPhone(await newFiler(EMPLOYEE));
  await phone.tab('Deductions');
  await phone.tap('Import from My Number portal');
  for (const [answer, message] of [
    ['Cancel', 'You cancelled the link. Nothing was imported'],
    ['Nothing to import', /^The portal has nothing for this year yet/],
    ['Fail', 'The portal did not deliver your data. Link again in a moment'],
  ] as const) {
    await phone.tap('Continue to the portal');
    await phone.consent(answer);
    await phone.sees(message);
  }
  await phone.audit('portal');

  const {portal} = app.services;
  try {
    app.services.portal = null;
    await phone.tap('Retry');
    await phone.sees(/^This server has no link to the My Number portal/);
  } finally {
    app.services.portal = portal;
  }
  await phone.setOffline(true);
  await phone.sees('Connect to the internet to continue');
  await expect(phone.role('button', 'Continue to the portal')).toBeDisabled();
});

test('an import sets other years aside, offers alternatives and replaces only when asked', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler(EMPLOYEE);
  await user.save('deductionItems', aPremium(20_000, {kind: 'earthquake', payee: '見本損害保険'}));
  const phone = await openPhone(user);
  await phone.tab('Deductions');
  await phone.tap('Import from My Number portal');
  await phone.pick(
    'Choose files',
    xmlFile(
      'quake.xml',
      earthquakeInsuranceXml(2026, [{earthquakeYen: 18_000, oldLongTermYen: 9_000}]),
    ),
    xmlFile(
      '2025.xml',
      medicalNoticeXml([{year: 2025, month: 12, provider: '中央病院', yen: 4_000}]),
    ),
    xmlFile('memo.xml', '<memo/>'),
  );
  await phone.sees(/^This belongs to 2025/, /^memo.xml: This file cannot be imported/);
  const alternative = phone.group('Other ways to claim').role('checkbox');
  await alternative.click();
  await phone.sees('¥9,000');
  await alternative.click();
  const revised = phone.role('checkbox', /The figures differ/);
  await expect(revised).not.toBeChecked();
  await revised.click();
  await phone.audit('confirm-odd');
  await phone.tap('Save 1 item');
  await phone.group('Insurance and pension').group('Paid').sees('¥18,000');
});

test('the slip form names a mistyped box and those not yet copied, and notices a repeat', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler(EMPLOYEE);
  const phone = await openPhone(user);
  const slip = {payer: 'みなと商事', grossPayYen: 5_000_000, withheldTaxYen: 66_800};
  await phone.tab('Deductions');
  await openAddSheet(phone, 'withholding');
  await phone.tap('Type it in');
  await fillSlip(phone, {
    ...slip,
    employmentIncomeYen: 3_560_000,
    deductionsTotalYen: 2_250_000,
    withheldTaxYen: 68_600,
    socialInsuranceYen: 750_000,
  });
  await phone.sees(/^By the other boxes, 源泉徴収税額 \(Tax withheld\) would be ¥66,800/);
  await phone.audit('slip');
  await phone.type('源泉徴収税額 (Tax withheld)', '６６，８００');
  await phone.tap('Save');
  await phone.dialog('The boxes don’t add up').sees(/^¥460,000 of .* is not accounted for/);
  await phone.tap('Look again');

  await phone.tap('Life, earthquake and pension premiums');
  await phone.type(/Life deduction/, 80_000);
  await phone.type(/New life premiums/, 90_000);
  await phone.type(/Care premiums/, 85_000);
  await phone.tap('Spouse');
  await phone.role('checkbox', /^The slip lists a spouse/).click();
  await phone.type(/Spouse deduction/, 380_000);
  await phone.type(/Spouse’s name/, '佐藤 美咲');
  await phone.audit('slip-lower');
  await phone.tap('Former jobs and remarks');
  await phone.tap('Add a former job');
  await phone.group('Former job 1').type(/Gross pay/, 800_000);
  await phone.sees('The boxes add up');
  await phone.tap('Save');
  await expect
    .poll(() => user.list('slips'))
    .toMatchObject([
      {
        ...slip,
        yearEndAdjusted: true,
        spouse: {name: '佐藤 美咲'},
        formerJobs: [{grossPayYen: 800_000}],
      },
    ]);

  await addSlip(phone, slip);
  await phone.sees('Is this the same slip?');
});

test('items are typed offline, deleted, and sent to the year of their date', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler(EMPLOYEE);
  const phone = await openPhone(user);
  await phone.tab('Deductions');
  await phone.setOffline(true);
  await addItem(phone, {kind: 'mutualAid', amountYen: 276_000});
  await phone.sees('Choose the kind of plan');
  await phone.choose('Scheme', 'iDeCo');
  await phone.tap('Save and add another');
  await expect(phone.role('textbox', 'Amount paid')).toHaveValue('');
  await fillItem(phone, {kind: 'socialInsurance', scheme: 'nationalPension', amountYen: 210_000});
  await phone.tap('Save');
  const card = phone.group('Insurance and pension');
  await card.group('Deduction').sees('¥486,000');
  await card.sees('not synced');
  await phone.setOffline(false);
  await card.seesNo('not synced');

  await card.tap(/^iDeCo/);
  await phone.tap('Delete');
  await phone.dialog().tap('Delete');
  await card.group('Deduction').sees('¥210,000');

  await addItem(phone, {
    kind: 'donation',
    payee: '津市',
    amountYen: 10_000,
    date: '令和7年12月30日',
  });
  await phone.tap('Open 2025');
  await phone.group('Donations').group('Deduction').sees('¥8,000');
  await card.seesNo('National pension');
});

test('in Japanese, a receipt for 妻 that the notice lists counts once, unless marked separate', async ({
  newFiler,
  openPhone,
}) => {
  const phone = await openPhone(await newFiler(EMPLOYEE), {
    locale: 'ja-JP',
    viewport: {width: 320, height: 844},
  });
  await phone.tab('控除');
  await phone.tap('マイナポータルから取り込む');
  await phone.tap('マイナポータルに進む');
  await phone.consent('同意する');
  await phone.group('荻窪中央病院').tap('保険金など');
  await phone.type('保険金などで戻った金額', '２００，０００円');
  await phone.audit('confirm-import');
  await phone.tap('9件を保存');
  const deduction = phone.group('医療費').group('控除額');
  await deduction.sees('¥80,000');
  await phone.text('源泉徴収票に載っている¥925,000を含みます。').scrollIntoViewIfNeeded();
  await phone.audit('tab');

  await phone.tap('6件すべてを見る');
  await phone.tap('追加');
  await phone.tap('手で入力する');
  await phone.type('病院・薬局の名称', 'さくら整形外科');
  await phone.type('支払った金額', 54_300);
  await phone.choose('家族から選ぶ', '佐藤 美咲');
  await expect(phone.role('textbox', '医療を受けた人の氏名')).toHaveValue('佐藤 美咲');
  await phone.audit('deduction-item');
  await phone.type('医療を受けた人の氏名', '妻');
  await phone.type('支払った日', 'R8.9.14');
  await phone.tap('保存');
  const receipt = phone.role('button', /¥54,300は医療費通知に含まれているため/);
  await expect(receipt).toBeVisible();
  await phone.audit('deduction-list');
  await receipt.click();
  await phone.role('checkbox', /^別の支払いとして数える/).click();
  await phone.tap('保存');
  await expect(phone.role('button', '追加')).toBeVisible();
  await phone.tap('戻る');
  await deduction.sees('¥134,300');
});

test('papers wait offline, and open filled in or, if unreadable, blank', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler(EMPLOYEE);
  const phone = await openPhone(user);
  await phone.tab('Deductions');
  await phone.setOffline(true);
  await openAddSheet(phone, 'selfMedication');
  const blurred = {name: 'blurred.png', mimeType: 'image/png', buffer: PHOTO_BYTES};
  await phone.pick('File', pdfFile(await PAPERS.taxIncluded.draw()), blurred);
  const card = phone.group('Self-medication');
  await expect(card.text('Waiting for a connection')).toHaveCount(2);
  await phone.setOffline(false);

  await card.tap(/^ドラッグひまわり/);
  await expect(phone.role('textbox', 'Amount paid')).toHaveValue('2,548');
  await phone.role('checkbox', /^鼻炎カプセル/).click();
  await phone.audit('paper-goods');
  await phone.tap('Save');
  await card.group('Paid').sees('¥768');

  await card.tap(/^blurred.png/);
  await phone.sees('This document could not be read');
  await expect(phone.role('button', 'Attached document')).toBeVisible();
  await fillItem(phone, {kind: 'selfMedication', payee: 'みどり薬局', amountYen: 13_000});
  await phone.tap('Save');
  await card.group('Deduction').sees('¥1,768');
  await card.seesNo('blurred.png');
  await expect
    .poll(() => user.list('documents'))
    .toMatchObject([{awaitingReview: false}, {awaitingReview: false}]);
});

test('a slip read from a PDF marks its doubtful box, and is saved in its own year', async ({
  newFiler,
  openPhone,
}) => {
  const phone = await openPhone(await newFiler(EMPLOYEE));
  await phone.tab('Deductions');
  await openAddSheet(phone, 'withholding');
  await phone.pick('File', pdfFile(await drawSlip({...SLIPS.single, withheldTaxYen: 129_000})));
  await phone.sees('This reads as a slip for 2025.', 'Check against the paper');
  await phone.audit('paper-slip');
  await phone.type('源泉徴収税額 (Tax withheld)', 120_900);
  await phone.tap('Save');
  await phone.tap('Open 2025');
  await phone.group('Withholding slips').group('Tax withheld').sees('¥120,900');
});
