import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {
  getSwitchWeight,
  isSwitchOn,
  listSwitchNumbers,
  type SwitchCount,
} from '../../domain/dip/dipSwitches';

interface SwitchWeightsProps {
  value: number;
  switchCount: SwitchCount;
  isUpsideDown: boolean;
}

/** What each switch adds, aligned with the block above. */
export function SwitchWeights({
  value,
  switchCount,
  isUpsideDown,
}: SwitchWeightsProps) {
  return (
    <View aria-hidden style={[styles.row, isUpsideDown && styles.reversedRow]}>
      {listSwitchNumbers(switchCount).map(switchNumber => (
        <Text
          key={switchNumber}
          variant="label"
          color={isSwitchOn(value, switchNumber) ? 'accent' : 'textMuted'}
          maxFontSizeMultiplier={1}
          style={styles.weight}>
          {getSwitchWeight(switchNumber)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingHorizontal: 6},
  reversedRow: {flexDirection: 'row-reverse'},
  weight: {flex: 1, textAlign: 'center'},
});
