import type {SlipBox} from '@choba/core/deductions/slipBoxes';
import {groupBy, sortBy} from '@choba/core/lists';
import type {WithholdingSlip} from '@choba/core/records/slip';
import {rightOf} from '../../reading/text/frames';
import {type Area, findLabels, isWithin, partOf, type Print, type Sheet} from '../sheet';
import {amountsWithin, digitsOn} from './figures';
import {type Band, evenlySpaced, findBand, findHeadings, type Heading, strip} from './layout';

type Counts = Partial<WithholdingSlip['dependantCounts']>;
export type Amounts = Partial<Record<SlipBox | 'spouseIncomeYen', number>>;
export type Boxes = {
  amounts: Amounts;
  counts: Counts;
  remarks: Sheet;
  /** The boxes that could not be found, which may not be blank. */
  unseen: (keyof Amounts)[];
};

/** A heading's kanji, its box, and the box of its inner figure (所得税法施行規則 別表第六(一)). */
type Column = readonly [heading: string, box: SlipBox, inner?: SlipBox];

const PAY_BAND: readonly Column[] = [
  ['支払金額', 'grossPayYen', 'unpaidPayYen'],
  ['給与所得控除後金額', 'employmentIncomeYen'],
  ['所得控除額合計額', 'deductionsTotalYen'],
  ['源泉徴収税額', 'withheldTaxYen', 'unpaidTaxYen'],
];

/** The first is there from 2025. */
const INSURANCE_BAND: readonly Column[] = [
  ['特定親族特別控除額', 'specificRelativeDeductionYen'],
  ['社会保険料等金額', 'socialInsuranceYen', 'mutualAidYen'],
  ['生命保険料控除額', 'lifeDeductionYen'],
  ['地震保険料控除額', 'earthquakeDeductionYen'],
  ['住宅借入金等特別控除額', 'housingCreditYen'],
];

/**
 * Boxes to the right of a heading that is set in several lines: one of those lines, and how far
 * below it the box ends. Distances in this file are in widths of the pay box. One character tells
 * 新 from 旧, so those must be read exactly.
 */
const SIDE_BOXES: readonly [heading: Heading, box: keyof Amounts, depth: number][] = [
  [/新生命/g, 'newGeneralYen', 0.26],
  [/旧生命/g, 'oldGeneralYen', 0.26],
  ['介護医', 'careYen', 0.26],
  [/新個人/g, 'newAnnuityYen', 0.26],
  [/旧個人/g, 'oldAnnuityYen', 0.26],
  ['除可能額', 'housingCreditAvailableYen', 0.1],
  ['合計所得', 'spouseIncomeYen', 0.2],
  ['国民年金', 'nationalPensionYen', 0.15],
  ['旧長期', 'oldLongTermYen', 0.15],
  ['基礎控除', 'basicDeductionYen', 0.12],
  ['調整控除額', 'incomeAdjustmentYen', 0.1],
];

/** The first five of those stand in one row. */
const PREMIUM_BOXES = 5;

function bandAmounts(digits: readonly Print[], band: Band, columns: readonly Column[]): Amounts {
  const amounts: Amounts = {};
  columns.forEach(([, box, inner], n) => {
    const [whole, part] = amountsWithin(digits, band.box(n)).sort((a, b) => b - a);
    amounts[box] = whole;
    if (inner) {
      amounts[inner] = part;
    }
  });
  return amounts;
}

function sideAmounts(sheet: Sheet, digits: readonly Print[], top: number, pitch: number) {
  const legible = findHeadings(
    sheet,
    SIDE_BOXES.map(([heading]) => heading),
    strip(top, Infinity),
  );
  const premiums = evenlySpaced(legible.slice(0, PREMIUM_BOXES));
  const frames = [...premiums, ...legible.slice(PREMIUM_BOXES)];
  const amounts: Amounts = {};
  SIDE_BOXES.forEach(([, box, depth], n) => {
    const frame = frames[n];
    if (frame) {
      const [left, y] = [rightOf(frame), frame.y];
      const area = {
        left,
        right: left + 0.75 * pitch,
        top: y - 0.08 * pitch,
        bottom: y + depth * pitch,
      };
      amounts[box] = amountsWithin(digits, area).at(-1);
    }
  });
  const tops = premiums.flatMap(frame => (frame ? frame.y - frame.height : []));
  return {
    amounts,
    unseen: SIDE_BOXES.flatMap(([, box], n) => (frames[n] ? [] : box)),
    premiumsTop: tops.length > 0 ? Math.max(...tops) : top + 0.6 * pitch,
  };
}

/** A count's box, and that of the inner figure to its left. その他 heads two boxes. */
const COUNT_COLUMNS: readonly [heading: RegExp, ...boxes: (keyof Counts)[]][] = [
  [/特定/g, 'specific'],
  [/老人/g, 'elderly', 'elderlyAtHome'],
  [/他/g, 'other'],
  [/特親/g, 'specificRelative'],
  [/未満/g, 'under16'],
  [/特別/g, 'specialDisability', 'specialDisabilityAtHome'],
  [/他/g, 'disability'],
  [/非居住/g, 'abroad'],
];

function headCounts(sheet: Sheet, digits: readonly Print[], area: Area, pitch: number): Counts {
  const headings: {x: number; y: number; boxes: (keyof Counts)[]}[] = [];
  for (const [heading, ...boxes] of COUNT_COLUMNS) {
    const further = {...area, left: (headings.at(-1)?.x ?? area.left) + 0.1 * pitch};
    const frames = findLabels(sheet, heading).map(({frame}) => frame);
    const [frame] = sortBy(
      frames.filter(each => isWithin(each, further)),
      ({x}) => x,
    );
    if (frame) {
      headings.push({...frame, boxes});
    }
  }
  const top = Math.max(...headings.map(({y}) => y)) + 0.05 * pitch;
  // The counts of neighbouring boxes can be read as one number.
  const figures = digits
    .filter(({frame}) => isWithin(frame, {...area, top}))
    .flatMap(run =>
      Array.from(run.text.matchAll(/[1-9]/g), ({index}) => partOf(run, index, index + 1)),
    );
  const nearest = ({frame}: Print) =>
    sortBy(headings, ({x}) => Math.abs(x - frame.x)).find(
      ({x}) => Math.abs(x - frame.x) < 0.3 * pitch,
    );
  const counts: Counts = {};
  for (const [heading, found] of groupBy(
    sortBy(figures, ({frame}) => -frame.x),
    nearest,
  )) {
    heading?.boxes.forEach((box, n) => (counts[box] = Number(found[n]?.text ?? 0)));
  }
  return counts;
}

/** The band between the other two: the spouse's deduction, then the numbers of dependants. */
function familyBoxes(sheet: Sheet, digits: readonly Print[], area: Area, pitch: number) {
  const [heading] = findHeadings(sheet, ['配偶者特別'], area);
  if (!heading) {
    return {counts: {}};
  }
  const box = {
    ...area,
    left: heading.x - 0.4 * pitch,
    right: heading.x + 0.4 * pitch,
    top: heading.y,
  };
  return {
    spouseDeductionYen: amountsWithin(digits, box).at(-1),
    counts: headCounts(sheet, digits, {...area, left: box.right}, pitch),
  };
}

function findBands(sheet: Sheet): {pay: Band; insurance: Band} | null {
  const headingsOf = (columns: readonly Column[]) => columns.map(([heading]) => heading);
  const pay = findBand(sheet, headingsOf(PAY_BAND));
  // The slips for pensions, retirement pay and fees have the pay band's outer headings but no such band.
  const insurance =
    pay && findBand(sheet, headingsOf(INSURANCE_BAND), strip(pay.y, pay.y + 2 * pay.pitch));
  return insurance && {pay, insurance};
}

/** The figures of a 給与所得の源泉徴収票, each by the box that it stands in. Null for another paper. */
export function readBoxes(asRead: Sheet): Boxes | null {
  // Short lines hide a slight tilt, which a row of headings across the page shows.
  const slope = findBands(asRead)?.insurance.slope ?? 0;
  const sheet = asRead.map(row =>
    row.map(({frame, ...print}) => ({...print, frame: {...frame, y: frame.y - slope * frame.x}})),
  );
  const bands = findBands(sheet);
  if (!bands) {
    return null;
  }
  const {pay, insurance} = bands;
  const digits = digitsOn(sheet);
  const between = strip(pay.box(0).bottom, insurance.y - 0.07 * pay.pitch);
  const {counts, spouseDeductionYen} = familyBoxes(sheet, digits, between, pay.pitch);
  const remarksTop = insurance.box(1).bottom;
  const side = sideAmounts(sheet, digits, remarksTop, pay.pitch);
  return {
    amounts: {
      ...bandAmounts(digits, pay, PAY_BAND),
      ...bandAmounts(digits, insurance, INSURANCE_BAND),
      ...side.amounts,
      spouseDeductionYen,
    },
    counts,
    unseen: side.unseen,
    remarks: sheet.map(row =>
      row.filter(({frame}) => isWithin(frame, strip(remarksTop, side.premiumsTop))),
    ),
  };
}
