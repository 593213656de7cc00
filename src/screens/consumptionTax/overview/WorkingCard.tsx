import type {ComputedTax} from '@choba/core/tax/consumption/compute';
import {linesOf, payableOf} from '@choba/core/tax/consumption/outline';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {FigureRow} from '../../../components/FigureRow';
import {Rows} from '../../../components/Rows';

/** The return by the chosen method. Every row opens its working. */
export function WorkingCard({chosen}: {chosen: ComputedTax}): ReactElement {
  const {t} = useTranslation('consumptionTax');
  return (
    <Card title={t('working')} icon="calculator-variant-outline">
      <Rows>
        {linesOf(chosen).map(line => (
          <FigureRow key={line.label.en} figure={line} />
        ))}
        <FigureRow strong figure={payableOf(chosen)} />
      </Rows>
    </Card>
  );
}
