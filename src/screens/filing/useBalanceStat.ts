import {formatYen} from '@choba/core/money';
import {useTranslation} from 'react-i18next';
import type {Stat} from '../../components/Stats';

/** A return's balance as a refund or as tax to pay. */
export function useBalanceStat(): (balanceYen: number) => Stat {
  const {t} = useTranslation('filing');
  return balanceYen => ({
    label: t(balanceYen < 0 ? 'refund' : 'toPay'),
    value: formatYen(Math.abs(balanceYen)),
    tone: balanceYen < 0 ? 'good' : 'body',
  });
}
