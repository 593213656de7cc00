import type {Chart} from '../books/chart';
import {payeeKey, recognise} from '../imports/payeeKey';
import type {Transaction} from '../imports/transaction';
import type {HeldEntry} from './decision';

export type Reader = {recognise: typeof recognise; payeeKey: typeof payeeKey};

function remembering<Input, Result>(
  work: (input: Input) => Result,
  keyOf: (input: Input) => string,
): (input: Input) => Result {
  const results = new Map<string, Result>();
  return input => {
    const key = keyOf(input);
    return results.get(key) ?? results.set(key, work(input)).get(key)!;
  };
}

/** Reading wording is the costly part of a review, which runs again after each decision. */
export function newReader(): Reader {
  return {
    payeeKey: remembering(payeeKey, name => name),
    recognise: remembering(
      recognise,
      ({via, direction, description}: Transaction) => `${via} ${direction} ${description}`,
    ),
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
