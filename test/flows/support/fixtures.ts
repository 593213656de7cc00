import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
} from '@playwright/test';
import type {ApiUser} from '../../support/apiUser';
import {phoneState} from '../../support/chromium';
import {aProfile} from '../../support/records';
import {serveWebApp, type WebApp} from '../../support/webApp';
import {Phone} from './phone';
import {noteToasts} from './toasts';

type Fixtures = {
  /** A new user with a profile (see `aProfile`), for entering data before the app opens. */
  newFiler(profile?: Parameters<typeof aProfile>[0]): Promise<ApiUser>;
  /** The app on a new device, signed in if a user is given. */
  openPhone(user?: ApiUser, options?: BrowserContextOptions): Promise<Phone>;
};

/** The browser itself reports every refused or failed request this way. */
const NETWORK_NOISE = /^Failed to load resource/;

export const test = base.extend<Fixtures, {app: WebApp}>({
  app: [
    async ({}, provide) => {
      const app = await serveWebApp(process.env.WEB_BUNDLE_DIR!);
      await provide(app);
      await app.close();
    },
    {scope: 'worker'},
  ],

  newFiler: ({app}, provide) =>
    provide(async profile => {
      const user = await app.signIn();
      await user.save('profiles', aProfile(profile));
      return user;
    }),

  async openPhone({app, browser}, provide) {
    const contexts: BrowserContext[] = [];
    const complaints: string[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext({
        storageState: phoneState(app, user?.session),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => complaints.push(error.stack ?? error.message));
      page.on('console', message => {
        if (['warning', 'error'].includes(message.type()) && !NETWORK_NOISE.test(message.text())) {
          complaints.push(message.text());
        }
      });
      await noteToasts(page);
      await page.goto(app.pageUrl);
      // Words are measured in the app's own font, also if the flow goes offline at once.
      await page.evaluate(
        'Promise.all([...document.fonts].map(font => font.load())).then(() => {})',
      );
      return new Phone(page, app);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(complaints, 'console warnings and errors').toEqual([]);
  },
});

export {expect};
