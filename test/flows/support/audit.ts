import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';
import {layoutFaults} from './layoutFaults';

const ANIMATION_MS = 300;
const softly = expect.configure({soft: true});

/** A browser has no font scale, so 240 wide stands for a phone 320 wide with its text a third larger. */
const SMALL_PHONES = [
  {width: 240, largeText: true},
  {width: 320, largeText: false},
];

/** A new size or theme reaches the screen over two renders. */
async function redrawn(page: Page) {
  const idle =
    'new Promise(done => requestAnimationFrame(() => requestIdleCallback(done, {timeout: 2000})))';
  await page.evaluate(`${idle}.then(() => ${idle})`);
}

async function auditLayout(page: Page, name: string) {
  const size = page.viewportSize()!;
  for (const {width, largeText} of SMALL_PHONES) {
    await page.setViewportSize({...size, width});
    await redrawn(page);
    // A list or a sheet may take longer still to measure itself again.
    await softly
      .poll(() => page.evaluate(layoutFaults, {largeText}), `${name} at ${width} wide`)
      .toEqual([]);
  }
  await page.setViewportSize(size);
}

async function auditThemes(page: Page, name: string) {
  if (!(await page.evaluate('window.axe !== undefined'))) {
    await page.evaluate(axe.source);
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await redrawn(page);
    if (process.env.SHOTS_DIR) {
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({path: `${process.env.SHOTS_DIR}/${name}-${colorScheme}.png`});
    }
    const seriousFindings = async () => {
      const violations: axe.Result[] = await page.evaluate(
        "axe.run({resultTypes: ['violations'], iframes: false}).then(result => result.violations)",
      );
      return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .map(({id, nodes}) => `${id}: ${nodes[0]?.html}`);
    };
    // What is fading in or out lacks contrast for a moment.
    await softly
      .poll(seriousFindings, {message: `${name} in the ${colorScheme} theme`, timeout: 60_000})
      .toEqual([]);
  }
}

/** Fails on a small target, cut text or a serious axe finding. With SHOTS_DIR set, saves pictures too. */
export async function audit(page: Page, name: string): Promise<void> {
  await auditLayout(page, name);
  await auditThemes(page, name);
}
