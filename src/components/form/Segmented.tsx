import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '../../theme/theme';
import {Touchable} from '../Touchable';
import {Txt} from '../Txt';
import type {ChoiceProps} from './ChoiceList';
import {Field} from './Field';

/** Two to four short options across the full width. */
export function Segmented<const V>({
  options,
  value,
  onChange,
  ...words
}: ChoiceProps<V>): ReactElement {
  const styles = useStyles();
  return (
    <Field {...words}>
      <View
        role="radiogroup"
        aria-label={words.label}
        style={[styles.group, words.error && styles.wrong]}>
        {options.map((option, n) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.part, n > 0 && styles.divided, chosen && styles.chosen]}>
              <Txt kind="strong" tone={chosen ? 'onFill' : 'body'} centred>
                {option.label}
              </Txt>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

export function YesNo(props: Omit<ChoiceProps<boolean>, 'options'>): ReactElement {
  const {t} = useTranslation();
  const options = [
    {value: true, label: t('yes')},
    {value: false, label: t('no')},
  ];
  return <Segmented {...props} options={options} />;
}

const useStyles = themedStyles(colors => ({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.outline,
  },
  wrong: {borderColor: colors.bad},
  part: {flex: 1, padding: 4},
  divided: {borderLeftWidth: 1, borderLeftColor: colors.outline},
  chosen: {backgroundColor: colors.blue},
}));
