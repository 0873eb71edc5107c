import {Circle, G, Path} from 'react-native-svg';
import {useColors} from '../../helpers/theme';
import type {ColorName} from '../../helpers/tokens';
import {createLinePath, type ChartPoint, type Scale} from './chartGeometry';

export interface ChartSeries {
  /** A series without a label has no legend entry. */
  label?: string;
  color: ColorName;
  points: readonly ChartPoint[];
  /** Defaults to solid. */
  line?: 'solid' | 'dashed' | 'none';
  hasDots?: boolean;
  /** Tints the area below the line. */
  hasArea?: boolean;
}

interface SeriesLineProps {
  series: ChartSeries;
  scaleX: Scale;
  scaleY: Scale;
  baselineY: number;
}

export function SeriesLine({
  series,
  scaleX,
  scaleY,
  baselineY,
}: SeriesLineProps) {
  const colors = useColors();
  const {points, line = 'solid', hasDots, hasArea} = series;
  const color = colors[series.color];
  const path = createLinePath(points, scaleX, scaleY);
  if (points.length === 0) {
    return null;
  }
  return (
    <G>
      {hasArea && (
        <Path
          d={`${path}V${baselineY}H${scaleX(points[0].x)}Z`}
          fill={color}
          fillOpacity={0.12}
        />
      )}
      {line !== 'none' && (
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeDasharray={line === 'dashed' ? '5 4' : undefined}
          strokeLinejoin="round"
        />
      )}
      {hasDots &&
        points.map(({x, y}, index) => (
          <Circle
            key={index}
            cx={scaleX(x)}
            cy={scaleY(y)}
            r={4.5}
            fill={color}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
    </G>
  );
}
