import {formatYen, sumBy} from '@choba/core/money';
import type {AccountRow, AccountTable} from '@choba/core/tax/consumption/accountTable';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../../components/Amount';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useGoTo} from '../../../navigation/useGoTo';

const SECTIONS = ['sales', 'costs', 'assets'] as const;

/** Amounts by account and tax treatment, each leading to its entries. */
export function TableCard({table}: {table: AccountTable}): ReactElement | null {
  const {t} = useTranslation('consumptionTax');
  const sections = SECTIONS.filter(section => table[section].length > 0);
  return sections.length === 0 ? null : (
    <Card title={t('table')} icon="table">
      <Txt kind="caption" tone="muted">
        {t('tableHelp')}
      </Txt>
      <Rows>
        {sections.map(section => (
          <Fold
            key={section}
            title={t(section)}
            hint={formatYen(sumBy(table[section], row => row.totalYen))}>
            <Cells rows={table[section]} />
          </Fold>
        ))}
      </Rows>
    </Card>
  );
}

function Cells({rows}: {rows: readonly AccountRow[]}) {
  const say = useText();
  const goTo = useGoTo();
  return (
    <Rows>
      {rows.flatMap(({account, cells}) =>
        cells.map(({label, amountYen, enteredYen, how, origin}) => (
          <Row
            key={`${account.id} ${label.en}`}
            title={say(account.name)}
            subtitle={say(label)}
            end={<Amount yen={amountYen} />}
            onPress={() => goTo(origin)}>
            {how && enteredYen !== amountYen && (
              <Txt kind="caption" tone="muted">
                {say(how)}
              </Txt>
            )}
          </Row>
        )),
      )}
    </Rows>
  );
}
