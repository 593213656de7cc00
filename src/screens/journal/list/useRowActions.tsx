import {type ReactElement, useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Failure} from '../../../components/Failure';
import {SourceSheet} from '../../../components/files/SourceSheet';
import {toast} from '../../../components/Toasts';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../navigation/routes';
import {useWorkspace} from '../../../store/hooks';
import type {Local} from '../../../store/replica/view';
import {useDeleteEntry} from '../useDeleteEntry';
import {useSaveEntry} from '../useSaveEntry';

type RowAction = 'confirm' | 'attach' | 'copy' | 'edit' | 'delete';
export type Act = (action: RowAction, entry: Local<'entries'>) => void;

/** What a list's rows can do. `act` never changes, so rows need not redraw. Put `element` above them. */
export function useRowActions(): {act: Act; element: ReactElement} {
  const {t} = useTranslation('journal');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const saveEntry = useSaveEntry();
  const deleteEntry = useDeleteEntry();
  const [attachingTo, setAttachingTo] = useState<Local<'entries'> | null>(null);

  const action = useAction(async (name: RowAction, entry: Local<'entries'>) => {
    switch (name) {
      case 'confirm':
        await workspace.save('entries', {...entry, status: 'confirmed'});
        return toast(t('confirmedToast'));
      case 'attach':
        return setAttachingTo(entry);
      case 'copy':
        return navigation.navigate('Entry', {copyOf: entry.id});
      case 'edit':
        return navigation.navigate('Entry', {id: entry.id});
      case 'delete':
        return deleteEntry(entry);
    }
  });
  const latest = useRef(action.run);
  useLayoutEffect(() => {
    latest.current = action.run;
  });

  return {
    act: useCallback<Act>((name, entry) => latest.current(name, entry), []),
    element: (
      <>
        <Failure of={action} />
        <SourceSheet
          open={attachingTo !== null}
          title={t('attach')}
          onClose={() => setAttachingTo(null)}
          onPicked={([file]) => attachingTo && file && saveEntry(attachingTo, file)}
        />
      </>
    ),
  };
}
