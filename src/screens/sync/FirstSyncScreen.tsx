import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BareScreen} from '../../components/BareScreen';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {Txt} from '../../components/Txt';
import {useAction} from '../../hooks/useAction';
import {useSignOut} from '../../hooks/useSignOut';
import {useText} from '../../i18n/useText';
import {useAppSelector, useWorkspace} from '../../store/hooks';

export function FirstSyncScreen(): ReactElement {
  const {t} = useTranslation(['sync', 'auth']);
  const say = useText();
  const {progress, failure, syncing} = useAppSelector(state => state.status);
  const sync = useAction(useWorkspace().sync);
  const signOut = useAction(useSignOut());
  return (
    <BareScreen title={t('firstTitle')} message={t('firstMessage')}>
      <Card>
        <ProgressBar
          label={t('firstTitle')}
          share={
            progress?.received ? progress.received / (progress.received + progress.remaining) : 0
          }
        />
        {progress && (
          <Txt tone="muted" centred>
            {t('firstRemaining', {n: progress.remaining})}
          </Txt>
        )}
        {failure && (
          <>
            <Notice tone="bad" message={say(failure)} />
            <Button title={t('retry')} onPress={sync.run} busy={syncing} />
            <Button look="clear" title={t('auth:signOut')} onPress={signOut.run} />
          </>
        )}
      </Card>
    </BareScreen>
  );
}
