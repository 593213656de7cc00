import {
  HOME_GRADES,
  HOME_PURCHASES,
  housingBoxes,
  type HousingLoanDetails,
} from '@choba/core/return/inputs/amounts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {filledIn, type Typed} from '../../../components/form/blanks';
import {CheckField} from '../../../components/form/CheckField';
import {ChoiceList} from '../../../components/form/ChoiceList';
import {DateField} from '../../../components/form/DateField';
import {FormScreen} from '../../../components/form/FormScreen';
import {Segmented} from '../../../components/form/Segmented';
import {TextField} from '../../../components/form/TextField';
import type {Draft} from '../../../components/form/useDraft';
import {useReturn} from '../../../store/taxReturn';
import {useRemoval, useReturnForm} from './useReturnForm';

type Unset = 'movedInDate' | 'balanceYen' | 'costYen' | 'condition' | 'grade' | 'purchase';
type Values = {housingLoan: Typed<HousingLoanDetails, Unset>};

const BLANK: Values['housingLoan'] = {
  movedInDate: null,
  balanceYen: null,
  costYen: null,
  condition: null,
  grade: null,
  purchase: null,
  smallHome: false,
  youngHousehold: false,
  earlyPermit: false,
  debtPercent: '100',
  livingPercent: '100',
  buildingPriceYen: null,
};

export function HousingLoanScreen(): ReactElement {
  const {t} = useTranslation('return');
  const {record, last} = useReturn();
  const draft = useReturnForm<Values>(
    {housingLoan: record.housingLoan ?? {...BLANK, ...last?.housingLoan, balanceYen: null}},
    ({housingLoan: loan}) => {
      const purchase = housingBoxes(loan.movedInDate).purchase ? loan.purchase : 'plain';
      return {housingLoan: filledIn<HousingLoanDetails>({...loan, purchase})};
    },
  );
  const removal = useRemoval(t('housingLoan'), () => ({housingLoan: null}));
  return (
    <FormScreen draft={draft} also={removal}>
      <Card title={t('lenderPaper')} icon="bank-outline">
        <AmountField
          {...draft.field('housingLoan.balanceYen')}
          label={t('loanBalance')}
          help={t('loanBalanceHelp')}
        />
      </Card>
      <CertificateCard draft={draft} />
      {record.housingLoan && (
        <Button look="clear" danger title={t('delete')} onPress={removal.run} />
      )}
    </FormScreen>
  );
}

function CertificateCard({draft}: {draft: Draft<Values>}) {
  const {t} = useTranslation('return');
  const {movedInDate, condition, grade, purchase} = draft.values.housingLoan;
  const asks = housingBoxes(movedInDate);
  return (
    <Card title={t('officePaper')} icon="file-certificate-outline">
      <DateField
        {...draft.field('housingLoan.movedInDate')}
        label={t('movedIn')}
        calendarFrom={null}
      />
      <AmountField
        {...draft.field('housingLoan.costYen')}
        label={t('homeCost')}
        help={t('homeCostHelp')}
      />
      <Segmented
        {...draft.field('housingLoan.condition')}
        label={t('condition')}
        options={[
          {value: 'new', label: t('conditionNew')},
          {value: 'used', label: t('conditionUsed')},
        ]}
      />
      <ChoiceList
        {...draft.field('housingLoan.grade')}
        label={t('grade')}
        options={HOME_GRADES.map(value => ({value, label: t(`grade_${value}`)}))}
      />
      {asks.purchase && (
        <ChoiceList
          {...draft.field('housingLoan.purchase')}
          label={t('purchase')}
          options={HOME_PURCHASES.map(value => ({value, label: t(`purchase_${value}`)}))}
        />
      )}
      {asks.purchase && purchase === 'extended' && (
        <AmountField
          {...draft.field('housingLoan.buildingPriceYen')}
          label={t('buildingPrice')}
          help={t('buildingPriceHelp')}
        />
      )}
      {asks.youngHousehold && grade !== 'other' && (
        <CheckField
          {...draft.field('housingLoan.youngHousehold')}
          label={t('youngHousehold')}
          help={t('youngHouseholdHelp')}
        />
      )}
      {asks.earlyPermit && grade === 'other' && condition === 'new' && (
        <CheckField {...draft.field('housingLoan.earlyPermit')} label={t('earlyPermit')} />
      )}
      <CheckField {...draft.field('housingLoan.smallHome')} label={t('smallHome')} />
      <TextField
        {...draft.field('housingLoan.livingPercent')}
        label={t('livingPercent')}
        help={t('livingPercentHelp')}
        inputMode="decimal"
      />
      <TextField
        {...draft.field('housingLoan.debtPercent')}
        label={t('debtPercent')}
        help={t('debtPercentHelp')}
        inputMode="decimal"
      />
    </Card>
  );
}
