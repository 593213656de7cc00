import {type IsoDate, isoDate} from '@choba/core/dates';
import {usesHomeWorkerRule} from '@choba/core/filing/attachments';
import {sumBy} from '@choba/core/money';
import type {CasualtyDetails} from '@choba/core/return/inputs/amounts';
import type {Particulars} from '@choba/core/return/particulars';
import type {WorkedReturn} from '@choba/core/return/worked';
import {yenOf} from '@choba/core/tax/income/explain';
import type {CreditableGift} from '@choba/core/tax/income/facts';
import {isOnePercent} from '@choba/core/tax/income/rules/housingLoan';
import {eraDateWords} from '../../pdf/wording';
import type {ReturnSource} from '../../source';
import {andOthers, copiesFor, type Portion, portionOf} from '../rows';
import {giftsByClaim} from '../schedules/giftReceipts';
import {type PayerRow, PAYERS_ON_RETURN, payersOnReturn} from '../schedules/payers';
import {type FamilyRows, fillFamily} from './fillFamily';

export const ROWS = {schemes: 3, payers: PAYERS_ON_RETURN, relatives: 4, workers: 2};

type SchemeRow = Particulars['schemes'][number];

/** What stands once, on the first sheet. */
type Details = Pick<Particulars, 'premiums' | 'schemes' | 'widowCause' | 'residentTax'> &
  Pick<FamilyRows, 'spouse' | 'apart'> & {
    singleParent: boolean;
    student: {certificate: boolean} | null;
    disability: 'general' | 'special' | null;
    casualty: CasualtyDetails | null;
    gifts: {to: string; amountYen: number};
    occasional: {revenueYen: number; expensesYen: number; gainYen: number} | null;
    /** 前年中の開（廃）業: 1 for a business begun in the year, 2 for one ended. */
    openedOrClosed: {code: 1 | 2; date: IsoDate} | null;
    /** 特例適用条文等 */
    provisions: string;
  };

/** One sheet of 第二表. Further sheets hold only the rows that the first had no room for. */
export type SecondPage = Partial<Details> &
  Pick<FamilyRows, 'relatives' | 'workers'> & {payers: Portion<PayerRow>};

const GIFT_PROVISIONS: Record<CreditableGift, string> = {
  political: '措法41の18',
  npo: '措法41の18の2',
  publicInterest: '措法41の18の3',
};

function folded(rows: readonly SchemeRow[], room: number): SchemeRow[] {
  const rest = rows.slice(room - 1);
  const last = rest[0] && {
    ...rest[0],
    name: andOthers(
      rest.map(row => row.name),
      10,
    ),
    paidYen: sumBy(rest, row => row.paidYen),
    offSlipYen: sumBy(rest, row => row.offSlipYen),
  };
  return [...rows.slice(0, room - 1), ...(last ? [last] : [])];
}

/** Rows past the third are summed, but never across the two deductions. */
function schemeRows(rows: readonly SchemeRow[]): SchemeRow[] {
  // The box takes ten characters, which leaves no room for an aside such as （iDeCo）.
  const schemes = rows.map(row => ({...row, name: row.name.replace(/(?<=.)（.+）$/, '')}));
  const social = schemes.filter(({kind}) => kind === 'socialInsurance');
  const mutualAid = folded(
    schemes.filter(({kind}) => kind === 'mutualAid'),
    Math.max(1, ROWS.schemes - social.length),
  );
  return [...folded(social, ROWS.schemes - mutualAid.length), ...mutualAid];
}

function housingProvision({particulars, facts, computed}: WorkedReturn): string {
  const {amountYen} = computed.tax.housingCredit;
  const {movedInYear, purchase, smallHome} = facts.housingLoan ?? {};
  const kinds = {taxed: '（特定）', extended: smallHome ? '（特例特別特例）' : '（特別特定）'};
  const kind = purchase && isOnePercent({movedInYear, purchase}) ? kinds[purchase] : '';
  const movedIn = particulars.housing?.movedInDate;
  return amountYen > 0 && movedIn ? `${eraDateWords(movedIn)}居住開始${kind}` : '';
}

function provisionsOf(worked: WorkedReturn): string {
  const credits = worked.computed.tax.donationCredits.worksheets.map(
    ({kind}) => GIFT_PROVISIONS[kind],
  );
  return [housingProvision(worked), usesHomeWorkerRule(worked) && '措法27', ...credits]
    .filter(Boolean)
    .join('、');
}

function openedOrClosed({books: {period}, taxYear}: WorkedReturn): Details['openedOrClosed'] {
  if (period.to < isoDate(taxYear, 12, 31)) {
    return {code: 2, date: period.to};
  }
  return period.from > isoDate(taxYear, 1, 1) ? {code: 1, date: period.from} : null;
}

function detailsOf(worked: WorkedReturn, {spouse, apart}: FamilyRows): Details {
  const {particulars, facts} = worked;
  const {deductions} = worked.computed;
  const unmarried = yenOf(deductions.widowOrSingleParent) > 0 && facts.filer?.unmarried;
  const [revenueYen, expensesYen] = [
    yenOf(facts.occasional?.revenue),
    yenOf(facts.occasional?.expenses),
  ];
  return {
    spouse,
    apart,
    premiums: particulars.premiums,
    schemes: schemeRows(particulars.schemes),
    residentTax: particulars.residentTax,
    widowCause: unmarried === 'widow' ? particulars.widowCause : null,
    singleParent: unmarried === 'singleMother' || unmarried === 'singleFather',
    student: yenOf(deductions.student) > 0 ? {certificate: particulars.studentCertificate} : null,
    disability: facts.filer?.disability ?? null,
    casualty: yenOf(deductions.casualty) > 0 ? particulars.casualty : null,
    gifts: {
      to: andOthers(giftsByClaim(worked).deducted.map(gift => gift.payee)),
      amountYen: deductions.donation.giftsYen,
    },
    occasional:
      revenueYen > 0
        ? {revenueYen, expensesYen, gainYen: Math.max(0, revenueYen - expensesYen)}
        : null,
    openedOrClosed: facts.business ? openedOrClosed(worked) : null,
    provisions: provisionsOf(worked),
  };
}

export function fillSecondPages(source: ReturnSource): SecondPage[] {
  const family = fillFamily(source);
  const payers = payersOnReturn(source.worked);
  const sheet = (nth: number): SecondPage => ({
    payers: portionOf(payers, ROWS.payers, nth, row => row.withheldYen),
    relatives: family.relatives.slice(nth * ROWS.relatives, (nth + 1) * ROWS.relatives),
    workers: family.workers.slice(nth * ROWS.workers, (nth + 1) * ROWS.workers),
  });
  const further = copiesFor([
    [payers, ROWS.payers],
    [family.relatives, ROWS.relatives],
    [family.workers, ROWS.workers],
  ]).slice(1);
  return [{...sheet(0), ...detailsOf(source.worked, family)}, ...further.map(sheet)];
}
