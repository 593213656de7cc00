import type {ApiUser} from '../../test/support/apiUser';

export type SampleFiler = {
  id: string;
  name: string;
  story: string;
  /** Enters the filer's whole year through the ordinary routes. */
  enter(user: ApiUser): Promise<void>;
};

export const SAMPLE_FILERS: readonly SampleFiler[] = [];
