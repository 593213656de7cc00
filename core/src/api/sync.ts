import type {FieldErrors, RefusalCode} from '../refusal';
import type {Text} from '../text';
import type {Collection, RecordOf} from './collections';

/** The version of a record that the server has never had. */
export const NEW_RECORD = 0;

export const MAX_PAGE_SIZE = 2000;

/** `version` is the value that the user's change counter took when the record was last written. */
export type Stamp = {version: number; updatedAt: string};
export type Stored<C extends Collection> = RecordOf<C> & Stamp;

/** A record's latest state. A deleted one has no content. */
export type Change<C extends Collection = Collection> = {
  collection: C;
  id: string;
  version: number;
  record: Stored<C> | null;
};

/** A restore from backup lost every version above `keptThrough` and below `resumedAt`. */
export type VersionGap = {keptThrough: number; resumedAt: number};

export type ChangePage = {
  changes: Change[];
  /** Send as `after` to get the next page. */
  cursor: number;
  remaining: number;
  gaps: VersionGap[];
};

export type RefusalBody = {
  code: RefusalCode;
  message: Text;
  fields: FieldErrors;
  /** With a 409 for a stale version: the server's copy. */
  current?: Change;
};
