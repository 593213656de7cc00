import {amount, blank, boxNumber, label, struck} from '../../../pdf/cells';
import {across, down, heavy, type Share} from '../../../pdf/layout';
import type {Pdf} from '../../../pdf/pdf';
import type {Part} from '../../../pdf/sheet';
import {eraYearWords} from '../../../pdf/wording';
import type {FormSource} from '../../../source';
import {type Strip, drawSchedule, sectionTitle} from '../../schedules/frame';
import {numberOf} from '../lines';
import type {EarlierLoss, LossPages} from '../lossPages';

/** The box that is `nth` on 第四表, whose numbers run on from those of 第一表. */
type Box = (nth: number) => Part;

const TITLE = '所得税及び復興特別所得税の確定申告書（損失申告用）';

const rowName = (words: string) => label(words, {align: 'left', pad: 6});

function wideRow(words: string, number: Part, yen: Part): Part {
  return across([385, rowName(words)], [20, number], [110, yen]);
}

function incomesStrip(pages: LossPages, box: Box): Strip {
  const line = (name: Part, middle: Part[], number: Part, last: Part) =>
    across([133, name], [252, across(...middle)], [20, number], [110, last]);
  const unused = (name: string, nth: number) =>
    line(rowName(name), [blank, blank, blank, blank], box(nth), blank);
  const {occasionalGainYen, occasionalYen} = pages;
  const rows = [
    line(
      label('所得の種類'),
      ['Ⓐ収入金額', 'Ⓑ必要経費等', 'Ⓒ差引金額', 'Ⓓ特別控除額'].map(name => label(name)),
      blank,
      label('Ⓔ損失額又は所得金額'),
    ),
    wideRow(
      'Ａ 経常所得（申告書第一表の①から⑥までの計＋⑩の合計額）',
      box(1),
      amount(pages.ordinaryYen),
    ),
    ...[
      'Ｂ 譲渡 短期 分離譲渡',
      'Ｂ 譲渡 短期 総合譲渡',
      'Ｂ 譲渡 長期 分離譲渡',
      'Ｂ 譲渡 長期 総合譲渡',
    ].map((name, n) => unused(name, 2 + n)),
    line(
      rowName('Ｂ 一時'),
      [struck, struck, amount(occasionalGainYen), amount(occasionalGainYen - occasionalYen)],
      box(6),
      amount(occasionalYen),
    ),
    ...[
      'Ｃ 山林',
      'Ｄ 退職',
      'Ｅ 一般株式等の譲渡',
      'Ｅ 上場株式等の譲渡',
      'Ｅ 上場株式等の配当等',
      'Ｆ 先物取引',
    ].map((name, n) => unused(name, 7 + n)),
  ];
  return [rows.length * 26, down(...rows)];
}

function offsetStrip(pages: LossPages, box: Box): Strip {
  const line = (name: Part, cells: Part[]) => across([133, name], [382, across(...cells)]);
  const rounds = (name: string, beforeYen = 0, afterYen = 0, lastYen = 0) =>
    line(
      rowName(name),
      [beforeYen, afterYen, afterYen, afterYen, lastYen].map(yen => amount(yen)),
    );
  const rows = [
    line(
      label('所得の種類'),
      ['Ⓐ通算前', 'Ⓑ第1次通算後', 'Ⓒ第2次通算後', 'Ⓓ第3次通算後', 'Ⓔ損失額又は所得金額'].map(name =>
        label(name),
      ),
    ),
    rounds('Ａ 経常所得', pages.ordinaryYen, pages.ordinaryAfterYen, pages.ordinaryAfterYen),
    ...['Ｂ 譲渡 短期 総合譲渡', 'Ｂ 譲渡 長期 分離譲渡', 'Ｂ 譲渡 長期 総合譲渡'].map(name =>
      rounds(name),
    ),
    rounds('Ｂ 一時', pages.occasionalYen, pages.occasionalAfterYen, pages.occasionalHalvedYen),
    rounds('Ｃ 山林'),
    rounds('Ｄ 退職'),
    wideRow('損失額又は所得金額の合計額', box(15), heavy(amount(pages.netYen, {evenZero: true}))),
  ];
  return [rows.length * 26, down(...rows)];
}

function earlierYear({year, broughtYen, usedYen, carriedYen}: EarlierLoss, nth: number): Share {
  const line = (name: string, ...yen: number[]) =>
    across(
      [155, label(name, {align: 'left', pad: 4})],
      [300, across(amount(yen[0]), amount(yen[1]), nth === 0 ? struck : amount(yen[2]))],
    );
  const rows = [
    line('純損失　青色　山林以外の所得の損失', broughtYen, usedYen, carriedYen),
    line('純損失　青色　山林所得の損失'),
    line('純損失　白色　変動所得の損失'),
    line('純損失　白色　被災事業用資産の損失'),
    line('居住用財産に係る通算後譲渡損失の金額'),
    line('雑損失'),
  ];
  const heading = `${'ＡＢＣ'[nth]}\n${eraYearWords(year)}\n（${['3年前', '2年前', '前年'][nth]}）`;
  return [rows.length, across([60, label(heading)], [455, down(...rows)])];
}

function carryStrips(pages: LossPages, box: Box): Strip[] {
  const columns = [
    'Ⓐ前年分までに引き\nきれなかった損失額',
    'Ⓑ本年分で差し引く\n損失額',
    'Ⓒ翌年分以後に繰り越して\n差し引かれる損失額（Ⓐ－Ⓑ）',
  ];
  const headings = across(
    [60, label('年分')],
    [155, label('損失の種類')],
    [300, across(...columns.map(name => label(name)))],
  );
  return [
    sectionTitle('３　翌年以後に繰り越す損失額'),
    [
      72,
      down(
        wideRow('青色申告者の損失の金額', box(16), heavy(amount(pages.blueLossYen))),
        wideRow('居住用財産に係る通算後譲渡損失の金額', box(17), blank),
        wideRow('変動所得の損失額', box(18), blank),
      ),
    ],
    sectionTitle('４　繰越損失を差し引く計算'),
    [410, down([1.5, headings], ...pages.earlier.map(earlierYear))],
    [
      96,
      down(
        wideRow(
          '雑損控除、医療費控除及び寄附金控除の計算で使用する所得金額の合計額',
          box(27),
          amount(pages.totalIncomeYen, {evenZero: true}),
        ),
        wideRow('５　翌年以後に繰り越される本年分の雑損失の金額', box(28), blank),
        wideRow('６　翌年以後に繰り越される株式等に係る譲渡損失の金額', box(29), blank),
        wideRow('７　翌年以後に繰り越される先物取引に係る損失の金額', box(30), blank),
      ),
    ],
  ];
}

export function drawLossPages(pdf: Pdf, source: FormSource, pages: LossPages): void {
  const box: Box = nth => boxNumber(numberOf(source.taxYear, 'deferred') + nth);
  drawSchedule(pdf, source, `${TITLE}第四表（一）`, [
    sectionTitle('１　損失額又は所得金額'),
    incomesStrip(pages, box),
    sectionTitle('２　損益の通算'),
    offsetStrip(pages, box),
  ]);
  drawSchedule(pdf, source, `${TITLE}第四表（二）`, carryStrips(pages, box));
}
