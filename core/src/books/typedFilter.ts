import {z} from 'zod';
import {text} from '../text';
import {calendarDate, rule, yen} from '../validation';

/** The parts of a `JournalFilter` that the user types, and so can get wrong. */
export const typedFilterSchema = z
  .object({minYen: yen, maxYen: yen, from: calendarDate, to: calendarDate})
  .partial()
  .refine(
    ({minYen = 0, maxYen = Infinity}) => minYen <= maxYen,
    rule(text('下限より大きい金額にしてください', 'This is below the lower amount'), 'maxYen'),
  )
  .refine(
    ({from, to}) => !from || !to || from <= to,
    rule(text('開始日より後の日付にしてください', 'This is before the first date'), 'to'),
  );
