import {useTranslation} from 'react-i18next';
import {toast} from '../../../components/Toasts';
import {type Action, useAction} from '../../../hooks/useAction';
import type {Sharing} from '../../../services/device';
import type {TemporaryFile} from '../../../store/documentFiles';
import {useDevice, useWorkspace} from '../../../store/hooks';
import type {ServerFile} from './useServerFiles';

/** Shares or saves the copy on show, or else fetches one and removes it afterwards. */
export function useHandOver(
  {url, name, mime}: ServerFile,
  shown?: TemporaryFile,
): Action<[how: keyof Sharing]> {
  const {t} = useTranslation();
  const {files, sync} = useWorkspace();
  const {sharing} = useDevice();
  const fetchCopy = () => sync().then(() => files.fetchTemporary(url, name, mime));
  return useAction(async (how: keyof Sharing) => {
    const file = shown ?? (await fetchCopy());
    try {
      if ((await sharing[how](file)) === true) {
        toast(t('saved'));
      }
    } finally {
      if (!shown) {
        await file.remove();
      }
    }
  });
}
