import {text} from '@choba/core/text';
import {amountsWords} from './return/amounts';
import {detailsWords} from './return/details';
import {familyWords} from './return/family';
import {housingLoanWords} from './return/housingLoan';

export const returnWords = {
  ...detailsWords,
  ...familyWords,
  ...amountsWords,
  ...housingLoanWords,

  law: text('根拠: {{law}}', 'Law: {{law}}'),
  seeSource: text('入力内容を見る', 'See what you entered'),
  workedFrom: text('計算に使った金額', 'Worked out from'),
  showMore: text('さらに表示（残り{{n, digits}}件）', 'Show more ({{n, digits}} left)'),

  incomeTax: text('所得税', 'Income tax'),
  noIncomeYet: text(
    '収入を入力すると、戻る税金や納める税金がここに出ます',
    'Your refund or tax to pay shows here once you add income',
  ),
  standingEstimate: text('所得税・ここまでの見込み', 'Income tax, estimated so far'),
  standingForecast: text('所得税・ここまでの記録での予測', 'Income tax, forecast so far'),
  standingReady: text('所得税・提出の準備ができました', 'Income tax, ready to file'),
  standingFiled: text('所得税・申告済み', 'Income tax, filed'),
  standingUnlocked: text('所得税・いまの記録での計算', 'Income tax, by your records now'),

  steps: text('申告までの手順', 'Steps to filing'),
  progress: text('{{all}}項目中{{done}}項目が完了', '{{done}} of {{all}} done'),
  deadline: text('期限 {{date}}', 'Due {{date}}'),
  left: text('あと{{n}}問', '{{n}} left'),
  stage_open: text('未入力', 'To do'),
  stage_optional: text('任意', 'Optional'),
  stage_done: text('完了', 'Done'),
  stage_blocked: text('要確認', 'Needs attention'),
  preview: text('書類のプレビュー', 'Preview'),
  filing: text('提出', 'Filing'),
  toCheck: text('確認してください', 'Things to check'),
  residentTax: text('住民税とふるさと納税', 'Resident tax and hometown donations'),
  residentTaxHelp: text(
    '標準税率での目安です。実際の税額は、{{year}}年6月ごろに市区町村から通知されます。',
    'An estimate at the standard rates. Your municipality sends the real bill in about June {{year}}.',
  ),

  recommended: text('おすすめ', 'Recommended'),
  optionRefund: text('還付 {{amount, yen}}', '{{amount, yen}} refund'),
  optionToPay: text('納付 {{amount, yen}}', '{{amount, yen}} to pay'),
  optionMore: text(
    '住民税と合わせて、負担が約{{amount, yen}}増えます',
    'Costs about {{amount, yen}} more, with resident tax',
  ),
  optionLess: text(
    '住民税と合わせて、負担が約{{amount, yen}}減ります',
    'Costs about {{amount, yen}} less, with resident tax',
  ),

  position: text('{{n}} / {{all}}', '{{n}} of {{all}}'),
  previous: text('前へ', 'Previous'),
  noToRest: text('残りは全部いいえ', 'No to all the rest'),
  later: text('あとで入力する', 'Leave it for later'),
  stillOpen: text('未回答が{{n}}問あります', '{{n}} still to answer'),
  acceptOffer: text('申告に入れる', 'Put this on my return'),
  changeSetting: text('設定を変える', 'Change the setting'),
  showEarlier: text('これより前の質問を表示', 'Show the earlier questions'),
  saveAndGoOn: text('保存して次へ', 'Save and go on'),
  saveAndFinish: text('保存して完了', 'Save and finish'),
  removeTitle: text(
    '「{{name}}」をこの申告から削除しますか？',
    'Remove {{name}} from this return?',
  ),
};
