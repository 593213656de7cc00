import {japanDate} from '@choba/core/dates';
import {checkFile} from '@choba/server/reading/checkFile';
import {createOcrReader} from '@choba/server/reading/ocrReader';
import type {Subcommand} from '../../subcommands';
import {eachFile} from '../eachInput';

/** `receipt FILE…` gives each file's reading. `receipt --rows FILE…` gives the text behind it. */
export const run: Subcommand = async function* (args) {
  const reader = createOcrReader();
  const files = args.filter(arg => arg !== '--rows');

  function rowsOf(bytes: Buffer) {
    return reader.readWith(bytes, ({rows}) => ({rows: rows.map(row => row.text)}));
  }

  async function readingOf(bytes: Buffer) {
    const started = performance.now();
    await checkFile(bytes);
    const reading = await reader.readReceipt(bytes, japanDate(new Date()));
    const taxRates = reading.rates.map(({taxRate}) => taxRate);
    return {...reading, taxRates, ms: Math.round(performance.now() - started)};
  }

  try {
    yield* eachFile(files, args.includes('--rows') ? rowsOf : readingOf);
  } finally {
    await reader.close();
  }
};
