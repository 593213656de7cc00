import type {BuiltInId} from '../books/builtInAccounts';
import type {StatementType} from './statementFile';
import type {TaxRate} from '../records/entry';
import {type Text, text} from '../text';
import type {Direction, Movement, Transaction} from './transaction';
import {CARD_BILL, CASH_MOVE, OWN_TRANSFER, TOP_UP} from './transfers';
import {wordingPattern as says} from './wording';

/** What a line was for, where its wording says so. That counts for more than who was paid. */
export type Purpose = {
  pattern: RegExp;
  unless?: RegExp;
  direction?: Direction;
  via?: StatementType;
  movement: Movement;
  /** Absent for private money, whose account follows its direction. */
  accountId?: BuiltInId;
  taxRate?: TaxRate;
  unsure?: true;
  /** Lines are alike whatever else they say, such as the stations of a fare. */
  anyPayee?: true;
  reason: Text;
};

const DEBIT_CARD = /デビット|debit/;
const cost = (accountId: BuiltInId) =>
  ({direction: 'out', movement: 'purchase', accountId}) as const;
const PRIVATE_OUT = {direction: 'out', movement: 'private'} as const;
const PRIVATE_IN = {direction: 'in', movement: 'private'} as const;
const OTHER_INCOME = {
  direction: 'in',
  movement: 'sale',
  accountId: 'otherIncome',
  taxRate: 'outOfScope',
} as const;

/** The first that fits applies. The owner's own taxes are no expense: 所得税法 第45条. */
// prettier-ignore
export const PURPOSES: readonly Purpose[] = [
  {
    ...cost('interest'), unsure: true,
    pattern: says(/(分割|リボ)(払い?)? ?手数料|支払利息|(借入|融資|貸越)金?利息/),
    reason: text('利息です。事業のための借入や買い物の分だけが経費です', 'Interest. It is an expense only on what you borrowed for the business'),
  },
  {
    ...cost('fees'), anyPayee: true,
    pattern: says(/(振込|フリコミ|送金|atm|時間外|出金|引出) ?(利用)?(手数料|テスウリョウ|料金)|^料金$/),
    reason: text('銀行の手数料です', 'A bank charge'),
  },
  {
    ...cost('fees'),
    pattern: says(/手数料|テスウリョウ|カード ?(年会費|ネンカイヒ)|^年会費/),
    reason: text('手数料やカードの年会費です', "A fee or a card's annual charge"),
  },
  {
    ...cost('taxes'),
    pattern: says(/消費税|ショウヒゼイ|事業税|ジギョウゼイ|印紙|償却資産/),
    reason: text('消費税、個人事業税、印紙代は経費になります', 'Consumption tax, enterprise tax and revenue stamps are expenses'),
  },
  {
    direction: 'out', movement: 'other', accountId: 'depositsReceived', unsure: true,
    pattern: says(/源泉所得税|ゲンセンショトク/),
    reason: text('給料や報酬から預かった源泉所得税の納付のようです', "It looks like tax that you withheld from someone's pay"),
  },
  {
    ...PRIVATE_OUT,
    pattern: says(/所得税|ショトクゼイ|予定納税|ヨテイノウゼイ|民税|ミンゼイ|延滞税|加算税|反則金/),
    reason: text('所得税や住民税は経費になりません', 'Your income tax and resident tax are not expenses'),
  },
  {
    ...PRIVATE_OUT,
    pattern: says(/小規模企業|ショウキボ|\bideco|確定拠出|カクテイキョシュツ/),
    reason: text('経費ではなく、小規模企業共済等掛金控除の対象です', 'Not an expense. It counts towards the mutual aid and iDeCo deduction'),
  },
  {
    ...PRIVATE_OUT,
    pattern: says(/生命(?!ビル)|セイメイ|個人年金|アフラック|メットライフ|民共済|ミンキョウサイ|こくみん共済|地震保険/),
    reason: text('個人の保険料は経費ではなく、保険料控除の対象です', 'Personal insurance is not an expense. It may count towards a deduction'),
  },
  {
    ...PRIVATE_OUT,
    pattern: says(/年金|ネンキン|健康保険|ケンコウホケン|国保|コクホ|健保|ケンポ|介護保険|カイゴホケン|後期高齢/),
    reason: text('年金や健康保険料は経費ではなく、社会保険料控除の対象です', 'Pension and health premiums are not expenses. They count towards the social insurance deduction'),
  },
  {
    ...PRIVATE_OUT,
    pattern: says(/ふるさと ?(納税|ノウゼイ|チョイス)|さとふる|ふるなび|寄[付附]|ユニセフ/),
    reason: text('寄附は経費ではなく、寄附金控除の対象です', 'A donation is not an expense. It may count towards the donation deduction'),
  },
  {
    ...PRIVATE_OUT, unsure: true,
    pattern: says(/固定資産税|コテイシサン|自動車税|ジドウシャゼイ/),
    reason: text('事業に使っている分は「租税公課」にできます', 'Any share used for the business can go to Taxes and dues'),
  },
  {
    ...PRIVATE_OUT, unsure: true,
    pattern: says(/国税|コクゼイ|税務署|ゼイムショ|地方税|チホウゼイ|[都道府県市]税|税金|ゼイキン|\beltax/),
    reason: text('税金の支払いです。消費税か個人事業税なら「租税公課」にしてください', 'A tax payment. Choose Taxes and dues if it is consumption tax or enterprise tax'),
  },
  {
    ...OTHER_INCOME,
    pattern: says(/消費税|ショウヒゼイ|補助金|ホジョキン|助成金|ジョセイキン/),
    unless: says(/加算金/),
    reason: text('事業の補助金や消費税の還付は雑収入になります', 'A business grant or a refund of consumption tax is other income'),
  },
  {
    ...PRIVATE_IN, via: 'bank', anyPayee: true,
    pattern: says(/利息|リソク|(^|受取|預金|貯金) ?利子/),
    reason: text('預金の利息は税金が引かれたあとのお金で、事業の収入に入れません', 'Bank interest is taxed at source and is not business income'),
  },
  {
    ...PRIVATE_IN,
    pattern: says(/給与|給料|賞与|キュウヨ|キュウリョウ|(^| )ショウヨ( |$)/),
    reason: text('給与は源泉徴収票から申告するので、売上に入れません', 'Salary is filed from your withholding slip, so it is not a sale'),
  },
  {
    ...PRIVATE_IN, via: 'bank',
    pattern: says(/還付|カンプ(キン| |$)|国税|コクゼイ|税務署|ゼイムショ|年金|ネンキン|手当|テアテ|配当|ハイトウ|療養費/),
    reason: text('税金の還付、年金、手当、配当は事業の収入ではありません', 'Tax refunds, pensions, benefits and dividends are not business income'),
  },
  {
    ...cost('familyWages'),
    pattern: says(/専従者|センジュウシャ/),
    reason: text('家族従業員への給料です', 'Pay to a family worker'),
  },
  {
    ...cost('wages'), via: 'bank', unsure: true,
    pattern: says(/給与|給料|賞与|キュウヨ/),
    reason: text('従業員への給料のようです。自分への支払いは経費になりません', 'It looks like pay to staff. What you pay yourself is not an expense'),
  },
  {
    movement: 'private', unsure: true,
    pattern: says(/証券(?!ビル)|證券|ショウケン|\bnisa\b|投信|積立|ツミタテ/),
    reason: text('個人の貯蓄や投資のようです', 'It looks like your own savings or investments'),
  },
  {
    movement: 'private',
    pattern: says(/(住宅|ジュウタク|カード|教育) ?ローン|キャッシング|奨学金|ショウガクキン|ガクセイシエン/),
    reason: text('個人の借入や返済です', 'Personal borrowing or its repayment'),
  },
  {
    via: 'bank', movement: 'other', accountId: 'loans', unsure: true,
    pattern: says(/金融公庫|セイサクキンユウ|セイサクコウコ|融資|借入|証書貸付/),
    reason: text('借入か返済です。返済のうち経費になるのは利息だけです', 'A loan or its repayment. Only the interest in a repayment is an expense'),
  },
  {
    ...OTHER_INCOME, unsure: true,
    pattern: says(/キャッシュバック|cash ?back|ポイント ?(還元|充当|交換)/),
    reason: text('キャッシュバックです。個人の買い物の分なら「プライベート」にしてください', 'Cashback. Mark it private if private spending earned it'),
  },
  {...TOP_UP, direction: 'in', via: 'emoney', accountId: 'cash', anyPayee: true, pattern: says(/現金|\batm\b/)},
  {...TOP_UP, direction: 'in', via: 'emoney', anyPayee: true, pattern: says(/チャージ|^(オート|入金|view|カード)( |$)/)},
  {
    ...TOP_UP, direction: 'out',
    pattern: says(
      /(?<!サー|テーブル)チャージ(?!スポット)/,
      /(モバイル|mobile|スマート|smart) ?(suica|スイカ|pasmo|パスモ|icoca|イコカ)/,
      /^((口座振替|自払|振替|出金)\d* )?(suica|pasmo|icoca|nanaco|waon|(楽天)?edy|paypay|ペイペイ|メルペイ|au ?pay|楽天キャッシュ|kyash)( apple ?(pay)?| google ?pay)?[ \d]*$/,
    ),
    unless: says(/\betc|定期|テイキ|グリーン|特急/),
  },
  {
    ...CASH_MOVE, via: 'bank', anyPayee: true,
    pattern: says(/\b(atm|cd)(?![a-z])|^(出金 |入金 )?カード( |$|出金|入金)|^現金|^お?(引き?出し?|預け?入れ?)[ \d]*$|(セブン|ローソン)(銀行|ギンコウ)|イーネット/),
    unless: says(DEBIT_CARD, /振込|フリコミ/),
  },
  {
    ...CARD_BILL, direction: 'out', via: 'bank',
    pattern: says(
      /カード|card\b|\b(jcb|amex|nicos|saison|view)\b|セゾン|ニコス|エポス|オリコ( |$)|オリエントコーポ|ジャックス/,
      /アプラス|セディナ|アメリカン ?エキスプレス|ダイナース|イオン(フィナンシャル|クレジット)|トヨタファイナンス|gpマーケティング|クレジット/,
    ),
    unless: says(DEBIT_CARD, /カード ?振込|家賃|ヤチン/),
  },
  {
    ...CARD_BILL, direction: 'in', via: 'card', anyPayee: true,
    pattern: says(/口座振替|引き?落|お支払|ご?入金|返済|\bpayment (received|thank)/),
    unless: says(/返金|返品|取消|キャンセル/),
  },
  {
    ...OWN_TRANSFER, via: 'bank',
    pattern: says(/(代表|目的別|本人)口座|(貯蓄|定期|ハイブリッド)預金|口座間|資金移動|^(お?振替|フリカエ)( 普通.*|[ \d]*)$/),
  },
  {
    ...cost('travel'), via: 'emoney', anyPayee: true,
    pattern: says(/^(入|定|入場) .* (窓?出|定|出場) |\bjr|メトロ|都営|鉄道|電鉄|地下鉄|^バス|運賃|乗車|^精算? /),
    unless: says(/物販|店$/),
    reason: text('電車やバスの運賃です', 'A train or bus fare'),
  },
  {
    movement: 'private', via: 'emoney', unsure: true,
    pattern: says(/送った|受け?取|送金|わりかん/),
    reason: text('個人どうしの送金のようです。仕事の代金なら科目を変えてください', 'It looks like money between friends. Change the account if it was for work'),
  },
];

export function purposeOf(
  wording: string,
  {direction, via}: Omit<Transaction, 'description'>,
): Purpose | undefined {
  return PURPOSES.find(
    purpose =>
      (purpose.direction ?? direction) === direction &&
      (purpose.via ?? via) === via &&
      purpose.pattern.test(wording) &&
      !purpose.unless?.test(wording),
  );
}
