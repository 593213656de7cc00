import {endOfMonth, eraYearOf} from '@choba/core/dates';
import {taxYearName} from '@choba/core/dateWords';
import {showsAdjustment} from '@choba/core/deductions/slipCheck';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {YesNo} from '../../../components/form/Segmented';
import {TextField} from '../../../components/form/TextField';
import {Notice} from '../../../components/Notice';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useProfile} from '../../../store/hooks';
import {Unsure} from '../Unsure';
import {AmountBoxes} from './AmountBoxes';
import {LowerBoxes} from './LowerBoxes';
import type {SlipDraft} from './useSlipDraft';

const MAIN = [
  'grossPayYen',
  'employmentIncomeYen',
  'deductionsTotalYen',
  'withheldTaxYen',
] as const;
const SOCIAL_INSURANCE = ['socialInsuranceYen', 'mutualAidYen'] as const;

/** The cards of a 源泉徴収票. Children close the last one. */
export function SlipCards({
  draft,
  children,
}: {
  draft: SlipDraft;
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation('deductions');
  const say = useText();
  const open = useProfile().taxYear;
  const {values, doubts} = draft;
  const checkedInFull = values.employmentIncomeYen !== null && Boolean(values.deductionsTotalYen);
  return (
    <>
      <Card title={say(taxYearName(values.taxYear))}>
        {values.taxYear !== open && (
          <Notice
            tone="caution"
            message={t('slipOfOtherYear', {year: values.taxYear})}
            action={{label: t('yearIs', {year: open}), onPress: () => draft.set('taxYear', open)}}
          />
        )}
        <Unsure field="taxYear">
          <Txt tone="muted">
            {t('slipHelp', {reign: eraYearOf(endOfMonth(values.taxYear, 12)).year})}
          </Txt>
        </Unsure>
        <AmountBoxes draft={draft} names={MAIN} />
        <AmountBoxes draft={draft} names={SOCIAL_INSURANCE} />
        <Unsure field="payer">
          <TextField {...draft.field('payer')} label={t('payer')} icon="domain" />
        </Unsure>
        {!showsAdjustment(values) && (
          <YesNo
            {...draft.field('yearEndAdjusted')}
            label={t('adjusted')}
            help={t('adjustedHelp')}
          />
        )}
        {doubts?.[0] && <Notice tone="caution" message={say(doubts[0].message)} />}
        {doubts?.length === 0 && checkedInFull && <Notice tone="good" message={t('addsUp')} />}
      </Card>
      <Card title={t('lowerBoxes')}>
        <LowerBoxes draft={draft} />
        {children}
      </Card>
    </>
  );
}
