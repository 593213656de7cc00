import type {StoredDocument} from '@choba/core/records/document';
import type {HeldEntry} from '@choba/core/review/decision';
import type {Line} from '@choba/core/review/lines';
import type {Group} from '@choba/core/review/queue';
import type {Review} from '@choba/core/review/review';
import type {Queue} from './useQueue';

type RowContent =
  | {type: 'draft'; draft: StoredDocument}
  | {type: 'entry'; entry: HeldEntry}
  | {type: 'tickAll'; group: Group}
  | {type: 'line'; line: Line};

/** One row of a card that may be too long to draw whole. */
export type CardRow = RowContent & {id: string; first: boolean; last: boolean};

export type QueueItem =
  | CardRow
  | {type: 'heading'; id: 'drafts' | 'others' | 'lines'; n: number}
  | {type: 'confirmSure'; id: string; lines: Line[]}
  | {type: 'group'; id: string; group: Group};

function asCard(rows: (RowContent & {id: string})[]): CardRow[] {
  return rows.map((row, n) => ({...row, first: n === 0, last: n === rows.length - 1}));
}

function headed(id: 'drafts' | 'others' | 'lines', n: number, items: QueueItem[]): QueueItem[] {
  return n > 0 ? [{type: 'heading', id, n}, ...items] : [];
}

function groupItems(group: Group, isOpen: boolean): QueueItem[] {
  const lines = isOpen ? group.lines : [];
  return [
    {type: 'group', id: group.id, group},
    ...asCard([
      ...(lines.length > 1 ? [{type: 'tickAll', id: group.id, group} as const] : []),
      ...lines.map(line => ({type: 'line', id: line.entry.id, line}) as const),
    ]),
  ];
}

/** The whole of To review as one flat list. */
export function queueItems(
  drafts: readonly StoredDocument[],
  {lines, others}: Review,
  {groups, openId, ticked}: Queue,
): QueueItem[] {
  const sure = groups.filter(group => group.sure);
  const bulk: QueueItem[] =
    sure.length > 1 ? [{type: 'confirmSure', id: '', lines: sure.flatMap(ticked)}] : [];
  return [
    ...headed(
      'drafts',
      drafts.length,
      asCard(drafts.map(draft => ({type: 'draft', id: draft.id, draft}))),
    ),
    ...headed(
      'others',
      others.length,
      asCard(others.map(entry => ({type: 'entry', id: entry.id, entry}))),
    ),
    ...headed('lines', lines.length, [
      ...bulk,
      ...groups.flatMap(group => groupItems(group, group.id === openId)),
    ]),
  ];
}
