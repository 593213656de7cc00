import {isoDate} from '../../dates';
import {sortBy} from '../../lists';
import type {AdjustmentKind, JournalEntry, JournalLine} from '../../records/entry';
import type {YearEndStep} from '../../records/yearEnd';
import type {Text} from '../../text';

/** An entry that Choba works out each time. It reads like a stored one, but is edited at `step`. */
export type DerivedEntry = JournalEntry & {
  adjustment: AdjustmentKind;
  /** `description` in both languages. */
  label: Text;
  step: YearEndStep;
};

const STEPS: Record<AdjustmentKind, YearEndStep> = {
  opening: 'opening',
  stock: 'stock',
  depreciation: 'assets',
  homeOffice: 'homeOffice',
  family: 'family',
};

/** An account and its debit. A negative amount is a credit. */
export type Move = readonly [accountId: string, netDebitYen: number];

export type Draft = {label: Text; moves: readonly Move[]; counterparty?: string};

export function moveOf(yen: number, {from, to}: {from: string; to: string}): Move[] {
  return [
    [to, yen],
    [from, -yen],
  ];
}

function linesOf(moves: readonly Move[]): JournalLine[] {
  return sortBy(moves, ([, yen]) => -Math.sign(yen))
    .filter(([, yen]) => yen !== 0)
    .map(([accountId, yen]) => ({
      accountId,
      side: yen > 0 ? 'debit' : 'credit',
      amountYen: Math.abs(yen),
      taxRate: 'outOfScope',
    }));
}

/** Entries for the drafts that move anything. */
export function derivedEntries(
  taxYear: number,
  adjustment: AdjustmentKind,
  drafts: readonly Draft[],
): DerivedEntry[] {
  return drafts
    .filter(({moves}) => moves.some(([, yen]) => yen !== 0))
    .map(({label, moves, counterparty = ''}, index) => ({
      id: `${adjustment}-${taxYear}-${index + 1}`,
      taxYear,
      date: adjustment === 'opening' ? isoDate(taxYear, 1, 1) : isoDate(taxYear, 12, 31),
      description: label.ja,
      counterparty,
      source: 'manual',
      status: 'confirmed',
      adjustment,
      externalTxnId: null,
      documentId: null,
      lines: linesOf(moves),
      label,
      step: STEPS[adjustment],
    }));
}

export function isDerived(entry: JournalEntry): entry is DerivedEntry {
  return 'step' in entry;
}
