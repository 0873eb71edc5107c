import type {PropsWithChildren} from 'react';
import {Text as NativeText, StyleSheet, View} from 'react-native';
import {CheckMark} from '../../../components/forms/CheckMark';
import {Text, type TextProps} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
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
import {
  applyOpacity,
  MIN_TOUCH_SIZE,
  spacing,
  type ColorName,
} from '../../../helpers/tokens';
import {TEXT_LINE_HEIGHT} from '../GrowingInput';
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
  const isChecked = line.style === 'checked';
  const textProps: TextProps = {
    color: isChecked ? 'textMuted' : color,
    style: [styles.text, line.style === 'heading' && styles.headingText],
  };

  return (
    <View
      onLayout={measurer?.measureLine(line)}
      style={[styles.line, styles[line.style]]}>
      {line.style === 'bullet' && (
        <Text aria-hidden color="accent" style={[styles.text, styles.dot]}>
          •
        </Text>
      )}
      {(isChecked || line.style === 'unchecked') && (
        <Touchable
          role="checkbox"
          aria-label={line.text}
          aria-checked={isChecked}
          onPress={() => onToggle(line)}
          style={styles.checkbox}>
          <CheckMark isChecked={isChecked} />
        </Touchable>
      )}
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
    </View>
  );
}

const CHECKLIST_LINE = {
  minHeight: MIN_TOUCH_SIZE,
  paddingLeft: 34,
  paddingVertical: (MIN_TOUCH_SIZE - TEXT_LINE_HEIGHT) / 2,
};

const styles = StyleSheet.create({
  line: {
    minHeight: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    pointerEvents: 'box-none',
  },
  paragraph: {},
  heading: {paddingVertical: spacing.xs},
  bullet: {paddingLeft: 18, paddingVertical: 2},
  unchecked: CHECKLIST_LINE,
  checked: CHECKLIST_LINE,
  text: {
    maxWidth: '100%',
    fontSize: 16,
    lineHeight: TEXT_LINE_HEIGHT,
    pointerEvents: 'none',
  },
  headingText: {fontSize: 18, fontWeight: '600'},
  dot: {position: 'absolute', top: 2, left: 2, fontWeight: '700'},
  checkbox: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
