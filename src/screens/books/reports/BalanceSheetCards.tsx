import type {ClosedYear} from '@choba/core/books/closeYear';
import type {Columns} from '@choba/core/books/statements/balanceSheet';
import type {AccountBalance} from '@choba/core/books/statements/trialBalance';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Rows} from '../../../components/Rows';
import {AccountRow} from '../AccountRow';
import {TotalRow} from './TotalRow';

export function BalanceSheetCards({year: {balanceSheet}}: {year: ClosedYear}): ReactElement {
  const {t} = useTranslation('books');
  const amounts = ({openingYen, closingYen}: Columns) => ({
    amountYen: closingYen,
    subtitle: openingYen ? t('openedAt', {amount: openingYen}) : undefined,
  });
  const rowOf = (row: AccountBalance) => (
    <AccountRow key={row.accountId} accountId={row.accountId} {...amounts(row)} />
  );
  return (
    <>
      <Card title={t('assetsSide')}>
        <Rows>
          {balanceSheet.assets.map(rowOf)}
          <TotalRow title={t('total')} {...amounts(balanceSheet.assetsTotal)} />
        </Rows>
      </Card>
      <Card title={t('liabilitiesSide')}>
        <Rows>
          {balanceSheet.liabilitiesAndCapital.map(rowOf)}
          <TotalRow title={t('profit')} {...amounts(balanceSheet.profit)} />
          <TotalRow title={t('total')} {...amounts(balanceSheet.liabilitiesAndCapitalTotal)} />
        </Rows>
      </Card>
    </>
  );
}
