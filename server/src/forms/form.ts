import type {FormCode} from '@choba/core/filing/formVersions';
import type {Elements} from './etax/elements';
import type {Sum} from './etax/sums';
import type {Pdf} from './pdf/pdf';

/** The 項目名 beside the sum of a list's rows on further sheets. */
export const FURTHER_SHEETS = '次葉合計';

/** An official form: how the data that fills it is written for e-Tax, and how it is drawn. */
export type Form<Data> = {
  code: FormCode;
  /** The content of the form's own element, in the schema's order. */
  elements(data: Data): Elements;
  /** Totals that must add up in the e-Tax data, which no schema checks. */
  sums?: readonly Sum[];
  draw(pdf: Pdf, data: Data): void;
};

/** One copy of a form with its data, so that the PDF and the .xtx cannot differ. */
export type FilledForm = {
  code: FormCode;
  sums: readonly Sum[];
  elements(): Elements;
  draw(pdf: Pdf): void;
};

export function filled<Data>(form: Form<Data>, data: Data): FilledForm {
  return {
    code: form.code,
    sums: form.sums ?? [],
    elements: () => form.elements(data),
    draw: pdf => form.draw(pdf, data),
  };
}
