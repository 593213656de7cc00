import {z} from 'zod';
import {type IsoDate, isRealDate, yearOf} from '../../dates';
import {
  type AssetAccount,
  assetFields,
  assetSchema,
  type FixedAsset,
  isAssetAccount,
} from '../../records/asset';
import {type FieldErrors, Refusal, refuseField} from '../../refusal';
import {usedAssetLife} from '../../tax/depreciation';
import {text} from '../../text';
import {check, CHOOSE, fitWords, REQUIRED} from '../../validation';
import type {Books} from '../books';
import type {Chart} from '../chart';
import {businessPercentIn, firstYearOnBooks} from '../closing/register';
import {type TreatmentChoice, treatmentChoices} from '../treatments';
import type {Purchase} from './purchases';

/**
 * How it comes onto the books: its purchase is there already or predates them, is to be booked now,
 * has a value from other books, or was private property.
 */
export type Origin = 'booked' | 'unbooked' | 'otherBooks' | 'private';

type Retirement = NonNullable<FixedAsset['retirement']>;

/** An asset as seen from one tax year, while it is being filled in. Null is an empty field. */
export type AssetForm = {
  name: string;
  accountId: AssetAccount | null;
  quantity: string;
  costYen: number | null;
  acquiredOn: IsoDate | null;
  /** Empty for the day of purchase. */
  inServiceOn: IsoDate | null;
  lifeYears: number | null;
  /** A second-hand item's age when it was bought, which shortens that life. */
  ageMonths: number | null;
  treatment: TreatmentChoice['treatment'] | null;
  /** The share in that year. */
  businessPercent: number | null;
  /** The start-up costs to expense in that year. Empty spreads them evenly. */
  chargeYen: number | null;
  origin: Origin | null;
  paidFromId: string;
  bookValueYen: number | null;
  retirement: {[Field in keyof Retirement]: Retirement[Field] | null};
};

export type AssetContext = {
  id: string;
  taxYear: number;
  books: Books;
  held?: FixedAsset;
  entryId: string | null;
};

export const BLANK_ASSET: AssetForm = {
  name: '',
  accountId: null,
  quantity: '',
  costYen: null,
  acquiredOn: null,
  inServiceOn: null,
  lifeYears: null,
  ageMonths: null,
  treatment: null,
  businessPercent: 100,
  chargeYen: null,
  origin: null,
  paidFromId: '',
  bookValueYen: null,
  retirement: {how: null, date: null, priceYen: null},
};

export function formOfPurchase({entry, line}: Purchase, chart: Chart): AssetForm {
  const {role} = chart.get(line.accountId);
  return {
    ...BLANK_ASSET,
    name: fitWords(entry.description, 50),
    accountId: isAssetAccount(role) ? role : null,
    costYen: line.amountYen,
    acquiredOn: entry.date,
  };
}

function originOf({broughtIn, inServiceOn}: FixedAsset): Origin {
  if (!broughtIn) {
    return 'booked';
  }
  return broughtIn.taxYear === yearOf(inServiceOn) ? 'private' : 'otherBooks';
}

export function formOfAsset(asset: FixedAsset, taxYear: number): AssetForm {
  const {name, accountId, quantity, costYen, acquiredOn, inServiceOn, lifeYears, treatment} = asset;
  return {
    ...BLANK_ASSET,
    ...{name, accountId, quantity, costYen, acquiredOn, lifeYears},
    inServiceOn: inServiceOn === acquiredOn && !asset.broughtIn ? null : inServiceOn,
    treatment: treatment === 'startup' ? null : treatment,
    businessPercent: businessPercentIn(asset, taxYear),
    chargeYen: asset.chosenCharges.find(charge => charge.taxYear === taxYear)?.amountYen ?? null,
    origin: originOf(asset),
    bookValueYen: asset.broughtIn?.bookValueYen ?? null,
    retirement: asset.retirement ?? BLANK_ASSET.retirement,
  };
}

export function isStartup({accountId}: AssetForm): boolean {
  return accountId === 'startupCosts';
}

export function isFromEarlierYear({acquiredOn}: AssetForm, taxYear: number): boolean {
  return acquiredOn !== null && isRealDate(acquiredOn) && yearOf(acquiredOn) < taxYear;
}

/** The origins that its date and kind allow. */
export function originsFor(form: AssetForm, taxYear: number): Origin[] {
  const bought: Origin[] = isFromEarlierYear(form, taxYear)
    ? ['booked', 'otherBooks']
    : ['unbooked', 'booked'];
  return isStartup(form) ? bought : [...bought, 'private'];
}

export function lifeOf({lifeYears, ageMonths}: AssetForm): number | null {
  return lifeYears && ageMonths && ageMonths > 0 ? usedAssetLife(lifeYears, ageMonths) : lifeYears;
}

/** The year on whose 1 January a value from other books stands. */
export function valueYearOf({held, taxYear}: Pick<AssetContext, 'held' | 'taxYear'>): number {
  return held && originOf(held) === 'otherBooks' ? firstYearOnBooks(held) : taxYear;
}

/** Consumption tax counts taking an asset private as a sale at its value (消費税法 第4条第5項). */
export function needsPrice(
  {retirement: {how}}: AssetForm,
  {books}: Pick<AssetContext, 'books'>,
): boolean {
  return (
    how === 'sold' ||
    (how === 'private' && books.years.some(year => year.profile.consumptionTaxLiable))
  );
}

const STARTUP = {treatment: 'startup', lifeYears: 5, businessPercent: 100, retirement: null};

/** The record that the form describes, not yet checked. */
function inputOf(
  form: AssetForm,
  context: AssetContext,
): Partial<Record<keyof FixedAsset, unknown>> {
  const {id, taxYear, held, entryId} = context;
  const {origin, bookValueYen, chargeYen, retirement} = form;
  const inServiceOn = (!isStartup(form) && form.inServiceOn) || form.acquiredOn;
  const joinedIn = origin === 'private' && inServiceOn ? yearOf(inServiceOn) : valueYearOf(context);
  const chosenCharges = [
    ...(chargeYen === null ? [] : [{taxYear, amountYen: chargeYen}]),
    ...(held?.chosenCharges ?? []).filter(charge => charge.taxYear !== taxYear),
  ];
  return {
    ...form,
    id,
    entryId,
    inServiceOn,
    lifeYears: lifeOf(form),
    laterShares: held?.laterShares,
    broughtIn:
      origin === 'private' || origin === 'otherBooks' ? {taxYear: joinedIn, bookValueYen} : null,
    retirement: retirement.how && {
      ...retirement,
      priceYen: needsPrice(form, context) ? retirement.priceYen : retirement.priceYen || 0,
    },
    ...(isStartup(form) && {...STARTUP, chosenCharges}),
  };
}

/** A share that changes after the first year counts from this one on, and earlier years keep theirs. */
function keepingEarlierShares(asset: FixedAsset, {held, taxYear}: AssetContext): FixedAsset {
  const others = asset.laterShares.filter(share => share.fromYear !== taxYear);
  if (!held || firstYearOnBooks(asset) >= taxYear) {
    return {...asset, laterShares: others.filter(share => share.fromYear > taxYear)};
  }
  const percent = asset.businessPercent;
  const changed = percent !== businessPercentIn(held, taxYear - 1);
  return {
    ...asset,
    businessPercent: held.businessPercent,
    laterShares: changed ? [...others, {fromYear: taxYear, percent}] : others,
  };
}

/** What the form leads to so far: the ways to expense it and, once a lawful one is chosen, the asset. */
export function outlookOf(
  form: AssetForm,
  context: AssetContext,
): {choices: TreatmentChoice[]; asset: FixedAsset | null} {
  // Neither its name nor a half-typed retirement should hide the comparison.
  const {date} = form.retirement;
  const retirement =
    date && isRealDate(date) ? {...form.retirement, priceYen: 0} : BLANK_ASSET.retirement;
  const sketch = {
    ...form,
    name: '-',
    quantity: '',
    treatment: form.treatment ?? 'straight',
    retirement,
  };
  const checked = check(assetFields, inputOf(sketch, context));
  if (!checked.ok) {
    return {choices: [], asset: null};
  }
  const asset = keepingEarlierShares(checked.value, context);
  if (isStartup(form)) {
    return {choices: [], asset};
  }
  const choices = treatmentChoices(asset, context.books);
  const lawful = choices.some(({treatment, problem}) => treatment === form.treatment && !problem);
  return {choices, asset: lawful ? asset : null};
}

const NO_TREATMENT = text('経費にする方法を選んでください', 'Choose how to expense it');
const NO_ORIGIN = text('帳簿への載せ方を選んでください', 'Choose how it enters the books');
const ageSchema = z.object({ageMonths: z.int().min(0).max(1200).nullable()});

/** What the form needs beyond the record's own rules. */
function formProblems(form: AssetForm): FieldErrors {
  const {origin} = form;
  const age = check(ageSchema, form);
  return {
    ...(!age.ok && !isStartup(form) && age.fields),
    ...(!form.treatment && !isStartup(form) && {treatment: NO_TREATMENT}),
    ...(!origin && {origin: NO_ORIGIN}),
    ...(origin === 'unbooked' && !form.paidFromId && {paidFromId: CHOOSE}),
    ...(origin === 'private' && !form.inServiceOn && {inServiceOn: REQUIRED}),
    // Private use wore it down by rules of its own (所得税法施行令 第135条), so its cost will not do.
    ...(origin === 'private' && form.bookValueYen === null && {'broughtIn.bookValueYen': REQUIRED}),
  };
}

/** The asset to save. Throws a `Refusal` that names each field at fault. */
export function finishedAsset(form: AssetForm, context: AssetContext): FixedAsset {
  const checked = check(assetSchema, inputOf(form, context));
  const fields = {...(!checked.ok && checked.fields), ...formProblems(form)};
  const [reason] = Object.values(fields);
  if (reason || !checked.ok) {
    throw new Refusal('invalid', reason ?? REQUIRED, fields);
  }
  const asset = keepingEarlierShares(checked.value, context);
  const choices = treatmentChoices(asset, context.books);
  const problem = choices.find(choice => choice.treatment === asset.treatment)?.problem;
  if (problem && asset.treatment !== context.held?.treatment) {
    throw refuseField('treatment', problem);
  }
  return asset;
}
