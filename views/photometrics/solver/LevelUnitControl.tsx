import {useIntl} from 'react-intl';
import {Field} from '../../../components/forms/Field';
import {readNumberField} from '../../../components/forms/readNumberField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {LUX_PER_FOOT_CANDLE} from '../../../domain/photometrics/illuminance';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {LEVEL_RULE} from '../fieldRules';
import {formatFieldText} from '../figureText';
import {messages} from '../messages';

const LEVEL_UNITS = ['lux', 'footCandles'] as const;

export function LevelUnitControl() {
  const {formatMessage} = useIntl();
  const [inputs, changeInputs] = useCalculatorState('solver');

  /** Converts the typed level too, so that it still means the same light. */
  function changeUnit(illuminanceUnit: (typeof LEVEL_UNITS)[number]) {
    const level = readNumberField(inputs.illuminanceText, LEVEL_RULE).value;
    if (level !== null && illuminanceUnit !== inputs.illuminanceUnit) {
      const factor =
        illuminanceUnit === 'lux'
          ? LUX_PER_FOOT_CANDLE
          : 1 / LUX_PER_FOOT_CANDLE;
      changeInputs({illuminanceText: formatFieldText(level * factor)});
    }
    changeInputs({illuminanceUnit});
  }

  return (
    <Field label={formatMessage(messages.levelUnit)}>
      <SegmentedControl
        label={formatMessage(messages.levelUnit)}
        options={LEVEL_UNITS.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={inputs.illuminanceUnit}
        onChange={changeUnit}
      />
    </Field>
  );
}
