import {type Language, type Text, text} from '../text';

const MOST_STEPS = 4;

/** The largest first. Japanese counts in ten thousands. */
// prettier-ignore
const UNITS: Record<Language, [yen: number, suffix: string][]> = {
  ja: [[1e8, '億'], [1e4, '万']],
  en: [[1e9, 'B'], [1e6, 'M'], [1e3, 'K']],
};

/** Round amounts at even steps, the highest first, that span zero and all of `amounts`. */
export function ticksFor(amounts: readonly number[]): number[] {
  const lowest = Math.min(0, ...amounts);
  const highest = Math.max(lowest < 0 ? 0 : 1, ...amounts);
  const leastStep = Math.ceil((highest - lowest) / MOST_STEPS);
  const power = 10 ** (String(leastStep).length - 1);
  const step = power * ([1, 2, 5].find(digit => digit * power >= leastStep) ?? 10);
  const top = Math.ceil(highest / step);
  return Array.from({length: top - Math.floor(lowest / step) + 1}, (_, n) => (top - n) * step);
}

/** A round amount in few characters: 150万, 1.5M. */
export function tickLabel(yen: number): Text {
  const shortIn = (language: Language) => {
    const [unit, suffix] = UNITS[language].find(([size]) => size <= Math.abs(yen)) ?? [1, ''];
    return `${yen < 0 ? '−' : ''}${Math.abs(yen) / unit}${suffix}`;
  };
  return text(shortIn('ja'), shortIn('en'));
}
