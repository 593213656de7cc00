import {expect, test} from 'vitest';
import {pickPhone, pickRegistrationNumber} from './identifiers';

const NUMBER = 'T7000012050002';
const pick = (...rows) => pickRegistrationNumber([rows]);

test.each([
  ['登録番号:T7000012050002'],
  ['T7-0000-1205-0002'],
  ['登録番号:17000012050002'],
  ['登録番号 T7OOOO12O5OOO2'],
  ['T70000\t12050002'],
  ['登録番号', '17000012050002'],
])('%s', (...rows) => expect(pick(...rows)).toEqual({value: NUMBER, sure: true}));

test('a barcode that happens to pass the check is not a registration number', () => {
  expect(pick('7000012050002')).toEqual({value: null, sure: true});
});

test('a number that fails its check digit is left blank and in doubt', () => {
  expect(pick('登録番号 T7123456789013')).toEqual({value: null, sure: false});
});

test('a later pass can supply the number', () => {
  expect(pickRegistrationNumber([['T7000012050003'], [NUMBER]])).toEqual({
    value: NUMBER,
    sure: true,
  });
});

test('a zero dropped from a run is put back, and left in doubt', () => {
  expect(pick('T890000000001')).toEqual({value: 'T8900000000001', sure: false});
});

test('the telephone number is neither the fax nor a code', () => {
  const rows = ['端末番号\t0496-560-1182', 'FAX 075-555-0100', 'TEL 075--555-0177'];
  expect(pickPhone(rows)).toBe('0755550177');
});
