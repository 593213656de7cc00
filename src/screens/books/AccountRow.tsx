import type {ReactElement} from 'react';
import {Amount} from '../../components/Amount';
import {Row} from '../../components/Row';
import {useText} from '../../i18n/useText';
import {useAppNavigation} from '../../navigation/routes';
import {useChart} from '../../store/hooks';

type Props = {accountId: string; amountYen: number; subtitle?: string};

/** An account with an amount, leading to its ledger. */
export function AccountRow({accountId, amountYen, subtitle}: Props): ReactElement {
  const say = useText();
  const navigation = useAppNavigation();
  return (
    <Row
      title={say(useChart().get(accountId).name)}
      subtitle={subtitle}
      end={<Amount yen={amountYen} kind="body" />}
      onPress={() => navigation.push('Ledger', {accountId})}
    />
  );
}
