import {isoDate} from '@choba/core/dates';
import {caption, entry, label, maskedNumber, spread, uprightCaption} from '../../pdf/cells';
import {across, boxed, down, gap, heavy, layered, type Share} from '../../pdf/layout';
import type {Part, Sheet} from '../../pdf/sheet';
import {eraDateWords} from '../../pdf/wording';
import type {Taxpayer} from '../../taxpayer';

const written = (words: string, size: number) => caption(words, {size, ink: 'entry', pad: 4});

/** Only 第一表 names the tax office and has a box for the My Number. */
export function filerBox(taxpayer: Taxpayer, page: 1 | 2): Part {
  const field = (height: number, name: string, value: Part): Share => [
    height,
    across([52, spread(name)], [223, value]),
  ];
  const office = across(
    caption('令和　　年　　月　　日', {size: 7}),
    caption(taxpayer.office?.name ?? '', {size: 10, ink: 'entry', align: 'right'}),
    [0.45, caption('税務署長殿')],
  );
  const phone = caption(`（電話番号　${taxpayer.phone || '　　　　　　　　'}）`, {
    size: 7,
    align: 'right',
  });
  const name = down(written(taxpayer.kana, 7), [2, written(taxpayer.name, 12)]);
  return heavy(
    down(
      page === 1 && [22, boxed(office)],
      field(38, '納税地', boxed(down([2.6, written(taxpayer.address, 9)], phone))),
      field(28, '屋号', entry(taxpayer.tradeName, {size: 10, pad: 4})),
      page === 1 && field(24, '個人番号', maskedNumber(taxpayer.myNumber)),
      field(36, '(フリガナ)\n氏名', boxed(name)),
    ),
  );
}

function periodBand(taxYear: number): Part {
  const interim = (end: string) => caption(`${end} 令和　　年　　月　　日`, {ink: 'faint'});
  return across(
    [
      140,
      down(
        written(`自　${eraDateWords(isoDate(taxYear, 1, 1))}`, 11),
        written(`至　${eraDateWords(isoDate(taxYear, 12, 31))}`, 11),
      ),
    ],
    [
      190,
      caption('課税期間分の消費税及び地方\n消費税の（　確定　）申告書', {
        size: 12.5,
        align: 'center',
      }),
    ],
    [16, gap],
    [44, caption('中間申告\nの場合の\n対象期間', {size: 7.5})],
    [118, down(interim('自'), interim('至'))],
  );
}

/** What both pages have around their boxes. */
export function drawSurround(sheet: Sheet, taxYear: number, style: string, edge: string): void {
  sheet.place(40, 26, 200, 12, caption(style));
  sheet.place(552, 46, 16, 80, layered(label(''), uprightCaption('個人事業者用', 10)));
  sheet.place(552, 146, 16, 13 * edge.length, uprightCaption(edge, 10));
  sheet.place(40, 204, 508, 52, periodBand(taxYear));
}
