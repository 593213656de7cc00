import type {Figure} from '../../../figure';
import {formatYen as yen, shareCeil, shareFloor, sumBy} from '../../../money';
import {text} from '../../../text';
import {capped, type Heading, heading, line, none, remainder, steps, yenOf} from '../explain';
import {lookUp} from '../rules/bands';
import type {Situation} from '../situation';
import type {Levy} from './levy';

const LAW = '地方税法 第37条の2、第314条の7';
const BASIC = heading('ふるさと納税の控除（基本分）', 'Hometown donation credit, basic part', LAW);
const SPECIAL = heading(
  'ふるさと納税の控除（特例分）',
  'Hometown donation credit, special part',
  LAW,
);
const CEILING = heading('ふるさと納税の上限の目安', 'Hometown donation ceiling (estimate)', LAW);
const ROOM = heading('ふるさと納税の残り枠の目安', 'Room left for hometown donations', LAW);

/** Ratios are held in thousandths of a percent. */
const PERCENT = 1000;
const WHOLE = 100 * PERCENT;

export type Hometown = {
  /** The stand-in for income-tax taxable income that picks the ratio. It may be negative. */
  bandIncomeYen: number;
  specialRatioPercent: number;
  basicCredit: Figure;
  specialCredit: Figure;
  /** The most that can be given in the year at a cost of about ¥2,000. */
  ceiling: Figure;
  roomLeft: Figure;
};

/** The municipality and the prefecture each round their own fifths of a credit up. */
function creditOn(
  {facts, rules}: Situation,
  head: Heading,
  giftsYen: number,
  ratio: number,
): Figure {
  const {floorYen} = rules.donation;
  if (giftsYen <= floorYen) {
    return none(head);
  }
  const amountYen = sumBy(facts.designatedCity ? [4, 1] : [3, 2], fifths =>
    shareCeil(giftsYen - floorYen, ratio * fifths, WHOLE * 5),
  );
  const rest = `${yen(floorYen)}) × ${ratio / PERCENT}% ≈ ${yen(amountYen)}`;
  const how = text(
    `(寄附 ${yen(giftsYen)} − 自己負担 ${rest}`,
    `(Gifts ${yen(giftsYen)} − Your own share ${rest}`,
  );
  return line(head, amountYen, how, [facts.gifts?.hometown]);
}

function ceilingOf(incomeLevy: Figure, capYen: number, ratio: number, floorYen: number): Figure {
  if (capYen === 0) {
    const why = text(
      '住民税の所得割がかからないため、寄附をしても住民税は減りません。',
      'With no income levy to pay, a gift does not lower your resident tax.',
    );
    return none(CEILING, why, [incomeLevy]);
  }
  const amountYen = shareFloor(capYen, WHOLE, ratio) + floorYen;
  const [cap, floor] = [yen(capYen), yen(floorYen)];
  const how = steps(
    text(
      `自己負担が約${floor}で済む寄附額の目安です。所得割から決まる特例分の上限${cap}から逆算します。`,
      `About how much you can give at a cost of only ${floor}. It is worked back from ${cap}, the most that your income levy allows for the special credit.`,
    ),
    `${cap} ÷ ${ratio / PERCENT}% + ${floor} ≈ ${yen(amountYen)}`,
    text(
      '住宅ローン控除があるときや税率の境目では、自己負担が増えることがあります。',
      'With a housing loan credit, or near the edge of a tax band, it can cost you more.',
    ),
  );
  return line(CEILING, amountYen, how, [incomeLevy]);
}

export function computeHometown(situation: Situation, levy: Levy, basicRiseYen: number): Hometown {
  const {facts, incomes, rules} = situation;
  const {hometown, hometownSpecialCapYen, levyPercent} = rules.resident;
  const bandIncomeYen = yenOf(levy.taxableIncome) - yenOf(levy.personalGap) - basicRiseYen;
  const ratio = lookUp(hometown.ratios, bandIncomeYen);
  const capYen = Math.min(
    shareFloor(levy.incomeLevy.amountYen, hometown.levyPercent, 100),
    hometownSpecialCapYen ?? Infinity,
  );
  const gifts = facts.gifts?.hometown;
  const incomeLimitYen = shareFloor(incomes.total.amountYen, hometown.incomePercent, 100);
  const countedYen = Math.min(yenOf(gifts), incomeLimitYen);
  const ceiling = ceilingOf(levy.incomeLevy, capYen, ratio, rules.donation.floorYen);
  return {
    bandIncomeYen,
    specialRatioPercent: ratio / PERCENT,
    basicCredit: creditOn(situation, BASIC, countedYen, levyPercent * PERCENT),
    specialCredit: capped(creditOn(situation, SPECIAL, yenOf(gifts), ratio), capYen),
    ceiling,
    roomLeft: remainder(ROOM, ceiling, [gifts]),
  };
}
