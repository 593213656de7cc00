import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Failure} from '../../components/Failure';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/Toasts';
import {useOnline, useRecords} from '../../store/hooks';
import {useLinking} from './useLinking';

/** Asks to link an account again once its consent has ended. Shows nothing while all are well. */
export function RelinkBanner(): ReactElement {
  const {t} = useTranslation('accounts');
  const online = useOnline();
  const ended = useRecords('connections').find(({status}) => status === 'needsReauth');
  const linking = useLinking(() => toast(t('relinked')));
  const relink = {label: t('relink'), onPress: () => linking.run({connectionId: ended?.id})};
  return (
    <>
      {ended && (
        <Notice
          banner
          tone="caution"
          icon="link-variant-off"
          message={t(linking.busy ? 'relinking' : 'relinkBanner', {name: ended.institutionName})}
          action={online && !linking.busy ? relink : undefined}
        />
      )}
      {ended && <Failure of={linking} />}
      {linking.consentPage}
    </>
  );
}
