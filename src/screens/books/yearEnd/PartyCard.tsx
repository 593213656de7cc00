import {idsInRoles} from '@choba/core/books/chart';
import type {PartyKind, PartyRow} from '@choba/core/books/closing/stepRows';
import {FEE_ROLES} from '@choba/core/books/totals';
import {formatYen} from '@choba/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {AmountField} from '../../../components/form/AmountField';
import {CheckField} from '../../../components/form/CheckField';
import {TextField} from '../../../components/form/TextField';
import {Notice} from '../../../components/Notice';
import {Rows} from '../../../components/Rows';
import {useAppNavigation} from '../../../navigation/routes';
import {useChart} from '../../../store/hooks';
import type {DetailsDraft} from './useDetailsDraft';

const ICONS = {
  clients: 'handshake-outline',
  suppliers: 'truck-outline',
  landlords: 'home-city-outline',
  advisers: 'account-tie-outline',
  lenders: 'hand-coin-outline',
} as const;

const AMOUNTS = {
  clients: [],
  suppliers: [],
  landlords: ['keyMoneyYen', 'renewalYen'],
  advisers: ['withheldYen'],
  lenders: ['owedYen'],
} as const;

/** The lists that take only some of their payees, with the field that holds the user's choice. */
const CHOICES = {advisers: 'adviser', lenders: 'privateLender'} as const;
const isChosen = (kind: PartyKind): kind is keyof typeof CHOICES => kind in CHOICES;

/** Where each kind of payee is in the closed year, and the accounts that pay them. */
const PAYEES = {
  clients: null,
  suppliers: null,
  landlords: {list: 'landlords', roles: ['rent']},
  advisers: {list: 'feePayees', roles: FEE_ROLES},
  lenders: {list: 'lenders', roles: ['interest']},
} as const;

type Props = {kind: PartyKind; rows: PartyRow[]; draft: DetailsDraft};

/** One kind of the journal's parties, each unfolding to what the statement asks of it. */
export function PartyCard({kind, rows, draft}: Props): ReactElement | null {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const chart = useChart();
  const payees = PAYEES[kind];
  const unnamed = payees && draft.preview[payees.list].find(({name}) => !name);
  const faults = Object.keys(draft.failure?.fields ?? {});
  const partyOf = ({index}: PartyRow) => draft.field(`parties.${index}`).value;
  const nameOf = (row: PartyRow) => partyOf(row).printedName || partyOf(row).name;
  const isListed = (row: PartyRow) =>
    !isChosen(kind) || (partyOf(row)[CHOICES[kind]] ?? row.listed);
  if (rows.length === 0 && !unnamed) {
    return null;
  }
  return (
    <Card title={t(`parties_${kind}`)} icon={ICONS[kind]}>
      <Rows>
        {rows.filter(isListed).map(row => (
          <Fold
            key={row.index}
            title={nameOf(row)}
            hint={`${formatYen(row.amountYen)} · ${partyOf(row).address || t('noAddress')}`}
            wanted={faults.some(path => path.startsWith(`parties.${row.index}.`))}>
            <PartyFields kind={kind} index={row.index} draft={draft} />
          </Fold>
        ))}
        {isChosen(kind) && rows.length > 0 && (
          <Fold title={t('choosePayees')} hint={t(`choose_${kind}`)}>
            {rows.map(row => (
              <CheckField
                key={row.index}
                label={nameOf(row)}
                help={formatYen(row.amountYen)}
                {...draft.field(`parties.${row.index}.${CHOICES[kind]}`)}
                value={isListed(row)}
              />
            ))}
          </Fold>
        )}
      </Rows>
      {payees && unnamed && (
        <Notice
          tone="caution"
          message={t(`unnamed_${payees.list}`, {amount: unnamed.paidYen})}
          action={{
            label: t('look'),
            onPress: () =>
              navigation.navigate('Entries', {
                filter: {accountIds: idsInRoles(chart, payees.roles)},
              }),
          }}
        />
      )}
    </Card>
  );
}

function PartyFields({kind, index, draft}: Omit<Props, 'rows'> & {index: number}) {
  const {t} = useTranslation('books');
  return (
    <>
      <TextField
        label={t('printedName')}
        help={t('printedNameHelp')}
        placeholder={draft.field(`parties.${index}.name`).value}
        {...draft.field(`parties.${index}.printedName`)}
      />
      <TextField label={t('address')} {...draft.field(`parties.${index}.address`)} />
      {kind === 'landlords' && (
        <TextField
          label={t('property')}
          placeholder={t('propertyExample')}
          {...draft.field(`parties.${index}.property`)}
        />
      )}
      {AMOUNTS[kind].map(name => (
        <AmountField
          key={name}
          label={t(name)}
          placeholder="0"
          {...draft.field(`parties.${index}.${name}`)}
        />
      ))}
      {(kind === 'clients' || kind === 'suppliers') && (
        <TextField
          label={t('registrationNo')}
          placeholder={t('optional')}
          autoCapitalize="characters"
          {...draft.field(`parties.${index}.registrationNo`)}
        />
      )}
    </>
  );
}
