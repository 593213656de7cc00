import {
  accountsFor,
  type AccountUse,
  likelyAccounts,
} from '@choba/core/books/entryForm/accountUses';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useChart} from '../../store/hooks';
import {Chip, Chips} from '../form/Chips';
import type {FieldProps} from '../form/Field';
import {SelectField} from '../form/SelectField';
import {OptionSheet} from '../OptionSheet';
import {useAccountOption} from './useAccountOption';
import {useHabits} from './useHabits';

/** `value` is an account's id; null or '' is none yet. */
type Props = FieldProps<string | null, string> & {use: AccountUse};

/** Chips of the accounts used lately, ending in More, which lists them all with their hints. */
export function AccountPicker({use, ...field}: Props): ReactElement {
  const {t} = useTranslation('journal');
  const chart = useChart();
  const optionOf = useAccountOption(use);
  const {accountIds} = useHabits();
  const [open, setOpen] = useState(false);
  const likely = likelyAccounts(use, chart, accountIds, field.value).map(optionOf);
  // A category's name is a bookkeeper's word, unlike Cash or Bank account.
  const explained = use === 'expense' ? likely.find(({value}) => value === field.value) : undefined;
  return (
    <>
      <Chips help={explained?.hint} {...field} options={likely}>
        <Chip label={t('more')} icon="dots-horizontal" onPress={() => setOpen(true)} />
      </Chips>
      <OptionSheet
        open={open}
        title={field.label}
        onClose={() => setOpen(false)}
        options={accountsFor(use, chart, field.value).map(optionOf)}
        value={field.value}
        onChoose={field.onChange}
      />
    </>
  );
}

/** The same choice as one grey field, where chips would take too much room. */
export function AccountSelect({use, ...field}: Props): ReactElement {
  const options = accountsFor(use, useChart(), field.value).map(useAccountOption(use));
  return <SelectField {...field} options={options} />;
}
