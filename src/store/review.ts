import {countedTwice} from '@choba/core/review/countedTwice';
import type {Decision, Step} from '@choba/core/review/decision';
import {newReader} from '@choba/core/review/reader';
import {reviewOf} from '@choba/core/review/review';
import {selectBooks} from './books';
import type {Local} from './replica/view';
import {derive, selectAll, selectOpenYear} from './selectors';
import type {RootState} from './store';
import type {Edit} from './sync/edits';
import {newRecord} from './workspace';

/** What it remembers is let go with the sign-in. */
const selectReader = derive([(state: RootState) => state.session], newReader);

export const selectReview = derive(
  [selectBooks, selectAll.entries, selectAll.dismissals, selectOpenYear, selectReader],
  (books, entries, dismissals, year, reader) =>
    reviewOf({books, entries, dismissals}, year, reader),
);

export const selectCountedTwice = derive([selectReview, selectOpenYear], countedTwice);

type Reversible = [edit: Edit, undo: Edit];

function editsOf(step: Step, assets: readonly Local<'assets'>[]): Reversible[] {
  if ('change' in step) {
    return [
      [
        {save: 'entries', record: step.to},
        {save: 'entries', record: step.change},
      ],
    ];
  }
  if ('dismiss' in step) {
    const record = {...step.dismiss, ...newRecord()};
    return [
      [
        {save: 'dismissals', record},
        {remove: 'dismissals', record},
      ],
    ];
  }
  const {remove: record, intoId} = step;
  const relinked = assets
    .filter(asset => intoId && asset.entryId === record.id)
    .map((asset): Reversible => [
      {save: 'assets', record: {...asset, entryId: intoId}},
      {save: 'assets', record: asset},
    ]);
  return [
    ...relinked,
    [
      {remove: 'entries', record},
      {save: 'entries', record},
    ],
  ];
}

/** Undoing runs backwards, so a removed entry is back under its own id before its twin is reverted. */
export function planDecision(
  decision: Decision,
  assets: readonly Local<'assets'>[],
): {edits: Edit[]; undo: Edit[]} {
  const steps = decision.flatMap(step => editsOf(step, assets));
  return {edits: steps.map(([edit]) => edit), undo: steps.map(([, undo]) => undo).reverse()};
}
