import {useIntl} from 'react-intl';
import {Field, FieldRow} from '../../../components/forms/Field';
import {TextField} from '../../../components/forms/TextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {METER_CONSTANTS} from '../../../domain/photometrics/exposure';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {messages} from '../messages';
import {useExposure} from '../useExposure';

const METER_NAMES = ['flat', 'footCandleTable', 'dome'] as const;

export function CameraFields() {
  const {formatMessage} = useIntl();
  const [inputs, changeInputs] = useCalculatorState('exposure');
  const {fields} = useExposure();

  function renderField(name: keyof typeof fields, unit?: string) {
    return (
      <TextField
        label={formatMessage(messages[name])}
        unit={unit}
        inputMode="decimal"
        selectTextOnFocus
        value={inputs[`${name}Text`]}
        error={fields[name].error}
        onChangeText={text => changeInputs({[`${name}Text`]: text})}
      />
    );
  }

  return (
    <>
      {renderField('iso')}
      <FieldRow>
        {renderField('frameRate', 'fps')}
        {renderField('shutterAngle', '°')}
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
