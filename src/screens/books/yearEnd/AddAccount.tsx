import type {Account} from '@choba/core/books/chart';
import {type ReactElement, useState} from 'react';
import {useAccountOption} from '../../../components/books/useAccountOption';
import {Button} from '../../../components/Button';
import {OptionSheet} from '../../../components/OptionSheet';
import {useChart} from '../../../store/hooks';

type Props = {
  title: string;
  suits(account: Account): boolean;
  listed: readonly {accountId: string}[];
  onAdd(accountId: string): void;
};

/** Offers the suitable accounts that a form has no row for yet. */
export function AddAccount({title, suits, listed, onAdd}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const options = useChart()
    .accounts.filter(account => suits(account) && !account.archived)
    .filter(({id}) => !listed.some(row => row.accountId === id))
    .map(useAccountOption());
  return (
    <>
      <Button look="clear" icon="plus" title={title} onPress={() => setOpen(true)} />
      <OptionSheet
        open={open}
        title={title}
        onClose={() => setOpen(false)}
        options={options}
        onChoose={onAdd}
      />
    </>
  );
}
