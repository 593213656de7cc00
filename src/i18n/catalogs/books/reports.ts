import {text} from '@choba/core/text';

export const reportWords = {
  report: text('レポートの種類', 'Report'),
  report_profitAndLoss: text('損益計算書', 'Profit and loss'),
  report_balanceSheet: text('貸借対照表', 'Balance sheet'),
  report_trialBalance: text('試算表', 'Trial balance'),
  reportHelp_profitAndLoss: text(
    '{{year}}年の収入と経費です。科目をタップすると元帳が開きます。',
    'What you earned and spent in {{year}}. Tap an account for its ledger.',
  ),
  reportHelp_balanceSheet: text(
    '{{year}}年末に事業が持っているものと、その出どころです。2つの合計は一致します。',
    'What the business has at the end of {{year}}, and where it came from. The two totals agree.',
  ),
  reportHelp_trialBalance: text(
    '{{year}}年に使ったすべての科目と残高です。タップすると元帳が開きます。',
    'Every account used in {{year}}, with its balance. Tap one for its ledger.',
  ),
  notCounted: text(
    '確認待ちの{{n, digits}}件は、まだ集計に入っていません。',
    '{{n, counted(one: item to review is; other: items to review are)}} not counted yet.',
  ),
  yearEndLeft: text(
    '決算があと{{n}}項目残っているため、数字は変わることがあります。',
    'These may change: {{n, counted(one: year-end step is; other: year-end steps are)}} left.',
  ),
  noReportsTitle: text('集計する取引がまだありません', 'Nothing to report yet'),
  noReportsMessage: text(
    '取引を記録すると、もうけと残高がここに出ます。',
    'Once you record an entry, your profit and balances show here.',
  ),
  addEntry: text('取引を追加', 'Add entry'),
  total: text('合計', 'Total'),
  section_revenue: text('収入', 'Revenue'),
  section_costOfSales: text('売上原価', 'Cost of goods sold'),
  section_expenses: text('経費', 'Expenses'),
  section_familyDeduction: text('専従者控除', 'Family worker deduction'),
  allCosts: text('原価・経費', 'All costs'),
  beforeBlue: text('青色申告特別控除を引く前の金額です。', 'Before the blue return deduction.'),
  assetsSide: text('資産の部', 'Assets'),
  liabilitiesSide: text('負債・資本の部', 'Liabilities and capital'),
  openedAt: text('期首 {{amount, yen}}', 'Opened at {{amount, yen}}'),
  ledger: text('元帳', 'Ledger'),
  ledgerOpening: text('期首', 'Opening'),
  ledgerChange: text('増減', 'Change'),
  ledgerBalance: text('残高', 'Balance'),
  balanceIs: text('残高 {{amount, yen}}', 'Balance {{amount, yen}}'),
  ledgerEmpty: text('この科目の取引はありません。', 'This account has no entries.'),
};
