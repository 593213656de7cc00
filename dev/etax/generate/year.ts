import type {InputOf} from '@choba/core/api/collections';
import {etaxText} from '@choba/core/filing/characters';
import {canEFileCredit, CONSUMPTION_VERSIONS_2026} from '@choba/core/filing/formVersions';
import {MODES} from '@choba/core/records/profile';
import {
  HEALTH_CHECKS,
  HOME_GRADES,
  MISC_SOURCES,
  TYPED_INCOMES,
} from '@choba/core/return/inputs/amounts';
import type {QuestionKey} from '@choba/core/return/inputs/answers';
import {type Relation, RELATIONS} from '@choba/core/return/inputs/familyMember';
import {CREDITABLE_GIFTS} from '@choba/core/tax/income/facts';
import type {TaxYear} from '@choba/core/taxYears';
import {aSlip} from '../../../test/certificates/records';
import {FILER_DETAILS, type YearRecords} from '../../../test/support/filingYear';
import {generateBooks} from './books';
import {generateConsumption} from './consumption';
import {generatePapers} from './papers';
import {type Random, randomFor} from './random';

type Answered = Partial<InputOf<'returns'>>;

/** Each gets a yes now and then. */
const SOMETIMES: QuestionKey[] = [
  'payResidentTaxSelf',
  'prepaid',
  'losses',
  'qualifyingRecords',
  'spouse',
  'singleParent',
  'mother',
  'widow',
  'husbandMissing',
  'divorced',
  'disabled',
  'severelyDisabled',
  'student',
  'vocationalSchool',
  'housingLoan',
  'casualty',
];

function memberOf(random: Random, id: string, relation: Relation): NonNullable<Answered['spouse']> {
  const {taxYear, pick} = random;
  return {
    id,
    relation,
    name: random.person(),
    birthDate: random.dateIn(
      taxYear - pick(relation === 'spouse' ? [35, 72] : [4, 17, 20, 21, 45, 75, 101]),
    ),
    income: {payYen: pick([0, 0, 1_000_000, 1_700_000]), pensionYen: 0, otherYen: 0},
    disability: pick(['none', 'none', 'general', 'special']),
    home: pick(['together', 'together', 'withFamily', 'apart', 'abroad']),
    address: etaxText(random.awkward(100), 100),
    abroadGround: pick(['none', 'study', 'support']),
    claimedByOther: random.chance(0.15),
  };
}

function amountsOf({
  taxYear,
  several,
  pick,
  yen,
  awkward,
  dateIn,
  between,
  chance,
}: Random): Answered {
  const kinds = TYPED_INCOMES.filter(kind => kind !== 'rental');
  return {
    incomes: several(12, nth => ({
      id: `income-${nth}`,
      kind: pick(kinds),
      payer: awkward(30),
      payerAddress: awkward(100),
      category: awkward(10),
      grossYen: 10_000 + yen(7),
      expensesYen: yen(6),
      withheldYen: yen(4),
      residentWithheldYen: yen(3),
      miscSource: pick(MISC_SOURCES),
    })),
    healthCheck: {kind: pick(HEALTH_CHECKS), issuer: awkward(30)},
    prepaidYen: yen(4) * 100,
    losses: [1, 2, 3].map(ago => ({year: taxYear - ago, amountYen: yen(7)})),
    casualty: {
      cause: awkward(15),
      date: dateIn(taxYear),
      property: awkward(30),
      lossYen: 100_000 + yen(5),
      disasterSpendingYen: yen(5),
    },
    housingLoan: {
      movedInDate: dateIn(between(2018, taxYear - 1)),
      balanceYen: yen(8),
      costYen: yen(8),
      condition: pick(['new', 'used']),
      grade: pick(HOME_GRADES),
      purchase: pick(['plain', 'taxed', 'extended']),
      youngHousehold: chance(0.5),
      debtPercent: pick(['100', '66.67']),
      livingPercent: pick(['100.0', '75.5']),
    },
  };
}

function detailsOf(random: Random): Answered {
  const {person, pick, chance, taxYear} = random;
  const address = '京都府京都市上京区智恵光院通り芦山寺上る西入る西社町９－９ Ｒ＆Ｄ<ビル>'.repeat(
    pick([1, 2]),
  );
  return {
    spouse: memberOf(random, 'spouse', 'spouse'),
    relatives: [
      memberOf(random, 'child', 'child'),
      ...random.several(10, nth => memberOf(random, `relative-${nth}`, pick(RELATIONS.slice(1)))),
    ],
    filer: {
      ...FILER_DETAILS,
      birthDate: random.dateIn(pick([1925, 1955, 1989, 2005])),
      address,
      tradeName: person(),
      occupation: random.awkward(20),
    },
    refundAccount: pick([
      {kind: 'registered'},
      {kind: 'postBank', symbol: '01234', number: '00567891'},
      {
        kind: 'bank',
        bankName: 'ひので信用金庫',
        branchName: '本店',
        accountType: 'savings',
        number: '0012345',
      },
      {
        kind: 'bank',
        bankName: 'ﾈｯﾄ&ﾊﾞﾝｸ',
        branchName: '駅前出張所',
        accountType: 'current',
        number: '7',
      },
    ]),
    choices: {
      medicalClaim: pick([null, 'selfMedication']),
      giftsAsCredit: CREDITABLE_GIFTS.filter(kind => chance(0.5) && canEFileCredit(kind, taxYear)),
    },
  };
}

/** The home worker's minimum expenses matter only to someone with few costs and little pay. */
function asHomeWorker({entries = [], yes = [], taxReturn, ...year}: YearRecords): YearRecords {
  return {
    ...year,
    entries: entries.slice(0, 1),
    assets: [],
    yearEnd: {},
    slips: [aSlip({grossPayYen: 200_000, withheldTaxYen: 0, socialInsuranceYen: 0})],
    yes: [...yes, 'homeWorker'],
    taxReturn: {...taxReturn, incomes: []},
  };
}

/** A year that is valid record by record, though nobody's real life. A seed always gives the same. */
export function generateYear(seed: number, taxYear: TaxYear): YearRecords {
  const random = randomFor(seed, taxYear);
  const mode = random.pick([...MODES, 'business']);
  const keepsBooks = mode !== 'deductionsOnly';
  const profile = {
    taxYear,
    mode,
    returnType: mode === 'business' && random.chance(0.6) ? 'blue' : 'white',
    consumptionTaxLiable: keepsBooks && random.chance(0.7),
    fullName: random.person(),
  } as const;
  const year: YearRecords = {
    profile,
    ...(keepsBooks && generateBooks(random, profile)),
    ...generatePapers(random),
    yes: ['dependants', 'healthCheck', ...SOMETIMES.filter(() => random.chance(0.3))],
    taxReturn: {...amountsOf(random), ...detailsOf(random)},
    consumption: profile.consumptionTaxLiable ? generateConsumption(random) : undefined,
    consumptionVersion2026: random.pick(CONSUMPTION_VERSIONS_2026),
  };
  return random.chance(0.08) ? asHomeWorker(year) : year;
}
