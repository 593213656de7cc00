import {NO_INCOME} from '@choba/core/return/inputs/familyMember';
import {designer} from '../../dev/filers/people/designer';
import {employee} from '../../dev/filers/people/employee';
import {partTimer} from '../../dev/filers/people/partTimer';
import {sideJob} from '../../dev/filers/people/sideJob';
import {enterAnswers, enterPapers, sampleMyNumber} from '../../dev/filers/sampleYear';
import {aSlip} from '../certificates/records';
import {anEntry, credit, debit} from '../support/records';
import {fillItem, fillSlip} from './support/deductions';
import {expect, test} from './support/fixtures';
import {
  answerAsEmployee,
  enterDetails,
  enterMember,
  inSection,
  noToTheRestOf,
  seesBalance,
  startWizard,
} from './support/wizard';

const LATER_SECTIONS = [
  'Less common cases',
  'You and your family',
  'Premiums and other deductions',
];

async function withPapers(app, sample) {
  const user = await app.signIn();
  await enterPapers(user, {...sample, profile: {...sample.profile, taxOffice: ''}});
  return user;
}

const sale = yen => anEntry({lines: [debit('bank', yen), credit('sales', yen)]});

test('Acceptance check 8: Blue tier without e-filing', async ({newFiler, openPhone}) => {
  const user = await newFiler();
  await user.save('entries', sale(3_000_000));
  const phone = await openPhone(user);
  await phone.tab('Return');
  await phone.tap(/^Blue special deduction/);
  await phone.choose('Is the whole year in your double-entry books?', 'Yes');
  const card = phone.group('How you file');
  await card.sees('¥650,000');
  await phone.choose('How you file', /^On paper/);
  await card.sees('¥550,000', /Costs about ¥15,100 more/);
  await phone.audit('blue');

  const costs = [debit('outsourcing', 2_600_000), credit('bank', 2_600_000)];
  await user.save('entries', anEntry({lines: costs}));
  await phone.page.reload();
  await phone.tab('Return');
  await card.tap('Blue return deduction ¥400,000');
  await phone.sees('Up to ¥550,000, but no more than the profit before it (¥400,000).');
  await phone.audit('figure');
});

test('the employee answers it all in at most 15 taps, and no My Number stays on the phone', async ({
  app,
  openPhone,
}) => {
  const phone = await openPhone(await withPapers(app, employee));
  await phone.page.evaluate("window.taps = 0; addEventListener('pointerdown', () => taps++, true)");
  await startWizard(phone);
  await answerAsEmployee(phone, employee);
  await enterDetails(phone, employee);
  await seesBalance(phone, 'Refund', '¥5,949');
  await phone.sees(/^Filing voids your one-stop donation forms/, 'Go on to filing');
  expect(await phone.page.evaluate('taps')).toBeLessThanOrEqual(15);
  await phone.audit('return');

  const stored = JSON.stringify(await phone.page.context().storageState({indexedDB: true}));
  expect(stored).toContain(employee.taxReturn.filer.eTaxId);
  expect(stored).not.toContain(sampleMyNumber(0));

  await phone.tap('Medical expenses deduction ¥80,000');
  await phone.tap('Medical costs you bore ¥180,000');
  await phone.tap('14 Feb: あおば歯科クリニック ¥46,200');
  await expect(phone.role('textbox', 'Amount paid')).toHaveValue('46,200');
});

test('the side job begins offline, and ends on a second device owing ¥108,200', async ({
  app,
  openPhone,
}) => {
  const user = await withPapers(app, {...sideJob, consumptionReturn: undefined});
  const first = await openPhone(user);
  await startWizard(first);
  await first.setOffline(true);
  await noToTheRestOf(first, 'Income');
  await first.sees('1 still to answer');
  await expect(first.text(/^Will you pay the resident tax/)).toBeInViewport();
  await first.choose(/^Will you pay the resident tax/, 'Yes');
  await first.tap('Next');
  await inSection(first, 'Less common cases');
  await first.setOffline(false);
  await expect
    .poll(async () => (await user.list('returns'))[0]?.answers.payResidentTaxSelf)
    .toBe(true);

  const second = await openPhone(user);
  await startWizard(second);
  await noToTheRestOf(second, ...LATER_SECTIONS);
  await enterDetails(second, sideJob);
  await seesBalance(second, 'Tax to pay', '¥108,200');
  await second.tap('Check for consumption tax');
  await inSection(second, 'Whether you must file');
});

test('the part-timer’s refund rises to ¥22,133 with her pension premiums', async ({
  app,
  openPhone,
}) => {
  const phone = await openPhone(await withPapers(app, {...partTimer, items: []}));
  await startWizard(phone);
  await noToTheRestOf(phone, 'Income', 'Less common cases', 'You and your family');
  await seesBalance(phone, 'Refund', '¥11,412');
  await phone.choose('Did you pay any national pension or health premiums yourself?', 'Yes');
  await phone.tap('Add social insurance');
  await phone.tap('Save');
  await phone.sees('Choose one');
  await fillItem(phone, {kind: 'socialInsurance', scheme: 'nationalPension', amountYen: 210_000});
  await phone.tap('Save');
  await seesBalance(phone, 'Refund', '¥22,133');
  await noToTheRestOf(phone, 'Premiums and other deductions');
  await enterDetails(phone, partTimer);
  await seesBalance(phone, 'Refund', '¥22,133');
});

test('a new user enters the tax agency’s recorded 2025 case, and sees its refund of ¥61,231', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signIn();
  await phone.choose('Tax year', '2025');
  await phone.type('Full name', '国税 太郎');
  await phone.choose('Do you have business income?', 'No');
  await phone.choose('Do you have employment income?', 'Yes');
  await phone.choose('Do you have any side income?', 'No');
  await phone.tap('Get started');

  await phone.tab('Return');
  await phone.sees('Add your withholding slip');
  await phone.tap(/^Income \d+ left/);
  await phone.tap('Add a withholding slip');
  await fillSlip(phone, {
    payer: '霞が関商事株式会社',
    grossPayYen: 6_500_000,
    withheldTaxYen: 142_400,
    socialInsuranceYen: 950_000,
  });
  await phone.tap('Save');
  await noToTheRestOf(phone, 'Income', 'Less common cases');

  await phone.choose(/^Do you have a spouse/, 'Yes');
  await phone.tap('Add your spouse');
  const income = NO_INCOME;
  await enterMember(phone, {name: '国税 春子', relation: 'spouse', birthDate: 'S52.3.3', income});
  await phone.choose('Do you support children or other relatives?', 'Yes');
  for (const child of [
    {name: '国税 一郎', birthDate: '2004/9/15', income: {...income, payYen: 1_400_000}},
    {name: '国税 梅子', birthDate: '2009/1/20', income},
  ]) {
    await phone.tap('Add a relative');
    await enterMember(phone, {...child, relation: 'child'});
  }
  await noToTheRestOf(phone, 'You and your family');

  await phone.choose('Did you have high medical costs?', 'Yes');
  await phone.tap('Add a medical bill');
  await fillItem(phone, {kind: 'medical', payee: '霞が関病院', amountYen: 250_000});
  await phone.tap('Save');
  await noToTheRestOf(phone, 'Premiums and other deductions');
  await inSection(phone, 'About you');
  await seesBalance(phone, 'Refund', '¥61,231');
});

test('in Japanese, the designer goes back over her answers and each form moves the refund', async ({
  app,
  openPhone,
}) => {
  test.slow();
  const user = await app.signIn();
  await enterPapers(user, designer);
  await enterAnswers(user, designer);
  const phone = await openPhone(user, {locale: 'ja-JP'});
  const refund = yen => phone.group('所得税').sees('戻る税金（還付）', yen);
  await phone.tab('申告');
  await refund('¥441,175');
  await phone.sees('納付 ¥120,000', '提出へ進む');
  await phone.audit('return-ja');

  await phone.tap(/^収入/);
  await phone.choose('予定納税の通知は届きましたか？', 'はい');
  await phone.tap('入力する');
  await phone.type(/^予定納税額/, '１００，０５０');
  await phone.tap('保存');
  await phone.sees(/^予定納税額は100円単位です/);
  await phone.audit('prepaid-tax');
  await phone.type(/^予定納税額/, '１００，０００');
  await phone.tap('保存');
  await refund('¥541,175');
  await phone.choose('保険の満期金や賞金を受け取りましたか？', 'はい');
  await phone.tap('一時的な収入を追加');
  await phone.type('支払者', 'あさがお生命保険');
  await phone.type('1年間の収入', 3_000_000);
  await phone.type('必要経費', 2_300_000);
  await phone.audit('other-income');
  await phone.tap('保存');
  await refund('¥530,965');
  await phone.audit('wizard');
  await phone.tap('完了');

  await phone.tap(/^あなたと家族/);
  await phone.choose('養っている子どもや親族はいますか？', 'はい');
  await phone.tap('家族を追加');
  await phone.type('氏名', '青木 和子');
  await phone.choose('続柄', '母');
  await phone.type('生年月日', '昭和28年4月2日');
  await phone.choose(/収入はありましたか/, 'はい');
  await phone.type('公的年金の年額', 1_500_000);
  await phone.audit('family-member');
  await phone.tap('保存');
  await refund('¥590,183');
  await phone.tap('完了');

  await phone.tap(/^保険料・医療費など/);
  await phone.choose('住宅ローン控除を受けますか？', 'はい');
  await phone.tap('証明書から入力する');
  await phone.type('年末残高', 10_000_000);
  await phone.type('居住開始年月日', '2023/4/1');
  await phone.type('家屋と土地の取得対価の合計', 30_000_000);
  await phone.choose('新築・中古', '中古');
  await phone.choose('住宅の区分', /^記載なし/);
  await phone.audit('housing-loan');
  await phone.tap('保存');
  await refund('¥661,653');
  await phone.tap('完了');

  await phone.tap(/^住所・口座など/);
  await phone.audit('details');
  await phone.tap('戻る');
  await phone.tap(/^マイナンバー/);
  await expect(phone.role('textbox', '青木 彩')).toHaveAttribute(
    'placeholder',
    `**** **** ${sampleMyNumber(0).slice(-4)}`,
  );
  await phone.type('青木 和子', '1234 5678 9012');
  await phone.tap('保存して完了');
  await phone.sees(/^この番号は正しくありません/);
  await phone.audit('wizard-numbers');
  await phone.type('青木 和子', '1234 5678 9018');
  await phone.tap('保存して完了');
  await phone.sees('所得税・提出の準備ができました');

  await phone.tap(/^特別なケース/);
  await phone.choose('退職金を受け取りましたか？', 'はい');
  await phone.sees(/^帳場は退職所得の申告に対応していません/, '確定申告書等作成コーナーを開く');
  await phone.audit('unsupported');
  await phone.tap('完了');
  await phone.sees('提出できない理由を見る');
});

test('a loss, a theft and self-medication each lower the tax, and My Numbers wait for a connection', async ({
  app,
  openPhone,
}) => {
  const items = [{kind: 'selfMedication', payee: 'ひまわり薬局', amountYen: 52_000}];
  const phone = await openPhone(await withPapers(app, {...partTimer, items}));
  await phone.tab('Return');
  await phone.tap(/^Less common cases/);
  await seesBalance(phone, 'Refund', '¥13,454');
  await phone.choose('Are you bringing a business loss forward?', 'Yes');
  await phone.tap('Enter the details');
  await phone.type('Left of the loss of 2024', 100_000);
  await phone.audit('losses');
  await phone.tap('Save');
  await seesBalance(phone, 'Refund', '¥18,559');
  await noToTheRestOf(phone, 'Less common cases', 'You and your family');

  await phone.choose(/^Did you have a health check/, 'Yes');
  await phone.tap('Enter the details');
  await phone.choose('What you had', 'Vaccination');
  await phone.type('Who issued its result or receipt', 'やくいん内科');
  await phone.audit('health-check');
  await phone.tap('Save');
  await phone.choose(/^Did a disaster or theft/, 'Yes');
  await phone.tap('Enter the details');
  await phone.type('Cause', '盗難');
  await phone.type('When it happened', '2026/8/3');
  await phone.type('What was damaged or taken', '家財');
  await phone.type('Loss', 250_000);
  await phone.audit('casualty');
  await phone.tap('Save');
  await seesBalance(phone, 'Refund', '¥23,664');

  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tap(/^My Number/);
  await phone.sees('Connect to the internet to continue');
});

test('a job changer’s former pay counts once, and a forgotten premium in full', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({mode: 'deductionsOnly'});
  await user.save('slips', aSlip({withheldTaxYen: 90_000, newGeneralYen: 20_000}));
  const former = {
    payer: '北斗精機',
    grossPayYen: 900_000,
    withheldTaxYen: 0,
    socialInsuranceYen: 0,
  };
  await user.save('slips', aSlip({...former, yearEndAdjusted: false}));
  const phone = await openPhone(user);
  await startWizard(phone);
  await phone.choose(/include your pay from 北斗精機/, 'Yes');
  await phone.audit('former-job');
  await phone.tap('Enter the former job');
  await phone.tap(/^Former jobs and remarks/);
  await phone.tap(/^Add a former job/);
  await phone.page
    .getByRole('textbox', {name: /Gross pay/})
    .last()
    .fill('900000');
  await phone.tap('Save');
  await seesBalance(phone, 'Refund', '¥663');

  await noToTheRestOf(phone, 'Income', 'Less common cases', 'You and your family');
  await phone.choose(/^Any life, medical or annuity premiums left out/, 'Yes');
  await phone.tap('Add life insurance not on the slip');
  await fillItem(phone, {kind: 'newGeneral', payee: '見本生命', amountYen: 20_000});
  await phone.tap('Save');
  await seesBalance(phone, 'Refund', '¥1,173');
  await phone.audit('forgotten-premium');
});

test('premiums and prepaid tax in the journal are offered, and a certificate then replaces its total', async ({
  app,
  openPhone,
}) => {
  const user = await withPapers(app, {...designer, items: []});
  const paid = (date, description, yen) =>
    user.save(
      'entries',
      anEntry({date, description, lines: [debit('ownerDrawings', yen), credit('bank', yen)]}),
    );
  await paid('2026-04-30', 'ｺｸﾐﾝﾈﾝｷﾝ', 213_810);
  await paid('2026-06-30', '国民健康保険料', 486_190);
  await paid('2026-12-28', 'ｶｸﾃｲｷﾖｼﾕﾂｶｹｷﾝ', 276_000);
  await paid('2026-07-31', 'ｼﾝｺｸｼﾖﾄｸｾﾞｲ', 50_000);
  await paid('2026-11-30', 'ｼﾝｺｸｼﾖﾄｸｾﾞｲ', 50_000);
  const phone = await openPhone(user);
  const accept = async name => {
    const offer = phone.group(`${name} in your journal`);
    await offer.tap('Put this on my return');
    await expect(offer.root).toHaveCount(0);
  };
  await startWizard(phone);
  await phone.choose('Were you told to prepay income tax?', 'No');
  await phone.tap('Back');
  await phone.tap(/^Prepaid tax in your journal comes to ¥100,000/);
  await accept('Prepaid tax');
  await phone.tap('Back');

  await phone.tap(/^Premiums and other deductions/);
  await noToTheRestOf(phone, 'Premiums and other deductions');
  await phone.sees('2 still to answer');
  await phone.audit('offers');
  for (const name of ['National pension', 'National health insurance', 'iDeCo']) {
    await accept(name);
  }
  await seesBalance(phone, 'Refund', '¥541,175');

  await phone.tap('Add social insurance');
  await fillItem(phone, {kind: 'socialInsurance', scheme: 'nationalPension', amountYen: 203_810});
  await phone.tap('Save');
  await seesBalance(phone, 'Refund', '¥540,154');
});
