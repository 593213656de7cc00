import {type IsoDate, isoDate} from '../../dates';
import {shortDate} from '../../dateWords';
import {formatYen, sumBy} from '../../money';
import type {ConsumptionAnswers} from '../../records/consumptionReturn';
import {type Text, text} from '../../text';
import {type Dealing, totalOf} from './dealings';
import {netLessReturns} from './forms/salesLines';
import {RATES} from './rates';
import {EXEMPTION_LIMIT_YEN} from './rules';

/** What makes a person liable. Only the last two leave the year's relief open. */
export type Ground =
  'basePeriod' | 'firstHalf' | 'inherited' | 'costlyAsset' | 'elected' | 'registered';

export type Liability =
  | {status: 'liable'; reason: Text; ground: Ground; from: IsoDate}
  | {status: 'notLiable' | 'unknown'; reason: Text};

export const NO_TRADE: Liability = {
  status: 'notLiable',
  reason: text(
    '事業や副業の売上がないため、消費税の申告は不要です',
    'With no business or side work, no consumption tax return is due',
  ),
};

/**
 * Sales as the ¥10,000,000 tests count them (消費税法 第9条第2項): without tax for the time when
 * the person was liable, and whole for the time when exempt.
 */
export function testedSalesYen(
  whileExempt: readonly Dealing[],
  whileLiable: readonly Dealing[],
): number {
  return (
    totalOf(whileExempt, 'sale').amountYen -
    totalOf(whileExempt, 'salesReturn').amountYen +
    sumBy(RATES, rate => netLessReturns(whileLiable, rate).amountYen) +
    totalOf([...whileExempt, ...whileLiable], 'exportSale').amountYen
  );
}

/** The exact amount, once given, overrules the rough yes or no. */
export function overInBasePeriod(answers: ConsumptionAnswers): boolean {
  const {basePeriodSalesYen, basePeriodOverLimit = false} = answers;
  return basePeriodSalesYen === undefined
    ? basePeriodOverLimit
    : basePeriodSalesYen > EXEMPTION_LIMIT_YEN;
}

/** The weightiest ground that the answers so far establish. */
export function groundOf(answers: ConsumptionAnswers): Ground | undefined {
  const holds: [Ground, boolean | undefined][] = [
    ['basePeriod', overInBasePeriod(answers)],
    ['firstHalf', answers.firstHalfSalesOverLimit && answers.firstHalfWagesOverLimit],
    ['inherited', answers.inheritedBusiness],
    ['costlyAsset', answers.costlyAsset],
    ['elected', answers.electedTaxable],
    ['registered', answers.invoiceRegistered],
  ];
  return holds.find(([, held]) => held)?.[0];
}

/** `settled` says that no question on liability is left, without which nobody is called exempt. */
export function liabilityOf(
  taxYear: number,
  answers: ConsumptionAnswers,
  settled: boolean,
): Liability {
  const ground = groundOf(answers);
  if (ground) {
    const from = (ground === 'registered' && answers.registeredOn) || isoDate(taxYear, 1, 1);
    return {status: 'liable', ground, from, reason: whyLiable(ground, taxYear, answers)};
  }
  return settled
    ? {
        status: 'notLiable',
        reason: text(
          `インボイスの登録がなく、1,000万円の基準にも当たらないため、${taxYear}年分の消費税の申告は不要です`,
          `You are not a registered invoice issuer and meet neither ¥10,000,000 test, so no consumption tax return is due for ${taxYear}`,
        ),
      }
    : {
        status: 'unknown',
        reason: text(
          'いくつかの質問に答えると、消費税の申告が必要かどうか分かります',
          'Answer a few questions to learn whether you must file consumption tax',
        ),
      };
}

/** A clause that states the ground, to go before ため or "so". */
export function groundClause(ground: Ground, year: number, answers: ConsumptionAnswers): Text {
  const {basePeriodSalesYen: salesYen, registeredOn} = answers;
  switch (ground) {
    case 'basePeriod':
      return salesYen === undefined
        ? text(
            `${year - 2}年の課税売上高が1,000万円を超えている`,
            `Your taxable sales in ${year - 2} were over ¥10,000,000`,
          )
        : text(
            `${year - 2}年の課税売上高（${formatYen(salesYen)}）が1,000万円を超えている`,
            `Your taxable sales in ${year - 2} (${formatYen(salesYen)}) were over ¥10,000,000`,
          );
    case 'firstHalf':
      return text(
        `${year - 1}年1月から6月の売上と給与がどちらも1,000万円を超えている`,
        `Your sales and wages from January to June ${year - 1} were both over ¥10,000,000`,
      );
    case 'inherited':
      return text(
        '売上が1,000万円を超える事業を相続した',
        'You inherited a business with sales over ¥10,000,000',
      );
    case 'costlyAsset':
      return text(
        '一般課税の年に高額な資産を買ってから3年以内の',
        'You bought a costly asset under the general method in the last two years',
      );
    case 'elected':
      return text('課税事業者を選択する届出をしている', 'You have elected to be taxed');
    case 'registered':
      return registeredOn
        ? text(
            `${shortDate(registeredOn).ja}にインボイス発行事業者になった`,
            `You became a registered invoice issuer on ${shortDate(registeredOn).en}`,
          )
        : text('インボイス発行事業者として登録している', 'You are a registered invoice issuer');
  }
}

function whyLiable(ground: Ground, year: number, answers: ConsumptionAnswers): Text {
  const {ja, en} = groundClause(ground, year, answers);
  return ground === 'registered' && answers.registeredOn
    ? text(
        `${ja}ため、その日からの取引について消費税の申告が必要です`,
        `${en}, so you must file consumption tax on your dealings from that day`,
      )
    : text(
        `${ja}ため、${year}年分の消費税の申告が必要です`,
        `${en}, so you must file consumption tax for ${year}`,
      );
}
