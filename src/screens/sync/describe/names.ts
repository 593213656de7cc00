import type {Chart} from '@choba/core/books/chart';
import type {IsoDate} from '@choba/core/dates';
import {dateAndTime, longDate} from '@choba/core/dateWords';
import {questionWording} from '@choba/core/describe/questions';
import {joined, written} from '@choba/core/describe/telling';
import type {StoredDocument} from '@choba/core/records/document';
import type {JournalEntry, Side} from '@choba/core/records/entry';
import type {TaxProfile} from '@choba/core/records/profile';
import type {WithholdingSlip} from '@choba/core/records/slip';
import type {QuestionKey} from '@choba/core/return/inputs/answers';
import type {Text} from '@choba/core/text';
import {journalWords} from '../../../i18n/catalogs/journal';
import {fieldWords} from '../../../i18n/catalogs/sync/fields';

/** The words that depend on more than the record itself. */
export type Names = {
  account(id: string): Text;
  document(id: string): Text;
  entry(id: string): Text;
  side(side: Side): Text;
  questions(taxYear: number): Record<QuestionKey, Text>;
};

type Surroundings = {
  chart: Chart;
  documents: ReadonlyMap<string, StoredDocument>;
  entries: ReadonlyMap<string, JournalEntry>;
  /** The open year's. */
  profile: TaxProfile;
  profiles: readonly TaxProfile[];
  slips: readonly WithholdingSlip[];
  today: IsoDate;
};

/** The other side of a conflict arrives ahead of the accounts and documents that it refers to. */
export function namesIn({
  chart,
  documents,
  entries,
  profile,
  profiles,
  slips,
  today,
}: Surroundings): Names {
  return {
    account: id => chart.accounts.find(each => each.id === id)?.name ?? fieldWords.unknownAccount,
    document(id) {
      const document = documents.get(id);
      return document
        ? joined([
            written(document.fileName),
            document.addedAt ? dateAndTime(document.addedAt) : null,
          ])
        : fieldWords.unknownDocument;
    },
    entry(id) {
      const entry = entries.get(id);
      return entry
        ? joined([longDate(entry.date), written(entry.description || entry.counterparty)])
        : fieldWords.unknownEntry;
    },
    side: side =>
      journalWords[
        profile.mode === 'business' ? (`side_${side}` as const) : (`plainSide_${side}` as const)
      ],
    questions(taxYear) {
      const own = profiles.find(each => each.taxYear === taxYear) ?? {...profile, taxYear};
      return questionWording(own, slips, today);
    },
  };
}
