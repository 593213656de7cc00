import type {Proposals} from '../api/certificates';
import {asWritten, headed, type Text} from '../text';

export function mergeProposals(parts: readonly Partial<Proposals>[]): Proposals {
  const notes = parts.flatMap(part => part.notes ?? []);
  return {
    items: parts.flatMap(part => part.items ?? []),
    slips: parts.flatMap(part => part.slips ?? []),
    alternatives: parts.flatMap(part => part.alternatives ?? []),
    notes: [...new Map(notes.map(note => [note.en, note])).values()],
  };
}

/** Says which of several files could not be read, and why. */
export function fileNote(fileName: string, reason: Text): Text {
  return headed(asWritten(fileName), reason);
}
