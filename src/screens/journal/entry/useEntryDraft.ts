import type {Chart} from '@choba/core/books/chart';
import {withYear} from '@choba/core/books/entryForm/entryDate';
import {blankForm, type EntryForm, formLines} from '@choba/core/books/entryForm/form';
import {withUsualRates} from '@choba/core/books/entryForm/habits';
import {finishedLines, formProblems} from '@choba/core/books/entryForm/problems';
import {formOf, sameLines} from '@choba/core/books/entryForm/readLines';
import {type IsoDate, yearOf} from '@choba/core/dates';
import {entrySchema, type JournalEntry} from '@choba/core/records/entry';
import type {FieldErrors} from '@choba/core/refusal';
import {parse} from '@choba/core/validation';
import isEqual from 'fast-deep-equal/es6';
import {useRef, useState} from 'react';
import {useHabits} from '../../../components/books/useHabits';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {useYearForDate} from '../../../hooks/useOpenYear';
import type {PickedFile} from '../../../services/device';
import {useChart, useProfile} from '../../../store/hooks';
import type {Local} from '../../../store/replica/view';
import {newRecord} from '../../../store/workspace';
import {useSaveEntry} from '../useSaveEntry';

type EntryValues = {
  form: EntryForm;
  date: IsoDate | null;
  description: string;
  counterparty: string;
  attachment: string | PickedFile | null;
};

export type EntryDraft = Draft<EntryValues> & {
  /** Empty until the user first tries to save; from then on each clears as it is put right. */
  problems: FieldErrors;
  /** Gives the rate at which a newly chosen account starts. */
  starting: Chart;
};

/** `held` is the entry being edited, and a new one starts from `copied` or else from `preset`. */
export type EntryStart = {
  held?: Local<'entries'>;
  copied?: JournalEntry;
  preset?: EntryForm;
  date: IsoDate;
};

export function useEntryDraft(
  {held, copied, preset, date}: EntryStart,
  onSaved: (entry: JournalEntry) => Promise<void>,
): EntryDraft {
  const {mode, taxYear: openYear, consumptionTaxLiable} = useProfile();
  const chart = useChart();
  const habits = useHabits();
  const model = held ?? copied;
  const starting = consumptionTaxLiable && !model ? withUsualRates(chart, habits) : chart;
  const yearForDate = useYearForDate();
  const save = useSaveEntry();
  const [base] = useState(() => held ?? {...newRecord(), source: 'manual'});
  const [tried, setTried] = useState(false);
  // The button can still be tapped while the screen slides away.
  const saved = useRef(false);
  const [first] = useState((): EntryValues => {
    const blank = preset ?? blankForm(mode);
    const income = {taxRate: starting.get(blank.income.accountId).defaultTaxRate, ...blank.income};
    return {
      form: model ? formOf(model.lines, mode, chart) : {...blank, income},
      date,
      description: model?.description ?? '',
      counterparty: model?.counterparty ?? '',
      attachment: held?.documentId ?? null,
    };
  });

  const draft = useDraft(first, async ({form, attachment, ...typed}) => {
    if (saved.current) {
      return;
    }
    const lines = finishedLines(form, mode, chart);
    const facts = {...typed, date: withYear(typed.date, held?.taxYear ?? openYear)};
    const staysInItsYear = held && facts.date && yearOf(facts.date) === held.taxYear;
    const taxYear = staysInItsYear ? held.taxYear : await yearForDate(facts.date);
    const entry = parse(entrySchema, {...base, ...facts, taxYear, lines, status: 'confirmed'});
    await save({...entry, version: base.version}, attachment, held);
    saved.current = true;
    await onSaved(entry);
  });

  if (draft.failure && !tried) {
    setTried(true);
  }
  const {form} = draft.values;
  // Looking at the same lines in another form changes nothing.
  const unchanged =
    isEqual({...draft.values, form: first.form}, first) &&
    sameLines(formLines(form, chart), formLines(first.form, chart));
  return {...draft, starting, changed: !unchanged, problems: tried ? formProblems(form, mode) : {}};
}
