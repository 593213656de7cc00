import {describeRecord} from '@choba/core/deductions/describe';
import {amountOf, type SlipOrItem} from '@choba/core/deductions/topics';
import type {Text} from '@choba/core/text';
import type {ReactElement, ReactNode} from 'react';
import {Amount} from '../../components/Amount';
import type {IconName} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Txt} from '../../components/Txt';
import {useText} from '../../i18n/useText';
import type {Tone} from '../../theme/palette';

type Props = {
  record: SlipOrItem;
  note?: Text | null;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
};

/** A slip or an item: its name, facts and amount, above any note on how it is counted. */
export function RecordLine({record, note, children, ...mark}: Props): ReactElement {
  const say = useText();
  const {name, details} = describeRecord(record);
  return (
    <Row
      {...mark}
      strong
      title={say(name)}
      subtitle={details.map(say).join(' · ')}
      end={<Amount yen={amountOf(record)} />}>
      {note && (
        <Txt kind="caption" tone="caution">
          {say(note)}
        </Txt>
      )}
      {children}
    </Row>
  );
}
