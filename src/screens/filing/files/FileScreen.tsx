import type {NoticeText} from '@choba/core/api/filing';
import {type ReactElement, useLayoutEffect} from 'react';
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
import {useOnline} from '../../../store/hooks';
import {PdfPreview} from './PdfPreview';
import {useHandOver} from './useHandOver';

/** A PDF or one of e-Tax's notices. */
export function FileScreen({navigation, route}: ScreenProps<'File'>): ReactElement {
  const {t} = useTranslation('filing');
  const {file} = route.params;
  const handOver = useHandOver(file);
  const disabled = !useOnline() || handOver.busy;
  useLayoutEffect(() => navigation.setOptions({title: file.title}), [navigation, file.title]);

  const footer = (
    <>
      <OfflineNotice />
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
  return (
    <Screen list={!file.noticeUrl} footer={footer}>
      {file.noticeUrl ? <NoticeCard url={file.noticeUrl} /> : <PdfPreview file={file} />}
    </Screen>
  );
}

function NoticeCard({url}: {url: string}) {
  const notice = useServerData<NoticeText>(url);
  if (notice.value === undefined) {
    return notice.failure ? <Failure of={notice} /> : <Loading />;
  }
  return (
    <Card>
      <Txt selectable>{notice.value.text}</Txt>
    </Card>
  );
}
