/** `subject` says which policy, gift or job is certified, and `figures` what was said of it. */
export function joinImportKey(subject: string, figures: string): string {
  return `${subject}-${figures}`;
}

export function subjectOf(importKey: string | null): string | null {
  return importKey?.split('-')[0] ?? null;
}

/** The subject of a year's premiums as the journal totals them, which no paper certifies. */
export const FROM_BOOKS = 'books';
