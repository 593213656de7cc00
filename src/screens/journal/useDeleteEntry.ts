import {headlineOf} from '@choba/core/books/headline';
import {shortDate} from '@choba/core/dateWords';
import {formatYen} from '@choba/core/money';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/Confirm';
import {toast} from '../../components/Toasts';
import {useText} from '../../i18n/useText';
import {useChart, useWorkspace} from '../../store/hooks';
import type {Local} from '../../store/replica/view';

/** Asks first, and says whether the entry was deleted. */
export function useDeleteEntry(): (entry: Local<'entries'>) => Promise<boolean> {
  const {t} = useTranslation('journal');
  const say = useText();
  const chart = useChart();
  const confirm = useConfirm();
  const workspace = useWorkspace();
  return async entry => {
    const message = [
      say(shortDate(entry.date)),
      entry.description || entry.counterparty,
      formatYen(Math.abs(headlineOf(entry, chart).amountYen)),
    ]
      .filter(Boolean)
      .join(' · ');
    const agreed = await confirm({
      title: t('deleteTitle'),
      message,
      yes: t('delete'),
      danger: true,
    });
    if (agreed) {
      await workspace.remove('entries', entry);
      toast(t('deleted'));
    }
    return agreed;
  };
}
