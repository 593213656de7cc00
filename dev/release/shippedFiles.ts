import {relative, resolve, sep} from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const TOOLING = /^(dev|test|bench)\/|\.test\.tsx?$/;

/**
 * Throws if any of a build's files is tooling, and gives the number that are the project's own.
 * `expected` are files that it must hold, so that an empty or misread list proves nothing.
 */
export function assertNoTooling(files: readonly string[], expected: readonly string[]): number {
  const own = files
    .map(file => relative(ROOT, resolve(ROOT, file)).replaceAll(sep, '/'))
    .filter(file => !file.includes('node_modules/'));
  const faults = [
    ...expected.filter(file => !own.includes(file)).map(file => `${file} is missing`),
    ...own.filter(file => TOOLING.test(file)).map(file => `${file} must not ship`),
  ];
  if (faults.length > 0) {
    throw new Error(faults.join('\n'));
  }
  return own.length;
}
