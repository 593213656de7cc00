import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {useAction} from '../../../hooks/useAction';
import {TYPE_ICONS} from '../typeIcons';
import {ImportSteps} from './ImportSteps';
import {useFileImport} from './useFileImport';

export function JournalImportScreen(): ReactElement {
  const {t} = useTranslation('accounts');
  const flow = useFileImport();
  const start = useAction(() => flow.pick({type: 'journal', accounts: {}, askAgain: false}));
  return (
    <ImportSteps flow={flow} start={start}>
      <EmptyState icon={TYPE_ICONS.journal} title={t('journalTitle')} message={t('journalHelp')} />
      <Notice message={t('journalOverlap')} />
    </ImportSteps>
  );
}
