/** What an amount is, going by the words beside it. */
export type Role =
  | 'total'
  /** A fare, a fee or just "amount": the total of a slip that lists nothing else. */
  | 'charge'
  | 'payment'
  | 'subtotal'
  /** The amount that a rate applies to, with or without the tax. */
  | 'taxable'
  | 'beforeTax'
  | 'tax'
  | 'withheld'
  | 'discount'
  | 'tendered'
  | 'change'
  /** A balance, points or a code. */
  | 'unrelated'
  /** An item, or a label that could not be read. */
  | 'plain';

/**
 * The first match wins. A label may have lost its kana and any one kanji, so the patterns take
 * fragments, and the look-alikes that the recogniser gives for 預 and 釣.
 */
const ROLES: [Role, RegExp][] = [
  ['withheld', /源泉(?!.*(後|対象))/],
  ['unrelated', /残|(入金|チャージ)[前後]|繰越|前回|前月|累計|獲得|付与|可能|上限|balance/i],
  // A member's purchases so far, and the cost of treatment before insurance.
  ['unrelated', /(年間|今年|年度|今月).{0,3}(買|購入)|総医療費|医療費総額|保険合計/],
  ['discount', /(ポイント|point).{0,2}(利用|値引|充当|支払)/i],
  [
    'unrelated',
    /ポイント|point|番号|通番|コード|端末|伝票|担当|会員|電話|回数|区分|単価$|[点人個客]数\P{L}*$|数量$/iu,
  ],
  ['unrelated', /^\P{L}*(TEL|FAX|ATC|AID|ARC|No)|レジ\P{L}*$|[〒丁区市町]\P{L}*$|丁目/u],
  ['change', /釣|つり|ツリ|金戋|^.{0,2}[的豹約钩钧鈎勺銭].?$|change/i],
  ['tendered', /預|あずか|投入|^.?[頂顶硕顷項].{0,2}$|tender/i],
  ['discount', /(値引|割引|[直植]引|^引|クーポン|還元|免税(額|客|$))(?!.*[後前])|discount/i],
  ['beforeTax', /税抜|税別|本体|外税.*(対|象)|(対|象).*外税\)|excl/i],
  ['tax', /(対|象).*(消費税|[内外]税|税額)[等額]*[^)]?$/],
  [
    'taxable',
    /対象|タイショウ|[%税]対|[%税].?象|課税|%.{0,3}(税込|小計|合計|商品|買上)|(税込|小計).{0,3}%[^)]*$/,
  ],
  ['unrelated', /(ガソリン|軽油|揮発油|石油|入湯|宿泊|印紙).{0,2}税/],
  ['tax', /^(?!.*(込|含|incl))(?!.{0,2}合計.*[税%]\))(.*(税|消費|tax))/i],
  ['tax', /^\(?[内外]\d+%$|ゼイ|^\(?tax/i],
  ['subtotal', /小[計言十]|^\P{L}*小\P{L}*$|商品(代金|合?計)|明細計|sub-?total/iu],
  [
    'total',
    /合.?[計言十]|^\P{L}*[総お]?合\P{L}*$|^合.$|総[額計]|会計|[収請]求?(予定)?金?額|領.?金額|買い?上げ?(計|金?額|$)|total|amount(due|paid)/iu,
  ],
  [
    'payment',
    /支払|支.?$|支.?金?額|決済|現[金計]|クレ|カード|マネー|電子|交通系|信[用販計\d]?$|売上|利用額/,
  ],
  ['payment', /pay|visa|master|jcb|amex|suica|pasmo|icoca|waon|nanaco|edy|^iD|IC$|QR|cash|credit/i],
  [
    'charge',
    /金額|料金|運賃|代金|入金|チャージ|負担[金額]|[車場行用館園観泊]料|税込|金\P{L}*$|^額|計$|amount|fare/iu,
  ],
];

/** `after` is the rest of the row, where a bare amount may be marked 税込 or 也. */
export function roleOf(label: string, after: string, isNegative: boolean): Role {
  const role = ROLES.find(([, pattern]) => pattern.test(label))?.[0];
  if (isNegative && (!role || role === 'taxable' || role === 'tax')) {
    return 'discount';
  }
  return (
    role ?? (/^\s?(也|\(?(税込|消費税等?[^\d¥\t]{0,3}(\)|$)))/.test(after) ? 'charge' : 'plain')
  );
}
