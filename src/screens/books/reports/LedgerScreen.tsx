import {growthOf} from '@choba/core/books/chart';
import {isDerived} from '@choba/core/books/closing/derivedEntry';
import {journalBook, ledgerOf, type LedgerRow} from '@choba/core/books/ledger';
import {formatSignedYen, formatYen} from '@choba/core/money';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EntryRow} from '../../../components/books/EntryRow';
import {Card} from '../../../components/Card';
import {CardList} from '../../../components/CardList';
import {Stats} from '../../../components/Stats';
import {Touchable} from '../../../components/Touchable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import type {ScreenProps} from '../../../navigation/routes';
import {useGoTo} from '../../../navigation/useGoTo';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector, useChart, useYearRecords} from '../../../store/hooks';

const keyOf = ({entry, line}: LedgerRow) => `${entry.id} ${entry.lines.indexOf(line)}`;
const renderRow = (row: LedgerRow) => <Posting row={row} />;

/** 総勘定元帳: one account's lines, oldest first, each with the balance after it. */
export function LedgerScreen({route}: ScreenProps<'Ledger'>): ReactElement {
  const {t} = useTranslation('books');
  const say = useText();
  const account = useChart().get(route.params.accountId);
  const entries = useYearRecords('entries');
  const {derivedEntries, trialBalance} = useAppSelector(selectClosedYear);
  const rows = useMemo(() => {
    const own = entries.filter(({lines}) => lines.some(line => line.accountId === account.id));
    return ledgerOf(account, journalBook(own, derivedEntries));
  }, [account, entries, derivedEntries]);
  const {openingYen = 0, closingYen = 0} =
    trialBalance.find(({accountId}) => accountId === account.id) ?? {};
  const before = [
    {label: t('ledgerOpening'), value: formatYen(openingYen)},
    {label: t('ledgerChange'), value: formatSignedYen(closingYen - openingYen)},
  ];
  return (
    <CardList items={rows} keyOf={keyOf} renderRow={renderRow}>
      <Card title={say(account.name)}>
        <Txt kind="caption" tone="muted" centred>
          {rows.length > 0 ? say(account.hint) : t('ledgerEmpty')}
        </Txt>
        <Stats
          stats={[
            ...(openingYen ? before : []),
            {label: t('ledgerBalance'), value: formatYen(closingYen), tone: 'link'},
          ]}
        />
      </Card>
    </CardList>
  );
}

function Posting({row: {entry, line, balanceYen}}: {row: LedgerRow}) {
  const {t} = useTranslation('books');
  const goTo = useGoTo();
  const account = useChart().get(line.accountId);
  const open = () =>
    goTo(isDerived(entry) ? {at: 'yearEnd', step: entry.step} : {at: 'entry', id: entry.id});
  return (
    <Touchable onPress={open}>
      <EntryRow entry={entry} dated partYen={growthOf(account, line)}>
        <Txt kind="caption" tone="muted" style={styles.balance}>
          {t('balanceIs', {amount: balanceYen})}
        </Txt>
      </EntryRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({balance: {textAlign: 'right'}});
