import type {IsoDate} from '@choba/core/dates';
import {RECEIPT_FIELDS, type ReceiptReading} from '@choba/core/documents/receiptReading';
import {pickDate} from './fields/date';
import {pickPhone, pickRegistrationNumber} from './fields/identifiers';
import {pickPaperKind} from './fields/paperKind';
import type {Transcript} from './fields/picked';
import {pickRates} from './fields/rates';
import {addBackWithholding, pickTotal} from './fields/total';
import {readWayPaid} from './fields/wayPaid';
import {readParties} from './parties/readParties';
import type {Row, TextLayer} from './text/textLayer';
import {withKanaLabels} from './text/withKanaLabels';

function pickFigures(transcripts: Transcript[], today: IsoDate) {
  const picked = pickTotal(transcripts);
  const {total, withheldTaxYen} = addBackWithholding(transcripts[0] ?? [], picked.value);
  return {
    total: {value: total, sure: picked.sure, withheldTaxYen},
    taxRate: pickRates(transcripts, total),
    date: pickDate(transcripts, today),
    registrationNo: pickRegistrationNumber(transcripts),
  };
}
type Figures = ReturnType<typeof pickFigures>;

/** The rows that may hold each field, however badly they were read at first. */
const ROWS_FOR: [keyof Figures, RegExp][] = [
  ['total', /[¥計合金額円]|(?<![\d:/-])\d{2,6}\D{0,2}$|\d[,.]\d{3}/],
  ['taxRate', /[%税象]/],
  ['date', /[年月]|\d[/.:-] ?\d\d?\b|20[12]\d/],
  ['registrationNo', /登|録|T.?\d{4}|^\d{12,14}$/],
];
/** Nothing else on a paper checks a date that has no weekday beside it. */
const UNCHECKED_DATE = /20\d\d ?[年/.](?!.*\([日月火水木金土])/;
const MAX_REREAD_ROWS = 40;

/** Picks the figures, and while any is in doubt, reads its rows again in another way. */
async function readFigures(layer: TextLayer, today: IsoDate): Promise<Figures> {
  const transcripts = [layer.rows.map(({text}) => text)];
  let figures = pickFigures(transcripts, today);
  const inDoubt = () => ROWS_FOR.flatMap(([field, rows]) => (figures[field].sure ? [] : rows));

  async function addPass(patterns: RegExp[], reread: (rows: Row[]) => Promise<Row[]>) {
    const chosen = layer.rows
      .filter(({text}) => patterns.some(pattern => pattern.test(text)))
      .slice(-MAX_REREAD_ROWS);
    if (chosen.length) {
      const fresh = await reread(chosen);
      transcripts.push(layer.rows.map(row => (fresh[chosen.indexOf(row)] ?? row).text));
      figures = pickFigures(transcripts, today);
    }
  }

  await addPass([...inDoubt(), UNCHECKED_DATE], rows => layer.lookAgain(rows));
  await addPass(inDoubt(), rows => withKanaLabels(layer, rows));
  return figures;
}

export async function readReceipt(layer: TextLayer, today: IsoDate): Promise<ReceiptReading> {
  const texts = layer.rows.map(({text}) => text);
  const reading = readFigures(layer, today);
  const parts = [
    readParties(layer),
    reading,
    reading.then(({total}) => readWayPaid(layer, total.value)),
  ] as const;
  // A failure is reported only when nothing is running.
  await Promise.allSettled(parts);
  const [{vendor, addressee}, figures, paidBy] = await Promise.all(parts);
  const fields = {...figures, vendor};
  return {
    looksLike: pickPaperKind(texts),
    vendor: vendor.candidates[0] ?? null,
    vendorCandidates: vendor.candidates,
    addressee,
    registrationNo: fields.registrationNo.value,
    phone: pickPhone(texts),
    date: fields.date.value,
    total: fields.total.value,
    withheldTaxYen: fields.total.withheldTaxYen,
    taxRate: fields.taxRate.taxRate,
    rates: fields.taxRate.rates,
    paidBy,
    unsure: RECEIPT_FIELDS.filter(field => !fields[field].sure),
  };
}
