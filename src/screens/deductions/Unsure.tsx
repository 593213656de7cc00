import {createContext, type ReactElement, type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Txt} from '../../components/Txt';
import {themedStyles} from '../../theme/theme';

/** The fields of a photographed paper that were hard to read. */
export const UnsureContext = createContext<readonly string[]>([]);

export function useUnsure(): readonly string[] {
  return useContext(UnsureContext);
}

/** Marks the field inside if it was hard to read. */
export function Unsure({field, children}: {field: string; children: ReactNode}): ReactElement {
  const {t} = useTranslation('deductions');
  const styles = useStyles();
  const unsure = useUnsure().includes(field);
  return (
    <View style={unsure && styles.marked}>
      {children}
      {unsure && (
        <Txt kind="caption" tone="caution">
          {t('checkThis')}
        </Txt>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  marked: {marginHorizontal: -8, padding: 8, borderRadius: 8, backgroundColor: colors.notice},
}));
