import {spawnSync} from 'node:child_process';
import {existsSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {FORM_NAMES, type FormCode, versionOf} from '@choba/core/filing/formVersions';
import {offeredTaxes} from '@choba/core/filing/printouts';
import {groupBy} from '@choba/core/lists';
import {TAX_YEARS, type TaxYear} from '@choba/core/taxYears';
import {filingOf} from '@choba/server/forms/assemble';
import {filingYearOf} from '../../test/support/filingYear';
import {generateYear} from './generate/year';

const [specifications, filers = '80'] = process.argv.slice(2);
if (!specifications) {
  console.error('usage: npm run -s etax -- SCHEMA_FOLDER [FILERS_PER_YEAR]');
  process.exit(2);
}
const folder = mkdtempSync(join(tmpdir(), 'choba-xtx-'));

/** The official schema of the file's procedure, or the stand-in for one that was not published to us. */
function schemaOf(xml: string): string {
  const [, procedure = '', major, minor] = /<(R[A-Z]{2}\d{4}) VR="(\d+)\.(\d)/.exec(xml) ?? [];
  const name = `${procedure}-${major}${minor}`;
  const official = join(
    specifications!,
    'xsd',
    procedure === 'RKO0010' ? 'shotoku' : 'shohi',
    `${name}.xsd`,
  );
  return existsSync(official)
    ? official
    : join(specifications!, 'samples', 'made', `${name}-standin.xsd`);
}

/** A filer whose return is blocked gives no file. */
function writeReturns(seed: number, taxYear: TaxYear): {file: string; xml: string}[] {
  try {
    const year = filingYearOf(generateYear(seed, taxYear));
    return offeredTaxes(year.prepared.profile).flatMap(tax => {
      const {content} = filingOf(year, tax);
      if (!content) {
        return [];
      }
      const file = join(folder, `${taxYear}-seed-${seed}-${tax}.xtx`);
      writeFileSync(file, content.xtx);
      return {file, xml: content.xtx.toString()};
    });
  } catch (cause) {
    throw new Error(`Seed ${seed} of ${taxYear} failed`, {cause});
  }
}

function faultsIn(taxYear: TaxYear): string[] {
  const returns = Array.from({length: Number(filers)}, (_, seed) =>
    writeReturns(seed, taxYear),
  ).flat();
  const untried = (Object.keys(FORM_NAMES) as FormCode[]).filter(
    code => versionOf(code, taxYear) && !returns.some(({xml}) => xml.includes(`<${code} `)),
  );
  const invalid = [...groupBy(returns, ({xml}) => schemaOf(xml))].flatMap(([schema, same]) => {
    const lint = spawnSync(
      'xmllint',
      ['--noout', '--nonet', '--schema', schema, ...same.map(({file}) => file)],
      {encoding: 'utf8'},
    );
    console.log(`${taxYear}: ${same.length} files against ${schema}`);
    return lint.status === 0
      ? []
      : (lint.error?.message ?? lint.stderr.replace(/^.* validates\n/gm, ''));
  });
  return [...invalid, ...untried.map(code => `No generated return of ${taxYear} holds ${code}`)];
}

const faults = TAX_YEARS.filter(taxYear => versionOf('RKO0010', taxYear)).flatMap(faultsIn);
if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exitCode = 1;
} else {
  rmSync(folder, {recursive: true});
}
