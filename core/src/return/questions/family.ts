import type {SlipMark} from '../../records/slip';
import {type Text, text} from '../../text';
import type {Circumstances} from '../circumstances';
import {soFar} from '../facts/factsOf';
import type {Answers, QuestionKey} from '../inputs/answers';
import {diedBy, type FamilyMember, isComplete, MAX_RELATIVES, nameOf} from '../inputs/familyMember';
import {
  type DetailRow,
  type Form,
  FROM_LAST_YEAR,
  FROM_SLIP,
  type Question,
  yesFrom,
} from './question';

const FROM_ENTERED = text('入力した家族の情報から', 'From the family that you entered');

function gapIn(member: FamilyMember, taxYear: number): Text | undefined {
  if (!member.birthDate) {
    return text('生年月日を入力してください', 'Enter the date of birth');
  }
  if (!member.income) {
    return text(`${taxYear}年の収入を確認してください`, `Confirm their income in ${taxYear}`);
  }
  return isComplete(member) ? undefined : text('入力を完了してください', 'Complete their details');
}

function memberRow(member: FamilyMember, form: Form, taxYear: number): DetailRow {
  return {title: nameOf(member), gap: gapIn(member, taxYear), form};
}

function household({taxYear, family, record, last}: Circumstances): Question[] {
  const {spouse, relatives} = family;
  const known = (entered: unknown, first: FamilyMember | null | undefined) => {
    const carried = [last?.spouse, ...(last?.relatives ?? [])].some(each => each?.id === first?.id);
    return yesFrom(entered ? FROM_ENTERED : carried ? FROM_LAST_YEAR : FROM_SLIP, first);
  };
  return [
    {
      key: 'spouse',
      ask: text(
        '生計を共にする配偶者はいますか？',
        'Do you have a spouse who shares your household budget?',
      ),
      help: text(
        `${taxYear}年12月31日の時点で、婚姻届を出している相手です。その年に亡くなった場合も含みます。`,
        `Someone you were legally married to on 31 December ${taxYear}, or who died during that year.`,
      ),
      known: known(record.spouse, spouse),
      detail: {
        rows: spouse ? [memberRow(spouse, {name: 'spouse'}, taxYear)] : [],
        needed: text('配偶者の情報を入力してください', 'Enter your spouse’s details'),
        add: spouse
          ? undefined
          : {label: text('配偶者を追加', 'Add your spouse'), form: {name: 'spouse'}},
      },
    },
    {
      key: 'dependants',
      ask: text(
        '養っている子どもや親族はいますか？',
        'Do you support children or other relatives?',
      ),
      help: text(
        '16歳未満の子、アルバイトをしている学生、仕送りしている親も入れてください。控除の対象かどうかは帳場が判定します。',
        'Include children under 16, students with a job and parents you send money to. Choba works out who earns a deduction.',
      ),
      known: known(record.relatives, relatives[0]),
      detail: {
        rows: relatives.map(each => memberRow(each, {name: 'relative', id: each.id}, taxYear)),
        needed: text('養っている家族を追加してください', 'Add the relatives you support'),
        add:
          relatives.length < MAX_RELATIVES
            ? {label: text('家族を追加', 'Add a relative'), form: {name: 'relative'}}
            : undefined,
      },
    },
  ];
}

/** A tick on a slip, or else last year's yes. */
function standing(year: Circumstances, key: QuestionKey, ...marks: SlipMark[]): Question['known'] {
  const ticked = year.slips.some(slip => marks.some(mark => slip.marks.includes(mark)));
  return yesFrom(FROM_SLIP, ticked) ?? yesFrom(FROM_LAST_YEAR, year.last?.answers[key]);
}

function unmarried(year: Circumstances): Question[] {
  const mayQualify = (earlier: Answers) => {
    const {facts, incomes} = soFar(year, earlier);
    const married = facts.spouse ? !diedBy(facts.spouse, year.taxYear) : earlier.spouse;
    return !married && incomes.aggregate.amountYen <= year.rules.unmarriedIncomeLimitYen;
  };
  // A slip has one tick for the widowed and the divorced alike, so it answers neither question.
  const deliberate = year.slips.some(slip => slip.marks.includes('widow'));
  return [
    {
      key: 'singleParent',
      ask: text('ひとりで子どもを育てていますか？', 'Are you a single parent?'),
      help: text(
        '年末に結婚しておらず、事実婚の相手もいない方です。年末調整で申告していれば、源泉徴収票の「ひとり親」に印があります。',
        'Unmarried at the year’s end, with no de facto partner. If your employer knows, your slip is ticked at ひとり親.',
      ),
      when: earlier =>
        earlier.dependants &&
        mayQualify(earlier) &&
        soFar(year, earlier).household.hasQualifyingChild,
      known: standing(year, 'singleParent', 'singleParent'),
    },
    {
      key: 'mother',
      ask: text('あなたはお子さんの母親ですか？', 'Are you the child’s mother?'),
      help: text(
        '住民税の見込みだけが少し変わります。',
        'It changes only the resident tax estimate, a little.',
      ),
      when: earlier => earlier.singleParent,
      known: standing(year, 'mother'),
      deliberate: true,
    },
    {
      key: 'widow',
      ask: text('夫と死別し、再婚していない女性ですか？', 'Are you a widow who has not remarried?'),
      help: text(
        '夫の生死が分からない場合も含みます。事実婚の相手がいる方は「いいえ」です。',
        'A woman whose husband is missing counts too. Answer no if you have a de facto partner.',
      ),
      when: earlier => !earlier.singleParent && mayQualify(earlier),
      known: standing(year, 'widow'),
      deliberate,
    },
    {
      key: 'husbandMissing',
      ask: text('死別ではなく、生死不明ですか？', 'Is he missing, rather than known to have died?'),
      help: text(
        '申告書に理由として記載します。控除額は同じです。',
        'The return states which. The deduction is the same.',
      ),
      when: earlier => earlier.widow,
    },
    {
      key: 'divorced',
      ask: text(
        '夫と離婚し、再婚していない女性ですか？',
        'Are you a divorced woman who has not remarried?',
      ),
      help: text(
        '親などを養っていれば、寡婦控除を受けられます。事実婚の相手がいる方は「いいえ」です。',
        'Supporting a relative then earns the widow’s deduction. Answer no if you have a de facto partner.',
      ),
      when: earlier =>
        !earlier.singleParent &&
        !earlier.widow &&
        mayQualify(earlier) &&
        soFar(year, earlier).household.relatives.some(relative => relative.supported),
      known: standing(year, 'divorced'),
      deliberate,
    },
  ];
}

function filer(year: Circumstances): Question[] {
  return [
    {
      key: 'disabled',
      ask: text(
        'あなた自身は障害者手帳などをお持ちですか？',
        'Do you yourself hold a disability certificate?',
      ),
      help: text(
        '身体障害者手帳、療育手帳、精神障害者保健福祉手帳や、市区町村の障害者控除対象者認定書です。',
        'A physical, intellectual or mental disability handbook (障害者手帳), or your municipality’s certificate for this deduction.',
      ),
      known: standing(year, 'disabled', 'disability', 'specialDisability'),
    },
    {
      key: 'severelyDisabled',
      ask: text('重度の障害（特別障害者）にあたりますか？', 'Is the disability classed as severe?'),
      help: text(
        '身体障害者手帳の1級・2級、精神障害者保健福祉手帳の1級、療育手帳のAなどです。',
        'Grade 1 or 2 for a physical disability, grade 1 for a mental one, or class A for an intellectual one.',
      ),
      when: earlier => earlier.disabled,
      known: standing(year, 'severelyDisabled', 'specialDisability'),
      deliberate: true,
    },
    {
      key: 'student',
      ask: text('年末の時点で学生でしたか？', 'Were you a student at the year’s end?'),
      help: text(
        '高校、大学、高専や、一定の専門学校・職業訓練校です。学生証や在学証明書で確認できます。',
        'At a school, university or technical college, or on a qualifying vocational course. See your student card.',
      ),
      when: earlier =>
        soFar(year, earlier).incomes.aggregate.amountYen <= year.rules.student.incomeLimitYen,
      known: yesFrom(
        FROM_SLIP,
        year.slips.some(slip => slip.marks.includes('workingStudent')),
      ),
    },
    {
      key: 'vocationalSchool',
      ask: text(
        '専門学校、各種学校、職業訓練校ですか？',
        'Is it a vocational school or training course?',
      ),
      help: text(
        'その場合は、控除の対象になる課程だという証明書を学校からもらってください。',
        'If so, ask the school for its certificate that the course qualifies.',
      ),
      when: earlier => earlier.student,
      deliberate: true,
    },
  ];
}

export function familyQuestions(year: Circumstances): Question[] {
  return [...household(year), ...unmarried(year), ...filer(year)];
}
