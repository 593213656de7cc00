import {CRITERIA, type Criterion} from '@choba/core/review/duplicates';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/form/Chips';
import {Txt} from '../../../components/Txt';
import {useAppSelector} from '../../../store/hooks';
import {selectReview} from '../../../store/review';
import {useDecisions} from '../useDecisions';
import {PairList} from './PairList';

export function DuplicatesScreen(): ReactElement {
  const {t} = useTranslation('review');
  const {duplicates} = useAppSelector(selectReview);
  const [wanted, setWanted] = useState<Partial<Record<Criterion, boolean>>>({});
  const shown = duplicates.filter(({same}) => CRITERIA.every(name => same[name] || !wanted[name]));
  return (
    <PairList verb="merge" pairs={shown} decisions={useDecisions()}>
      {duplicates.length > 0 && (
        <Card>
          <View role="group" aria-label={t('criteria')} style={styles.criteria}>
            <Txt kind="strong">{t('criteria')}</Txt>
            <View style={styles.chips}>
              {CRITERIA.map(name => (
                <Chip
                  key={name}
                  role="checkbox"
                  label={t(`same_${name}`)}
                  chosen={wanted[name] ?? false}
                  onPress={() => setWanted({...wanted, [name]: !wanted[name]})}
                />
              ))}
            </View>
          </View>
        </Card>
      )}
    </PairList>
  );
}

const styles = StyleSheet.create({
  criteria: {marginTop: -4, marginBottom: -8},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
