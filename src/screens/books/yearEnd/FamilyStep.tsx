import {idsInRoles} from '@choba/core/books/chart';
import type {ChecklistStep} from '@choba/core/books/closing/checklist';
import {familyAccount} from '@choba/core/books/closing/familyDeduction';
import {closingIn} from '@choba/core/books/statements/trialBalance';
import {MAX_FAMILY_WORKERS} from '@choba/core/records/yearEnd';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../../components/Amount';
import {Card} from '../../../components/Card';
import {filledIn, zerosBlank} from '../../../components/form/blanks';
import {Repeated} from '../../../components/form/Repeated';
import {YesNo} from '../../../components/form/Segmented';
import {TextField} from '../../../components/form/TextField';
import {Row} from '../../../components/Row';
import {Txt} from '../../../components/Txt';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppSelector, useChart, useProfile} from '../../../store/hooks';
import {selectYearEnd} from '../../../store/yearEnd';
import {PresetButton} from '../PresetButton';
import {StepForm} from './StepFrames';
import {type StepRules, useStepDraft} from './useStepDraft';
import {BLANK_WORKER, type TypedWorker, WorkerFields} from './WorkerFields';

type Values = {
  familyWorkers: (TypedWorker & {spouse: boolean | null; relation: string; duties: string})[];
};

const RULES: StepRules<Values> = {
  step: 'family',
  answersOf: ({familyWorkers}) => ({familyWorkers: familyWorkers.map(filledIn)}),
};

export function FamilyStep({item}: {item: ChecklistStep}): ReactElement {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const paid = familyAccount(useProfile()) === 'familyWages';
  const accountIds = idsInRoles(useChart(), ['familyWages']);
  const {familyWorkers} = useAppSelector(selectYearEnd);
  const draft = useStepDraft(RULES, {familyWorkers: familyWorkers.map(zerosBlank)});
  return (
    <StepForm item={item} draft={draft}>
      <Card>
        <Txt kind="caption" tone="muted">
          {t(paid ? 'familyRule_familyWages' : 'familyRule_familyDeduction')}
        </Txt>
        <Repeated
          {...draft.field('familyWorkers')}
          label={t('familyWorker')}
          addLabel={t('addFamilyWorker')}
          most={MAX_FAMILY_WORKERS}
          blank={{...BLANK_WORKER, spouse: null, relation: '', duties: ''}}>
          {n => (
            <WorkerFields
              name={draft.field(`familyWorkers.${n}.name`)}
              birthDate={draft.field(`familyWorkers.${n}.birthDate`)}
              number={name => draft.field(`familyWorkers.${n}.${name}`)}
              paid={paid}>
              <TextField
                label={t('relation')}
                placeholder={t('relationExample')}
                {...draft.field(`familyWorkers.${n}.relation`)}
              />
              <YesNo label={t('isSpouse')} {...draft.field(`familyWorkers.${n}.spouse`)} />
              <TextField
                label={t('duties')}
                placeholder={t('dutiesExample')}
                {...draft.field(`familyWorkers.${n}.duties`)}
              />
            </WorkerFields>
          )}
        </Repeated>
      </Card>
      {paid && (
        <Card>
          <Row
            title={t('wagesBooked')}
            end={<Amount yen={closingIn(draft.preview.trialBalance, 'familyWages')} />}
            onPress={() => navigation.navigate('Entries', {filter: {accountIds}})}
          />
          <PresetButton preset="familyWages" />
        </Card>
      )}
    </StepForm>
  );
}
