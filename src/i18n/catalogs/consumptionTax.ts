import {text} from '@choba/core/text';

const verdict = {
  liable: text('消費税の申告が必要です', 'You must file consumption tax'),
  notLiable: text('消費税の申告は不要です', 'You are exempt'),
  unknown: text('申告が必要かは未確認です', 'Not yet checked'),
  sentence: text('{{words}}。', '{{words}}.'),
  due: text('申告と納付の期限は{{date}}です。', ' File and pay by {{date}}.'),
  correct_liable: text(
    'いまの設定は「免税事業者」です。「課税事業者」に直すと、消費税の申告書を作れるようになり、取引ごとに税率を選べます。',
    'Your profile says that you are exempt. Correct it, and Choba prepares this return and shows the tax rate on each entry.',
  ),
  correct_notLiable: text(
    'いまの設定は「課税事業者」です。「免税事業者」に直すと、消費税の申告書と税率の入力欄がなくなります。',
    'Your profile says that you are liable. Correct it, and Choba drops this return and stops asking for tax rates.',
  ),
  correct: text('設定を直す', 'Correct it'),
  notNow: text('今はしない', 'Not now'),
};

const questions = {
  amount: text('金額', 'Amount'),
  atRate: text('税率{{percent}}%の分', 'At {{percent}}%'),
  useAmount: text('{{amount, yen}}を使う', 'Use {{amount, yen}}'),
  suggests: text('{{words}}（「{{answer}}」）', '{{words}}: {{answer}}'),
  stillOpen: text(
    '未回答の質問が{{n}}問あります',
    '{{n, counted(one: question is; other: questions are)}} still unanswered',
  ),
  later: text('あとで答える', 'Leave it for later'),
  carryOn: text('質問の続きに答える', 'Continue the questions'),
  answers: text('質問への回答', 'Your answers'),
  left: text('あと{{n}}問', '{{n}} left'),
  change: text('見直す', 'Change'),
};

const result = {
  estimateBy: text('{{method}}での見込み', '{{method}}, estimate'),
  methods: text('計算方法ごとの税額', 'Tax by each method'),
  recommended: text('おすすめ', 'Recommended'),
  method_open: text('選べます', 'Open to you'),
  method_closed: text('使えません', 'Not available'),
  method_unknown: text('未確認', 'Not yet known'),
  method_unsupported: text('未対応', 'Not supported'),
  saves: text(
    '{{other}}より{{amount, yen}}少なく済みます',
    '{{amount, yen}} less than by the {{other}}',
  ),
  toCheck: text('確認してください', 'Things to check'),
  ahead: text('これからのこと', 'Looking ahead'),
  working: text('税額の計算', 'How it adds up'),
  table: text('科目・税区分ごとの金額', 'By account and tax treatment'),
  tableHelp: text(
    '金額は税込です。税区分がちがうときは、金額を押して取引を直してください。',
    'Amounts include tax. If a treatment is wrong, tap the amount and correct its entries.',
  ),
  sales: text('売上', 'Sales'),
  costs: text('仕入れと経費', 'Purchases and expenses'),
  assets: text('固定資産の購入', 'Assets bought'),
  preview: text('申告書を見る', 'Preview'),
  file: text('提出へ進む', 'Go on to filing'),
  seeFiling: text('提出した申告を見る', 'See your filing'),
};

export const consumptionTaxWords = {...verdict, ...questions, ...result};
