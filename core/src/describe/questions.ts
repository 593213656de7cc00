import {booksOf} from '../books/books';
import {chartOf} from '../books/chart';
import {totalEntries} from '../books/totals';
import type {IsoDate} from '../dates';
import type {TaxProfile} from '../records/profile';
import type {WithholdingSlip} from '../records/slip';
import type {QuestionKey} from '../return/inputs/answers';
import {gatherPapers} from '../return/papers';
import {circumstancesOf} from '../return/prepare';
import {questionsOf} from '../return/questions/interview';
import {type Text, text} from '../text';

/** For questions that are worded from records which this device may lack. */
const GENERAL = {
  formerJobIncluded: text(
    '源泉徴収票に、前の勤務先の給与は含まれていますか？',
    'Does your slip include your pay from a former job?',
  ),
};

/** Each of the wizard's questions as this filer would read it, whether or not it is put to them. */
export function questionWording(
  profile: TaxProfile,
  slips: readonly WithholdingSlip[],
  today: IsoDate,
): Record<QuestionKey, Text> {
  const chart = chartOf([]);
  const noBooks = booksOf({chart, profiles: [profile], assets: [], yearEnds: []}, () =>
    totalEntries([], chart),
  );
  const year = circumstancesOf(gatherPapers(noBooks, slips, [], profile.taxYear, today), [], today);
  // Another device may have answered the blue return's questions.
  const sections = questionsOf({...year, profile: {...profile, returnType: 'blue'}});
  const worded = sections.flatMap(([, questions]) => questions.map(({key, ask}) => [key, ask]));
  return {...GENERAL, ...Object.fromEntries(worded)};
}
