/** Noon in Japan, in the filing season for 2026. Tests start here whatever the real date is. */
export const TEST_START = Date.parse('2027-02-20T03:00:00Z');

/** Milliseconds that pass only as they are read, so that a slow machine crosses no deadline. */
export function tickingOnRead(): () => number {
  let ms = 0;
  return () => ms++;
}
