import {sectionAfter, sectionAt} from '@choba/core/return/sections';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LockedNotice} from '../../../components/LockedNotice';
import {ProgressBar} from '../../../components/ProgressBar';
import {Txt} from '../../../components/Txt';
import type {ScreenProps} from '../../../navigation/routes';
import {useReturn} from '../../../store/taxReturn';
import {BalanceBar} from '../BalanceBar';
import {DetailsForm} from '../forms/DetailsForm';
import {MyNumbersForm} from '../forms/MyNumbersForm';
import {Questions} from './Questions';

/** One section at a time, under the figure that each answer moves. */
export function WizardScreen({navigation, route}: ScreenProps<'Wizard'>): ReactElement {
  const {t} = useTranslation('return');
  const prepared = useReturn();
  const {sections} = prepared;
  const step = route.params?.step;
  const [shown, setShown] = useState(sectionAt(sections, step).id);
  const section = sectionAt(sections, shown);
  const place = sections.indexOf(section);
  const [previous, next] = [sections[place - 1], sectionAfter(sections, section.id)];
  const position = t('position', {n: place + 1, all: sections.length});

  // Begun from a tab, it ends on the figures. Opened to put something right, it returns there.
  const finish = () =>
    navigation.getState().routes.at(-2)?.name === 'Tabs'
      ? navigation.popTo('Tabs', {screen: 'Return'})
      : navigation.goBack();
  const moveOn = () => (next ? setShown(next.id) : finish());
  const form = {prepared, onDone: moveOn, saveLabel: t(next ? 'saveAndGoOn' : 'saveAndFinish')};

  return (
    <View style={styles.page}>
      <BalanceBar prepared={prepared}>
        <View style={styles.progress}>
          <View style={styles.page}>
            <ProgressBar share={(place + 1) / sections.length} label={position} />
          </View>
          <Txt kind="caption" tone="muted">
            {position}
          </Txt>
        </View>
      </BalanceBar>
      <LockedNotice banner />
      {section.id === 'details' && <DetailsForm {...form} />}
      {section.id === 'myNumbers' && <MyNumbersForm {...form} />}
      {section.steps.length > 0 && (
        <Questions
          key={section.id}
          section={section}
          computed={prepared.computed}
          from={step}
          isLast={!next}
          onPrevious={previous && (() => setShown(previous.id))}
          onDone={moveOn}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  progress: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: 8},
});
