import {COLLECTION_NAMES} from '@choba/core/api/collections';
import {USERS_LINES} from '../../imports/lines/lineTable';
import {readHistory} from '../../journal/history';
import {recordsAfter} from '../../sync/changes';
import type {Scope} from '../../sync/write';
import type {AddFile} from './writeZip';

/** Heads every JSON file. The version rises when a field is removed or changes its meaning. */
export const FORMAT = {format: 'choba-export', formatVersion: 1};

const PAGE_SIZE = 500;

/** The rows that follow `last`, or the first ones. An empty page is the end. */
type PageAfter<Row> = (last?: Row) => Promise<readonly Row[]>;

/** `{format, formatVersion, records}`, a record to a line and a page to a piece. */
async function* listJson<Row>(pageAfter: PageAfter<Row>): AsyncIterable<string> {
  const end = ']}';
  yield JSON.stringify({...FORMAT, records: []}).slice(0, -end.length);
  let separator = '\n';
  for (let page = await pageAfter(); page.length > 0; page = await pageAfter(page.at(-1))) {
    yield separator + page.map(row => JSON.stringify(row)).join(',\n');
    separator = ',\n';
  }
  yield `\n${end}\n`;
}

export async function addJsonFiles(add: AddFile, scope: Scope): Promise<void> {
  const {sql, userId} = scope;
  const addList = <Row>(name: string, pageAfter: PageAfter<Row>) =>
    add(`records/${name}.json`, listJson(pageAfter));

  for (const collection of COLLECTION_NAMES) {
    await addList<{id: string}>(collection, last =>
      recordsAfter(scope, collection, last?.id ?? '', PAGE_SIZE),
    );
  }
  await addList<{number: number}>(
    'entryHistory',
    async last => (await readHistory(scope, {before: last?.number, limit: PAGE_SIZE})).changes,
  );
  await addList<{id: string}>('importedLines', last =>
    sql.rows(`${USERS_LINES} AND id > $2 ORDER BY id LIMIT $3`, [
      userId,
      last?.id ?? '',
      PAGE_SIZE,
    ]),
  );
}
