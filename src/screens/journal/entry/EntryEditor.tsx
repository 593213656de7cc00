import {runsOnPrivateMoney} from '@choba/core/books/entryForm/form';
import {shortDate} from '@choba/core/dateWords';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAfterSave} from '../../../components/books/useAfterSave';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {AttachmentField} from '../../../components/files/AttachmentField';
import {CheckField} from '../../../components/form/CheckField';
import {DateField} from '../../../components/form/DateField';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {useProfile, useToday} from '../../../store/hooks';
import {useDeleteEntry} from '../useDeleteEntry';
import {CounterpartyField} from './CounterpartyField';
import {EntryNotices} from './EntryNotices';
import {EntryPills} from './EntryPills';
import {LineCards} from './LineCards';
import {ShortcutCard} from './ShortcutCard';
import {type EntryStart, useEntryDraft} from './useEntryDraft';

type Props = EntryStart & {dateGuessed: boolean};

export function EntryEditor({dateGuessed, ...start}: Props): ReactElement {
  const {t} = useTranslation('journal');
  const navigation = useAppNavigation();
  const say = useText();
  const today = useToday();
  const {mode, taxYear} = useProfile();
  const {held} = start;
  const draft = useEntryDraft(start, useAfterSave(held));
  const {form} = draft.values;
  const [simple] = useState(mode !== 'business' && runsOnPrivateMoney(form));
  const deleteEntry = useDeleteEntry();
  const removal = useAction(async () => held && (await deleteEntry(held)) && navigation.goBack());

  const shortcut = form.lines ? null : form.shortcut;
  const [guessed, setGuessed] = useState(dateGuessed);
  const dateField = (
    <DateField
      label={t('date')}
      help={guessed ? t('checkDate', {year: taxYear}) : undefined}
      calendarFrom={start.date}
      {...draft.field('date')}
      onChange={date => {
        setGuessed(false);
        draft.set('date', date);
      }}
    />
  );
  // Nobody has said when it was, so each button names the day that it saves.
  const undated = guessed &&
    !start.preset && {
      saveLabel: t('saveOn', {date: say(shortDate(start.date))}),
      otherSave: (
        <Button
          look="outline"
          title={t('saveToday')}
          disabled={draft.busy}
          onPress={() => {
            setGuessed(false);
            draft.set('date', today);
            draft.run();
          }}
        />
      ),
    };
  return (
    <FormScreen
      draft={draft}
      also={removal}
      saveLabel={held?.status === 'toReview' ? t('saveAndConfirm') : undefined}
      {...undated}>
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
