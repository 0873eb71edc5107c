import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {ChartLabel} from '../../../components/charts/ChartLabel';
import type {SunDay} from '../../../domain/scout/sun/sunDay';
import {
  layOutSunPath,
  type SunPathDiagram,
} from '../../../domain/scout/sun/sunPath';
import {useColors} from '../../../helpers/theme';
import type {ColorName} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {messages} from './messages';

const LABEL_WIDTH = 24;

export function SunPathChart({day}: {day: SunDay}) {
  const {formatMessage} = useIntl();
  const colors = useColors();
  const {width, onLayout} = useLayoutSize();
  const {
    center,
    ringRadii,
    cardinalLabels,
    path,
    horizonPoints,
    hourPoints,
    hourLabels,
  } = layOutSunPath(day, width);

  function renderLabels(
    labels: SunPathDiagram['hourLabels'],
    color: ColorName,
  ) {
    return labels.map(label => (
      <ChartLabel
        key={label.text}
        {...label}
        width={LABEL_WIDTH}
        color={color}
      />
    ));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage(messages.path)}
      onLayout={onLayout}
      style={styles.chart}>
      <Svg width="100%" height="100%">
        {ringRadii.map((radius, index) => (
          <Circle
            key={index}
            cx={center.x}
            cy={center.y}
            r={radius}
            fill={colors.data}
            fillOpacity={0.05}
            stroke={colors.border}
          />
        ))}
        {horizonPoints.map(({x, y}, index) => (
          <Line
            key={index}
            x1={center.x}
            y1={center.y}
            x2={x}
            y2={y}
            stroke={colors.warning}
            strokeWidth={1.5}
            strokeDasharray="3 4"
          />
        ))}
        <Polyline
          points={path.map(({x, y}) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {hourPoints.map(({x, y}, index) => (
          <Circle key={index} cx={x} cy={y} r={4.5} fill={colors.accent} />
        ))}
        <Circle cx={center.x} cy={center.y} r={3} fill={colors.text} />
      </Svg>
      {renderLabels(cardinalLabels, 'textMuted')}
      {renderLabels(hourLabels, 'text')}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {width: '100%', maxWidth: 380, aspectRatio: 1, alignSelf: 'center'},
});
