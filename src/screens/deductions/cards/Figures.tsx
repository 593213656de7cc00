import type {TopicFigures} from '@choba/core/deductions/summary';
import type {ItemTopic} from '@choba/core/deductions/topics';
import {formatYen} from '@choba/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {useExplain} from '../../../components/FigureRow';
import {IconButton} from '../../../components/IconButton';
import {ProgressBar} from '../../../components/ProgressBar';
import {type Stat, Stats} from '../../../components/Stats';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {selectDeductionFigures} from '../../../store/deductions';
import {useAppSelector} from '../../../store/hooks';
import {themedStyles} from '../../../theme/theme';

export function PayFigures(): ReactElement {
  const {t} = useTranslation('deductions');
  const {grossYen, incomeYen, withheldYen} = useAppSelector(selectDeductionFigures).pay;
  if (grossYen === 0) {
    return <Txt tone="muted">{t('withholdingIntro')}</Txt>;
  }
  const stats = [
    {label: t('grossPay'), value: formatYen(grossYen)},
    {label: t('payIncome'), value: formatYen(incomeYen)},
    {label: t('withheld'), value: formatYen(withheldYen)},
  ];
  return <Stats stats={stats} />;
}

export function ItemFigures({topic}: {topic: ItemTopic}): ReactElement {
  const {t} = useTranslation('deductions');
  const say = useText();
  const styles = useStyles();
  const {topics} = useAppSelector(selectDeductionFigures);
  const {paidYen, thresholdYen, deduction, applied, provisional, remarks} = topics[topic];
  const explain = useExplain()(deduction);
  if (paidYen === 0) {
    return <Txt tone="muted">{t(`${topic}Intro`, {threshold: thresholdYen})}</Txt>;
  }
  const stats: Stat[] = [
    {label: t(topic === 'medical' ? 'paidNet' : 'paid'), value: formatYen(paidYen)},
    ...(thresholdYen === null ? [] : [{label: t('threshold'), value: formatYen(thresholdYen)}]),
    {
      label: t('deduction'),
      value: formatYen(deduction.amountYen),
      tone: applied ? 'good' : 'muted',
    },
  ];
  return (
    <>
      <Stats stats={stats} />
      {thresholdYen !== null && paidYen <= thresholdYen && (
        <ProgressBar share={paidYen / thresholdYen} label={t('toThreshold')} />
      )}
      <View style={styles.outcome}>
        <View style={styles.words}>
          {!applied && <Badge label={t('notApplied')} icon="minus-circle-outline" />}
          {applied && provisional && <Badge label={t('provisional')} tone="caution" />}
          <Outcome {...topics[topic]} />
          {remarks.map(remark => (
            <Txt key={remark.en} kind="caption" tone="muted">
              {say(remark)}
            </Txt>
          ))}
        </View>
        <IconButton icon="calculator-variant-outline" label={t('working')} onPress={explain} />
      </View>
    </>
  );
}

function Outcome({paidYen, thresholdYen, applied, saving}: TopicFigures) {
  const {t} = useTranslation('deductions');
  if (saving?.incomeTaxYen || saving?.residentTaxYen) {
    return (
      <>
        <Txt kind="strong" tone="good">
          {t('saves', {amount: saving.incomeTaxYen + saving.residentTaxYen})}
        </Txt>
        <Txt kind="caption" tone="muted">
          {t('savesEach', saving)}
        </Txt>
      </>
    );
  }
  const isShort = thresholdYen !== null && paidYen <= thresholdYen;
  const whyNot = !applied ? 'otherClaimed' : saving ? 'noTaxLeft' : 'incomeUnknown';
  return (
    <Txt kind="caption" tone="muted">
      {isShort ? t('belowThreshold', {threshold: thresholdYen}) : t(whyNot)}
    </Txt>
  );
}

const useStyles = themedStyles(colors => ({
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: 8,
    backgroundColor: colors.field,
  },
  words: {flex: 1, alignItems: 'flex-start', gap: 2, paddingVertical: 8},
}));
