import type {Finding} from '../../../finding';
import {formatYen, sumBy} from '../../../money';
import {type Text, text} from '../../../text';
import {RATES} from '../rates';
import {YEAR_RULES} from '../rules';
import {blocking, type Check} from './finding';

const unanswered: Check = ({interview: {steps}, liability}) => {
  const left = steps.filter(step => step.answer === undefined);
  const count = text(
    `消費税の質問があと${left.length}問残っています`,
    left.length === 1
      ? 'One consumption tax question is left to answer'
      : `${left.length} consumption tax questions are left to answer`,
  );
  const message = liability.status === 'unknown' ? liability.reason : count;
  return left[0] && blocking('unanswered', message, left[0].key);
};

const profileDisagrees: Check = ({books: {profile}, liability: {status, reason}}) =>
  status !== 'unknown' &&
  profile.consumptionTaxLiable !== (status === 'liable') &&
  blocking(
    'profileDisagrees',
    profile.consumptionTaxLiable
      ? text(
          `${reason.ja}。課税事業者になっている設定を直してください`,
          `${reason.en}. Your profile says that you are liable: correct it`,
        )
      : text(
          `${reason.ja}。免税事業者になっている設定を直してください`,
          `${reason.en}. Your profile says that you are exempt: correct it`,
        ),
  );

/** Whether it only asks for an answer or for the profile's correction. */
export function awaitsFiler({id}: Finding): boolean {
  return id === 'consumptionTax:unanswered' || id === 'consumptionTax:profileDisagrees';
}

function elsewhere({ja, en}: Text): Text {
  return text(
    `${ja}。税務署か税理士に相談して申告してください`,
    `${en}. Ask your tax office or a tax accountant to help you file`,
  );
}

const INHERITED = text(
  '事業を相続した人の消費税の申告には対応していません',
  'Choba does not prepare consumption tax for an inherited business',
);
const inherited: Check = ({interview: {answers}}) =>
  answers.inheritedBusiness && blocking('inherited', elsewhere(INHERITED), 'inheritedBusiness');

const SHORTENED = text(
  '1か月や3か月ごとの消費税の申告には対応していません',
  'Choba does not prepare monthly or quarterly consumption tax returns',
);
const shortenedPeriod: Check = ({interview: {answers}}) =>
  answers.shortenedPeriod && blocking('shortenedPeriod', elsewhere(SHORTENED), 'shortenedPeriod');

const noWorkableMethod: Check = ({methods}) => {
  const barred = methods.find(({status}) => status === 'unsupported');
  return (
    barred &&
    methods.every(({status}) => status === 'unsupported' || status === 'closed') &&
    blocking('unsupportedMethod', elsewhere(barred.reason))
  );
};

const tooMuchStock =
  (key: 'openingStockYen' | 'closingStockYen', gate: 'exemptLastYear' | 'exemptNextYear'): Check =>
  ({interview: {answers}, books}) => {
    const typedYen = sumBy(RATES, rate => answers[key]?.[rate.key] ?? 0);
    const [typed, counted] = [typedYen, books[key]].map(formatYen);
    return (
      answers[gate] &&
      typedYen > books[key] &&
      blocking(
        key,
        text(
          `消費税の質問で入力した在庫（${typed}）が、帳簿の在庫（${counted}）より多くなっています`,
          `The stock in your consumption tax answers (${typed}) is more than the stock in your books (${counted})`,
        ),
        key,
      )
    );
  };

const forecastOnly: Check = ({taxYear, liability}) =>
  liability.status === 'liable' &&
  !YEAR_RULES[taxYear].fileable &&
  blocking(
    'forecastOnly',
    text(
      `${taxYear}年分の消費税は見込みの計算で、まだ申告できません`,
      `Consumption tax for ${taxYear} is a forecast and cannot be filed yet`,
    ),
  );

/** What stops the consumption tax return from being filed. */
export const BLOCKERS: readonly Check[] = [
  inherited,
  shortenedPeriod,
  noWorkableMethod,
  unanswered,
  profileDisagrees,
  tooMuchStock('openingStockYen', 'exemptLastYear'),
  tooMuchStock('closingStockYen', 'exemptNextYear'),
  forecastOnly,
];
