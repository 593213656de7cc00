import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {Failure} from '../../../components/Failure';
import {OfflineNotice} from '../../../components/Offline';
import {Screen} from '../../../components/Screen';
import {useOnline} from '../../../store/hooks';
import type {FileImport} from './useFileImport';

type Props = {flow: FileImport; main?: ReactElement; children: ReactNode};

/** One page of an import, above whatever went wrong, a way back and its main button. */
export function Step({flow, main, children}: Props): ReactElement {
  const {t} = useTranslation('accounts');
  const footer = (
    <>
      {useOnline() ? flow.latest && <Failure of={flow.latest} /> : <OfflineNotice />}
      <ButtonRow>
        {flow.batch && <Button look="outline" title={t('startOver')} onPress={flow.reset} />}
        {main}
      </ButtonRow>
    </>
  );
  return <Screen footer={footer}>{children}</Screen>;
}
