import type {SyncResult} from '@choba/core/api/connections';
import type {AccountCheck} from '@choba/core/api/imports';
import {dateAndTime} from '@choba/core/dateWords';
import type {StatementAccount} from '@choba/core/imports/statementAccounts';
import {formatYen} from '@choba/core/money';
import type {Tally} from '@choba/core/records/statementImport';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Pill} from '../../components/Pill';
import {type Stat, Stats} from '../../components/Stats';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {useProfile} from '../../store/hooks';
import {BalanceNote} from './BalanceNote';
import {ConnectionControls} from './ConnectionControls';
import {CoverageNote} from './CoverageNote';
import {TYPE_ICONS} from './typeIcons';

type Props = {
  held: StatementAccount;
  /** Only the server knows it, so there is none offline. */
  check?: AccountCheck;
  /** What the latest sync on this screen brought. */
  tally?: Tally;
  onSynced(results: SyncResult[]): void;
};

const STATUS_TONES = {
  active: 'good',
  needsReauth: 'caution',
  error: 'bad',
  unlinked: 'muted',
  files: 'muted',
} as const;

export function AccountCard({held, check, tally, onSynced}: Props): ReactElement {
  const {t} = useTranslation('accounts');
  const say = useText();
  const navigation = useAppNavigation();
  const {account, type, connection, lastImportAt, balanceYen, toReviewCount} = held;
  // The other modes ask for no opening balances, without which a balance means nothing.
  const keepsBalances = useProfile().mode === 'business';
  const status = connection?.status ?? 'files';

  const balance: Stat = {
    label: t(type === 'card' ? 'cardBalance' : 'bookBalance'),
    value: formatYen(balanceYen),
  };
  const waiting: Stat = {
    label: t('toReview'),
    value: t('number', {n: toReviewCount}),
    tone: toReviewCount > 0 ? 'caution' : 'body',
  };
  const times = [
    connection &&
      (connection.lastSyncAt
        ? t('lastSync', {time: say(dateAndTime(connection.lastSyncAt))})
        : t('neverSynced')),
    lastImportAt && t('lastImport', {time: say(dateAndTime(lastImportAt))}),
  ];

  return (
    <Card
      icon={TYPE_ICONS[type]}
      title={say(account.name)}
      corner={<Badge label={t(`${status}Status`)} tone={STATUS_TONES[status]} />}>
      <Stats kind="headline" stats={keepsBalances ? [balance, waiting] : [waiting]} />
      <Txt kind="caption" tone="muted" centred>
        {times.filter(Boolean).join('\n')}
      </Txt>
      {connection && (
        <ConnectionControls connection={connection} tally={tally} onSynced={onSynced} />
      )}
      <View style={styles.pills}>
        <Pill
          icon="format-list-bulleted"
          label={t('seeEntries')}
          onPress={() => navigation.push('Entries', {filter: {accountIds: [account.id]}})}
        />
        <Pill
          icon="file-import-outline"
          label={t('importToAccount')}
          onPress={() => navigation.navigate('StatementImport', {accountId: account.id})}
        />
      </View>
      {/* These arrive late, so they go where they move none of the card's buttons. */}
      {check && <CoverageNote coverage={check.coverage} />}
      {check && keepsBalances && <BalanceNote check={check} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    marginVertical: -8,
  },
});
