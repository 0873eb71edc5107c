import chunk from 'lodash-es/chunk';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {
  getSwitchWeight,
  isSwitchOn,
  listSwitchNumbers,
  toggleSwitch,
  type SwitchCount,
} from '../../domain/dip/dipSwitches';
import {createThemedStyles} from '../../helpers/theme';
import {CONTROL_HEIGHT, spacing} from '../../helpers/tokens';
import {messages} from './messages';

/** One row of nine or ten keys would be under MIN_TOUCH_SIZE on a phone. */
const KEYS_PER_ROW = 5;

interface SwitchKeysProps {
  value: number;
  switchCount: SwitchCount;
  onChange: (value: number) => void;
}

/** A full-size control for each switch, with the value that it adds. */
export function SwitchKeys({value, switchCount, onChange}: SwitchKeysProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();

  function renderKey(switchNumber: number) {
    const isOn = isSwitchOn(value, switchNumber);
    return (
      <Touchable
        key={switchNumber}
        role="switch"
        aria-label={formatMessage(messages.switch, {switchNumber})}
        aria-checked={isOn}
        onPress={() => onChange(toggleSwitch(value, switchNumber))}
        style={[styles.cell, styles.key, isOn && styles.onKey]}>
        <Text variant="rowTitle" color={isOn ? 'onAccentFill' : 'text'}>
          {switchNumber}
        </Text>
        <Text
          variant="label"
          color={isOn ? 'onAccentFill' : 'textMuted'}
          maxFontSizeMultiplier={1.3}>
          +{getSwitchWeight(switchNumber)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.rows}>
      {chunk(listSwitchNumbers(switchCount), KEYS_PER_ROW).map(
        switchNumbers => (
          <View key={switchNumbers[0]} style={styles.row}>
            {switchNumbers.map(renderKey)}
            {switchNumbers.length < KEYS_PER_ROW && (
              <View style={styles.cell} />
            )}
          </View>
        ),
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  rows: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  cell: {flex: 1},
  key: {
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  onKey: {backgroundColor: colors.accentFill},
}));
