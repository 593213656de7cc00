import {expect, test} from 'vitest';
import {answerConsent} from '../../../test/standIn/oauthProvider';
import {httpClient} from '../../../test/support/apiUser';
import {serverForFile} from '../../../test/support/serverForFile';
import {beginConsent, finishConsent} from './consents';
import {ConsentEnded} from './outsideService';

const server = await serverForFile();
const {services} = server;

async function answered(choice) {
  const {session} = await server.signIn();
  const flow = {service: services.portal, userId: session.user.id, purpose: 'portal'};
  const {url} = await beginConsent(services, flow, {scope: 'certificates'});
  return {flow, result: await answerConsent(url, choice)};
}

test('a state finishes once, for its own user and purpose alone', async () => {
  const {flow, result} = await answered('agree');
  const stranger = (await server.signIn()).session.user.id;
  const finish = changes => finishConsent(services, {...flow, ...changes}, result);
  await expect(finish({userId: stranger})).rejects.toThrow('This consent has expired');
  await expect(finish({purpose: 'link'})).rejects.toThrow('This consent has expired');
  await expect(finish()).resolves.toMatchObject({accessToken: expect.any(String)});
  await expect(finish()).rejects.toThrow('This consent has expired');
});

test('declining is not an error', async () => {
  const {flow, result} = await answered('');
  expect(await finishConsent(services, flow, result)).toBeNull();
});

test('a revoked grant asks for consent again', async () => {
  const {flow, result} = await answered('agree');
  const first = await finishConsent(services, flow, result);
  const {refreshToken} = await services.portal.refresh(first.refreshToken);
  await services.portal.revoke(refreshToken);
  await expect(services.portal.refresh(refreshToken)).rejects.toBeInstanceOf(ConsentEnded);
});

test('the return page keeps its query as text', async () => {
  const params = {state: '"><script>', code: 'c'};
  const {data} = await httpClient(server.url).get('/consent/return', {params});
  expect(data).toContain('href="choba://consent?state=%22%3E%3Cscript%3E&amp;code=c"');
});
