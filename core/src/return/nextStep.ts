import {type Finding, isBlocking} from '../finding';
import type {Place} from '../place';
import {awaitsFiler} from '../tax/consumption/findings/blockers';
import type {ConsumptionTax} from '../tax/consumption/prepare';
import {type Text, text} from '../text';
import type {PreparedReturn} from './prepare';
import type {Section} from './sections';
import type {WorkedReturn} from './worked';

/** The one thing to do now, worded for a button. */
export type NextStep = {label: Text; place: Place};

const step = (ja: string, en: string, place: Place): NextStep => ({label: text(ja, en), place});

function sectionStep({id}: Section, begun: boolean): NextStep {
  const place: Place = {at: 'wizard', step: id};
  if (id === 'details') {
    return step('住所や口座を入力する', 'Enter your details', place);
  }
  if (id === 'myNumbers') {
    return step('マイナンバーを入力する', 'Enter your My Number', place);
  }
  return begun
    ? step('質問の続きに答える', 'Continue the questions', place)
    : step('質問に答える', 'Answer the questions', place);
}

/** Null when there is nothing to do: a forecast that is up to date, or a case that Choba cannot file. */
export function nextStepOf(
  {profile, record, computed, entriesToReview}: WorkedReturn,
  sections: readonly Section[],
  findings: readonly Finding[],
): NextStep | null {
  if (profile.locked || record.filedOn) {
    return step('提出した申告を見る', 'See your filing', {at: 'filing'});
  }
  if (entriesToReview > 0) {
    return step('未確認の仕訳を確認する', 'Review your entries', {at: 'review'});
  }
  const blockers = findings.filter(isBlocking);
  if (!computed.forecast && blockers.some(({fix}) => fix?.at === 'yearEnd')) {
    return step('決算を進める', 'Close your books', {at: 'yearEnd'});
  }
  // The Deductions tab can import the slip, which then answers many of the questions.
  if (!computed.forecast && blockers.some(({id}) => id === 'missing:employed')) {
    return step('源泉徴収票を追加する', 'Add your withholding slip', {at: 'deductions'});
  }
  const unfinished = sections.find(section => section.left > 0);
  if (unfinished) {
    return sectionStep(unfinished, Object.keys(record.answers).length > 0);
  }
  if (blockers.length === 0) {
    return step('提出へ進む', 'Go on to filing', {at: 'filing'});
  }
  const fix = computed.forecast ? undefined : blockers.find(finding => finding.fix)?.fix;
  return fix ? step('提出できない理由を見る', 'See what stops filing', fix) : null;
}

/** Many who are liable for consumption tax don't know it, so its questions come before filing. */
export function nextOfBothTaxes(
  {ready, profile, record, next}: PreparedReturn,
  {findings, presumedLiable}: ConsumptionTax,
): NextStep | null {
  const place: Place = {at: 'consumptionTax'};
  if (!ready || profile.locked || !findings.some(awaitsFiler)) {
    return next;
  }
  if (presumedLiable) {
    return step('消費税の申告を仕上げる', 'Finish your consumption tax', place);
  }
  return record.filedOn
    ? next
    : step('消費税の申告が必要か確認する', 'Check for consumption tax', place);
}
