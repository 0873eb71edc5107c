import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {Text} from '../Text';
import {createScale, resolveAxis, type AxisBounds} from './chartGeometry';
import {ChartLabel} from './ChartLabel';
import {ChartLegend} from './ChartLegend';
import {SeriesLine, type ChartSeries} from './SeriesLine';

const TOP_MARGIN = 12;
const RIGHT_MARGIN = 16;
const BOTTOM_MARGIN = 24;
const LABEL_GAP = 8;
const DIGIT_WIDTH = 8;
const X_LABEL_WIDTH = 52;

export interface ChartAxis extends AxisBounds {
  title?: string;
  formatTick?: (value: number) => string;
}

interface LineChartProps {
  /** Describes the chart to a screen reader. */
  label: string;
  /** Later series are drawn on top. Points must be finite, and inside any fixed bounds. */
  series: readonly ChartSeries[];
  xAxis?: ChartAxis;
  yAxis?: ChartAxis;
  height?: number;
}

/** Fills the width of its parent, which is usually a Card. */
export function LineChart({
  label,
  series,
  xAxis = {},
  yAxis = {},
  height = 200,
}: LineChartProps) {
  const {formatNumber} = useIntl();
  const colors = useColors();
  const {width, onLayout} = useLayoutSize();

  const points = series.flatMap(item => item.points);
  const xBounds = resolveAxis(
    xAxis,
    points.map(point => point.x),
  );
  const yBounds = resolveAxis(
    yAxis,
    points.map(point => point.y),
  );
  const formatX = xAxis.formatTick ?? formatNumber;
  const formatY = yAxis.formatTick ?? formatNumber;

  const yLabelWidth =
    DIGIT_WIDTH * Math.max(...yBounds.ticks.map(tick => formatY(tick).length)) +
    4;
  const left = yLabelWidth + LABEL_GAP;
  const right = width - RIGHT_MARGIN;
  const bottom = height - BOTTOM_MARGIN;
  const scaleX = createScale(xBounds, left, right);
  const scaleY = createScale(yBounds, bottom, TOP_MARGIN);
  const gridPath = [
    ...xBounds.ticks.map(tick => `M${scaleX(tick)} ${TOP_MARGIN}V${bottom}`),
    ...yBounds.ticks.map(tick => `M${left} ${scaleY(tick)}H${right}`),
  ].join('');
  const labeledSeries = series.filter(item => item.label);

  return (
    <View accessible role="img" aria-label={label}>
      {yAxis.title ? (
        <Text variant="caption" color="textMuted">
          {yAxis.title}
        </Text>
      ) : null}
      <View onLayout={onLayout} style={{height}}>
        {width > 0 && (
          <>
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              <Path d={gridPath} stroke={colors.border} fill="none" />
              {series.map((item, index) => (
                <SeriesLine
                  key={index}
                  series={item}
                  scaleX={scaleX}
                  scaleY={scaleY}
                  baselineY={bottom}
                />
              ))}
            </Svg>
            {xBounds.ticks.map(tick => (
              <ChartLabel
                key={tick}
                text={formatX(tick)}
                x={scaleX(tick)}
                y={bottom + BOTTOM_MARGIN / 2 + 2}
                width={X_LABEL_WIDTH}
              />
            ))}
            {yBounds.ticks.map(tick => (
              <ChartLabel
                key={tick}
                text={formatY(tick)}
                x={yLabelWidth}
                y={scaleY(tick)}
                width={yLabelWidth}
                align="right"
              />
            ))}
          </>
        )}
      </View>
      {xAxis.title ? (
        <Text variant="caption" color="textMuted" style={styles.xTitle}>
          {xAxis.title}
        </Text>
      ) : null}
      {labeledSeries.length > 0 && <ChartLegend series={labeledSeries} />}
    </View>
  );
}

const styles = StyleSheet.create({xTitle: {textAlign: 'right'}});
