import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useInputColors} from '../../components/forms/useInputColors';
import {useColors} from '../../helpers/theme';
import {MIN_TOUCH_SIZE} from '../../helpers/tokens';

export const TEXT_LINE_HEIGHT = 23;
/** Above and below the text, so that one line is a full touch target. */
export const INPUT_PADDING = (MIN_TOUCH_SIZE - TEXT_LINE_HEIGHT) / 2;

/** A borderless input that is as tall as its text. */
export function GrowingInput({
  style,
  ...props
}: TextInputProps & {ref?: Ref<TextInput>}) {
  const colors = useColors();
  const inputColors = useInputColors();
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      {...inputColors}
      {...props}
      style={[styles.input, {color: colors.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    fontSize: 16,
    lineHeight: TEXT_LINE_HEIGHT,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
