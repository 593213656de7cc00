import type {Services} from '@choba/server/services';
import {afterAll} from 'vitest';
import {startTestServer, type TestServer} from './testServer';

/** `const server = await serverForFile()` at the top of a test file; it closes after the last test. */
export async function serverForFile(overrides?: Partial<Services>): Promise<TestServer> {
  const server = await startTestServer(overrides);
  afterAll(() => server.close());
  return server;
}
