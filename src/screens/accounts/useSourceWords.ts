import {longDate} from '@choba/core/dateWords';
import type {Period} from '@choba/core/imports/coverage';
import {useTranslation} from 'react-i18next';
import {useText} from '../../i18n/useText';
import {useChart} from '../../store/hooks';

type SourceWords = {
  /** Null stands for a journal. The server can name an account before this device has it. */
  accountName(accountId: string | null): string;
  period(period: Period): string;
};

export function useSourceWords(): SourceWords {
  const {t} = useTranslation('accounts');
  const say = useText();
  const {accounts} = useChart();
  return {
    accountName(accountId) {
      const account = accounts.find(({id}) => id === accountId);
      return account ? say(account.name) : t(accountId ? 'account' : 'journal');
    },
    period: ({firstDate, lastDate}) =>
      firstDate === lastDate
        ? say(longDate(firstDate))
        : t('period', {from: say(longDate(firstDate)), to: say(longDate(lastDate))}),
  };
}
