import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {Segmented} from '../../../components/form/Segmented';
import {Notice} from '../../../components/Notice';
import {useAction} from '../../../hooks/useAction';
import {useGoTo} from '../../../navigation/useGoTo';
import {selectDeductionFigures, selectTopicLines} from '../../../store/deductions';
import {useAppSelector} from '../../../store/hooks';
import {useChangeReturn, useReturn} from '../../../store/taxReturn';

const CLAIMS = ['medical', 'selfMedication'] as const;

/** The switch between the two deductions, of which a year can have only one. */
export function MedicalChoice(): ReactElement | null {
  const {t} = useTranslation('deductions');
  const goTo = useGoTo();
  const lines = useAppSelector(selectTopicLines);
  const figures = useAppSelector(selectDeductionFigures);
  const {healthCheck} = useReturn().answers;
  const change = useAction(useChangeReturn());
  if (CLAIMS.every(claim => lines[claim].length === 0)) {
    return null;
  }
  return (
    <Card>
      {healthCheck === false ? (
        <Notice
          message={t('needsHealthCheck')}
          action={{label: t('edit'), onPress: () => goTo({at: 'wizard', step: 'healthCheck'})}}
        />
      ) : (
        <>
          <Segmented
            label={t('claimTitle')}
            options={CLAIMS.map(value => ({value, label: t(`${value}Claim`)}))}
            value={figures.medicalClaim}
            onChange={medicalClaim =>
              change.run(({choices}) => ({choices: {...choices, medicalClaim}}))
            }
          />
          <Advice />
        </>
      )}
      <Failure of={change} />
    </Card>
  );
}

function Advice() {
  const {t} = useTranslation('deductions');
  const {medicalClaim, betterClaim, provisional} = useAppSelector(selectDeductionFigures);
  if (!betterClaim) {
    return <Notice message={t('claimsEqual')} />;
  }
  const {claim, byYen: amount} = betterClaim;
  return (
    <Notice
      tone={claim === medicalClaim ? 'good' : 'caution'}
      message={t(provisional ? 'deductsMore' : 'savesMore', {claim: t(`${claim}Claim`), amount})}
    />
  );
}
