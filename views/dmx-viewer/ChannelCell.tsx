import {memo} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {NOT_DRIVEN} from '../../domain/network/merge';
import {createThemedStyles} from '../../helpers/theme';
import {applyOpacity} from '../../helpers/tokens';
import {formatSlotLevel, MAX_LEVEL, type LevelDisplay} from './levelText';
import {messages} from './messages';
import {MAX_CELL_FONT_SCALE} from './useViewerLayout';

const CELL_RADIUS = 5;
/** Above this level the bar lies behind the channel number, where muted text lacks contrast. */
const TALL_BAR_LEVEL = 160;

interface ChannelCellProps {
  slotIndex: number;
  level: number;
  levelDisplay: LevelDisplay;
  isChanged: boolean;
  isSelected: boolean;
  onPress: (slotIndex: number) => void;
}

export const ChannelCell = memo(
  ({
    slotIndex,
    level,
    levelDisplay,
    isChanged,
    isSelected,
    onPress,
  }: ChannelCellProps) => {
    const {formatMessage} = useIntl();
    const styles = useThemedStyles();
    const levelText = formatSlotLevel(level, levelDisplay);
    const getColor = (isStrong: boolean) =>
      (isChanged && 'onAccentFill') || (isStrong ? 'text' : 'textMuted');
    return (
      <Touchable
        aria-label={formatMessage(messages.cell, {
          slot: slotIndex + 1,
          level:
            level === NOT_DRIVEN ? formatMessage(messages.noSource) : levelText,
          isChanged,
        })}
        aria-selected={isSelected}
        onPress={() => onPress(slotIndex)}
        style={[styles.cell, isChanged && styles.changed]}>
        {level > 0 && !isChanged && (
          <View
            style={[styles.bar, {height: `${(level / MAX_LEVEL) * 100}%`}]}
          />
        )}
        <Text
          color={getColor(level > TALL_BAR_LEVEL)}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.slot}>
          {slotIndex + 1}
        </Text>
        <Text
          color={getColor(level > 0)}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={[styles.level, level > 0 && styles.raisedLevel]}>
          {levelText}
        </Text>
        {isSelected && <View style={styles.outline} />}
      </Touchable>
    );
  },
);

const useThemedStyles = createThemedStyles(colors => ({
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
