import {expect, test} from 'vitest';
import {isRegistrationNumber, parseRegistrationNumber} from './registrationNumber';

// The National Tax Agency's own corporate number.
const AGENCY = 'T7000012050002';

test('a number passes only with its own check digit', () => {
  const passing = [...'0123456789'].filter(digit => isRegistrationNumber(`T${digit}000012050002`));
  expect(passing).toEqual(['7']);
});

test.each(['7000012050002', 'T700001205000', 'T70000120500020', 'T7000012050020', ''])(
  '"%s" is not a registration number',
  number => expect(isRegistrationNumber(number)).toBe(false),
);

test.each(['Ｔ７００００１２０５０００２', 't7-0000-1205-0002', ' 7000012050002 '])(
  '"%s" is read as typed',
  typed => expect(parseRegistrationNumber(typed)).toBe(AGENCY),
);

test('a mistyped number is not read', () => {
  expect(parseRegistrationNumber('T7000012050003')).toBeNull();
});
