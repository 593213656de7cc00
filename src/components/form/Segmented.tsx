import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '../../theme/theme';
import {useTextSpace} from '../../theme/useTextSpace';
import {Touchable} from '../Touchable';
import {Txt} from '../Txt';
import type {ChoiceProps} from './ChoiceList';
import {Field} from './Field';

/** Four options must be shorter words than two or three may be. */
const narrowestOf = (count: number) => (count > 3 ? 66 : 82);

/** Two to four short options across the full width, on more lines where large text needs them. */
export function Segmented<const V>({
  options,
  value,
  onChange,
  ...words
}: ChoiceProps<V>): ReactElement {
  const styles = useStyles();
  const flexBasis = useTextSpace(narrowestOf(options.length));
  return (
    <Field {...words}>
      <View
        role="radiogroup"
        aria-label={words.label}
        style={[styles.group, words.error && styles.wrong]}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.part, {flexBasis}, chosen && styles.chosen]}>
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
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.outline,
  },
  wrong: {borderColor: colors.bad},
  // Each part rules its own top and left, and the group hides the rules along its edge.
  part: {
    flexGrow: 1,
    marginTop: -1,
    marginLeft: -1,
    paddingVertical: 4,
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
  chosen: {backgroundColor: colors.blue},
}));
