import {readNumberField} from '../../components/forms/readNumberField';
import {TextField, type TextFieldProps} from '../../components/forms/TextField';
import {MAX_KELVIN, MIN_KELVIN} from '../../domain/cct/colorTemperature';

export function readKelvinField(text: string) {
  return readNumberField(text, {min: MIN_KELVIN, max: MAX_KELVIN});
}

export function KelvinField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'error'>,
) {
  return (
    <TextField unit="K" inputMode="decimal" selectTextOnFocus {...props} />
  );
}
