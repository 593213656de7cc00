import {MARK_BOXES, SLIP_BOXES} from '@choba/core/deductions/slipBoxes';
import {MAX_FORMER_JOBS, MAX_HOUSING_LOANS, SLIP_MARKS} from '@choba/core/records/slip';
import {rulesFor} from '@choba/core/tax/income/rules/byYear';
import {isTaxYear} from '@choba/core/taxYears';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Fold} from '../../../components/Fold';
import {AmountField} from '../../../components/form/AmountField';
import {CheckField} from '../../../components/form/CheckField';
import {DateField} from '../../../components/form/DateField';
import {Field} from '../../../components/form/Field';
import {Repeated} from '../../../components/form/Repeated';
import {TextField} from '../../../components/form/TextField';
import {Rows} from '../../../components/Rows';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useUnsure} from '../Unsure';
import {AmountBoxes, blankForZero} from './AmountBoxes';
import {DependantBoxes, SpouseBoxes} from './FamilyBoxes';
import {isFilled, type SlipDraft} from './useSlipDraft';

type Props = {draft: SlipDraft};

const PREMIUMS = [
  'lifeDeductionYen',
  'earthquakeDeductionYen',
  'newGeneralYen',
  'oldGeneralYen',
  'careYen',
  'newAnnuityYen',
  'oldAnnuityYen',
  'nationalPensionYen',
  'oldLongTermYen',
] as const;
const HOUSING = ['housingCreditYen', 'housingCreditAvailableYen'] as const;
const FLAT_CUT = ['flatCutGivenYen', 'flatCutUnusedYen'] as const;
const RARE = ['basicDeductionYen', 'incomeAdjustmentYen', 'unpaidPayYen', 'unpaidTaxYen'] as const;

const PARTS = [
  {title: 'slipPremiums', Part: PremiumBoxes, fields: PREMIUMS},
  {title: 'slipSpouse', Part: SpouseBoxes, fields: ['spouse', 'spouseDeductionYen']},
  {
    title: 'slipDependants',
    Part: DependantBoxes,
    fields: ['dependantCounts', 'dependants', 'specificRelativeDeductionYen'],
  },
  {title: 'slipHousing', Part: HousingBoxes, fields: [...HOUSING, 'housingLoans']},
  {title: 'slipRemarks', Part: Remarks, fields: [...FLAT_CUT, 'formerJobs', 'remarks']},
  {
    title: 'slipRest',
    Part: RareBoxes,
    fields: [...RARE, 'marks', 'birthDate', 'payKind', 'payerAddress'],
  },
] as const;

/** The rest of the slip, folded away part by part. A part opens when something in it is wrong. */
export function LowerBoxes({draft}: Props): ReactElement {
  const {t} = useTranslation('deductions');
  const paths = [...useUnsure(), ...Object.keys(draft.failure?.fields ?? {})];
  const troubled = paths.map(path => path.split('.')[0]);
  return (
    <Rows>
      {PARTS.map(({title, Part, fields}) => (
        <Fold
          key={title}
          title={t(title)}
          hint={fields.some(name => isFilled(draft.values, name)) ? t('filledIn') : undefined}
          wanted={fields.some(name => troubled.includes(name))}>
          <Part draft={draft} />
        </Fold>
      ))}
    </Rows>
  );
}

function PremiumBoxes({draft}: Props) {
  return <AmountBoxes draft={draft} names={PREMIUMS} />;
}

function HousingBoxes({draft}: Props) {
  const {t} = useTranslation('deductions');
  return (
    <>
      <AmountBoxes draft={draft} names={HOUSING} />
      <Repeated
        {...draft.field('housingLoans')}
        label={t('loan')}
        addLabel={t('addLoan')}
        blank={{movedInDate: null, category: '', balanceYen: 0}}
        most={MAX_HOUSING_LOANS}>
        {n => (
          <>
            <DateField
              {...draft.field(`housingLoans.${n}.movedInDate`)}
              label={t('movedIn')}
              calendarFrom={null}
            />
            <TextField {...draft.field(`housingLoans.${n}.category`)} label={t('loanClass')} />
            <AmountField
              {...blankForZero(draft.field(`housingLoans.${n}.balanceYen`))}
              label={t('loanBalance')}
            />
          </>
        )}
      </Repeated>
    </>
  );
}

function Remarks({draft}: Props) {
  const {t} = useTranslation('deductions');
  const say = useText();
  const {taxYear} = draft.values;
  return (
    <>
      <Txt tone="muted">{t('formerJobHelp')}</Txt>
      <Repeated
        {...draft.field('formerJobs')}
        label={t('formerJob')}
        addLabel={t('addFormerJob')}
        blank={{payer: '', grossPayYen: 0, withheldTaxYen: 0, socialInsuranceYen: 0}}
        most={MAX_FORMER_JOBS}>
        {n => (
          <>
            <TextField {...draft.field(`formerJobs.${n}.payer`)} label={t('formerPayer')} />
            {(['grossPayYen', 'withheldTaxYen', 'socialInsuranceYen'] as const).map(name => (
              <AmountField
                key={name}
                {...blankForZero(draft.field(`formerJobs.${n}.${name}`))}
                label={say(SLIP_BOXES[name])}
              />
            ))}
          </>
        )}
      </Repeated>
      {isTaxYear(taxYear) && rulesFor(taxYear).fixedReduction && (
        <AmountBoxes draft={draft} names={FLAT_CUT} />
      )}
      <TextField {...draft.field('remarks')} label={t('remarks')} multiline />
    </>
  );
}

function RareBoxes({draft}: Props) {
  const {t} = useTranslation('deductions');
  const say = useText();
  const {marks} = draft.values;
  return (
    <>
      <AmountBoxes draft={draft} names={RARE} />
      <Field label={t('marks')}>
        {SLIP_MARKS.map(mark => (
          <CheckField
            key={mark}
            label={say(MARK_BOXES[mark])}
            value={marks.includes(mark)}
            onChange={ticked =>
              draft.set('marks', ticked ? [...marks, mark] : marks.filter(each => each !== mark))
            }
          />
        ))}
      </Field>
      <DateField
        {...draft.field('birthDate')}
        label={t('birthDate')}
        calendarFrom={null}
        placeholder={t('birthExample')}
      />
      <TextField {...draft.field('payKind')} label={t('payKind')} />
      <TextField {...draft.field('payerAddress')} label={t('payerAddress')} />
    </>
  );
}
