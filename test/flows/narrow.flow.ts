import type {Locator} from '@playwright/test';
import {SAMPLE_FILERS} from '../../dev/filers/sampleFilers';
import {expect, test} from './support/fixtures';
import {layoutFaults} from './support/layoutFaults';

/** A browser has no font scale, so this stands for a phone 320 wide with its text a third larger. */
const CRAMPED = {viewport: {width: 240, height: 640}};
const ONE_LINE = 21;

async function seesOnOneLine(words: Locator) {
  await expect(words).toBeInViewport({ratio: 0.99});
  expect((await words.boundingBox())?.height).toBe(ONE_LINE);
}

test('with little room, a figure’s label and a row of segments stay whole', async ({
  app,
  openPhone,
}) => {
  const user = await app.signIn();
  await SAMPLE_FILERS.find(({id}) => id === 'designer')!.enter(user);
  const phone = await openPhone(user, CRAMPED);
  await phone.text('Income tax refund').scrollIntoViewIfNeeded();
  await seesOnOneLine(phone.text('Income tax refund'));

  await phone.tap('Add entry');
  for (const kind of ['Expense', 'Sale', 'Transfer', 'Private']) {
    await seesOnOneLine(phone.text(kind));
  }
});

test('the audit finds each kind of fault, and none on a screen behind', async ({page}) => {
  await page.setContent(`<body style="font: 20px monospace">
    <div role="button" style="width: 48px; height: 48px">A</div>
    <div role="button" style="width: 48px; height: 47px">B</div>
    <div aria-hidden="true"><div role="button" style="height: 9px">C</div></div>
    <input placeholder="Far too long a hint" style="width: 50px; height: 50px">
    <div style="width: 30px; overflow: hidden; white-space: nowrap">Clipped title</div>
    <div style="width: 30px; overflow: auto; white-space: nowrap">Row that scrolls</div>
    <div style="margin-left: 100vw">Outside</div>
    <div style="width: 50px; overflow-wrap: anywhere">¥1,234,567</div>`);
  expect(await page.evaluate(layoutFaults, {largeText: false})).toEqual([
    'target of 48×47: B',
    'cut placeholder: Far too long a hint',
    'cut off: Clipped title',
    'cut off: Outside',
    'broken word: ¥1,234,567',
  ]);
});
