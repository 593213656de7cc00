import {TAX_NAMES} from '@choba/core/filing/printouts';
import {awaitsGateway} from '@choba/core/records/submission';
import {wantsCorrection} from '@choba/core/submission/correction';
import {STATUS_NAMES, type TaxFiling} from '@choba/core/submission/status';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Segmented} from '../../components/form/Segmented';
import {Screen} from '../../components/Screen';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useText} from '../../i18n/useText';
import type {ScreenProps} from '../../navigation/routes';
import {selectTaxFilings} from '../../store/filing';
import {
  useAppSelector,
  useOnline,
  usePreferences,
  useProfile,
  useWorkspace,
} from '../../store/hooks';
import {themedStyles} from '../../theme/theme';
import {Sent} from './Sent';
import {ToFile} from './ToFile';

const POLL_MS = 2000;

const isToFile = ({filed, underWay}: TaxFiling) => !filed && !underWay;

export function FilingScreen({route}: ScreenProps<'Filing'>): ReactElement {
  const {t} = useTranslation('filing');
  const say = useText();
  const styles = useStyles();
  const refresh = usePullToSync();
  const filings = useAppSelector(selectTaxFilings);
  const next = filings.find(isToFile);
  const [tax, setTax] = useState(route.params?.tax ?? (filings.find(wantsCorrection) ?? next)?.tax);
  const [correctedId, setCorrectedId] = useState<string>();
  const filing = filings.find(each => each.tax === tax) ?? filings[0]!;
  const {filed, underWay, correctable} = filing;
  const {locked} = useProfile();
  useYearHeldOpen();
  useQuickSync(filings.some(({attempts}) => attempts.some(awaitsGateway)));

  const options = filings.map(each => ({
    value: each.tax,
    label: `${say(TAX_NAMES[each.tax])}\n${say(STATUS_NAMES[each.status])}`,
  }));
  const top = filings.length > 1 && (
    <View style={styles.taxes}>
      <Segmented
        label={t('whichTax')}
        labelInside
        options={options}
        value={filing.tax}
        onChange={setTax}
      />
    </View>
  );
  if (isToFile(filing) || (correctable && !underWay && filed?.id === correctedId)) {
    const stop = () => setCorrectedId(undefined);
    return <ToFile key={filing.tax} filing={filing} top={top} onStopCorrecting={stop} />;
  }
  const correct = () => setCorrectedId(filed?.id);
  const correctsNext = wantsCorrection(filing) && !locked;
  const footer = correctsNext ? (
    <Button title={t('correct')} onPress={correct} />
  ) : (
    next && <Button title={t(`goOnTo_${next.tax}`)} onPress={() => setTax(next.tax)} />
  );
  return (
    <Screen key={filing.tax} {...{top, footer, refresh}}>
      <Sent
        filing={filing}
        allFiled={filings.every(each => each.filed && !each.underWay)}
        onCorrect={correctsNext ? undefined : correct}
      />
    </Screen>
  );
}

/** Unless the user has chosen a year, locking this one would open the next under their eyes. */
function useYearHeldOpen() {
  const {taxYear} = useProfile();
  const [, prefer] = usePreferences();
  useEffect(() => {
    prefer({openYear: taxYear});
  }, [prefer, taxYear]);
}

/** A round that fails shows in the sync status, and the next one follows. */
function useQuickSync(wanted: boolean) {
  const {sync} = useWorkspace();
  const polls = useOnline() && wanted;
  useEffect(() => {
    const timer = polls ? setInterval(() => sync().catch(() => {}), POLL_MS) : undefined;
    return () => clearInterval(timer);
  }, [polls, sync]);
}

const useStyles = themedStyles(colors => ({
  taxes: {padding: 10, paddingBottom: 6, backgroundColor: colors.card},
}));
