import {MAX_NAME_LENGTH} from '@choba/core/documents/receiptReading';
import {chunk} from '@choba/core/lists';
import {fitWords} from '@choba/core/validation';
import {pitchOf, WIDE_PITCH} from '../text/rows';
import type {Line, Row, TextLayer} from '../text/textLayer';
import {LIKELY_PLACE, type NameLine, nameLines} from './nameLines';
import {couldBeName, HONORIFIC} from './names';
import {type PickedVendor, pickVendor} from './pickVendor';

const ADDRESSEE_ROWS = 12;
/** Kana is slow to read, so lines are read a few at a time until a name is sure. */
const BATCH = 3;

/** The line that ends in 御中 or 様, or the one before an honorific that stands alone. */
function addresseeLine(rows: readonly Row[]): Line | undefined {
  return rows
    .slice(0, ADDRESSEE_ROWS)
    .flatMap(({lines}) =>
      lines.flatMap((line, n) => {
        const name = line.text.replace(HONORIFIC, '');
        const isAddressed = name !== line.text && !/[客名皆]$/.test(name);
        return isAddressed ? (name ? line : (lines[n - 1] ?? line)) : [];
      }),
    )
    .at(0);
}

function isBareHonorific({text, frame}: Line): boolean {
  return !text.replace(HONORIFIC, '') && frame.width < 1.5 * frame.height;
}

async function readVendor(layer: TextLayer, addressee: Line | undefined): Promise<PickedVendor> {
  const texts = layer.rows.map(({text}) => text);
  const places = nameLines(layer.rows).filter(({line}) => line !== addressee);
  const complete = places.filter(
    ({line}) => pitchOf(line) < WIDE_PITCH || /^[ -~]+$/.test(line.text),
  );
  let vendor = pickVendor(complete, texts);
  if (vendor.chain && vendor.sure) {
    // The other lines still lack their kana, so they are not fit to offer.
    return {...vendor, candidates: [vendor.chain]};
  }
  const read: NameLine[] = [];
  for (const batch of chunk(places, BATCH)) {
    const hasAName = read.length > 0 && vendor.candidates.length > 0;
    const worthwhile = batch.filter(({placeScore}) => !hasAName || placeScore >= LIKELY_PLACE);
    const lines = await layer.readKana(worthwhile.map(({line}) => line));
    read.push(...worthwhile.map((place, n) => ({...place, line: lines[n]!})));
    vendor = pickVendor(read, texts);
    if (vendor.sure) {
      break;
    }
  }
  return vendor;
}

/** Who issued the paper, and whom it is made out to. */
export async function readParties(
  layer: TextLayer,
): Promise<{vendor: PickedVendor; addressee: string | null}> {
  const line = addresseeLine(layer.rows);
  const [read] = await layer.readKana(line && !isBareHonorific(line) ? [line] : []);
  const name = fitWords(read?.text.replace(HONORIFIC, '') ?? '', MAX_NAME_LENGTH);
  const isLegible = (read?.confidence ?? 0) > 0.6 && couldBeName(name);
  return {vendor: await readVendor(layer, line), addressee: isLegible ? name : null};
}
