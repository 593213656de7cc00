import {designer} from '../../dev/filers/people/designer';
import {employee} from '../../dev/filers/people/employee';
import {enterAnswers, enterPapers} from '../../dev/filers/sampleYear';
import {aSale} from '../support/consumptionTax';
import {anEntry, credit, debit} from '../support/records';
import {expect, test} from './support/fixtures';
import {saveEntry} from './support/journal';

const spent = (date: string, account: string, yen: number) =>
  anEntry({date, lines: [debit(account, yen), credit('bank', yen)]});

test('Acceptance check 1: New user recommendation', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.signIn();
  await phone.type('Full name', 'Hanako Yamada');
  await phone.choose('Do you have business income?', 'No');
  await phone.choose('Do you have employment income?', 'Yes');
  await phone.choose('Do you have any side income?', 'No');
  await phone.sees('We recommend Deductions Only');
  await phone.tap('Get started');

  await phone.sees('No deductions yet', 'Due 15 Mar 2027', '23 days left');
  await phone.seesNo(/¥/);
  await phone.seesNo('Add entry');
  await phone.audit('home-deductions-empty');
});

test('a plain expense takes four taps from Home, offline too, and is charted at once', async ({
  newFiler,
  openPhone,
}) => {
  const phone = await openPhone(await newFiler());
  await phone.sees('No records yet', 'Add entry', 'Scan', 'Link account');
  await phone.seesNo(/¥/);
  await phone.audit('home-empty');

  await phone.setOffline(true);
  await phone.page.evaluate("window.taps = 0; addEventListener('pointerdown', () => taps++, true)");
  await phone.tap('Add entry');
  await expect(phone.role('textbox', 'Amount')).toBeFocused();
  await phone.page.keyboard.insertText('1200');
  await phone.choose('Category', 'Travel');
  await phone.choose('Paid with', 'Private money');
  await saveEntry(phone);
  expect(await phone.page.evaluate('taps')).toBeLessThanOrEqual(4);

  await phone.group('Your books for 2026').sees('¥1,200', '−¥1,200');
  await expect(phone.role('img', 'Chart of expenses: Travel 100%')).toBeVisible();
});

test('a bar, a slice, a legend row and a total each open entries with the same sum', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  for (const entry of [
    aSale('2026-03-31', 440_000),
    aSale('2026-05-31', 9_900_000),
    spent('2026-03-05', 'outsourcing', 2_200_000),
    spent('2026-03-20', 'travel', 12_340),
    spent('2026-07-01', 'outsourcing', 330_000),
    spent('2026-08-01', 'rent', 880_000),
    {...spent('2026-03-09', 'outsourcing', 777), status: 'toReview' as const},
  ]) {
    await user.save('entries', entry);
  }
  const phone = await openPhone(user, {viewport: {width: 320, height: 640}});
  for (const action of ['Add entry', 'Scan', 'Link account', /^1 to review/]) {
    await expect(phone.role('button', action)).toBeInViewport({ratio: 1});
  }
  await phone.audit('home-narrow');
  await phone
    .group('Your tax for 2026')
    .sees('Estimate', /\(¥10,340,000\) have passed ¥10,000,000/);

  const bars = phone.role('img', /^Monthly chart. March: Sales ¥440,000.*August: Sales ¥0/);
  await expect(phone.role('button', /^August /)).toBeVisible();
  await bars.click({position: {x: ((await bars.boundingBox())!.width * 2.5) / 12, y: 20}});
  await phone.tap('March Profit −¥1,772,340 Sales ¥440,000 Expenses ¥2,212,340');
  await phone.group('Matches').sees('3 entries', 'Income ¥440,000', 'Expenses ¥2,212,340');
  await phone.tap('Back');

  // The largest slice starts at the top, so it lies at three o'clock.
  await phone.role('img', /^Chart of expenses/).click({position: {x: 180, y: 100}});
  await phone.group('Matches').sees('2 entries', 'Total ¥2,530,000');
  await phone.tap('Back');

  await phone.tap('Rent ¥880,000 26%');
  await phone.group('Matches').sees('1 entry', 'Total ¥880,000');
  await phone.tap('Back');

  await phone.tap('Expenses ¥3,422,340');
  await phone.group('Matches').sees('4 entries', 'Total ¥3,422,340');
});

test('the designer sees her whole year in Japanese, and her filing once it is locked', async ({
  app,
  openPhone,
}) => {
  const user = await app.signIn();
  await enterPapers(user, designer);
  await enterAnswers(user, designer);
  const phone = await openPhone(user, {locale: 'ja-JP'});
  const tax = phone.group('2026年分の税金');
  await phone.group('2026年の収支').sees('¥6,600,000', '¥1,280,000', '¥5,320,000');
  await tax.sees('¥441,175', '¥120,000', '住民税', 'あと23日', '提出へ進む');
  await phone.audit('home');
  await phone.group('経費の内訳').root.scrollIntoViewIfNeeded();
  await phone.audit('home-donut');

  await phone.tap(/^地代家賃 ¥360,000/);
  await phone.sees('合計 ¥360,000');
  await phone.tap('戻る');
  await tax.tap(/^戻る所得税/);
  await phone.sees('計算の内訳', '¥441,175');
  await phone.tap('戻る');
  await phone.tap('月ごとの金額');
  await phone.sees('12月', '決算整理');
  await phone.audit('home-months');

  const [profile] = await user.list('profiles');
  await user.save('profiles', {...profile!, locked: true});
  await phone.page.reload();
  await tax.sees('申告済み');
  await tax.seesNo('あと23日');
  await tax.tap('提出した申告を見る');
  await expect(phone.role('heading', '提出')).toBeVisible();
});

test('a small side job gets the ¥200,000 notice, and no donut', async ({newFiler, openPhone}) => {
  const user = await newFiler({mode: 'sideJob'});
  await user.save('entries', aSale('2026-04-30', 230_000));
  await user.save('entries', spent('2026-06-10', 'supplies', 30_000));
  const phone = await openPhone(user);
  await phone.sees(/^With side income of ¥200,000 or less/, 'Add your withholding slip');
  await phone.seesNo('Expenses by category');
  await phone.seesNo('¥0');
  await phone.audit('home-side-job');
});

test('an employee sees his deductions, and his refund as an estimate', async ({app, openPhone}) => {
  const user = await app.signIn();
  await enterPapers(user, employee);
  const phone = await openPhone(user);
  await phone.group('Deductions summary').sees('¥80,000', '¥38,000');
  await phone.group('Your tax for 2026').sees('Income tax refund', 'Estimate', 'Resident tax');
  await phone.audit('home-deductions');
  await phone.tap('Answer the questions');
  await phone.sees('No to all the rest');
});
