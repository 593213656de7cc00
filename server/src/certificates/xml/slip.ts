import type {Proposals} from '@choba/core/api/certificates';
import {readRemarks} from '@choba/core/deductions/slipRemarks';
import {SLIP_MARKS, type SlipMark, type WithholdingSlip} from '@choba/core/records/slip';
import {text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import {proposeSlip} from '../proposals';
import {codeAt, dateAt, numberAt, requiredYearAt, rowsAt, textAt, yenAt} from './fields';
import type {XmlElement} from './parseXml';

const AMOUNT_BOXES = {
  grossPayYen: 'E00020',
  unpaidPayYen: 'E00010',
  incomeAdjustmentYen: 'K10000',
  withheldTaxYen: 'H00020',
  unpaidTaxYen: 'H00010',
  socialInsuranceYen: 'M00020',
  mutualAidYen: 'M00010',
  nationalPensionYen: 'G10000',
  lifeDeductionYen: 'N00000',
  newGeneralYen: 'Y00000',
  oldGeneralYen: 'Z00000',
  careYen: 'A10000',
  newAnnuityYen: 'B10000',
  oldAnnuityYen: 'S00000',
  earthquakeDeductionYen: 'O00000',
  oldLongTermYen: 'T00000',
  housingCreditYen: 'P00000',
  housingCreditAvailableYen: 'E10020',
  spouseDeductionYen: 'J00000',
};

const COUNT_BOXES = {
  specific: 'K00020',
  elderly: 'K00070',
  elderlyAtHome: 'K00060',
  other: 'K00100',
  specificRelative: 'K00130',
  under16: 'C10000',
  specialDisability: 'L00030',
  specialDisabilityAtHome: 'L00020',
  disability: 'L00040',
  abroad: 'D10000',
};

const MARK_BOXES: Record<SlipMark, string> = {
  secondJob: 'U00020',
  specialDisability: 'U00040',
  disability: 'U00050',
  widow: 'U00070',
  singleParent: 'U00090',
  workingStudent: 'U00100',
};

const LOAN_BOXES = [
  {date: 'E10030', category: 'E10040', balance: 'E10050'},
  {date: 'E10060', category: 'E10070', balance: 'E10080'},
];

const TICKED = 1;
/** 提出区分 of a 法定調書: 1 新規, 2 追加, 3 訂正, 4 無効. */
const VOIDED = 4;

const UNREAD_FORMER_JOB = text(
  '源泉徴収票の摘要に前職の記載がありますが、金額を読み取れませんでした。二重に数えないよう、前職分の金額を入力してください',
  'The slip’s remarks mention a former job, but its pay could not be read. Enter it on the slip so that it is not counted twice',
);

/** The formats share their tags, after a two-letter prefix of their own. */
function withoutPrefix(element: XmlElement): XmlElement {
  const name = element.name.replace(/^[A-Z]{2}/, '');
  return {...element, name, children: element.children.map(withoutPrefix)};
}

function boxes<K extends string>(slip: XmlElement, tags: Record<K, string>): Record<K, number> {
  const entries = Object.entries<string>(tags).map(([field, tag]) => [field, yenAt(slip, tag)]);
  return Object.fromEntries(entries);
}

function familyOf(slip: XmlElement): Pick<WithholdingSlip, 'spouse' | 'dependants'> {
  const named = (group: string) =>
    rowsAt(slip, `${group}10000`)
      .map(row => ({
        name: fitWords(textAt(row, `${group}10020`), 30),
        kana: fitWords(textAt(row, `${group}10010`), 60),
      }))
      .filter(({name, kana}) => name || kana);
  const [spouse] = named('F');
  const hasSpouse = spouse || codeAt(slip, 'I00010') === TICKED || yenAt(slip, 'J00000') > 0;
  const details = {incomeYen: yenAt(slip, 'R00000'), elderly: codeAt(slip, 'I00050') === TICKED};
  return {
    spouse: hasSpouse ? {name: '', kana: '', ...spouse, ...details} : null,
    dependants: [
      ...named('H').map(person => ({...person, under16: false})),
      ...named('I').map(person => ({...person, under16: true})),
    ],
  };
}

function loansOf(slip: XmlElement): WithholdingSlip['housingLoans'] {
  return LOAN_BOXES.map(({date, category, balance}) => {
    const code = codeAt(slip, category);
    return {
      movedInDate: dateAt(slip, date),
      category: code ? String(code).padStart(2, '0') : '',
      balanceYen: yenAt(slip, balance),
    };
  }).filter(loan => loan.movedInDate || loan.balanceYen);
}

function slipOf(slip: XmlElement, specificRelativeBox: string): Partial<Proposals> {
  const amounts = boxes(slip, AMOUNT_BOXES);
  if (amounts.grossPayYen === 0 && amounts.withheldTaxYen === 0) {
    return {};
  }
  // Some payroll programs write 0 in these two boxes where the paper leaves them blank.
  const yearEndAdjusted = yenAt(slip, 'F00000') > 0 || yenAt(slip, 'G00000') > 0;
  const ifAdjusted = (tag: string) => (yearEndAdjusted ? numberAt(slip, tag) : null);
  const remarks = fitWords(textAt(slip, 'Q00010') || textAt(slip, 'Q00000'), 300);
  const proposed = proposeSlip({
    ...amounts,
    ...familyOf(slip),
    ...readRemarks(remarks, amounts.grossPayYen),
    taxYear: requiredYearAt(slip, 'B00000'),
    payer: textAt(slip, 'X00020'),
    payerAddress: fitWords(textAt(slip, 'X00010'), 100),
    payKind: fitWords(textAt(slip, 'D00000'), 10),
    yearEndAdjusted,
    employmentIncomeYen: ifAdjusted('F00000'),
    deductionsTotalYen: ifAdjusted('G00000'),
    basicDeductionYen: ifAdjusted('J10000'),
    specificRelativeDeductionYen: yenAt(slip, specificRelativeBox),
    dependantCounts: boxes(slip, COUNT_BOXES),
    housingLoans: loansOf(slip),
    marks: SLIP_MARKS.filter(mark => codeAt(slip, MARK_BOXES[mark]) === TICKED),
    birthDate: dateAt(slip, 'W00000'),
    remarks,
  });
  const unreadJob = yearEndAdjusted && /前職(?!分?[な無])/.test(remarks) && !proposed.formerJobs[0];
  return {slips: [proposed], notes: unreadJob ? [UNREAD_FORMER_JOB] : []};
}

/** TEG107 to TEG109: 給与所得の源泉徴収票, as the employer hands it over. */
export function readEmployerSlip(root: XmlElement): Partial<Proposals> {
  return slipOf(withoutPrefix(root), 'L10000');
}

/** TEG158 and TEG159: 源泉徴収票情報, the copy that the employer filed. Here L10000 is 提出区分. */
export function readFiledSlip(root: XmlElement): Partial<Proposals> {
  const slip = withoutPrefix(root);
  if (codeAt(slip, 'L10000') !== VOIDED) {
    return slipOf(slip, 'M10000');
  }
  const payer = fitWords(textAt(slip, 'X00020'), 100);
  const note = text(
    `「${payer}」が無効とした源泉徴収票は取り込んでいません。登録済みなら削除してください`,
    `A slip that “${payer}” has voided was left out. If you added it earlier, delete it`,
  );
  return {notes: [note]};
}
