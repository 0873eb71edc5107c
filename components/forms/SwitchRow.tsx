import {View} from 'react-native';
import {createThemedStyles, useColors} from '../../helpers/theme';
import {PILL_RADIUS, spacing, type ColorName} from '../../helpers/tokens';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** The drawing of a switch. Its parent takes the press and the switch role. */
export function SwitchIndicator({
  isOn,
  onColor = 'accentFill',
}: {
  isOn: boolean;
  onColor?: ColorName;
}) {
  const colors = useColors();
  const styles = useThemedStyles();
  return (
    <View
      style={[
        styles.track,
        isOn && [styles.onTrack, {backgroundColor: colors[onColor]}],
      ]}>
      <View style={[styles.thumb, isOn && styles.onThumb]} />
    </View>
  );
}

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A row of a RowGroup. The whole row is the switch. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  const styles = useThemedStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.texts}>
        <Text variant="rowTitle">{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1, gap: 2},
  track: {
    width: 50,
    padding: 3,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.border,
  },
  onTrack: {alignItems: 'flex-end'},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.textMuted,
  },
  onThumb: {backgroundColor: colors.onFill},
}));
