import type {Figure} from '../../../figure';
import {formatYen as yen, shareFloor} from '../../../money';
import {DONATION_KINDS, type DonationKind} from '../../../records/deductionItem';
import {text} from '../../../text';
import {heading, line, none, steps, STOPS_AT_ZERO, total} from '../explain';
import type {IncomeTaxFacts} from '../facts';
import type {IncomeTaxRules} from '../rules/types';

const DONATION = heading('寄附金控除', 'Donation deduction', '所得税法 第78条');
const GIFTS = heading('所得控除にする寄附金', 'Gifts taken as a deduction');

export type DonationDeduction = Figure & {giftsYen: number; provisional: boolean};

/** Every gift that the user has not chosen to take as a credit. */
export function giftsToDeduct(facts: Pick<IncomeTaxFacts, 'gifts' | 'giftsAsCredit'>): Figure {
  const credited: readonly DonationKind[] = facts.giftsAsCredit ?? [];
  const gifts = DONATION_KINDS.map(kind => (credited.includes(kind) ? null : facts.gifts?.[kind]));
  return total(GIFTS, gifts);
}

/** While `totalIncome` (総所得金額等) is not known, the figure is provisional and may yet fall. */
export function donationDeduction(
  gifts: Figure,
  totalIncome: Figure | null,
  rules: IncomeTaxRules,
): DonationDeduction {
  const {floorYen, incomePercent: percent} = rules.donation;
  const giftsYen = gifts.amountYen;
  const provisional = totalIncome === null;
  if (giftsYen === 0) {
    return {...none(DONATION), giftsYen, provisional};
  }
  const limitYen = provisional ? Infinity : shareFloor(totalIncome.amountYen, percent, 100);
  const countedYen = Math.min(giftsYen, limitYen);
  const amountYen = countedYen - floorYen;
  const how = steps(
    provisional
      ? text(
          `所得がまだ分からないため、仮の金額です。対象になる寄附は所得の${percent}%までです。`,
          `Provisional until your income is known: gifts count up to ${percent}% of it.`,
        )
      : text(
          `寄附は、総所得金額等の${percent}%（${yen(limitYen)}）までが対象です。`,
          `Gifts count up to ${percent}% of your total income (${yen(limitYen)}).`,
        ),
    text(
      `寄附 ${yen(countedYen)} − 自己負担 ${yen(floorYen)} = ${yen(amountYen)}`,
      `Gifts ${yen(countedYen)} − Your own share ${yen(floorYen)} = ${yen(amountYen)}`,
    ),
    amountYen < 0 && STOPS_AT_ZERO,
  );
  const deduction = line(DONATION, Math.max(0, amountYen), how, [gifts, totalIncome]);
  return {...deduction, giftsYen, provisional};
}
