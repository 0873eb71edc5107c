import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../helpers/theme';
import {CORNER_RADIUS, MIN_TOUCH_SIZE, spacing} from '../helpers/tokens';
import type {ChoiceProps} from './Option';
import {Text} from './Text';
import {Touchable} from './Touchable';

const THUMB_INSET = 3;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useThemedStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    // The track also sits on cards and panels of its own color.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: THUMB_INSET,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: CORNER_RADIUS - THUMB_INSET,
  },
  selected: {backgroundColor: colors.surfaceRaised},
  label: {textAlign: 'center'},
}));
