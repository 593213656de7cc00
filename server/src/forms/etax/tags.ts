import {groupBy} from '@choba/core/lists';
import type {Content, Elements} from './elements';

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
