import {expect, test} from 'vitest';
import {employee} from '../../../dev/filers/people/employee';
import {enterPapers} from '../../../dev/filers/sampleYear';
import {serverForFile} from '../../../test/support/serverForFile';
import {withSnapshot} from '../sync/write';
import {readMyNumbers} from './myNumbers';

const server = await serverForFile();
const {services} = server;

const HIS = '123456789018';
const HERS = '987654321093';
const SPOUSE = 'employee-spouse';

async function married() {
  const user = await server.signIn();
  await enterPapers(user, employee);
  const record = await user.save('returns', {...employee.taxReturn, id: '2026', taxYear: 2026});
  return {
    user,
    record,
    send: numbers => user.http.post('/returns/2026/my-numbers', {numbers}),
    held: () =>
      withSnapshot(services, user.session.user.id, scope => readMyNumbers(scope, services.secrets)),
  };
}

test('a My Number is stored sealed, and leaves the server only masked', async () => {
  const {user, send, held} = await married();
  expect((await user.http.get('/returns/2026/computed')).data.ready).toBe(false);

  const reply = await send({filer: '１２３４ ５６７８ ９０１８', [SPOUSE]: HERS});
  expect(reply.data.numbers).toEqual({filer: '**** **** 9018', [SPOUSE]: '**** **** 1093'});
  expect(Object.fromEntries(await held())).toEqual({filer: HIS, [SPOUSE]: HERS});

  const paths = ['/my-numbers', '/number-holders', '/returns/2026', '/returns/2026/computed'];
  const replies = await Promise.all(paths.map(path => user.http.get(path)));
  expect(replies.at(-1).data.ready).toBe(true);
  const rows = await services.db.rows("SELECT encode(sealed, 'escape') FROM my_numbers");
  const everything = JSON.stringify([replies.map(({data}) => data), rows, server.logLines]);
  expect(everything).not.toContain(HIS.slice(0, 8));
});

test.each([
  [{filer: '123456789012'}, 'This is not a valid My Number. Compare it with the card'],
  [{filer: '12345678901'}, 'Enter the 12 digits'],
  [{filer: HIS, [SPOUSE]: HIS}, 'The same number is entered for someone else'],
  [{filer: HIS, neighbour: HERS}, 'This person is not on the return'],
])('%j is refused whole', async (numbers, message) => {
  const {send, held} = await married();
  expect(await send(numbers)).toMatchObject({status: 422, data: {message: {en: message}}});
  expect((await held()).size).toBe(0);
});

test('a number goes when its holder is taken off the return, and no other user sees it', async () => {
  const {user, record, send, held} = await married();
  await send({filer: HIS, [SPOUSE]: HERS});
  await user.save('returns', {...record, spouse: null});
  expect([...(await held()).keys()]).toEqual(['filer']);
  expect(await user.list('numberHolders')).toMatchObject([{id: 'filer'}]);

  const stranger = await server.signIn();
  expect((await stranger.http.get('/my-numbers')).data).toEqual({numbers: {}});
  expect((await stranger.http.get('/returns/2026/computed')).status).toBe(404);
});
