import {dateAndTime} from '@choba/core/dateWords';
import {groupDigits} from '@choba/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/Offline';
import {Row} from '../../components/Row';
import {Stats} from '../../components/Stats';
import {toast} from '../../components/Toasts';
import {useAction} from '../../hooks/useAction';
import {useServerUrl} from '../../hooks/useServerUrl';
import {useText} from '../../i18n/useText';
import {useAppSelector, useOnline, useWorkspace} from '../../store/hooks';
import {selectCounts} from './unsent';

const COUNTERS = [
  ['waiting', 'caution'],
  ['stuck', 'bad'],
  ['synced', 'good'],
] as const;

export function CountersCard(): ReactElement {
  const {t} = useTranslation('sync');
  const counts = useAppSelector(selectCounts);
  return (
    <Card>
      <Stats
        kind="counter"
        stats={COUNTERS.map(([name, tone]) => ({
          label: t(name),
          value: groupDigits(counts[name]),
          tone: counts[name] > 0 ? tone : 'muted',
        }))}
      />
    </Card>
  );
}

export function ServerCard(): ReactElement {
  const {t} = useTranslation('sync');
  const say = useText();
  const online = useOnline();
  const workspace = useWorkspace();
  const failure = useAppSelector(state => state.status.failure);
  const syncedAt = useAppSelector(state => state.data.marks.syncedAt);
  const sync = useAction(() => workspace.sync().then(() => toast(t('syncDone'))));
  return (
    <Card>
      <Row
        icon="server"
        title={useServerUrl()}
        subtitle={syncedAt ? t('lastSync', {time: say(dateAndTime(syncedAt))}) : t('neverSynced')}
      />
      <OfflineNotice />
      {online && failure && <Notice tone="bad" message={say(failure)} />}
      <Button
        icon="sync"
        title={t('syncNow')}
        onPress={sync.run}
        busy={sync.busy}
        disabled={!online}
      />
    </Card>
  );
}
