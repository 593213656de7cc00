import {useTranslation} from 'react-i18next';
import {toast} from '../../../components/Toasts';
import {type Action, useAction} from '../../../hooks/useAction';
import type {Sharing} from '../../../services/device';
import {useDevice, useWorkspace} from '../../../store/hooks';
import type {ServerFile} from './useServerFiles';

/** Fetches a file, shares or saves it, and removes the device's copy. */
export function useHandOver({url, name, mime}: ServerFile): Action<[how: keyof Sharing]> {
  const {t} = useTranslation();
  const {files, sync} = useWorkspace();
  const {sharing} = useDevice();
  return useAction(async (how: keyof Sharing) => {
    await sync();
    const file = await files.fetchTemporary(url, name, mime);
    try {
      if ((await sharing[how](file)) === true) {
        toast(t('saved'));
      }
    } finally {
      await file.remove();
    }
  });
}
