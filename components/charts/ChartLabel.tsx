import {StyleSheet} from 'react-native';
import type {ColorName} from '../../helpers/tokens';
import {Text} from '../Text';

const LINE_HEIGHT = 16;
const ANCHOR_FRACTIONS = {left: 0, center: 0.5, right: 1};

interface ChartLabelProps {
  text: string;
  x: number;
  /** The vertical center of the text. */
  y: number;
  width: number;
  /** The part of the text that lies at x. */
  align?: keyof typeof ANCHOR_FRACTIONS;
  color?: ColorName;
}

/** Text in the app's font, positioned over a drawing. */
export function ChartLabel({
  text,
  x,
  y,
  width,
  align = 'center',
  color = 'textMuted',
}: ChartLabelProps) {
  const position = {
    left: x - width * ANCHOR_FRACTIONS[align],
    top: y - LINE_HEIGHT / 2,
    width,
    textAlign: align,
  };
  return (
    <Text
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[styles.label, position]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {position: 'absolute', fontSize: 12, lineHeight: LINE_HEIGHT},
});
