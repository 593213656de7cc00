import {formatYen, groupDigits} from '../money';
import {asWritten, type Text, text} from '../text';

/** A value in words: one phrase, or its labelled parts. */
export type Told = Text | Part[];

export type Part = {
  /** Pairs it with the same part of another version. */
  key: string;
  label: Text;
  value: unknown;
  told: Told;
};

export type Telling<Value> = (value: Value) => Told;

/** `absent` is what null means here, if it is not "none". */
export type Field<Value> = readonly [label: Text, tell: Telling<NonNullable<Value>>, absent?: Text];

/** Every field needs an entry, so a new one cannot go unsaid. Null is for what no user sees. */
export type Fields<Whole> = {[Name in keyof Required<Whole>]: Field<Whole[Name]> | null};

export const NONE = text('なし', 'None');
export const NOT_ENTERED = text('未入力', 'Not entered');
export const UNANSWERED = text('未回答', 'Not answered');

export function written(words: string): Text {
  return words ? asWritten(words) : NONE;
}

export function inYen(amountYen: number): Text {
  return written(formatYen(amountYen));
}

export function inDigits(count: number): Text {
  return written(groupDigits(count));
}

export function inPercent(share: number | string): Text {
  return written(`${share}%`);
}

export function asYear(year: number): Text {
  return text(`${year}年分`, String(year));
}

export function yesNo(answer: unknown): Text {
  return answer ? text('はい', 'Yes') : text('いいえ', 'No');
}

export function oneOf<Choice extends string>(
  names: Record<Choice, Text>,
): (choice: Choice) => Text {
  return choice => names[choice];
}

export function joined(phrases: readonly (Text | false | null | undefined)[], by = ' · '): Text {
  const kept = phrases.flatMap(phrase => phrase || []);
  return text(kept.map(({ja}) => ja).join(by), kept.map(({en}) => en).join(by));
}

export function fields<Whole>(table: Fields<Whole>): (whole: Whole) => Part[] {
  return whole =>
    Object.entries(table as Record<string, Field<unknown> | null>).flatMap(([key, field]) => {
      if (!field) {
        return [];
      }
      const [label, tell, absent = NONE] = field;
      const value = whole[key as keyof Whole] ?? null;
      return {key, label, value, told: value === null ? absent : tell(value)};
    });
}

/** Entries of a `fields` table that all follow one pattern. */
export function alike<Name extends string, Entry>(
  named: Record<Name, unknown>,
  entryFor: (name: Name) => Entry,
): Record<Name, Entry> {
  const names = Object.keys(named) as Name[];
  return Object.fromEntries(names.map(name => [name, entryFor(name)])) as Record<Name, Entry>;
}

/** Items pair up by name, so one that is added or moved does not make all the rest differ. */
export function listOf<Item>(
  nameOf: (item: Item) => Text,
  tell: Telling<Item>,
): (items: readonly Item[]) => Part[] {
  return items => {
    const seen = new Map<string, number>();
    return items.map(value => {
      const label = nameOf(value);
      const nth = (seen.get(label.en) ?? 0) + 1;
      seen.set(label.en, nth);
      return {key: `${nth} ${label.en}`, label, value, told: tell(value)};
    });
  };
}
