import {shortMonthName} from '../dateWords';
import {commaList, type Text, text} from '../text';

/** Months in rising order as 1〜3月、7月 or Jan–Mar, Jul. */
export function monthRanges(months: readonly number[]): Text {
  const lasts = months.filter(month => !months.includes(month + 1));
  const ranges = months
    .filter(month => !months.includes(month - 1))
    .map((first, n) => {
      const {ja, en} = shortMonthName(lasts[n] ?? first);
      return first === lasts[n]
        ? text(ja, en)
        : text(`${first}〜${ja}`, `${shortMonthName(first).en}–${en}`);
    });
  return commaList(ranges);
}
