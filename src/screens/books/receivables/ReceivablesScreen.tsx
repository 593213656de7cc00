import type {Debtor} from '@choba/core/books/deposits';
import type {OpenSale} from '@choba/core/books/receivables';
import {longDate} from '@choba/core/dateWords';
import {formatYen, groupDigits, sumBy} from '@choba/core/money';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Card} from '../../../components/Card';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {Row} from '../../../components/Row';
import {Stats} from '../../../components/Stats';
import {SyncBadge} from '../../../components/SyncBadge';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppSelector, useRecord} from '../../../store/hooks';
import {selectDebtors} from '../../../store/yearEnd';
import {PresetButton} from '../PresetButton';

/** A client's heading, or one of its sales. */
type Item = {key: string; debtor: Debtor; sale?: OpenSale};

const itemsOf = (debtor: Debtor): Item[] => [
  {key: `client ${debtor.name}`, debtor},
  ...debtor.sales.map((sale, n) => ({key: `${n} ${debtor.name}`, debtor, sale})),
];
const keyOf = (item: Item) => item.key;
const renderRow = ({debtor, sale}: Item) =>
  sale ? <SaleRow sale={sale} /> : <DebtorRow debtor={debtor} />;

export function ReceivablesScreen(): ReactElement {
  const {t} = useTranslation('books');
  const debtors = useAppSelector(selectDebtors);
  const items = useMemo(() => debtors.flatMap(itemsOf), [debtors]);
  return (
    <CardList items={items} keyOf={keyOf} renderRow={renderRow}>
      {debtors.length === 0 ? (
        <EmptyState
          icon="cash-check"
          title={t('nothingOwedTitle')}
          message={t('nothingOwedMessage')}>
          <PresetButton preset="unpaidSale" />
        </EmptyState>
      ) : (
        <Card>
          <Stats
            kind="headline"
            stats={[
              {
                label: t('stillOwed'),
                value: formatYen(sumBy(debtors, debtor => debtor.owedYen)),
                tone: 'link',
              },
              {label: t('openSales'), value: groupDigits(items.length - debtors.length)},
            ]}
          />
          <Txt kind="caption" tone="muted">
            {t('receivablesHelp')}
          </Txt>
          <PresetButton preset="unpaidSale" />
        </Card>
      )}
    </CardList>
  );
}

function DebtorRow({debtor: {name, owedYen, sales}}: {debtor: Debtor}) {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const [sale] = sales;
  return (
    <Row
      strong
      icon="account-outline"
      title={name || t('noClient')}
      end={<Amount yen={owedYen} />}
      onPress={sale && (() => navigation.navigate('Deposit', {sale, dueYen: owedYen}))}
    />
  );
}

function SaleRow({sale}: {sale: OpenSale}) {
  const {t} = useTranslation('books');
  const say = useText();
  const navigation = useAppNavigation();
  const {entryId, date, owedYen, billedYen} = sale;
  const entry = useRecord('entries', entryId);
  const opening = !entry || entry.adjustment === 'opening';
  const facts = [entry?.description, owedYen < billedYen && t('partlyPaid')];
  return (
    <View style={styles.sale}>
      <Row
        title={opening ? t('fromLastYear') : say(longDate(date))}
        subtitle={facts.filter(Boolean).join(' · ')}
        end={<Amount yen={owedYen} kind="body" />}
        onPress={() => navigation.navigate('Deposit', {sale, dueYen: owedYen})}>
        {entry && <SyncBadge collection="entries" id={entry.id} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({sale: {paddingLeft: 30}});
