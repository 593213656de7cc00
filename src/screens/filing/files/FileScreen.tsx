import type {NoticeText} from '@choba/core/api/filing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {Loading} from '../../../components/Loading';
import {OfflineNotice} from '../../../components/Offline';
import {Screen} from '../../../components/Screen';
import {Txt} from '../../../components/Txt';
import {useServerData} from '../../../hooks/useLoad';
import type {ScreenProps} from '../../../navigation/routes';
import type {TemporaryFile} from '../../../store/documentFiles';
import {useOnline} from '../../../store/hooks';
import {PdfPreview} from './PdfPreview';
import {useHandOver} from './useHandOver';
import type {ServerFile} from './useServerFiles';
import {useTemporaryCopy} from './useTemporaryCopy';

/** A PDF or one of e-Tax's notices. */
export function FileScreen({route}: ScreenProps<'File'>): ReactElement {
  const {file} = route.params;
  return file.noticeUrl ? <NoticeFile file={file} url={file.noticeUrl} /> : <PdfFile file={file} />;
}

function PdfFile({file}: {file: ServerFile}) {
  const copy = useTemporaryCopy(file);
  return (
    <Screen list footer={copy.value && <HandOverBar file={file} shown={copy.value} />}>
      <PdfPreview title={file.title} copy={copy} />
    </Screen>
  );
}

function NoticeFile({file, url}: {file: ServerFile; url: string}) {
  const notice = useServerData<NoticeText>(url);
  if (notice.value === undefined) {
    return <Screen>{notice.failure ? <Failure of={notice} /> : <Loading />}</Screen>;
  }
  return (
    <Screen footer={<HandOverBar file={file} />}>
      <OfflineNotice />
      <Card title={file.title} icon="email-outline">
        <Txt selectable>{notice.value.text}</Txt>
      </Card>
    </Screen>
  );
}

function HandOverBar({file, shown}: {file: ServerFile; shown?: TemporaryFile}) {
  const {t} = useTranslation('filing');
  const handOver = useHandOver(file, shown);
  const disabled = !(useOnline() || shown) || handOver.busy;
  return (
    <>
      <Failure of={handOver} />
      <ButtonRow>
        <Button
          look="outline"
          icon="share-variant-outline"
          title={t('share')}
          onPress={() => handOver.run('share')}
          disabled={disabled}
        />
        <Button
          icon="tray-arrow-down"
          title={t('save')}
          onPress={() => handOver.run('save')}
          disabled={disabled}
        />
      </ButtonRow>
    </>
  );
}
