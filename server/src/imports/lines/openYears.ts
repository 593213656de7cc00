import type {LineReason} from '@choba/core/api/imports';
import {type IsoDate, yearOf} from '@choba/core/dates';
import {isTaxYear} from '@choba/core/taxYears';
import {profileStore} from '../../profiles/profileStore';
import type {Scope} from '../../sync/write';

type YearObstacle = Extract<LineReason, `year${string}`>;

/** Why nothing can be booked on a date, or null if it can. */
export type ObstacleOn = (date: IsoDate) => YearObstacle | null;

export async function loadObstacles(scope: Scope): Promise<ObstacleOn> {
  const profiles = await profileStore.list(scope);
  return date => {
    const year = yearOf(date);
    const profile = profiles.find(({taxYear}) => taxYear === year);
    if (profile) {
      return profile.locked ? 'yearLocked' : null;
    }
    return isTaxYear(year) ? 'yearNotOpen' : 'yearUnsupported';
  };
}
