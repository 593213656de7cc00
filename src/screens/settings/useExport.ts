import {useTranslation} from 'react-i18next';
import {toast} from '../../components/Toasts';
import {type Action, useAction} from '../../hooks/useAction';
import {useDevice, useToday, useWorkspace} from '../../store/hooks';

export function useExport(): Action<[]> {
  const {t} = useTranslation('settings');
  const workspace = useWorkspace();
  const {sharing} = useDevice();
  const name = `choba-${useToday()}.zip`;
  return useAction(async () => {
    await workspace.sync();
    const file = await workspace.files.fetchTemporary('/account/export', name, 'application/zip');
    if (await sharing.save(file).finally(file.remove)) {
      toast(t('exported'));
    }
  });
}
