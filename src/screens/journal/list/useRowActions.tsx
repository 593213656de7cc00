import {type DerivedEntry, isDerived} from '@choba/core/books/closing/derivedEntry';
import {remembering} from '@choba/core/remembering';
import {type ReactElement, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Failure} from '../../../components/Failure';
import {SourceSheet} from '../../../components/files/SourceSheet';
import type {SwipeAction} from '../../../components/SwipeRow';
import {toast} from '../../../components/Toasts';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../navigation/routes';
import {useWorkspace} from '../../../store/hooks';
import type {Local} from '../../../store/replica/view';
import {useDeleteEntry} from '../useDeleteEntry';
import {useSaveEntry} from '../useSaveEntry';

const LOOKS = {
  confirm: {icon: 'check', fill: 'greenFill'},
  attach: {icon: 'camera-plus', fill: 'greenFill'},
  copy: {icon: 'content-copy', fill: 'greyFill'},
  edit: {icon: 'pencil', fill: 'blue'},
  delete: {icon: 'delete', fill: 'redFill'},
} as const;

type RowAction = keyof typeof LOOKS;
export type Listed = Local<'entries'> | DerivedEntry;

export type RowActions = {
  /** A derived entry cannot be edited, so it leads to the year-end answers that it comes from. */
  open(entry: Listed): void;
  swipesFor(entry: Local<'entries'>): SwipeAction[];
};

function offeredFor({status, documentId}: Local<'entries'>): RowAction[] {
  if (status === 'toReview') {
    return ['confirm', 'edit', 'delete'];
  }
  return documentId ? ['copy', 'edit', 'delete'] : ['attach', 'copy', 'edit', 'delete'];
}

/** What a list's rows can do. `actions` stays the same, so rows need not redraw. Put `element` above them. */
export function useRowActions(): {actions: RowActions; element: ReactElement} {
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

  const actions = useMemo((): RowActions => {
    const labelOf = remembering((name: RowAction) => t(name));
    return {
      open: entry =>
        isDerived(entry)
          ? navigation.navigate('YearEnd', {step: entry.step})
          : latest.current('edit', entry),
      swipesFor: entry =>
        offeredFor(entry).map(name => ({
          ...LOOKS[name],
          label: labelOf(name),
          onPress: () => latest.current(name, entry),
        })),
    };
  }, [navigation, t]);

  return {
    actions,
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
