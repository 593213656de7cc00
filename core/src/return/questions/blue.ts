import {formatYen} from '../../money';
import {blueTier} from '../../tax/income/blueTier';
import {text} from '../../text';
import type {Circumstances} from '../circumstances';
import {blueFilingOf} from '../facts/incomeFacts';
import type {Answers} from '../inputs/answers';
import {FROM_FINDER, knownFrom, type Question} from './question';

const NOT_APPROVED = text(
  '承認申請書を出していない年は、青色申告ができません。設定で白色申告に変えてください。次の年から青色にするには、その年の3月15日までに申請します。',
  'A blue return needs the application to have been filed. Switch to a white return in Settings. To go blue for a later year, apply by 15 March of that year.',
);

function recordsRaiseTier(year: Circumstances, answers: Answers): boolean {
  const filing = blueFilingOf(year, answers)!;
  const tierYen = (qualifyingRecords: boolean) =>
    blueTier(year.taxYear, {...filing, qualifyingRecords}).amountYen;
  return tierYen(true) > tierYen(false);
}

export function blueQuestions(year: Circumstances): Question[] {
  const {taxYear, profile, rules} = year;
  if (profile.returnType !== 'blue') {
    return [];
  }
  const lowest = formatYen(rules.blue.lowestYen);
  return [
    {
      key: 'blueApproved',
      ask: text(
        '青色申告の承認申請書は提出済みですか？',
        'Have you filed the application for blue returns?',
      ),
      help: text(
        `${taxYear}年3月15日まで（その年に開業したなら開業から2か月以内）に一度出していれば「はい」です。`,
        `Yes if you sent it once, by 15 March ${taxYear} or within two months of opening in that year.`,
      ),
      known: knownFrom(FROM_FINDER, profile.finderAnswers.blueApprovalFiled),
      deliberate: true,
      blocks: {on: false, reason: NOT_APPROVED, fix: {at: 'profile'}},
    },
    {
      key: 'doubleEntry',
      ask: text(
        '1年分の取引を、すべて複式簿記で記帳しましたか？',
        'Is the whole year in your double-entry books?',
      ),
      help: text(
        `帳場の仕訳は複式簿記です。預金や現金の動きまで記録していれば「はい」です。売上と経費だけなら、控除は${lowest}までです。`,
        `Choba’s journal is double entry. Answer yes if it also follows your bank and cash. With only sales and costs, the deduction is at most ${lowest}.`,
      ),
      when: () => profile.blueDeductionTier !== '100k',
      deliberate: true,
    },
    {
      key: 'qualifyingRecords',
      ask: text(
        '「優良な電子帳簿」の届出書を税務署に出していますか？',
        'Have you notified the tax office of qualifying electronic books?',
      ),
      help: text(
        '要件を満たす電子帳簿を保存し、届出書を出した方だけが「はい」です。アプリで記帳しているだけでは、あてはまりません。',
        'Yes only if your books meet the standard (優良な電子帳簿) and you sent its notice. Using an app is not enough.',
      ),
      when: earlier => recordsRaiseTier(year, earlier),
    },
  ];
}
