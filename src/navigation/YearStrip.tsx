import {taxYearName} from '@choba/core/dateWords';
import {MODE_NAMES} from '@choba/core/modes';
import {begunTaxYears, TAX_YEARS} from '@choba/core/taxYears';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../components/Badge';
import {Icon} from '../components/Icon';
import {OptionSheet} from '../components/OptionSheet';
import {Touchable} from '../components/Touchable';
import {Txt} from '../components/Txt';
import {usePreferences, useProfile, useRecords, useToday} from '../store/hooks';
import {useText} from '../i18n/useText';
import {themedStyles} from '../theme/theme';
import {useAppNavigation} from './routes';

export function YearStrip(): ReactElement {
  const {t} = useTranslation();
  const say = useText();
  const styles = useStyles();
  const profile = useProfile();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable onPress={() => setChoosing(true)} style={styles.strip}>
        <View style={styles.words}>
          <Txt kind="title" tone="link">
            {say(taxYearName(profile.taxYear))}
          </Txt>
          <Txt kind="caption" tone="muted">
            {say(MODE_NAMES[profile.mode])}
          </Txt>
        </View>
        {profile.locked && <Badge label={t('filedAndLocked')} icon="lock" tone="good" />}
        <Icon name="chevron-down" />
      </Touchable>
      <YearSheet open={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}

/** Switches between open years. A new one begins with the Mode Finder. */
export function YearSheet({open, onClose}: {open: boolean; onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const say = useText();
  const navigation = useAppNavigation();
  const [, prefer] = usePreferences();
  const profiles = new Map(useRecords('profiles').map(profile => [profile.taxYear, profile]));
  const begun = begunTaxYears(useToday());
  const options = TAX_YEARS.filter(year => begun.includes(year) || profiles.has(year))
    .reverse()
    .map(year => {
      const profile = profiles.get(year);
      return {
        value: year as number,
        label: say(taxYearName(year)),
        hint: profile ? say(MODE_NAMES[profile.mode]) : t('startYear'),
        badge: profile?.locked ? t('filedAndLocked') : undefined,
      };
    });
  const choose = (taxYear: number) =>
    profiles.has(taxYear)
      ? prefer({openYear: taxYear})
      : navigation.navigate('ModeFinder', {taxYear});
  return (
    <OptionSheet
      open={open}
      onClose={onClose}
      title={t('taxYear')}
      options={options}
      value={useProfile().taxYear}
      onChoose={choose}
    />
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 15,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  words: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
}));
