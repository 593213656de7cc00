import type {Figure} from '../../../figure';
import {formatYen as yen} from '../../../money';
import {type Text, text} from '../../../text';
import {heading, line, none, steps, total} from '../explain';
import type {Disability, Filer} from '../facts';
import type {Household, Member, RelativeStatus} from '../household';
import {lookUp} from '../rules/bands';
import type {Allowances, IncomeTaxRules} from '../rules/types';
import type {Situation} from '../situation';

const SPOUSE = heading('配偶者控除', 'Spouse deduction', '所得税法 第83条');
const SPECIAL_SPOUSE = heading('配偶者特別控除', 'Special spouse deduction', '所得税法 第83条の2');
const DEPENDANTS = heading('扶養控除', 'Dependants deduction', '所得税法 第84条');
const SPECIFIC = heading(
  '特定親族特別控除',
  'Deduction for working relatives aged 19 to 22',
  '所得税法 第84条の2',
);
const DISABILITY = heading('障害者控除', 'Disability deduction', '所得税法 第79条');
const YOU = heading('本人', 'You');

const STANDINGS: Record<RelativeStatus, Text> = {
  general: text('16歳以上の扶養親族にあたります。', 'They count as a dependant aged 16 or over.'),
  age19to22: text(
    '19歳から22歳までの特定扶養親族にあたります。',
    'They count as a dependant aged 19 to 22.',
  ),
  elderly: text(
    '70歳以上の老人扶養親族にあたります。',
    'They count as a dependant aged 70 or over.',
  ),
  parentAtHome: text(
    '同居している70歳以上の父母・祖父母（同居老親等）にあたります。',
    'They count as a parent or grandparent aged 70 or over who lives with you.',
  ),
  under16: text(
    '16歳未満のため扶養控除はありませんが、住民税などの判定では人数に含めます。',
    'A child under 16 earns no deduction, but still counts for resident tax and other reliefs.',
  ),
  abroadUnqualified: text(
    '国外に住む30歳から69歳までの親族は、留学・障害・一定額以上の送金のどれかにあたるときだけ対象です。',
    'A relative abroad aged 30 to 69 counts only if studying, disabled or sent enough support.',
  ),
  specificRelative: text(
    '扶養親族の所得の上限は超えますが、19歳から22歳までのため、所得に応じた控除があります。',
    'That is over a dependant’s limit, but at 19 to 22 they earn a deduction that tapers with income.',
  ),
  overLimit: text('所得が上限を超えるため、控除はありません。', 'That is over the income limit.'),
  outsideYear: text(
    'この年より後に生まれた人や、前年までに亡くなった人は対象になりません。',
    'Someone born after this year, or who died before it, does not count.',
  ),
  familyWorker: text(
    '事業専従者は、配偶者控除や扶養控除の対象になりません。',
    'A family worker in your business cannot also count as a spouse or dependant.',
  ),
  claimedByOther: text(
    'ほかの人の申告で控除を受けるため、重ねては受けられません。',
    'The deduction is taken on someone else’s return, and cannot be taken twice.',
  ),
};

const DISABILITIES: Record<Disability, Text> = {
  general: text('障害者の控除額です。', 'The amount for a person with a disability.'),
  special: text('特別障害者の控除額です。', 'The amount for a person with a severe disability.'),
  specialCohabiting: text(
    '同居している特別障害者の控除額です。',
    'The amount for a person with a severe disability who lives with the family.',
  ),
};

type ClassedRelative = Household['relatives'][number];

export type FamilyDeductions = {
  /** 配偶者控除, or 配偶者特別控除 where the spouse's status is `overLimit`. */
  spouse: Figure;
  dependants: Figure;
  specificRelatives: Figure;
  disability: Figure;
  /** Each relative with their own 扶養控除 or 特定親族特別控除, in the order given. */
  byRelative: (ClassedRelative & {deduction: Figure})[];
};

function describe({age, income}: Member): Text {
  const amount = yen(income.amountYen);
  return age === null
    ? text(`所得は${amount}です。`, `Their income is ${amount}.`)
    : text(`${age}歳で、所得は${amount}です。`, `Aged ${age}, with income of ${amount}.`);
}

function spouseDeduction(
  spouse: Household['spouse'],
  filerIncome: Figure,
  allowances: Allowances,
  rules: IncomeTaxRules,
): Figure {
  if (!spouse) {
    return none(SPOUSE);
  }
  const {status, income} = spouse;
  if (status !== 'spouse' && status !== 'elderlySpouse' && status !== 'overLimit') {
    return none(SPOUSE, STANDINGS[status], [income]);
  }
  const special = status === 'overLimit';
  const amounts = special ? lookUp(allowances.specialSpouse, income.amountYen) : allowances[status];
  const band = lookUp(rules.spouseFilerBands, filerIncome.amountYen);
  const [theirs, yours] = [yen(income.amountYen), yen(filerIncome.amountYen)];
  const limit = yen(rules.familyIncomeLimitYen);
  const how = steps(
    special
      ? text(
          `配偶者の所得${theirs}は${limit}を超えるため、所得が多いほど控除が減り、やがてなくなります。`,
          `Your spouse’s income of ${theirs} is over ${limit}, above which the deduction tapers to nothing.`,
        )
      : text(
          `配偶者の所得${theirs}は、上限の${limit}以下です。`,
          `Your spouse’s income of ${theirs} is within the limit of ${limit}.`,
        ),
    status === 'elderlySpouse' &&
      text('70歳以上の配偶者は控除額が増えます。', 'A spouse aged 70 or over earns more.'),
    band === null
      ? text(
          `あなたの所得${yours}が上限を超えるため、控除はありません。`,
          `Your own income of ${yours} is too high for this deduction.`,
        )
      : text(
          `控除額は、あなたの所得${yours}の区分に応じた金額です。`,
          `The amount is the one set for your own income of ${yours}.`,
        ),
  );
  const amountYen = band === null ? 0 : amounts[band];
  return line(special ? SPECIAL_SPOUSE : SPOUSE, amountYen, how, [income, filerIncome]);
}

function relativeDeduction(relative: ClassedRelative, allowances: Allowances): Figure {
  const {person, status, income} = relative;
  const amounts: Partial<Record<RelativeStatus, number>> = allowances.dependant;
  const amountYen =
    status === 'specificRelative'
      ? lookUp(allowances.specificRelative, income.amountYen)
      : (amounts[status] ?? 0);
  const how = steps(describe(relative), STANDINGS[status]);
  return line(heading(person.name, person.name), amountYen, how, [income]);
}

function disabilityDeduction(filer: Filer, household: Household, allowances: Allowances): Figure {
  const people = [
    {head: YOU, disability: filer.disability},
    ...household.supported.map(({person}) => ({
      head: heading(person.name, person.name),
      disability: person.disability,
    })),
  ];
  const amounts = people.map(
    ({head, disability}) =>
      disability && line(head, allowances.disability[disability], DISABILITIES[disability]),
  );
  return total(DISABILITY, amounts);
}

export function familyDeductions(
  {facts, household, incomes, rules}: Situation,
  allowances: Allowances,
): FamilyDeductions {
  const byRelative = household.relatives.map(relative => ({
    ...relative,
    deduction: relativeDeduction(relative, allowances),
  }));
  const deductionsOf = (specific: boolean) =>
    byRelative
      .filter(({status}) => (status === 'specificRelative') === specific)
      .map(({deduction}) => deduction);
  return {
    spouse: spouseDeduction(household.spouse, incomes.aggregate, allowances, rules),
    dependants: total(DEPENDANTS, deductionsOf(false)),
    specificRelatives: total(SPECIFIC, deductionsOf(true)),
    disability: disabilityDeduction(facts.filer ?? {}, household, allowances),
    byRelative,
  };
}
