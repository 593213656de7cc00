import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {Session} from '@choba/core/api/auth';
import type {BrowserContextOptions, LaunchOptions} from '@playwright/test';
import type {WebApp} from './webApp';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_SIZE = {width: 390, height: 844};

export function chromiumOptions(): LaunchOptions {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
  const executablePath = process.env.CHROMIUM_PATH ?? onPath;
  if (!executablePath) {
    throw new Error('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
  }
  return {executablePath};
}

/** A phone whose clock agrees with the server's and, given a session, that is signed in. */
export function phoneState(app: WebApp, session?: Session): BrowserContextOptions['storageState'] {
  const localStorage = [
    {name: 'clockOffsetMs', value: String(app.services.now().getTime() - Date.now())},
  ];
  if (session) {
    localStorage.push({
      name: 'keychain',
      value: JSON.stringify({...session, serverUrl: app.services.publicUrl}),
    });
  }
  return {cookies: [], origins: [{origin: app.pageUrl, localStorage}]};
}
