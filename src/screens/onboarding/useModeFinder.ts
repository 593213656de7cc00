import {followFinder, NO_FINDER_ANSWERS, recommendMode} from '@choba/core/modes';
import {type FinderAnswers, type Mode, type TaxProfile, yearId} from '@choba/core/records/profile';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {CHOOSE, REQUIRED} from '@choba/core/validation';
import {type Draft, useDraft} from '../../components/form/useDraft';
import {useAppSelector, usePreferences, useRecord, useWorkspace} from '../../store/hooks';
import {selectProfile} from '../../store/selectors';

export type FinderValues = {
  taxYear: number;
  fullName: string;
  answers: FinderAnswers;
  /** Null follows the recommendation. A new year keeps the last one's choice until an answer changes. */
  mode: Mode | null;
  returnType: TaxProfile['returnType'] | null;
};

const UNANSWERED = text('すべての質問に答えてください', 'Answer each question');

export function chosenReturnType({returnType, answers}: FinderValues): TaxProfile['returnType'] {
  return returnType ?? (answers.blueApprovalFiled ? 'blue' : 'white');
}

/** The Mode Finder's form. It starts from that year's profile, or else the open year's. */
export function useModeFinder(year: number, onSaved?: () => void): Draft<FinderValues> {
  const workspace = useWorkspace();
  const [, prefer] = usePreferences();
  const open = useAppSelector(selectProfile);
  const own = useRecord('profiles', yearId(year));
  const from = own ?? open;
  const carried = own ? undefined : open;
  const initial: FinderValues = {
    taxYear: year,
    fullName: from?.fullName ?? '',
    answers: from?.finderAnswers ?? NO_FINDER_ANSWERS,
    mode: carried?.mode ?? null,
    returnType: carried?.returnType ?? null,
  };
  return useDraft(initial, async values => {
    const {taxYear, fullName} = values;
    const {asked, answers} = followFinder(values.answers);
    const recommended = recommendMode(answers);
    if (!recommended) {
      const unanswered = asked.filter(({id}) => answers[id] === null);
      throw new Refusal('invalid', UNANSWERED, {
        ...(fullName.trim() === '' && {fullName: REQUIRED}),
        ...Object.fromEntries(unanswered.map(({id}) => [`answers.${id}`, CHOOSE])),
      });
    }
    const mode = values.mode ?? recommended.mode;
    const returnType = mode === 'business' ? chosenReturnType(values) : 'white';
    const blueTier = from?.returnType === 'blue' ? from.blueDeductionTier : '650k';
    await workspace.update('profiles', yearId(taxYear), held => ({
      id: yearId(taxYear),
      taxYear,
      mode,
      returnType,
      consumptionTaxLiable: answers.consumptionTaxLiable ?? false,
      blueDeductionTier: returnType === 'blue' ? blueTier : 'none',
      fullName,
      taxOffice: from?.taxOffice ?? '',
      finderAnswers: answers,
      locked: held?.locked ?? false,
    }));
    prefer({openYear: taxYear});
    onSaved?.();
  });
}
