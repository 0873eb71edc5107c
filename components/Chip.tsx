import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles} from '../helpers/theme';
import {MIN_TOUCH_SIZE, PILL_RADIUS, spacing} from '../helpers/tokens';
import {Icon} from './icons/Icon';
import type {IconDefinition} from './icons/iconShape';
import type {ChoiceProps} from './Option';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconDefinition;
}

export function Chip({label, onPress, isSelected = false, icon}: ChipProps) {
  const styles = useThemedStyles();
  const color = isSelected ? 'background' : 'textMuted';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="control"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice among many, in a row that scrolls to the screen's edges. Children follow the chips. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: PropsWithChildren<ChoiceProps<Value>>) {
  const styles = useThemedStyles();
  return (
    <ScrollView
      horizontal
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.text},
  label: {flexShrink: 1},
  row: {flexGrow: 0, flexShrink: 0},
  rowContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
