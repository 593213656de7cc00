import type {Figure} from '../../../figure';
import {formatYen as yen, shareCeil} from '../../../money';
import {type Text, text} from '../../../text';
import {adjusted, capped, type Heading, heading, line, none, steps, total} from '../explain';
import type {IncomeTaxFacts, Premiums} from '../facts';
import {applyFormula, type Bands, type Formula, lookUp, writeFormula} from '../rules/bands';
import type {InsuranceRules, NewPolicyScale} from '../rules/types';

const LIFE = heading('生命保険料控除', 'Life insurance deduction', '所得税法 第76条');
const GENERAL = heading('一般の生命保険', 'General life cover');
const CARE = heading('介護医療保険', 'Care and medical cover');
const ANNUITY = heading('個人年金保険', 'Private annuities');
const NEW_POLICIES = heading('新契約（2012年以降）', 'Policies from 2012');
const OLD_POLICIES = heading('旧契約（2011年以前）', 'Policies from before 2012');
const EARTHQUAKE = heading('地震保険料控除', 'Earthquake insurance deduction', '所得税法 第77条');
const QUAKE_COVER = heading('地震保険', 'Earthquake cover');
const QUAKE_PREMIUMS = heading('地震保険料', 'Earthquake premiums');
const OLD_COVER = heading('旧長期損害保険', 'Old long-term cover');
const OLD_PREMIUMS = heading('旧長期損害保険料', 'Old long-term premiums');

const OLD_ALONE = text(
  '旧契約だけで計算するほうが多いため、その金額を使います。',
  'The old policies alone give more, so their amount is used.',
);
const RAISED = text(
  '23歳未満の扶養親族がいるため、控除の枠が広がります。',
  'With a dependant under 23, a higher scale applies.',
);
const ONE_KIND = text(
  '両方の保険料がある契約はどちらか一方しか使えないため、有利なほうで計算しています。',
  'A contract with both kinds of premium counts for only one, so the better one is used.',
);

export type LifeDeduction = Figure & {
  general: Figure;
  care: Figure;
  annuity: Figure;
  /** The scale for a dependant under 23 was used, so the return must name one. */
  raised: boolean;
};

/** The premiums are those that were counted, as 第二表 wants them. */
export type EarthquakeDeduction = Figure & {earthquakePaid: Figure; oldLongTermPaid: Figure};

function scaleWorking(formula: Formula, paidYen: number, amountYen: number): Text {
  const [paid, amount] = [yen(paidYen), yen(amountYen)];
  if (amountYen === paidYen) {
    return text(`保険料${paid}の全額です。`, `All of the ${paid} paid.`);
  }
  if (formula.percent === 0) {
    return text(
      `保険料${paid}に対して、上限の${amount}です。`,
      `Premiums of ${paid} earn the most allowed, ${amount}.`,
    );
  }
  const working = `${writeFormula(formula, paidYen)} = ${amount}`;
  return text(`保険料 ${working}`, `Premiums ${working}`);
}

/** Fractions of a yen round up. */
function scaled(head: Heading, paid: Figure | undefined, scale: Bands<Formula>): Figure {
  if (!paid?.amountYen) {
    return none(head);
  }
  const formula = lookUp(scale, paid.amountYen);
  const amountYen = applyFormula(formula, paid.amountYen, shareCeil);
  return line(head, amountYen, scaleWorking(formula, paid.amountYen, amountYen), [paid]);
}

export function lifeDeduction(
  premiums: Premiums,
  hasYoungDependant: boolean,
  rules: InsuranceRules,
): LifeDeduction {
  const classOf = (head: Heading, policy: NewPolicyScale, newPaid?: Figure, oldPaid?: Figure) => {
    const old = scaled(OLD_POLICIES, oldPaid, rules.oldPolicy);
    const both = total(head, [scaled(NEW_POLICIES, newPaid, policy.scale), old]);
    return old.amountYen > policy.classCapYen
      ? adjusted(both, old.amountYen, OLD_ALONE)
      : capped(both, policy.classCapYen);
  };
  const {newGeneral, oldGeneral, newAnnuity, oldAnnuity} = premiums;
  const raised = hasYoungDependant && newGeneral?.amountYen ? rules.raisedGeneral : null;
  const plain = classOf(GENERAL, raised ?? rules.newPolicy, newGeneral, oldGeneral);
  const general = raised ? {...plain, how: steps(RAISED, plain.how)} : plain;
  const care = scaled(CARE, premiums.care, rules.newPolicy.scale);
  const annuity = classOf(ANNUITY, rules.newPolicy, newAnnuity, oldAnnuity);
  const all = capped(total(LIFE, [general, care, annuity]), rules.lifeCapYen);
  return {...all, general, care, annuity, raised: raised !== null};
}

export function earthquakeDeduction(
  facts: Pick<IncomeTaxFacts, 'premiums' | 'combinedQuakeContract'>,
  rules: InsuranceRules,
): EarthquakeDeduction {
  const {premiums, combinedQuakeContract: combined} = facts;
  const counting = (extra: Premiums): EarthquakeDeduction => {
    const earthquakePaid = total(QUAKE_PREMIUMS, [premiums?.earthquake, extra.earthquake]);
    const oldLongTermPaid = total(OLD_PREMIUMS, [premiums?.oldLongTerm, extra.oldLongTerm]);
    const both = total(EARTHQUAKE, [
      scaled(QUAKE_COVER, earthquakePaid, rules.earthquake),
      scaled(OLD_COVER, oldLongTermPaid, rules.oldLongTerm),
    ]);
    return {...capped(both, rules.earthquakeCapYen), earthquakePaid, oldLongTermPaid};
  };
  if (!combined) {
    return counting({});
  }
  const asQuake = counting({earthquake: combined.earthquake});
  const asOld = counting({oldLongTerm: combined.oldLongTerm});
  const better = asOld.amountYen > asQuake.amountYen ? asOld : asQuake;
  return {...better, how: steps(ONE_KIND, better.how)};
}
