import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../components/Button';
import {Failure} from '../../components/Failure';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/Offline';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {useOnline} from '../../store/hooks';
import type {Linking} from './useLinking';

/** Link, or import a file. A server that turns out to have no aggregator leaves only the file. */
export function AddAccountButtons({linking}: {linking: Linking}): ReactElement {
  const {t} = useTranslation('accounts');
  const say = useText();
  const navigation = useAppNavigation();
  const online = useOnline();
  const noLinking = linking.failure?.code === 'notConfigured' ? linking.failure : null;
  return (
    <>
      <OfflineNotice />
      {noLinking ? <Notice message={say(noLinking.reason)} /> : online && <Failure of={linking} />}
      <ButtonRow>
        <Button
          look={noLinking ? 'solid' : 'outline'}
          title={t('importFiles')}
          disabled={!online}
          onPress={() => navigation.navigate('StatementImport')}
        />
        {!noLinking && (
          <Button
            icon="link-variant"
            title={t('link')}
            disabled={!online}
            busy={linking.busy}
            onPress={() => linking.run({})}
          />
        )}
      </ButtonRow>
    </>
  );
}
