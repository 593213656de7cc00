import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {Input} from '@rneui/themed';
import {type ComponentType, type ReactElement, useContext, useState} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';
import {themedStyles} from '../../theme/theme';
import {Icon, type IconName} from '../Icon';
import {InSheetContext} from '../Sheet';
import {Field, type FieldProps} from './Field';

export type TextFieldExtras = Omit<TextInputProps, 'value' | 'onChange' | 'style'> & {
  icon?: IconName;
  end?: ReactElement<object>;
};

// The sheet's own input, which moves it above the keyboard, throws on blur in a browser.
const SheetInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

export function TextField(props: FieldProps<string> & TextFieldExtras): ReactElement {
  const {label, labelInside, help, error, value, onChange, icon, end, ...input} = props;
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} labelInside={labelInside} help={help} error={error}>
      <Input
        aria-label={label}
        placeholder={labelInside ? label : undefined}
        {...input}
        value={value}
        onChangeText={onChange}
        onFocus={event => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        InputComponent={(useContext(InSheetContext) ? SheetInput : TextInput) as ComponentType}
        leftIcon={icon && <Icon name={icon} size={20} />}
        rightIcon={end}
        style={styles.input}
        inputContainerStyle={[styles.underline, focused && styles.focused, error && styles.wrong]}
      />
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  // The underline shows the focus instead.
  input: {outlineWidth: 0, outlineStyle: 'solid'},
  underline: {borderColor: colors.outline, paddingBottom: 1},
  focused: {borderColor: colors.link, borderBottomWidth: 2, paddingBottom: 0},
  wrong: {borderColor: colors.bad},
}));
