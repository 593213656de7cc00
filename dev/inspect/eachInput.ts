import {readFile} from 'node:fs/promises';
import {Refusal} from '@choba/core/refusal';

async function orRefusal(work: () => object | Promise<object>): Promise<object> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal) {
      return {error: error.reason.en};
    }
    throw error;
  }
}

/** One result per file: what `read` made of it, or the refusal that a user would see. */
export async function* eachFile(
  files: string[],
  read: (bytes: Buffer) => object | Promise<object>,
): AsyncIterable<object> {
  for (const file of files) {
    const bytes = await readFile(file);
    yield {file, ...(await orRefusal(() => read(bytes)))};
  }
}

/** One result per case in a JSON array of cases. A malformed case fails alone. */
export async function* eachCase<Case extends {id: string}>(
  file: string,
  solve: (given: Case) => object,
): AsyncIterable<object> {
  const cases: Case[] = JSON.parse(await readFile(file, 'utf8'));
  for (const given of cases) {
    const result = await orRefusal(() => solve(given)).catch(error => ({error: String(error)}));
    yield {id: given.id, ...result};
  }
}
