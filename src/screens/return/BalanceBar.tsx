import {balanceOf} from '@choba/core/return/outline';
import type {PreparedReturn} from '@choba/core/return/prepare';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {useExplain} from '../../components/FigureRow';
import {Row} from '../../components/Row';
import {useText} from '../../i18n/useText';
import {themedStyles} from '../../theme/theme';

function standingOf({profile, record, computed, ready}: PreparedReturn) {
  if (profile.locked) {
    return 'standingFiled';
  }
  if (record.filedOn) {
    return 'standingUnlocked';
  }
  if (computed.forecast) {
    return 'standingForecast';
  }
  return ready ? 'standingReady' : 'standingEstimate';
}

type Props = {prepared: PreparedReturn; children?: ReactNode};

/** The refund or the tax to pay, kept above whatever scrolls. A tap shows its working. */
export function BalanceBar({prepared, children}: Props): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const styles = useStyles();
  const explain = useExplain();
  const {computed, hasIncome, ready} = prepared;
  const balance = balanceOf(computed);
  const tone = computed.tax.balance.amountYen < 0 ? 'good' : 'body';
  return (
    <View role="group" aria-label={t('incomeTax')} style={styles.bar}>
      <View aria-live="polite">
        {hasIncome || ready ? (
          <Row
            strong
            title={say(balance.label)}
            subtitle={t(standingOf(prepared))}
            end={<Amount yen={balance.amountYen} kind="counter" tone={tone} />}
            onPress={explain(balance)}
          />
        ) : (
          <Row strong title={t('incomeTax')} subtitle={t('noIncomeYet')} />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    paddingHorizontal: 15,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
