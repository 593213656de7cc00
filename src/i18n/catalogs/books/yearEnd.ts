import {text} from '@choba/core/text';

const checklist = {
  checklist: text('{{year}}年分の決算', 'Closing {{year}}'),
  progress: text('{{all}}項目のうち{{done}}項目が完了', '{{done}} of {{all}} steps done'),
  asBooked: text('決算前', 'As booked'),
  adjustments: text('決算での増減', 'Year-end changes'),
  profit: text('もうけ', 'Profit'),
  effect: text('もうけの増減', 'Effect on profit'),
  toDo: text('未回答', 'To do'),
  ifItApplies: text('当てはまるときだけ', 'Only if it applies'),
  checked: text('確認済み', 'Checked'),
  doesNotApply: text('該当なし', "Doesn't apply"),
  fillIn: text('入力する', 'Fill in'),
  goOver: text('確認する', 'Go over it'),
  toCheck: text('確認してください', 'To check'),
  allDone: text(
    '決算ができました。あとで取引を直しても、数字は自動で計算し直されます。',
    'Year end is done. If you edit an entry later, the figures follow.',
  ),
  noneRequired: text(
    '必須の項目は残っていません。当てはまるものがあれば開いてください。',
    'Nothing more is required. Open a step only if it applies to you.',
  ),
  onToReturn: text('申告へ進む', 'Go on to the return'),
  seeReports: text('レポートを見る', 'See the reports'),
  noBooksTitle: text('決算は必要ありません', 'No books to close'),
  noBooksMessage: text(
    '「控除のみ」モードでは帳簿をつけません。',
    'Deductions Only mode keeps no books.',
  ),
  optional: text('任意', 'Optional'),
  purpose_opening: text(
    '帳簿の出発点になる金額です。年末の残高が通帳と合うようになり、年初の在庫は今年の経費に入ります。',
    "This is where your books start. It makes the closing balances match your bank, and opening stock becomes this year's cost.",
  ),
  purpose_unpaid: text(
    '売上と経費は、お金が動いた日ではなく、仕事を終えた日や品物を受け取った日の年に数えます。',
    'A sale or cost counts in the year that the work was done, whenever the money moves.',
  ),
  purpose_stock: text(
    '経費になるのは売れた分の仕入だけです。残った分は今年の経費から外し、翌年に回します。',
    "Only goods that you sold are an expense. What is left comes out of this year's costs and goes into next year's.",
  ),
  purpose_homeOffice: text(
    '経費になるのは仕事に使った分だけです。床面積や使う時間など、説明できる基準で割合を決めます。',
    'Only the business part is an expense. Choose a share that you could explain, such as by floor area or hours of use.',
  ),
  purpose_assets: text(
    '長く使う高額なものは固定資産台帳に載せ、決められた方法で経費にしていきます（減価償却）。',
    'Costly things that last go in a register, and become an expense by set rules (depreciation).',
  ),
  purpose_family: text(
    '家族の働きに応じた金額を、もうけから差し引けます。差し引いた家族は、配偶者控除や扶養控除の対象から外れます。',
    'Their work can come off your profit. You then cannot claim them as a spouse or dependant.',
  ),
  purpose_details: text(
    '決算書に印字される内容です。もうけは変わりません。',
    'These are printed on the statement. They leave the profit alone.',
  ),
};

const opening = {
  capital: text('元入金', "Owner's capital"),
  capitalIs: text('元入金 {{amount, yen}}', "Owner's capital {{amount, yen}}"),
  capitalHelp: text(
    '元入金は、資産から負債を引いた事業の元手です。前年までに買った固定資産は、台帳から自動で資産に入ります。',
    "Owner's capital (元入金) is what the business had less what it owed. Fixed assets from earlier years come in from the register.",
  ),
  had: text('資産', 'Had'),
  owed: text('負債', 'Owed'),
  openingGroup_held: text('事業のお金と在庫', 'Money and stock'),
  openingGroup_receivable: text('前年の売上で未入金のもの', "Last year's sales, not yet paid"),
  openingGroup_owed: text('まだ払っていないもの', 'What the business owed'),
  clientNo: text('取引先 {{n}}', 'Client {{n}}'),
  owedByClientNo: text('入金予定額 {{n}}', 'Amount due {{n}}'),
  owedByClientHelp: text('源泉徴収されたあとの金額', 'After any tax withheld'),
  openingOnStatement: text(
    '明細では、{{name}}の年初の残高は{{amount, yen}}です',
    'By its statement, {{name}} began the year with {{amount, yen}}',
  ),
  useAmount: text('入力する', 'Fill in'),
  addClient: text('取引先を追加', 'Add a client'),
  addBalance: text('ほかの残高を追加', 'Add another balance'),
  onFirstDay: text('1月1日の残高', 'On 1 January'),
  openingFrom_carried: text(
    '{{year}}年の年末残高を引き継いでいます。{{year}}年の帳簿を直すと、ここも変わります。',
    'Carried from the end of {{year}}. If you edit that year, these follow.',
  ),
  openingFrom_imported: text(
    '取り込んだ仕訳帳の期首残高を使っています。直すときは、その取引を編集してください。',
    'These came with the journal that you imported. To change one, edit its entry.',
  ),
  typeOpening: text('自分で入力する', 'Type my own instead'),
  carryOpening: text('前年の年末残高を引き継ぐ', "Carry last year's closing balances"),
};

const unpaid = {
  unpaidAre: text(
    '未入金 {{salesYen, yen}} · 未払い {{costsYen, yen}}',
    'Sales {{salesYen, yen}} · Costs {{costsYen, yen}}',
  ),
  unpaidSales: text('未入金の売上', 'Unpaid sales'),
  januaryDeposits: text(
    '1月に入金された前年の仕事はありませんか？期首残高に入れないと、今年の売上に数えてしまいます。',
    "Was any of last year's work paid in January? Unless it is in the opening balances, it counts as this year's sales.",
  ),
  toOpening: text('期首残高へ', 'Add it'),
  unpaidSalesHelp: text(
    '例：12月に納品して、1月に入金される仕事。追加した分だけ、もうけが増えます。',
    'Such as work delivered in December and paid in January. Each one that you add raises the profit.',
  ),
  unpaidCosts: text('未払いの経費', 'Unpaid costs'),
  unpaidCostsHelp: text(
    '例：1月に払う12月分の外注費。追加した分だけ、もうけが減ります。払ったときは経費にせず、「未払金」への振替で記録します。',
    "Such as December's subcontracting, paid in January. Each one lowers the profit. When you pay, record a transfer to Unpaid costs, not a second expense.",
  ),
  bookedAtClose: text('12月31日時点の記録', 'Booked as of 31 December'),
  add_unpaidSale: text('未入金の売上を追加', 'Add an unpaid sale'),
  add_unpaidCost: text('未払いの経費を追加', 'Add an unpaid cost'),
  add_familyWages: text('給料の支払いを記録', 'Record a wage payment'),
};

const stockAndShares = {
  closingStock: text('12月31日の在庫', 'Stock on 31 December'),
  closingStockHelp: text(
    '品目ごとに「残った数 × 最後に仕入れたときの単価（税込）」を計算して合計します。',
    'For each item, multiply the number left by the price that you last paid, with tax. Then add them up.',
  ),
  stockInJournal: text(
    '年末の在庫は、すでに取引として記録されています。直すときは、その取引を編集してください。',
    'The closing stock is already an entry in your journal. To change it, edit that entry.',
  ),
  costOfSales: text('売れた分の仕入（売上原価）', 'Cost of goods sold'),
  stockAtStart: text('年初の在庫', 'Stock at the start'),
  hadStock: text('1月1日にも在庫があった', 'I had stock on 1 January too'),
  plusPurchases: text('＋ 今年の仕入', '+ Bought this year'),
  lessStockLeft: text('− 年末の在庫', '− Left at the end'),

  shares: text('仕事に使った割合（%）', 'Business share (%)'),
  sharesHelp: text(
    '全額が仕事用のものや、仕事の分だけを記録してきたものは、空欄のままにします。',
    'Leave a cost empty if all of it is for the business, or if you booked only the business part.',
  ),
  shareEffect: text(
    '支払い {{paid, yen}} のうち、経費は {{expense, yen}}',
    '{{expense, yen}} of the {{paid, yen}} paid is an expense',
  ),
  homeLease: text(
    '家賃は、住まいとして借りている家のものですか？',
    'Is the place leased as a home?',
  ),
  homeLeaseHelp: text(
    '住まいの家賃には消費税がかからず、仕事に使った分も消費税からは引けません。「はい」なら、課税で記録した{{n, digits}}件を非課税に直します。経費の額は変わりません。',
    "A home's rent bears no consumption tax, so there is none to deduct. Yes marks {{n, counted(one: entry; other: entries)}} as non-taxable. The expense stays the same.",
  ),
  addShare: text('ほかの経費を追加', 'Add another cost'),
};

const workers = {
  familyRule_familyWages: text(
    '青色申告では、実際に払った給料が経費になります。事前に「青色事業専従者給与に関する届出書」を出していて、その金額の範囲内であることが条件です。',
    'On a blue return, the wages that you really paid are an expense, up to the amount that you notified to the tax office beforehand.',
  ),
  familyRule_familyDeduction: text(
    '白色申告では、給料の代わりに一定額（専従者控除）を差し引きます。15歳以上で、6か月を超えて働いた家族が対象です。',
    'On a white return, a set deduction (専従者控除) takes the place of wages. It is for those aged 15 or more who worked over six months.',
  ),
  familyWorker: text('家族', 'Family member'),
  addFamilyWorker: text('家族を追加', 'Add a family member'),
  workerName: text('氏名', 'Name'),
  isSpouse: text('配偶者ですか？', 'Is this your spouse?'),
  relation: text('続柄', 'Relation'),
  relationExample: text('例: 妻、長男', 'e.g. 妻, 夫, 長男'),
  duties: text('仕事の内容と時間', 'Their work and hours'),
  dutiesExample: text('例: 販売 毎日6時間ほど', 'In Japanese, e.g. 販売 毎日6時間'),
  birthDate: text('生年月日', 'Date of birth'),
  birthDateExample: text('例: 1990/4/1', 'e.g. 1990/4/1'),
  monthsWorked: text('働いた月数', 'Months worked'),
  payYen: text('給料（年間）', 'Pay for the year'),
  bonusYen: text('賞与', 'Bonuses'),
  withheldYen: text('源泉徴収した税額', 'Tax that you withheld'),
  wagesBooked: text('帳簿に記録した給料', 'Wages in the books'),
  staff: text('家族以外の従業員', 'Staff outside your family'),
  staffMember: text('従業員', 'Employee'),
  addStaff: text('従業員を追加', 'Add an employee'),
};

const details = {
  parties_clients: text('主な売上先', 'Main clients'),
  parties_suppliers: text('主な仕入先', 'Main suppliers'),
  parties_landlords: text('家賃の支払先', 'Landlords'),
  parties_advisers: text('税理士・弁護士などへの報酬', 'Tax accountants and lawyers'),
  parties_lenders: text('金融機関以外への利息', 'Private lenders'),
  noAddress: text('住所は未入力', 'No address yet'),
  printedName: text('書類に載せる名前', 'Name on the forms'),
  printedNameHelp: text(
    '銀行のカタカナ表記などを、正式な名前に直せます。同じ名前にした相手は1行にまとまります。',
    "Replaces a bank's spelling. Parties with the same name share one row.",
  ),
  address: text('住所', 'Address'),
  registrationNo: text('インボイスの登録番号', 'Invoice registration number'),
  property: text('借りている物件', 'What you rent'),
  propertyExample: text('例: 自宅兼事務所', 'e.g. 自宅兼事務所'),
  keyMoneyYen: text('うち権利金・礼金', 'Key money within that rent'),
  renewalYen: text('うち更新料', 'Renewal fees within that rent'),
  unnamed_landlords: text(
    '家賃{{amount, yen}}に支払先の名前がありません。取引に名前を入れると、ここで住所を入力できます。',
    '{{amount, yen}} of rent names no landlord. Add the name to those entries, and you can give the address here.',
  ),
  unnamed_feePayees: text(
    '手数料など{{amount, yen}}に支払先の名前がありません。税理士や弁護士などへの報酬があれば、その取引に名前を入れてください。',
    '{{amount, yen}} of fees names no payee. If any went to a tax accountant or lawyer, add the name to that entry.',
  ),
  unnamed_lenders: text(
    '利息{{amount, yen}}に支払先の名前がありません。金融機関以外への支払いがあれば、その取引に名前を入れてください。',
    '{{amount, yen}} of interest names no lender. If any went to a private lender, add the name to that entry.',
  ),
  owedYen: text('年末の借入残高', 'Still owed on 31 December'),
  choosePayees: text('載せる支払先を選ぶ', 'Choose who is listed'),
  choose_advisers: text(
    '手数料などの支払先のうち、税理士や弁護士などの専門家だけを決算書に載せます',
    'Of those whom you paid a fee, the statement lists only such advisers',
  ),
  choose_lenders: text(
    '利息の支払先のうち、親族や知人など金融機関以外だけを決算書に載せます',
    'Of those whom you paid interest, the statement lists all but financial institutions',
  ),
  period: text('今年、開業または廃業した', 'I opened or closed the business this year'),
  openedOn: text('開業日', 'Opening date'),
  closedOn: text('廃業日', 'Closing date'),
  remarks: text('特記事項', 'Remarks'),
  remarksHelp: text(
    '売上が大きく変わった理由など。「本年中における特殊事情」の欄に載ります。',
    'Such as why sales changed sharply. Printed under 本年中における特殊事情.',
  ),
};

export const yearEndWords = {
  ...checklist,
  ...opening,
  ...unpaid,
  ...stockAndShares,
  ...workers,
  ...details,
};
