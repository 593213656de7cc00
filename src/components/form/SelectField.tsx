import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {themedStyles} from '../../theme/theme';
import {Icon, type IconName} from '../Icon';
import {OptionSheet} from '../OptionSheet';
import {Touchable} from '../Touchable';
import {Txt} from '../Txt';
import type {ChoiceProps} from './ChoiceList';
import {Field} from './Field';

/** A grey field that opens a sheet of options. */
export function SelectField<const V>({
  options,
  value,
  onChange,
  icon,
  ...words
}: ChoiceProps<V> & {icon?: IconName}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value)?.label;
  return (
    <Field {...words}>
      <Touchable
        aria-label={`${words.label}: ${chosen ?? t('choose')}`}
        onPress={() => setOpen(true)}
        style={[styles.box, words.error && styles.wrong]}>
        {icon && <Icon name={icon} size={20} />}
        <Txt kind="input" tone={chosen ? 'body' : 'placeholder'} style={styles.value}>
          {chosen ?? t('choose')}
        </Txt>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      <OptionSheet
        open={open}
        title={words.label}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChoose={onChange}
      />
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
  wrong: {borderColor: colors.bad},
  value: {flex: 1},
}));
