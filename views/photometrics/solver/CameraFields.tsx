import {useIntl} from 'react-intl';
import {Field, FieldRow} from '../../../components/forms/Field';
import {TextField} from '../../../components/forms/TextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {METER_CONSTANTS} from '../../../domain/photometrics/exposure';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {messages} from '../messages';
import {useExposure} from '../useExposure';

const CAMERA_FIELDS = [
  {name: 'iso', unit: undefined},
  {name: 'frameRate', unit: 'fps'},
  {name: 'shutterAngle', unit: '°'},
] as const;
const METER_NAMES = ['flat', 'footCandleTable', 'dome'] as const;

export function CameraFields() {
  const {formatMessage} = useIntl();
  const [inputs, changeInputs] = useCalculatorState('exposure');
  const {fields} = useExposure();
  return (
    <>
      <FieldRow>
        {CAMERA_FIELDS.map(({name, unit}) => (
          <TextField
            key={name}
            label={formatMessage(messages[name])}
            unit={unit}
            inputMode="decimal"
            selectTextOnFocus
            value={inputs[`${name}Text`]}
            error={fields[name].error}
            onChangeText={text => changeInputs({[`${name}Text`]: text})}
          />
        ))}
      </FieldRow>
      <Field
        label={formatMessage(messages.meter)}
        hint={formatMessage(messages.meterHint, {
          meterConstant: inputs.meterConstant,
        })}>
        <SegmentedControl
          label={formatMessage(messages.meter)}
          options={METER_NAMES.map(name => ({
            value: METER_CONSTANTS[name],
            label: formatMessage(messages[`meter.${name}`]),
          }))}
          value={inputs.meterConstant}
          onChange={meterConstant => changeInputs({meterConstant})}
        />
      </Field>
    </>
  );
}
