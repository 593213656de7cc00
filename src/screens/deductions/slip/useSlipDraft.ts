import {endOfMonth} from '@choba/core/dates';
import {earlierSlips} from '@choba/core/deductions/earlierRecords';
import {checkSlip, showsAdjustment, type SlipDoubt} from '@choba/core/deductions/slipCheck';
import {slipSchema, type WithholdingSlip} from '@choba/core/records/slip';
import {check, parse} from '@choba/core/validation';
import isEqual from 'fast-deep-equal/es6';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/Confirm';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {useYearForDate} from '../../../hooks/useOpenYear';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {useProfile, useRecords} from '../../../store/hooks';
import type {Local} from '../../../store/replica/view';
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

/** Asks about whatever is odd in a slip, and says whether the user still wants it saved. */
function useSecondLook(): (slip: WithholdingSlip) => Promise<boolean> {
  const {t} = useTranslation('deductions');
  const say = useText();
  const confirm = useConfirm();
  const yearForDate = useYearForDate();
  const held = useRecords('slips');
  const ask = (title: string, message: string) =>
    confirm({title, message, yes: t('saveAsPrinted'), no: t('lookAgain'), danger: true});

  return async slip => {
    const [doubt] = checkSlip(slip);
    if (doubt && !(await ask(t('doubtTitle'), say(doubt.message)))) {
      return false;
    }
    if (held.some(({id}) => id === slip.id)) {
      return true;
    }
    const sameYear = held.filter(({taxYear}) => taxYear === slip.taxYear);
    const twin = earlierSlips([slip], sameYear)[0]?.record;
    if (twin && !(await ask(t('twinTitle'), t('twinMessage', {replace: twin})))) {
      return false;
    }
    return (await yearForDate(endOfMonth(slip.taxYear, 12), 'taxYear')) === slip.taxYear;
  };
}

export function useSlipDraft(start: Partial<Local<'slips'>>): SlipDraft {
  const navigation = useAppNavigation();
  const secondLook = useSecondLook();
  const {save} = useRecordActions();
  const {taxYear} = useProfile();
  const initial = {
    ...BLANK,
    ...newRecord(),
    taxYear,
    ...start,
    attachment: start.documentId ?? null,
  };

  const draft = useDraft<SlipValues>(initial, async values => {
    const {version, attachment} = values;
    const yearEndAdjusted = showsAdjustment(values) || values.yearEndAdjusted;
    const slip = parse(slipSchema, {...values, yearEndAdjusted});
    if (await secondLook(slip)) {
      await save({...slip, version}, {attachment, kind: 'withholdingSlip'});
      navigation.goBack();
    }
  });
  return {...draft, doubts: doubtsAbout(draft.values)};
}
