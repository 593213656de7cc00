import {text} from '@choba/core/text';

export const homeWords = {
  waiting: text('確認待ちが{{n, digits}}件あります', '{{n, digits}} to review'),
  waitingHelp: text('確定すると、集計と申告に入ります', 'Not counted until confirmed'),

  earnings: text('{{year}}年の収支', 'Your books for {{year}}'),
  sales: text('売上', 'Sales'),
  income: text('収入', 'Income'),
  expenses: text('経費', 'Expenses'),
  profit: text('利益', 'Profit'),
  nothingToChart: text(
    '収入や経費の取引を確定すると、ここに月ごとのグラフが出ます。',
    'Once you confirm some income or an expense, each month is charted here.',
  ),
  monthlyChart: text('月ごとのグラフ', 'Monthly chart'),
  monthByMonth: text('月ごとの金額', 'Month by month'),
  adjusted: text(
    '減価償却などの決算整理は、年間の合計にだけ入ります。',
    "Year-end adjustments are in the year's totals only.",
  ),
  adjustments: text('決算整理', 'Year-end adjustments'),

  categories: text('経費の内訳', 'Expenses by category'),
  donut: text('経費の円グラフ：{{slices}}', 'Chart of expenses: {{slices}}'),
  total: text('合計', 'Total'),

  tax: text('{{year}}年分の税金', 'Your tax for {{year}}'),
  taxUnknown: text(
    '収入の入力がそろうと、所得税と住民税、ふるさと納税の枠がここに出ます。',
    'Once all your income is in, this shows your income tax, resident tax and room for hometown donations.',
  ),
  estimate: text('見込み', 'Estimate'),
  forecast: text('予測', 'Forecast'),
  ready: text('提出できます', 'Ready to file'),
  filed: text('申告済み', 'Filed'),
};
