import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {useAppNavigation} from '../../navigation/routes';
import {useRecords} from '../../store/hooks';
import {TYPE_ICONS} from './typeIcons';

export function ImportsCard({setAsideCount}: {setAsideCount: number}): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useAppNavigation();
  const hasFiles = useRecords('imports').length > 0;
  const hasLines = useRecords('connections').length > 0 || hasFiles;
  return (
    <Card>
      <Rows>
        {hasFiles && (
          <Row
            icon="history"
            title={t('pastImports')}
            onPress={() => navigation.navigate('PastImports')}
          />
        )}
        {hasLines && (
          <Row
            icon="tray-full"
            title={t('setAsideLines')}
            end={
              setAsideCount > 0 && (
                <Badge tone="caution" label={t('lineCount', {n: setAsideCount})} />
              )
            }
            onPress={() => navigation.navigate('SetAsideLines')}
          />
        )}
        {hasLines && (
          <Row
            icon="delete-restore"
            title={t('removedLines')}
            onPress={() => navigation.navigate('RemovedLines')}
          />
        )}
        <Row
          icon={TYPE_ICONS.journal}
          title={t('importJournal')}
          subtitle={t('importJournalHint')}
          onPress={() => navigation.navigate('JournalImport')}
        />
      </Rows>
    </Card>
  );
}
