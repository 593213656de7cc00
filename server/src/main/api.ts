import {once} from 'node:events';
import {createServer} from 'node:http';
import {createApp} from '../app';
import {runProcess} from './runProcess';
import {CannotStart} from './settings';

await runProcess('API', async (services, {HOST, PORT}) => {
  const server = createServer(createApp(services)).listen(PORT, HOST);
  await once(server, 'listening').catch(error => {
    throw new CannotStart(`PORT ${PORT} cannot be used (${error.code})`);
  });
  return () => once(server.close(), 'close');
});
