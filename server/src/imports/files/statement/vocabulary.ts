import type {StatementRow, StatementType} from '@choba/core/imports/statementFile';
import {inUsualWidth} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import {yenIn} from '../cells';

/** 1 for money in, −1 for money out, 0 for not known. */
export type Direction = number;

/** ﾗｸﾃﾝｶ-ﾄﾞ and ラクテンカ－ト゛ become ラクテンカード. The patterns below expect this form. */
export function readable(cell: string): string {
  const words = inUsualWidth(cell)
    .replace(/(?<=[ァ-ヲヴ])[-−‐―]/g, 'ー')
    .replace(/\s+/g, ' ');
  return fitWords(words, 200);
}

const REVERSAL = /取り?消|キャンセル|返品|返金|払い?戻|refund|reversal/i;
const MONEY_IN =
  /(?<![借購])入金|預け?入|預か?り|受け?入|受け?取|チャージ(?![ァ-ヶ])|^(オート|販売)$|売上金|(さん|様)から|収入|給与|給料|利息|還元|獲得|付与|キャッシュバック|ダウンロード|income|deposit|top.?up|received|^(credit|cr|in)$/i;
const MONEY_OUT =
  /出金|支払|払い?出|引き?出|引き?落|口座振替|デビット|支出|利用|購入|買い?物|決済|物販|運賃|乗車|[入出]場|バス|改札|精算|送金(?!.?受)|送った|手数料|請求書払|アップロード|^(鉄道|電車|交通|ショッピング|自販機)$|payment|withdraw|purchase|expense|sent|^(debit|dr|out)$/i;
const BANK_SHORTHAND = new Map([
  ['入', 1],
  ['出', -1],
  ['払', -1],
]);

export function directionOf(words: string, type: StatementType): Direction {
  if (type === 'card') {
    return REVERSAL.test(words) || /^(入金|チャージ)$/.test(words) ? 1 : 0;
  }
  // At a bank 払戻 is a withdrawal. On a transit card 入 and 出 are the ticket gates.
  const banking = type === 'bank' && (/払い?戻/.test(words) ? -1 : BANK_SHORTHAND.get(words));
  if (banking) {
    return banking;
  }
  if (REVERSAL.test(words)) {
    return /チャージ|入金/.test(words) ? -1 : 1;
  }
  // Words of both kinds, as in 入金手数料, settle nothing.
  return Number(MONEY_IN.test(words)) - Number(MONEY_OUT.test(words));
}

/** As a card line's whole remark or status. */
export const REFUND_MARK = /^(返品|返金)分?$/;

/** The amounts under a title such as ■ご利用キャンセルなど are refunds, though printed with no minus. */
export const SUBTITLE = /^[■◆●【<≪《]/;

/** Leaves no doubt, whereas a word such as 送金 is used for both directions. */
export const PLAIN_DIRECTION = /^([入出]金?|支払い?|チャージ|in|out|cr|dr)$/i;

/** Adds nothing to a payee's name. */
export const PLAIN_PAYMENT = /^(お?支払い?|ご?利用|決済|購入|payment)$/i;

/** Marks a total on a line that has no date. */
export const TOTAL_WORD =
  /合 ?計|小 ?計|総 ?計|総額|(?<![時会設])計(\P{L}|$)|繰越|残高|請求金?額|支払い?金?額|件数|total|balance|^sum\b/iu;

/** Marks a total even beside a date, being the whole of its cell. */
export const TOTAL_LABEL =
  /^[【<(]?([\d年月日分 ]*(総?合|[小累月日]) ?計|(今回|当月)?ご?(請求|利用)(金?額)?合計(金?額)?|(sub)?total)[】>)]?$/i;

/** A balance that is printed like a transaction. */
export const BALANCE_LABEL =
  /^[【<(]?(([前次翌].{0,3})?繰り?越し?(残高|金)?|([前期月].{1,2}|開始|最終|現在)?残高|((opening|closing|beginning|ending|previous) )?balance( \w+ forward)?)[】>)]?$/i;

/** Among totals: a balance, or the tax within a bill. */
export const NO_SUM = /繰|残高|balance|税|うち|内/i;

export const BILL_TOTAL = /^(今[回月]|当月)?の?[おご]?(請求|支払い?)(合計|総)?金?額/;

/** On a card's undated line: tax or a fee within another amount, or one holder's subtotal. */
export const CARD_BREAKDOWN =
  /^\P{L}*(うち|内(訳|消費税|税|.{0,6}手数料))|%.*消費税|消費税.*対象|様(\P{L}|$)|(本人|家族).*分\P{L}*$/u;

/** What an issuer itself charges or gives, and so may list with no day of use. */
export const ISSUER_ITEM = /手数料|会費|利息|損害金|割引|値引|還元|充当|キャッシュバック/;

export const CARD_BILL =
  /^\P{L}*前[回月]分?.{0,4}(振替|支払|引き?落|入金|請求)|^お?(口座振替|(自動)?引き?落と?し?|振込み?)(による|での?| )?[おご]?(支払い?|入金|返済)$|^ご?(口座振替|自動引き?落と?し?|返済|入金)(金?額)?$|(支払い?|入金)ありがとう|弁済金|リボ.{0,6}(支払い?金?額|元金)|payment.{0,12}thank|payment received/iu;

export const NOT_COMPLETED =
  /失敗|拒否|否[認決]|不[可能成承]|未成立|無効|中止|期限切れ|エラー|取り?消|キャンセル|差し?戻|reverted|failed|declined|denied|rejected|expired|cancel|^(備考|メモ|memo)$/i;

export const PENDING = /^[(（【]?(未確定|速報|仮売上|確定前|処理中|保留中?|pending)(?![ぁ-ヶa-z])/i;

/** Only holds an amount. The payment follows on a line of its own. */
export const AUTHORISATION = /^((general|void of) authori[sz]ation|一般の?(承認|オーソリ.*))$/i;

export function isYen(currency: string): boolean {
  return currency === '' || /jpy|円/i.test(currency.normalize('NFKC'));
}

export function movesOnlyPoints(description: string, funding: string): boolean {
  return (
    /ポイント.{0,6}(獲得|付与|進呈|失効|期限切れ|取消|運用|ダウンロード)|points.{0,12}(earned|expired)/i.test(
      description,
    ) && !/残高|マネー|balance/i.test(funding)
  );
}

/** Reads a cell of 支払区分 or 支払回数. Some issuers cut リボ and ボーナス to one letter. */
export function isInstalment(plan: string): boolean {
  return /分割|リボ|ボーナス|^[リボ]$/.test(plan) || countsPayments(plan);
}

export function countsPayments(plan: string): boolean {
  return Number(/^\d\d?(?=$|回|\/)/.exec(plan)?.[0]) > 1;
}

/** Reads a cell such as `ポイント (73円), クレジット VISA 1234 (257円)`. */
export function fundingOf(
  funding: string,
  description: string,
  movedYen: number,
): Pick<StatementRow, 'fundedBy' | 'pointsYen'> {
  // Beside a top-up the cell names where the money came from, and the balance does move.
  if (!funding || (movedYen > 0 && !REVERSAL.test(description))) {
    return {fundedBy: null};
  }
  const pointsYen = yenIn(
    /(?:ポイント|points?) ?\(([\d,]+) ?(?:円|yen)\)/i.exec(funding)?.[1] ?? '',
  );
  const fundedBy = FUNDING_WORDS.find(([, words]) => words.test(funding))?.[0] ?? null;
  return pointsYen && fundedBy !== 'points' ? {fundedBy, pointsYen} : {fundedBy};
}

const FUNDING_WORDS: [StatementRow['fundedBy'], RegExp][] = [
  [null, /残高|マネー|プリペイド|balance/i],
  ['bank', /銀行|口座|デビット|bank|debit/i],
  ['card', /クレジット|カード|あと払い|credit|visa|master|jcb|amex/i],
  ['points', /ポイント|point/i],
];
