import {codeRequestSchema, signInSchema} from '@choba/core/api/auth';
import {parse} from '@choba/core/validation';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BareScreen} from '../../components/BareScreen';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {Failure} from '../../components/Failure';
import {TextField} from '../../components/form/TextField';
import {useDraft} from '../../components/form/useDraft';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/Toasts';
import {Txt} from '../../components/Txt';
import {useAction} from '../../hooks/useAction';
import {useServerUrl} from '../../hooks/useServerUrl';
import {useLanguage} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {requestCode} from '../../services/credentials';
import {useAppSelector, useRuntime} from '../../store/hooks';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation('auth');
  const navigation = useAppNavigation();
  const serverUrl = useServerUrl();
  const language = useLanguage();
  const endedFor = useAppSelector(({session}) =>
    session.phase === 'signedOut' ? session.endedFor : undefined,
  );
  const [{email, sent}, setStep] = useState({email: endedFor ?? '', sent: false});

  async function sendCode(typed: string): Promise<void> {
    const address = parse(codeRequestSchema, {email: typed}).email;
    await requestCode(serverUrl, address, language);
    setStep({email: address, sent: true});
  }

  return (
    <BareScreen title={t('appName')} message={t('tagline')}>
      {endedFor && <Notice tone="caution" message={t('ended')} />}
      {sent ? (
        <CodeCard
          email={email}
          sendCode={sendCode}
          onChangeEmail={() => setStep({email, sent: false})}
        />
      ) : (
        <>
          <EmailCard email={email} sendCode={sendCode} />
          <Button
            look="clear"
            icon="server"
            title={t('server')}
            onPress={() => navigation.navigate('Server')}
          />
        </>
      )}
    </BareScreen>
  );
}

type CardProps = {email: string; sendCode(email: string): Promise<void>};

function EmailCard({email, sendCode}: CardProps) {
  const {t} = useTranslation('auth');
  const draft = useDraft({email}, values => sendCode(values.email));
  const field = draft.field('email');
  return (
    <Card title={t('signInTitle')}>
      <TextField
        {...field}
        label={t('email')}
        help={t('emailHelp')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => draft.run()}
      />
      {!field.error && <Failure of={draft} />}
      <Button title={t('sendCode')} onPress={draft.run} busy={draft.busy} />
    </Card>
  );
}

function CodeCard({email, sendCode, onChangeEmail}: CardProps & {onChangeEmail(): void}) {
  const {t} = useTranslation('auth');
  const runtime = useRuntime();
  const serverUrl = useServerUrl();
  const draft = useDraft({code: ''}, async ({code}) =>
    runtime.signIn(serverUrl, email, parse(signInSchema, {email, code}).code),
  );
  const resend = useAction(() => sendCode(email).then(() => toast(t('resent'))));
  const field = draft.field('code');
  return (
    <Card title={t('codeTitle')}>
      <Txt>{t('codeSent', {email})}</Txt>
      <TextField
        {...field}
        label={t('code')}
        help={t('codeHelp')}
        icon="key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => draft.run()}
      />
      {!field.error && <Failure of={draft} />}
      <Failure of={resend} />
      <Button title={t('signIn')} onPress={draft.run} busy={draft.busy} />
      <ButtonRow>
        <Button look="clear" title={t('otherEmail')} onPress={onChangeEmail} />
        <Button look="clear" title={t('resend')} onPress={resend.run} busy={resend.busy} />
      </ButtonRow>
    </Card>
  );
}
