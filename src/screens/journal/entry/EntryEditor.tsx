import {runsOnPrivateMoney} from '@choba/core/books/entryForm/form';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {AttachmentField} from '../../../components/files/AttachmentField';
import {CheckField} from '../../../components/form/CheckField';
import {DateField} from '../../../components/form/DateField';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../navigation/routes';
import {useProfile} from '../../../store/hooks';
import {useDeleteEntry} from '../useDeleteEntry';
import {CounterpartyField} from './CounterpartyField';
import {EntryNotices} from './EntryNotices';
import {EntryPills} from './EntryPills';
import {LineCards} from './LineCards';
import {ShortcutCard} from './ShortcutCard';
import {useAfterSave} from './useAfterSave';
import {type EntryStart, useEntryDraft} from './useEntryDraft';

type Props = EntryStart & {dateGuessed: boolean};

export function EntryEditor({dateGuessed, ...start}: Props): ReactElement {
  const {t} = useTranslation('journal');
  const navigation = useAppNavigation();
  const {mode, taxYear} = useProfile();
  const {held} = start;
  const draft = useEntryDraft(start, useAfterSave(held));
  const {form, date} = draft.values;
  const [simple] = useState(mode !== 'business' && runsOnPrivateMoney(form));
  const deleteEntry = useDeleteEntry();
  const removal = useAction(async () => held && (await deleteEntry(held)) && navigation.goBack());

  const shortcut = form.lines ? null : form.shortcut;
  const dateHelp = dateGuessed && date === start.date ? t('checkDate', {year: taxYear}) : undefined;
  const dateField = (
    <DateField
      label={t('date')}
      help={dateHelp}
      calendarFrom={start.date}
      {...draft.field('date')}
    />
  );
  return (
    <FormScreen
      draft={draft}
      also={removal}
      saveLabel={held?.status === 'toReview' ? t('saveAndConfirm') : undefined}>
      <EntryNotices held={held} />
      <EntryPills draft={draft} id={held?.id} simple={simple} />
      {form.lines ? (
        <>
          <Card>{dateField}</Card>
          <LineCards
            lines={form.lines}
            problems={draft.problems}
            onChange={lines => draft.set('form', {...form, lines})}
          />
        </>
      ) : (
        <ShortcutCard draft={draft} simple={simple} dateField={dateField} />
      )}
      <Card>
        {shortcut !== 'income' && (
          <CounterpartyField shortcut={shortcut} {...draft.field('counterparty')} />
        )}
        <TextField
          label={t('description')}
          icon="text"
          placeholder={t('optional')}
          {...draft.field('description')}
        />
        <AttachmentField label={t('attachment')} {...draft.field('attachment')} />
        {shortcut === 'expense' && (
          <CheckField label={t('refund')} {...draft.field('form.expense.refund')} />
        )}
      </Card>
      {held && (
        <Button
          look="clear"
          danger
          icon="delete-outline"
          title={t('deleteEntry')}
          onPress={removal.run}
        />
      )}
    </FormScreen>
  );
}
