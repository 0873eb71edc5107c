import clamp from 'lodash-es/clamp';
import {useEffect, useRef} from 'react';
import {
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextInputSelectionChangeEvent,
} from 'react-native';
import type {Line} from '../../../domain/scout/text/lines';
import {useColors} from '../../../helpers/theme';
import {useServices} from '../../../services/useServices';
import {GrowingInput} from '../GrowingInput';
import {getLineTextStyle} from './LineFrame';

/** An Android keyboard can report Backspace just after the change that it made. */
const KEY_EVENT_DELAY_MS = 30;

interface SegmentInputProps {
  segment: Line;
  label: string;
  placeholder: string | undefined;
  hasCursor: boolean;
  /** An index into the body. While it is set, the input takes the focus with its cursor there. */
  requestedIndex: number | undefined;
  onCursorChange: (index: number) => void;
  onChangeText: (text: string) => void;
  onBackspaceAtStart: () => void;
}

export function SegmentInput({
  segment,
  label,
  placeholder,
  hasCursor,
  requestedIndex,
  onCursorChange,
  onChangeText,
  onBackspaceAtStart,
}: SegmentInputProps) {
  const {clock} = useServices();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  // Until the input reports a selection, its cursor is at the end of its text.
  const selectionEndRef = useRef(Infinity);
  const changeTimeMsRef = useRef(-Infinity);
  const {start, text} = segment;
  const requestedOffset =
    requestedIndex === undefined
      ? undefined
      : clamp(requestedIndex - start, 0, text.length);

  useEffect(() => {
    if (requestedOffset !== undefined) {
      selectionEndRef.current = requestedOffset;
      inputRef.current?.focus();
    }
  }, [requestedOffset]);

  const reportCursor = () =>
    onCursorChange(start + Math.min(selectionEndRef.current, text.length));

  function handleChangeText(nextText: string) {
    changeTimeMsRef.current = clock.getMonotonicTimeMs();
    onChangeText(nextText);
  }

  function handleSelectionChange({nativeEvent}: TextInputSelectionChangeEvent) {
    selectionEndRef.current = nativeEvent.selection.end;
    // An input also reports a selection when its text is replaced.
    if (hasCursor) {
      reportCursor();
    }
  }

  function handleKeyPress(event: TextInputKeyPressEvent) {
    if (
      event.nativeEvent.key === 'Backspace' &&
      (selectionEndRef.current === 0 || text === '') &&
      clock.getMonotonicTimeMs() - changeTimeMsRef.current > KEY_EVENT_DELAY_MS
    ) {
      event.preventDefault();
      onBackspaceAtStart();
    }
  }

  return (
    <GrowingInput
      ref={inputRef}
      aria-label={label}
      placeholder={placeholder}
      autoFocus={hasCursor}
      value={text}
      selection={
        requestedOffset === undefined
          ? undefined
          : {start: requestedOffset, end: requestedOffset}
      }
      onFocus={reportCursor}
      onChangeText={handleChangeText}
      onSelectionChange={handleSelectionChange}
      onKeyPress={handleKeyPress}
      style={[
        styles.input,
        getLineTextStyle(segment),
        segment.style === 'checked' && {color: colors.textMuted},
      ]}
    />
  );
}

const styles = StyleSheet.create({input: {width: '100%'}});
