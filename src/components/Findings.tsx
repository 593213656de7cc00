import type {Finding} from '@choba/core/finding';
import type {ReactElement} from 'react';
import {useText} from '../i18n/useText';
import {useGoTo} from '../navigation/useGoTo';
import {Row} from './Row';
import {Rows} from './Rows';

const LOOKS = {
  blocking: {icon: 'alert-circle', tone: 'bad'},
  warning: {icon: 'alert-outline', tone: 'caution'},
  notice: {icon: 'information-outline', tone: 'link'},
} as const;

/** Findings as rows, each leading to where it is put right. */
export function Findings({findings}: {findings: readonly Finding[]}): ReactElement {
  const say = useText();
  const goTo = useGoTo();
  return (
    <Rows>
      {findings.map(({id, severity, message, fix}) => (
        <Row
          key={id}
          {...LOOKS[severity]}
          title={say(message)}
          onPress={fix && (() => goTo(fix))}
        />
      ))}
    </Rows>
  );
}
