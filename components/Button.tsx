import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useColors, useIsLargeText} from '../helpers/theme';
import {
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  spacing,
  type ColorName,
} from '../helpers/tokens';
import {Icon} from './icons/Icon';
import type {IconDefinition} from './icons/iconShape';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {fill?: ColorName; content: ColorName}
> = {
  primary: {fill: 'accentFill', content: 'onAccentFill'},
  secondary: {fill: 'surfaceRaised', content: 'text'},
  danger: {fill: 'surfaceRaised', content: 'danger'},
  plain: {content: 'accent'},
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconDefinition;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const {fill, content} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, fill && {backgroundColor: colors[fill]}, style]}>
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && !isLargeText && icon && (
        <Icon icon={icon} size={18} color={content} />
      )}
      <Text variant="rowTitle" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: CORNER_RADIUS,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
