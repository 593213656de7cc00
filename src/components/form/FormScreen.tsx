import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../hooks/useAction';
import {useAppNavigation} from '../../navigation/routes';
import {Button, ButtonRow} from '../Button';
import {useConfirm} from '../Confirm';
import {Failure} from '../Failure';
import {OfflineBanner} from '../Offline';
import {Screen} from '../Screen';

type Props = {
  draft: Action<[]> & {changed: boolean};
  /** Another action that may close the form without a question, such as deleting the record. */
  also?: Action<[]>;
  saveLabel?: string;
  /** A second way to save, in the place of Cancel. */
  otherSave?: ReactNode;
  /** For a form that goes straight to the server, which must not promise to save offline. */
  needsServer?: boolean;
  /** As on `Screen`. */
  list?: boolean;
  children: ReactNode;
};

/** A form's cards above Cancel and Save. Leaving with unsaved changes asks first. */
export function FormScreen({
  draft,
  also,
  saveLabel,
  otherSave,
  needsServer,
  list,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  usePreventRemove(draft.changed, async ({data}) => {
    const question = {
      title: t('leaveTitle'),
      message: t('leaveMessage'),
      yes: t('discard'),
      no: t('keepEditing'),
      danger: true,
    };
    if (draft.isRunning() || also?.isRunning() || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });

  const footer = (
    <>
      <Failure of={draft} />
      {also && <Failure of={also} />}
      <ButtonRow>
        {otherSave ?? (
          <Button
            look="outline"
            title={t('cancel')}
            onPress={navigation.goBack}
            disabled={draft.busy}
          />
        )}
        <Button title={saveLabel ?? t('save')} onPress={draft.run} busy={draft.busy} />
      </ButtonRow>
    </>
  );
  return (
    <Screen top={!needsServer && <OfflineBanner />} footer={footer} list={list}>
      {children}
    </Screen>
  );
}
