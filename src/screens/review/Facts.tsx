import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Beside} from '../../components/Beside';
import {Txt} from '../../components/Txt';

type Props = {
  name: string;
  /** Negative for money out. */
  yen: number;
  facts: readonly string[];
  /** Badges, after the facts. */
  children?: ReactNode;
};

/** A name and a signed amount, over a muted line of facts. */
export function Facts({name, yen, facts, children}: Props): ReactElement {
  const {t} = useTranslation('review');
  return (
    <View style={styles.rows}>
      <View style={styles.headline}>
        <Beside end={<Amount yen={yen} signed style={styles.amount} />}>
          <Txt kind="strong" numberOfLines={2}>
            {name || t('noDescription')}
          </Txt>
        </Beside>
      </View>
      <View style={styles.facts}>
        <Txt kind="caption" tone="muted" style={styles.words}>
          {facts.join(' · ')}
        </Txt>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: 2, paddingVertical: 4},
  headline: {flexDirection: 'row'},
  amount: {alignSelf: 'flex-start'},
  facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2},
  words: {flexShrink: 1},
});
