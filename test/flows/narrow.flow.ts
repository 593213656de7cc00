import type {Locator} from '@playwright/test';
import {SAMPLE_FILERS} from '../../dev/filers/sampleFilers';
import {expect, test} from './support/fixtures';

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
