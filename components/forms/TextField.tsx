import {useState} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createThemedStyles} from '../../helpers/theme';
import {CONTROL_HEIGHT, spacing} from '../../helpers/tokens';
import {Text} from '../Text';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {useDraftText} from './useDraftText';
import {useInputColors} from './useInputColors';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Shown after the text, such as "m" or "K". */
  unit?: string;
}

export function TextField({
  label,
  hint,
  error,
  unit,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colorProps = useInputColors();
  const fieldStyles = useFieldStyles();
  const styles = useThemedStyles();
  const draftProps = useDraftText(value, onChangeText);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error ? fieldStyles.invalidBox : null,
        ]}>
        <TextInput
          aria-label={label}
          autoCorrect={Boolean(inputProps.multiline)}
          // On iOS this also puts a Done key above a numeric keypad.
          enterKeyHint={inputProps.multiline ? undefined : 'done'}
          // A multiline field grows. iOS scrolls the form to its caret only if the field itself cannot scroll.
          scrollEnabled={!inputProps.multiline}
          {...colorProps}
          {...inputProps}
          {...draftProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit ? <Text color="textMuted">{unit}</Text> : null}
      </View>
    </Field>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 2 * CONTROL_HEIGHT,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
