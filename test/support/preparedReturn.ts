import type {InputOf} from '@choba/core/api/collections';
import {deductionItemSchema} from '@choba/core/records/deductionItem';
import {yearId} from '@choba/core/records/profile';
import {slipSchema} from '@choba/core/records/slip';
import {taxReturnSchema} from '@choba/core/records/taxReturn';
import {FILER_ID} from '@choba/core/return/myNumber';
import {gatherPapers} from '@choba/core/return/papers';
import {type PreparedReturn, prepareReturn} from '@choba/core/return/prepare';
import {v7 as risingId} from 'uuid';
import {booksFrom, type Records} from './books';

/** A user's records with only what a test cares about filled in. All are for 2026 unless they say. */
type Filer = Records & {
  slips?: Partial<InputOf<'slips'>>[];
  items?: Partial<InputOf<'deductionItems'>>[];
  returns?: Partial<InputOf<'returns'>>[];
  numbersHeld?: string[];
  today?: string;
};

const SLIP = {
  payer: 'みなと商事',
  grossPayYen: 5_000_000,
  withheldTaxYen: 0,
  yearEndAdjusted: false,
};

export function prepared(filer: Filer, taxYear = 2026): PreparedReturn {
  const {slips = [], items = [], returns = [], entries = []} = filer;
  const {numbersHeld = [FILER_ID], today = '2027-02-20'} = filer;
  const typed = () => ({id: risingId(), taxYear: 2026, source: 'manual'});
  const papers = gatherPapers(
    booksFrom(filer),
    slips.map(slip => slipSchema.parse({...typed(), ...SLIP, ...slip})),
    items.map(item => deductionItemSchema.parse({...typed(), payee: '支払先', ...item})),
    taxYear,
    today,
  );
  const waiting = entries.filter(entry => entry.taxYear === taxYear && entry.status === 'toReview');
  const records = returns.map(({taxYear: year = 2026, ...record}) =>
    taxReturnSchema.parse({...record, id: yearId(year), taxYear: year}),
  );
  return prepareReturn(
    {papers, returns: records, entriesToReview: waiting.length, numbersHeld},
    today,
  );
}
