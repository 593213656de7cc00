import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useDraft} from '../../components/form/useDraft';
import {Notice} from '../../components/Notice';
import {useServerUrl} from '../../hooks/useServerUrl';
import {useSignOut} from '../../hooks/useSignOut';
import type {ScreenProps} from '../../navigation/routes';
import {provenServerUrl} from '../../services/serverAddress';
import {useAppSelector, useDevice, usePreferences} from '../../store/hooks';

export function ServerScreen({navigation}: ScreenProps<'Server'>): ReactElement {
  const {t} = useTranslation('auth');
  const device = useDevice();
  const current = useServerUrl();
  const [, prefer] = usePreferences();
  const signOut = useSignOut();
  const signedIn = useAppSelector(state => state.session.phase === 'signedIn');
  const draft = useDraft({url: current}, async values => {
    const url = await provenServerUrl(values.url, device.allowsPlainHttp);
    if (!signedIn || url === current) {
      navigation.goBack();
    } else if (!(await signOut())) {
      return;
    }
    prefer({serverUrl: url === device.serverUrl ? null : url});
  });
  return (
    <FormScreen draft={draft} saveLabel={t('connect')} needsServer>
      <Card>
        <TextField
          {...draft.field('url')}
          label={t('serverAddress')}
          help={t('serverHelp')}
          icon="server"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {signedIn && <Notice tone="caution" message={t('changeSignsOut')} />}
        {draft.values.url !== device.serverUrl && (
          <Button
            look="clear"
            title={t('useDefault')}
            onPress={() => draft.set('url', device.serverUrl)}
          />
        )}
      </Card>
    </FormScreen>
  );
}
