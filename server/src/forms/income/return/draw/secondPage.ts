import type {PremiumKind} from '@choba/core/records/deductionItem';
import type {PremiumLine} from '@choba/core/return/particulars';
import {
  amount,
  caption,
  centred,
  entry,
  label,
  spread,
  struck,
  tickBox,
  upright,
} from '../../../pdf/cells';
import {across, boxed, down, padded, type Share, table} from '../../../pdf/layout';
import type {Part, Sheet} from '../../../pdf/sheet';
import {circled, eraDateWords, eraYearWords} from '../../../pdf/wording';
import type {FormSource} from '../../../source';
import type {Taxpayer} from '../../../taxpayer';
import {ROWS, type SecondPage} from '../fillSecondPage';
import {type NumberedLine, numberOf} from '../lines';
import {relativesTable, workersTable} from './familyTables';
import {drawLocalTaxes} from './localTaxes';
import {COPY_STAMP, edgeTitle, narrowCoded, type Placer, placerOn} from './parts';

const PREMIUM_NAMES: [PremiumKind, string][] = [
  ['newGeneral', '新生命保険料'],
  ['oldGeneral', '旧生命保険料'],
  ['newAnnuity', '新個人年金保険料'],
  ['oldAnnuity', '旧個人年金保険料'],
  ['care', '介護医療保険料'],
  ['earthquake', '地震保険料'],
  ['oldLongTerm', '旧長期損害保険料'],
];

function nameBox({address, tradeName, kana, name}: Taxpayer): Part {
  const line = (height: number, heading: string, words: string, size: number): Share => [
    height,
    across(caption(heading, {size: Math.min(size, 7.5), align: 'spread', pad: 6}), [
      5,
      caption(words, {size, ink: 'entry'}),
    ]),
  ];
  return boxed(
    padded(
      8,
      6,
      down(
        line(4, '納税地', address, 9),
        line(3, '屋号', tradeName, 9),
        line(1.4, 'フリガナ', kana, 6.5),
        line(2.6, '氏名', name, 12),
      ),
    ),
  );
}

function premiumsTable({schemes = [], premiums}: SecondPage): Part {
  const line = (name: Part, paid?: PremiumLine) =>
    across([157, name], [121, amount(paid?.paidYen)], [125, amount(paid?.offSlipYen)]);
  const schemeLines = Array.from({length: ROWS.schemes}, (_, n) =>
    line(entry(schemes[n]?.name), schemes[n]),
  );
  return across(
    [
      37,
      down(
        [15, struck],
        [85, upright('⑬社会保険料控除\n⑭小規模企業共済等', 5.5)],
        [122, upright('⑮生命保険料控除', 7.5)],
        [49, upright('⑯地震保\n険料控除', 6)],
      ),
    ],
    [
      403,
      down(
        [
          15,
          across(
            [157, spread('保険料等の種類', {pad: 10})],
            [121, label('支払保険料等の計')],
            [125, label('うち年末調整等以外')],
          ),
        ],
        [85, down(...schemeLines)],
        [171, down(...PREMIUM_NAMES.map(([kind, name]) => line(spread(name), premiums?.[kind])))],
      ),
    ],
  );
}

function aboutFiler({widowCause, singleParent, student, disability}: SecondPage): Part {
  const tick = (on: boolean | undefined) => boxed(tickBox(on));
  const causes = down(
    across(
      [2, tickBox(widowCause === 'died', '死別', 6.5)],
      [3, tickBox(widowCause === 'missing', '生死不明', 6.5)],
    ),
    across(
      [2, tickBox(widowCause === 'divorced', '離婚', 6.5)],
      [3, tickBox(false, '未帰還', 6.5)],
    ),
  );
  return across(
    [
      106,
      down([2, across([2, label('寡婦')], tick(!!widowCause))], [3, boxed(padded(0, 2, causes))]),
    ],
    [36, upright('ひとり親')],
    [35, tick(singleParent)],
    [
      105,
      down(
        [2, across([2, label('勤労学生')], tick(!!student))],
        [3, boxed(padded(5, 0, tickBox(student?.certificate, '年調以外かつ\n専修学校等', 6.5)))],
      ),
    ],
    [36, upright('障害者')],
    [36, tick(disability === 'general')],
    [36, upright('特別\n障害者')],
    [36, tick(disability === 'special')],
  );
}

function casualtyTable({casualty}: SecondPage): Part {
  const line = (first: Part, second: Part, third: Part) =>
    across([141, first], [141, second], [144, third]);
  return down(
    [22, line(label('損害の原因'), label('損害年月日'), label('損害を受けた資産の種類など'))],
    [
      28,
      line(
        entry(casualty?.cause),
        centred(eraDateWords(casualty?.date)),
        entry(casualty?.property),
      ),
    ],
    [
      28,
      line(
        label('損害金額'),
        label('保険金などで補填される金額'),
        label('差引損失額のうち\n災害関連支出の金額', {size: 6.5}),
      ),
    ],
    [
      28,
      line(
        amount(casualty?.lossYen),
        amount(casualty?.reimbursedYen),
        amount(casualty?.disasterSpendingYen),
      ),
    ],
  );
}

function occasionalTable({occasional}: SecondPage): Part {
  return table(
    [
      [1, label('所得の種類'), () => centred('一時')],
      [1, label('収入金額'), row => amount(row.revenueYen)],
      [1, label('必要経費等'), row => amount(row.expensesYen)],
      [1, label('差引金額'), row => amount(row.gainYen)],
    ],
    occasional ? [occasional] : [],
    2,
    0.65,
  );
}

function drawPayers(place: Placer, {payers}: SecondPage, totalName: string): void {
  const widths = [106, 70, 202, 238, 141, 127];
  const line = (...cells: Part[]) => across(...cells.map((cell, n): Share => [widths[n]!, cell]));
  const headings = [
    '所得の種類',
    '種目',
    '給与などの支払者の名称',
    '給与などの支払者の法人番号又は所在地等',
    '収入金額（円）',
    '源泉徴収税額（円）',
  ];
  const rows = Array.from({length: ROWS.payers}, (_, n) => {
    const row = payers.rows[n];
    return line(
      narrowCoded('E', 1 + 3 * n, entry(row?.kind)),
      entry(row?.category),
      narrowCoded('E', 2 + 3 * n, entry(row?.payer)),
      narrowCoded('E', 3 + 3 * n, entry(row?.address)),
      narrowCoded('G', 1 + 2 * n, amount(row?.grossYen)),
      narrowCoded('G', 2 + 2 * n, amount(row?.withheldYen)),
    );
  });
  place(20, 548, 904, 678, down([0.6, line(...headings.map(heading => label(heading)))], ...rows));
  place(
    619,
    678,
    904,
    706,
    across([158, label(totalName)], [127, narrowCoded('G', 9, amount(payers.totalYen))]),
  );
  if (payers.furtherYen > 0) {
    place(398, 678, 619, 706, across([94, label('次葉合計')], [127, amount(payers.furtherYen)]));
  }
}

export function drawSecondPage(
  sheet: Sheet,
  {taxYear, taxpayer}: FormSource,
  page: SecondPage,
  continued: boolean,
): void {
  const place = placerOn(sheet);
  const cite = (line: NumberedLine, offset = 0) => circled(numberOf(taxYear, line) + offset);
  const title = (left: number, bottom: number, words: string) =>
    place(left, bottom - 20, 904, bottom, caption(`○ ${words}`, {size: 9.5}));
  place(
    20,
    32,
    500,
    58,
    caption(
      `${eraYearWords(taxYear)}分の所得税及び復興特別所得税の確定申告書${continued ? '（次葉）' : ''}`,
      {size: 10.5},
    ),
  );
  place(816, 30, 892, 106, COPY_STAMP);
  place(903, 122, 927, 197, edgeTitle('第二表'));
  place(20, 61, 460, 215, nameBox(taxpayer));
  place(20, 222, 460, 496, premiumsTable(page));
  title(478, 127, '本人に関する事項（⑰～⑳）');
  place(478, 127, 904, 190, aboutFiler(page));
  title(478, 215, `雑損控除に関する事項（${cite('casualty')}）`);
  place(478, 215, 904, 321, casualtyTable(page));
  title(478, 347, `寄附金控除に関する事項（${cite('donation')}）`);
  place(
    478,
    347,
    904,
    393,
    across(
      [53, spread('寄附先の\n名称等', {size: 6.5, pad: 2})],
      [210, entry(page.gifts?.to)],
      [54, label('寄附金')],
      [109, amount(page.gifts?.amountYen)],
    ),
  );
  title(478, 418, '総合課税の譲渡所得、一時所得に関する事項（⑪）');
  place(478, 418, 904, 523, occasionalTable(page));
  title(20, 548, '所得の内訳（所得税及び復興特別所得税の源泉徴収税額）');
  drawPayers(place, page, `${cite('withheld')}源泉徴収税額の合計額`);
  place(
    20,
    712,
    904,
    750,
    across([88, spread('特例適用\n条文等', {pad: 11})], [796, entry(page.provisions, {pad: 5})]),
  );
  title(
    20,
    773,
    `配偶者や親族に関する事項（⑳～${cite('basic', -1)}、${cite('housingCredit')}、${cite('refitCredits', 1)}）`,
  );
  place(20, 773, 904, 939, relativesTable(page));
  title(20, 959, `事業専従者に関する事項（${numberOf(taxYear, 'familyWages')}）`);
  place(20, 959, 904, 1038, workersTable(page));
  title(20, 1058, '住民税・事業税に関する事項');
  drawLocalTaxes(place, page);
}
