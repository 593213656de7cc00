import {type Text, text} from '../text';
import type {Family} from './family';
import type {FamilyLine} from './particulars';
import type {Step} from './questions/interview';
import type {DetailRow} from './questions/question';

const SPOUSE = text('配偶者控除', 'Spouse deduction');
const DEPENDANT = text('扶養控除', 'Dependant’s deduction');

const EARNED: Partial<Record<FamilyLine['status'], Text>> = {
  spouse: SPOUSE,
  elderlySpouse: SPOUSE,
  overLimit: text('配偶者特別控除', 'Special spouse deduction'),
  specificRelative: text('特定親族特別控除', 'Deduction for a working relative aged 19 to 22'),
};

const OVER_LIMIT = text('所得が上限を超えるため控除なし', 'No deduction: over the income limit');
const FILER_OVER_LIMIT = text(
  'あなたの所得が上限を超えるため控除なし',
  'No deduction: your own income is over the limit',
);

const NOT_EARNED: Partial<Record<FamilyLine['status'], Text>> = {
  spouse: FILER_OVER_LIMIT,
  elderlySpouse: FILER_OVER_LIMIT,
  under16: text('16歳未満のため扶養控除なし', 'No dependant’s deduction under 16'),
  abroadUnqualified: text(
    '国外に住む親族の条件を満たさないため控除なし',
    'No deduction: the conditions for a relative abroad are not met',
  ),
  outsideYear: text('この年分は対象外', 'Does not count for this year'),
  familyWorker: text('事業専従者のため控除なし', 'No deduction: a family worker'),
  claimedByOther: text('ほかの人が控除を受けます', 'Claimed by someone else'),
};

function judged(row: DetailRow, line: FamilyLine | null | undefined): DetailRow {
  if (!line || row.gap) {
    return row;
  }
  const {status, deductionYen} = line;
  return deductionYen > 0
    ? {...row, note: EARNED[status] ?? DEPENDANT, amountYen: deductionYen}
    : {...row, note: NOT_EARNED[status] ?? OVER_LIMIT};
}

/** Each person's row says what they earn, which is known only after the questions are answered. */
export function withFamilyVerdicts(steps: Step[], {spouse, relatives}: Family<FamilyLine>): Step[] {
  return steps.map(step => {
    const {key, detail} = step;
    if (!detail || (key !== 'spouse' && key !== 'dependants')) {
      return step;
    }
    const rows = detail.rows.map((row, n) => judged(row, key === 'spouse' ? spouse : relatives[n]));
    return {...step, detail: {...detail, rows}};
  });
}
