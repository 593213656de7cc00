import {randomUUID} from 'node:crypto';
import {parseDate, yearOf} from '@choba/core/dates';
import type {SlipBox} from '@choba/core/deductions/slipBoxes';
import {checkSlip, showsAdjustment} from '@choba/core/deductions/slipCheck';
import {readRemarks} from '@choba/core/deductions/slipRemarks';
import type {PaperField, PaperReading} from '@choba/core/documents/paperReading';
import {slipSchema, type WithholdingSlip} from '@choba/core/records/slip';
import {text} from '@choba/core/text';
import {check, fitWords} from '@choba/core/validation';
import {tidyName} from '../../reading/parties/names';
import {leftOf, rightOf} from '../../reading/text/frames';
import {rowOf} from '../../reading/text/rows';
import type {TextLayer} from '../../reading/text/textLayer';
import {withKanaLabels} from '../../reading/text/withKanaLabels';
import {isExact, wordingOf} from '../fields';
import {NOTHING_READ, type Origin, UNNAMED} from '../itemReading';
import {notAnEmploymentSlip} from '../refusals';
import {findLabels, type Sheet, sheetOf} from '../sheet';
import {type Amounts, type Boxes, readBoxes} from './readBoxes';

type Wording = Pick<
  WithholdingSlip,
  'id' | 'documentId' | 'taxYear' | 'payer' | 'payerAddress' | 'remarks'
>;

const MAIN_BOXES: readonly SlipBox[] = ['grossPayYen', 'withheldTaxYen', 'socialInsuranceYen'];
/** These reach the return, and no other box bears them out. */
const UNCHECKED_BOXES: readonly SlipBox[] = [
  'unpaidTaxYen',
  'mutualAidYen',
  'nationalPensionYen',
  'oldLongTermYen',
  'housingCreditAvailableYen',
];

const SPOUSE_INCOME_UNREAD = text(
  '「配偶者の合計所得」の欄を読み取れませんでした。記載があれば入力してください',
  'The box for your spouse’s income (配偶者の合計所得) could not be read. Copy it if it is filled in',
);

function printedYear(layer: TextLayer): number | null {
  const [, year] = /(?<!\d)(20\d\d|\d\d?)年分/.exec(wordingOf(layer)) ?? [];
  const date = year && parseDate(`${year.length > 2 ? '' : 'R'}${year}/12/31`);
  return date ? yearOf(date) : null;
}

/** The words to the right of the last such label, which is in the payer's part at the foot. */
async function wordsBeside(layer: TextLayer, sheet: Sheet, label: RegExp): Promise<string> {
  const at = findLabels(sheet, label).at(-1)?.frame;
  const beside = sheet
    .flat()
    .filter(
      ({frame}) => at && leftOf(frame) > rightOf(at) && Math.abs(frame.y - at.y) < 1.3 * at.height,
    )
    .filter(
      ({line, frame}) => frame.width > 2 * frame.height && !/^.?電話|^[\d() -]+$/.test(line.text),
    );
  const [words] = await layer.readKana(beside.slice(0, 1).map(({line}) => line));
  return fitWords(words?.text.replace(/^[^\p{L}\p{N}(]+/u, '') ?? '', 100);
}

async function remarksOf(layer: TextLayer, box: Sheet): Promise<string> {
  const rows = box
    .map(row => rowOf(row.map(({line}) => line)))
    .filter(row => row.text.length > '(摘要)'.length);
  const words = (await withKanaLabels(layer, rows)).map(row => row.text).join(' ');
  // A picture's reading has no spaces, and often a point for a comma.
  const plain = words
    .replace(/^.?摘要.?/, '')
    .replace(/(?<=\d)\.(?=\d{3})/g, ',')
    .replace(/支払金額/g, ' $&')
    .replace(/\s+/g, ' ');
  return fitWords(plain, 300);
}

function slipOf(wording: Wording, {amounts, counts}: Boxes): WithholdingSlip | null {
  const {spouseIncomeYen, grossPayYen = 0, withheldTaxYen = 0} = amounts;
  const adjusted = {
    employmentIncomeYen: amounts.employmentIncomeYen ?? null,
    deductionsTotalYen: amounts.deductionsTotalYen ?? null,
  };
  const slip = check(slipSchema, {
    ...wording,
    ...amounts,
    ...readRemarks(wording.remarks, grossPayYen),
    withheldTaxYen,
    yearEndAdjusted: showsAdjustment(adjusted),
    spouse: amounts.spouseDeductionYen || spouseIncomeYen ? {incomeYen: spouseIncomeYen} : null,
    dependantCounts: counts,
    source: 'upload',
  });
  return slip.ok ? slip.value : null;
}

/** The boxes that the slip's own arithmetic calls into doubt. An adjustment fills both middle ones. */
function doubtsOf(slip: WithholdingSlip): SlipBox[] {
  const middle = ['employmentIncomeYen', 'deductionsTotalYen'] as const;
  return [
    ...checkSlip(slip).flatMap(({box, from}) => [box, ...from]),
    ...middle.flatMap(box =>
      slip.yearEndAdjusted && slip[box] === null ? [box, ...MAIN_BOXES] : [],
    ),
  ];
}

/** Takes each figure of a second reading that makes the slip add up better. */
async function mended(layer: TextLayer, wording: Wording, first: Boxes): Promise<Boxes> {
  const faults = (boxes: Boxes) => {
    const slip = slipOf(wording, boxes);
    return slip ? doubtsOf(slip).length : Infinity;
  };
  if (faults(first) === 0 || isExact(layer)) {
    return first;
  }
  const figured = layer.rows.filter(row => /\d/.test(row.text));
  const fresh = await layer.lookAgain(figured);
  const second =
    readBoxes(sheetOf(layer.rows.map(row => fresh[figured.indexOf(row)] ?? row))) ?? first;
  const changes: Amounts[] = [
    second.amounts,
    ...Object.entries(second.amounts).map(([box, yen]) => ({[box]: yen})),
  ];
  return changes.reduce((best, change) => {
    const tried = {...best, amounts: {...best.amounts, ...change}};
    return faults(tried) < faults(best) ? tried : best;
  }, first);
}

/** Of a picture, whatever no arithmetic vouches for. */
function unprovenIn(slip: WithholdingSlip, {unseen}: Boxes): PaperField[] {
  return [
    ...(slip.yearEndAdjusted ? [] : MAIN_BOXES),
    ...UNCHECKED_BOXES.filter(box => slip[box] || unseen.includes(box)),
    ...(slip.remarks ? (['remarks'] as const) : []),
    ...(slip.formerJobs.length > 0 ? (['formerJobs'] as const) : []),
  ];
}

/** 給与所得の源泉徴収票, read by its boxes and checked by its own arithmetic. */
export async function readSlip(layer: TextLayer, origin: Origin): Promise<PaperReading> {
  const sheet = sheetOf(layer.rows);
  const first = readBoxes(sheet);
  if (!first) {
    throw notAnEmploymentSlip();
  }
  const year = printedYear(layer);
  const payer = tidyName(await wordsBeside(layer, sheet, /名称/g));
  const wording = {
    id: randomUUID(),
    documentId: origin.documentId,
    taxYear: year ?? origin.taxYear,
    payer: payer || UNNAMED,
    payerAddress: await wordsBeside(layer, sheet, /所在地/g),
    remarks: await remarksOf(layer, first.remarks),
  };
  const boxes = await mended(layer, wording, first);
  const slip = slipOf(wording, boxes);
  if (!slip) {
    throw notAnEmploymentSlip();
  }
  const unread = {
    taxYear: !year,
    payer: !payer,
    withheldTaxYen: boxes.amounts.withheldTaxYen === undefined,
  };
  const unsure = new Set<PaperField>([
    ...(['taxYear', 'payer', 'withheldTaxYen'] as const).filter(field => unread[field]),
    ...doubtsOf(slip),
    ...(isExact(layer) ? [] : unprovenIn(slip, boxes)),
  ]);
  const notes =
    slip.spouse && boxes.unseen.includes('spouseIncomeYen') ? [SPOUSE_INCOME_UNREAD] : [];
  return {...NOTHING_READ, slips: [slip], unsure: [...unsure], notes};
}
