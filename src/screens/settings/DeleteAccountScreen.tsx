import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Failure} from '../../components/Failure';
import {TextField} from '../../components/form/TextField';
import {useDraft} from '../../components/form/useDraft';
import {OfflineNotice} from '../../components/Offline';
import {Screen} from '../../components/Screen';
import {toast} from '../../components/Toasts';
import {Txt} from '../../components/Txt';
import {useAction} from '../../hooks/useAction';
import {useLanguage} from '../../i18n/useText';
import {useEmail, useOnline, useRuntime, useWorkspace} from '../../store/hooks';
import {useExport} from './useExport';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const online = useOnline();
  const exporting = useExport();
  return (
    <Screen>
      <OfflineNotice />
      <Card title={t('deletionTitle')}>
        <Txt>{t('deletionErases')}</Txt>
      </Card>
      <Card title={t('keepTitle')}>
        <Txt>{t('keepMessage')}</Txt>
        <Failure of={exporting} />
        <Button
          icon="export-variant"
          title={t('export')}
          onPress={exporting.run}
          busy={exporting.busy}
          disabled={!online}
        />
      </Card>
      <ConfirmCard />
    </Screen>
  );
}

function ConfirmCard() {
  const {t} = useTranslation(['settings', 'auth']);
  const runtime = useRuntime();
  const {api} = useWorkspace();
  const email = useEmail();
  const language = useLanguage();
  const online = useOnline();
  const [sent, setSent] = useState(false);
  const sendCode = useAction(() =>
    api.post('/account/deletion-code', {language}).then(() => setSent(true)),
  );
  const draft = useDraft({code: ''}, async data => {
    await api.request({method: 'delete', url: '/account', data});
    await runtime.leave();
    toast(t('accountDeleted'));
  });
  const code = draft.field('code');
  return (
    <Card title={t('confirmTitle')}>
      {sent && (
        <>
          <Txt>{t('auth:codeSent', {email})}</Txt>
          <TextField
            {...code}
            label={t('auth:code')}
            icon="key-outline"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          {!code.error && <Failure of={draft} />}
          <Button
            danger
            title={t('deleteForGood')}
            onPress={draft.run}
            busy={draft.busy}
            disabled={!online}
          />
        </>
      )}
      <Failure of={sendCode} />
      <Button
        look={sent ? 'clear' : 'outline'}
        danger={!sent}
        title={t(sent ? 'auth:resend' : 'sendDeletionCode')}
        onPress={sendCode.run}
        busy={sendCode.busy}
        disabled={!online}
      />
    </Card>
  );
}
