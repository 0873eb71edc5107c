import clamp from 'lodash-es/clamp';
import {View} from 'react-native';
import {createThemedStyles} from '../helpers/theme';
import {PILL_RADIUS} from '../helpers/tokens';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const styles = useThemedStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: {height: '100%', backgroundColor: colors.accentFill},
}));
