import {readdir} from 'node:fs/promises';
import {basename} from 'node:path';

/** What each file in a `commands/` folder exports as `run`. Each result prints as a JSON line. */
export type Subcommand = (args: string[]) => AsyncIterable<object>;

/** Runs the file in `folder` that the first argument names. A result with `error` fails the run. */
export async function runSubcommand(script: string, folder: URL): Promise<void> {
  const [name = '', ...args] = process.argv.slice(2);
  const names = (await readdir(folder)).map(file => basename(file, '.ts'));
  if (!names.includes(name)) {
    console.error(`usage: npm run -s ${script} -- ${names.join('|')} …`);
    process.exit(2);
  }
  const {run}: {run: Subcommand} = await import(new URL(`${name}.ts`, folder).href);
  for await (const result of run(args)) {
    console.log(JSON.stringify(result));
    if ('error' in result) {
      process.exitCode = 1;
    }
  }
}
