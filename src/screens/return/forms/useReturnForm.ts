import type {TaxReturn} from '@choba/core/records/taxReturn';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/Confirm';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {type Action, useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../navigation/routes';
import {type ReturnChange, useChangeReturn} from '../../../store/taxReturn';

/** A form for one part of the return. Saving replaces that part alone, and closes the form. */
export function useReturnForm<Values extends FieldValues>(
  initial: Values,
  changeOf: (values: Values, record: TaxReturn) => ReturnType<ReturnChange>,
): Draft<Values> {
  const navigation = useAppNavigation();
  const changeReturn = useChangeReturn();
  return useDraft(initial, async values => {
    await changeReturn(record => changeOf(values, record));
    navigation.goBack();
  });
}

/** Takes something off the return after asking, and closes its form. */
export function useRemoval(name: string, change: ReturnChange): Action<[]> {
  const {t} = useTranslation('return');
  const navigation = useAppNavigation();
  const changeReturn = useChangeReturn();
  const confirm = useConfirm();
  return useAction(async () => {
    if (await confirm({title: t('removeTitle', {name}), yes: t('delete'), danger: true})) {
      await changeReturn(change);
      navigation.goBack();
    }
  });
}

/** The list with `item` in place of the one that has its id, or else at the end. */
export function withItem<Item extends {id: string}>(list: readonly Item[], item: Item): Item[] {
  return list.some(({id}) => id === item.id)
    ? list.map(each => (each.id === item.id ? item : each))
    : [...list, item];
}
