import {payableOf} from '@choba/core/tax/consumption/outline';
import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {METHOD_NAMES} from '@choba/core/tax/consumption/rules';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BalanceRow, TaxBar} from '../../components/TaxBar';
import {useText} from '../../i18n/useText';

/** The tax by the chosen method, above whatever scrolls, as soon as there is one. */
export function PayableBar({tax: {chosen, filing}}: {tax: ConsumptionTax}): ReactElement | null {
  const {t} = useTranslation('consumptionTax');
  const say = useText();
  if (!chosen) {
    return null;
  }
  const payable = payableOf(chosen);
  const method = say(METHOD_NAMES[chosen.method]);
  return (
    <TaxBar label={say(payable.label)}>
      <BalanceRow
        figure={payable}
        refund={chosen.settlement.payable.amountYen < 0}
        note={filing ? method : t('estimateBy', {method})}
      />
    </TaxBar>
  );
}
