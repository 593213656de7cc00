import {readdirSync, readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {worked} from '../../../../test/support/workedReturn';

const folder = new URL('./examples/', import.meta.url);
const examples = readdirSync(folder).map(file =>
  JSON.parse(readFileSync(new URL(file, folder), 'utf8')),
);

test.each(examples)('$name', example => {
  const result = worked(example.taxYear, example.given);
  const amountAt = path => path.split('.').reduce((value, key) => value[key], result).amountYen;
  const amounts = Object.keys(example.expect).map(path => [path, amountAt(path)]);
  expect(Object.fromEntries(amounts)).toEqual(example.expect);
});
