import {overlapNotes} from '@choba/core/deductions/counted';
import {latestFirst} from '@choba/core/deductions/describe';
import {patientNames} from '@choba/core/deductions/patients';
import {summariseDeductions} from '@choba/core/deductions/summary';
import {PAPER_KINDS, type Topic, topicOfRecord, TOPICS} from '@choba/core/deductions/topics';
import {groupBy} from '@choba/core/lists';
import {selectPaperDrafts} from './documents';
import type {Local} from './replica/view';
import {derive, selectAll, selectInYear, selectOpenYear, selectProfile} from './selectors';
import type {RootState} from './store';
import {selectReturn} from './taxReturn';

export type Held = Local<'slips'> | Local<'deductionItems'>;
export type Listed = Held | Local<'documents'>;

const selectFilerName = (state: RootState) => selectProfile(state)?.fullName ?? '';

/** What each card lists for the open year: the papers that wait, then its records. */
export const selectTopicLines = derive(
  [selectPaperDrafts, selectOpenYear, selectInYear.slips, selectInYear.deductionItems],
  (drafts, year, slips, items) => {
    const records = groupBy(latestFirst([...slips, ...items]), topicOfRecord);
    const linesOf = (topic: Topic) => [
      ...drafts.filter(({kind, taxYear}) => kind === PAPER_KINDS[topic] && taxYear === year),
      ...(records.get(topic) ?? []),
    ];
    return Object.fromEntries(TOPICS.map(topic => [topic, linesOf(topic)])) as Record<
      Topic,
      Listed[]
    >;
  },
);

export const selectOverlapNotes = derive(
  [selectInYear.deductionItems, selectInYear.slips, selectFilerName],
  overlapNotes,
);

export const selectDeductionFigures = derive([selectReturn], summariseDeductions);

/** The household, as far as the return and any year's bills name it. */
export const selectPatientNames = derive(
  [selectReturn, selectAll.deductionItems],
  ({profile, family}, items) =>
    patientNames(profile.fullName, [
      ...[family.spouse, ...family.relatives].map(person => person?.name ?? ''),
      ...items.map(item => item.patient),
    ]),
);
