import {dayOf, monthOf} from '@choba/core/dates';
import {amount, blank, centred, entry, label, mark, spread, upright} from '../../../pdf/cells';
import {across, down, type Share} from '../../../pdf/layout';
import type {Part} from '../../../pdf/sheet';
import type {SecondPage} from '../fillSecondPage';
import {COLLECTION_CODES} from '../secondPageElements';
import {BIRTH_DATE_HEADING, splitHeading} from './familyTables';
import {coded, dateCells, narrowCoded, type Placer} from './parts';

const small = (words: string) => label(words, {size: 6.5, pad: 1});
const unused = (letter: string, ...numbers: number[]) =>
  across(...numbers.map(number => narrowCoded(letter, number, blank)));

/** A column `width` wide, whose heading takes `share` of the height of its box. */
function column(width: number, heading: Part, box: Part, share: number = 1): Share {
  return [width, down([share, heading], box)];
}

function residentTaxTable({residentTax: tax}: SecondPage): Part {
  const box = (width: number, words: string, code: string, yen?: number): Share => [
    width,
    across([width - 120, small(words)], [120, coded(code, amount(yen), 27)]),
  ];
  return across(
    [19, upright('住民税')],
    [
      394,
      down(
        across(
          box(185, '非上場株式の\n少額配当等', 'G29'),
          box(195, '配当割額\n控除額', 'G30', tax?.dividendTaxYen),
        ),
        across(box(185, '非居住者\nの特例', 'G34'), box(195, '株式等譲渡所\n得割額控除額', 'G35')),
      ),
    ],
    [
      110,
      down(
        small('給与、公的年金等以外の所得\nに係る住民税の徴収方法'),
        across(
          small('特別徴収:1\n自分で納付:2'),
          coded('G36', centred(tax?.collection && COLLECTION_CODES[tax.collection]), 27),
        ),
      ),
    ],
    [
      400,
      down(
        across(
          box(205, '都道府県、市区町村\nへの寄附\n(特例控除対象)', 'G32', tax?.hometownYen),
          box(185, '都道府県\n条例指定寄附', 'G33', tax?.prefectureYen),
        ),
        across(
          box(205, '共同募金、日赤\nその他の寄附', 'G37', tax?.communityChestYen),
          box(185, '市区町村\n条例指定寄附', 'G38', tax?.municipalityYen),
        ),
      ),
    ],
  );
}

const RETIRED_RELATIVE = across(
  column(158, small('退職所得のある配偶者・親族の氏名'), unused('E', 26), 0.35),
  column(193, spread('個人番号', {size: 6.5, pad: 20}), unused('G', 39), 0.35),
  column(63, small('続柄'), unused('E', 27), 0.35),
  column(167, BIRTH_DATE_HEADING, narrowCoded('N', 8, dateCells(null)), 1.08),
  column(122, small('退職所得を除く所得金額'), unused('G', 40), 0.35),
  column(72, splitHeading('障害者', '障', '特障'), unused('G', 41, 42), 1.08),
  column(36, splitHeading('その他', '調整'), unused('G', 43), 1.08),
  column(73, splitHeading('寡婦・ひとり親', '寡婦', 'ひとり親'), unused('G', 44, 45), 1.08),
);

function businessTaxTable({openedOrClosed: change}: SecondPage): Part {
  const day = across(
    centred(change && monthOf(change.date)),
    centred(change && dayOf(change.date)),
  );
  return across(
    [19, upright('事業税')],
    column(175, splitHeading('非課税所得など', '番号', '所得金額'), unused('G', 46, 47), 1.3),
    column(140, small('損益通算の特例適用\n前の不動産所得'), unused('G', 48), 1.3),
    column(
      177,
      small('前年中の開（廃）業'),
      across(
        [44, small('開始:1\n廃止:2')],
        [45, narrowCoded('G', 49, centred(change?.code))],
        [
          88,
          down([0.6, coded('', across(small('月'), small('日')), 19)], narrowCoded('U', 1, day)),
        ],
      ),
      0.4,
    ),
    column(157, small('不動産所得から差し引いた\n青色申告特別控除額'), unused('G', 50), 1.3),
    column(162, small('事業用資産の\n譲渡損失など'), unused('G', 51), 1.3),
    column(54, small('他都道府県\nの事務所等'), unused('G', 52), 1.3),
  );
}

function livingApart({apart}: SecondPage): Part {
  return across(
    column(
      546,
      spread('上記の配偶者・親族・事業専従者のうち別居の者の氏名・住所', {size: 6.5, pad: 18}),
      across(
        column(204, small('氏名'), narrowCoded('E', 28, entry(apart?.name)), 0.5),
        column(298, small('住所'), narrowCoded('E', 29, entry(apart?.address)), 0.5),
        column(44, small('国外'), narrowCoded('G', 53, mark(apart?.abroad)), 0.5),
      ),
      0.35,
    ),
    column(
      338,
      spread('所得税で控除対象配偶者などとした専従者', {size: 6.5, pad: 18}),
      across(
        column(184, small('氏名'), unused('E', 30), 0.5),
        column(154, small('給与（円）'), unused('G', 54), 0.5),
      ),
      0.35,
    ),
  );
}

/** 住民税・事業税に関する事項 */
export function drawLocalTaxes(place: Placer, page: SecondPage): void {
  place(20, 1058, 904, 1116, residentTaxTable(page));
  place(20, 1116, 904, 1173, RETIRED_RELATIVE);
  place(20, 1179, 904, 1233, businessTaxTable(page));
  place(20, 1240, 904, 1291, livingApart(page));
}
