import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {createContext, type ReactElement, type ReactNode, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, Platform, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../theme/theme';
import {IconButton} from './IconButton';
import {Txt} from './Txt';

export const InSheetContext = createContext(false);

type Props = {
  open: boolean;
  title: string;
  onClose(): void;
  /** A fixed 80% high, for children that bring their own `BottomSheetFlatList`. */
  tall?: boolean;
  children: ReactNode;
};

const TALL = ['80%'];
const MOTION = {duration: 200};

/** Its children are drawn outside the screen, so they cannot use the screen's route. */
export function Sheet(props: Props): ReactElement | null {
  const [wanted, setWanted] = useState(false);
  if (props.open && !wanted) {
    setWanted(true);
  }
  // A form has several sheets, and most are never opened.
  return wanted ? <ModalSheet {...props} /> : null;
}

function ModalSheet({open, title, onClose, tall, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const shown = useRef(false);

  useEffect(() => {
    if (!open) {
      if (shown.current) {
        modal.current?.dismiss();
      }
      return;
    }
    Keyboard.dismiss();
    shown.current = true;
    modal.current?.present();
    if (Platform.OS !== 'android') {
      return;
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.current?.dismiss();
      return true;
    });
    return () => back.remove();
  }, [open]);

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.content, tall && styles.fill, {paddingBottom: insets.bottom + 15}]}>
      <View style={styles.heading}>
        <Txt kind="headline" role="heading" style={styles.fill}>
          {title}
        </Txt>
        <IconButton icon="close" tone="muted" label={t('close')} onPress={onClose} />
      </View>
      <InSheetContext value>{children}</InSheetContext>
    </View>
  );
  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={() => {
        shown.current = false;
        onClose();
      }}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={MOTION}
      stackBehavior="push"
      enableOverDrag={false}
      overDragResistanceFactor={0}
      topInset={insets.top}
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      maxDynamicContentSize={useWindowDimensions().height * 0.85}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}>
      {tall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

// The library's own parts announce themselves in English; the Close button does their job.
function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Background({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles(colors => ({
  background: {backgroundColor: colors.sheet, borderTopLeftRadius: 16, borderTopRightRadius: 16},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: {gap: 10, paddingHorizontal: 15},
  heading: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  fill: {flex: 1},
}));
