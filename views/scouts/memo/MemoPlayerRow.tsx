import CaretRightFilled from '@ant-design/icons-svg/es/asn/CaretRightFilled';
import PauseOutlined from '@ant-design/icons-svg/es/asn/PauseOutlined';
import clamp from 'lodash-es/clamp';
import {useState, useSyncExternalStore} from 'react';
import {useIntl} from 'react-intl';
import {View, type AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {formatDuration} from '../../../domain/scout/blocks';
import type {PlaybackController} from '../../../domain/scout/playback';
import type {BlockOfKind} from '../../../domain/scout/records';
import {resampleWaveform} from '../../../domain/scout/waveform';
import {createThemedStyles} from '../../../helpers/theme';
import {MIN_TOUCH_SIZE, PILL_RADIUS, spacing} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {messages} from './messages';
import {BAR_PITCH, Waveform} from './Waveform';

const WAVEFORM_HEIGHT = 32;
const SEEK_STEP_MS = 5000;
const DRAG_THRESHOLD = 6;
const SEEK_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export function MemoPlayerRow({
  memo,
  playback,
}: {
  memo: BlockOfKind<'memo'>;
  playback: PlaybackController;
}) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {width, onLayout} = useLayoutSize();
  const [draggedPositionMs, setDraggedPositionMs] = useState<number>();
  const state = useSyncExternalStore(playback.state.subscribe, () =>
    playback.state.getValue().memoId === memo.id
      ? playback.state.getValue()
      : undefined,
  );
  const positionMs = draggedPositionMs ?? state?.positionMs ?? 0;
  const barCount = Math.floor(width / BAR_PITCH);

  const getPositionMs = (x: number) => clamp(x / width, 0, 1) * memo.durationMs;
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({x}) => setDraggedPositionMs(getPositionMs(x)))
    .onEnd(({x}) => playback.seekTo(memo, getPositionMs(x)))
    .onFinalize(() => setDraggedPositionMs(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({x}) => playback.seekTo(memo, getPositionMs(x)));

  function stepPosition({nativeEvent}: AccessibilityActionEvent) {
    const stepMs =
      nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS;
    playback.seekTo(memo, clamp(positionMs + stepMs, 0, memo.durationMs));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={state?.isPlaying ? PauseOutlined : CaretRightFilled}
        color="onAccentFill"
        label={formatMessage(state?.isPlaying ? messages.pause : messages.play)}
        onPress={() => playback.togglePlayback(memo)}
        style={styles.playButton}
      />
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={formatMessage(messages.position)}
          aria-valuetext={formatDuration(positionMs)}
          accessibilityActions={SEEK_ACTIONS}
          onAccessibilityAction={stepPosition}
          onLayout={onLayout}
          style={styles.waveform}>
          <Waveform
            levels={resampleWaveform(memo.waveform, barCount)}
            height={WAVEFORM_HEIGHT}
            coloredCount={Math.ceil((positionMs / memo.durationMs) * barCount)}
            color="accent"
          />
        </View>
      </GestureDetector>
      <Text variant="caption" color="textMuted">
        {formatDuration(positionMs || memo.durationMs)}
      </Text>
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  playButton: {borderRadius: PILL_RADIUS, backgroundColor: colors.accentFill},
  waveform: {flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center'},
}));
