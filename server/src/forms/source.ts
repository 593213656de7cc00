import type {Books} from '@choba/core/books/books';
import type {ClosedYear} from '@choba/core/books/closeYear';
import type {TaxProfile} from '@choba/core/records/profile';
import type {TaxYear} from '@choba/core/taxYears';
import type {Taxpayer} from './taxpayer';

/** What heads every form. */
export type FormSource = {taxYear: TaxYear; profile: TaxProfile; taxpayer: Taxpayer};

/** What the forms of someone who keeps books are filled from. */
export type BooksSource = FormSource & {books: Books; closed: ClosedYear};
