import type {Finding} from '../../finding';
import {formatYen as yen, sumBy} from '../../money';
import type {Place} from '../../place';
import {isFileable} from '../../taxYears';
import {type Text, text} from '../../text';
import {inExtension} from './credits/housingLoan';
import {netCasualtyLoss} from './deductions/casualty';
import type {Deductions} from './deductions/deductions';
import {yenOf} from './explain';
import {housingIncomeLimitYen} from './rules/housingLoan';
import type {Situation} from './situation';

type Found = Finding | false | undefined;

function blocking(id: string, message: Text, fix: Place = {at: 'wizard'}): Finding {
  return {id: `incomeTax:${id}`, severity: 'blocking', message, fix};
}

function aboutYear({rules: {taxYear}}: Situation): Found {
  const message = text(
    `${taxYear}年分は見込みの計算です。税制や様式が確定していないため、まだ申告できません。`,
    `${taxYear} is a forecast. Its law and forms are not final, so it cannot be filed yet.`,
  );
  return !isFileable(taxYear) && {id: 'incomeTax:forecast', severity: 'blocking', message};
}

function aboutPeople({facts, household, incomes}: Situation): Found[] {
  const needsBirthDate = (id: string, ja: string, en: string, fix?: Place) =>
    blocking(
      `birthDate:${id}`,
      text(
        `${ja}の生年月日を入力してください。年齢によって控除額が変わります。`,
        `Enter ${en} date of birth. The deduction depends on age.`,
      ),
      fix,
    );
  const {unmarried} = facts.filer ?? {};
  const noChild = text(
    'ひとり親控除には、所得が上限以下で、ほかの人の扶養に入っていない子が必要です。家族の入力を確認してください。',
    'The single parent deduction needs a child within the income limit whom nobody else claims. Check your family’s details.',
  );
  return [
    incomes.grossPension.amountYen > 0 &&
      household.filerAge === null &&
      needsBirthDate('filer', 'あなた', 'your', {at: 'wizard', step: 'details'}),
    ...[facts.spouse, ...(facts.relatives ?? [])].map(
      (person, n) =>
        person && !person.birthDate && needsBirthDate(String(n), person.name, `${person.name}’s`),
    ),
    unmarried &&
      unmarried !== 'widow' &&
      !household.hasQualifyingChild &&
      blocking('singleParentChild', noChild, {at: 'wizard', step: 'singleParent'}),
  ];
}

function aboutHousing({facts: {housingLoan: home}, incomes, rules}: Situation): Found {
  if (!home) {
    return false;
  }
  if (home.movedInYear === rules.taxYear) {
    return blocking(
      'housingFirstYear',
      text(
        '住宅ローン控除の1年目の申告には対応していません。国税庁の確定申告書等作成コーナーをご利用ください。',
        'Choba does not file the first year of a housing loan credit. Use the National Tax Agency’s return site.',
      ),
    );
  }
  if (home.movedInYear === undefined && incomes.aggregate.amountYen > housingIncomeLimitYen(home)) {
    return blocking(
      'housingMoveIn',
      text(
        '入居した年を入力してください。住宅ローン控除を受けられる所得の上限が、入居した年で変わります。',
        'Enter the year you moved in. It sets the income limit for the housing loan credit.',
      ),
      home.from === 'slip' ? home.credit.origin : undefined,
    );
  }
  return (
    home.from === 'certificate' &&
    inExtension(home, rules.taxYear) &&
    !home.buildingPrice &&
    blocking(
      'housingBuildingPrice',
      text(
        '11年目以降の住宅ローン控除には、建物の税抜価格が必要です。',
        'From its eleventh year, the housing loan credit needs the building’s price before tax.',
      ),
      home.balance.origin,
    )
  );
}

/** The whole credit is a multiple of ¥100, so any other amount is only what the employer could use. */
function aboutSlipCredit({facts: {housingLoan: home}}: Situation): Found {
  const message = text(
    '住宅ローン控除は100円単位です。源泉徴収票の「住宅借入金等特別控除可能額」を入力してください。',
    'The housing loan credit is a multiple of ¥100. Copy 住宅借入金等特別控除可能額 (Housing credit available) from your slip.',
  );
  return (
    home?.from === 'slip' &&
    home.credit.amountYen % 100 !== 0 &&
    blocking('housingCreditPart', message, home.credit.origin)
  );
}

function aboutCasualty({facts: {casualty}, incomes}: Situation, deductions: Deductions): Found {
  if (casualty && yenOf(casualty.disasterSpending) > netCasualtyLoss(casualty).amountYen) {
    const message = text(
      '災害関連支出が、保険金を引いた後の損失を超えています。損害金額には支出も含め、支出は保険金で補われなかった分だけを入力してください。',
      'Disaster spending is more than the loss after insurance. Include the spending in the loss, and enter only the spending that insurance did not cover.',
    );
    return blocking('casualtySpending', message, casualty.loss.origin);
  }
  const message = text(
    '雑損控除が所得を超えています。超えた分の繰越しには対応していないため、国税庁の確定申告書等作成コーナーをご利用ください。',
    'Your casualty loss is more than your income, and Choba does not carry the rest forward. Use the National Tax Agency’s return site.',
  );
  return yenOf(deductions.casualty) > yenOf(incomes.total) && blocking('casualtyCarry', message);
}

function aboutLosses({facts, incomes, rules}: Situation): Found[] {
  const {taxYear, lossCarryYears} = rules;
  const [first, last] = [taxYear - lossCarryYears, taxYear - 1];
  const stray = facts.lossesBroughtForward?.find(
    ({year, amount}) => amount.amountYen > 0 && (year < first || year > last),
  );
  const lapsedYen = sumBy(incomes.losses.table, row => row.lapsedYen);
  return [
    stray && {
      id: 'incomeTax:lossOutsidePeriod',
      severity: 'warning',
      message: text(
        `${stray.year}年分の損失は差し引いていません。使えるのは${first}年分から${last}年分までの損失です。`,
        `The loss of ${stray.year} was not used. Only losses of ${first} to ${last} can be.`,
      ),
      fix: stray.amount.origin,
    },
    lapsedYen > 0 && {
      id: 'incomeTax:lossLapses',
      severity: 'notice',
      message: text(
        `${first}年分の損失のうち${yen(lapsedYen)}は、引ききれないまま繰越しの期限を迎えます。`,
        `${yen(lapsedYen)} of the loss of ${first} is still unused, and cannot be carried any further.`,
      ),
    },
  ];
}

/** Where the figures rest on a guess, on facts that disagree, or on law that we do not file. */
export function findingsOf(situation: Situation, deductions: Deductions): Finding[] {
  return [
    aboutYear(situation),
    ...aboutPeople(situation),
    aboutHousing(situation),
    aboutSlipCredit(situation),
    aboutCasualty(situation, deductions),
    ...aboutLosses(situation),
  ].filter(found => !!found);
}
