import {groupDigits} from '@choba/core/money';
import {Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';

/** The fullest official format, the medical notice, holds this many. */
export const MAX_ROWS = 2000;

export function limitRows(count: number): void {
  if (count > MAX_ROWS) {
    const most = groupDigits(MAX_ROWS);
    throw new Refusal(
      'tooLarge',
      text(`1つのファイルの明細は${most}件までです`, `A file can hold at most ${most} rows`),
    );
  }
}

export function notACertificate(): Refusal {
  return refuseField(
    'file',
    text(
      'このファイルは取り込めません。証明書のXML、医療費集計フォーム（Excel）、マイナポータルの医療費CSVを選んでください',
      'This file cannot be imported. Choose a certificate’s XML, the medical expense workbook or the portal’s medical CSV',
    ),
  );
}

export function damaged(): Refusal {
  return refuseField(
    'file',
    text(
      'ファイルが壊れています。発行元からもう一度ダウンロードしてください',
      'The file is damaged. Download it again from its issuer',
    ),
  );
}

/** `place` is an XML tag, or a row's number and its heading. */
export function unreadable(place: string | [row: number, heading: string], value: string): Refusal {
  const {ja, en} =
    typeof place === 'string'
      ? text(`項目${place}`, `Field ${place}`)
      : text(`${place[0]}行目の${place[1]}`, `${place[1]} in row ${place[0]}`);
  const shown = fitWords(value, 30);
  return refuseField(
    'file',
    shown
      ? text(`${ja}「${shown}」を読み取れません`, `${en} cannot be read: “${shown}”`)
      : text(`${ja}がありません`, `${en} is missing`),
  );
}
