import type {AccountChecks} from '@choba/core/api/imports';
import {yearIn} from '@choba/core/books/books';
import type {Account} from '@choba/core/books/chart';
import type {ChecklistStep} from '@choba/core/books/closing/checklist';
import {hasBooks, yearBefore} from '@choba/core/books/closing/opening';
import {
  type OpeningRow,
  openingRows,
  takesOpeningBalance,
} from '@choba/core/books/closing/stepRows';
import {openingOnStatement} from '@choba/core/imports/balanceCheck';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {TextField} from '../../../components/form/TextField';
import {Notice} from '../../../components/Notice';
import {useServerData} from '../../../hooks/useLoad';
import {useText} from '../../../i18n/useText';
import {selectBooks, selectClosedYear} from '../../../store/books';
import {useAppSelector, useChart} from '../../../store/hooks';
import {selectYearEnd} from '../../../store/yearEnd';
import {AddAccount} from './AddAccount';
import {CapitalCard} from './CapitalCard';
import {StepForm} from './StepFrames';
import {type StepDraft, type StepRules, useStepDraft} from './useStepDraft';

type Values = {openingBalances: OpeningRow[]};
type Group = 'held' | 'receivable' | 'owed';

const RULES: StepRules<Values> = {
  step: 'opening',
  answersOf: ({openingBalances}) => ({
    openingBalances: openingBalances.map(row => ({...row, amountYen: row.amountYen ?? 0})),
  }),
};

function groupOf({kind, role}: Account): Group {
  if (role === 'receivable') {
    return role;
  }
  return kind === 'asset' ? 'held' : 'owed';
}

export function OpeningForm({item}: {item: ChecklistStep}): ReactElement {
  const {t} = useTranslation('books');
  const books = useAppSelector(selectBooks);
  const record = useAppSelector(selectYearEnd);
  const closed = useAppSelector(selectClosedYear);
  const draft = useStepDraft(RULES, {openingBalances: openingRows(record, closed, books.chart)});
  const rows = draft.values.openingBalances;
  const last = yearBefore(books, yearIn(books, record.taxYear));
  const add = (accountId: string) =>
    draft.set('openingBalances', [...rows, {accountId, counterparty: '', amountYen: null}]);
  return (
    <StepForm
      item={item}
      draft={draft}
      skipLabel={last && hasBooks(books, last) ? t('carryOpening') : undefined}>
      <Card title={t('openingGroup_held')} icon="wallet-outline">
        <FromStatements draft={draft} />
        <Balances draft={draft} group="held" />
      </Card>
      <Card title={t('openingGroup_receivable')} icon="cash-clock">
        <Balances draft={draft} group="receivable" />
        <Button look="clear" icon="plus" title={t('addClient')} onPress={() => add('receivable')} />
      </Card>
      <Card title={t('openingGroup_owed')} icon="credit-card-outline">
        <Balances draft={draft} group="owed" />
      </Card>
      <AddAccount title={t('addBalance')} suits={takesOpeningBalance} listed={rows} onAdd={add} />
      <CapitalCard year={draft.preview} />
    </StepForm>
  );
}

/** Offers the balance that each account's own statement starts from. Only the server knows those. */
function FromStatements({draft}: {draft: StepDraft<Values>}) {
  const {t} = useTranslation('books');
  const say = useText();
  const chart = useChart();
  const rows = draft.values.openingBalances;
  const {value} = useServerData<AccountChecks>(`/account-checks?taxYear=${draft.preview.taxYear}`);
  return value?.checks.map(({accountId, balance}) => {
    const account = chart.accounts.find(({id, kind}) => id === accountId && kind === 'asset');
    const amountYen = openingOnStatement(balance);
    const held = rows.find(row => row.accountId === accountId);
    if (!account || !amountYen || held?.amountYen === amountYen) {
      return null;
    }
    const filled = {accountId, counterparty: '', amountYen};
    const next = held ? rows.map(row => (row === held ? filled : row)) : [...rows, filled];
    return (
      <Notice
        key={accountId}
        message={t('openingOnStatement', {name: say(account.name), amount: amountYen})}
        action={{label: t('useAmount'), onPress: () => draft.set('openingBalances', next)}}
      />
    );
  });
}

function Balances({draft, group}: {draft: StepDraft<Values>; group: Group}) {
  const {t} = useTranslation('books');
  const say = useText();
  const chart = useChart();
  const rows = draft.values.openingBalances
    .map(({accountId}, index) => ({account: chart.get(accountId), index}))
    .filter(({account}) => groupOf(account) === group);
  return rows.map(({account, index}, n) => {
    const amount = {placeholder: '0', ...draft.field(`openingBalances.${index}.amountYen`)};
    return group === 'receivable' ? (
      <Fragment key={index}>
        <TextField
          label={t('clientNo', {n: n + 1})}
          icon="account-outline"
          help={account.builtIn ? undefined : say(account.name)}
          {...draft.field(`openingBalances.${index}.counterparty`)}
        />
        <AmountField
          label={t('owedByClientNo', {n: n + 1})}
          help={t('owedByClientHelp')}
          {...amount}
        />
      </Fragment>
    ) : (
      <AmountField key={index} label={say(account.name)} help={say(account.hint)} {...amount} />
    );
  });
}
