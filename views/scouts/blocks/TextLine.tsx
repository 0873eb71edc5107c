import type {PropsWithChildren} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {Text, type TextProps} from '../../../components/Text';
import {
  HIGHLIGHT_OPACITY,
  splitByHighlight,
} from '../../../domain/scout/markup/drawList';
import type {Mark} from '../../../domain/scout/markup/Mark';
import {
  splitWords,
  type Line,
  type TextSpan,
} from '../../../domain/scout/text/lines';
import {useColors} from '../../../helpers/theme';
import {applyOpacity, type ColorName} from '../../../helpers/tokens';
import {getLineTextStyle, LineFrame} from './LineFrame';
import type {TextMeasurer} from './useTextSurface';

const NO_BREAK_SPACE = '\u00a0';

interface TextLineProps {
  line: Line;
  markup: Mark[];
  color: ColorName;
  maxRowCount?: number;
  /** Lays out each word separately, so that its position is known. */
  measurer?: TextMeasurer;
  onToggle: (line: Line) => void;
}

function renderRuns(span: TextSpan, markup: Mark[]) {
  return splitByHighlight(span, markup).map(({start, text, color}) =>
    color ? (
      <HighlightedText key={start} color={color}>
        {text}
      </HighlightedText>
    ) : (
      text
    ),
  );
}

function HighlightedText({
  color,
  children,
}: PropsWithChildren<{color: string}>) {
  const style = {
    color: useColors().text,
    backgroundColor: applyOpacity(color, HIGHLIGHT_OPACITY),
  };
  return (
    <NativeText testID="highlight" style={style}>
      {children}
    </NativeText>
  );
}

export function TextLine({
  line,
  markup,
  color,
  maxRowCount,
  measurer,
  onToggle,
}: TextLineProps) {
  const textProps: TextProps = {
    color: line.style === 'checked' ? 'textMuted' : color,
    style: [getLineTextStyle(line), styles.text],
  };

  return (
    <LineFrame
      line={line}
      onLayout={measurer?.measureLine(line)}
      onToggle={onToggle}>
      {measurer ? (
        splitWords(line).map(word => (
          <Text
            key={word.start}
            {...textProps}
            onLayout={measurer.measureWord(word)}>
            {renderRuns(
              {...word, text: word.text + NO_BREAK_SPACE, end: word.end + 1},
              markup,
            )}
          </Text>
        ))
      ) : (
        <Text
          {...textProps}
          role={line.style === 'heading' ? 'heading' : undefined}
          numberOfLines={maxRowCount}>
          {renderRuns(line, markup)}
        </Text>
      )}
    </LineFrame>
  );
}

const styles = StyleSheet.create({
  text: {maxWidth: '100%', pointerEvents: 'none'},
});
