import type {Account} from '@choba/core/books/chart';
import {boxOf} from '@choba/core/books/statements/boxes';
import {useTranslation} from 'react-i18next';
import {useText} from '../../../i18n/useText';
import {useProfile} from '../../../store/hooks';

/** Says where an account lands on the statement that the user files. */
export function useBoxWords(): (account: Account) => string {
  const {t} = useTranslation('journal');
  const say = useText();
  const {returnType} = useProfile();
  return account => {
    const box = boxOf(account, returnType);
    return box
      ? t(box.printed ? 'printedBox' : 'spareBox', {
          statement: t(`statement_${returnType}`),
          box: say(box.name),
        })
      : t('noBox');
  };
}
