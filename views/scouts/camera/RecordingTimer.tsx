import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {formatDuration} from '../../../domain/scout/blocks';
import {createThemedStyles} from '../../../helpers/theme';
import {PILL_RADIUS, spacing} from '../../../helpers/tokens';
import {useServices} from '../../../services/useServices';

const UPDATE_INTERVAL_MS = 250;

/** Counts up from when it mounts. */
export function RecordingTimer() {
  const {clock} = useServices();
  const styles = useThemedStyles();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const startTimeMs = clock.getMonotonicTimeMs();
    const timer = setInterval(
      () => setElapsedMs(clock.getMonotonicTimeMs() - startTimeMs),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock]);
  return (
    <View style={styles.timer}>
      <Text role="timer" variant="rowTitle" color="onFill">
        {formatDuration(elapsedMs)}
      </Text>
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  timer: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.dangerFill,
  },
}));
