import {patientNames} from '@choba/core/deductions/patients';
import {derive, selectAll, selectProfile} from './selectors';
import type {RootState} from './store';

const selectFilerName = (state: RootState) => selectProfile(state)?.fullName ?? '';

/** The household, as far as any year's slips and bills name it. */
export const selectPatientNames = derive(
  [selectFilerName, selectAll.slips, selectAll.deductionItems],
  (filerName, slips, items) =>
    patientNames(filerName, [
      ...slips.flatMap(({spouse, dependants}) =>
        [spouse, ...dependants].map(person => person?.name ?? ''),
      ),
      ...items.map(item => item.patient),
    ]),
);
