import {aProfile} from '../../../test/support/records';
import {designerBooks} from '../books/designer';
import {designerConsumptionReturn} from '../consumptionAnswers';
import {type SampleYear, yesOnlyTo} from '../sampleYear';

export const designer: SampleYear = {
  id: 'designer',
  story: 'A freelance designer on a blue return, with tax withheld on every fee',
  profile: aProfile({fullName: '青木 彩', taxOffice: '01147', consumptionTaxLiable: true}),
  books: designerBooks,
  consumptionReturn: designerConsumptionReturn,
  items: [
    {kind: 'socialInsurance', scheme: 'nationalPension', payee: '日本年金機構', amountYen: 213_810},
    {kind: 'socialInsurance', scheme: 'nationalHealth', payee: '杉並区', amountYen: 486_190},
    {kind: 'mutualAid', scheme: 'ideco', payee: '国民年金基金連合会', amountYen: 276_000},
  ],
  taxReturn: {
    answers: yesOnlyTo('blueApproved', 'doubleEntry', 'socialInsurance', 'mutualAid'),
    filer: {
      kana: 'アオキ アヤ',
      birthDate: '1990-05-10',
      postcode: '1660002',
      address: '東京都杉並区高円寺北9-4-5 けやきハイツ302',
      phone: '090-0000-0101',
      occupation: 'デザイナー',
      tradeName: 'アオキデザイン室',
      eTaxId: '9999000000000101',
    },
    refundAccount: {
      kind: 'bank',
      bankName: 'ひので銀行',
      branchName: '高円寺支店',
      accountType: 'ordinary',
      number: '1234567',
    },
    paymentMethod: 'directDebit',
  },
};
