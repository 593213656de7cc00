import {formLines} from '@choba/core/books/entryForm/form';
import {asShortcut} from '@choba/core/books/entryForm/readLines';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill} from '../../../components/Pill';
import {toast} from '../../../components/Toasts';
import {useAppNavigation} from '../../../navigation/routes';
import {useChart, useProfile} from '../../../store/hooks';
import {PillRow} from '../PillRow';
import type {EntryDraft} from './useEntryDraft';

type Props = {draft: EntryDraft; id?: string; simple: boolean};

/** The switch between a shortcut and its lines and, for a saved entry, Copy and History. */
export function EntryPills({draft, id, simple}: Props): ReactElement | null {
  const {t} = useTranslation('journal');
  const navigation = useAppNavigation();
  const chart = useChart();
  const linesLabel = t(useProfile().mode === 'business' ? 'showSides' : 'showLines');
  const {form} = draft.values;

  function switchForm() {
    const other = form.lines ? asShortcut(form, chart) : {...form, lines: formLines(form, chart)};
    if (other) {
      draft.set('form', other);
    } else {
      toast(t('noShortcut'));
    }
  }

  if (simple && !id) {
    return null;
  }
  return (
    <PillRow>
      {id && (
        <>
          <Pill
            icon="content-copy"
            label={t('copy')}
            onPress={() => navigation.replace('Entry', {copyOf: id})}
          />
          <Pill
            icon="history"
            label={t('history')}
            onPress={() => navigation.navigate('History', {entryId: id})}
          />
        </>
      )}
      {!simple && (
        <Pill
          icon="swap-horizontal"
          label={form.lines ? t('showShortcut') : linesLabel}
          onPress={switchForm}
        />
      )}
    </PillRow>
  );
}
