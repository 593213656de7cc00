import type {z} from 'zod';
import {accountSchema} from '../records/account';
import {assetSchema} from '../records/asset';
import {connectionSchema} from '../records/connection';
import {consumptionReturnSchema} from '../records/consumptionReturn';
import {deductionItemSchema} from '../records/deductionItem';
import {dismissalSchema} from '../records/dismissal';
import {documentSchema} from '../records/document';
import {entrySchema} from '../records/entry';
import {numberHolderSchema} from '../records/numberHolder';
import {profileSchema} from '../records/profile';
import {slipSchema} from '../records/slip';
import {statementImportSchema} from '../records/statementImport';
import {submissionSchema} from '../records/submission';
import {taxReturnSchema} from '../records/taxReturn';
import {yearEndSchema} from '../records/yearEnd';

const ANY = ['save', 'delete'] as const;
const SAVE = ['save'] as const;
const DELETE = ['delete'] as const;
const NONE = [] as const;

/** Every kind of record that syncs: its route, its shape, and what a device may do to it. */
export const COLLECTIONS = {
  profiles: {path: '/profiles', schema: profileSchema, writes: SAVE},
  accounts: {path: '/ledger-accounts', schema: accountSchema, writes: SAVE},
  entries: {path: '/entries', schema: entrySchema, writes: ANY},
  assets: {path: '/assets', schema: assetSchema, writes: ANY},
  yearEnds: {path: '/year-ends', schema: yearEndSchema, writes: SAVE},
  deductionItems: {path: '/deduction-items', schema: deductionItemSchema, writes: ANY},
  slips: {path: '/withholding-slips', schema: slipSchema, writes: ANY},
  returns: {path: '/returns', schema: taxReturnSchema, writes: SAVE},
  consumptionReturns: {path: '/consumption-returns', schema: consumptionReturnSchema, writes: SAVE},
  dismissals: {path: '/dismissals', schema: dismissalSchema, writes: ANY},
  documents: {path: '/documents', schema: documentSchema, writes: DELETE},
  connections: {path: '/connections', schema: connectionSchema, writes: NONE},
  imports: {path: '/imports', schema: statementImportSchema, writes: NONE},
  numberHolders: {path: '/number-holders', schema: numberHolderSchema, writes: NONE},
  submissions: {path: '/submissions', schema: submissionSchema, writes: NONE},
} as const;

export type Collection = keyof typeof COLLECTIONS;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as Collection[];

/** The records that make up one year's return, and that filing locks. */
export const YEAR_COLLECTIONS = [
  'entries',
  'yearEnds',
  'deductionItems',
  'slips',
  'returns',
  'consumptionReturns',
] as const;
export type YearCollection = (typeof YEAR_COLLECTIONS)[number];

type Shapes = {[C in Collection]: z.output<(typeof COLLECTIONS)[C]['schema']>};
export type RecordOf<C extends Collection> = Shapes[C];

/** A record as it may be written: fields with defaults can be left out. */
export type InputOf<C extends Collection> = z.input<(typeof COLLECTIONS)[C]['schema']>;

export function schemaOf<C extends Collection>(collection: C): z.ZodType<RecordOf<C>> {
  return COLLECTIONS[collection].schema as z.ZodType as z.ZodType<RecordOf<C>>;
}
