import {partyKey} from '../../books/partyKey';
import {longDate} from '../../dateWords';
import {checkSlip} from '../../deductions/slipCheck';
import {notice, warning} from '../../finding';
import {formatYen as yen, sumBy} from '../../money';
import {yenOf} from '../../tax/income/explain';
import type {YearLoss} from '../../tax/income/facts';
import {text} from '../../text';
import {atQuestion} from '../facts/figures';
import {relativesOn} from '../family';
import {isOpen} from '../questions/interview';
import type {Check} from './check';

const noIncome: Check = ({hasIncome, steps}) =>
  !hasIncome &&
  !steps.some(isOpen) &&
  warning(
    'noIncome',
    text(
      '収入が1件もありません。入力もれがないか確認してください',
      'No income is recorded. Check that none is missing',
    ),
    {at: 'wizard', step: 'income'},
  );

const businessOutsideMode: Check = ({profile}) =>
  profile.mode === 'deductionsOnly' &&
  profile.finderAnswers.businessIncome === true &&
  warning(
    'businessOutsideMode',
    text(
      'モード診断では事業の収入があると答えています。事業の収入を申告するには「事業」モードに変えてください',
      'You told the Mode Finder that you have business income. To report it, switch to Business mode',
    ),
    {at: 'profile'},
  );

/** A return starts afresh, so whatever the employer allowed and the return leaves out is lost. */
const lessThanSlip: Check = ({slips, steps, computed, rules}) => {
  const slip = slips.find(each => each.yearEndAdjusted);
  if (!slip || steps.some(isOpen)) {
    return false;
  }
  const {subtotalYen, basic, life} = computed.deductions;
  const basicYen =
    slip.basicDeductionYen ?? Math.max(...rules.allowances.basic.map(band => band[1]));
  const shortYen = Math.max(
    (slip.deductionsTotalYen ?? 0) - basicYen - (subtotalYen - basic.amountYen),
    slip.lifeDeductionYen - life.amountYen,
  );
  const message = text(
    `この申告の控除は、年末調整より${yen(shortYen)}少なくなっています。家族や、源泉徴収票の保険料の入力もれがないか確認してください`,
    `This return claims ${yen(shortYen)} less than your year-end adjustment did. Check that no relative, and no premium on the slip, is missing`,
  );
  return shortYen > 0 && warning('lessThanSlip', message, {at: 'slip', id: slip.id});
};

const doubtfulSlips: Check = ({slips}) =>
  slips.flatMap(slip => {
    const {id, payer} = slip;
    const message = text(
      `${payer}の源泉徴収票は、金額どうしの計算が合いません。入力を確認してください`,
      `The figures on the slip from ${payer} do not add up. Check what was entered`,
    );
    return checkSlip(slip).length > 0 ? warning(`slip:${id}`, message, {at: 'slip', id}) : [];
  });

const fewerThanSlip: Check = ({slips, answers, family}) => {
  const counted = Math.max(0, ...slips.map(slip => relativesOn(slip).length));
  const message = text(
    `源泉徴収票には扶養親族が${counted}人載っています。入力もれがないか確認してください`,
    `Your slip counts ${counted} ${counted === 1 ? 'dependant' : 'dependants'}. Check that nobody is missing`,
  );
  const entered = answers.dependants ? family.relatives.length : 0;
  return entered < counted && warning('fewerThanSlip', message, atQuestion('dependants'));
};

const unnamedPayer: Check = ({computed}) => {
  const row = computed.tax.withheld.byPayer.find(({payer}) => !payer);
  const message = text(
    '源泉徴収された売上に取引先の名前がありません。申告書には支払者の名前を記載します',
    'Tax was withheld on a sale that names no client. The return lists each payer by name',
  );
  return row && warning('unnamedPayer', message, row.withheld.origin);
};

/** Totals typed in one mode stay on the return when the journal takes over in another. */
const sideIncomeTwice: Check = ({profile, record, books}) => {
  const clients = books.clients.filter(client => client.salesYen > 0);
  const twin = record.incomes.find(
    ({kind, payer}) =>
      kind === 'sideWork' &&
      clients.some(({name}) => profile.mode === 'sideJob' || partyKey(name) === partyKey(payer)),
  );
  if (!twin) {
    return false;
  }
  const {payer, grossYen} = twin;
  const message = text(
    `${payer}からの収入${yen(grossYen)}を、帳簿の売上とは別に数えています。帳簿にも記録していれば、こちらの入力を削除してください`,
    `${yen(grossYen)} from ${payer} counts on top of the sales in your journal. If it is in the journal too, delete it here`,
  );
  return warning('sideIncomeTwice', message, atQuestion('sideWork'));
};

/** Last year may be filed or corrected after this year's question was answered. */
const lossesDiffer: Check = ({carried, facts, taxYear}) => {
  const totalOf = (losses: readonly YearLoss[] = []) => sumBy(losses, loss => yenOf(loss.amount));
  const [left, brought] = [carried?.losses, facts.lossesBroughtForward].map(totalOf).map(yen);
  const message = text(
    `${taxYear - 1}年分の申告で繰り越した赤字は${left}ですが、この申告では${brought}になっています`,
    `Your ${taxYear - 1} return carries a loss of ${left} forward, but this return brings in ${brought}`,
  );
  return (
    carried?.filed && left !== brought && warning('lossesDiffer', message, atQuestion('losses'))
  );
};

const late: Check = ({today, deadline, profile, answers, computed}) => {
  const {ja, en} = longDate(deadline);
  const message = text(
    `申告期限（${ja}）を過ぎています。加算税や延滞税がかかることがあるため、早めに申告して納めてください`,
    `The deadline of ${en} has passed. A penalty and interest may be added, so file and pay soon`,
  );
  const unfiled = !profile.locked && !answers.alreadyFiled;
  return today > deadline && unfiled && computed.filingDuty.mustFile && warning('late', message);
};

const costlierChoice: Check = ({choices}) =>
  choices.flatMap(({id, title, options}) => {
    const extra = options.find(option => option.chosen)?.extraYen ?? 0;
    const {label} = options.find(option => option.recommended)!;
    const message = text(
      `${title.ja}：「${label.ja}」にすると、所得税と住民税が合わせて約${yen(extra)}少なくなります`,
      `${title.en}: “${label.en}” would save about ${yen(extra)} of income and resident tax`,
    );
    return extra > 0 ? notice(`choice:${id}`, message, {at: 'wizard', step: id}) : [];
  });

const noHealthCheck: Check = ({answers}) =>
  answers.healthCheck === false &&
  !answers.medicinesForTreatment &&
  notice(
    'noHealthCheck',
    text(
      '健康診断や予防接種を受けていない年は、セルフメディケーション税制を使えません。市販薬の購入費は計算に入れていません',
      'Self-medication needs a health check or vaccination in the year, so those purchases are not counted',
    ),
    atQuestion('healthCheck'),
  );

const smallSideIncome: Check = ({profile, books, computed: {filingDuty, incomes, tax}, rules}) => {
  const limitYen = rules.filingDuty.otherIncomeLimitYen;
  const isSideJob = profile.mode === 'sideJob';
  // Empty books show only that nothing has been recorded yet.
  const unrecorded = isSideJob && yenOf(books.figures.revenue) + yenOf(incomes.sideWork) === 0;
  if (unrecorded && profile.finderAnswers.sideIncomeOverLimit) {
    return false;
  }
  if (filingDuty.excused) {
    return (isSideJob || yenOf(tax.balance) > 0) && notice('mayNotNeedToFile', filingDuty.reason);
  }
  const message = text(
    `給与のある方は、副業のもうけが${yen(limitYen)}以下なら、所得税の確定申告が不要なことがあります。その場合も住民税の申告は必要です。申告するときは、副業の分も含めます。`,
    `With side income of ${yen(limitYen)} or less, an employee may not need to file a national return. Resident tax still applies, and anyone who files must include the income.`,
  );
  const small = !filingDuty.tested && yenOf(incomes.sideWork) <= limitYen;
  return isSideJob && small && notice('mayNotNeedToFile', message);
};

const oneStop: Check = ({facts}) =>
  yenOf(facts.gifts?.hometown) > 0 &&
  notice(
    'oneStop',
    text(
      '確定申告をすると、ふるさと納税のワンストップ特例は無効になります。申請済みの寄附もすべて入っているか確認してください',
      'Filing voids your one-stop donation forms. Check that every hometown donation of the year is included',
    ),
    {at: 'deductions'},
  );

export const ADVICE: readonly Check[] = [
  late,
  noIncome,
  businessOutsideMode,
  doubtfulSlips,
  lessThanSlip,
  fewerThanSlip,
  unnamedPayer,
  sideIncomeTwice,
  lossesDiffer,
  smallSideIncome,
  oneStop,
  noHealthCheck,
  costlierChoice,
];
