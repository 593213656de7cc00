import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {run} from './commands/income-tax';

test('a case that is refused or malformed does not stop those after it', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'cases-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  const file = join(folder, 'cases.json');
  const cases = [
    {id: 'a', taxYear: 2023, kind: 'return', inputs: {}},
    {id: 'b', taxYear: 2026, kind: 'depreciation', inputs: {method: 'other', cost: 500_000}},
    {id: 'c', taxYear: 2026, kind: 'residentTax', inputs: {salary: 5_000_000}},
  ];
  await writeFile(file, JSON.stringify(cases));
  const results = [];
  for await (const result of run([file])) {
    results.push(result);
  }
  expect(results).toMatchObject([
    {id: 'a', error: 'Choba covers the tax years 2024 to 2027'},
    {id: 'b', error: expect.any(String)},
    {id: 'c', basicDeduction: 1_040_000, residentTaxable: 3_130_000},
  ]);
});
