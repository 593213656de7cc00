import {PHONE} from '../fields/identifiers';

export const COMPANY_FORM =
  /(株式|有限|合同|合資)会社|\([株有同]\)|(医療|[一公][般益][社財]団|宗教|学校)法人(社団)?|\b(Co\.?,? ?Ltd|Inc|LLC)\b\.?/i;
export const HONORIFIC = /\s?(御中|[様殿]|さま)$/;

/** Words that end the name of a business, or say what kind it is. */
export const TRADE =
  /鉄道|電鉄|交通|タクシー|バス|観光|ホテル|旅館|商店|書店|薬局|医院|病院|クリニック|歯科|食堂|珈琲|カフェ|寿司|ラーメン|らーめん|事務所|工房|組合|協会|[術物族念]館|[神大]社|神宮|[寺屋堂亭園軒庵家]$|cafe|coffee|hotel|shop|store|museum/i;

export const ADDRESS =
  /〒|^\P{L}*(東京都|北海道|(京都|大阪)府|\p{sc=Han}{2,3}[県鼎]).{1,8}[市区郡町村]|[市区郡町].*\d([-ー一丁条番]|$)(?!.*店$)|\d[F階]$|番地|丁目(?!.*店$)/u;

const TITLE =
  /([領鎮頭]\s?[収取]\s?[書証]|収[書証]|受領[書証]|御?[請精]\s?求\s?書|納品書|(ご?利用|お買上)?(明細書?|証明書)|レシート|receipt|invoice)(\s?\(.{1,5}\))?/gi;
const NAME_LABEL =
  /^.{0,6}(加盟店名?|店舗?名|事業者名|登録名称?|発行[者元]|会社名|merchant)\s?[:・]?/i;

/** Greetings, slogans, notices and the labels of other fields. */
export const NOT_A_NAME = new RegExp(
  [
    'ありがと|ござい|ま[すせ]|ました|です|くださ|下さ|いたし|いらっ|毎度|お[買客越待問支預釣知得]|ご[来利案請注]',
    '。|[ぁ-ヿ][!?]$|として|について|上記|但|^印|印紙|税|承認|申告|付につき|営業時間|定休|年中|募集|発売|限定|開催',
    '番号|担当|係員|責任|レジ|端末|伝票|取[引扱]|日[時付]|年月日|時刻|時間|期限|人数|テーブル|商品|品名|数量|単価|[金残越]額',
    '[合小]計|請求|対象|支払|現金|区分|部門|窓口|料金|売上|売場|控|クレジット|カード|チ[ャヤ]ージ|ポイント|クーポン|アプリ|キャンペーン|会員|乗車券|振込|口座|件名',
    'イートイン|テイクアウト|^店内|^[領収書証]{1,2}$|\\d[年月時点]|料$|¥|http|www|@|\\.(jp|com)|thank|welcome|tax.?free|master|visa|^(ATC|AID|APL|App ?Label)|\\bno$|^no\\b',
  ].join('|'),
  'i',
);

/** A line without the title, label, number or ornament that shares it with a name. */
export function tidyName(line: string): string {
  return line
    .replace(/[株梯林抹]式[会全金]\p{sc=Han}|株.会社/u, '株式会社')
    .replace(/^\D?\d{3,4}-\d{4} ?(?![\d-])/, '')
    .replace(TITLE, '')
    .replace(NAME_LABEL, '')
    .replace(
      new RegExp(
        `((?<![a-z])(TEL|FAX)(?![a-z])|電話|(適格.{0,5})?(事業者)?登録.?号|お客様|〒|T?\\d{6}|${PHONE.source}).*`,
        'i',
      ),
      '',
    )
    .replace(/(?<=[ァ-ヶ])一(?=[ァ-ヶ]|$)/g, 'ー')
    .replace(
      /^(?:(?!\([株有同]\))[^\p{L}\p{N}]|ー)+|(?:(?<!\([^()]+)\)|(?<![ぁ-ヿ])[。!?]|[^\p{L}\p{N})。!?])+$/gu,
      '',
    );
}

export function couldBeName(name: string): boolean {
  const bare = name.replace(COMPANY_FORM, '');
  const letters = bare.replace(/\P{L}/gu, '');
  return (
    letters.length >= (/^[a-zぁ-ヿ]*$/i.test(letters) && bare === name ? 3 : 2) &&
    letters.length >= bare.replace(/\s/g, '').length * 0.4 &&
    name.length <= 40 &&
    !HONORIFIC.test(name) &&
    !/^カード会社/.test(name) &&
    (bare !== name
      ? !/ま[すせ]|です|振込/.test(name)
      : !NOT_A_NAME.test(name) && !ADDRESS.test(name))
  );
}
