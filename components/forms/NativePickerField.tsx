import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Platform, View} from 'react-native';
import {commonMessages} from '../../helpers/messages';
import {createThemedStyles, useColors} from '../../helpers/theme';
import {CONTROL_HEIGHT} from '../../helpers/tokens';
import {Button} from '../Button';
import type {ChoiceProps} from '../Option';
import {Sheet} from '../sheets/Sheet';
import {Field, useFieldStyles} from './Field';
import {PickerField} from './SelectField';

function ThemedPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useColors();
  const styles = useThemedStyles();
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={nextValue => onChange(nextValue)}
      dropdownIconColor={colors.textMuted}
      itemStyle={styles.wheelItem}
      style={Platform.OS !== 'ios' && styles.dropdown}>
      {options.map(option => (
        <Picker.Item
          key={option.value}
          {...option}
          style={styles.dropdownItem}
        />
      ))}
    </Picker>
  );
}

/**
 * Holds the selection itself. Inside a sheet the new value arrives one commit
 * later, and the iOS picker would return the wheel to the previous row.
 */
function WheelPicker<Value extends string>({
  value,
  onChange,
  ...props
}: ChoiceProps<Value>) {
  const [selectedValue, setSelectedValue] = useState(value);
  function selectValue(nextValue: Value) {
    setSelectedValue(nextValue);
    onChange(nextValue);
  }
  return (
    <ThemedPicker {...props} value={selectedValue} onChange={selectValue} />
  );
}

/** The platform's own picker: a wheel in a sheet on iOS, and a dropdown on Android. */
export function NativePickerField<Value extends string>(
  props: ChoiceProps<Value>,
) {
  const {label, options, value} = props;
  const {formatMessage} = useIntl();
  const fieldStyles = useFieldStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const closeWheel = () => setIsWheelOpen(false);

  if (Platform.OS !== 'ios') {
    return (
      <Field label={label}>
        <View style={fieldStyles.box}>
          <ThemedPicker {...props} />
        </View>
      </Field>
    );
  }
  return (
    <>
      <PickerField
        label={label}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsWheelOpen(true)}
      />
      {isWheelOpen && (
        <Sheet
          title={label}
          onClose={closeWheel}
          footer={
            <Button
              variant="primary"
              label={formatMessage(commonMessages.done)}
              onPress={closeWheel}
            />
          }>
          <WheelPicker {...props} />
        </Sheet>
      )}
    </>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    borderWidth: 0,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surfaceRaised,
  },
  dropdownItem: {color: colors.text, backgroundColor: colors.surfaceRaised},
  wheelItem: {color: colors.text},
}));
