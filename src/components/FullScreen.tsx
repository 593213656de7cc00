import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../theme/theme';
import {IconButton} from './IconButton';
import {Txt} from './Txt';

type Props = {
  title: string;
  onClose(): void;
  black?: boolean;
  corner?: ReactNode;
  children: ReactNode;
};

/** Covers the whole app until it is closed: for a consent page or a picture. */
export function FullScreen({title, onClose, black, corner, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent>
      <View style={[styles.bar, black && styles.black, {paddingTop: top + 4}]}>
        <IconButton icon="close" tone="onFill" label={t('close')} onPress={onClose} />
        <Txt kind="headline" tone="onFill" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Txt>
        {corner}
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.body}>
        <View style={[styles.body, black && styles.black, {paddingBottom: bottom}]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 4,
    backgroundColor: colors.blue,
  },
  title: {flex: 1},
  body: {flex: 1, backgroundColor: colors.page},
  black: {backgroundColor: colors.viewer},
}));
