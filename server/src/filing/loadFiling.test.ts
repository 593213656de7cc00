import {expect, test} from 'vitest';
import {anEntry} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';
import {sampleFiler} from '../../../test/support/submitting';
import {withFiling} from './loadFiling';

const server = await serverForFile();

test('a change made between reading the year and taking the lock is seen under the lock', async () => {
  const user = await sampleFiler(server, 'side-job');
  const {db} = server.services;
  const transaction = async work => {
    await user.save('entries', anEntry({status: 'toReview'}));
    return db.transaction(work);
  };
  const findings = await withFiling(
    {...server.services, db: {...db, transaction}},
    user.session.user.id,
    2026,
    async (_, {prepared}) => prepared.findings,
  );
  expect(findings.map(({id}) => id)).toContain('toReview');
});
