import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../helpers/theme';
import {
  applyOpacity,
  CORNER_RADIUS,
  READABLE_WIDTH,
  spacing,
} from '../helpers/tokens';
import {Icon} from './icons/Icon';
import type {IconDefinition} from './icons/iconShape';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ToolBarItem {
  label: string;
  icon: IconDefinition;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** An editor's black bar of labeled icons. Children sit above the icons. */
export function ToolBar({
  items,
  isVertical,
  children,
}: PropsWithChildren<{items: ToolBarItem[]; isVertical?: boolean}>) {
  const styles = useThemedStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {marginBottom: -bottom, paddingBottom: bottom}]}>
      {children}
      <View
        role="toolbar"
        style={isVertical ? styles.verticalItems : styles.items}>
        {items.map(({label, icon, onPress, isSelected, isDisabled}) => {
          const color = isSelected ? 'accentFill' : 'barTextMuted';
          return (
            <Touchable
              key={label}
              aria-label={label}
              aria-selected={isSelected}
              disabled={isDisabled}
              onPress={() => onPress()}
              style={[styles.item, isSelected && styles.selected]}>
              <Icon icon={icon} size={24} color={color} />
              <Text
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  bar: {alignItems: 'center', backgroundColor: colors.bar},
  items: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  verticalItems: {width: 76, gap: spacing.xs, padding: spacing.sm},
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: CORNER_RADIUS,
  },
  selected: {backgroundColor: applyOpacity(colors.barText, 0.14)},
  label: {minWidth: 44, fontSize: 11, textAlign: 'center'},
}));
