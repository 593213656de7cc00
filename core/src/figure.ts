import type {Place} from './place';
import type {Text} from './text';

/** An amount that can say how it came about. Screens, PDFs and e-Tax data all read the same one. */
export type Figure = {
  label: Text;
  amountYen: number;
  /** The working, in a sentence or formula with the user's own numbers. */
  how?: Text;
  /** The statute behind it, such as 所得税法 第73条. */
  law?: string;
  /** The figures that it was worked out from. */
  parts?: readonly Figure[];
  /** Where the user entered it. */
  origin?: Place;
};

export function nonZero(...figures: (Figure | null | undefined)[]): Figure[] {
  return figures.filter((figure): figure is Figure => !!figure && figure.amountYen !== 0);
}
