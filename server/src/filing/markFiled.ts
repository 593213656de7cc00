import type {MarkFiledRequest} from '@choba/core/api/filing';
import {japanDate, yearOf} from '@choba/core/dates';
import type {Submission} from '@choba/core/records/submission';
import {refuseField} from '@choba/core/refusal';
import {sendsEtaxData} from '@choba/core/submission/precheck';
import {standingOf} from '@choba/core/submission/standing';
import {text} from '@choba/core/text';
import type {Services} from '../services';
import {freeze} from './freeze';
import {withFiling} from './loadFiling';
import {etaxDataOf} from './preview';
import {requireUnblocked, requireUpToDate} from './requirements';
import {settleYear} from './settleYear';

const IMPOSSIBLE_DAY = text(
  '年分の翌年1月1日から今日までの日付にしてください',
  'Enter a day after the end of the tax year, and no later than today',
);
const BEFORE_LAST = text(
  '前回の提出日より前の日付です',
  'This is before the day that you last filed',
);

/** Records a return that the user filed without the gateway, and keeps a frozen copy of it. */
export async function markFiled(
  services: Services,
  userId: string,
  taxYear: number,
  {tax, way, filedOn, replaces}: MarkFiledRequest,
): Promise<Submission> {
  if (yearOf(filedOn) <= taxYear || filedOn > japanDate(services.now())) {
    throw refuseField('filedOn', IMPOSSIBLE_DAY);
  }
  // Worked out as on that day, so that a return posted in time is in time when it is marked later.
  const thatDay = {...services, now: () => new Date(`${filedOn}T12:00:00+09:00`)};
  return withFiling(thatDay, userId, taxYear, async (write, filing) => {
    requireUpToDate(filing, tax, replaces);
    if (filedOn < (standingOf(filing, tax).filed?.filedOn ?? '')) {
      throw refuseField('filedOn', BEFORE_LAST);
    }
    requireUnblocked(filing, tax, way);
    const data = sendsEtaxData(way) ? etaxDataOf(services, filing, tax) : null;
    const attempt = {tax, way, state: 'marked', filedOn, data} as const;
    const submission = await freeze(services, write, filing, attempt);
    await settleYear(services, write, taxYear);
    return submission;
  });
}
