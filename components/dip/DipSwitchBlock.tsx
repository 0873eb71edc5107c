import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {
  getRequiredSwitchCount,
  isSwitchOn,
  listOnSwitches,
  listSwitchNumbers,
  toggleSwitch,
  type SwitchCount,
} from '../../domain/dip/dipSwitches';
import {spacing} from '../../helpers/tokens';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {messages} from './messages';

// The colors of the real part, in both themes.
const BODY_COLOR = '#B3261E';
const BODY_EDGE_COLOR = '#7D1913';
const SLOT_COLOR = '#3A0B08';
const LEVER_COLOR = '#F7F4EC';
const LEVER_EDGE_COLOR = '#BDB7A8';

interface DipSwitchBlockProps {
  value: number;
  /** Defaults to the fewest switches that can show value. */
  switchCount?: SwitchCount;
  /** As on a hung fixture: switch 1 at the right, and ON at the bottom. */
  isUpsideDown?: boolean;
  /** Makes the block large and its levers pressable. They are narrow on a phone, so the caller must also offer full-size controls. */
  onChange?: (value: number) => void;
}

export function DipSwitchBlock({
  value,
  switchCount = getRequiredSwitchCount(value),
  isUpsideDown = false,
  onChange,
}: DipSwitchBlockProps) {
  const {formatMessage} = useIntl();
  const sizeStyles = onChange ? largeStyles : compactStyles;
  const columnStyle = isUpsideDown && styles.reversedColumn;

  function renderSwitch(switchNumber: number) {
    const isOn = isSwitchOn(value, switchNumber);
    const isLeverDown = isOn === isUpsideDown;
    const drawing = (
      <>
        <View
          style={[
            styles.slot,
            sizeStyles.slot,
            isLeverDown && styles.leverDown,
          ]}>
          <View style={[styles.lever, sizeStyles.lever]} />
        </View>
        <Text
          color="onFill"
          maxFontSizeMultiplier={1.2}
          style={sizeStyles.print}>
          {switchNumber}
        </Text>
      </>
    );
    return onChange ? (
      <Touchable
        key={switchNumber}
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(toggleSwitch(value, switchNumber))}
        style={[styles.switch, columnStyle]}>
        {drawing}
      </Touchable>
    ) : (
      <View key={switchNumber} style={[styles.switch, columnStyle]}>
        {drawing}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage(messages.pattern, {
        switchNumbers: listOnSwitches(value).join(', '),
      })}
      style={[styles.body, sizeStyles.body, columnStyle]}>
      <Text
        color="onFill"
        maxFontSizeMultiplier={1.2}
        style={[
          styles.onMark,
          sizeStyles.print,
          isUpsideDown && styles.endMark,
        ]}>
        {formatMessage(messages.on)}
      </Text>
      <View style={isUpsideDown ? styles.reversedRow : styles.row}>
        {listSwitchNumbers(switchCount).map(renderSwitch)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    width: '100%',
    borderColor: BODY_EDGE_COLOR,
    backgroundColor: BODY_COLOR,
  },
  row: {flexDirection: 'row'},
  reversedRow: {flexDirection: 'row-reverse'},
  reversedColumn: {flexDirection: 'column-reverse'},
  onMark: {paddingHorizontal: spacing.xs, letterSpacing: 1},
  endMark: {textAlign: 'right'},
  switch: {flex: 1, alignItems: 'center', gap: 3},
  slot: {width: '74%', backgroundColor: SLOT_COLOR},
  leverDown: {justifyContent: 'flex-end'},
  lever: {
    height: '46%',
    borderColor: LEVER_EDGE_COLOR,
    backgroundColor: LEVER_COLOR,
  },
});

const largeStyles = StyleSheet.create({
  body: {
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: 8,
    borderBottomWidth: 6,
  },
  slot: {aspectRatio: 0.38, padding: 2, borderRadius: 4},
  lever: {borderRadius: 3, borderBottomWidth: 5},
  print: {fontSize: 15, fontWeight: '700'},
});

const compactStyles = StyleSheet.create({
  body: {
    maxWidth: 220,
    gap: 2,
    padding: spacing.xs,
    borderRadius: 5,
    borderBottomWidth: 3,
  },
  slot: {height: 30, padding: 1, borderRadius: 2},
  lever: {borderRadius: 2, borderBottomWidth: 2},
  print: {fontSize: 10, fontWeight: '700'},
});
