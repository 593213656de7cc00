import type {StatementType} from '@choba/core/imports/statementFile';

/**
 * What a heading says of its column; the first match wins. The patterns see `headingKey`, which
 * has no hiragana, so 引出 stands for お引出し and お引き出し too, and 預金額 for お預かり金額.
 */
// prettier-ignore
const MEANINGS = [
  ['payee', /^利用(店名|先)(?!.*(コード|番号)$)/],
  ['foreignAmount', /(海外|外貨|現地|(?<!取引)通貨|変換前).*額|^外貨$|(foreign|local|original).*amount|overseas$/],
  ['ignored', /ポイント|レート|繰越|調整|支店|取扱店|取引店$|店番|連絡先|利用者|会員|家族|小切手|他店券|資金化|割引前|コード$|rate$/],
  ['ignored', /^金融機関名$|^(レコード|残高|口座番号)区分$|^(口座|預金)種[別目]$/],
  ['useDate', /^(カード)?(利用|取引)(年月日|日)|^trans(action)?date/],
  ['date', /^(取扱|操作|勘定|入出金|入払|購入|決済|注文|発生|売上|異動)?(年?月日|日付|日時|日)(時刻)?$|^date(time)?$/],
  ['otherDate', /(日|日付|日時)$|date|^(created|completed)(on|at)?$/],
  ['balance', /(残高|残額|現在高|残金)(金?額)?$|balance(?!impact|trans)/],
  ['id', /^(取引|決済|.*明細|.*transaction)?id$|^(取引|決済)番号$/],
  ['ignored', /^.{0,5}番号$|^no$|[^a-z]id$/],
  ['direction', /^(入払|入出金?|受払|出入金?|収支)(区分|種別)$|^direction$/],
  ['signedAmount', /^(入出金|入払|受払|収支|増減|入金(利用|出金)|正味)(金?額)?$|^純額$|^net$/],
  ['difference', /^差額$/],
  ['price', /^(カード|新規|今回|ショッピング|キャッシング)?(利用|購入|注文|売上|買上|使用)(金?額|代金|料金)|^運賃$/],
  ['moneyIn', /^(金額)?(入金|預入?|受入|受取|収入|チャージ|返金)(金?額|高)?$|^(amount)?(deposits?|credits?|moneyin|paidin|income|incoming|inflow|cr)(amount)?$/],
  ['moneyOut', /^(金額)?(出金|引出|払出|支出)(金?額|高)?$|^(amount)?(withdrawals?|debits?|moneyout|paidout|expense|outgoing|outflow|dr)(amount)?$/],
  ['paid', /^(支払|引落)(金?額|高)?$/],
  ['paidBack', /^払戻(金?額|高)?$/],
  ['billed', /(請求|支払)(予定)?(金|総)?額/],
  ['amount', /^(取引(通貨)?|異動|決済|振替|合計|税込|円換算|円貨|確定)?金?額$|^(決済|取引)?(合計|総額)$|^gross$|^(transaction|billing)?amount(jpy)?$/],
  ['transfer', /^振替$/],
  ['currency', /^(口座)?通貨$|^currency$/],
  ['currencyOfNext', /^(取引|利用)通貨$/],
  ['status', /ステータス|^(取引|決済|確定|処理)?(状態|状況|結果)$|^残高影響$|^status$|^state$|^balanceimpact$/],
  ['account', /^(照会口座|口座名?)$/],
  ['householdAccount', /^保有金融機関$/],
  ['fromAccount', /^支払元$/],
  ['toAccount', /^入金先$/],
  ['method', /^(取引|支払|決済)(方法|手段)$|method$/],
  ['plan', /支払(区分|種別|形態)|回数|何回目/],
  ['kind', /(区分|種別|種類|タイプ|type)$|^(取引名?|方法|処理)$/],
  ['payee', /店|利用先|取引先|支払先|振込先|場所|箇所|駅|会社名|事業者|相手|依頼人|振込人|送金人|受取人|merchant|payee(?!account)|businessname/],
  ['name', /^名前$|^name$/],
  ['detail', /摘要|適用|内容|詳細|明細$|商品|品目|品名|件名|説明|description|details|particulars/],
  ['memo', /メモ|備考|コメント|参考情報|memo|notes?$|remarks/],
  ['fee', /(手数料|利息|諸費用)(金?額|等)?$|interest|fees?(amount)?$/],
  ['discount', /(割引|値引)(金?額)?$/],
] as const;

/** `words` is a column of text, and `unplaced` one of amounts, whose heading says nothing that we know. */
export type Meaning =
  (typeof MEANINGS)[number][0] | 'datePart' | 'utcDate' | 'words' | 'unplaced' | 'unknown';

/** At a bank 支払 and 払戻 are both withdrawals. On a card they are this month's bill and a refund. */
const BY_TYPE: Partial<Record<Meaning, Record<StatementType, Meaning>>> = {
  paid: {bank: 'moneyOut', card: 'billed', emoney: 'moneyOut'},
  paidBack: {bank: 'moneyOut', card: 'moneyIn', emoney: 'moneyIn'},
  difference: {bank: 'signedAmount', card: 'amount', emoney: 'signedAmount'},
  // On a card's statement 残高 is what is left to pay of one purchase.
  balance: {bank: 'balance', card: 'ignored', emoney: 'balance'},
};

/** The meaning of each column, from the left. */
export type Meanings = readonly Meaning[];

/** A heading without honorifics, okurigana, punctuation, and brackets that hold only a remark. */
export function headingKey(heading: string): string {
  return heading
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((?!([年月日]|[入出]金)\))[^()]*\)/g, '')
    .replace(/[ぁ-ゖ御]|\P{L}/gu, '')
    .replace(/円$/, '');
}

export function meaningOf(heading: string, type: StatementType): Meaning {
  if (/[(（](usd|eur|gbp|aud|米?ドル|ユーロ)[)）]/i.test(heading)) {
    return 'foreignAmount';
  }
  const key = headingKey(heading);
  const meaning = MEANINGS.find(([, words]) => words.test(key))?.[0] ?? 'unknown';
  if (/date$/i.test(meaning) && /\(utc\)/i.test(heading)) {
    return 'utcDate';
  }
  return BY_TYPE[meaning]?.[type] ?? meaning;
}

/** Marks a date spread over 年, 月 and 日. Of two such dates, the bare one is the day of download. */
export function withDateParts(meanings: Meanings, headings: readonly string[]): Meanings {
  const keys = headings.map(headingKey);
  const months = [...keys.entries()].filter(
    ([index, key]) => key.endsWith('月') && keys[index + 1] === key.replace(/月$/, '日'),
  );
  const [month, key] = months.find(([, name]) => name !== '月') ?? months[0] ?? [];
  if (month === undefined || (key === '月' && meanings.includes('useDate'))) {
    return meanings;
  }
  const first = keys[month - 1]?.endsWith('年') ? month - 1 : month;
  return meanings.map((meaning, index) =>
    index >= first && index <= month + 1 ? 'datePart' : meaning,
  );
}

export function hasAny(meanings: Meanings, ...wanted: Meaning[]): boolean {
  return wanted.some(meaning => meanings.includes(meaning));
}

export function hasMoney(meanings: Meanings): boolean {
  return hasAny(meanings, 'moneyIn', 'moneyOut', 'signedAmount', 'price', 'amount', 'billed');
}
