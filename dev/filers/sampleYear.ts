import type {InputOf} from '@choba/core/api/collections';
import type {TaxProfile} from '@choba/core/records/profile';
import {type Answers, QUESTION_KEYS, type QuestionKey} from '@choba/core/return/inputs/answers';
import {checkDigitOf, FILER_ID, myNumbersPath} from '@choba/core/return/myNumber';
import {accepted, type ApiUser} from '../../test/support/apiUser';
import {SAMPLE_YEAR, type SampleBooks} from './books/sampleBooks';

type Bare<Record> = Omit<Record, 'id' | 'taxYear' | 'source'>;

/** An invented filer's whole year, ready to file. */
export type SampleYear = {
  id: string;
  story: string;
  profile: TaxProfile;
  books?: SampleBooks;
  consumptionReturn?: InputOf<'consumptionReturns'>;
  slips?: Bare<InputOf<'slips'>>[];
  items?: Bare<InputOf<'deductionItems'>>[];
  taxReturn: Bare<InputOf<'returns'>>;
};

export function yesOnlyTo(...keys: QuestionKey[]): Answers {
  return Object.fromEntries(QUESTION_KEYS.map(key => [key, keys.includes(key)]));
}

/** Invented numbers with a valid check digit: the filer's is the 0th, then the family's in order. */
export function sampleMyNumber(nth: number): string {
  const body = String(99_990_000_100 + nth);
  return body + checkDigitOf(body);
}

/** Everything that comes before the wizard: the profile, books, slips and certificates. */
export async function enterPapers(user: ApiUser, sample: SampleYear): Promise<void> {
  const {id, profile, books, consumptionReturn, slips = [], items = []} = sample;
  const typed = (name: string) =>
    ({id: `${id}-${name}`, taxYear: SAMPLE_YEAR, source: 'manual'}) as const;
  await user.save('profiles', profile);
  if (books) {
    await Promise.all(books.accounts.map(account => user.save('accounts', account)));
    for (const entry of books.entries) {
      await user.save('entries', entry);
    }
    await Promise.all(books.assets.map(asset => user.save('assets', asset)));
    await user.save('yearEnds', books.yearEnd);
  }
  await Promise.all([
    consumptionReturn && user.save('consumptionReturns', consumptionReturn),
    ...slips.map((slip, n) => user.save('slips', {...slip, ...typed(`slip-${n}`)})),
    ...items.map((item, n) => user.save('deductionItems', {...item, ...typed(`item-${n}`)})),
  ]);
}

/** What the wizard asks: the answers, the family, the filer's details and everyone's My Number. */
export async function enterAnswers(user: ApiUser, {profile, taxReturn}: SampleYear): Promise<void> {
  const {spouse, relatives} = await user.save('returns', {
    ...taxReturn,
    id: profile.id,
    taxYear: SAMPLE_YEAR,
  });
  const family = [spouse, ...(relatives ?? [])].flatMap(member => member?.id ?? []);
  const numbers = Object.fromEntries([FILER_ID, ...family].map((id, n) => [id, sampleMyNumber(n)]));
  await accepted(user.http.post(myNumbersPath(SAMPLE_YEAR), {numbers}));
}
