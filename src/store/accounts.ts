import {statementAccounts} from '@choba/core/imports/statementAccounts';
import {selectClosedYear} from './books';
import {derive, selectAll, selectChart, selectInYear} from './selectors';

export const selectStatementAccounts = derive(
  [selectChart, selectAll.connections, selectAll.imports, selectInYear.entries, selectClosedYear],
  (chart, connections, imports, entries, {derivedEntries}) =>
    statementAccounts(chart, {connections, imports}, [...derivedEntries, ...entries]),
);
