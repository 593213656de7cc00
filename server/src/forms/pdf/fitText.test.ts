import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fitText, LINE_HEIGHT} from './fitText';
import {widthOf} from './font';

test('text that has room keeps its size, and a little too much shrinks before it wraps', () => {
  expect(fitText('株式会社', 100, 30, 10)).toEqual({lines: ['株式会社'], size: 10});
  expect(fitText('株式会社', 32, 30, 10)).toEqual({lines: ['株式会社'], size: 8});
  expect(fitText('株式会社', 20, 30, 10)).toEqual({lines: ['株式', '会社'], size: 10});
});

test('any text fits any box with nothing cut', () => {
  const words = fc.string({
    unit: fc.constantFrom(...'𠮷髙あｱW1, '),
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(
      words,
      fc.integer({min: 4, max: 300}),
      fc.integer({min: 5, max: 60}),
      (text, width, height) => {
        const {lines, size} = fitText(text, width, height, 10);
        expect(lines.join('')).toBe(text);
        expect(Math.max(...lines.map(widthOf)) * size).toBeLessThan(width + 0.001);
        expect(lines.length * size * LINE_HEIGHT).toBeLessThan(height + 0.001);
      },
    ),
  );
});
