import {idsInRoles} from '@choba/core/books/chart';
import type {PartyKind, PartyRows} from '@choba/core/books/closing/stepRows';
import {formatYen} from '@choba/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {AmountField} from '../../../components/form/AmountField';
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
} as const;

type Props = {kind: PartyKind; listed: PartyRows['listed'][PartyKind]; draft: DetailsDraft};

/** The journal's clients, suppliers or landlords, each unfolding to what the statement asks of it. */
export function PartyCard({kind, listed, draft}: Props): ReactElement | null {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const accountIds = idsInRoles(useChart(), ['rent']);
  const unnamed = kind === 'landlords' && draft.preview.landlords.find(({name}) => !name);
  const faults = Object.keys(draft.failure?.fields ?? {});
  if (listed.length === 0 && !unnamed) {
    return null;
  }
  return (
    <Card title={t(`parties_${kind}`)} icon={ICONS[kind]}>
      <Rows>
        {listed.map(({index, amountYen}) => {
          const {name, printedName, address} = draft.field(`parties.${index}`).value;
          return (
            <Fold
              key={index}
              title={printedName || name}
              hint={`${formatYen(amountYen)} · ${address || t('noAddress')}`}
              wanted={faults.some(path => path.startsWith(`parties.${index}.`))}>
              <PartyFields kind={kind} index={index} draft={draft} />
            </Fold>
          );
        })}
      </Rows>
      {unnamed && (
        <Notice
          tone="caution"
          message={t('unnamedRent', {amount: unnamed.paidYen})}
          action={{
            label: t('look'),
            onPress: () => navigation.navigate('Entries', {filter: {accountIds}}),
          }}
        />
      )}
    </Card>
  );
}

function PartyFields({kind, index, draft}: Omit<Props, 'listed'> & {index: number}) {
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
      {kind === 'landlords' ? (
        <>
          <TextField
            label={t('property')}
            placeholder={t('propertyExample')}
            {...draft.field(`parties.${index}.property`)}
          />
          {(['keyMoneyYen', 'renewalYen'] as const).map(name => (
            <AmountField
              key={name}
              label={t(name)}
              placeholder="0"
              {...draft.field(`parties.${index}.${name}`)}
            />
          ))}
        </>
      ) : (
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
