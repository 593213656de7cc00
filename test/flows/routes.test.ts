import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';

const namesIn = (folder: string, ending: string, pattern: RegExp) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(path => path.endsWith(ending))
    .flatMap(path => [...readFileSync(join(folder, path), 'utf8').matchAll(pattern)])
    .map(([, name]) => name!);

test('some flow audits each route, under a name that begins with its own', () => {
  const routes = namesIn('src/screens', 'routes.ts', /(\w+): \{\s*title:/g).map(route =>
    route.replace(/\B[A-Z]/g, '-$&').toLowerCase(),
  );
  const audits = namesIn('test/flows', '.flow.ts', /\.audit\('([\w-]+)'\)/g);
  expect(routes).toContain('delete-account');
  expect(routes.filter(route => !audits.some(name => `${name}-`.startsWith(`${route}-`)))).toEqual(
    [],
  );
});
