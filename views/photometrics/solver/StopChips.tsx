import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ChipRow} from '../../../components/Chip';
import {
  getExactFNumber,
  getRequiredLux,
} from '../../../domain/photometrics/exposure';
import {spacing} from '../../../helpers/tokens';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {formatFieldText} from '../figureText';
import {messages} from '../messages';
import {useExposure} from '../useExposure';
import {useUnits} from '../useUnits';

const COMMON_MARKS = [1.4, 2, 2.8, 4, 5.6, 8, 11, 16];

/** Fills in the level that a shooting stop needs with the camera's settings. */
export function StopChips() {
  const {formatMessage} = useIntl();
  const {luxPerUnit} = useUnits();
  const {exposure} = useExposure();
  const [inputs, changeInputs] = useCalculatorState('solver');
  if (!exposure) {
    return null;
  }
  return (
    <View style={styles.edgeToEdge}>
      <ChipRow
        label={formatMessage(messages.targetStop)}
        options={COMMON_MARKS.map(mark => ({
          value: formatFieldText(
            getRequiredLux(getExactFNumber(mark), exposure) / luxPerUnit,
          ),
          label: formatMessage(messages.stop, {mark, tenths: 0}),
        }))}
        value={inputs.illuminanceText}
        onChange={illuminanceText => changeInputs({illuminanceText})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -spacing.lg, marginVertical: -spacing.sm},
});
