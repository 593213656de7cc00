import type {FormCode} from '@choba/core/filing/formVersions';
import {groupBy} from '@choba/core/lists';
import type {Content, Elements} from './etax/elements';
import type {Sum} from './etax/sums';
import type {FilledForm} from './form';
import type {Sheet} from './pdf/sheet';

/** One page of a form. Its e-Tax data and its drawing are made together, from the same values. */
export type Page = {
  /** Which side (面) of the form it is; a 次葉 repeats one. Absent if the form has only one. */
  side?: number;
  content: Elements;
  sums?: readonly Sum[];
  draw(sheet: Sheet): void;
};

/** Elements in the order given. A tag that comes more than once is repeated. */
export function gathered(entries: readonly (readonly [tag: string, content: Content])[]): Elements {
  return Object.fromEntries(
    Array.from(
      groupBy(entries, ([tag]) => tag),
      ([tag, same]) => [tag, same.length > 1 ? same.map(([, content]) => content) : same[0]?.[1]],
    ),
  );
}

/** Each value under its tag, in the order of the tags. */
export function tagged<Key extends string>(
  tags: Readonly<Record<Key, string>>,
  values: NoInfer<Readonly<Record<Key, Content>>>,
): Elements {
  return gathered((Object.keys(tags) as Key[]).map(key => [tags[key], values[key]]));
}

/** Within a run of like boxes, the schemas number their tags in tens. */
export function tagAfter(tag: string, steps: number): string {
  return tag.slice(0, 3) + String(Number(tag.slice(3)) + 10 * steps).padStart(5, '0');
}

export function pagedForm(
  code: FormCode,
  layout: 'portrait' | 'landscape',
  pages: readonly Page[],
): FilledForm {
  const sides = () =>
    gathered(pages.map(({side, content}, n) => [`${code}-${side}`, {'@page': n + 1, ...content}]));
  return {
    code,
    sums: pages.flatMap(page => page.sums ?? []),
    elements: () => pages.find(page => !page.side)?.content ?? sides(),
    draw: pdf => pages.forEach(page => page.draw(pdf.page(layout))),
  };
}
