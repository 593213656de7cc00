import {yearOf} from '../../../dates';
import {formatYen} from '../../../money';
import {isTaxYear} from '../../../taxYears';
import {text} from '../../../text';
import {PLANNED_FOOD_RATE_FROM} from '../rates';
import {
  EXEMPTION_LIMIT_YEN,
  INTERIM_LIMIT_YEN,
  METHOD_NAMES,
  SIMPLIFIED_LIMIT_YEN,
  YEAR_RULES,
} from '../rules';
import {type Check, notice} from './finding';

const salesOverLimit: Check = ({taxYear: year, turnover}) => {
  if (!turnover || turnover.salesYen <= EXEMPTION_LIMIT_YEN) {
    return null;
  }
  const sales = formatYen(turnover.salesYen);
  const [next, afterNext] = [year + 1, year + 2];
  const simplified =
    turnover.salesYen > SIMPLIFIED_LIMIT_YEN
      ? text(
          '5,000万円も超えたため、その年は簡易課税も使えません',
          'They have also passed ¥50,000,000, which closes the simplified method for that year',
        )
      : text(
          `簡易課税を使うなら、${next}年12月31日までに届け出ておきましょう`,
          `To use the simplified method then, elect it by 31 December ${next}`,
        );
  return notice(
    'salesOverLimit',
    text(
      `${year}年の課税売上高（${sales}）が1,000万円を超えました。${afterNext}年分は消費税の申告が必要で、2割特例や3割特例は使えません。${simplified.ja}`,
      `Your taxable sales in ${year} (${sales}) have passed ¥10,000,000. You must file consumption tax for ${afterNext}, without the 20% or 30% relief. ${simplified.en}`,
    ),
  );
};

const firstHalfOverLimit: Check = ({taxYear: year, turnover}) =>
  turnover &&
  Math.min(turnover.firstHalfSalesYen, turnover.firstHalfWagesYen) > EXEMPTION_LIMIT_YEN &&
  notice(
    'firstHalfOverLimit',
    text(
      `1月から6月の売上と給与がどちらも1,000万円を超えたため、${year + 1}年分も消費税の申告が必要です`,
      `Your sales and wages from January to June both passed ¥10,000,000, so you must file consumption tax for ${year + 1} too`,
    ),
  );

const interimNextYear: Check = ({taxYear: year, chosen}) =>
  chosen &&
  chosen.settlement.national.tax.amountYen > INTERIM_LIMIT_YEN &&
  notice(
    'interimNextYear',
    text(
      `消費税（国税）が48万円を超えるため、${year + 1}年は中間納付があります。税務署から通知が届きます`,
      `Your national consumption tax is over ¥480,000, so the tax office will bill you for interim payments in ${year + 1}`,
    ),
  );

const reliefChanges: Check = ({taxYear: year, chosen}) => {
  const next = year + 1;
  const {relief} = YEAR_RULES[year];
  if (chosen?.method !== relief || !isTaxYear(next) || YEAR_RULES[next].relief === relief) {
    return null;
  }
  const [ending, following] = [METHOD_NAMES[relief], METHOD_NAMES[YEAR_RULES[next].relief]];
  return notice(
    'reliefChanges',
    text(
      `${ending.ja}は${year}年分で終わります。${next}年分は、同じ条件で${following.ja}を使えます`,
      `${year} is the last year of the ${ending.en}. The ${following.en} takes its place in ${next}, on the same conditions`,
    ),
  );
};

const plannedFoodRate: Check = ({taxYear, dealings}) =>
  taxYear >= yearOf(PLANNED_FOOD_RATE_FROM) &&
  dealings.some(({rate}) => rate === 'reduced') &&
  notice(
    'plannedFoodRate',
    text(
      '2027年4月から予定されている食料品の税率引下げは含めず、8%で計算しています',
      'This forecast keeps food at 8%. It leaves out the cut planned for April 2027',
    ),
  );

/** What this year means for the years to come. */
export const NOTICES: readonly Check[] = [
  salesOverLimit,
  firstHalfOverLimit,
  interimNextYear,
  reliefChanges,
  plannedFoodRate,
];
