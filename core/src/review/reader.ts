import type {Chart} from '../books/chart';
import {type payeeKey, readDescription, recognise} from '../imports/payeeKey';
import type {Direction, Transaction} from '../imports/transaction';
import {remembering} from '../remembering';
import type {HeldEntry} from './decision';

export type Reader = {recognise: typeof recognise; payeeKey: typeof payeeKey};

/** An approval or order number makes every line differ, and says nothing of its payee. */
const SERIAL = /(?<=\D[\s:：])[\d０-９]{4,}(?=\s|$)/g;

/** Reading wording is the costly part of a review, which runs again after each decision. */
export function newReader(): Reader {
  const unnumbered = remembering((description: string) => description.replace(SERIAL, '0'));
  const read = remembering(readDescription);
  const recogniser = remembering((via: Transaction['via']) =>
    remembering((direction: Direction) =>
      remembering((description: string) => recognise({via, direction, description}, read)),
    ),
  );
  return {
    payeeKey: description => read(unnumbered(description)).key,
    recognise: ({via, direction, description}) =>
      recogniser(via)(direction)(unnumbered(description)),
  };
}

type EntryReading<Result> = (entry: HeldEntry, chart: Chart, reader: Reader) => Result;

/** A decision changes few entries, so what was read from the others is kept for as long as they are. */
export function oncePerEntry<Result>(read: EntryReading<Result>): EntryReading<Result> {
  const kept = new WeakMap<HeldEntry, {chart: Chart; result: Result}>();
  return (entry, chart, reader) => {
    if (kept.get(entry)?.chart !== chart) {
      kept.set(entry, {chart, result: read(entry, chart, reader)});
    }
    return kept.get(entry)!.result;
  };
}
