import type {PaperReading} from '@choba/core/documents/paperReading';
import {particularsRead} from '@choba/core/documents/particulars';
import {groupBy} from '@choba/core/lists';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import type {TextLayer} from '../reading/text/textLayer';
import type {Origin} from './itemReading';
import {readDonation} from './readDonation';
import {readDrugstore} from './readDrugstore';
import {readMedical} from './readMedical';
import {nothingLegible, notReadFromPictures} from './refusals';
import {readSlip} from './slip/readSlip';

const READERS = {
  medical: readMedical,
  selfMedication: readDrugstore,
  donationCert: readDonation,
  withholdingSlip: readSlip,
};

const MORE_PAPERS = text(
  'ほかのページにも別の金額があります。読み取ったのは最初の1件だけです。残りは1件ずつ追加してください',
  'Other pages hold other amounts. Only the first paper was read, so add the rest one at a time',
);

function pagesOf(layer: TextLayer): TextLayer[] {
  const pages = groupBy(layer.rows, ({lines}) => lines[0]?.page);
  return Array.from(pages.values(), rows => ({...layer, rows}));
}

/** Reads the first page that holds such a paper, past any covering letter. Throws a `Refusal` if none does. */
export async function readPaper(layer: TextLayer, origin: Origin): Promise<PaperReading> {
  if (origin.kind === 'premiumCert') {
    throw notReadFromPictures();
  }
  const readings: PaperReading[] = [];
  let refusal = nothingLegible();
  for (const page of pagesOf(layer)) {
    await READERS[origin.kind](page, origin).then(
      reading => readings.push(reading),
      (error: unknown) => (error instanceof Refusal ? (refusal = error) : Promise.reject(error)),
    );
  }
  const whole = readings.filter(({unfinished}) => !unfinished);
  const first = whole[0] ?? readings[0];
  if (!first) {
    throw refusal;
  }
  const payments = new Set(
    whole.map(particularsRead).map(({date, amountYen}) => `${date} ${amountYen}`),
  );
  return payments.size > 1 ? {...first, notes: [...first.notes, MORE_PAPERS]} : first;
}
