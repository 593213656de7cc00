import {remembering} from '@choba/core/remembering';
import {cellAt, commonest, countOf, hasDigits, hasWords, yenIn} from '../cells';
import {type Block, SAMPLE_LINES} from './blocks';
import {dateColumns} from './columns';
import type {Meaning, Meanings} from './headings';
import {readable} from './vocabulary';

const EXAMPLES = 2;

/** What one column holds on a block's first dated lines. */
export type Sample = {
  index: number;
  heading: string;
  meaning: Meaning;
  filled: string[];
  yen: (number | null)[];
  /** The first few cells, each with the words on its line, for the user to know them by. */
  examples(): string[];
};

/** New meanings for some columns. */
export type Verdicts = [Sample | undefined, Meaning][];

/** The columns with one of these meanings that hold anything, from the left. */
export function samplesOf({headings, meanings, lines}: Block, ...wanted: Meaning[]): Sample[] {
  const [date] = dateColumns(meanings);
  const dated = lines.slice(0, SAMPLE_LINES).filter(({cells}) => hasDigits(cellAt(cells, date)));
  // A longer line has a stray comma, which has moved its cells.
  const width = commonest(dated.map(({cells}) => cells.length).sort((a, b) => a - b)) ?? 0;
  const aligned = dated.filter(({cells}) => cells.length <= Math.max(width, meanings.length));
  const yenOf = remembering(yenIn);
  return meanings.flatMap((meaning, index) => {
    const column = wanted.includes(meaning) ? aligned.map(({cells}) => cellAt(cells, index)) : [];
    const filled = column.filter(Boolean);
    const examples = () =>
      aligned
        .filter(({cells}) => yenOf(cellAt(cells, index)) !== 0)
        .slice(0, EXAMPLES)
        .map(({cells}) => readable(`${cells.find(hasWords)?.slice(0, 20) ?? ''} ${cells[index]}`));
    return filled.length > 0
      ? {index, heading: headings[index] ?? '', meaning, filled, yen: column.map(yenOf), examples}
      : [];
  });
}

export function mostly({filled}: Sample, holds: (cell: string) => unknown): boolean {
  return countOf(filled, remembering(holds)) * 2 >= filled.length;
}

/** 1.234 is no yen amount, yet its column is still the amount's, and its line has to be reported. */
export function holdsFigures(sample: Sample): boolean {
  return mostly(sample, cell => yenIn(cell) !== null || /^-?\d+\.\d+(E\+\d+)?$/.test(cell));
}

export function allAs(samples: readonly Sample[], meaning: Meaning): Verdicts {
  return samples.map(sample => [sample, meaning]);
}

export function withVerdicts(meanings: Meanings, verdicts: Verdicts): Meanings {
  const found = new Map(verdicts.map(([sample, meaning]) => [sample?.index, meaning]));
  return meanings.map((meaning, index) => found.get(index) ?? meaning);
}
