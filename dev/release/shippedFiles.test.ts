import {join} from 'node:path';
import {expect, test} from 'vitest';
import {assertNoTooling, ROOT} from './shippedFiles';

test("a library's own test folder is not the project's tooling", () => {
  const files = [join(ROOT, 'index.js'), 'src/native/files.ts', 'node_modules/a/test/a.test.ts'];
  expect(assertNoTooling(files, ['index.js'])).toBe(2);
});

test.each(['dev/main.ts', 'test/standIn/portal.ts', 'bench/main.ts', 'core/src/money.test.ts'])(
  'a build that holds %s is refused',
  file => {
    expect(() => assertNoTooling([join(ROOT, file)], [])).toThrow(`${file} must not ship`);
  },
);

test('a list without the entry point proves nothing', () => {
  expect(() => assertNoTooling([], ['index.js'])).toThrow('index.js is missing');
});
