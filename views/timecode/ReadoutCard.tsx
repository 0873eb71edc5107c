import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/tokens';
import {StatusPill} from './StatusPill';
import {ONE_LINE_WIDTH_EM, TimecodeDigits} from './TimecodeDigits';
import {useReadout, type Mode} from './useReadout';

const MAX_HEIGHT_FRACTION = 0.17;

export function ReadoutCard({mode}: {mode: Mode}) {
  const {status, caption, selectText} = useReadout(mode);
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const cardWidth = width - insets.left - insets.right - 2 * spacing.lg;
  return (
    <Card style={styles.card}>
      <StatusPill status={status} />
      <TimecodeDigits
        selectText={selectText}
        fontSize={Math.min(
          cardWidth / ONE_LINE_WIDTH_EM,
          height * MAX_HEIGHT_FRACTION,
        )}
        isStale={status === 'lost'}
      />
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: spacing.xl,
  },
  caption: {paddingHorizontal: spacing.md, textAlign: 'center'},
});
