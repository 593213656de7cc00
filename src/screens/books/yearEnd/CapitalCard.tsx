import type {ClosedYear} from '@choba/core/books/closeYear';
import {formatYen} from '@choba/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Stats} from '../../../components/Stats';
import {Txt} from '../../../components/Txt';

/** 元入金, with the two sums that it is the difference of. */
export function CapitalCard({year}: {year: ClosedYear}): ReactElement {
  const {t} = useTranslation('books');
  const {total, capital} = year.blue.balanceSheet;
  return (
    <Card>
      <Stats
        stats={[
          {label: t('had'), value: formatYen(total.openingYen)},
          {label: t('owed'), value: formatYen(total.openingYen - capital.openingYen)},
          {label: t('capital'), value: formatYen(capital.openingYen), tone: 'link'},
        ]}
      />
      <Txt kind="caption" tone="muted">
        {t('capitalHelp')}
      </Txt>
    </Card>
  );
}
