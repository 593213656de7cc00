import {idsInRoles} from '../../../books/chart';
import type {LineTotal} from '../../../books/totals';
import {formatYen, shareFloor, sumBy} from '../../../money';
import {text} from '../../../text';
import {bearsTax, sectionOf} from '../accountTable';
import {mayElectLate} from '../availability';
import {costYen} from '../comparison';
import type {DealingKind} from '../dealings';
import {overInBasePeriod} from '../liability';
import {LOCAL_SHARE} from '../rates';
import {METHOD_NAMES} from '../rules';
import {momentOf} from '../trade';
import {type Check, warning} from './finding';

const basePeriodInDoubt: Check = ({taxYear, hints, interview: {answers}}) => {
  const books = hints.basePeriodOverLimit;
  const against = books?.value
    ? books.source
    : answers.basePeriodOverLimit &&
      text('前の質問では1,000万円超と回答しています', 'You also said that they were over it');
  return (
    against &&
    !overInBasePeriod(answers) &&
    warning(
      'basePeriodInDoubt',
      text(
        `${taxYear - 2}年の課税売上高は1,000万円以下という回答です。${against.ja}。どちらが正しいか確認してください`,
        `Your answers put your ${taxYear - 2} taxable sales at ¥10,000,000 or less. ${against.en}. Check which is right`,
      ),
      answers.basePeriodSalesYen === undefined ? 'basePeriodOverLimit' : 'basePeriodSalesYen',
    )
  );
};

const choiceClosed: Check = ({wanted, chosen}) =>
  wanted &&
  chosen &&
  wanted !== chosen.method &&
  warning(
    'choiceClosed',
    text(
      `選んでいた${METHOD_NAMES[wanted].ja}は使えないため、${METHOD_NAMES[chosen.method].ja}で計算しています`,
      `The ${METHOD_NAMES[wanted].en} that you chose is not open to you, so the return uses the ${METHOD_NAMES[chosen.method].en}`,
    ),
  );

const choiceCostsMore: Check = ({chosen, recommended}) => {
  if (!chosen || !recommended || costYen(chosen) === costYen(recommended)) {
    return null;
  }
  const {ja, en} = METHOD_NAMES[recommended.method];
  const saving = formatYen(costYen(chosen) - costYen(recommended));
  return warning(
    'choiceCostsMore',
    text(`${ja}を選ぶと、消費税が${saving}少なくなります`, `The ${en} would save you ${saving}`),
  );
};

const lateElectionSaves: Check = ({taxYear, interview: {answers}, methods, recommended}) => {
  const simplified = methods.find(({method}) => method === 'simplified')?.tax;
  const savingYen = recommended && simplified ? costYen(recommended) - costYen(simplified) : 0;
  const saving = formatYen(savingYen);
  return (
    savingYen > 0 &&
    mayElectLate(taxYear, answers) &&
    warning(
      'lateElection',
      text(
        `${taxYear - 1}年分を2割特例で申告していれば、申告期限までに簡易課税を届け出ると消費税が${saving}少なくなります。届け出ると2年間は一般課税に戻れません`,
        `If you filed ${taxYear - 1} under the 20% relief, electing the simplified method by the filing deadline would save you ${saving}. The election binds you for two years`,
      ),
      'simplifiedElected',
    )
  );
};

/** The ratio can make a relief look the cheaper, above all in a year of costs and no sales. */
const proportionalCredit: Check = ({methods, recommended}) => {
  const general = methods.find(
    ({method, status}) => method === 'general' && status === 'open',
  )?.tax;
  if (!recommended || general?.schedule.kind !== 'general') {
    return null;
  }
  const {purchaseTax, allocated, taxablePercent} = general.schedule;
  const lostYen = purchaseTax.total.amountYen - allocated.total.amountYen;
  const localYen = shareFloor(lostYen, LOCAL_SHARE.numerator, LOCAL_SHARE.denominator);
  const mostYen = lostYen + localYen - (costYen(general) - costYen(recommended));
  const most = formatYen(mostYen);
  return (
    mostYen > 0 &&
    warning(
      'proportionalCredit',
      text(
        `課税売上の割合が${taxablePercent}%なので、一般課税では支払った消費税もその割合だけ差し引きます（一括比例配分方式、2年間継続）。帳場が対応していない個別対応方式なら、最大で約${most}有利になります。提出する前に、税務署か税理士に相談してください`,
        `${taxablePercent}% of your sales are taxable, so the general method deducts only that share of the tax on purchases (一括比例配分方式, which binds you for two years). Matching each purchase to its sales (個別対応方式), which Choba does not do, could save up to about ${most}. Ask your tax office or a tax accountant before you file`,
      ),
    )
  );
};

const REVERSALS: readonly DealingKind[] = ['salesReturn', 'badDebt', 'purchaseReturn'];

/** 消費税法基本通達 12-1-8, 14-1-6 and 14-2-4. */
const reversalsOfExemptDealings: Check = ({hints, interview: {answers}, dealings}) => {
  const wasExempt = answers.exemptLastYear ?? hints.exemptLastYear?.value;
  const reversal = dealings.find(({kind}) => REVERSALS.includes(kind));
  return (
    (wasExempt || answers.registeredThisYear) &&
    reversal &&
    warning(
      'reversalsOfExemptDealings',
      text(
        '免税だったときの取引の返品や貸倒れは、消費税の計算に入れません。該当する仕訳があれば「不課税」にしてください',
        'Returns and bad debts on dealings from when you were exempt do not count. Mark any such entry as out of scope',
      ),
      reversal.figure.origin,
    )
  );
};

const assetCredits: Check = ({books: {chart, entered, disposals}, interview: {answers}}) => {
  const lines = entered.filter(
    line =>
      line.side === 'credit' &&
      !momentOf(line, answers).beforeRegistration &&
      bearsTax(line) &&
      sectionOf(chart.get(line.accountId)) === 'assets',
  );
  const amount = formatYen(sumBy(lines, line => line.amountYen));
  return (
    answers.soldAssets === false &&
    disposals.length === 0 &&
    lines.length > 0 &&
    warning(
      'assetCredits',
      text(
        `固定資産を減らす仕訳（${amount}）を、購入の返品として計算しています。売却なら固定資産台帳に記録し、償却や廃棄なら「不課税」にしてください`,
        `Entries that reduce fixed assets (${amount}) count as refunds on their purchase. If you sold something, record the sale under fixed assets; if you wrote it down or scrapped it, mark the line as out of scope`,
      ),
      {at: 'journal', filter: {accountIds: [...new Set(lines.map(line => line.accountId))]}},
    )
  );
};

const unpricedDisposal: Check = ({books: {disposals}, liability}) => {
  const unpriced = disposals.find(
    ({date, price}) =>
      liability.status === 'liable' && date >= liability.from && price.amountYen === 0,
  );
  return (
    unpriced &&
    warning(
      'unpricedDisposal',
      text(
        `「${unpriced.asset.name}」を手放したときの金額が0円です。売却代金や、私用に移したときの時価には消費税がかかります`,
        `${unpriced.asset.name} left the business at a price of ¥0. Consumption tax is due on what it sold for, or on its market value if you kept it for private use`,
      ),
      unpriced.price.origin,
    )
  );
};

/** Rent with a private share is nearly always a home's, which bears no tax (消費税法 別表第二 第13号). */
const homeRentCredited: Check = ({books: {chart, entered, businessLines}, chosen}) => {
  const accountIds = idsInRoles(chart, ['rent']);
  const taxedYen = (lines: readonly LineTotal[]) =>
    sumBy(lines, line =>
      bearsTax(line) && accountIds.includes(line.accountId) ? line.amountYen : 0,
    );
  return (
    chosen?.method === 'general' &&
    taxedYen(businessLines()) < taxedYen(entered) &&
    warning(
      'homeRentCredited',
      text(
        '家事按分した家賃の消費税を差し引いています。住まいとして借りている家の家賃には消費税がかからないので、その場合は「非課税」に直してください',
        'You deduct tax on rent that is partly private. A home lease bears no consumption tax: if yours is one, mark the rent as non-taxable',
      ),
      {at: 'journal', filter: {accountIds}},
    )
  );
};

/** Likely mistakes, and money left on the table. */
export const WARNINGS: readonly Check[] = [
  basePeriodInDoubt,
  choiceClosed,
  choiceCostsMore,
  lateElectionSaves,
  proportionalCredit,
  reversalsOfExemptDealings,
  assetCredits,
  homeRentCredited,
  unpricedDisposal,
];
