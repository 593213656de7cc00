import {taxYearName} from '@choba/core/dateWords';
import {MODE_NAMES} from '@choba/core/modes';
import {taxOfficeOf} from '@choba/core/return/taxOffices';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {version} from '../../../package.json';
import {Card} from '../../components/Card';
import {useConfirm} from '../../components/Confirm';
import {Failure} from '../../components/Failure';
import {Segmented} from '../../components/form/Segmented';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {Screen} from '../../components/Screen';
import {Txt} from '../../components/Txt';
import {useAction} from '../../hooks/useAction';
import {useServerUrl} from '../../hooks/useServerUrl';
import {useSignOut} from '../../hooks/useSignOut';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {YearSheet} from '../../navigation/YearStrip';
import {OFFLINE} from '../../services/failures';
import {useAppSelector, useEmail, useOnline, usePreferences, useProfile} from '../../store/hooks';
import {selectUnsent} from '../../store/selectors';
import {themedStyles} from '../../theme/theme';
import {useExport} from './useExport';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <PersonCard />
      <TaxCard />
      <DataCard />
      <DisplayCard />
      <AboutCard />
      <AccountCard />
    </Screen>
  );
}

function PersonCard() {
  const styles = useStyles();
  const {fullName} = useProfile();
  return (
    <Card>
      <View style={styles.person}>
        <View style={styles.disc} aria-hidden>
          <Txt kind="counter" tone="onFill" allowFontScaling={false}>
            {[...fullName][0]}
          </Txt>
        </View>
        <View style={styles.names}>
          <Txt kind="headline">{fullName}</Txt>
          <Txt tone="muted">{useEmail()}</Txt>
        </View>
      </View>
    </Card>
  );
}

function TaxCard() {
  const {t} = useTranslation('settings');
  const say = useText();
  const navigation = useAppNavigation();
  const {mode, taxYear, taxOffice} = useProfile();
  const office = taxOfficeOf(taxOffice);
  const [choosing, setChoosing] = useState(false);
  return (
    <Card title={t('tax')}>
      <Rows>
        <Row
          icon="account-cog-outline"
          title={t('profile')}
          subtitle={say(MODE_NAMES[mode])}
          onPress={() => navigation.navigate('Profile')}
        />
        <Row
          icon="card-account-details-outline"
          title={t('details')}
          subtitle={office ? `${office.name}税務署` : undefined}
          onPress={() => navigation.navigate('Wizard', {step: 'details'})}
        />
        <Row
          icon="calendar-range"
          title={t('taxYear')}
          subtitle={say(taxYearName(taxYear))}
          onPress={() => setChoosing(true)}
        />
      </Rows>
      <YearSheet open={choosing} onClose={() => setChoosing(false)} />
    </Card>
  );
}

function DataCard() {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  const online = useOnline();
  const n = useAppSelector(state => selectUnsent(state).size);
  const exporting = useExport();
  const say = useText();
  return (
    <Card title={t('data')}>
      <Rows>
        <Row
          icon="bank-outline"
          title={t('accounts')}
          onPress={() => navigation.navigate('Accounts')}
        />
        <Row
          icon="folder-outline"
          title={t('storedDocuments')}
          onPress={() => navigation.navigate('StoredDocuments')}
        />
        <Row
          icon="sync"
          title={t('sync')}
          subtitle={n > 0 ? t('unsent', {n}) : t('allSynced')}
          onPress={() => navigation.navigate('Sync')}
        />
        <Row
          icon="export-variant"
          title={t('export')}
          subtitle={online ? t(exporting.busy ? 'exporting' : 'exportHint') : say(OFFLINE)}
          disabled={!online || exporting.busy}
          onPress={exporting.run}
        />
      </Rows>
      <Failure of={exporting} />
    </Card>
  );
}

function DisplayCard() {
  const {t} = useTranslation('settings');
  const [preferences, prefer] = usePreferences();
  const automatic = {value: null, label: t('automatic')};
  return (
    <Card title={t('display')}>
      <Segmented
        label={t('language')}
        value={preferences.language}
        onChange={language => prefer({language})}
        options={[automatic, {value: 'ja', label: '日本語'}, {value: 'en', label: 'English'}]}
      />
      <Segmented
        label={t('theme')}
        value={preferences.theme}
        onChange={theme => prefer({theme})}
        options={[
          automatic,
          {value: 'light', label: t('light')},
          {value: 'dark', label: t('dark')},
        ]}
      />
    </Card>
  );
}

function AboutCard() {
  const {t} = useTranslation(['settings', 'auth']);
  const navigation = useAppNavigation();
  return (
    <Card title={t('about')}>
      <Rows>
        <Row
          icon="information-outline"
          title={t('version')}
          end={<Txt tone="muted">{version}</Txt>}
        />
        <Row
          icon="server"
          title={t('auth:server')}
          subtitle={useServerUrl()}
          onPress={() => navigation.navigate('Server')}
        />
      </Rows>
      <Txt kind="caption" tone="muted">
        {t('credits')}
      </Txt>
    </Card>
  );
}

function AccountCard() {
  const {t} = useTranslation(['settings', 'auth']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const say = useText();
  const online = useOnline();
  const signOut = useAction(useSignOut());
  const askEverywhere = async () =>
    (await confirm({
      title: t('signOutEverywhere'),
      message: t('signOutEverywhereMessage'),
      yes: t('auth:signOut'),
      danger: true,
    })) && signOut.run('everywhere');
  return (
    <Card title={t('account')}>
      <Rows>
        <Row
          icon="logout"
          title={t('auth:signOut')}
          subtitle={t('signOutHint')}
          onPress={signOut.run}
        />
        <Row
          icon="cellphone-remove"
          tone="bad"
          title={t('signOutEverywhere')}
          subtitle={online ? undefined : say(OFFLINE)}
          disabled={!online}
          onPress={askEverywhere}
        />
        <Row
          icon="delete-forever-outline"
          tone="bad"
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Rows>
      <Failure of={signOut} />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  person: {flexDirection: 'row', alignItems: 'center', gap: 15},
  disc: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.blue,
  },
  names: {flex: 1},
}));
