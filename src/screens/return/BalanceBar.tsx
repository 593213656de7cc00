import {balanceOf} from '@choba/core/return/outline';
import type {PreparedReturn} from '@choba/core/return/prepare';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {BalanceRow, TaxBar} from '../../components/TaxBar';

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

export function BalanceBar({prepared, children}: Props): ReactElement {
  const {t} = useTranslation('return');
  const {computed, hasIncome, ready} = prepared;
  return (
    <TaxBar label={t('incomeTax')}>
      {hasIncome || ready ? (
        <BalanceRow
          figure={balanceOf(computed)}
          refund={computed.tax.balance.amountYen < 0}
          note={t(standingOf(prepared))}
        />
      ) : (
        <Row strong title={t('incomeTax')} subtitle={t('noIncomeYet')} />
      )}
      {children}
    </TaxBar>
  );
}
