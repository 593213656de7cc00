import {designer} from '../../dev/filers/people/designer';
import {shop} from '../../dev/filers/people/shop';
import {enterAnswers, enterPapers} from '../../dev/filers/sampleYear';
import {aPurchase, aSale} from '../support/consumptionTax';
import {aProfile} from '../support/records';
import {expect, test} from './support/fixtures';

test('the designer answers in Japanese, and pays ¥120,000 against ¥300,000', async ({
  app,
  openPhone,
}) => {
  const user = await app.signIn();
  await enterPapers(user, {...designer, consumptionReturn: undefined});
  await enterAnswers(user, designer);
  const phone = await openPhone(user, {locale: 'ja-JP'});
  await phone.tap('消費税の申告を仕上げる');

  await phone.choose(/インボイス発行事業者として/, 'はい');
  await phone.type('2024年の課税売上高はいくらでしたか？', '５，２００，０００円');
  await phone.audit('consumption-liability');
  await phone.choose(/1月から6月の売上/, 'いいえ');
  await phone.choose(/^事業の相続/, 'いいえ');
  await phone.choose(/^インボイスの登録日/, 'いいえ');
  await phone.tap('次へ');
  await phone.choose(/簡易課税制度選択届出書/, 'はい');
  await phone.choose(/^主な仕事/, /^第5種/);
  await phone.group('納める消費税').sees('¥120,000', '2割特例での見込み');
  await phone.audit('consumption-method');
  await phone.tap('次へ');
  await phone.choose(/機材や道具を売りましたか/, 'いいえ');
  await phone.choose(/回収しましたか/, 'いいえ');
  await phone.choose(/中間納付はありましたか/, 'いいえ');
  await phone.tap('完了');

  await expect(phone.role('radio', '2割特例 ¥120,000 おすすめ')).toBeChecked();
  await expect(phone.role('radio', /^一般課税/)).toBeDisabled();
  await phone.sees('簡易課税より¥180,000少なく済みます');
  await phone.audit('consumption-tax');
  await phone.tap('申告書を見る');
  await phone.sees('消費税申告書');
  await phone.tap('戻る');
  await phone.tap('提出へ進む');
  await expect(phone.role('heading', '提出')).toBeVisible();
  await phone.tap('戻る');

  await phone.choose('計算方法ごとの税額', '簡易課税 ¥300,000 選べます');
  await phone.group('納める消費税').sees('¥300,000');
  await phone.sees('2割特例を選ぶと、消費税が¥180,000少なくなります');
  await expect
    .poll(() => user.list('consumptionReturns'))
    .toMatchObject([{...designer.consumptionReturn, method: 'simplified'}]);
  await phone.tap('戻る');
  await phone.group('2026年分の税金').sees('¥300,000', '提出へ進む');
});

test('the shop pays ¥263,800, and follows it down to its entries', async ({app, openPhone}) => {
  const user = await app.signIn();
  await enterPapers(user, shop);
  const phone = await openPhone(user);
  await phone.tap(/^Consumption tax to pay.*¥263,800/);
  await expect(phone.role('radio', 'General method ¥263,800 Recommended')).toBeChecked();
  await phone.sees(/\(¥15,000,000\) were over ¥10,000,000, so you cannot use it/);
  await phone.audit('consumption-shop');

  await phone.tap('Local tax ¥58,000');
  await phone.sees(/¥205,800 × 22\/78/);
  await phone.tap('Back');
  await phone.tap(/^Purchases and expenses/);
  const uninvoiced = phone.role('button', /no invoice \(70% credit\) ¥330,000/);
  await uninvoiced.scrollIntoViewIfNeeded();
  await phone.audit('consumption-table');
  await uninvoiced.click();
  await phone.group('Matches').sees('1 entry', 'Total ¥330,000');
  await phone.tap('Back');

  await phone.tap(/^What the books do not show/);
  await phone.choose(/interim consumption tax/, 'Yes');
  await phone.type(/interim national tax/, 3_000);
  await phone.group('Consumption tax to pay').sees('¥260,800');
  await phone.type(/interim national tax/, 300_050);
  await phone.sees('Interim tax is a multiple of ¥100. Check the amount on the notice');
  // What was valid on the way to a mistake must not stay as the answer.
  await phone.group('Consumption tax to pay').sees('¥263,800', 'General method, estimate');
  await phone.type(/interim local tax/, 84_600);
  await phone.type(/interim national tax/, 300_000);
  await phone.group('Consumption tax refund').sees('¥120,800');
  await phone.tap('Done');
  await phone.group('How it adds up').sees('Consumption tax refund', '¥120,800');
});

test('someone who thought they were exempt is corrected, and taxed from their registration', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  await user.save('entries', aSale('2026-10-14', 2_200_000));
  await user.save('entries', aSale('2026-10-15', 1_100_000));
  await user.save('entries', aPurchase('2026-09-01', 220_000));
  const phone = await openPhone(user);
  await phone.tap(/Check whether you must file it/);
  await phone.choose(/registered invoice issuer/, 'Yes');
  await phone.type(/taxable sales in 2024/, 0);
  await phone.choose(/January to June/, 'No');
  await phone.choose(/inherited a business/, 'No');
  await phone.choose(/registration begin in 2026/, 'Yes');
  await phone.type('On what day did it begin?', '2025/10/15');
  await phone.tap('Next');
  await phone.sees('The date must fall inside the tax year', '1 question is still unanswered');
  await phone.type('On what day did it begin?', 'R8.10.15');
  await phone.tap('Next');

  const verdict = phone.dialog('You must file consumption tax');
  await verdict.sees(/Your profile says that you are exempt/);
  await phone.audit('consumption-correction');
  await verdict.tap('Correct it');
  await expect.poll(() => user.list('profiles')).toMatchObject([{consumptionTaxLiable: true}]);

  await phone.setOffline(true);
  await phone.choose(/elected the simplified method/, 'No');
  await phone.choose(/main line of work/, /^Type 2/);
  await phone.group('Consumption tax to pay').sees('¥20,000');
  await phone.tap('Next');
  await phone.group(/^What stock did you hold/).type('At 10%', 110_000);
  await phone.tap('Done');
  await phone.audit('consumption-adjustments');
  await phone.tap('Leave it for later');
  await expect(phone.role('radio', 'General method ¥90,000 Open to you')).toBeVisible();
  await phone.sees('20% relief, estimate', 'not synced', 'Continue the questions');
});

test('someone who thought they were liable learns that no return is due', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({mode: 'sideJob', consumptionTaxLiable: true});
  const phone = await openPhone(user);
  await phone.tap(/^Consumption tax/);
  for (const question of [/invoice issuer/, /sales in 2024/, /January to June/, /inherited/]) {
    await phone.choose(question, 'No');
  }
  await phone.tap('Done');
  await phone.dialog('You are exempt').tap('Not now');
  await phone.group('You are exempt').sees(/Your profile says that you are liable/);
  await phone.audit('consumption-exempt');
  await phone.tap('Correct it');
  await expect.poll(() => user.list('profiles')).toMatchObject([{consumptionTaxLiable: false}]);
  await phone.tap('Close');
  await phone.sees('No records yet');
  await phone.seesNo('Consumption tax');
});

test("a forecast year offers the earlier books' sales, and room for donations", async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({taxYear: 2025});
  await user.save('profiles', aProfile({taxYear: 2027, consumptionTaxLiable: true}));
  await user.save('entries', aSale('2025-06-30', 4_400_000));
  await user.save('entries', aSale('2027-01-29', 3_300_000));
  const phone = await openPhone(user, {viewport: {width: 320, height: 640}});
  await phone.tap(/^Tax year 2025/);
  await phone.role('radio', /^Tax year 2027/).click();
  const tax = phone.group('Your tax for 2027');
  await tax.sees('Forecast', 'Room left for hometown donations');

  await tax.tap(/^Consumption tax/);
  await phone.choose(/registered invoice issuer/, 'Yes');
  await phone.tap('Use ¥4,400,000');
  for (const question of [/January to June/, /inherited/, /registration begin/]) {
    await phone.choose(question, 'No');
  }
  await phone.tap('Next');
  await phone.choose(/elected the simplified method/, 'No');
  await phone.tap('Back');
  await tax.sees('¥90,000', '30% relief, estimate');
  await phone.audit('home-forecast');
  await tax.tap(/^Consumption tax/);
  await expect(phone.role('radio', '30% relief ¥90,000 Recommended')).toBeChecked();
  await phone.sees('Consumption tax for 2027 is a forecast and cannot be filed yet');
  await phone.audit('consumption-forecast');
});
