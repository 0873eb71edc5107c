import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {MAX_CAPTION_SCALE} from '../../../components/output/textScale';
import {Text} from '../../../components/Text';
import type {ValueSpan} from '../../../domain/console/protectedRanges';
import {createThemedStyles} from '../../../helpers/theme';
import {
  applyOpacity,
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {selectLevelUnit} from '../../../store/console/selectors';
import {useAppSelector} from '../../../store/hooks';
import {LevelButton} from './LevelButton';
import {formatScaleValue, PERCENT_SCALE} from './levelScale';
import {useLevelControl} from './useLevelControl';

export const MIN_FADER_WIDTH = 58;
const CAP_HEIGHT = 4;
/** The value's touch area reaches this far into the track. */
const VALUE_OVERLAP = 16;
const CAPTION_GAP = 6;
const CAPTION_LINE_HEIGHT = 17;

/** Aligns another control with the tracks of the faders beside it. */
export function getTrackMargins(labelLineCount: number) {
  return {
    marginTop: MIN_TOUCH_SIZE - VALUE_OVERLAP,
    marginBottom: CAPTION_GAP + labelLineCount * CAPTION_LINE_HEIGHT,
  };
}

export interface FaderProps {
  label: string;
  /** Shown below the track in place of label, one line each. */
  captions?: string[];
  /** The lines that are reserved for label, so that the tracks of a bank are level. */
  labelLineCount?: number;
  /** 0..1 */
  level: number;
  /** The DMX value at full. */
  maxValue: number;
  /** #RRGGBB */
  color: string;
  protectedSpans?: ValueSpan[];
  onChange: (level: number) => void;
}

export function Fader({
  label,
  captions,
  labelLineCount = 1,
  level,
  maxValue,
  color,
  protectedSpans = [],
  onChange,
}: FaderProps) {
  const styles = useThemedStyles();
  const isPercent = useAppSelector(selectLevelUnit) === 'percent';
  const {height, onLayout} = useLayoutSize();
  const scale = isPercent ? PERCENT_SCALE : {min: 0, max: maxValue, unit: ''};
  const control = {label, level, scale, onChange};
  const {gesture, accessibilityProps} = useLevelControl(
    control,
    'vertical',
    height,
  );
  const fillStyle = {
    height: CAP_HEIGHT + level * Math.max(0, height - CAP_HEIGHT),
    borderColor: color,
    backgroundColor: applyOpacity(color, 0.34),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={styles.fader}>
        <LevelButton control={control} style={styles.value}>
          <Text
            variant="rowTitle"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
            {formatScaleValue(level, scale)}
          </Text>
        </LevelButton>
        <View {...accessibilityProps} onLayout={onLayout} style={styles.track}>
          <View style={[styles.fill, fillStyle]} />
          {protectedSpans.map(({from, to}) => (
            <View
              key={from}
              style={[
                styles.protectedSpan,
                {
                  bottom: (height * from) / maxValue,
                  height: (height * (to - from + 1)) / maxValue,
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.captions}>
          {(captions ?? [label]).map((caption, index) => (
            <Text
              key={index}
              variant="caption"
              color="textMuted"
              numberOfLines={caption.includes(' ') ? labelLineCount : 1}
              maxFontSizeMultiplier={MAX_CAPTION_SCALE}
              style={[
                styles.caption,
                {height: labelLineCount * CAPTION_LINE_HEIGHT},
              ]}>
              {caption}
            </Text>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  fader: {flexGrow: 1, width: MIN_FADER_WIDTH, maxWidth: 140},
  value: {
    zIndex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: spacing.xs,
    marginBottom: -VALUE_OVERLAP,
  },
  track: {
    flex: 1,
    marginBottom: CAPTION_GAP,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: CAP_HEIGHT,
  },
  protectedSpan: {
    position: 'absolute',
    right: 0,
    width: 6,
    backgroundColor: colors.danger,
  },
  captions: {marginHorizontal: -spacing.xs},
  caption: {fontSize: 12, textAlign: 'center'},
}));
