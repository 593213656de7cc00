import type {TaxRate} from '../records/entry';
import {type Text, text} from '../text';

export const ACCOUNT_KINDS = ['asset', 'liability', 'equity', 'revenue', 'expense'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

export type BuiltInAccount = {
  kind: AccountKind;
  code: string;
  defaultTaxRate: TaxRate;
  name: Text;
  hint: Text;
};

const ofKind =
  (kind: AccountKind) =>
  (
    code: string,
    name: Text,
    hint: Text,
    defaultTaxRate: TaxRate = 'outOfScope',
  ): BuiltInAccount => ({kind, code, name, hint, defaultTaxRate});

const asset = ofKind('asset');
const liability = ofKind('liability');
const equity = ofKind('equity');
const revenue = ofKind('revenue');
const expense = ofKind('expense');

/** Entries refer to these by key, so a key never changes. Kept as a table, one account to a row. */
// prettier-ignore
export const BUILT_IN_ACCOUNTS = {
  cash: asset('101', text('現金', 'Cash'), text('事業用の手元のお金', 'Notes and coins kept for the business')),
  bank: asset('102', text('普通預金', 'Bank account'), text('事業用の銀行口座', 'The bank account used for the business')),
  checking: asset('103', text('当座預金', 'Checking account'), text('小切手や手形を決済する口座', 'An account for cheques and notes')),
  timeDeposit: asset('104', text('定期預金', 'Time deposit'), text('事業用の定期預金', 'Business money on fixed deposit')),
  emoney: asset('105', text('電子マネー', 'E-money'), text('交通系ICやコード決済のチャージ残高', 'The balance on a transit card or payment app')),
  notesReceivable: asset('111', text('受取手形', 'Notes receivable'), text('代金として受け取った手形', 'Notes taken in payment')),
  receivable: asset('112', text('売掛金', 'Receivables'), text('請求済みでまだ入金されていない売上', 'Sales that a client has yet to pay')),
  securities: asset('121', text('有価証券', 'Securities'), text('事業のために持つ株式や出資', 'Shares held for the business')),
  stock: asset('122', text('棚卸資産', 'Stock'), text('売れ残っている商品や材料', 'Goods and materials not yet sold')),
  prepaid: asset('131', text('前払金', 'Prepayments'), text('品物やサービスを受ける前に払ったお金', 'Paid before the goods or service arrive')),
  loansReceivable: asset('132', text('貸付金', 'Loans made'), text('取引先や従業員に貸したお金', 'Lent to a client or an employee')),
  otherReceivable: asset('133', text('未収入金', 'Other receivables'), text('売上以外でまだ受け取っていないお金', 'Owed to you for something other than a sale')),
  suspensePaid: asset('134', text('仮払金・立替金', 'Advances paid'), text('立て替えたお金や、使い道が未確定の支払い', 'Paid for someone else, or not yet sorted')),
  buildings: asset('151', text('建物', 'Buildings'), text('店舗や事務所の建物', 'A shop or office building'), 10),
  fixtures: asset('152', text('建物附属設備', 'Building fixtures'), text('内装、電気・給排水設備など', 'Fit-out, wiring and plumbing'), 10),
  machinery: asset('153', text('機械装置', 'Machinery'), text('製造や加工に使う機械', 'Machines for making things'), 10),
  vehicles: asset('154', text('車両運搬具', 'Vehicles'), text('車やバイク', 'Cars and motorcycles'), 10),
  equipment: asset('155', text('工具器具備品', 'Equipment'), text('10万円以上のパソコン、カメラ、家具など', 'A computer, camera or furniture of ¥100,000 or more'), 10),
  land: asset('156', text('土地', 'Land'), text('事業に使う土地', 'Land used by the business'), 'exempt'),
  pooledAssets: asset('157', text('一括償却資産', 'Pooled assets'), text('3年で均等に経費にする20万円未満の資産', 'Items under ¥200,000 expensed evenly over three years'), 10),
  software: asset('161', text('ソフトウェア', 'Software'), text('10万円以上の買い切りソフト', 'Software bought outright for ¥100,000 or more'), 10),
  deposits: asset('162', text('敷金・保証金', 'Rental deposits'), text('退去のときに戻ってくるお金', 'Comes back when you move out')),
  startupCosts: asset('171', text('開業費', 'Start-up costs'), text('開業前の準備にかかった費用', 'Spent getting ready to open')),
  notesPayable: liability('201', text('支払手形', 'Notes payable'), text('代金として振り出した手形', 'Notes given in payment')),
  payable: liability('202', text('買掛金', 'Payables'), text('まだ払っていない仕入代金', 'Purchases for resale not yet paid for')),
  loans: liability('203', text('借入金', 'Loans'), text('銀行などから借りたお金', 'Borrowed from a bank or another lender')),
  accrued: liability('204', text('未払金', 'Unpaid costs'), text('まだ払っていない経費', 'Expenses not yet paid')),
  card: liability('205', text('クレジットカード', 'Credit card'), text('引き落とし前のカード利用額', 'Card spending that the bank has yet to pay')),
  advances: liability('206', text('前受金', 'Advances received'), text('仕事の前に受け取ったお金', 'Received before the work is done')),
  depositsReceived: liability('207', text('預り金', 'Held for others'), text('従業員の源泉所得税など、預かっているお金', 'Such as tax withheld from wages')),
  suspenseReceived: liability('208', text('仮受金', 'Unsorted receipts'), text('内容がまだ分からない入金', 'Money in that is not yet sorted')),
  badDebtReserve: liability('209', text('貸倒引当金', 'Bad-debt reserve'), text('回収できない売掛金への備え', 'Set aside for sales that may go unpaid')),
  capital: equity('301', text('元入金', "Owner's capital"), text('年のはじめの資産から負債を引いた額', 'Assets less liabilities at the start of the year')),
  ownerFunds: equity('302', text('事業主借', 'Paid in by owner'), text('個人のお金で払ったとき、個人のお金を入れたとき', 'Private money put in or spent for the business')),
  ownerDrawings: equity('303', text('事業主貸', 'Taken out by owner'), text('生活費、所得税、年金など個人のための支出', 'Living costs, income tax, pension and other private spending')),
  withheldTax: equity('304', text('源泉徴収税額', 'Tax withheld'), text('報酬から天引きされた所得税。確定申告で精算します', 'Income tax taken from a fee. The return settles it')),
  sales: revenue('401', text('売上高', 'Sales'), text('仕事の報酬や商品の販売代金', 'Fees for work and the price of goods sold'), 10),
  salesReturns: revenue('402', text('売上値引・返品', 'Sales returns'), text('売上の値引きや返品', 'Discounts and returns on sales'), 10),
  ownUse: revenue('403', text('家事消費', 'Goods for own use'), text('商品を自分や家族で使った分', 'Stock that you or your family used'), 10),
  otherIncome: revenue('404', text('雑収入', 'Other income'), text('補助金など、売上以外の事業の収入', 'Business income other than sales, such as a grant'), 10),
  reserveReleased: revenue('411', text('貸倒引当金戻入', 'Reserve released'), text('前年に積んだ貸倒引当金の取り崩し', "Last year's bad-debt reserve, taken back")),
  purchases: expense('501', text('仕入高', 'Purchases'), text('売るための商品や材料', 'Goods and materials to be sold'), 10),
  purchaseReturns: expense('502', text('仕入値引・返品', 'Purchase returns'), text('仕入の値引きや返品', 'Discounts and returns on purchases'), 10),
  openingStock: expense('503', text('期首商品棚卸高', 'Opening stock'), text('前年から持ち越した在庫', 'Stock brought in from last year')),
  closingStock: expense('504', text('期末商品棚卸高', 'Closing stock'), text('翌年へ持ち越す在庫', 'Stock carried into next year')),
  taxes: expense('511', text('租税公課', 'Taxes and dues'), text('個人事業税、消費税、印紙代など。所得税と住民税は含みません', 'Enterprise tax, consumption tax and stamps, but not income or resident tax')),
  packing: expense('512', text('荷造運賃', 'Packing and freight'), text('梱包材や商品の送料', 'Packaging and shipping goods'), 10),
  utilities: expense('513', text('水道光熱費', 'Utilities'), text('電気、ガス、水道', 'Electricity, gas and water'), 10),
  travel: expense('514', text('旅費交通費', 'Travel'), text('電車、バス、タクシー、出張の宿泊', 'Trains, buses, taxis and hotels on work trips'), 10),
  communication: expense('515', text('通信費', 'Communication'), text('電話、インターネット、切手、サーバー', 'Phone, internet, postage and servers'), 10),
  advertising: expense('516', text('広告宣伝費', 'Advertising'), text('広告、名刺、チラシ', 'Ads, business cards and flyers'), 10),
  entertainment: expense('517', text('接待交際費', 'Entertainment'), text('取引先との会食や贈り物', 'Meals with clients, and gifts'), 10),
  insurance: expense('518', text('損害保険料', 'Insurance'), text('事業用の火災保険や自動車保険', 'Fire and vehicle insurance for the business'), 'exempt'),
  repairs: expense('519', text('修繕費', 'Repairs'), text('設備や備品の修理', 'Mending premises and equipment'), 10),
  supplies: expense('520', text('消耗品費', 'Supplies'), text('文房具や10万円未満の備品', 'Stationery, and equipment under ¥100,000'), 10),
  depreciation: expense('521', text('減価償却費', 'Depreciation'), text('固定資産の代金のうち今年の経費になる分', "This year's share of a fixed asset's cost")),
  welfare: expense('522', text('福利厚生費', 'Staff welfare'), text('従業員の健康診断や慰労。事業主本人の分は含みません', 'Health checks and treats for staff, not for you'), 10),
  wages: expense('523', text('給料賃金', 'Wages'), text('家族以外の従業員への給料', 'Pay to staff outside your family')),
  outsourcing: expense('524', text('外注工賃', 'Subcontracting'), text('外部の人に頼んだ仕事の代金', 'Work that others did for you'), 10),
  interest: expense('525', text('利子割引料', 'Interest'), text('事業の借入金の利息', 'Interest on business loans'), 'exempt'),
  rent: expense('526', text('地代家賃', 'Rent'), text('事務所、店舗、駐車場、仕事に使う自宅の賃料', 'An office, shop, parking space or the home that you work in'), 10),
  badDebts: expense('527', text('貸倒金', 'Bad debts'), text('回収できなくなった売掛金', 'Sales that will never be paid'), 10),
  fees: expense('531', text('支払手数料', 'Fees and charges'), text('振込手数料、決済手数料、専門家への報酬', 'Bank charges, payment fees and advisers'), 10),
  books: expense('532', text('新聞図書費', 'Books and news'), text('仕事のための本、雑誌、新聞', 'Books, magazines and newspapers for work'), 10),
  meetings: expense('533', text('会議費', 'Meetings'), text('打ち合わせの飲食や会議室', 'Rooms and refreshments for meetings'), 10),
  vehicleCosts: expense('534', text('車両費', 'Vehicle costs'), text('ガソリン代、車検、洗車', 'Fuel, inspection and cleaning'), 10),
  training: expense('535', text('研修費', 'Training'), text('仕事のための講座やセミナー', 'Courses and seminars for work'), 10),
  lease: expense('536', text('リース料', 'Leases'), text('機器や車のリース、レンタル', 'Leased or hired equipment'), 10),
  assetRetirement: expense('537', text('固定資産除却損', 'Assets scrapped'), text('廃棄した固定資産に残っていた価額', 'The value left in an asset that you scrapped')),
  misc: expense('540', text('雑費', 'Miscellaneous'), text('どの科目にも当てはまらない少額の経費', 'Small costs that fit nowhere else'), 10),
  familyWages: expense('551', text('専従者給与', 'Family wages'), text('届け出た家族従業員への給料（青色申告）', 'Notified pay to family workers, on a blue return')),
  familyDeduction: expense('552', text('専従者控除', 'Family worker deduction'), text('家族従業員について決算で自動計算される控除（白色申告）', 'Worked out at year end for family workers, on a white return')),
  reserveAdded: expense('553', text('貸倒引当金繰入', 'Reserve added'), text('年末の売掛金に対して積む貸倒引当金', "Set aside against the year's closing receivables")),
};
export type BuiltInId = keyof typeof BUILT_IN_ACCOUNTS;

export function isBuiltIn(id: string): id is BuiltInId {
  return Object.hasOwn(BUILT_IN_ACCOUNTS, id);
}
