import {useIntl} from 'react-intl';
import {Field} from '../../../components/forms/Field';
import {TextField} from '../../../components/forms/TextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {messages} from '../messages';
import {useModifiers} from '../useModifiers';

const DIMMER_CURVES = ['linear', 'squareLaw'] as const;

export function DimmerFields() {
  const {formatMessage} = useIntl();
  const [inputs, changeInputs] = useCalculatorState('modifiers');
  const {dimmer} = useModifiers();
  return (
    <>
      <TextField
        label={formatMessage(messages.dimmer)}
        unit="%"
        inputMode="decimal"
        selectTextOnFocus
        value={inputs.dimmerText}
        error={dimmer.error}
        onChangeText={dimmerText => changeInputs({dimmerText})}
      />
      <Field label={formatMessage(messages.dimmerCurve)}>
        <SegmentedControl
          label={formatMessage(messages.dimmerCurve)}
          options={DIMMER_CURVES.map(value => ({
            value,
            label: formatMessage(messages[value]),
          }))}
          value={inputs.dimmerCurve}
          onChange={dimmerCurve => changeInputs({dimmerCurve})}
        />
      </Field>
    </>
  );
}
