import dropWhile from 'lodash-es/dropWhile';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Sparkline} from '../../components/charts/Sparkline';
import {Sheet} from '../../components/sheets/Sheet';
import {Touchable} from '../../components/Touchable';
import {NOT_DRIVEN} from '../../domain/network/merge';
import {createThemedStyles, useIsLargeText} from '../../helpers/theme';
import {CORNER_RADIUS, spacing} from '../../helpers/tokens';
import {MAX_LEVEL} from './levelText';
import {messages} from './messages';
import {SlotDetail, SlotSummary} from './SlotDetail';
import type {SlotProps} from './SlotProps';
import {useViewerState} from './useViewerState';

function SlotSparkline({viewer, slotIndex}: SlotProps) {
  // The time before the first packet would read as level 0.
  const history = dropWhile(
    useViewerState(viewer, 'history'),
    frame => frame[slotIndex] === NOT_DRIVEN,
  );
  return (
    <Sparkline
      values={history.map(frame => Math.max(0, frame[slotIndex]))}
      max={MAX_LEVEL}
      width={120}
    />
  );
}

/** The selected channel, below the grid. A tap opens its detail. */
export function SlotCard(props: SlotProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const isLargeText = useIsLargeText();
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsDetailOpen(true)} style={styles.card}>
        <View style={styles.summary}>
          <SlotSummary {...props} />
        </View>
        {!isLargeText && <SlotSparkline {...props} />}
      </Touchable>
      {isDetailOpen && (
        <Sheet
          title={formatMessage(messages.slotDetail, {
            slot: props.slotIndex + 1,
          })}
          onClose={() => setIsDetailOpen(false)}>
          <SlotDetail {...props} />
        </Sheet>
      )}
    </>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.md,
    padding: spacing.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  summary: {flex: 1},
}));
