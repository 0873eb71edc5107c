import {useField} from 'formik';
import {SegmentedControl} from '../SegmentedControl';
import {Field} from './Field';
import {SelectField, type SelectFieldProps} from './SelectField';
import {SwitchRow, type SwitchRowProps} from './SwitchRow';
import {TextField, type TextFieldProps} from './TextField';

// The controls, bound by name to the enclosing FormScreen or FormSheet.

type BoundProps<Props> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & {name: string};

function useFormValue<Value>(name: string) {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<Value>(name);
  return {
    value,
    error: touched ? error : undefined,
    setValue: (nextValue: Value) => setValue(nextValue),
    markTouched: () => setTouched(true),
  };
}

export function FormTextField({name, ...props}: BoundProps<TextFieldProps>) {
  const {value, error, setValue, markTouched} = useFormValue<string>(name);
  return (
    <TextField
      {...props}
      value={value}
      error={error}
      onChangeText={setValue}
      onBlur={markTouched}
    />
  );
}

export function FormSelectField<Value>({
  name,
  ...props
}: BoundProps<SelectFieldProps<Value>>) {
  const {value, error, setValue} = useFormValue<Value>(name);
  return (
    <SelectField {...props} value={value} error={error} onChange={setValue} />
  );
}

export function FormSegmentedField<Value>({
  name,
  label,
  hint,
  options,
}: BoundProps<SelectFieldProps<Value>>) {
  const {value, error, setValue} = useFormValue<Value>(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}

export function FormSwitchRow({name, ...props}: BoundProps<SwitchRowProps>) {
  const {value, setValue} = useFormValue<boolean>(name);
  return <SwitchRow {...props} value={value} onChange={setValue} />;
}
