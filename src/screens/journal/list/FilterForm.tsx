import {affectsProfit} from '@choba/core/books/chart';
import {isNarrowed, type JournalFilter} from '@choba/core/books/journalFilter';
import {MONTHS} from '@choba/core/books/statements/months';
import {typedFilterSchema} from '@choba/core/books/typedFilter';
import {isoDate} from '@choba/core/dates';
import {monthName} from '@choba/core/dateWords';
import {sortBy} from '@choba/core/lists';
import {parse} from '@choba/core/validation';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountOption} from '../../../components/books/useAccountOption';
import {Button, ButtonRow} from '../../../components/Button';
import {AmountField} from '../../../components/form/AmountField';
import {DateField} from '../../../components/form/DateField';
import type {FieldProps} from '../../../components/form/Field';
import {Segmented} from '../../../components/form/Segmented';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {useText} from '../../../i18n/useText';
import {useChart, useProfile} from '../../../store/hooks';

export type FilterProps = {filter: JournalFilter; onChange(filter: JournalFilter): void};

export function FilterForm({filter, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation('journal');
  const say = useText();
  const accounts = sortBy(useChart().accounts, account => Number(!affectsProfit(account))).map(
    useAccountOption(),
  );
  const draft = useDraft(filter, async values =>
    onChange({...values, ...parse(typedFilterSchema, values)}),
  );
  const {counterparty, minYen, maxYen, from, to} = filter;
  const [unfolded, setUnfolded] = useState(isNarrowed({counterparty, minYen, maxYen, from, to}));
  const all = {value: undefined, label: t('all')};
  return (
    <>
      <Segmented<JournalFilter['accountKind']>
        label={t('incomeOrExpenses')}
        options={[
          all,
          {value: 'revenue', label: t('kind_revenue')},
          {value: 'expense', label: t('kind_expense')},
        ]}
        {...draft.field('accountKind')}
        onChange={kind => {
          draft.set('accountKind', kind);
          draft.set('accountIds', undefined);
        }}
      />
      <SelectField
        label={t('accountOrCategory')}
        options={[all, ...accounts]}
        value={draft.values.accountIds?.[0]}
        onChange={id => {
          draft.set('accountIds', id ? [id] : undefined);
          draft.set('accountKind', undefined);
        }}
      />
      <SelectField
        label={t('month')}
        options={[all, ...MONTHS.map(value => ({value, label: say(monthName(value))}))]}
        {...draft.field('month')}
      />
      <Segmented
        label={t('status')}
        options={[
          all,
          {value: 'toReview', label: t('toReview')},
          {value: 'confirmed', label: t('confirmed')},
        ]}
        {...draft.field('status')}
      />
      {unfolded ? (
        <TypedFields draft={draft} />
      ) : (
        <Button
          look="clear"
          icon="chevron-down"
          title={t('moreFilters')}
          onPress={() => setUnfolded(true)}
        />
      )}
      <ButtonRow>
        <Button look="outline" title={t('clear')} onPress={() => onChange({})} />
        <Button title={t('apply')} onPress={draft.run} />
      </ButtonRow>
    </>
  );
}

/** A filter leaves out what a field calls null. */
function orNull<Value>({value, onChange, error}: Omit<FieldProps<Value | undefined>, 'label'>) {
  return {
    value: value ?? null,
    onChange: (typed: Value | null) => onChange(typed ?? undefined),
    error,
  };
}

function TypedFields({draft}: {draft: Draft<JournalFilter>}) {
  const {t} = useTranslation('journal');
  const january = isoDate(useProfile().taxYear, 1, 1);
  return (
    <>
      <TextField
        label={t('counterparty')}
        icon="store-outline"
        {...draft.field('counterparty')}
        value={draft.values.counterparty ?? ''}
      />
      <ButtonRow>
        <AmountField label={t('minYen')} {...orNull(draft.field('minYen'))} />
        <AmountField label={t('maxYen')} {...orNull(draft.field('maxYen'))} />
      </ButtonRow>
      <DateField label={t('fromDate')} calendarFrom={january} {...orNull(draft.field('from'))} />
      <DateField label={t('toDate')} calendarFrom={january} {...orNull(draft.field('to'))} />
    </>
  );
}
