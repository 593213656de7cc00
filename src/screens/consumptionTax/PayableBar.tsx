import {payableOf} from '@choba/core/tax/consumption/outline';
import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {METHOD_NAMES} from '@choba/core/tax/consumption/rules';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {useExplain} from '../../components/FigureRow';
import {Row} from '../../components/Row';
import {useText} from '../../i18n/useText';
import {themedStyles} from '../../theme/theme';

/** The tax by the chosen method, above whatever scrolls, as soon as there is one. */
export function PayableBar({tax: {chosen, filing}}: {tax: ConsumptionTax}): ReactElement | null {
  const {t} = useTranslation('consumptionTax');
  const say = useText();
  const explain = useExplain();
  const styles = useStyles();
  if (!chosen) {
    return null;
  }
  const payable = payableOf(chosen);
  const method = say(METHOD_NAMES[chosen.method]);
  const tone = chosen.settlement.payable.amountYen < 0 ? 'good' : 'body';
  return (
    <View role="group" aria-label={say(payable.label)} aria-live="polite" style={styles.bar}>
      <Row
        strong
        title={say(payable.label)}
        subtitle={filing ? method : t('estimateBy', {method})}
        end={<Amount yen={payable.amountYen} kind="counter" tone={tone} />}
        onPress={explain(payable)}
      />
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
