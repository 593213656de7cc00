import type {Part} from '@choba/core/describe/telling';
import type {Text} from '@choba/core/text';
import type {Names} from './names';

/** A record as one row. One that has no `name`, such as a year's answers, goes by its kind. */
export type Heading = {name?: Text; kind: Text; when?: Text; amountYen?: number};

/** How one kind of record is put into words. */
export type Kind<Record> = {
  heading(record: Record, names: Names): Heading;
  parts(record: Record, names: Names): Part[];
};
