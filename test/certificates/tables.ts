import {strToU8, zipSync} from 'fflate';
import {create} from 'xmlbuilder2';
import {HOLDER, type Visit} from './builders';

type Cell = string | number;

/** The rows of a 医療費集計フォーム. Each bill gives columns B to J. */
export function medicalFormRows(bills: readonly Cell[][]): Cell[][] {
  const head = [
    '医療費集計フォーム',
    '',
    '入力した合計金額|支払った医療費の金額',
    '|左のうち、補填される金額',
    '',
    'No|医療を受けた人|病院・薬局などの名称|医療費の区分||||支払った医療費の金額|左のうち、補填される金額|支払年月日',
    '|||診療・治療|医薬品購入|介護保険サービス|その他の医療費|（半角数字９桁以内）',
    '',
  ];
  return [...head.map(row => row.split('|')), ...[...bills, []].map((bill, n) => [n + 1, ...bill])];
}

/** A small .xlsx of these rows. As in Excel's own, its theme has an `r` that is no cell address. */
export function workbook(rows: readonly Cell[][], firstRow = 1): Buffer {
  const schemas = 'http://schemas.openxmlformats.org';
  const links = `${schemas}/officeDocument/2006/relationships`;
  const main = {'@xmlns': `${schemas}/spreadsheetml/2006/main`, '@xmlns:r': links};
  const part = (content: object) => strToU8(create(content).end());
  const row = rows.map((cells, n) => ({
    '@r': firstRow + n,
    c: cells.map((value, column) => ({
      '@r': `${String.fromCharCode(65 + column)}${firstRow + n}`,
      ...(typeof value === 'number' ? {v: value} : value && {'@t': 'inlineStr', is: {t: value}}),
    })),
  }));
  const link = {'@Id': 'rId1', '@Type': `${links}/worksheet`, '@Target': 'worksheets/sheet1.xml'};
  const sheet = {'@name': 'Sheet1', '@sheetId': 1, '@r:id': 'rId1'};
  return Buffer.from(
    zipSync(
      {
        'xl/workbook.xml': part({workbook: {...main, sheets: {sheet}}}),
        'xl/_rels/workbook.xml.rels': part({Relationships: {Relationship: link}}),
        'xl/theme/theme1.xml': part({theme: {fillToRect: {'@r': 50_000}}}),
        'xl/worksheets/sheet1.xml': part({worksheet: {...main, sheetData: {row}}}),
      },
      {mtime: new Date(2027, 0, 1)},
    ),
  );
}

/** The portal's 医療費通知情報 download. */
export function medicalCsv(visits: readonly Visit[]): string {
  const paid = (yen: number) => `窓口相当負担額（円）,"${yen.toLocaleString('en')}"`;
  return [
    '医療費通知情報',
    `氏名,${HOLDER}`,
    paid(visits.reduce((total, {yen}) => total + yen, 0)),
    '医療費情報明細',
    ...visits.flatMap(({year, month, provider, yen}) => [
      `診療年月,${year}年${month}月`,
      `診療区分,${provider.includes('薬局') ? '調剤' : '医科外来'}`,
      '日数,1',
      `医療機関等名称,${provider}`,
      paid(yen),
    ]),
  ].join('\n');
}
