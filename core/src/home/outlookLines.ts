import {yearOf} from '../dates';
import {shortDate} from '../dateWords';
import type {Figure} from '../figure';
import type {Place} from '../place';
import type {PreparedReturn} from '../return/prepare';
import {payableOf} from '../tax/consumption/outline';
import type {ConsumptionTax} from '../tax/consumption/prepare';
import {METHOD_NAMES} from '../tax/consumption/rules';
import {type Text, text} from '../text';

/** A figure beside the income tax. */
export type OutlookLine = {
  id: 'consumptionTax' | 'residentTax' | 'hometown';
  label: Text;
  note?: Text;
  /** Absent while it is not known. */
  figure?: Figure;
  /** Where it leads, if not to the figure's working. */
  place?: Place;
};

export function consumptionLine(prepared: PreparedReturn, tax: ConsumptionTax): OutlookLine | null {
  const {hasEntries, profile} = prepared;
  const line: OutlookLine = {
    id: 'consumptionTax',
    label: text('消費税', 'Consumption tax'),
    place: {at: 'consumptionTax'},
  };
  if (!tax.presumedLiable) {
    const worthChecking =
      profile.mode === 'business' &&
      tax.liability.status === 'unknown' &&
      hasEntries &&
      !profile.locked;
    const note = text('申告が必要かどうかを確認する', 'Check whether you must file it');
    return worthChecking ? {...line, note} : null;
  }
  if (!tax.chosen) {
    const note = tax.steps.some(step => step.answer === undefined)
      ? text('質問に答えると計算できます', 'Answer its questions to see it')
      : text('帳場では計算できません', 'Choba cannot work it out');
    return {...line, note};
  }
  const figure = payableOf(tax.chosen);
  if (!hasEntries && figure.amountYen === 0) {
    return {...line, note: text('売上を記録すると表示します', 'Shown once you record a sale')};
  }
  const method = METHOD_NAMES[tax.chosen.method];
  const due = shortDate(tax.deadline);
  const note = tax.filing
    ? text(`${method.ja}・期限 ${due.ja}`, `${method.en}, due ${due.en}`)
    : text(`${method.ja}での見込み`, `${method.en}, estimate`);
  return {...line, label: figure.label, note, figure};
}

/** A gift counts for the year in which it is made, so a year that has ended has no room left. */
function hometownLine({computed, taxYear, today}: PreparedReturn): OutlookLine {
  const {ceiling, roomLeft} = computed.residentTax.hometown;
  if (yearOf(today) <= taxYear) {
    return {
      id: 'hometown',
      label: text('ふるさと納税の残り枠', 'Room left for hometown donations'),
      note: text('ここまでの所得での目安', 'Estimated on your income so far'),
      figure: roomLeft,
    };
  }
  return {
    id: 'hometown',
    label: text('ふるさと納税の上限', 'Hometown donation limit'),
    note: text(`${taxYear}年中にした寄附の目安`, `For gifts made in ${taxYear}`),
    figure: ceiling,
  };
}

export function residentLines(prepared: PreparedReturn): OutlookLine[] {
  const billedIn = prepared.taxYear + 1;
  return [
    {
      id: 'residentTax',
      label: text('住民税', 'Resident tax'),
      note: text(`${billedIn}年度に納める目安`, `Estimate, billed in ${billedIn}`),
      figure: prepared.computed.residentTax.total,
    },
    hometownLine(prepared),
  ];
}
