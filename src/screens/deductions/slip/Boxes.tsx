import type {BoxName} from '@choba/core/deductions/slipBoxes';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountField, NumberField} from '../../../components/form/AmountField';
import type {FieldProps} from '../../../components/form/Field';
import {Txt} from '../../../components/Txt';
import {useLanguage} from '../../../i18n/useText';
import {themedStyles} from '../../../theme/theme';
import {useTextSpace} from '../../../theme/useTextSpace';

/** Holds an amount of eight digits. */
const NARROWEST_BOX = 130;

/** Ruled boxes, two abreast as on the paper, unless large text needs the whole width. */
export function Boxes({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

type Props = Omit<FieldProps<number | null>, 'label'> & {
  name: BoxName;
  /** Holds a number of people instead of yen. */
  people?: boolean;
  doubted?: boolean;
};

export function Box({name, people, doubted, ...field}: Props): ReactElement {
  const {t} = useTranslation('deductions');
  const styles = useStyles();
  const language = useLanguage();
  const minWidth = useTextSpace(NARROWEST_BOX);
  const Input = people ? NumberField : AmountField;
  return (
    <View style={[styles.box, {minWidth}, doubted && styles.doubted]}>
      <View aria-hidden style={[styles.heading, doubted && styles.doubted]}>
        <Txt kind="caption" centred style={styles.printed}>
          {name.ja}
        </Txt>
        {language === 'en' && (
          <Txt kind="caption" tone="muted" centred>
            {name.gloss}
          </Txt>
        )}
      </View>
      <View style={styles.entry}>
        <Input
          {...field}
          label={name[language]}
          labelInside
          placeholder=""
          icon={people ? 'account-outline' : 'currency-jpy'}
          help={doubted ? t('checkThis') : undefined}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
  box: {
    flexGrow: 1,
    width: '50%',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  heading: {padding: 4, backgroundColor: colors.field},
  printed: {fontWeight: '700'},
  entry: {paddingHorizontal: 8, paddingBottom: 4},
  doubted: {backgroundColor: colors.notice},
}));
