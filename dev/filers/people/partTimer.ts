import {aProfile} from '../../../test/support/records';
import {type SampleYear, yesOnlyTo} from '../sampleYear';

export const partTimer: SampleYear = {
  id: 'part-timer',
  story: 'A part-timer with two jobs and no year-end adjustment',
  profile: aProfile({mode: 'deductionsOnly', fullName: '田中 陽菜', taxOffice: '10101'}),
  slips: [
    {
      payer: '株式会社はかたベーカリー',
      payerAddress: '福岡県福岡市中央区天神9-1-2',
      payKind: '給与',
      grossPayYen: 1_500_000,
      withheldTaxYen: 12_430,
      yearEndAdjusted: false,
    },
    {
      payer: '有限会社つくし書店',
      payerAddress: '福岡県福岡市中央区薬院9-3-4',
      payKind: '給与',
      grossPayYen: 900_000,
      withheldTaxYen: 27_570,
      yearEndAdjusted: false,
      marks: ['secondJob'],
    },
  ],
  items: [
    {kind: 'socialInsurance', scheme: 'nationalPension', payee: '日本年金機構', amountYen: 210_000},
  ],
  taxReturn: {
    answers: yesOnlyTo('employed', 'socialInsurance'),
    filer: {
      kana: 'タナカ ヒナ',
      birthDate: '1999-08-25',
      postcode: '8100022',
      address: '福岡県福岡市中央区薬院9-8-9 コーポ薬院201',
      phone: '070-0000-0505',
      occupation: 'パート',
      eTaxId: '9999000000000505',
    },
    refundAccount: {kind: 'postBank', symbol: '17400', number: '12345671'},
  },
};
