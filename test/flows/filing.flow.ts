import {employee} from '../../dev/filers/people/employee';
import {partTimer} from '../../dev/filers/people/partTimer';
import {REJECTIONS} from '../standIn/gateway';
import {anEntry, aProfile} from '../support/records';
import {reportOf, sampleFiler} from '../support/submitting';
import {addItem, addSlip, importEmployeeFromPortal} from './support/deductions';
import {
  countTaps,
  handOver,
  holdsNoTemporaryFile,
  seesAccepted,
  seesPdf,
  sendReturn,
} from './support/filing';
import {expect, test} from './support/fixtures';
import {
  answerAsEmployee,
  enterDetails,
  noToTheRestOf,
  seesBalance,
  startWizard,
} from './support/wizard';

async function openFiling(phone) {
  await phone.tab('Return');
  await phone.tap('Filing');
  return phone;
}

test('Acceptance check 10: Filing blocked by review queue', async ({app, openPhone}) => {
  const user = await sampleFiler(app, 'side-job');
  await user.save('entries', anEntry({status: 'toReview'}));
  const phone = await openFiling(await openPhone(user));
  await phone.setOffline(true);
  await phone.sees('Connect to the internet to continue', '1 entry is waiting for review');
  await expect(phone.role('button', 'Submit')).toBeDisabled();
  await phone.setOffline(false);

  await phone.tap('Submit');
  await phone.sees('You cannot file yet. 1 entry is waiting for review');
  await phone.audit('blocked');
  expect(await user.list('submissions')).toEqual([]);
  await phone.tap('Review');
  await phone.sees('1 entry to open and check', 'コピー用紙');
});

test('Acceptance check 11: Document choice', async ({newFiler, openPhone}) => {
  const user = await newFiler({returnType: 'white'});
  await user.save('entries', anEntry());
  const phone = await openPhone(user);
  await phone.tab('Return');
  await phone.tap('Preview');
  await phone.sees('Income tax return', 'Income and expense statement', 'General ledger');
  await phone.seesNo('Blue return financial statement');
  await phone.seesNo('Consumption tax return');
  await phone.audit('documents');

  expect(await handOver(phone, 'Share: Journal')).toBe('2026-journal.pdf');
  await phone.tap(/^Income and expense statement/);
  await seesPdf(phone, 'Income and expense statement');
  await phone.audit('file');
  expect(await handOver(phone, 'Save')).toBe('2026-white-statement.pdf');
  await phone.tap('Back');
  await holdsNoTemporaryFile(phone);

  await phone.setOffline(true);
  await phone.sees('Connect to the internet to continue');
  await expect(phone.role('button', 'Save: Journal')).toBeDisabled();
});

test('the part-timer signs up, enters her year, sees ¥22,133, and files it', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signIn();
  await phone.type('Full name', partTimer.profile.fullName);
  await phone.choose('Do you have business income?', 'No');
  await phone.choose('Do you have employment income?', 'Yes');
  await phone.choose('Do you have any side income?', 'No');
  await phone.tap('Get started');

  await phone.tab('Deductions');
  for (const {payer, grossPayYen, withheldTaxYen} of partTimer.slips) {
    await addSlip(phone, {payer, grossPayYen, withheldTaxYen});
  }
  await addItem(phone, {kind: 'socialInsurance', scheme: 'nationalPension', amountYen: 210_000});
  await startWizard(phone);
  await noToTheRestOf(phone, 'Income', 'Less common cases', 'You and your family');
  await noToTheRestOf(phone, 'Premiums and other deductions');
  await enterDetails(phone, partTimer);
  await seesBalance(phone, 'Refund', '¥22,133');

  const taps = await countTaps(phone);
  await phone.tap('Go on to filing');
  await sendReturn(phone);
  await seesAccepted(phone);
  expect(await taps({consents: 1})).toBe(4);
  await phone.group('Your refund').sees('¥22,133', 'Japan Post Bank ••••671');
  await phone.audit('accepted');
  await holdsNoTemporaryFile(phone);

  await phone.tap(/^Final notice/);
  await phone.sees(/申告を受け付けました/);
  await phone.audit('notice');
  await phone.tap('Back');
  await phone.tap(/^Income tax return/);
  await seesPdf(phone, 'Income tax return');
});

test('the employee gets from Home to a receipt number in at most 30 taps', async ({
  newFiler,
  openPhone,
}) => {
  const phone = await openPhone(await newFiler({...employee.profile, taxOffice: ''}));
  const taps = await countTaps(phone);
  await importEmployeeFromPortal(phone);
  await startWizard(phone);
  await answerAsEmployee(phone, employee);
  await enterDetails(phone, employee);
  await phone.tap('Go on to filing');
  await sendReturn(phone);
  await seesAccepted(phone);
  await phone.group('Your refund').sees('¥5,949');
  expect(await taps({consents: 2})).toBeLessThanOrEqual(30);
});

test('the designer files both taxes in Japanese, with next year already open', async ({
  app,
  openPhone,
}) => {
  const user = await sampleFiler(app, 'designer');
  await user.save('profiles', aProfile({taxYear: 2027}));
  const phone = await openPhone(user, {locale: 'ja-JP'});
  const sign = async () => {
    await phone.tap('マイナンバーカードで送信');
    await phone.consent('カードで署名する');
    await phone.sees('申告が受け付けられました', /^\d{20}$/);
  };
  await phone.tab('申告');
  await phone.tap('提出へ進む');
  await phone.sees('提出前のチェックは済んでいます');
  await phone.audit('filing');
  await phone.tap('提出する');
  await phone.choose('表示する書類', '青色申告決算書');
  await seesPdf(phone, '青色申告決算書');
  await phone.choose('表示する書類', '確定申告書');
  await seesPdf(phone, '確定申告書');
  await phone.audit('send');
  await sign();
  await phone.group('還付金の受け取り').sees('¥441,175', 'ひので銀行 高円寺支店 ••••567');

  await phone.tap('消費税の提出へ進む');
  await phone.tap('提出する');
  await seesPdf(phone, '消費税申告書');
  await sign();
  await phone.group('税金の納付').sees('¥120,000', '2027年3月31日', '口座振替（振替納税）');
  await phone.audit('paying');
  await phone.tap('戻る');
  await phone.sees('申告済み', '戻る税金 ¥441,175', '納める税金 ¥120,000');
  await phone.audit('return-tab');
});

test('the shop is rejected in the final notice, sends again, and files consumption tax', async ({
  app,
  openPhone,
}) => {
  const phone = await openFiling(await openPhone(await sampleFiler(app, 'shop')));
  const {trouble} = app.standIn.gateway;
  trouble.holdsFinalNotices = true;
  await sendReturn(phone, {card: 'Reject in the final notice'});
  await phone.sees('e-Tax is checking it', /^\d{20}$/);
  await phone.audit('received');
  trouble.holdsFinalNotices = false;
  await phone.sees('It was not accepted', REJECTIONS.rejectLater);
  await phone.audit('rejected');
  await phone.tap(/^Check your details/);
  await expect(phone.role('textbox', 'Full name')).toHaveValue('中村 浩二');
  await phone.tap('Back');

  await sendReturn(phone);
  await seesAccepted(phone);
  await phone.group('Paying').sees('¥100,100', '15 Mar 2027');
  await phone.tap(/^It was not accepted/);
  await phone.sees(REJECTIONS.rejectLater, 'Final notice');
  await phone.audit('submission');
  await phone.tap('Back');
  await phone.tap('Go on to consumption tax');
  await sendReturn(phone, {title: 'Consumption tax return'});
  await seesAccepted(phone);
  await phone.group('Paying').sees('¥263,800', '31 Mar 2027');
});

test('the side job gets past a closed card page, a killed app and a lost reply', async ({
  app,
  openPhone,
}) => {
  const user = await sampleFiler(app, 'side-job');
  const phone = await openFiling(await openPhone(user));
  await phone.tap('Submit');
  await phone.tap('Send with My Number card');
  await phone.tap('Close');
  await phone.sees('You cancelled the authentication. Nothing was sent');

  await phone.tap('Send with My Number card');
  await expect(phone.role('button', 'Close')).toBeVisible();
  await phone.page.reload();
  await openFiling(phone);
  await phone.tap('Cancel the authentication');

  await phone.page.route('**/send', route => route.fetch().then(() => route.abort()));
  await sendReturn(phone);
  await seesAccepted(phone);
  await phone.group('Paying').sees('¥108,200', 'Credit card');
  expect(await user.list('submissions')).toHaveLength(1);
  await phone.tap('Back');
  await phone.tab('Home');
  await phone.group('Your filing').sees('Pay by 15 Mar 2027');
  await phone.audit('home-filed');
});

test('the employee files, unlocks the year, and sends a correction as last previewed', async ({
  app,
  openPhone,
}) => {
  const user = await sampleFiler(app, 'employee');
  const withholdMore = async () => {
    const [slip] = await user.list('slips');
    await user.save('slips', {...slip, withheldTaxYen: slip.withheldTaxYen + 100});
  };
  const phone = await openFiling(await openPhone(user));
  await sendReturn(phone);
  await seesAccepted(phone);
  await phone.group('Your refund').sees('¥5,949');

  await phone.tap('Unlock this year');
  await phone.sees(/the return that you filed and its copies do not change/);
  await phone.audit('unlock');
  await phone.tap('Unlock');
  await expect(withholdMore).toPass();
  await phone.tap('Prepare a corrected return');
  await phone.tap('Submit the corrected return');
  await seesPdf(phone, 'Income tax return');
  await phone.sees('¥6,049', 'This replaces the return that you filed');

  await withholdMore();
  await phone.tap('Send with My Number card');
  await phone.sees(/^The return has changed since you previewed it/);
  await phone.tap('Check it again');
  await phone.sees('¥6,149');
  await phone.tap('Send with My Number card');
  await phone.consent('Sign with the card');
  await phone.group('Your refund').sees('¥6,149');
  await phone.sees('Unlock this year', 'Earlier attempts');
});

test('a filed year is unlocked where the mistake is, and Home then leads to the correction', async ({
  app,
  openPhone,
}) => {
  const phone = await openFiling(await openPhone(await sampleFiler(app, 'part-timer')));
  await sendReturn(phone);
  await seesAccepted(phone);
  await phone.sees('Keep your papers');
  await phone.tap('Back');
  await phone.tab('Deductions');
  await phone.group('Insurance and pension').tap(/¥210,000/);
  await phone.audit('locked-item');
  await phone.tap('Unlock');
  await phone.dialog('Unlock 2026?').tap('Unlock');
  await phone.type('Amount paid', 230_000);
  await phone.tap('Save');

  await phone.tab('Home');
  await phone.tap('Go on to correct your filing');
  await expect(phone.role('button', 'Prepare a corrected return')).toBeInViewport();
  await phone.tap('Prepare a corrected return');
  await sendReturn(phone);
  // ¥20,000 more at 5%, with the surtax, is ¥1,021.
  await phone.group('Your refund').sees('¥23,154');
});

test('with no gateway the file can be saved, and a paper return is marked as filed', async ({
  app,
  openPhone,
}) => {
  const user = await sampleFiler(app, 'designer');
  const phone = await openFiling(await openPhone(user));
  const {gateway} = app.services;
  app.services.gateway = null;
  await phone.tap('Submit');
  await phone.sees(/^This server cannot send to e-Tax/);
  app.services.gateway = gateway;
  await phone.tap('Send it as a saved file');
  await phone.sees(/作成済みデータの利用/);
  await phone.audit('saved-file');
  expect(await handOver(phone, 'Share: e-Tax file (.xtx)')).toBe('2026-income-tax.xtx');

  await phone.choose('Way of filing', 'Paper');
  await phone.audit('own-way');
  await phone.tap('Switch to paper');
  await phone.sees('Blue return financial statement');
  await phone.type('Filed on', '2027/3/1');
  await phone.tap('Mark as filed');
  await phone.sees('Enter a day after the end of the tax year, and no later than today');
  await phone.type('Filed on', 'R9.2.18');
  await phone.tap('Mark as filed');
  await phone.sees('Marked as filed', '18 Feb 2027', '¥430,965');
  await phone.audit('marked');
  expect(await reportOf(user)).toMatchObject({status: 'submitted', filedOn: '2027-02-18'});
});
