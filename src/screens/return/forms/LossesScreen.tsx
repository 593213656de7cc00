import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {FormScreen} from '../../../components/form/FormScreen';
import {Txt} from '../../../components/Txt';
import {useReturn} from '../../../store/taxReturn';
import {useReturnForm} from './useReturnForm';

export function LossesScreen(): ReactElement {
  const {t} = useTranslation('return');
  const {taxYear, computed} = useReturn();
  const brought = computed.incomes.losses.table.map(({year, broughtYen}) => ({
    year,
    amountYen: broughtYen || null,
  }));
  const draft = useReturnForm({losses: brought}, ({losses}) => ({
    losses: losses.map(({year, amountYen}) => ({year, amountYen: amountYen ?? 0})),
  }));
  return (
    <FormScreen draft={draft}>
      <Card>
        <Txt tone="muted">{t('lossesHelp', {year: taxYear - 1})}</Txt>
        {brought.map(({year}, n) => (
          <AmountField
            key={year}
            {...draft.field(`losses.${n}.amountYen`)}
            label={t('lossOf', {year})}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
