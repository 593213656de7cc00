import type {Coverage} from '@choba/core/imports/coverage';
import {monthRanges} from '@choba/core/imports/monthRanges';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useText} from '../../i18n/useText';
import {useProfile} from '../../store/hooks';

/** The months of the open year that an account's statements don't reach. */
export function CoverageNote({coverage}: {coverage: Coverage}): ReactElement | null {
  const {t} = useTranslation('accounts');
  const say = useText();
  const year = useProfile().taxYear;
  const message = (['missingMonths', 'partialMonths'] as const)
    .filter(list => coverage[list].length > 0)
    .map(list => t(list, {year, months: say(monthRanges(coverage[list]))}))
    .join('\n');
  const tone = coverage.missingMonths.length > 0 ? 'caution' : 'link';
  return message ? <Notice tone={tone} icon="calendar-alert" message={message} /> : null;
}
