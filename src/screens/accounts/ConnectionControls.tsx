import type {SyncResult} from '@choba/core/api/connections';
import type {Connection} from '@choba/core/records/connection';
import type {Tally} from '@choba/core/records/statementImport';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../components/Button';
import {useConfirm} from '../../components/Confirm';
import {Failure} from '../../components/Failure';
import {Notice} from '../../components/Notice';
import {useAction} from '../../hooks/useAction';
import {useSyncedCall} from '../../hooks/useSyncedCall';
import {useAppNavigation} from '../../navigation/routes';
import {useOnline} from '../../store/hooks';
import {useLinking} from './useLinking';
import {useTallyWords} from './useTallyWords';

type Props = {connection: Connection; tally?: Tally; onSynced(results: SyncResult[]): void};

/** How a connection stands, above Sync now or Re-link, and Unlink. */
export function ConnectionControls({connection, tally, onSynced}: Props): ReactElement {
  const {t} = useTranslation('accounts');
  const {id, status, institutionName: name} = connection;
  const offline = !useOnline();
  const confirm = useConfirm();
  const synced = useSyncedCall();
  const linking = useLinking(onSynced);
  const sync = useAction(async () =>
    onSynced([await synced(api => api.post<SyncResult>(`/connections/${id}/sync`))]),
  );
  const unlink = useAction(() => synced(api => api.post(`/connections/${id}/unlink`)));
  const consented = status === 'active' || status === 'error';

  async function askToUnlink(): Promise<void> {
    const question = {
      title: t('unlinkTitle', {name}),
      message: t('unlinkMessage'),
      yes: t('unlink'),
      danger: true,
    };
    if (await confirm(question)) {
      await unlink.run();
    }
  }

  return (
    <>
      {consented && sync.failure ? (
        <Failure of={sync} />
      ) : (
        <Standing status={status} tally={tally} />
      )}
      {!consented && <Failure of={linking} />}
      <Failure of={unlink} />
      <ButtonRow>
        {status !== 'unlinked' && (
          <Button
            look="clear"
            danger
            title={t('unlink')}
            disabled={offline}
            busy={unlink.busy}
            onPress={askToUnlink}
          />
        )}
        {consented ? (
          <Button
            look="outline"
            icon="sync"
            title={t('syncNow')}
            disabled={offline}
            busy={sync.busy}
            onPress={sync.run}
          />
        ) : (
          <Button
            look={status === 'needsReauth' ? 'solid' : 'outline'}
            icon="link-variant"
            title={t('relink')}
            disabled={offline}
            busy={linking.busy}
            onPress={() => linking.run({connectionId: id})}
          />
        )}
      </ButtonRow>
      {linking.consentPage}
    </>
  );
}

function Standing({status, tally}: {status: Connection['status']; tally?: Tally}) {
  const {t} = useTranslation('accounts');
  const navigation = useAppNavigation();
  const wordsFor = useTallyWords();
  if (status === 'needsReauth' || status === 'error') {
    return <Notice tone="caution" message={t(`${status}Help`)} />;
  }
  if (status === 'unlinked' || !tally) {
    return null;
  }
  const review = {label: t('review'), onPress: () => navigation.navigate('Review')};
  return (
    <Notice
      tone="good"
      message={wordsFor(tally)}
      action={tally.added + tally.changed > 0 ? review : undefined}
    />
  );
}
