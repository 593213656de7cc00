import type {Figure} from '../../../figure';
import {floorTo, formatYen as yen, shareFloor, sumBy} from '../../../money';
import {type Text, text} from '../../../text';
import {DOWN_TO_100, type Heading, heading, line, steps, total, yenOf} from '../explain';
import {CREDITABLE_GIFTS, type CreditableGift} from '../facts';
import type {IncomeTaxRules} from '../rules/types';
import type {Situation} from '../situation';

const CREDITS = heading(
  '政党等寄附金等特別控除',
  'Donation credits',
  '租税特別措置法 第41条の18から第41条の18の3',
);
const HEADINGS: Record<CreditableGift, Heading> = {
  publicInterest: heading(
    '公益社団法人等寄附金特別控除',
    'Credit for gifts to public-interest bodies',
    '租税特別措置法 第41条の18の3',
  ),
  npo: heading(
    '認定NPO法人等寄附金特別控除',
    'Credit for gifts to certified NPOs',
    '租税特別措置法 第41条の18の2',
  ),
  political: heading(
    '政党等寄附金特別控除',
    'Credit for gifts to political parties',
    '租税特別措置法 第41条の18',
  ),
};

/** The boxes of a 寄附金特別控除額の計算明細書. */
export type DonationWorksheet = {
  kind: CreditableGift;
  /** ① */
  giftsYen: number;
  /** ② Gifts that use the shared limits first: those deducted, then the kinds before this one. */
  otherGiftsYen: number;
  /** ⑤ */
  incomeLimitYen: number;
  /** ⑥ */
  roomYen: number;
  /** ⑦ */
  countedYen: number;
  /** ⑧ What the other gifts leave of the ¥2,000. */
  floorYen: number;
  /** ⑨ */
  beforeCeilingYen: number;
  /** ⑪ */
  taxShareYen: number;
  /** ⑪ again, but for NPO gifts ⑫: less the public-interest credit. */
  ceilingYen: number;
};

export type DonationCredits = Figure & {worksheets: (DonationWorksheet & {credit: Figure})[]};

function working(sheet: DonationWorksheet, {donation}: IncomeTaxRules): Text {
  const percent = donation.creditPercent[sheet.kind];
  const [counted, floor, ceiling] = [sheet.countedYen, sheet.floorYen, sheet.ceilingYen].map(yen);
  return steps(
    sheet.countedYen < sheet.giftsYen &&
      text(
        `対象になる寄附は、ほかの寄附と合わせて所得の${donation.incomePercent}%までです。`,
        `All your gifts together count up to ${donation.incomePercent}% of your income.`,
      ),
    sheet.floorYen < donation.floorYen &&
      text(
        `自己負担の${yen(donation.floorYen)}は、先にほかの寄附から引いています。`,
        `Your own share of ${yen(donation.floorYen)} comes off your other gifts first.`,
      ),
    text(
      `(寄附 ${counted} − 自己負担 ${floor}) × ${percent}%`,
      `(Gifts ${counted} − Your own share ${floor}) × ${percent}%`,
    ),
    DOWN_TO_100,
    sheet.beforeCeilingYen > sheet.ceilingYen &&
      text(
        `所得税額の${donation.taxPercent}%という枠があるため、${ceiling}までです。`,
        `The limit of ${donation.taxPercent}% of your tax leaves room for ${ceiling}.`,
      ),
  );
}

export function donationCredits(
  {facts, incomes, rules}: Situation,
  deductedGiftsYen: number,
  computedTax: Figure,
): DonationCredits {
  const {donation} = rules;
  const incomeLimitYen = shareFloor(incomes.total.amountYen, donation.incomePercent, 100);
  const taxShareYen = floorTo(shareFloor(computedTax.amountYen, donation.taxPercent, 100), 100);
  const worksheets: DonationCredits['worksheets'] = [];
  for (const kind of CREDITABLE_GIFTS) {
    const gifts = facts.gifts?.[kind];
    if (!gifts?.amountYen || !facts.giftsAsCredit?.includes(kind)) {
      continue;
    }
    const otherGiftsYen = deductedGiftsYen + sumBy(worksheets, earlier => earlier.giftsYen);
    const roomYen = Math.max(0, incomeLimitYen - otherGiftsYen);
    const countedYen = Math.min(gifts.amountYen, roomYen);
    const floorYen = Math.max(0, donation.floorYen - otherGiftsYen);
    const baseYen = Math.max(0, countedYen - floorYen);
    // Political gifts have a ceiling of their own; the other two kinds share one.
    const usedYen = kind === 'political' ? 0 : sumBy(worksheets, ({credit}) => yenOf(credit));
    const sheet: DonationWorksheet = {
      kind,
      giftsYen: gifts.amountYen,
      otherGiftsYen,
      incomeLimitYen,
      roomYen,
      countedYen,
      floorYen,
      beforeCeilingYen: floorTo(shareFloor(baseYen, donation.creditPercent[kind], 100), 100),
      taxShareYen,
      ceilingYen: taxShareYen - usedYen,
    };
    const amountYen = Math.min(sheet.beforeCeilingYen, sheet.ceilingYen);
    const credit = line(HEADINGS[kind], amountYen, working(sheet, rules), [
      gifts,
      countedYen < gifts.amountYen ? incomes.total : null,
      amountYen < sheet.beforeCeilingYen ? computedTax : null,
    ]);
    worksheets.push({...sheet, credit});
  }
  const credits = worksheets.map(({credit}) => credit);
  return {...total(CREDITS, credits), worksheets};
}
