import {ScrollView, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import type {IconDefinition} from '../../../components/icons/iconShape';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles, useIsWideLayout} from '../../../helpers/theme';
import {MIN_TOUCH_SIZE, PILL_RADIUS, spacing} from '../../../helpers/tokens';

export interface PanelChip {
  label: string;
  onPress: () => void;
  icon?: IconDefinition;
  isSelected?: boolean;
}

/** Chips on the panel's surface. They scroll on a phone and wrap in the side panel. */
export function PanelChips({chips}: {chips: (PanelChip | false)[]}) {
  const styles = useThemedStyles();
  const isWide = useIsWideLayout();
  const content = chips
    .filter(chip => chip !== false)
    .map(({label, icon, isSelected, onPress}) => (
      <Touchable
        key={label}
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color="textMuted" />}
        <Text variant="control" color={isSelected ? 'background' : 'text'}>
          {label}
        </Text>
      </Touchable>
    ));
  return isWide ? (
    <View style={styles.wrapped}>{content}</View>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {content}
    </ScrollView>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  selected: {backgroundColor: colors.text},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  scroller: {marginHorizontal: -spacing.lg},
  row: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
