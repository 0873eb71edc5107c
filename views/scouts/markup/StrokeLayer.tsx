import {weakMapMemoize} from '@reduxjs/toolkit';
import uniqueId from 'lodash-es/uniqueId';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  createStrokePath,
  listStrokes,
} from '../../../domain/scout/markup/drawList';
import type {Mark, Stroke} from '../../../domain/scout/markup/Mark';
import type {MarkupSurface} from '../../../domain/scout/markup/surface';

/** An index would change for every later stroke when one is erased. */
const getStrokeKey = weakMapMemoize((_stroke: Stroke) => uniqueId());

/** Memoized, so that a touch move renders only the stroke in progress. */
const StrokeView = memo(function StrokeViewContent({
  stroke,
  surface,
}: {
  stroke: Stroke;
  surface: MarkupSurface;
}) {
  const {pathData, color, width, opacity} = createStrokePath(stroke, surface);
  return (
    <Path
      testID="stroke"
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** Draws strokes over the whole of its parent. */
export function StrokeLayer({
  markup,
  surface,
}: {
  markup: Mark[];
  surface: MarkupSurface;
}) {
  const strokes = listStrokes(markup);
  if (strokes.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        {strokes.map(stroke => (
          <StrokeView
            key={getStrokeKey(stroke)}
            stroke={stroke}
            surface={surface}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
