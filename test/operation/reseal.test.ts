import {randomUUID} from 'node:crypto';
import {opensStoredData} from '@choba/server/db/sealedData';
import {createSecrets} from '@choba/server/support/secrets';
import {expect, onTestFinished, test} from 'vitest';
import {serverForFile} from '../support/serverForFile';
import {newDeployment} from './support/deployment';
import {MY_NUMBER, userOfEverything} from './support/everyFeature';

const [OLD, NEW] = [randomUUID(), randomUUID()];
const server = await serverForFile({secrets: createSecrets('token', OLD)});
const {services} = server;

test('the data secret can be changed, with everything readable throughout', async () => {
  const {http, list} = await userOfEverything(server);
  const [[filed], [linked]] = [await list('submissions'), await list('connections')];
  async function opensWith(...dataSecrets) {
    services.secrets = createSecrets('token', ...dataSecrets);
    return [
      (await http.get('/my-numbers')).status === 200,
      String((await http.get(`/submissions/${filed.id}/files/xtx`)).data).includes(MY_NUMBER),
      (await http.post(`/connections/${linked.id}/sync`)).status === 200,
    ];
  }
  expect(await opensWith(NEW, OLD)).toEqual([true, true, true]);

  const operator = await newDeployment();
  onTestFinished(operator.close);
  const settings = {DATABASE_URL: server.databaseUrl, DATA_SECRET: NEW};
  await expect(operator.npmRun(['reseal'], settings)).rejects.toThrow('DATA_SECRET is not the one');
  await operator.npmRun(['reseal'], {...settings, SPARE_DATA_SECRET: OLD});
  expect(await opensWith(NEW)).toEqual([true, true, true]);
  expect(await opensWith(OLD)).toEqual([false, false, false]);

  await services.db.rows('DELETE FROM my_numbers');
  expect(await opensStoredData(services), 'any sealed value gives it away').toBe(false);
});

test('every binary column that holds a user’s data is named as resealing expects', async () => {
  const others = await services.db.rows(
    `SELECT column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND data_type = 'bytea' AND column_name NOT LIKE 'sealed%'`,
  );
  expect(others).toEqual([{column_name: 'id_hash'}]);
});
