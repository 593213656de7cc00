import {randomUUID} from 'node:crypto';
import {expect, type Locator, type Page} from '@playwright/test';
import {codeMailedTo} from '../../support/apiUser';
import type {WebApp} from '../../support/webApp';
import {audit} from './audit';
import {wasToasted} from './toasts';

type Name = string | RegExp;

/** What a user can see and do in one part of the screen, by role and by whole visible name. */
export class Area {
  constructor(readonly root: Locator) {}

  role(role: Parameters<Locator['getByRole']>[0], name?: Name): Locator {
    return this.root.getByRole(role, {name, exact: true});
  }

  /** Screens behind the current one stay in the page, hidden from users and from this. */
  text(words: Name): Locator {
    const inFront = this.root.locator(':not([aria-hidden="true"] *)');
    return this.root.getByText(words, {exact: true}).and(inFront).filter({visible: true});
  }

  /** A titled card, or one figure of a `Stats` row. */
  group(name: Name): Area {
    return new Area(this.role('group', name));
  }

  /** A sheet, a question or a full-screen cover. */
  dialog(name?: Name): Area {
    return new Area(this.root.page().getByRole('dialog', {name, exact: true}));
  }

  async sees(...all: Name[]): Promise<void> {
    for (const words of all) {
      await expect(this.text(words).first()).toBeVisible();
    }
  }

  seesNo(words: Name): Promise<void> {
    return expect(this.text(words)).toHaveCount(0);
  }

  tap(name: Name): Promise<void> {
    return this.role('button', name).click();
  }

  type(label: Name, value: string | number): Promise<void> {
    return this.role('textbox', label).fill(String(value));
  }

  /** In a Yes/No, a segmented control, chips or a choice list. */
  choose(label: Name, option: Name): Promise<void> {
    return new Area(this.role('radiogroup', label)).role('radio', option).click();
  }

  /** In a `SelectField`'s sheet. `search` is for a long list. */
  async select(label: string, option: string, {search = false} = {}): Promise<void> {
    await this.root.getByRole('button', {name: `${label}: `}).click();
    const sheet = this.dialog(label);
    if (search) {
      await sheet.role('textbox').fill(option);
    }
    await sheet.root.getByRole('radio').getByText(option, {exact: true}).click();
    await expect(sheet.root).toHaveCount(0);
  }
}

export class Phone extends Area {
  constructor(
    readonly page: Page,
    private readonly app: WebApp,
  ) {
    super(page.locator('body'));
  }

  override async sees(...all: Name[]): Promise<void> {
    for (const words of all) {
      const seen = async () => (await this.text(words).count()) > 0 || wasToasted(this.page, words);
      await expect.poll(seen, {message: `sees ${words}`, intervals: [20, 50, 100, 250]}).toBe(true);
    }
  }

  /** The second tap lands on whatever has just taken the button's place. */
  async doubleTap(name: Name): Promise<void> {
    await this.role('button', name).evaluate(button => {
      const {x, y, width, height} = button.getBoundingClientRect();
      new MutationObserver((_, observer) => {
        if (!button.isConnected) {
          observer.disconnect();
          (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
        }
      }).observe(document, {subtree: true, childList: true});
    });
    await this.tap(name);
  }

  tab(name: string): Promise<void> {
    return this.role('tab', name).click();
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  /** Taps a button that opens a picker, and picks these files. */
  async pick(
    button: Name,
    ...files: {name: string; mimeType: string; buffer: Buffer}[]
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(files);
  }

  /** Presses a button on the consent page in the in-app browser. */
  consent(button: Name): Promise<void> {
    return this.page.frameLocator('iframe').getByRole('button', {name: button}).click();
  }

  /** From the Sign-in screen, in English. */
  async signIn(email = `${randomUUID()}@example.com`): Promise<void> {
    await this.type('Email address', email);
    await this.tap('Send code');
    await this.sees('Check your email');
    await this.type('Code', codeMailedTo(this.app.mailbox, email));
    await this.tap('Sign in');
  }

  audit(name: string): Promise<void> {
    return audit(this.page, name);
  }
}
