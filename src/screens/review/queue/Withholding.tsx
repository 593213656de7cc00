import {formatYen, sumBy} from '@choba/core/money';
import {type Basis, type Fee, feeBehind} from '@choba/core/review/fees';
import type {Line} from '@choba/core/review/lines';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceList} from '../../../components/form/ChoiceList';
import {Stats} from '../../../components/Stats';

type Props = {lines: readonly Line[]; value: Basis | null; onChange(basis: Basis | null): void};

const BASES = ['beforeTax', 'whole'] as const;
const PARTS = ['grossYen', 'withheldYen', 'chargeYen'] as const;

/** Each answer shows the first deposit worked back to its fee, to hold against the invoice. */
export function WithholdingChoice({lines, value, onChange}: Props): ReactElement {
  const {t} = useTranslation('review');
  const netYen = lines[0]!.amountYen;
  const withheld = BASES.map(basis => {
    const {grossYen, withheldYen} = feeBehind(netYen, basis);
    const hint = t('workedBack', {netYen, grossYen, withheldYen});
    return {value: basis, label: t(`withheldOn_${basis}`), hint};
  });
  return (
    <ChoiceList<Basis | 'none'>
      label={t('wasWithheld')}
      options={[{value: 'none', label: t('notWithheld')}, ...withheld]}
      value={value ?? 'none'}
      onChange={choice => onChange(choice === 'none' ? null : choice)}
    />
  );
}

export function FeeTotals({fees}: {fees: readonly Fee[]}): ReactElement | null {
  const {t} = useTranslation('review');
  const stats = PARTS.flatMap(part => {
    const yen = sumBy(fees, fee => fee[part]);
    return yen > 0 ? {label: t(`fee_${part}`), value: formatYen(yen)} : [];
  });
  return stats.length > 0 ? <Stats kind="strong" stats={stats} /> : null;
}
