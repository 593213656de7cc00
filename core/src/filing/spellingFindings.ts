import {blocking, type Finding, warning} from '../finding';
import type {Place} from '../place';
import {atQuestion} from '../return/facts/figures';
import {LAST_YEAR_WITH_HOUSEHOLDER} from '../return/inputs/filer';
import type {WorkedReturn} from '../return/worked';
import {text} from '../text';
import {etaxSpelling, forbiddenCharacters, NO_SPELLING} from './characters';
import type {TaxKind} from './printouts';

type Named = readonly [words: string | undefined, fix: Place | undefined];

const DETAILS: Place = {at: 'wizard', step: 'details'};

/** The names and addresses of the filer and the family, which only the filer may respell. */
function ownNames({particulars, taxYear}: WorkedReturn, tax: TaxKind): Named[] {
  const {fullName, filer, family} = particulars;
  const onBoth: Named[] = [
    [fullName, {at: 'profile'}],
    [filer?.address, DETAILS],
    [filer?.tradeName, DETAILS],
  ];
  if (tax === 'consumptionTax') {
    return onBoth;
  }
  const people = [family.spouse, ...family.relatives].flatMap((person): Named[] => {
    if (person?.worker) {
      return [[person.worker.name, {at: 'yearEnd', step: 'family'}]];
    }
    if (!person?.listed) {
      return [];
    }
    const sent = person.home === 'together' ? [person.name] : [person.name, person.address];
    return sent.map(words => [
      words,
      atQuestion(person === family.spouse ? 'spouse' : 'dependants'),
    ]);
  });
  const householder = taxYear <= LAST_YEAR_WITH_HOUSEHOLDER ? filer?.householder : '';
  return [
    ...onBoth,
    [filer?.newYearAddress, DETAILS],
    [filer?.businessAddress, DETAILS],
    [householder, DETAILS],
    ...people,
  ];
}

function partyNames({books}: WorkedReturn): Named[] {
  const payees = [...books.landlords, ...books.lenders, ...books.feePayees];
  return [...books.clients, ...books.suppliers, ...payees.filter(row => row.listed)].map(
    ({name}) => [name, {at: 'journal', filter: {counterparty: name}}],
  );
}

/** Payers, payees and the like, whose names may be spread over hundreds of records. */
function otherNames(worked: WorkedReturn): Named[] {
  const {computed, items, books, particulars} = worked;
  return [
    ...computed.tax.withheld.byPayer.map(({payer, gross}): Named => [payer, gross.origin]),
    ...items.flatMap(({id, payee, patient}) =>
      [payee, patient].map((name): Named => [name, {at: 'deductionItem', id}]),
    ),
    ...(particulars.attachedStatement ? partyNames(worked) : []),
    ...books.staff.map(({name}): Named => [name, {at: 'yearEnd'}]),
  ];
}

/** Each name once, with its characters at fault. */
function misspelt(names: readonly Named[]) {
  return Array.from(new Map(names), ([words = '', fix]) => ({
    words,
    fix,
    faults: forbiddenCharacters(words).join(''),
  })).filter(({faults}) => faults);
}

function askToRespell(names: readonly Named[]): Finding[] {
  return misspelt(names).map(({words, fix, faults}) => {
    const proposed = etaxSpelling(words);
    const advice = proposed.includes(NO_SPELLING)
      ? text('近い文字か、かなに書き換えてください', 'Use a similar character or kana instead')
      : text(
          `「${proposed}」などに書き換えてください`,
          `Change it to “${proposed}” or another spelling`,
        );
    const message = text(
      `「${words}」の「${faults}」はe-Taxで使えない文字です。${advice.ja}`,
      `e-Tax cannot take “${faults}” in “${words}”. ${advice.en}`,
    );
    return blocking(`etax:spelling:${words}`, message, fix);
  });
}

function showSpellings(names: readonly Named[]): Finding[] {
  return misspelt(names).map(({words, fix, faults}) => {
    const sent = etaxSpelling(words);
    const message = text(
      `「${faults}」はe-Taxで使えないため、「${words}」は「${sent}」として送信します`,
      `e-Tax cannot take “${faults}”, so “${words}” will be sent as “${sent}”`,
    );
    return warning(`etax:spelling:${words}`, message, fix);
  });
}

/** Nothing is respelt unseen: the filer's own names block, and anyone else's is shown first. */
export function spellingFindings(worked: WorkedReturn, tax: TaxKind): Finding[] {
  const own = ownNames(worked, tax);
  const asked = new Map(own);
  const others = tax === 'incomeTax' ? otherNames(worked) : [];
  return [...askToRespell(own), ...showSpellings(others.filter(([words]) => !asked.has(words)))];
}

/** For the consumption tax refund schedule, which lists clients and suppliers. */
export function partySpellings(worked: WorkedReturn): Finding[] {
  return showSpellings(partyNames(worked));
}
