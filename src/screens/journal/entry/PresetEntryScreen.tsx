import {presetForm} from '@choba/core/books/entryForm/presets';
import {nearestDayIn} from '@choba/core/books/journalList';
import type {ReactElement} from 'react';
import type {ScreenProps} from '../../../navigation/routes';
import {useProfile, useToday} from '../../../store/hooks';
import {EntryEditor} from './EntryEditor';

/** The ordinary entry form, started off for what a year-end step asks. */
export function PresetEntryScreen({route}: ScreenProps<'PresetEntry'>): ReactElement {
  const {mode, taxYear} = useProfile();
  const date = nearestDayIn(taxYear, useToday());
  return <EntryEditor preset={presetForm(route.params.preset, mode)} date={date} dateGuessed />;
}
