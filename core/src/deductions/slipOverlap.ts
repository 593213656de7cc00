import {groupBy, sortBy} from '../lists';
import {shareCeil, sumBy} from '../money';
import {type DeductionItem, PREMIUM_KINDS, type PremiumKind} from '../records/deductionItem';
import type {WithholdingSlip} from '../records/slip';
import {applyFormula, lookUp} from '../tax/income/rules/bands';
import {INSURANCE} from '../tax/income/rules/standing';
import {nameKey, sameName, takeMatch} from './likeness';
import type {Tally} from './tally';

function fitsInside(later: WithholdingSlip, slip: WithholdingSlip): boolean {
  return !slip.yearEndAdjusted && slip.grossPayYen < later.grossPayYen;
}

/** Those of `slips` whose pay `later` could include. Pay under 乙欄 is never carried over. */
export function possibleFormerJobs(
  later: WithholdingSlip,
  slips: readonly WithholdingSlip[],
): WithholdingSlip[] {
  return slips.filter(slip => fitsInside(later, slip) && !slip.marks.includes('secondJob'));
}

/** One year's slips, less those of former jobs that a later employer's slip already includes. */
export function countedSlips(slips: readonly WithholdingSlip[]): WithholdingSlip[] {
  const counted = [...slips];
  for (const later of slips) {
    for (const job of later.formerJobs) {
      const samePay = (slip: WithholdingSlip) =>
        fitsInside(later, slip) && slip.grossPayYen === job.grossPayYen;
      const named = (slip: WithholdingSlip) => sameName(nameKey(slip.payer), nameKey(job.payer));
      const found =
        takeMatch(counted, slip => samePay(slip) && named(slip)) ?? takeMatch(counted, samePay);
      // Several former jobs are often noted as one sum.
      const rest = possibleFormerJobs(later, counted);
      if (!found && sumBy(rest, slip => slip.grossPayYen) === job.grossPayYen) {
        rest.forEach(folded => takeMatch(counted, slip => slip === folded));
      }
    }
  }
  return counted;
}

/** What old long-term premiums add to the earthquake deduction (タックスアンサー No.1145). */
export function oldLongTermShare(premiumYen: number): number {
  return applyFormula(lookUp(INSURANCE.oldLongTerm, premiumYen), premiumYen, shareCeil);
}

/** A slip prints only the earthquake deduction, so the old long-term share is taken back out of it. */
function earthquakePremium({earthquakeDeductionYen, oldLongTermYen}: WithholdingSlip): number {
  return Math.max(0, earthquakeDeductionYen - oldLongTermShare(oldLongTermYen));
}

/** The premiums that a slip brings to the return, with mutual aid taken out of social insurance. */
export function slipPremiums(slip: WithholdingSlip): Record<PremiumKind, number> {
  return {
    socialInsurance: slip.socialInsuranceYen - slip.mutualAidYen,
    mutualAid: slip.mutualAidYen,
    newGeneral: slip.newGeneralYen,
    oldGeneral: slip.oldGeneralYen,
    care: slip.careYen,
    newAnnuity: slip.newAnnuityYen,
    oldAnnuity: slip.oldAnnuityYen,
    earthquake: earthquakePremium(slip),
    oldLongTerm: slip.oldLongTermYen,
  };
}

/** Of social insurance that the employee paid, a slip itemises only the national pension. */
function declaredYen(slip: WithholdingSlip, kind: PremiumKind): number {
  return kind === 'socialInsurance' ? slip.nationalPensionYen : slipPremiums(slip)[kind];
}

function mayBeDeclared({kind, scheme, countSeparately}: DeductionItem): boolean {
  const itemised =
    kind !== 'socialInsurance' || scheme === 'nationalPension' || scheme === 'pensionFund';
  return itemised && !countSeparately;
}

/** Premiums count only for what they add up to beyond those given in the year-end adjustment. */
export function coverBySlips(tallies: readonly Tally[], slips: readonly WithholdingSlip[]): void {
  const adjusted = slips.filter(slip => slip.yearEndAdjusted);
  const byKind = groupBy(
    tallies.filter(({item}) => mayBeDeclared(item)),
    ({item}) => item.kind,
  );
  for (const kind of PREMIUM_KINDS) {
    const totalYen = sumBy(adjusted, slip => declaredYen(slip, kind));
    const likeliestFirst = sortBy(
      sortBy(byKind.get(kind) ?? [], ({item}) => item.id),
      ({amountYen}) => (amountYen <= totalYen ? -amountYen : amountYen),
    );
    let openYen = totalYen;
    for (const tally of likeliestFirst) {
      const coveredYen = Math.min(openYen, tally.amountYen);
      if (coveredYen > 0) {
        openYen -= coveredYen;
        tally.amountYen -= coveredYen;
        tally.coveredBy = 'slip';
      }
    }
  }
}
