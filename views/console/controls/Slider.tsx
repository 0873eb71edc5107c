import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  MAX_CAPTION_SCALE,
  MAX_TITLE_SCALE,
} from '../../../components/output/textScale';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../helpers/theme';
import {
  applyOpacity,
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {LevelButton} from './LevelButton';
import {formatScaleValue, PERCENT_SCALE, type LevelScale} from './levelScale';
import {useLevelControl} from './useLevelControl';

/** The level is marked along the bottom edge, where it never crosses the text. */
const BAR_HEIGHT = 4;

interface SliderProps {
  label: string;
  /** 0..1 */
  level: number;
  scale?: LevelScale;
  onChange: (level: number) => void;
}

/** A horizontal fader with its label inside. */
export function Slider({
  label,
  level,
  scale = PERCENT_SCALE,
  onChange,
}: SliderProps) {
  const styles = useThemedStyles();
  const {width, onLayout} = useLayoutSize();
  const control = {label, level, scale, onChange};
  const {gesture, accessibilityProps} = useLevelControl(
    control,
    'horizontal',
    width,
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} style={styles.track}>
        <View style={[styles.fill, {width: level * width}]} />
        <View {...accessibilityProps} style={styles.label}>
          <Text
            variant="control"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
            {label}
          </Text>
        </View>
        <LevelButton control={control} style={styles.value}>
          <Text variant="rowTitle" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {formatScaleValue(level, scale)}
          </Text>
        </LevelButton>
      </View>
    </GestureDetector>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  track: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderBottomWidth: BAR_HEIGHT,
    borderColor: colors.accentFill,
    backgroundColor: applyOpacity(colors.accentFill, 0.25),
  },
  label: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingVertical: BAR_HEIGHT,
  },
  value: {
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
}));
