import {describe, expect, test} from 'vitest';
import {importCsv} from '../../../test/support/importing';
import {aProfile} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();

/** Imports each list of `day,payee,yen,status` as one file, and gives the entries and the last tally. */
async function afterFiles(...files) {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  let tally;
  for (const rows of files) {
    const csv = ['利用日,利用店名,利用金額,確定情報', ...rows.map(row => `2026/${row}`)].join('\n');
    ({tally} = await importCsv(user, csv, {type: 'card', newAccountName: 'なぎさカード'}));
  }
  const entries = (await user.list('entries')).map(
    ({date, description, lines}) =>
      `${date.slice(5).replace('-', '/')},${description},${lines[0].amountYen}`,
  );
  return {entries: entries.sort(), tally};
}

const BEFORE = '03/10,MINATO OIL,5000';
const CHANGES = [
  ['wording', '03/10,港石油 青葉店,5000'],
  ['date', '03/13,MINATO OIL,5000'],
  ['amount', '03/10,MINATO OIL,3210'],
  ['wording and date', '03/12,港石油,5000'],
  ['wording, date and amount', '03/12,MINATO OIL TOKYO,5080'],
];
const [FIRST, LAST] = ['03/02,青葉書店,1200', '03/25,若葉屋,800'];

describe.each([
  ['marked 未確定', [`${BEFORE},未確定`]],
  ['not marked, in an earlier download of the statement', [FIRST, BEFORE]],
])('a purchase that is %s', (_, early) => {
  test.each(CHANGES)('is booked once when its %s changes', async (__, after) => {
    const late = [FIRST, after, LAST];
    expect(await afterFiles(early, late)).toMatchObject({entries: late, tally: {changed: 1}});
    expect((await afterFiles(early, late, early, late)).entries).toEqual(late);
  });

  test.each(CHANGES.slice(0, 3))('keeps its settled %s if that came first', async (__, after) => {
    const [alsoEarly, late] = ['03/15,港売店,150', [FIRST, after, '03/15,港売店,150', LAST]];
    expect(await afterFiles(late, [...early, alsoEarly])).toMatchObject({
      entries: late,
      tally: {added: 0, changed: 0},
    });
  });
});

test.each([
  ['the next bill has another purchase on that day', ['03/30,港売店,500'], ['03/30,港売店,480']],
  ['the same fare is next pending', ['03/30,港鉄道,200'], ['04/01,港鉄道,200,未確定']],
  ['two pending fares follow each other', ['03/30,港鉄道,200,未確定'], ['04/01,港鉄道,200,未確定']],
  [
    'a later file has the amount at another shop',
    ['03/30,港売店,500,未確定'],
    ['04/01,若葉屋,500'],
  ],
])('two purchases stay two where %s', async (_, one, other) => {
  expect((await afterFiles(one, other)).entries).toHaveLength(2);
});
