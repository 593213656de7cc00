import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Failure} from '../../components/Failure';
import {IconButton} from '../../components/IconButton';
import {Txt} from '../../components/Txt';
import {useAction} from '../../hooks/useAction';
import type {Unsent} from './unsent';
import {UnsentRow, useNameOf} from './UnsentRow';
import {useDiscard} from './useDiscard';
import {useOpenForm} from './useOpenForm';

export function WaitingCard({unsent}: {unsent: Unsent}): ReactElement {
  const {t} = useTranslation('sync');
  const name = useNameOf(unsent);
  const openForm = useOpenForm(unsent);
  const open = useAction(async () => openForm?.());
  const discard = useDiscard(unsent);
  return (
    <Card>
      <View style={styles.line}>
        <View style={styles.record}>
          <UnsentRow unsent={unsent} onPress={openForm ? open.run : undefined} />
        </View>
        <IconButton
          icon="close"
          tone="muted"
          label={t('discardNamed', {name})}
          onPress={() => discard.run()}
        />
      </View>
      {unsent.replacedBy && (
        <Txt kind="caption" tone="muted">
          {t('awaitsReplacement')}
        </Txt>
      )}
      <Failure of={open} />
      <Failure of={discard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginRight: -12},
  record: {flex: 1},
});
