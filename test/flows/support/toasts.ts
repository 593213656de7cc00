import type {Page} from '@playwright/test';

/** A toast can come and go between two looks from a busy machine, so the page notes each one. */
export async function noteToasts(page: Page): Promise<void> {
  await page.addInitScript(`
    window.toasted = new Set();
    addEventListener('pointerdown', () => toasted.clear(), true);
    new MutationObserver(() => {
      const toast = document.querySelector('[role=status] > *');
      if (toast) toasted.add(toast.textContent);
    }).observe(document, {subtree: true, childList: true, characterData: true});
  `);
}

/** Whether a toast has said this since the last tap. */
export async function wasToasted(page: Page, words: string | RegExp): Promise<boolean> {
  const said = await page.evaluate<string[]>('[...(window.toasted ?? [])]');
  return said.some(each => (typeof words === 'string' ? each === words : words.test(each)));
}
