import type {ClosedYear} from '@choba/core/books/closeYear';
import {formatYen} from '@choba/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Rows} from '../../../components/Rows';
import {Stats} from '../../../components/Stats';
import {Txt} from '../../../components/Txt';
import {useProfile} from '../../../store/hooks';
import {AccountRow} from '../AccountRow';
import {TotalRow} from './TotalRow';

const SECTIONS = ['revenue', 'costOfSales', 'expenses', 'familyDeduction'] as const;

export function ProfitAndLossCards({year: {profitAndLoss}}: {year: ClosedYear}): ReactElement {
  const {t} = useTranslation('books');
  const {revenue, profitYen} = profitAndLoss;
  return (
    <>
      <Card>
        <Stats
          stats={[
            {label: t('section_revenue'), value: formatYen(revenue.totalYen), tone: 'good'},
            {label: t('allCosts'), value: formatYen(revenue.totalYen - profitYen), tone: 'bad'},
            {label: t('profit'), value: formatYen(profitYen), tone: 'link'},
          ]}
        />
        {useProfile().returnType === 'blue' && (
          <Txt kind="caption" tone="muted" centred>
            {t('beforeBlue')}
          </Txt>
        )}
      </Card>
      {SECTIONS.filter(name => profitAndLoss[name].rows.length > 0).map(name => (
        <Card key={name} title={t(`section_${name}`)}>
          <Rows>
            {profitAndLoss[name].rows.map(row => (
              <AccountRow key={row.accountId} {...row} />
            ))}
            <TotalRow title={t('total')} amountYen={profitAndLoss[name].totalYen} />
          </Rows>
        </Card>
      ))}
    </>
  );
}
