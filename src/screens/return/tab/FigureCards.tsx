import {outlineOf} from '@choba/core/return/outline';
import type {IncomeTax} from '@choba/core/tax/income/compute';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {FigureRow} from '../../../components/FigureRow';
import {Rows} from '../../../components/Rows';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';

const ICONS = {
  income: 'wallet-outline',
  deductions: 'hand-heart-outline',
  tax: 'calculator-variant-outline',
} as const;

/** The computed return, and what it means for resident tax. Every row opens its working. */
export function FigureCards({computed}: {computed: IncomeTax}): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const {total, hometown} = computed.residentTax;
  return (
    <>
      {outlineOf(computed).map(({id, title, lines, result}) => (
        <Card key={id} title={say(title)} icon={ICONS[id]}>
          <Rows>
            {lines.map(line => (
              <FigureRow key={line.label.en} figure={line} />
            ))}
            <FigureRow strong figure={result} />
          </Rows>
        </Card>
      ))}
      <Card title={t('residentTax')} icon="home-city-outline">
        <Rows>
          <FigureRow figure={total} />
          <FigureRow figure={hometown.ceiling} />
          {computed.forecast && <FigureRow figure={hometown.roomLeft} />}
        </Rows>
        <Txt kind="caption" tone="muted">
          {t('residentTaxHelp', {year: computed.taxYear + 1})}
        </Txt>
      </Card>
    </>
  );
}
