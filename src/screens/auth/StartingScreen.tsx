import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BareScreen} from '../../components/BareScreen';
import {Button} from '../../components/Button';
import {Loading} from '../../components/Loading';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useText} from '../../i18n/useText';
import {useAppSelector, useRuntime} from '../../store/hooks';

/** While the device's data is read, and if it cannot be. The app never opens on a failed read. */
export function StartingScreen(): ReactElement {
  const {t} = useTranslation();
  const say = useText();
  const runtime = useRuntime();
  const session = useAppSelector(state => state.session);
  if (session.phase !== 'unreadable') {
    return (
      <Screen list>
        <Loading />
      </Screen>
    );
  }
  return (
    <BareScreen title={t('appName')}>
      <Notice tone="bad" message={say(session.reason)} />
      <Button title={t('retry')} onPress={runtime.start} />
    </BareScreen>
  );
}
