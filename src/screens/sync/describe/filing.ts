import {longDate} from '@choba/core/dateWords';
import {TAX_NAMES} from '@choba/core/filing/printouts';
import type {Submission} from '@choba/core/records/submission';
import {text} from '@choba/core/text';
import type {Kind} from './kind';

/** A device sends one only after a restore lost it, and that is never a conflict. */
export const submissions: Kind<Submission> = {
  heading: ({tax, filedOn}) => ({
    name: TAX_NAMES[tax],
    kind: text('提出の記録', 'Record of filing'),
    when: filedOn ? longDate(filedOn) : undefined,
  }),
  parts: () => [],
};
