import {expect, test} from 'vitest';
import {TAX_OFFICES, taxOfficesNear} from './taxOffices';

test.each([
  ['東京都杉並区荻窪9-6-7', ['杉並', '荻窪']],
  ['杉並区荻窪9-6-7', ['杉並', '荻窪']],
  ['大阪府大阪市北区梅田1-1', ['北']],
  ['京都府宇治市宇治1', ['宇治']],
])('for %s the list begins with %j', (address, names) => {
  const first = taxOfficesNear(address).slice(0, names.length);
  expect(first.map(office => office.name)).toEqual(names);
});

test('a namesake in another prefecture does not come first, and no office is left out', () => {
  const offices = taxOfficesNear('広島県府中市府川町1');
  expect(offices.slice(0, 16).every(office => office.prefecture.en === 'Hiroshima')).toBe(true);
  expect(offices[0].code).toBe('08127');
  expect(new Set(offices)).toEqual(new Set(TAX_OFFICES));
});
