import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {createStrokePaths} from '../../../domain/scout/markup/drawList';
import type {Mark} from '../../../domain/scout/markup/Mark';
import type {MarkupSurface} from '../../../domain/scout/markup/surface';

/** Draws strokes over the whole of its parent. */
export function StrokeLayer({
  markup,
  surface,
}: {
  markup: Mark[];
  surface: MarkupSurface;
}) {
  const paths = createStrokePaths(markup, surface);
  if (paths.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        {paths.map(({pathData, color, width, opacity}, index) => (
          <Path
            key={index}
            testID="stroke"
            d={pathData}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeOpacity={opacity}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
