import {type FilingPreview, previewPath, previewPdfPath} from '@choba/core/api/filing';
import type {Printout} from '@choba/core/filing/printouts';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Failure} from '../../components/Failure';
import {Segmented} from '../../components/form/Segmented';
import {Loading} from '../../components/Loading';
import {Notice} from '../../components/Notice';
import {OfflineCard, OfflineNotice} from '../../components/Offline';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Txt} from '../../components/Txt';
import {useLoad} from '../../hooks/useLoad';
import type {ScreenProps} from '../../navigation/routes';
import {useOnline, useProfile, useWorkspace} from '../../store/hooks';
import {themedStyles} from '../../theme/theme';
import {PdfPreview} from './files/PdfPreview';
import {useServerFiles} from './files/useServerFiles';
import {useTemporaryCopy} from './files/useTemporaryCopy';
import {useBalanceStat} from './useBalanceStat';
import {useSending} from './useSending';

type Props = ScreenProps<'Send'>;

/** The server's own figures and PDFs. They never change on screen unless the user asks. */
export function SendScreen(props: Props): ReactElement {
  const {t} = useTranslation('filing');
  const {api} = useWorkspace();
  const online = useOnline();
  const path = previewPath(useProfile().taxYear, props.route.params.tax);
  const [round, setRound] = useState(0);
  const preview = useLoad(`${path} ${round}`, () => api.get<FilingPreview>(path));
  if (preview.value) {
    return <Previewed {...props} preview={preview.value} onReload={() => setRound(round + 1)} />;
  }
  const waiting = preview.failure ? <Failure of={preview} /> : <Loading message={t('preparing')} />;
  return <Screen>{online ? waiting : <OfflineCard />}</Screen>;
}

type PreviewedProps = Props & {preview: FilingPreview; onReload(): void};

function Previewed(props: PreviewedProps) {
  const {t} = useTranslation('filing');
  const styles = useStyles();
  const {taxYear} = useProfile();
  const {pdf} = useServerFiles();
  const {preview, route} = props;
  const [shown, setShown] = useState<Printout>(route.params.tax);
  const {label, value, tone} = useBalanceStat()(preview.balanceYen);
  const options = preview.printouts.map(each => ({value: each, label: pdf(each).title}));
  const copy = useTemporaryCopy({...pdf(shown), url: previewPdfPath(taxYear, shown, preview)});
  const top = (
    <View style={styles.top}>
      <Row
        strong
        title={label}
        subtitle={t(route.params.replaces ? 'replacesFiled' : 'sendsThis')}
        end={
          <Txt kind="counter" tone={tone}>
            {value}
          </Txt>
        }
      />
      {options.length > 1 && (
        <Segmented
          label={t('whichDocument')}
          labelInside
          options={options}
          value={shown}
          onChange={setShown}
        />
      )}
    </View>
  );
  return (
    <Screen
      list
      top={top}
      footer={preview.canSend ? <SendBar {...props} /> : <NoGateway {...props} />}>
      <PdfPreview title={pdf(shown).title} copy={copy} />
    </Screen>
  );
}

function SendBar({navigation, route, preview: {digest}, onReload}: PreviewedProps) {
  const {t} = useTranslation('filing');
  const online = useOnline();
  const sending = useSending(
    {...route.params, digest},
    () => navigation.isFocused() && navigation.goBack(),
  );
  return (
    <>
      <OfflineNotice />
      {sending.cancelled && <Notice tone="caution" message={t('cardCancelled')} />}
      {online && <Failure of={sending} />}
      {sending.failure?.code === 'conflict' ? (
        <Button title={t('previewAgain')} onPress={onReload} />
      ) : (
        <Button title={t('send')} onPress={sending.run} busy={sending.busy} disabled={!online} />
      )}
      {sending.cardPage}
    </>
  );
}

function NoGateway({navigation, route}: Props) {
  const {t} = useTranslation('filing');
  return (
    <>
      <Notice message={t('noGateway')} />
      <Button
        title={t('useFile')}
        onPress={() => navigation.replace('OwnWay', {...route.params, way: 'file'})}
      />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  top: {
    paddingHorizontal: 15,
    paddingBottom: 4,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
