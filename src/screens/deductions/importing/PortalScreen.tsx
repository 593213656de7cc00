import type {ConsentStart} from '@choba/core/api/consent';
import {PORTAL_OUTCOMES, type PortalImport} from '@choba/core/api/portal';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConsentBrowser} from '../../../components/ConsentBrowser';
import {Failure} from '../../../components/Failure';
import {LockedNotice} from '../../../components/LockedNotice';
import {Notice} from '../../../components/Notice';
import {OfflineNotice} from '../../../components/Offline';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {Screen} from '../../../components/Screen';
import {Txt} from '../../../components/Txt';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../i18n/useText';
import type {ScreenProps} from '../../../navigation/routes';
import {useDevice, useOnline, useProfile, useWorkspace} from '../../../store/hooks';
import {TOPIC_ICONS} from '../topicLooks';
import {CERTIFICATE_FILES, useReadCertificates} from './useReadCertificates';

const DELIVERED = ['withholding', 'medical', 'donation', 'premiums'] as const;

export function PortalScreen({navigation}: ScreenProps<'Portal'>): ReactElement {
  const {t} = useTranslation('deductions');
  const say = useText();
  const {taxYear, locked} = useProfile();
  const {api, sync} = useWorkspace();
  const {pickers} = useDevice();
  const browser = useConsentBrowser();
  const readCertificates = useReadCertificates();
  const [outcome, setOutcome] = useState<keyof typeof PORTAL_OUTCOMES | null>(null);
  const disabled = !useOnline() || locked;

  const link = useAction(async () => {
    setOutcome(null);
    await sync();
    const start = await api.post<ConsentStart>('/portal/link', {taxYear});
    const consent = await browser.open(t('portal'), start);
    const answer =
      consent && (await api.post<PortalImport>('/portal/import', {...consent, taxYear}));
    if (answer?.outcome === 'found') {
      navigation.replace('ConfirmImport', {proposals: answer.proposals});
    } else {
      setOutcome(answer?.outcome ?? 'cancelled');
    }
  });
  const upload = useAction(async () => {
    const files = await pickers.files(CERTIFICATE_FILES, true);
    if (files.length > 0) {
      navigation.replace('ConfirmImport', {proposals: await readCertificates(files)});
    }
  });

  const footer = (
    <>
      <LockedNotice />
      <OfflineNotice />
      {outcome && <Notice tone="caution" message={say(PORTAL_OUTCOMES[outcome])} />}
      {!disabled && <Failure of={link} />}
      <Button title={t('linkPortal')} onPress={link.run} busy={link.busy} disabled={disabled} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Card title={t('portalTitle', {year: taxYear})}>
        <Rows>
          {DELIVERED.map(topic => (
            <Row
              key={topic}
              strong
              icon={TOPIC_ICONS[topic]}
              title={t(topic)}
              subtitle={t(`${topic}OnPortal`)}
            />
          ))}
        </Rows>
        <Txt tone="muted">{t('portalNeeds')}</Txt>
      </Card>
      <Card title={t('filesTitle')}>
        <Txt tone="muted">{t('filesHelp')}</Txt>
        <Failure of={upload} />
        <Button
          look="outline"
          title={t('chooseFiles')}
          onPress={upload.run}
          busy={upload.busy}
          disabled={disabled}
        />
      </Card>
      {browser.element}
    </Screen>
  );
}
