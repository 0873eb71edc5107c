import minBy from 'lodash-es/minBy';
import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Box} from '../../../domain/scout/markup/Mark';
import {
  createTextSurface,
  type WordBox,
} from '../../../domain/scout/markup/surface';
import {
  splitWords,
  type Line,
  type TextSpan,
} from '../../../domain/scout/text/lines';
import {TEXT_LINE_HEIGHT} from '../GrowingInput';

/** Each function returns an onLayout handler. A word is laid out in its line, and a line in the text. */
export interface TextMeasurer {
  measureText(): (event: LayoutChangeEvent) => void;
  measureLine(line: Line): (event: LayoutChangeEvent) => void;
  measureWord(word: TextSpan): (event: LayoutChangeEvent) => void;
}

function listWordBoxes(line: Line, boxes: Map<string, Box>): WordBox[] {
  const textBox = boxes.get('text');
  const lineBox = boxes.get(`line ${line.start}`);
  return splitWords(line).flatMap(word => {
    const box = boxes.get(`word ${word.start}`);
    return textBox && lineBox && box
      ? {
          ...word,
          ...box,
          x: textBox.x + lineBox.x + box.x,
          y: textBox.y + lineBox.y + box.y,
        }
      : [];
  });
}

/** Collects where each word of lines is drawn, relative to the parent of the text. */
export function useTextSurface(lines: Line[], isMeasured: boolean) {
  // The map is mutable. Each new wrapper signals a change without copying it.
  const [layout, setLayout] = useState({boxes: new Map<string, Box>()});
  const {boxes} = layout;

  const measurer = useMemo((): TextMeasurer => {
    const createHandler = (key: string) => (event: LayoutChangeEvent) => {
      boxes.set(key, event.nativeEvent.layout);
      setLayout({boxes});
    };
    return {
      measureText: () => createHandler('text'),
      measureLine: line => createHandler(`line ${line.start}`),
      measureWord: word => createHandler(`word ${word.start}`),
    };
  }, [boxes]);

  const surface = useMemo(() => {
    const words = isMeasured
      ? lines.flatMap(line => listWordBoxes(line, layout.boxes))
      : [];
    // A word is one line tall at the user's text size, unless it is long enough to wrap.
    const lineHeight = minBy(words, 'height')?.height ?? TEXT_LINE_HEIGHT;
    return createTextSurface(words, lineHeight);
  }, [isMeasured, layout, lines]);

  return {surface, measurer: isMeasured ? measurer : undefined};
}
