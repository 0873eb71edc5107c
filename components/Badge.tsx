import {StyleSheet, View} from 'react-native';
import {useColors} from '../helpers/theme';
import {
  applyOpacity,
  PILL_RADIUS,
  spacing,
  type ColorName,
  type Tone,
} from '../helpers/tokens';
import {Text} from './Text';

export function Badge({label, tone}: {label: string; tone?: Tone}) {
  const colors = useColors();
  const backgroundColor = tone
    ? applyOpacity(colors[tone])
    : colors.surfaceRaised;
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      <Text variant="label" color={tone ?? 'textMuted'} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Always sits beside text that says the same. */
export function StatusDot({color}: {color: ColorName}) {
  return <View style={[styles.dot, {backgroundColor: useColors()[color]}]} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 11,
  },
  label: {fontSize: 12},
  dot: {width: 7, height: 7, borderRadius: PILL_RADIUS},
});
