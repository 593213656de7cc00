import {mkdir, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {pdfPath, xtxPath} from '@choba/core/api/forms';
import {offeredPrintouts, offeredTaxes} from '@choba/core/filing/printouts';
import type {ApiUser} from '../../../test/support/apiUser';
import {startTestServer} from '../../../test/support/testServer';
import {SAMPLE_FILERS} from '../../filers/sampleFilers';
import type {Subcommand} from '../../subcommands';

async function download({http}: ApiUser, path: string, file: string): Promise<object> {
  const {status, data} = await http.get<Buffer>(path, {responseType: 'arraybuffer'});
  if (status !== 200) {
    return {file, error: data.toString()};
  }
  await writeFile(file, data);
  return {file, bytes: data.length};
}

/** `filings DIR`: every PDF and .xtx of each sample filer, fetched as the app fetches them. */
export const run: Subcommand = async function* ([folder]) {
  if (!folder) {
    yield {error: 'usage: filings DIR'};
    return;
  }
  await mkdir(folder, {recursive: true});
  const server = await startTestServer();
  try {
    for (const filer of SAMPLE_FILERS) {
      const user = await server.signIn();
      await filer.enter(user);
      const profile = (await user.list('profiles')).at(-1)!;
      const paths = [
        ...offeredTaxes(profile).map(tax => xtxPath(profile.taxYear, tax)),
        ...offeredPrintouts(profile).map(printout => pdfPath(profile.taxYear, printout)),
      ];
      for (const path of paths) {
        yield download(user, path, join(folder, `${filer.id}-${basename(path)}`));
      }
    }
  } finally {
    await server.close();
  }
};
