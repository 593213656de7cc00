import type {Figure} from '../../../figure';
import {clamp, formatYen as yen, shareFloor, sumBy} from '../../../money';
import {text} from '../../../text';
import {type Heading, heading, line, none, steps, total, yenOf} from '../explain';
import type {IncomeTaxFacts, YearLoss} from '../facts';
import type {IncomeTaxRules} from '../rules/types';

const CARRY_LAW = '所得税法 第70条';
const DEDUCTED = heading('本年分で差し引く繰越損失', 'Losses brought forward', CARRY_LAW);
const NET_LOSS = heading('本年の純損失', 'This year’s net loss', CARRY_LAW);

/** 損益の通算, as 第四表 sets it out. */
export type Offset = {
  /** 経常所得: every income but the occasional, with business and rental losses netted off. */
  ordinaryYen: number;
  occasionalYen: number;
  ordinaryAfterYen: number;
  occasionalAfterYen: number;
  occasionalHalvedYen: number;
  /** Negative in a year of net loss. */
  netYen: number;
};

/** A loss that ordinary income cannot absorb goes against occasional income before the halving. */
export function offsetLosses(ordinaryYen: number, occasionalYen: number): Offset {
  const absorbedYen = clamp(-ordinaryYen, 0, occasionalYen);
  const ordinaryAfterYen = ordinaryYen + absorbedYen;
  const occasionalAfterYen = occasionalYen - absorbedYen;
  const occasionalHalvedYen = shareFloor(occasionalAfterYen, 1, 2);
  return {
    ordinaryYen,
    occasionalYen,
    ordinaryAfterYen,
    occasionalAfterYen,
    occasionalHalvedYen,
    netYen: ordinaryAfterYen + occasionalHalvedYen,
  };
}

/** A row of 繰越損失を差し引く計算. What the oldest year leaves unused lapses. */
type LossRow = {
  year: number;
  broughtYen: number;
  used: Figure;
  carriedYen: number;
  lapsedYen: number;
};

export type Losses = {
  /** One for each of the three years before this one, oldest first. */
  table: LossRow[];
  deducted: Figure;
  /** As a positive amount. */
  netLoss: Figure;
  /** Next year's `lossesBroughtForward`. If there are any, the return needs 第四表. */
  carriedForward: YearLoss[];
};

function lossOf(year: number): Heading {
  return heading(`${year}年分の損失`, `Loss of ${year}`, CARRY_LAW);
}

function usedLoss(year: number, brought: Figure[], incomeLeftYen: number): Figure {
  const broughtYen = sumBy(brought, yenOf);
  if (broughtYen === 0) {
    return none(lossOf(year));
  }
  const how = text(
    `繰り越した${yen(broughtYen)}を、残っている所得${yen(incomeLeftYen)}の範囲で引きます。古い年の損失から使います。`,
    `The ${yen(broughtYen)} brought forward is set against the ${yen(incomeLeftYen)} of income left. The oldest loss goes first.`,
  );
  return line(lossOf(year), Math.min(broughtYen, incomeLeftYen), how, brought);
}

function lossTable(
  given: readonly YearLoss[],
  incomeYen: number,
  rules: IncomeTaxRules,
): LossRow[] {
  const oldestYear = rules.taxYear - rules.lossCarryYears;
  const rows: LossRow[] = [];
  let incomeLeftYen = incomeYen;
  for (let year = oldestYear; year < rules.taxYear; year += 1) {
    const brought = given.filter(loss => loss.year === year).map(loss => loss.amount);
    const broughtYen = sumBy(brought, yenOf);
    const used = usedLoss(year, brought, incomeLeftYen);
    const unusedYen = broughtYen - used.amountYen;
    const lapsedYen = year === oldestYear ? unusedYen : 0;
    rows.push({year, broughtYen, used, carriedYen: unusedYen - lapsedYen, lapsedYen});
    incomeLeftYen -= used.amountYen;
  }
  return rows;
}

function netLossOf(aggregate: Figure, offset: Offset, blue: boolean, carryYears: number): Figure {
  if (offset.netYen >= 0) {
    return none(NET_LOSS);
  }
  const how = steps(
    text(
      `赤字をほかの所得から引いても、${yen(-offset.netYen)}が残ります。`,
      `After your other income has absorbed what it can, a loss of ${yen(-offset.netYen)} is left.`,
    ),
    blue
      ? text(
          `毎年続けて申告すれば、翌年から${carryYears}年間の所得から引けます。`,
          `File every year, and it comes off the income of the next ${carryYears} years.`,
        )
      : text(
          '白色申告では、通常の赤字は翌年に繰り越せません。',
          'A white return cannot carry an ordinary loss forward.',
        ),
  );
  return line(NET_LOSS, -offset.netYen, how, aggregate.parts);
}

export function carryLosses(
  facts: IncomeTaxFacts,
  aggregate: Figure,
  offset: Offset,
  rules: IncomeTaxRules,
): Losses {
  const blue = facts.blueTier !== undefined;
  const table = lossTable(facts.lossesBroughtForward ?? [], aggregate.amountYen, rules);
  const netLoss = netLossOf(aggregate, offset, blue, rules.lossCarryYears);
  const carriedForward = table
    .filter(row => row.carriedYen > 0)
    .map(({year, broughtYen, used, carriedYen}) => {
      const how = text(
        `繰り越した${yen(broughtYen)}から、本年に使った${yen(used.amountYen)}を引いた残りです。`,
        `What is left of ${yen(broughtYen)} after ${yen(used.amountYen)} was used this year.`,
      );
      return {year, amount: line(lossOf(year), carriedYen, how, used.parts)};
    });
  if (blue && netLoss.amountYen > 0) {
    carriedForward.push({year: rules.taxYear, amount: {...netLoss, ...lossOf(rules.taxYear)}});
  }
  const used = table.map(row => row.used);
  return {table, deducted: total(DEDUCTED, used), netLoss, carriedForward};
}
