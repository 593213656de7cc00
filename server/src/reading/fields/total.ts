import {groupBy, sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {amountsIn} from './amounts';
import type {Picked, Transcript} from './picked';
import {netPlusTax, valuesOf} from './sums';
import {type Candidate, totalCandidates} from './totalCandidates';

const CLEAR_LEAD = 2;
const PROVEN = 5;
const OTHER_CURRENCY =
  /\b(USD|EUR|GBP|AUD|CAD|CNY|HKD|KRW|SGD|THB|TWD)\b|(US|NT|HK)\$|[₩฿]|[$€£] ?[\d,]+\.\d\d/i;
const NEGATIVE_TOTAL = /^(合 ?計(金額)?|total)\s*([-▲△]¥?\d|¥-)/i;
const REFUND =
  /返[品金](伝票|合計|金?額)|【返[品金]】|取消伝?票|(内容|区分|種別|売上)[\s:]*(取消|返品)/;

/** A bill in another currency, or a refund, must not be booked as printed. */
function isYenSale(rows: Transcript): boolean {
  const has = (pattern: RegExp) => rows.some(row => pattern.test(row));
  // Among yen signs, a lone $ is one of them misread.
  const isForeign = has(OTHER_CURRENCY) || (has(/[$€£] ?\d/) && !has(/[¥円]/));
  return !isForeign && !has(NEGATIVE_TOTAL) && !has(REFUND);
}

/**
 * The figure with the most weight. It is sure when nothing rivals or contradicts it, and either the
 * paper gives it twice or every pass over the paper read it alike.
 */
export function pickTotal(transcripts: readonly Transcript[]): Picked<number> {
  const passes = transcripts.map(totalCandidates);
  const scoreOf = (same: Candidate[] = []) => sumBy(same, ({score}) => score) / passes.length;
  const [best, rival] = sortBy(
    groupBy(passes.flat(), ({yen}) => yen).values(),
    same => -scoreOf(same),
  );
  if (!best?.[0]) {
    return {value: null, sure: false};
  }
  const [score, rivalScore] = [scoreOf(best), scoreOf(rival)];
  const leads = score - rivalScore >= CLEAR_LEAD || (score >= 1 && rivalScore <= score / 3);
  const sound = best.filter(({isContradicted}) => !isContradicted);
  const isProven = score >= PROVEN && sound.some(({witnesses}) => witnesses > 1);
  const isUnanimous =
    passes.length > 1 &&
    sound.length === passes.length &&
    sound.some(({isWhole, witnesses}) => isWhole || witnesses > 1);
  const sure = isYenSale(transcripts[0] ?? []) && leads && (isProven || isUnanimous);
  return {value: best[0].yen, sure};
}

/** An invoice asks for its total less the income tax withheld. The books need both. */
export function addBackWithholding(
  rows: Transcript,
  pickedYen: number | null,
): {total: number | null; withheldTaxYen: number | null} {
  const amounts = amountsIn(rows);
  const withheld = valuesOf(amounts, 'withheld').find(yen => yen > 0 && yen < (pickedYen ?? 0) / 3);
  if (!pickedYen || !withheld) {
    return {total: pickedYen, withheldTaxYen: null};
  }
  const grosses = [...amounts.map(({yen}) => yen), ...netPlusTax(amounts).map(sum => sum.grossYen)];
  const total = grosses.includes(pickedYen + withheld) ? pickedYen + withheld : pickedYen;
  return {total, withheldTaxYen: withheld};
}
