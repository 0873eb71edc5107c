import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../helpers/theme';
import type {ColorName} from '../../helpers/tokens';
import {createLinePath, createScale} from './chartGeometry';

const STROKE_WIDTH = 2;

interface SparklineProps {
  /** Evenly spaced in time, oldest first. */
  values: readonly number[];
  /** The value at the top edge. Defaults to the largest value. The bottom edge is 0. */
  max?: number;
  color?: ColorName;
  width?: number;
  height?: number;
}

/** A history without axes. It always sits beside the current value as text. */
export function Sparkline({
  values,
  max = Math.max(1, ...values),
  color = 'accent',
  width = 130,
  height = 32,
}: SparklineProps) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={width} height={height}>
      {values.length > 1 && (
        <Path
          d={createLinePath(
            values.map((y, x) => ({x, y})),
            createScale(
              {min: 0, max: values.length - 1},
              STROKE_WIDTH,
              width - STROKE_WIDTH,
            ),
            createScale({min: 0, max}, height - STROKE_WIDTH, STROKE_WIDTH),
          )}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
