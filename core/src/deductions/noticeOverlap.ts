import {monthOf} from '../dates';
import {groupBy, sortBy} from '../lists';
import {sumBy} from '../money';
import {sameName} from './likeness';
import {isUnnamedSpouse, maybeSamePatient, type Patient, samePatient} from './patients';
import type {Tally} from './tally';

/** A counter rounds to ¥10 (健康保険法 第75条), and the notice does not. */
const ROUNDING_YEN = 10;

type Line = {
  tally: Tally;
  month: number | null;
  /** The part of the line that no receipt has been matched to. */
  openYen: number;
  /** Reimbursements entered on the matched receipts. */
  carriedYen: number;
  /** The part of its own reimbursement that is more than the line. */
  surplusYen: number;
};

function lineOf(tally: Tally): Line {
  return {
    tally,
    month: tally.item.notice?.month ?? null,
    openYen: tally.amountYen,
    carriedYen: 0,
    surplusYen: Math.max(0, tally.reimbursedYen - tally.amountYen),
  };
}

/** Of a provider's lines, those for the patient of one month's receipts, the likeliest first. */
function patientLines(visits: readonly Tally[], listed: readonly Line[], spouse: Patient): Line[] {
  const {patient} = visits[0]!;
  const paidYen = sumBy(visits, visit => visit.amountYen);
  const addsUp = ({tally}: Line) =>
    Math.abs(tally.amountYen - paidYen) < ROUNDING_YEN * visits.length;
  const possible = isUnnamedSpouse(patient)
    ? listed.filter(line => maybeSamePatient(line.tally.patient, spouse))
    : listed;
  const own = possible.filter(line =>
    (addsUp(line) ? maybeSamePatient : samePatient)(line.tally.patient, patient),
  );
  return sortBy(own, line => (addsUp(line) ? -Infinity : -line.openYen));
}

/** 妻 or 長男 may fit the lines of several people, but is only one of them. */
function ofOnePerson({patient}: Tally, lines: Line[]): Line[] {
  const [likeliest] = lines;
  return likeliest && patient.relation
    ? lines.filter(line => samePatient(line.tally.patient, likeliest.tally.patient))
    : lines;
}

/** Of one patient's lines at one provider, those that a receipt can be part of. */
function linesFor(receipt: Tally, lines: Line[], lastMonth: number): Line[] {
  if (!receipt.item.paidDate) {
    return lines;
  }
  const month = monthOf(receipt.item.paidDate);
  const sameMonth = lines.filter(line => (line.month ?? month) === month);
  if (sameMonth.length > 0 || month > lastMonth) {
    return sameMonth;
  }
  // The notice reaches this month and lists no visit in it: a stay is often billed a month later.
  return lines.filter(
    line => line.month === month - 1 && Math.abs(line.openYen - receipt.amountYen) < ROUNDING_YEN,
  );
}

/** A reimbursement entered on either paper, or on both, offsets the treatment once. */
function absorb(receipt: Tally, line: Line): void {
  const coveredYen = Math.min(receipt.amountYen, line.openYen);
  if (coveredYen === 0) {
    return;
  }
  const carriedYen = Math.min(receipt.reimbursedYen, coveredYen);
  line.openYen -= coveredYen;
  line.carriedYen += carriedYen;
  line.tally.reimbursedYen = Math.max(line.tally.reimbursedYen, line.carriedYen);

  receipt.coveredBy = 'notice';
  receipt.amountYen -= coveredYen;
  const spiltYen = Math.min(line.surplusYen, receipt.amountYen);
  line.surplusYen -= spiltYen;
  receipt.reimbursedYen = Math.max(receipt.reimbursedYen - carriedYen, spiltYen);
}

/**
 * The notice's lines count in full. Receipts for the same patient, provider and month count only
 * for what they add up to beyond it, such as meals and room charges, which it does not list.
 */
export function coverByNotice(tallies: readonly Tally[], spouse: Patient): void {
  // A receipt with no date fits any month, so it takes what the dated ones leave.
  const bills = sortBy(
    tallies.filter(({item}) => item.kind === 'medical'),
    ({item}) => `${item.paidDate ?? 'undated'} ${item.id}`,
  );
  const lines = bills.filter(({item}) => item.notice).map(lineOf);
  const lastMonth = lines.reduce((last, line) => Math.max(last, line.month ?? 0), 0);
  const providers = [...groupBy(lines, line => line.tally.payee)];
  const receipts = bills.filter(({item}) => !item.notice && !item.countSeparately);
  for (const [payee, group] of groupBy(receipts, receipt => receipt.payee)) {
    const listed = providers.flatMap(([name, own]) => (sameName(name, payee) ? own : []));
    const months = groupBy(group, ({item}) => `${item.paidDate?.slice(0, 7)} ${item.patient}`);
    for (const visits of months.values()) {
      const own = patientLines(visits, listed, spouse);
      for (const receipt of visits) {
        const fitting = linesFor(receipt, own, lastMonth);
        ofOnePerson(receipt, fitting).forEach(line => absorb(receipt, line));
      }
    }
  }
}
