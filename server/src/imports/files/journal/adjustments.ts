import {BUILT_IN_ACCOUNTS, type BuiltInId} from '@choba/core/books/builtInAccounts';
import type {IsoDate} from '@choba/core/dates';
import type {JournalFileEntry} from '@choba/core/imports/statementFile';
import {groupBy} from '@choba/core/lists';
import type {AdjustmentKind, Side} from '@choba/core/records/entry';
import {balancedRuns} from './postings';

type Line = {builtInId: BuiltInId | null; side: Side};

/** Recognises another product's entry as one that Choba would otherwise derive by itself. */
export function adjustmentOf({
  date,
  description,
  lines,
}: {
  date: IsoDate;
  description: string;
  lines: readonly Line[];
}): AdjustmentKind | null {
  const uses = (id: BuiltInId) => lines.some(line => line.builtInId === id);
  const kindOf = ({builtInId}: Line) => builtInId && BUILT_IN_ACCOUNTS[builtInId].kind;

  if (uses('openingStock') || uses('closingStock') || (uses('stock') && uses('purchases'))) {
    return 'stock';
  }
  if (uses('depreciation')) {
    return 'depreciation';
  }
  if (uses('familyDeduction')) {
    return 'family';
  }
  const kinds = lines.map(kindOf);
  if (!kinds.includes('revenue') && !kinds.includes('expense')) {
    const bringsBalances = uses('capital') && kinds.some(kind => kind !== 'equity');
    return bringsBalances || /開始仕訳|開始残高|期首残高|前[期年]繰越/.test(description)
      ? 'opening'
      : null;
  }
  const movesCostsToOwner = lines.every(line =>
    line.side === 'debit' ? line.builtInId === 'ownerDrawings' : kindOf(line) === 'expense',
  );
  const isShare =
    /家事|[按案]分/.test(description) ||
    (date.endsWith('-12-31') && !/返金|返品|取消/.test(description));
  return movesCostsToOwner && isShare ? 'homeOffice' : null;
}

/** One closing slip (決算整理仕訳) can hold several kinds of adjustment, and an entry has one mark. */
export function splitByAdjustment(entry: JournalFileEntry): JournalFileEntry[] {
  if (entry.adjustment === 'opening' || !entry.date.endsWith('-12-31')) {
    return [entry];
  }
  const parts = balancedRuns(entry.lines, line => line);
  const byKind = groupBy(parts, lines => adjustmentOf({...entry, lines}));
  return [...byKind].map(([adjustment, runs]) => ({...entry, adjustment, lines: runs.flat()}));
}
