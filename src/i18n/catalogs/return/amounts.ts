import {text} from '@choba/core/text';

export const amountsWords = {
  incomeSource: text('収入の種類', 'Kind of income'),
  payer: text('支払者', 'Payer'),
  payer_sideWork: text('例: 株式会社○○', 'e.g. 株式会社○○'),
  payer_pension: text('例: 厚生労働省年金局', 'e.g. 厚生労働省年金局'),
  payer_dividends: text('会社や証券会社の名前', 'The company or broker'),
  payer_occasional: text('例: ○○生命保険', 'The insurer or organiser'),
  payer_otherMisc: text('保険会社や取引所の名前', 'The insurer or exchange'),
  payer_rental: text('物件や借主の名前', 'The property or tenant'),
  payerAddress: text(
    '支払者の所在地か法人番号（任意）',
    'Payer’s address or company number (optional)',
  ),
  category: text('内容（任意）', 'What it was for (optional)'),
  category_sideWork: text('例: 原稿料', 'e.g. 原稿料'),
  category_occasional: text('例: 満期保険金', 'e.g. 満期保険金'),
  grossYen: text('1年間の収入', 'Received in the year'),
  grossYenHelp: text('税金などが引かれる前の金額', 'Before any tax was taken off'),
  expensesYen: text('必要経費', 'Expenses'),
  expensesYenHelp: text(
    'この収入を得るためにかかった費用。保険なら、通知書にある保険料の額',
    'What it cost to earn. For a policy, the premiums on its notice',
  ),
  withheldYen: text('源泉徴収された所得税', 'Income tax withheld'),
  withheldYenHelp: text(
    '復興特別所得税を含み、住民税は含めません',
    'With the surtax, and without resident tax',
  ),
  socialInsuranceYen: text('年金から引かれた社会保険料', 'Social insurance taken from it'),
  socialInsuranceYenHelp: text(
    '源泉徴収票の「社会保険料の額」。控除に別に入力する必要はありません',
    '社会保険料の額 on the slip. Do not enter it again under deductions',
  ),
  residentWithheldYen: text('源泉徴収された住民税', 'Resident tax withheld'),
  residentWithheldYenHelp: text(
    '上場株式の配当から引かれた5%分（配当割額）',
    'The 5% taken from dividends on listed shares (配当割額)',
  ),

  prepaid: text('予定納税額（第1期と第2期の合計）', 'Both instalments together'),
  prepaidHelp: text(
    '通知書の「合計」の金額です。まだ納めていなくても入力します。減額の承認を受けたときは、承認後の金額です。',
    'The total on the notice, whether or not you have paid it. If a reduction was approved, enter the reduced amount.',
  ),
  lossesHelp: text(
    '{{year}}年分の申告書第四表（二）で、翌年以後に繰り越した金額を、赤字が出た年ごとに入力してください。',
    'From page 2 of the loss schedule (第四表) of your {{year}} return, enter what was left to carry forward, by the year of each loss.',
  ),
  lossOf: text('{{year}}年分の赤字の残り', 'Left of the loss of {{year}}'),

  healthCheckKind: text('受けたもの', 'What you had'),
  issuer: text('結果通知や領収書の発行者', 'Who issued its result or receipt'),
  issuerHelp: text(
    '勤務先、健康保険組合、市区町村、医療機関などの名前',
    'Your employer, insurer, municipality or clinic',
  ),

  cause: text('損害の原因', 'Cause'),
  causeExample: text('例: 台風、火災、盗難', 'e.g. 台風, 火災, 盗難'),
  lossDate: text('損害を受けた日', 'When it happened'),
  property: text('損害を受けたもの', 'What was damaged or taken'),
  propertyExample: text('例: 住宅、家財', 'e.g. 住宅, 家財'),
  lossYen: text('損害金額', 'Loss'),
  lossYenHelp: text(
    '被害の直前の時価で計算し、片付けや修理の支出も含めます',
    'At the value just before it, with what you spent on clearing up and repairs',
  ),
  reimbursedYen: text('保険金などで補われる金額', 'Covered by insurance'),
  reimbursedYenHelp: text(
    'まだ決まっていなければ見込み額',
    'An estimate, if it is not yet settled',
  ),
  disasterSpendingYen: text('災害関連支出', 'Disaster spending'),
  disasterSpendingYenHelp: text(
    '片付けや修理の支出のうち、保険金で補われない分',
    'The part of clearing up and repairs that insurance does not cover',
  ),
};
