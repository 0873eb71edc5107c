import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import type {SessionSnapshot} from '../../domain/timecode/SessionSnapshot';
import {useSessionValue} from './sessionContext';

const NO_TIMECODE = '--:--:--:--';

/** The width of each layout in ems, with room for the widest system font. */
export const ONE_LINE_WIDTH_EM = 6.2;
export const TWO_LINE_WIDTH_EM = 3;

interface TimecodeDigitsProps {
  selectText: (snapshot: SessionSnapshot) => string | null;
  fontSize: number;
  /** Dims a time that is not running. */
  isStale: boolean;
  /** Puts hours and minutes above seconds and frames. */
  hasTwoLines?: boolean;
}

export function TimecodeDigits({
  selectText,
  fontSize,
  isStale,
  hasTwoLines,
}: TimecodeDigitsProps) {
  const timecodeText = useSessionValue(selectText);
  const text = timecodeText ?? NO_TIMECODE;
  const isDimmed = isStale || timecodeText === null;
  const textProps = {
    variant: 'readout',
    maxFontSizeMultiplier: 1,
    style: StyleSheet.compose(styles.digits, {
      fontSize,
      lineHeight: fontSize * 1.15,
    }),
  } as const;
  return (
    <Text {...textProps} role="timer" color={isDimmed ? 'textMuted' : 'text'}>
      {text.slice(0, 5) + (hasTwoLines ? '\n' : ':') + text.slice(6, 8)}
      <Text {...textProps} color={isDimmed ? 'textMuted' : 'accent'}>
        {text.slice(8)}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({digits: {textAlign: 'center'}});
