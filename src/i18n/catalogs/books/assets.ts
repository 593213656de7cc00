import {text} from '@choba/core/text';

export const assetWords = {
  asset: text('固定資産', 'Fixed asset'),
  register: text('固定資産台帳', 'Register'),
  registerHelp: text('金額は今年の経費になる分です。', "Amounts are this year's expense."),
  registerEmpty: text(
    '今年の固定資産はまだありません。',
    'Nothing is registered for this year yet.',
  ),
  addAsset: text('固定資産・開業費を追加', 'Add an asset or start-up costs'),
  valueLeft: text('年末の残り {{amount, yen}}', '{{amount, yen}} left'),
  businessUse: text('事業 {{percent}}%', '{{percent}}% business'),
  otherYears: text('ほかの年の資産', 'Assets of other years'),
  otherYearsHint: text('償却済み、処分済みのものなど', 'Written off, retired or bought later'),
  unregistered: text('台帳にない10万円以上の買い物', 'Large purchases not yet registered'),
  unregisteredHelp: text(
    '1つで10万円以上のものは、タップして登録してください。',
    'If one is a single item of ¥100,000 or more, tap it to register it.',
  ),

  assetKind: text('種類', 'What is it?'),
  lifeIs: text('耐用年数 {{n}}年', 'Useful life: {{n}} years'),
  otherKind: text('その他', 'Something else'),
  otherKindHint: text(
    'ソフトウェア、機械、内装、建物など',
    'Software, machinery, a fit-out or a building',
  ),
  assetAccount: text('科目', 'Account'),
  lifeYears: text('耐用年数（年）', 'Useful life (years)'),
  lifeHelp: text(
    '国税庁の「主な減価償却資産の耐用年数表」で調べられます。',
    "The tax agency's table of useful lives (耐用年数表) gives it.",
  ),
  assetName: text('名前', 'Name'),
  cost: text('購入金額（税込）', 'Cost, with tax'),
  costHelp: text(
    'ほかの品物も含む取引なら、この1点の金額に直してください。残りは今の科目のままです。',
    "If the entry covers other things too, enter this item's price. The rest stays as it is booked.",
  ),
  startupCost: text('開業前にかかった費用の合計', 'Total spent before opening'),
  startupCostHelp: text(
    '10万円以上の備品、商品の仕入、敷金は含めません。',
    'Leave out equipment of ¥100,000 or more, goods for resale and rental deposits.',
  ),
  acquiredOn: text('購入日', 'Bought on'),
  inServiceOn: text('仕事で使い始めた日', 'First used for work on'),
  sameDay: text('購入日と同じ', 'The same day'),
  businessPercent: text('仕事に使う割合（%）', 'Business use (%)'),
  shareFromNow: text(
    '変更は{{year}}年分から反映され、前の年は変わりません。',
    'A change counts from {{year}}. Earlier years stay as they are.',
  ),
  moreFacts: text('中古品・使い始めた日・数量', 'Second-hand, first use, quantity'),
  ageMonths: text('中古で買ったときの経過月数', 'Age in months, if bought second-hand'),
  ageHelp: text(
    '3年6か月なら42。新品の耐用年数から、短い年数を計算します。',
    "42 for three and a half years. It shortens a new item's life.",
  ),
  usedLifeIs: text('耐用年数は{{n}}年になります。', 'Its useful life becomes {{n}} years.'),
  quantity: text('数量・面積', 'Quantity or area'),
  quantityExample: text('例: 1台', 'e.g. 1台'),

  purchase: text('購入の記録', 'The purchase'),
  willRebook: text(
    '保存すると、この取引の科目を「{{from}}」から「{{to}}」に変えます。二重に経費になることはありません。',
    'Saving moves it from {{from}} to {{to}}, so that nothing is counted twice.',
  ),
  origin: text('帳簿への載せ方', 'How does it enter the books?'),
  origin_unbooked: text('支払いをいま記録する', 'Record the payment now'),
  originHint_unbooked: text('まだ帳簿に入力していないとき', 'It is not in the journal yet'),
  origin_booked: text('支払いは記録済み', 'The payment is already recorded'),
  originHint_booked: text(
    '経費ではなく、資産の科目で記録してあるとき',
    'Under an asset account, not as an expense',
  ),
  origin_earlier: text('前から事業で持っている', 'The business has had it all along'),
  originHint_earlier: text('残っている価額は自動で計算します', 'Choba works out the value left'),
  origin_otherBooks: text('前年の決算書から引き継ぐ', "Take it over from last year's statement"),
  originHint_otherBooks: text(
    'ほかのソフトや手書きで申告していたとき',
    'You filed with other software or by hand',
  ),
  origin_private: text('私物を仕事用にした', 'It was private, and is now used for work'),
  originHint_private: text('開業前から持っていた車など', 'Such as a car from before you opened'),
  paidWith: text('支払い方法', 'Paid with'),
  valueOnFirstDay: text('{{year}}年1月1日の残高', 'Value on 1 January {{year}}'),
  valueOnFirstDayHelp: text(
    '前年の決算書の「未償却残高」です。空欄なら自動で計算します。',
    "未償却残高 on the year before's statement. Leave it empty to have it worked out.",
  ),
  valueAtFirstUse: text('仕事用にしたときの価額', 'Value on that day'),
  valueAtFirstUseHelp: text(
    '購入金額から、私用の期間の減価を引いた額です。計算方法は国税庁タックスアンサー No.2108・2109 にあります。',
    "Its cost less the wear of private use. The tax agency's Tax Answers 2108 and 2109 show the working.",
  ),

  treatment: text('経費にする方法', 'How to expense it'),
  treatmentWaits: text(
    '種類、金額、購入日を入れると、選べる方法と今年の経費を比べられます。',
    'Give its kind, cost and date to compare the lawful ways.',
  ),
  expenseIn: text('{{year}}年 {{nowYen, yen}}', '{{nowYen, yen}} in {{year}}'),
  expenseLater: text(
    '翌年から{{lastYear}}年までに {{laterYen, yen}}',
    'Then {{laterYen, yen}} by {{lastYear}}',
  ),
  nothingLater: text('翌年以降の経費はありません', 'Nothing in later years'),
  sameWayAsBefore: text(
    'これまでの申告と同じ方法を選んでください。',
    'Choose the way that you have filed it so far.',
  ),
  closedWays: text('選べない方法', 'Ways that are not open'),
  startupCharge: text('{{year}}年の経費にする金額', 'Amount to expense in {{year}}'),
  startupChargeHelp: text(
    '開業費は、残りの範囲で好きな額（0円も可）を経費にできます。空欄なら5年で均等にします。',
    'You may expense any part of what is left, even none. Leave it empty to spread it over five years.',
  ),
  schedule: text('各年の経費', 'Expense year by year'),
  yearName: text('{{year}}年', '{{year}}'),

  retirement: text('手放した・使うのをやめた', 'Sold, scrapped or no longer used'),
  retiredHow: text('どうしましたか？', 'What became of it?'),
  stillInUse: text('いまも使っている', 'Still in use'),
  retired_scrapped: text('廃棄した', 'Scrapped'),
  retiredHint_scrapped: text('残っていた価額が経費になります', 'The value left becomes an expense'),
  retired_sold: text('売った', 'Sold'),
  retiredHint_sold: text(
    '代金は売上にせず、個人のお金の入金として記録します',
    'Record the price as private money paid in, not as a sale',
  ),
  retired_private: text('私用にした', 'Now private'),
  retiredHint_private: text('その月までの分が経費になります', 'It is an expense up to that month'),
  pooledRunsOn: text(
    '一括償却は、手放しても3年間そのまま続きます。売った代金は雑収入に記録します。',
    'The three years run on whatever becomes of it. Record any price as other income.',
  ),
  retiredOn: text('その日付', 'On'),
  price: text('売った金額（税込）', 'Price, with tax'),
  marketValue: text(
    'そのときの時価（消費税の計算に使います）',
    'Market value then, for consumption tax',
  ),

  deleteAsset: text('台帳から削除', 'Delete from the register'),
  deleteAssetTitle: text(
    '「{{name}}」を台帳から削除しますか？',
    'Delete “{{name}}” from the register?',
  ),
  deleteAssetMessage: text(
    'すべての年の減価償却費がなくなります。購入の取引は残ります。',
    'Its depreciation goes from every year. The entry for its purchase stays.',
  ),
  assetGoneTitle: text('この記録は見つかりません', 'This is no longer here'),
  assetGoneMessage: text(
    '削除されたか、すでに台帳に登録されています。',
    'It has been deleted, or is in the register already.',
  ),
  openRegister: text('固定資産台帳を開く', 'Open the register'),
};
