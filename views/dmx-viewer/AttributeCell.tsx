import {memo} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {
  readChannelValue,
  type ChannelValue,
  type LabeledChannel,
} from '../../domain/network/viewer/fixtureValues';
import type {Viewer} from '../../domain/network/viewer/Viewer';
import {SLOT_COUNT} from '../../domain/patch/address';
import {createThemedStyles} from '../../helpers/theme';
import {MIN_TOUCH_SIZE, PILL_RADIUS, spacing} from '../../helpers/tokens';
import {getDisplayPercent, NO_VALUE} from './levelText';
import {MAX_CELL_FONT_SCALE} from './useViewerLayout';
import {useViewerState} from './useViewerState';

interface AttributeValueProps {
  viewer: Viewer;
  channel: LabeledChannel;
  isPercent: boolean;
  isSelected: boolean;
}

interface AttributeCellProps extends AttributeValueProps {
  columnCount: number;
  onPress: (slotIndex: number) => void;
}

function formatChannelValue(
  {value, fraction, rangeName}: ChannelValue,
  isPercent: boolean,
): string {
  return (
    rangeName ?? (isPercent ? `${getDisplayPercent(fraction)}%` : String(value))
  );
}

function AttributeValue({
  viewer,
  channel,
  isPercent,
  isSelected,
}: AttributeValueProps) {
  const styles = useThemedStyles();
  const {levels} = useViewerState(viewer, 'grid', (previous, next) =>
    channel.slotIndexes.every(
      index => previous.levels[index] === next.levels[index],
    ),
  );
  const channelValue = readChannelValue(channel, levels);
  return (
    <>
      <Text
        variant="control"
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {channelValue ? formatChannelValue(channelValue, isPercent) : NO_VALUE}
      </Text>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {width: `${(channelValue?.fraction ?? 0) * 100}%`},
          ]}
        />
      </View>
    </>
  );
}

/** The value has one line, so that a live change never moves the list. */
export const AttributeCell = memo(
  ({columnCount, onPress, ...props}: AttributeCellProps) => {
    const styles = useThemedStyles();
    const {channel, isSelected} = props;
    const [slotIndex] = channel.slotIndexes;
    return (
      <Touchable
        aria-selected={isSelected}
        disabled={slotIndex >= SLOT_COUNT}
        onPress={() => onPress(slotIndex)}
        style={[styles.cell, {width: `${100 / columnCount}%`}]}>
        <Text
          color={isSelected ? 'accent' : 'textMuted'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.label}>
          {channel.label}
        </Text>
        <AttributeValue {...props} />
      </Touchable>
    );
  },
);

const useThemedStyles = createThemedStyles(colors => ({
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 2,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
  },
  label: {flexGrow: 1, fontSize: 12},
  track: {
    height: 3,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: {height: '100%', backgroundColor: colors.data},
}));
