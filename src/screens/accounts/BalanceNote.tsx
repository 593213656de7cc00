import type {AccountCheck} from '@choba/core/api/imports';
import {shortDate} from '@choba/core/dateWords';
import {type BalanceCause, describeCause} from '@choba/core/imports/balanceCheck';
import {formatYen} from '@choba/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Stats} from '../../components/Stats';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {useRecord} from '../../store/hooks';
import {themedStyles} from '../../theme/theme';
import {LineFacts} from './LineFacts';

/** Whether the books agree with the statement's balances and, if not, since when and why. */
export function BalanceNote({
  check: {accountId, balance},
}: {
  check: AccountCheck;
}): ReactElement | null {
  const {t} = useTranslation('accounts');
  const say = useText();
  const styles = useStyles();
  if (balance.status === 'noBalances') {
    return null;
  }
  const date = say(shortDate(balance.date));
  if (balance.status === 'agrees') {
    return (
      <View style={[styles.heading, styles.centred]}>
        <Icon name="check" size={16} tone="good" />
        <Txt kind="caption" tone="good" style={styles.words}>
          {t('balanceAgrees', {date})}
        </Txt>
      </View>
    );
  }
  const {cause, sourceYen, booksYen} = balance;
  return (
    <View style={styles.box}>
      <View style={styles.heading}>
        <Icon name="scale-unbalanced" size={20} tone="caution" />
        <Txt kind="strong" style={styles.words}>
          {t('balanceDiffers', {date})}
        </Txt>
      </View>
      <Stats
        kind="strong"
        stats={[
          {label: t('onStatement'), value: formatYen(sourceYen)},
          {label: t('inBooks'), value: formatYen(booksYen)},
          {
            label: t('difference'),
            value: formatYen(Math.abs(sourceYen - booksYen)),
            tone: 'caution',
          },
        ]}
      />
      <Txt>{say(describeCause(cause))}</Txt>
      {'move' in cause && (
        <View style={styles.suspect}>
          <LineFacts line={cause.move} />
        </View>
      )}
      <Remedy accountId={accountId} cause={cause} />
    </View>
  );
}

function Remedy({accountId, cause}: {accountId: string; cause: BalanceCause}) {
  const {t} = useTranslation('accounts');
  const navigation = useAppNavigation();
  const entry = useRecord('entries', 'move' in cause ? cause.move.id : null);
  const button = (title: string, onPress: () => void) => (
    <Button look="clear" title={title} onPress={onPress} />
  );
  if (entry) {
    return button(t('openEntry'), () => navigation.push('Entry', {id: entry.id}));
  }
  switch (cause.kind) {
    case 'opening':
      return button(t('enterOpening'), () => navigation.push('YearEnd', {step: 'opening'}));
    case 'linesMissing':
      return button(t('importMissing'), () => navigation.navigate('StatementImport', {accountId}));
    case 'lineNotBooked':
      return button(t('seeRemoved'), () => navigation.navigate('RemovedLines'));
    default:
      return null;
  }
}

const useStyles = themedStyles(colors => ({
  box: {gap: 8, padding: 12, paddingBottom: 4, borderRadius: 8, backgroundColor: colors.notice},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  centred: {justifyContent: 'center', gap: 4, marginTop: -6},
  words: {flexShrink: 1},
  suspect: {paddingHorizontal: 10, borderRadius: 8, backgroundColor: colors.card},
}));
