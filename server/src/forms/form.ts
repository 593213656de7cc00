import type {FormCode} from '@choba/core/filing/formVersions';
import type {Elements} from './etax/elements';
import type {Sum} from './etax/sums';
import {gathered} from './etax/tags';
import type {Pdf} from './pdf/pdf';
import type {Sheet} from './pdf/sheet';

/** The 項目名 beside the sum of a list's rows on further sheets. */
export const FURTHER_SHEETS = '次葉合計';

/** One copy of an official form, filled once, so that its e-Tax data and its PDF cannot differ. */
export type Form = {
  code: FormCode;
  /** What its own element holds, in the schema's order. */
  content: Elements;
  /** Totals that must add up in the e-Tax data, which no schema checks. */
  sums?: readonly Sum[];
  draw(pdf: Pdf): void;
};

/** One page of a form. Its e-Tax data and its drawing are made together, from the same values. */
export type Page = {
  /** Which side (面) of the form it is; a 次葉 repeats one. Absent if the form has only one. */
  side?: number;
  content: Elements;
  sums?: readonly Sum[];
  draw(sheet: Sheet): void;
};

export function pagedForm(
  code: FormCode,
  layout: 'portrait' | 'landscape',
  pages: readonly Page[],
): Form {
  const sides = () =>
    gathered(pages.map(({side, content}, n) => [`${code}-${side}`, {'@page': n + 1, ...content}]));
  return {
    code,
    sums: pages.flatMap(page => page.sums ?? []),
    content: pages.find(page => !page.side)?.content ?? sides(),
    draw: pdf => pages.forEach(page => page.draw(pdf.page(layout))),
  };
}
