import type {ApiUser} from '../../test/support/apiUser';
import {designer} from './people/designer';
import {employee} from './people/employee';
import {partTimer} from './people/partTimer';
import {shop} from './people/shop';
import {sideJob} from './people/sideJob';
import {enterAnswers, enterPapers} from './sampleYear';

export type SampleFiler = {
  id: string;
  name: string;
  story: string;
  /** Enters the filer's whole year through the ordinary routes. */
  enter(user: ApiUser): Promise<void>;
};

const YEARS = [designer, shop, sideJob, employee, partTimer];

export const SAMPLE_FILERS: readonly SampleFiler[] = YEARS.map(sample => ({
  id: sample.id,
  name: sample.profile.fullName,
  story: sample.story,
  async enter(user) {
    await enterPapers(user, sample);
    await enterAnswers(user, sample);
  },
}));
