import type {SourceFacts} from '@choba/core/api/imports';
import {yearOf} from '@choba/core/dates';
import {payeeName} from '@choba/core/imports/payeeKey';
import {sortBy} from '@choba/core/lists';
import type {JournalEntry, JournalLine} from '@choba/core/records/entry';
import {fitWords} from '@choba/core/validation';
import type {Suggest} from '../loadChoices';
import type {EntryDraft, HeldLine} from './sourceRow';

/** Points, or a card that is not in the books, leave the account alone: the owner paid. */
function payingAccount({fundedBy, accountId}: HeldLine): string {
  return fundedBy || !accountId ? 'ownerFunds' : accountId;
}

function suggestedDraft(line: HeldLine, suggest: Suggest): EntryDraft {
  const {description, source} = line;
  const direction = line.amountYen < 0 ? 'out' : 'in';
  const via = source === 'journalFile' ? null : source;
  const {posting, movement, counterparty} = suggest({description, direction, via});
  const own = {accountId: payingAccount(line), taxRate: 'outOfScope'} as const;
  const [debit, credit] = direction === 'out' ? [posting, own] : [own, posting];
  const amountYen = Math.abs(line.amountYen);
  const isTrade = movement === 'purchase' || movement === 'sale' || movement === 'refund';
  const lines: JournalLine[] = [
    {side: 'debit', amountYen, ...debit},
    {side: 'credit', amountYen, ...credit},
  ];
  return {
    counterparty: counterparty || (isTrade ? fitWords(payeeName(description), 100) : ''),
    status: 'toReview',
    adjustment: null,
    // Of two lines in one account, the first is read as the statement's own.
    lines: direction === 'out' && posting.accountId === own.accountId ? lines.reverse() : lines,
  };
}

export function newEntry(line: HeldLine, suggest: Suggest): JournalEntry {
  const {id, date, description, source, externalId: externalTxnId} = line;
  const draft = line.draft ?? suggestedDraft(line, suggest);
  return {
    id,
    taxYear: yearOf(date),
    date,
    description,
    source,
    externalTxnId,
    documentId: null,
    ...draft,
  };
}

/** The user's own lines with the new amount, the largest taking the difference; null if it can't. */
function resized(lines: JournalLine[], line: HeldLine): JournalLine[] | null {
  const side = line.amountYen < 0 ? 'credit' : 'debit';
  const own = lines.find(each => each.accountId === payingAccount(line) && each.side === side);
  const [other] = sortBy(
    lines.filter(each => each.side !== side),
    each => -each.amountYen,
  );
  if (!own || !other) {
    return null;
  }
  const differenceYen = Math.abs(line.amountYen) - own.amountYen;
  const next = lines.map(each =>
    each === own || each === other ? {...each, amountYen: each.amountYen + differenceYen} : each,
  );
  return next.every(each => each.amountYen > 0) ? next : null;
}

/** Takes over what the institution changed, keeps the user's other edits, and asks for a review. */
export function revisedEntry(
  entry: JournalEntry,
  line: HeldLine,
  was: SourceFacts,
  suggest: Suggest,
): JournalEntry {
  const before = newEntry({...line, ...was}, suggest);
  const after = newEntry(line, suggest);
  const accountsOf = ({lines}: JournalEntry) => lines.map(each => each.accountId).join();
  const asSuggested = entry.status === 'toReview' && accountsOf(entry) === accountsOf(before);
  const suggestAgain = asSuggested && line.description !== was.description;
  const kept = line.amountYen === was.amountYen ? entry.lines : resized(entry.lines, line);
  const {date, taxYear} = line.date === was.date ? entry : after;
  return {
    ...entry,
    date,
    taxYear,
    description: entry.description === was.description ? line.description : entry.description,
    counterparty: suggestAgain ? after.counterparty : entry.counterparty,
    status: 'toReview',
    lines: suggestAgain ? after.lines : (kept ?? after.lines),
  };
}
