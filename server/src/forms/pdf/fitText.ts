import {widthOf} from './font';

export const LINE_HEIGHT = 1.15;
/** A line is shrunk this far before it is wrapped instead. */
const SHRINK_LIMIT = 0.75;
const SHRINK_STEP = 0.92;

export function wrap(line: string, ems: number): string[] {
  if (widthOf(line) <= ems) {
    return [line];
  }
  const lines = [''];
  let used = 0;
  for (const character of line) {
    const width = widthOf(character);
    if (used > 0 && used + width > ems) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += character;
    used += width;
  }
  return lines;
}

/** The lines, and the largest size up to `size`, at which all of `words` fits. Nothing is cut. */
export function fitText(
  words: string,
  width: number,
  height: number,
  size: number,
): {lines: string[]; size: number} {
  if (!words.includes('\n') && widthOf(words) * size <= width && size * LINE_HEIGHT <= height) {
    return {lines: [words], size};
  }
  const given = words.split('\n');
  const tallest = Math.min(size, height / (given.length * LINE_HEIGHT));
  const unwrapped = Math.min(tallest, width / Math.max(...given.map(widthOf)));
  if (unwrapped < tallest * SHRINK_LIMIT) {
    for (let tried = tallest; tried > unwrapped; tried *= SHRINK_STEP) {
      const lines = given.flatMap(line => wrap(line, width / tried));
      if (lines.length * tried * LINE_HEIGHT <= height && tried <= width) {
        return {lines, size: tried};
      }
    }
  }
  return {lines: given, size: unwrapped};
}
