import type {TaxYear} from '@choba/core/taxYears';
import {
  amount,
  blank,
  boxNumber,
  caption,
  centred,
  circledNumber,
  label,
  mark,
  spread,
  upright,
  uprightCaption,
} from '../../../pdf/cells';
import {across, boxed, down, heavy, padded, type Share} from '../../../pdf/layout';
import type {Part, Sheet} from '../../../pdf/sheet';
import {circled} from '../../../pdf/wording';
import type {FormSource} from '../../../source';
import type {FirstPage} from '../fillFirstPage';
import {
  fieldCodeOf,
  hasLine,
  isNumbered,
  kanaOf,
  type Line,
  type NumberedLine,
  numberOf,
  SHOWN_AT_ZERO,
  SPANS,
} from '../lines';
import {drawFoot, drawHead, refundAccountPart} from './firstPageHead';
import {coded, placerOn} from './parts';

/** Some lines of the form, and the printed words that stand to their left. */
type Band = {lines: Line[]; words: Part};
type Classes = FirstPage['classes'];
/** A line's circled number, for the formulas in other lines' words. */
type Cite = (line: NumberedLine, offset?: number) => string;

const FRAMED: readonly Line[] = [
  'misc',
  'totalIncome',
  'subtotal',
  'totalDeductions',
  'taxableIncome',
  'computedTax',
  'afterCredits',
  'baseTax',
  'surtax',
  'totalTax',
  'declared',
  'payable',
  'refund',
];

/** One line. Each of `boxes` is a 区分 box at the right of its words. */
function row(line: Line, words: string, ...boxes: [code: string, value?: number][]): Band {
  const name = words ? spread(words, {size: 8.5, pad: boxes.length > 1 ? 1.5 : 3.5}) : blank;
  const classes = boxes.map(([code, value]): Share => [41, coded(code, centred(value))]);
  return {
    lines: [line],
    words: (sheet, area) => across([area.w - 41 * boxes.length, name], ...classes)(sheet, area),
  };
}

function stacked(bands: readonly Band[]): Band {
  return {
    lines: bands.flatMap(band => band.lines),
    words: down(...bands.map((band): Share => [band.lines.length, band.words])),
  };
}

function group(heading: Part, width: number, ...bands: Band[]): Band {
  const {lines, words} = stacked(bands);
  return {lines, words: across([width, heading], [172 - width, words])};
}

function receipts(classes: Classes): Band[] {
  return [
    group(
      upright('事業'),
      29,
      row('businessRevenue', '営業等', ['G09', classes.bookkeeping]),
      row('farmRevenue', '農業', ['G10']),
    ),
    row('rentalRevenue', '不動産', ['G11'], ['G12']),
    row('grossDividends', '配当'),
    row('grossPay', '給与', ['G13', classes.payAdjustment]),
    group(
      upright('雑'),
      29,
      row('grossPension', '公的年金等'),
      row('sideWorkRevenue', '業務', ['G14']),
      row('otherMiscRevenue', 'その他', ['G15', classes.miscSource]),
    ),
    group(upright('総合譲渡', 6), 29, row('shortTermGains', '短期'), row('longTermGains', '長期')),
    row('occasionalGains', '一時'),
  ];
}

const INCOMES: Band[] = [
  group(upright('事業'), 29, row('business', '営業等'), row('farm', '農業')),
  row('rental', '不動産'),
  row('interest', '利子'),
  row('dividends', '配当'),
  row('employment', '給与', ['G16']),
  group(
    upright('雑'),
    29,
    row('pension', '公的年金等'),
    row('sideWork', '業務'),
    row('otherMisc', 'その他'),
    row('misc', '⑦から⑨までの計'),
  ),
  row('occasional', '総合譲渡・一時\n㋘＋{(㋙＋㋚)×1/2}'),
  row('totalIncome', '合計\n(①から⑥までの計＋⑩＋⑪)'),
];

function deductions(classes: Classes, cite: Cite): Band[] {
  return [
    row('socialInsurance', '社会保険料'),
    row('mutualAid', '小規模企業共済等掛金'),
    row('life', '生命保険料'),
    row('earthquake', '地震保険料'),
    row('widowOrSingleParent', '寡婦・ひとり親', ['G17', classes.singleParent]),
    row('studentOrDisabled', '勤労学生、障害者'),
    row('spouse', '配偶者\n(特別)', ['G18', classes.specialSpouse], ['G19', classes.spouseAbroad]),
    row('dependants', '扶養', ['G20', classes.dependantsAbroad]),
    row(
      'specificRelatives',
      '特定親\n族特別',
      ['G108', classes.specificAbroad],
      ['G109', classes.specificCount],
    ),
    row('basic', '基礎'),
    row('subtotal', `⑬から${cite('basic')}までの計`),
    row('casualty', '雑損'),
    row('medical', '医療費', ['G21', classes.selfMedication]),
    row('donation', '寄附金'),
    row('totalDeductions', `合計(${[0, 1, 2, 3].map(n => cite('subtotal', n)).join('＋')})`),
  ];
}

function tax(classes: Classes, cite: Cite, taxYear: TaxYear): Band[] {
  const run = (from: NumberedLine, count: number) =>
    Array.from({length: count}, (_, n) => cite(from, n)).join('-');
  return [
    row('taxableIncome', `課税される所得金額\n(⑫-${cite('totalDeductions')})又は第三表`),
    row('computedTax', `上の${cite('taxableIncome')}に対する税額\n又は第三表の税額`),
    row('dividendCredit', '配当控除'),
    row('otherCredit', '', ['G22']),
    row('housingCredit', '住宅\n控除', ['G23'], ['G24', classes.housingAdjusted]),
    row('donationCredits', '政党等寄附金等特別控除'),
    row('refitCredits', '住宅耐震改修\n特別控除等', ['G25']),
    row('afterCredits', `差引所得税額\n(${run('computedTax', 10)})`),
    row('disasterRelief', '災害減免額'),
    row('beforeFlatCut', `再差引所得税額\n(${run('afterCredits', 2)})`),
    row('flatCut', '令和6年分特別税額\n控除(3万円×人数)', ['人数', classes.flatCutPeople]),
    hasLine(taxYear, 'flatCut')
      ? row('baseTax', `再々差引所得税額(基準所得税額)\n(${run('beforeFlatCut', 2)})`)
      : row('baseTax', `再差引所得税額(基準所得税額)\n(${run('afterCredits', 2)})`),
    row('surtax', `復興特別所得税額\n(${cite('baseTax')}×2.1%)`),
    row('totalTax', `所得税及び復興特別所得税の額\n(${cite('baseTax')}＋${cite('surtax')})`),
    row('foreignTax', '外国税額控除等', ['G26']),
    row('withheld', '源泉徴収税額'),
    row('declared', `申告納税額\n(${run('totalTax', 4)})`),
    row('prepaid', '予定納税額\n(第1期分・第2期分)'),
    group(
      spread(
        `第3期分\nの税額\n(${numberOf(taxYear, 'declared')}－${numberOf(taxYear, 'prepaid')})`,
      ),
      86,
      row('payable', '納める税金'),
      row('refund', '還付される税金'),
    ),
  ];
}

const AMENDMENT = [
  row('beforeAmendment', '修正前の第3期分の税額\n(還付の場合は頭に△を記載)'),
  row('increase', '第3期分の税額の増加額'),
];

const OTHER = [
  row('withoutPension', '公的年金等以外の\n合計所得金額'),
  row('spouseIncome', '配偶者の合計所得金額'),
  row('familyWages', '専従者給与(控除)額の合計額'),
  row('blueDeduction', '青色申告特別控除額'),
  row('miscWithheld', '雑所得・一時所得等の\n源泉徴収税額の合計額'),
  row('unpaidWithheld', '未納付の源泉徴収税額'),
  row('lossesDeducted', '本年分で差し引く繰越損失額'),
  row('averaged', '平均課税対象金額'),
  row('fluctuating', '変動・臨時所得金額', ['G27']),
];

const DEFERRAL = [
  row('dueByDeadline', '申告期限までに納付する金額'),
  row('deferred', '延納届出額'),
];

function numberCell(taxYear: TaxYear, line: Line): Part {
  if (!isNumbered(line)) {
    return boxNumber(kanaOf(line));
  }
  const [first, span] = [numberOf(taxYear, line), SPANS[line]];
  const between = caption(span === 2 ? '・' : '～', {align: 'center', pad: 0});
  return span
    ? boxed(across([3, circledNumber(first)], between, [3, circledNumber(first + span - 1)]))
    : boxNumber(first);
}

export function drawFirstPage(sheet: Sheet, source: FormSource, page: FirstPage): void {
  const {taxYear, taxpayer} = source;
  const {amounts, classes} = page;
  const cite: Cite = (line, offset = 0) => circled(numberOf(taxYear, line) + offset);
  const box = (line: Line) => {
    const yen = amount(amounts[line], {size: 10.5, evenZero: SHOWN_AT_ZERO.includes(line)});
    const cells = across([34, numberCell(taxYear, line)], [189, coded(fieldCodeOf(line), yen)]);
    return FRAMED.includes(line) ? heavy(cells) : cells;
  };
  const section = (title: string, bands: Band[]): Share => {
    const {lines, words} = stacked(
      bands.filter(band => band.lines.every(line => hasLine(taxYear, line))),
    );
    const heading =
      lines.length > 2 ? boxed(padded(0, 6, uprightCaption(title, 10.5))) : upright(title, 6.5);
    return [lines.length, across([34, heading], [171, words], [223, down(...lines.map(box))])];
  };
  const registered = taxpayer.refundAccount?.to === 'registered';
  const place = placerOn(sheet);
  drawHead(place, source, page);
  place(18, 294, 33, 356, uprightCaption('（単位は円）', 5.5));
  place(
    33,
    300,
    463,
    1212,
    down(
      section('収入金額等', receipts(classes)),
      section('所得金額等', INCOMES),
      section('所得から差し引かれる金額', deductions(classes, cite)),
    ),
  );
  place(
    463,
    300,
    890,
    1212,
    down(
      section('税金の計算', tax(classes, cite, taxYear)),
      section('修正申告', AMENDMENT),
      section('その他', OTHER),
      section('延納の\n届出', DEFERRAL),
      [6, refundAccountPart(taxpayer.refundAccount)],
      across(
        [153, label('公金受取口座登録の同意')],
        [68, coded('G96', blank)],
        [137, label('公金受取口座の利用')],
        [69, coded('G97', mark(registered))],
      ),
    ),
  );
  drawFoot(place);
}
