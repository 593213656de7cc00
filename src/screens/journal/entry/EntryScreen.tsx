import {monthLater} from '@choba/core/books/entryForm/entryDate';
import {nearestDayIn} from '@choba/core/books/journalList';
import {yearOf} from '@choba/core/dates';
import {type ReactElement, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../navigation/routes';
import {useProfile, useRecord, useToday} from '../../../store/hooks';
import {EntryEditor} from './EntryEditor';

export function EntryScreen({navigation, route}: ScreenProps<'Entry'>): ReactElement {
  const {t} = useTranslation('journal');
  const {id, copyOf, date} = route.params ?? {};
  const {taxYear} = useProfile();
  const today = useToday();
  const [held] = useState(useRecord('entries', id));
  const copied = useRecord('entries', copyOf);

  useLayoutEffect(() => {
    if (id) {
      navigation.setOptions({title: t('editEntry')});
    }
  }, [id, navigation, t]);

  if (id && !held) {
    return (
      <Screen>
        <EmptyState icon="file-hidden" title={t('goneTitle')} message={t('goneMessage')}>
          <Button
            title={t('history')}
            onPress={() => navigation.replace('History', {entryId: id})}
          />
        </EmptyState>
      </Screen>
    );
  }
  const known = held?.date ?? date ?? (yearOf(today) === taxYear ? today : null);
  return (
    <EntryEditor
      held={held}
      copied={copied}
      date={known ?? (copied ? monthLater(copied.date) : nearestDayIn(taxYear, today))}
      dateGuessed={!known}
    />
  );
}
