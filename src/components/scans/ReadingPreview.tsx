import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {themedStyles} from '../../theme/theme';
import {ProgressBar} from '../ProgressBar';
import {Txt} from '../Txt';
import {Thumbnail} from './Thumbnail';

const SIZE = 184;
const LINE = 3;
const SWEEP_MS = 1200;
const SHARES = {queued: 0.1, uploading: 0.3, reading: 0.7};

type Props = {documentId: string; stage: keyof typeof SHARES};

/** The paper under a sweeping line, with how far its reading has got. */
export function ReadingPreview({documentId, stage}: Props): ReactElement {
  const {t} = useTranslation('scan');
  const styles = useStyles();
  return (
    <>
      <View style={styles.centre}>
        <Thumbnail documentId={documentId} size={SIZE}>
          {stage !== 'queued' && <SweepingLine />}
        </Thumbnail>
      </View>
      <Txt kind="title" centred aria-live="polite">
        {t(stage)}
      </Txt>
      <ProgressBar share={SHARES[stage]} label={t(stage)} />
      {stage === 'queued' && (
        <Txt tone="muted" centred>
          {t('queuedHelp')}
        </Txt>
      )}
    </>
  );
}

function SweepingLine() {
  const top = useSharedValue(0);
  useEffect(() => {
    top.set(withRepeat(withTiming(SIZE - LINE, {duration: SWEEP_MS}), -1, true));
  }, [top]);
  const moving = useAnimatedStyle(() => ({transform: [{translateY: top.get()}]}));
  return <Animated.View style={[useStyles().line, moving]} />;
}

const useStyles = themedStyles(colors => ({
  centre: {alignItems: 'center'},
  line: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: LINE,
    backgroundColor: colors.blue,
  },
}));
