import type {Books} from '@choba/core/books/books';
import type {ClosedYear} from '@choba/core/books/closeYear';
import type {TaxProfile} from '@choba/core/records/profile';
import type {WorkedReturn} from '@choba/core/return/worked';
import type {TaxYear} from '@choba/core/taxYears';
import type {MyNumbers, Taxpayer} from './taxpayer';

/** What heads every form. */
export type FormSource = {taxYear: TaxYear; profile: TaxProfile; taxpayer: Taxpayer};

/** What the forms of someone who keeps books are filled from. */
export type BooksSource = FormSource & {books: Books; closed: ClosedYear};

/** What the income tax return and its schedules are filled from. */
export type ReturnSource = FormSource & {
  worked: WorkedReturn;
  myNumbers: MyNumbers;
  /** The documents that go with the return as their issuers signed them. */
  attachedIds: ReadonlySet<string | null>;
};
