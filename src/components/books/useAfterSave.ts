import {likelyAssetLine} from '@choba/core/books/treatments';
import type {JournalEntry} from '@choba/core/records/entry';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {useChart, useDevice, useRecords} from '../../store/hooks';
import {useConfirm} from '../Confirm';
import {toast} from '../Toasts';

/** Closes the form. The first time that an entry looks like equipment, it offers the register instead. */
export function useAfterSave(before?: JournalEntry): (saved: JournalEntry) => Promise<void> {
  const {t} = useTranslation('journal');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {afterDrawing} = useDevice();
  const chart = useChart();
  const assets = useRecords('assets');
  return async ({id, date, lines}) => {
    const line = likelyAssetLine(lines, chart);
    const offeredBefore = before?.status === 'confirmed' && likelyAssetLine(before.lines, chart);
    const registered = assets.some(
      asset => asset.acquiredOn === date && asset.costYen === line?.amountYen,
    );
    const question = {
      title: t('assetTitle'),
      message: t('assetMessage'),
      yes: t('assetYes'),
      no: t('notNow'),
    };
    if (line && !offeredBefore && !registered && (await confirm(question))) {
      navigation.replace('Asset', {fromEntry: id});
    } else {
      navigation.goBack();
      afterDrawing(() => toast(t(before?.status === 'toReview' ? 'confirmedToast' : 'saved')));
    }
  };
}
