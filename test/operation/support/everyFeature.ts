import {randomUUID} from 'node:crypto';
import {designer} from '../../../dev/filers/people/designer';
import {enterAnswers, enterPapers, sampleMyNumber} from '../../../dev/filers/sampleYear';
import {answerConsent} from '../../standIn/oauthProvider';
import {accepted, type ApiUser} from '../../support/apiUser';
import {importCsv, link} from '../../support/importing';
import {anEntry} from '../../support/records';
import {send} from '../../support/submitting';
import type {TestServer} from '../../support/testServer';
import {addReceipt} from './documents';

export const MY_NUMBER = sampleMyNumber(0);

/** Some of what the user below has typed or imported, to look for where it must not be. */
export const PRIVATE_FACTS = [
  MY_NUMBER,
  '青木',
  '高円寺',
  'ひだまり文具店',
  '7654321',
  '内緒の買い物',
];

const STATEMENT = '日付,摘要,出金,入金,残高\n2026/2/2,ひだまり文具店,7654321,,297000';

async function importFromPortal(user: ApiUser): Promise<void> {
  const begin = () => accepted(user.http.post('/portal/link', {taxYear: 2026}));
  const answer = await answerConsent((await begin()).url, 'agree');
  const {proposals} = await accepted(user.http.post('/portal/import', {taxYear: 2026, ...answer}));
  await user.save('slips', proposals.slips[0]);
  await user.save('deductionItems', proposals.items[0]);
  // A second consent is left unanswered.
  await begin();
}

/** A user with a row in every table, stored files, and jobs that are waiting. */
export async function userOfEverything(server: TestServer): Promise<ApiUser> {
  const user = await server.signIn();
  await enterPapers(user, designer);
  await enterAnswers(user, designer);
  await send(user);

  const {id: documentId} = await addReceipt(user, {name: '内緒の買い物.png', awaitingReview: true});
  const entry = await user.save('entries', anEntry({documentId}));
  await user.save('entries', {...entry, description: '内緒の買い物'});
  await user.remove('documents', await addReceipt(user));
  await user.save('dismissals', {
    id: randomUUID(),
    kind: 'duplicate',
    entryId: entry.id,
    otherName: 'ひだまり文具店',
    absorbedId: null,
  });
  await link(server.standIn, user, 'all');
  await importCsv(user, STATEMENT, {type: 'bank', newAccountName: 'こもれび銀行'});
  const accounts = {小道具費: {accountId: 'supplies'}};
  const journal =
    '取引No,取引日,借方勘定科目,借方金額(円),貸方勘定科目,貸方金額(円)\n1,2026/03/01,小道具費,1100,現金,1100';
  await importCsv(user, journal, {type: 'journal', accounts});
  await importFromPortal(user);
  return user;
}
