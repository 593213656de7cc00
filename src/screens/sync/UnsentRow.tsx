import {joined} from '@choba/core/describe/telling';
import type {ReactElement} from 'react';
import {Amount} from '../../components/Amount';
import {Row} from '../../components/Row';
import {syncWords} from '../../i18n/catalogs/sync';
import {fieldWords} from '../../i18n/catalogs/sync/fields';
import {useText} from '../../i18n/useText';
import {useAppSelector} from '../../store/hooks';
import type {Heading} from './describe/kind';
import {kindOf} from './describe/kinds';
import {selectNames, type Unsent} from './unsent';

function useHeading({collection, subject}: Unsent): Heading {
  const names = useAppSelector(selectNames);
  return subject ? kindOf(collection).heading(subject, names) : {kind: fieldWords.someRecord};
}

export function useNameOf(unsent: Unsent): string {
  const {name, kind} = useHeading(unsent);
  return useText()(name ?? kind);
}

/** The record as the user knows it, and what was done to it on this device. */
export function UnsentRow({unsent, onPress}: {unsent: Unsent; onPress?(): void}): ReactElement {
  const say = useText();
  const {name, kind, when, amountYen} = useHeading(unsent);
  return (
    <Row
      strong
      title={say(name ?? kind)}
      subtitle={say(joined([syncWords[`change_${unsent.change}`], name && kind, when]))}
      end={amountYen !== undefined && <Amount yen={amountYen} />}
      onPress={onPress}
    />
  );
}
