import type {ClosedYear} from '@choba/core/books/closeYear';
import type {AccountBalance} from '@choba/core/books/statements/trialBalance';
import {formatYen, sumBy} from '@choba/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLineWords} from '../../../components/books/useLineWords';
import {Card} from '../../../components/Card';
import {Rows} from '../../../components/Rows';
import {Stats} from '../../../components/Stats';
import {AccountRow} from '../AccountRow';

const SIDES = ['debit', 'credit'] as const;

export function TrialBalanceCard({year: {trialBalance}}: {year: ClosedYear}): ReactElement {
  const {t} = useTranslation('books');
  const words = useLineWords();
  const movesOf = (row: AccountBalance) =>
    [
      row.openingYen && t('openedAt', {amount: row.openingYen}),
      ...SIDES.map(
        side => row[`${side}Yen`] && `${words.side(side)} ${formatYen(row[`${side}Yen`])}`,
      ),
    ]
      .filter(Boolean)
      .join('\n');
  return (
    <Card>
      <Stats
        stats={SIDES.map(side => ({
          label: words.side(side),
          value: formatYen(sumBy(trialBalance, row => row[`${side}Yen`])),
        }))}
      />
      <Rows>
        {trialBalance.map(row => (
          <AccountRow
            key={row.accountId}
            accountId={row.accountId}
            amountYen={row.closingYen}
            subtitle={movesOf(row)}
          />
        ))}
      </Rows>
    </Card>
  );
}
