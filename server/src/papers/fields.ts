import type {IsoDate} from '@choba/core/dates';
import {amountsIn} from '../reading/fields/amounts';
import {pickDate} from '../reading/fields/date';
import type {TextLayer} from '../reading/text/textLayer';
import {withKanaLabels} from '../reading/text/withKanaLabels';
import {labelled, type Sheet} from './sheet';

const MAX_REREAD_ROWS = 20;

/** A picture's first reading lacks 領, 額 and 認, so the rows that may hold a label are read again. */
export async function withLabelsReread(layer: TextLayer, wanted: RegExp): Promise<TextLayer> {
  const rows = layer.rows.filter(({text}) => wanted.test(text)).slice(0, MAX_REREAD_ROWS);
  const fresh = await withKanaLabels(layer, rows);
  return {...layer, rows: layer.rows.map(row => fresh[rows.indexOf(row)] ?? row)};
}

export function labelledYen(sheet: Sheet, label: RegExp): number | null {
  return labelled(sheet, label, text => amountsIn([text])[0]?.yen ?? null);
}

export function labelledDate(sheet: Sheet, label: RegExp, today: IsoDate): IsoDate | null {
  return labelled(sheet, label, text => pickDate([[text.replace(/\s+/g, ' ')]], today).value);
}

/** Whether the text came from a PDF that holds it, and so has no misread character. */
export function isExact({rows}: TextLayer): boolean {
  return rows.every(({lines}) => lines.every(({confidence}) => confidence === 1));
}

/** All of the paper's text without spaces, for telling what kind of paper it is. */
export function wordingOf({rows}: TextLayer): string {
  return rows.map(({text}) => text.replace(/\s/g, '')).join('');
}
