import type {Alternative, Proposals} from '@choba/core/api/certificates';
import {NEW_RECORD} from '@choba/core/api/sync';
import {
  confirmedChanges,
  type Reviewed,
  reviewProposals,
  withAlternatives,
} from '@choba/core/deductions/review';
import {collectionOf, type SlipOrItem} from '@choba/core/deductions/topics';
import type {Text} from '@choba/core/text';
import {useMemo, useState} from 'react';
import {useProfile, useYearRecords} from '../../../store/hooks';
import type {Edit} from '../../../store/sync/edits';

/** What the user has changed about one proposal. */
export type Choice = {ticked?: boolean; keepBoth?: boolean; reimbursedYen?: number | null};

export type Proposal = Reviewed<SlipOrItem> & Choice & {ticked: boolean};

export type ImportChoices = {
  rows: Proposal[];
  covered: {record: SlipOrItem; note: Text}[];
  choose(id: string, choice: Choice): void;
  alternatives: readonly Alternative[];
  setAlternatives(chosen: readonly Alternative[]): void;
  /** What confirming stores. */
  edits(): Edit[];
};

function asChosen({record, reimbursedYen, keepBoth, ...row}: Proposal): Reviewed<SlipOrItem> {
  return {
    ...row,
    record: reimbursedYen === undefined ? record : {...record, reimbursedYen: reimbursedYen ?? 0},
    replaces: keepBoth ? null : row.replaces,
  };
}

export function useImportChoices(proposals: Proposals): ImportChoices {
  const profile = useProfile();
  // As they stood on opening, or saving would turn every row into one that the user already has.
  const [held] = useState({
    items: useYearRecords('deductionItems'),
    slips: useYearRecords('slips'),
  });
  const [alternatives, setAlternatives] = useState<readonly Alternative[]>([]);
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const {slips, items, covered} = useMemo(
    () => reviewProposals(withAlternatives(proposals, alternatives), profile, held),
    [proposals, alternatives, profile, held],
  );
  const rows = [...slips, ...items].map((row): Proposal => ({
    ...row,
    ticked: row.recommended,
    ...choices[row.record.id],
  }));

  function edits(): Edit[] {
    const existing = [...held.slips, ...held.items];
    const {save, remove} = confirmedChanges(rows.filter(row => row.ticked).map(asChosen), existing);
    return [
      ...save.map(record => ({
        save: collectionOf(record),
        record: {...record, version: NEW_RECORD},
      })),
      ...existing
        .filter(({id}) => remove.includes(id))
        .map(record => ({remove: collectionOf(record), record})),
    ] as Edit[];
  }

  return {
    rows,
    covered,
    choose: (id, choice) => setChoices(all => ({...all, [id]: {...all[id], ...choice}})),
    alternatives,
    setAlternatives,
    edits,
  };
}
