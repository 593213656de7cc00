import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createApp} from '@choba/server/app';
import type {Services} from '@choba/server/services';
import {startWorker} from '@choba/server/worker';
import express from 'express';
import {listen} from './listen';
import {startTestServer, type TestServer} from './testServer';

export type WebApp = TestServer & {pageUrl: string};

/** Bundles the app for a browser into a new folder. A development bundle keeps React's warnings. */
export async function buildWebApp(mode: 'development' | 'production'): Promise<string> {
  const [{build}, {viteConfig}] = await Promise.all([
    import('vite'),
    import('../../dev/viteConfig'),
  ]);
  const outDir = await mkdtemp(join(tmpdir(), 'choba-web-'));
  const config = viteConfig(mode);
  process.env.NODE_ENV = mode;
  await build({...config, build: {...config.build, outDir, emptyOutDir: true}});
  return outDir;
}

/** A built app in front of a test server and its job worker. */
export async function serveWebApp(
  bundleDir: string,
  overrides?: Partial<Services>,
): Promise<WebApp> {
  const page = await listen();
  const server = await startTestServer({publicUrl: `${page.url}/api`, ...overrides}, Date.now);
  const worker = await startWorker(server.services);
  page.server.on(
    'request',
    express().use('/api', createApp(server.services)).use(express.static(bundleDir)),
  );
  return {
    ...server,
    pageUrl: page.url,
    async close() {
      await Promise.all([page.close(), worker.stop()]);
      await server.close();
    },
  };
}
