import {expect, test} from 'vitest';
import {readTable} from '../../imports/files/table';
import {readMedicalWorkbook} from './medicalWorkbook';

const HEADINGS =
  '医療を受けた人,病院・薬局などの名称,支払った医療費の金額,左のうち、補填される金額,支払年月日,医療費の区分';

function read(...lines) {
  const rows = readTable(Buffer.from([HEADINGS, ...lines].join('\n')));
  return readMedicalWorkbook(rows[0], rows, 2026).items;
}

test('a ditto mark repeats the cell above', () => {
  const bill = {patient: '花子', payee: '中央病院', paidDate: '2025-03-02', taxYear: 2025};
  const items = read('花子,中央病院,100,,2025/3/2', '〃,〃,200,,〃', '同上,同上,300,,同上');
  expect(items).toMatchObject([bill, bill, bill]);
});

test.each([
  ['26/3/15', '2026-03-15', 2026],
  ['8.3.15', '2026-03-15', 2026],
  ['3月15日', null, 2026],
  ['1月～12月', null, 2026],
  ['2025/1/5～12/20', null, 2025],
])('the date %s', (typed, paidDate, taxYear) => {
  expect(read(`花子,中央病院,100,,${typed}`)).toMatchObject([{paidDate, taxYear}]);
});

test.each(['2025/12/1～2026/1/31', '8/3/26', '春ごろ'])('the date %s is refused', typed => {
  expect(() => read(`花子,中央病院,100,,${typed}`)).toThrow('支払年月日 in row 2');
});

test('a payout on a row of its own comes off its bill', () => {
  const items = read('花子,中央病院,300000,5000,', '花子,港薬局,900,,', '花子,中央病院,0,120000,');
  expect(items.map(item => item.reimbursedYen)).toEqual([125_000, 0]);
});

test.each(['花子,中央病院,,500,', ',,,500,'])('the payout %s fits no one bill', payout => {
  expect(() => read('花子,中央病院,900,,', '花子,中央病院,800,,', payout)).toThrow(
    'which bill the reimbursement in row 4 is for',
  );
});
