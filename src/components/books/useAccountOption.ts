import type {Account} from '@choba/core/books/chart';
import {BUILT_IN_ACCOUNTS} from '@choba/core/books/builtInAccounts';
import {type AccountUse, nameFor} from '@choba/core/books/entryForm/accountUses';
import {useTranslation} from 'react-i18next';
import {useText} from '../../i18n/useText';
import type {Option} from '../form/OptionRow';

/** An account as an option with its plain hint, which a search finds in either language. */
export function useAccountOption(use: AccountUse = 'any'): (account: Account) => Option<string> {
  const {t} = useTranslation('journal');
  const say = useText();
  return account => {
    const {name, hint} = BUILT_IN_ACCOUNTS[account.role];
    return {
      value: account.id,
      label: say(nameFor(account, use)),
      hint: account.builtIn ? say(hint) : t('kindOf', {name: say(name)}),
      keywords: [name.ja, name.en, hint.ja, hint.en].join('/'),
    };
  };
}
