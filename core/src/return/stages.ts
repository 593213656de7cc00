import type {ClosedYear} from '../books/closeYear';
import {isBlocking} from '../finding';
import {formatYen} from '../money';
import type {Place} from '../place';
import type {ConsumptionTax} from '../tax/consumption/prepare';
import {type Text, text} from '../text';
import {missingDetails} from './findings/missingDetails';
import type {PreparedReturn} from './prepare';
import type {Section} from './sections';

/** One part of the way to filing. `left` counts its open questions, where it has questions. */
export type Stage = {
  title: Text;
  note?: Text;
  state: 'open' | 'optional' | 'done' | 'blocked';
  left?: number;
  place: Place;
};

function stateOf(left: number, blocked: boolean): Stage['state'] {
  if (left > 0) {
    return 'open';
  }
  return blocked ? 'blocked' : 'done';
}

function yearEndStage({checklist, findings}: ClosedYear): Stage {
  const open = checklist.filter(step => step.state === 'unanswered');
  const left = open.filter(step => step.required).length;
  const state = stateOf(left, findings.some(isBlocking));
  return {
    title: text('決算', 'Year end'),
    state: state === 'done' && open.length === checklist.length ? 'optional' : state,
    left,
    place: {at: 'yearEnd'},
  };
}

function sectionStage({id, title, steps, left}: Section, prepared: PreparedReturn): Stage {
  const {numberHolders, record} = prepared;
  const state = steps.some(step => step.blocked) ? 'blocked' : stateOf(left, false);
  const leftToHandwrite = id === 'myNumbers' && left === 0 && !numberHolders[0]?.held;
  return {
    title,
    note: id === 'details' && record.filer ? missingDetails(prepared)[0]?.message : undefined,
    state: leftToHandwrite ? 'optional' : state,
    left: steps.length > 0 ? left : undefined,
    place: {at: 'wizard', step: id},
  };
}

function consumptionNote({liability, presumedLiable, chosen}: ConsumptionTax): Text | undefined {
  if (!presumedLiable) {
    return liability.status === 'unknown'
      ? text('申告が必要かどうかを確認します', 'Check whether you must file it')
      : text('申告は不要です', 'No return is due');
  }
  const payableYen = chosen?.settlement.payable.amountYen;
  if (payableYen === undefined) {
    return undefined;
  }
  const amount = formatYen(Math.abs(payableYen));
  return payableYen < 0
    ? text(`還付 ${amount}`, `${amount} refund`)
    : text(`納付 ${amount}`, `${amount} to pay`);
}

function consumptionStage({profile, computed}: PreparedReturn, tax: ConsumptionTax): Stage {
  const left = tax.steps.filter(step => step.answer === undefined).length;
  const skipped = tax.liability.status === 'unknown' && profile.locked;
  return {
    title: text('消費税', 'Consumption tax'),
    note: consumptionNote(tax),
    state: skipped
      ? 'optional'
      : stateOf(left, !computed.forecast && tax.findings.some(isBlocking)),
    left,
    place: {at: 'consumptionTax'},
  };
}

export function stagesOf(prepared: PreparedReturn, consumptionTax: ConsumptionTax): Stage[] {
  const wizard = prepared.sections.map(section => sectionStage(section, prepared));
  return prepared.profile.mode === 'deductionsOnly'
    ? wizard
    : [yearEndStage(prepared.books), ...wizard, consumptionStage(prepared, consumptionTax)];
}
