import {expect} from '@playwright/test';
import type {Phone} from './phone';

// Steps for an app in English.

export function seesPdf(phone: Phone, title: string): Promise<void> {
  return expect(phone.role('img', `${title} 1`)).toBeVisible();
}

/** From the Filing screen, through the preview to the card page's button, in three taps. */
export async function sendReturn(
  phone: Phone,
  {title = 'Income tax return', card = 'Sign with the card'} = {},
): Promise<void> {
  await phone.tap(/^Submit/);
  await seesPdf(phone, title);
  await phone.tap('Send with My Number card');
  await phone.consent(card);
}

export async function seesAccepted(phone: Phone): Promise<void> {
  await phone.sees('Your return was accepted');
  await phone.group('Receipt number').sees(/^\d{20}$/);
}

/** Taps a share or save button, and gives the file's name. */
export async function handOver(phone: Phone, button: string): Promise<string> {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return download.suggestedFilename();
}

export function holdsNoTemporaryFile({page}: Phone): Promise<void> {
  const held = () =>
    page.evaluate<string[]>(
      "caches.open('choba-files').then(disk => disk.keys()).then(keys => keys.map(key => key.url))",
    );
  return expect
    .poll(async () => (await held()).filter(url => url.includes('temporary')))
    .toEqual([]);
}

/** Counts taps from now on. The one on each consent page is in a frame of its own, so say how many. */
export async function countTaps({
  page,
}: Phone): Promise<(pages: {consents: number}) => Promise<number>> {
  await page.evaluate("window.taps = 0; addEventListener('pointerdown', () => taps++, true)");
  return async ({consents}) => (await page.evaluate<number>('taps')) + consents;
}
