import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

type Props = {
  title: string;
  hint?: string;
  /** Opens it on becoming true, as when an error is inside. */
  wanted?: boolean;
  children: ReactNode;
};

/** A row that opens to show what most people don't need. */
export function Fold({title, hint, wanted = false, children}: Props): ReactElement {
  const [open, setOpen] = useState(wanted);
  const [wasWanted, setWasWanted] = useState(wanted);
  if (wanted !== wasWanted) {
    setWasWanted(wanted);
    setOpen(open || wanted);
  }
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row
          strong
          title={title}
          subtitle={hint}
          end={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        />
      </Touchable>
      {open && <View style={styles.inside}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({inside: {gap: 10, paddingBottom: 15}});
