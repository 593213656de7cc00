import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {ROOT} from './shippedFiles';

/** In a process of its own, since Babel reads its configuration once. */
async function compiledEntry(BABEL_ENV, CHOBA_SERVER_URL) {
  const script = "require('@babel/core').transformFileSync('index.js').code";
  const options = {cwd: ROOT, env: {BABEL_ENV, CHOBA_SERVER_URL}};
  return (await promisify(execFile)(process.execPath, ['-p', script], options)).stdout;
}

test.each([undefined, 'http://books.example', 'https://'])(
  'a release build whose server is %s fails',
  async address => {
    await expect(compiledEntry('production', address)).rejects.toThrow(
      'Error: A release build needs CHOBA_SERVER_URL',
    );
  },
);

test('a debug build talks to the development server unless told otherwise', async () => {
  expect(await compiledEntry('development')).toContain('("http://localhost:5173/api")');
});
