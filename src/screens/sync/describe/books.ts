import {STEP_TEXTS} from '@choba/core/books/closing/checklist';
import {longDate} from '@choba/core/dateWords';
import {
  alike,
  asYear,
  type Field,
  type Fields,
  fields,
  inDigits,
  inPercent,
  inYen,
  joined,
  listOf,
  NOT_ENTERED,
  oneOf,
  UNANSWERED,
  written,
  yesNo,
} from '@choba/core/describe/telling';
import type {FixedAsset} from '@choba/core/records/asset';
import type {
  BusinessShare,
  FamilyWorker,
  OpeningBalance,
  PartyDetails,
  Worker,
  YearEnd,
} from '@choba/core/records/yearEnd';
import {TREATMENT_NAMES} from '@choba/core/tax/depreciation';
import {booksWords as form} from '../../../i18n/catalogs/books';
import {commonWords as common} from '../../../i18n/catalogs/common';
import {journalWords as journal} from '../../../i18n/catalogs/journal';
import {fieldWords as own} from '../../../i18n/catalogs/sync/fields';
import type {Kind} from './kind';

const laterShares = listOf<FixedAsset['laterShares'][number]>(
  ({fromYear}) => asYear(fromYear),
  ({percent}) => inPercent(percent),
);

const chosenCharges = listOf<FixedAsset['chosenCharges'][number]>(
  ({taxYear}) => asYear(taxYear),
  ({amountYen}) => inYen(amountYen),
);

const broughtIn = fields<NonNullable<FixedAsset['broughtIn']>>({
  taxYear: [common.taxYear, asYear],
  bookValueYen: [own.bookValue, inYen, journal.automatic],
});

const retirement = fields<NonNullable<FixedAsset['retirement']>>({
  date: [journal.date, longDate],
  how: [form.retiredHow, how => form[`retired_${how}`]],
  priceYen: [form.price, inYen],
});

export const assets: Kind<FixedAsset> = {
  heading: ({name, acquiredOn, costYen}) => ({
    name: written(name),
    kind: form.asset,
    when: longDate(acquiredOn),
    amountYen: costYen,
  }),
  parts: (asset, names) =>
    fields<FixedAsset>({
      id: null,
      name: [journal.accountName, written],
      accountId: [journal.account, names.account],
      quantity: [form.quantity, written],
      costYen: [form.cost, inYen],
      acquiredOn: [form.acquiredOn, longDate],
      inServiceOn: [form.inServiceOn, longDate],
      treatment: [form.treatment, oneOf({...TREATMENT_NAMES, startup: own.startup})],
      lifeYears: [form.lifeYears, inDigits],
      businessPercent: [form.businessPercent, inPercent],
      laterShares: [own.laterShares, laterShares],
      chosenCharges: [own.chosenCharges, chosenCharges],
      entryId: [own.fromEntry, names.entry],
      broughtIn: [own.broughtIn, broughtIn, common.no],
      retirement: [form.retirement, retirement],
    })(asset),
};

const byName = ({name}: {name: string}) => written(name);

const worker: Fields<Worker> = {
  name: [form.workerName, written],
  birthDate: [form.birthDate, longDate],
  months: [form.monthsWorked, inDigits],
  payYen: [form.payYen, inYen],
  bonusYen: [form.bonusYen, inYen],
  withheldYen: [form.withheldYen, inYen],
};

const familyWorker = fields<FamilyWorker>({
  ...worker,
  relation: [form.relation, written],
  spouse: [form.isSpouse, yesNo],
  duties: [form.duties, written],
});

const party = fields<PartyDetails>({
  name: [journal.accountName, written],
  printedName: [form.printedName, written],
  address: [form.address, written],
  registrationNo: [form.registrationNo, written],
  property: [form.property, written],
  keyMoneyYen: [form.keyMoneyYen, inYen],
  renewalYen: [form.renewalYen, inYen],
  adviser: [form.parties_advisers, yesNo],
  withheldYen: [form.withheldYen, inYen],
  privateLender: [form.parties_lenders, yesNo],
  owedYen: [form.owedYen, inYen],
});

const checklist = fields<YearEnd['checklist']>(
  alike(STEP_TEXTS, (step): Field<'done' | 'none'> => [
    STEP_TEXTS[step].title,
    oneOf({done: common.done, none: form.doesNotApply}),
    UNANSWERED,
  ]),
);

export const yearEnds: Kind<YearEnd> = {
  heading: ({taxYear}) => ({kind: own.yearEndAnswers, when: asYear(taxYear)}),
  parts(yearEnd, names) {
    const balances = listOf<OpeningBalance>(
      ({accountId, counterparty}) =>
        joined([names.account(accountId), counterparty !== '' && written(counterparty)]),
      ({amountYen}) => inYen(amountYen),
    );
    const shares = listOf<BusinessShare>(
      ({accountId}) => names.account(accountId),
      ({percent}) => inPercent(percent),
    );
    return fields<YearEnd>({
      id: null,
      taxYear: [common.taxYear, asYear],
      checklist: [journal.page_YearEnd, checklist],
      openedOn: [form.openedOn, longDate],
      closedOn: [form.closedOn, longDate],
      openingBalances: [STEP_TEXTS.opening.title, balances, form.carryOpening],
      closingStockYen: [STEP_TEXTS.stock.title, inYen, NOT_ENTERED],
      businessShares: [STEP_TEXTS.homeOffice.title, shares],
      familyWorkers: [STEP_TEXTS.family.title, listOf<FamilyWorker>(byName, familyWorker)],
      staff: [form.staff, listOf<Worker>(byName, fields<Worker>(worker))],
      parties: [own.parties, listOf<PartyDetails>(byName, party)],
      remarks: [form.remarks, written],
    })(yearEnd);
  },
};
