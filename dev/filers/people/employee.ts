import {NO_INCOME} from '@choba/core/return/inputs/familyMember';
import {aProfile} from '../../../test/support/records';
import {on} from '../books/sampleBooks';
import {type SampleYear, yesOnlyTo} from '../sampleYear';

const FILER = '佐藤 健太';
const SPOUSE = '佐藤 美咲';

const bill = (paidDate: string, patient: string, payee: string, amountYen: number) =>
  ({
    kind: 'medical',
    medicalKind: payee.endsWith('薬局') ? 'medicine' : 'treatment',
    paidDate,
    patient,
    payee,
    amountYen,
  }) as const;

const gift = (donationDate: string, payee: string, amountYen: number) =>
  ({kind: 'donation', donationKind: 'hometown', donationDate, payee, amountYen}) as const;

export const employee: SampleYear = {
  id: 'employee',
  story: 'An employee with a spouse, claiming medical costs and hometown donations',
  profile: aProfile({mode: 'deductionsOnly', fullName: FILER, taxOffice: '01149'}),
  slips: [
    {
      payer: 'みなと商事株式会社',
      payerAddress: '東京都港区芝浦9-5-6',
      payKind: '給与・賞与',
      grossPayYen: 5_000_000,
      employmentIncomeYen: 3_560_000,
      deductionsTotalYen: 2_250_000,
      basicDeductionYen: 1_040_000,
      withheldTaxYen: 66_800,
      socialInsuranceYen: 750_000,
      yearEndAdjusted: true,
      lifeDeductionYen: 80_000,
      newGeneralYen: 90_000,
      careYen: 85_000,
      spouse: {name: SPOUSE, kana: 'サトウ ミサキ'},
      spouseDeductionYen: 380_000,
      birthDate: '1986-07-12',
    },
  ],
  items: [
    bill(on(2, 14), FILER, 'あおば歯科クリニック', 46_200),
    bill(on(3, 7), FILER, 'あおば歯科クリニック', 38_400),
    {...bill(on(6, 22), FILER, '荻窪中央病院', 120_000), reimbursedYen: 200_000},
    bill(on(7, 4), FILER, 'ひまわり薬局', 18_600),
    bill(on(9, 12), SPOUSE, 'さくら整形外科', 54_300),
    bill(on(10, 3), SPOUSE, 'ひまわり薬局', 22_500),
    gift(on(6, 15), '北海道紋別市', 15_000),
    gift(on(11, 23), '宮崎県都城市', 25_000),
  ],
  taxReturn: {
    answers: yesOnlyTo('employed', 'spouse', 'medical', 'donations'),
    spouse: {
      id: 'employee-spouse',
      name: SPOUSE,
      relation: 'spouse',
      birthDate: '1988-03-03',
      income: NO_INCOME,
    },
    filer: {
      kana: 'サトウ ケンタ',
      birthDate: '1986-07-12',
      postcode: '1670051',
      address: '東京都杉並区荻窪9-6-7',
      phone: '090-0000-0404',
      occupation: '会社員',
      eTaxId: '9999000000000404',
    },
    refundAccount: {
      kind: 'bank',
      bankName: 'ひので銀行',
      branchName: '荻窪支店',
      accountType: 'ordinary',
      number: '7654321',
    },
  },
};
