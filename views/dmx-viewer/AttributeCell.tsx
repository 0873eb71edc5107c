import {memo} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {SLOT_COUNT} from '../../domain/patch/address';
import {createThemedStyles} from '../../helpers/theme';
import {MIN_TOUCH_SIZE, PILL_RADIUS, spacing} from '../../helpers/tokens';
import {MAX_CELL_FONT_SCALE} from './useViewerLayout';

interface AttributeCellProps {
  label: string;
  value: string;
  /** 0..1 */
  fraction: number;
  columnCount: number;
  slotIndex: number;
  isSelected: boolean;
  onPress: (slotIndex: number) => void;
}

export const AttributeCell = memo(
  ({
    label,
    value,
    fraction,
    columnCount,
    slotIndex,
    isSelected,
    onPress,
  }: AttributeCellProps) => {
    const styles = useThemedStyles();
    return (
      <Touchable
        aria-label={`${label}, ${value}`}
        aria-selected={isSelected}
        disabled={slotIndex >= SLOT_COUNT}
        onPress={() => onPress(slotIndex)}
        style={[styles.cell, {width: `${100 / columnCount}%`}]}>
        <Text
          color={isSelected ? 'accent' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.label}>
          {label}
        </Text>
        <Text
          variant="control"
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.value}>
          {value}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, {width: `${fraction * 100}%`}]} />
        </View>
      </Touchable>
    );
  },
);

const useThemedStyles = createThemedStyles(colors => ({
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 2,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
  },
  label: {fontSize: 12},
  value: {flexGrow: 1},
  track: {
    height: 3,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: {height: '100%', backgroundColor: colors.data},
}));
