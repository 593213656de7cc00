import {checkSlip, showsAdjustment, type SlipDoubt} from '@choba/core/deductions/slipCheck';
import {slipSchema, type WithholdingSlip} from '@choba/core/records/slip';
import {check, parse} from '@choba/core/validation';
import isEqual from 'fast-deep-equal';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/Confirm';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {useProfile} from '../../../store/hooks';
import type {Local} from '../../../store/replica/view';
import type {Edit} from '../../../store/sync/edits';
import {newRecord} from '../../../store/workspace';
import {type Attached, useRecordActions} from '../useRecordActions';

/** What must be entered, and so starts empty. */
type Needed = 'grossPayYen' | 'withheldTaxYen' | 'yearEndAdjusted';
export type SlipValues = Omit<Local<'slips'>, Needed> & {
  [Name in Needed]: WithholdingSlip[Name] | null;
} & Attached;

export type SlipDraft = Draft<SlipValues> & {
  /** Null until there is enough to check. */
  doubts: SlipDoubt[] | null;
};

const BLANK = {
  ...slipSchema.parse({
    id: 'blank',
    taxYear: 2000,
    payer: 'blank',
    grossPayYen: 1,
    withheldTaxYen: 0,
    yearEndAdjusted: false,
    source: 'manual',
  }),
  payer: '',
  grossPayYen: null,
  withheldTaxYen: null,
  yearEndAdjusted: null,
};

export function isFilled(values: SlipValues, name: keyof WithholdingSlip): boolean {
  return !isEqual(values[name], BLANK[name]);
}

function doubtsAbout(values: SlipValues): SlipDoubt[] | null {
  const slip = check(slipSchema, {...values, payer: 'any', yearEndAdjusted: true});
  return slip.ok ? checkSlip(slip.value) : null;
}

/** `further` edits are saved with the slip. */
export function useSlipDraft(start: Partial<Local<'slips'>>, further?: readonly Edit[]): SlipDraft {
  const {t} = useTranslation('deductions');
  const say = useText();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {save} = useRecordActions();
  const {taxYear} = useProfile();
  const attachment = start.documentId ?? null;

  const draft = useDraft<SlipValues>(
    {...BLANK, ...newRecord(), taxYear, ...start, attachment},
    async values => {
      const yearEndAdjusted = showsAdjustment(values) || values.yearEndAdjusted;
      const slip = parse(slipSchema, {...values, yearEndAdjusted});
      const [doubt] = checkSlip(slip);
      const question = {title: t('doubtTitle'), yes: t('saveAsPrinted'), no: t('lookAgain')};
      if (doubt && !(await confirm({...question, message: say(doubt.message)}))) {
        return;
      }
      const paper = {attachment: values.attachment, kind: 'withholdingSlip'} as const;
      await save({...slip, version: values.version}, paper, further);
      navigation.goBack();
    },
  );
  return {...draft, doubts: doubtsAbout(draft.values)};
}
