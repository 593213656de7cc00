import {text} from '@choba/core/text';

export const cardWords = {
  withholding: text('源泉徴収票', 'Withholding slips'),
  medical: text('医療費', 'Medical'),
  selfMedication: text('セルフメディケーション', 'Self-medication'),
  donation: text('ふるさと納税・寄附', 'Donations'),
  premiums: text('保険料・年金', 'Insurance and pension'),

  withholdingIntro: text(
    '給与をもらった勤務先ごとに1枚ずつ追加します。',
    'Add the 源泉徴収票 from each employer who paid you in the year.',
  ),
  medicalIntro: text(
    '家族の分も合わせて{{threshold, yen}}を超えた医療費が控除になります。',
    'Your household’s medical costs over {{threshold, yen}} are deductible.',
  ),
  selfMedicationIntro: text(
    '対象の市販薬を{{threshold, yen}}より多く買った年に、医療費控除の代わりに使えます。',
    'Marked over-the-counter medicines over {{threshold, yen}}, in place of the medical deduction.',
  ),
  donationIntro: text(
    'ワンストップ特例を申請した分も、すべて追加してください。申告すると特例は無効になります。',
    'Add every gift, even those with a one-stop form: filing a return cancels those forms.',
  ),
  premiumsIntro: text(
    '国民年金、国民健康保険、iDeCo、生命保険、地震保険など、自分で払った分です。',
    'National pension, health insurance, iDeCo, and life or earthquake cover that you paid yourself.',
  ),

  withholdingFiles: text('源泉徴収票の写真、PDF、XML', 'A photo, PDF or XML of the slip'),
  medicalFiles: text(
    '領収書の写真やPDF、医療費通知のXMLやCSV、医療費集計フォーム',
    'Photos or PDFs of receipts, the insurer’s XML or CSV, or the 医療費集計フォーム',
  ),
  selfMedicationFiles: text('レシートの写真やPDF', 'Photos or PDFs of drugstore receipts'),
  donationFiles: text(
    '受領証の写真やPDF、ふるさと納税サイトの証明書（XML）',
    'Photos or PDFs of receipts, or the donation site’s XML certificate',
  ),
  premiumsFiles: text(
    '控除証明書のXML。写真やPDFは添付され、金額は手で入力します',
    'A certificate’s XML. With a photo or PDF, you type the amount',
  ),
  typeIt: text('手で入力する', 'Type it in'),
  fromPortal: text('マイナポータルから取り込む', 'Import from My Number portal'),

  grossPay: text('給与の収入', 'Gross pay'),
  payIncome: text('給与所得', 'Income'),
  withheld: text('源泉徴収税額', 'Tax withheld'),
  paid: text('支払った額', 'Paid'),
  paidNet: text('自己負担', 'Net paid'),
  threshold: text('控除されない額', 'Threshold'),
  deduction: text('控除額', 'Deduction'),
  toThreshold: text('控除が始まる金額までの割合', 'Progress to the threshold'),
  working: text('計算の内訳', 'How it is worked out'),
  notApplied: text('適用なし', 'Not applied'),
  provisional: text('仮の金額', 'Provisional'),
  saves: text('税金が約{{amount, yen}}安くなります', 'Saves about {{amount, yen}} in tax'),
  savesEach: text(
    '所得税 {{incomeTaxYen, yen}}・翌年度の住民税 {{residentTaxYen, yen}}',
    'Income tax {{incomeTaxYen, yen}} · resident tax {{residentTaxYen, yen}}',
  ),
  belowThreshold: text(
    '{{threshold, yen}}を超えた分が控除になります。',
    'Only what goes over {{threshold, yen}} is deductible.',
  ),
  otherClaimed: text(
    '医療費控除とセルフメディケーションは、どちらか一方だけ使えます。',
    'Only one of medical and self-medication can be claimed.',
  ),
  noTaxLeft: text(
    'いまの所得では、税額は変わりません。',
    'On your income so far, it changes no tax.',
  ),
  incomeUnknown: text(
    '収入を入力すると、安くなる税額がわかります。',
    'Enter your income to see what it saves.',
  ),
  doubtBadge: text('計算が合いません', 'Doesn’t add up'),
  seeAll: text('{{n, digits}}件すべてを見る', 'See all {{n, digits}}'),
  noneLeft: text('明細はありません', 'Nothing here'),

  claimTitle: text('どちらの控除を使いますか？', 'Which one do you claim?'),
  medicalClaim: text('医療費控除', 'Medical'),
  selfMedicationClaim: text('セルフメディケーション', 'Self-medication'),
  savesMore: text(
    '{{claim}}のほうが、税金が約{{amount, yen}}安くなります。',
    '{{claim}} saves about {{amount, yen}} more in tax.',
  ),
  deductsMore: text(
    '{{claim}}のほうが、控除額が{{amount, yen}}多くなります。',
    '{{claim}} gives a deduction {{amount, yen}} larger.',
  ),
  needsHealthCheck: text(
    '健康診断などを受けていない年は、医療費控除だけが使えます。',
    'Without a health check or the like, only the medical deduction can be claimed.',
  ),
  claimsEqual: text(
    'どちらを選んでも、いまの税額は同じです。',
    'So far your tax is the same either way.',
  ),

  summaryTitle: text('控除のまとめ', 'Deductions summary'),
  filingSaves: text(
    '医療費や寄附を申告すると、所得税と住民税が合わせて約{{amount, yen}}安くなります。',
    'Claiming these on a return lowers your income and resident tax by about {{amount, yen}}.',
  ),
  deductedOf: text('{{paidYen, yen}}のうち控除になる額', 'Deductible, of {{paidYen, yen}}'),
  withheldFromPay: text('給与から引かれた所得税', 'Tax withheld from pay'),
  emptyTitle: text('控除はまだありません', 'No deductions yet'),
  emptyMessage: text(
    '源泉徴収票と医療費や寄附を追加すると、戻る税金がわかります。',
    'Add your withholding slip, medical costs and donations to see what you get back.',
  ),
  enterSlip: text('源泉徴収票を撮影・入力する', 'Scan or type your slip'),
};
