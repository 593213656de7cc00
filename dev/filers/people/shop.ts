import {NO_INCOME} from '@choba/core/return/inputs/familyMember';
import {aProfile} from '../../../test/support/records';
import {shopBooks} from '../books/shop';
import {shopConsumptionReturn} from '../consumptionAnswers';
import {type SampleYear, yesOnlyTo} from '../sampleYear';

export const shop: SampleYear = {
  id: 'shop',
  story: 'A food shop on a white return, with a family and two rates of consumption tax',
  profile: aProfile({
    returnType: 'white',
    fullName: '中村 浩二',
    taxOffice: '03113',
    consumptionTaxLiable: true,
  }),
  books: shopBooks,
  consumptionReturn: shopConsumptionReturn,
  items: [
    {kind: 'socialInsurance', scheme: 'nationalPension', payee: '日本年金機構', amountYen: 213_810},
    {kind: 'socialInsurance', scheme: 'nationalHealth', payee: '大阪市', amountYen: 606_190},
    {kind: 'newGeneral', payee: 'あさがお生命保険', amountYen: 100_000},
    {kind: 'earthquake', payee: 'なみはや損害保険', amountYen: 18_000},
  ],
  taxReturn: {
    answers: yesOnlyTo('spouse', 'dependants', 'socialInsurance', 'lifeInsurance', 'earthquake'),
    spouse: {
      id: 'shop-spouse',
      name: '中村 恵子',
      relation: 'spouse',
      birthDate: '1978-02-02',
      income: {...NO_INCOME, payYen: 1_500_000},
    },
    relatives: [
      {
        id: 'shop-son',
        name: '中村 大輝',
        relation: 'child',
        birthDate: '2006-06-01',
        income: {...NO_INCOME, payYen: 1_700_000},
      },
      {
        id: 'shop-daughter',
        name: '中村 結衣',
        relation: 'child',
        birthDate: '2014-04-04',
        income: NO_INCOME,
      },
    ],
    filer: {
      kana: 'ナカムラ コウジ',
      birthDate: '1975-09-20',
      postcode: '5300043',
      address: '大阪府大阪市北区天満9-8-7',
      phone: '06-0000-0202',
      occupation: '食料品小売業',
      tradeName: '中村食品店',
      businessAddress: '大阪府大阪市北区天満9-3-4',
      eTaxId: '9999000000000202',
    },
    paymentMethod: 'directDebit',
  },
};
