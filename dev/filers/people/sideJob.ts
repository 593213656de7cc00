import {aProfile} from '../../../test/support/records';
import {sideJobBooks} from '../books/sideJob';
import {exemptConsumptionReturn} from '../consumptionAnswers';
import {type SampleYear, yesOnlyTo} from '../sampleYear';

export const sideJob: SampleYear = {
  id: 'side-job',
  story: 'An employee whose weekend work takes him over a basic-deduction cliff',
  profile: aProfile({mode: 'sideJob', fullName: '高橋 直樹', taxOffice: '01219'}),
  books: sideJobBooks,
  consumptionReturn: exemptConsumptionReturn,
  slips: [
    {
      payer: '株式会社たまがわシステム',
      payerAddress: '東京都品川区大崎9-1-1',
      payKind: '給与・賞与',
      grossPayYen: 6_000_000,
      employmentIncomeYen: 4_360_000,
      deductionsTotalYen: 1_940_000,
      basicDeductionYen: 1_040_000,
      withheldTaxYen: 147_500,
      socialInsuranceYen: 900_000,
      yearEndAdjusted: true,
    },
  ],
  taxReturn: {
    answers: yesOnlyTo('employed', 'payResidentTaxSelf'),
    filer: {
      kana: 'タカハシ ナオキ',
      birthDate: '1992-11-03',
      postcode: '2110063',
      address: '神奈川県川崎市中原区小杉町9-2-3',
      phone: '080-0000-0303',
      occupation: '会社員',
      eTaxId: '9999000000000303',
    },
    paymentMethod: 'card',
  },
};
