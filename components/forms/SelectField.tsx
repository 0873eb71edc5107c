import CheckOutlined from '@ant-design/icons-svg/es/asn/CheckOutlined';
import DownOutlined from '@ant-design/icons-svg/es/asn/DownOutlined';
import {useState} from 'react';
import {RowGroup} from '../Card';
import {Icon} from '../icons/Icon';
import type {ChoiceProps} from '../Option';
import {Row} from '../Row';
import {Sheet} from '../sheets/Sheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field, useFieldStyles, type FieldProps} from './Field';

interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere, such as in a sheet. */
export function PickerField({
  text,
  placeholder,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={text}
        onPress={() => onPress()}
        style={[styles.box, fieldProps.error ? styles.invalidBox : null]}>
        <Text
          color={text ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.value}>
          {text ?? placeholder}
        </Text>
        <Icon icon={DownOutlined} size={14} color="textMuted" />
      </Touchable>
    </Field>
  );
}

export function SelectSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & {onClose: () => void}) {
  return (
    <Sheet title={label} onClose={onClose}>
      <RowGroup>
        {options.map(option => (
          <Row
            key={String(option.value)}
            title={option.label}
            isSelected={option.value === value}
            trailing={
              option.value === value && (
                <Icon icon={CheckOutlined} size={18} color="accent" />
              )
            }
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export type SelectFieldProps<Value> = ChoiceProps<Value> &
  FieldProps & {placeholder?: string};

export function SelectField<Value>({
  hint,
  error,
  placeholder,
  ...choiceProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const {label, options, value} = choiceProps;
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        placeholder={placeholder}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet {...choiceProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
