import {memo} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {NOT_DRIVEN} from '../../domain/network/merge';
import type {Viewer} from '../../domain/network/viewer/Viewer';
import {intl} from '../../helpers/intl';
import {createThemedStyles} from '../../helpers/theme';
import {applyOpacity, type ColorName} from '../../helpers/tokens';
import {formatSlotLevel, MAX_LEVEL, type LevelDisplay} from './levelText';
import {messages} from './messages';
import {MAX_CELL_FONT_SCALE} from './useViewerLayout';
import {useViewerState} from './useViewerState';

const CELL_RADIUS = 5;
/** Above this level the bar lies behind the channel number, where muted text lacks contrast. */
const TALL_BAR_LEVEL = 160;

interface CellLevelProps {
  viewer: Viewer;
  slotIndex: number;
  levelDisplay: LevelDisplay;
  isSelected: boolean;
}

interface ChannelCellProps extends CellLevelProps {
  columnCount: number;
  onPress: (slotIndex: number) => void;
}

function CellLevel({
  viewer,
  slotIndex,
  levelDisplay,
  isSelected,
}: CellLevelProps) {
  const styles = useThemedStyles();
  const {levels, highlights} = useViewerState(
    viewer,
    'grid',
    (previous, next) =>
      previous.levels[slotIndex] === next.levels[slotIndex] &&
      previous.highlights[slotIndex] === next.highlights[slotIndex],
  );
  const level = levels[slotIndex];
  const isChanged = highlights[slotIndex] === 1;
  const levelText = formatSlotLevel(level, levelDisplay);
  const getColor = (isStrong: boolean) =>
    (isChanged && 'onAccentFill') || (isStrong ? 'text' : 'textMuted');
  return (
    <View
      aria-label={intl.formatMessage(messages.cell, {
        slot: slotIndex + 1,
        level:
          level === NOT_DRIVEN
            ? intl.formatMessage(messages.noSource)
            : levelText,
        isChanged,
      })}
      style={[styles.cell, isChanged && styles.changed]}>
      {level > 0 && !isChanged && (
        <View style={[styles.bar, {height: `${(level / MAX_LEVEL) * 100}%`}]} />
      )}
      <SlotNumber
        slotIndex={slotIndex}
        color={getColor(level > TALL_BAR_LEVEL)}
      />
      <Text
        color={getColor(level > 0)}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={[styles.level, level > 0 && styles.raisedLevel]}>
        {levelText}
      </Text>
      {isSelected && <View style={styles.outline} />}
    </View>
  );
}

const SlotNumber = memo(
  ({slotIndex, color}: {slotIndex: number; color: ColorName}) => (
    <Text
      color={color}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={useThemedStyles().slot}>
      {slotIndex + 1}
    </Text>
  ),
);

/** The button takes its label from CellLevel, and so does not render with each level. */
export const ChannelCell = memo(
  ({columnCount, onPress, ...props}: ChannelCellProps) => (
    <Touchable
      aria-selected={props.isSelected}
      onPress={() => onPress(props.slotIndex)}
      style={[useThemedStyles().button, {width: `${100 / columnCount}%`}]}>
      <CellLevel {...props} />
    </Touchable>
  ),
);

const useThemedStyles = createThemedStyles(colors => ({
  button: {padding: 1},
  cell: {
    minHeight: 42,
    alignItems: 'center',
    paddingTop: 3,
    paddingBottom: 6,
    borderRadius: CELL_RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  changed: {backgroundColor: colors.accentFill},
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: applyOpacity(colors.data, 0.28),
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: CELL_RADIUS,
    borderWidth: 2,
    borderColor: colors.text,
  },
  slot: {fontSize: 10},
  level: {fontSize: 14, marginTop: 1},
  raisedLevel: {fontWeight: '600'},
}));
