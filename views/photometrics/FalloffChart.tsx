import times from 'lodash-es/times';
import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import {LineChart} from '../../components/charts/LineChart';
import type {ChartSeries} from '../../components/charts/SeriesLine';
import {getIlluminance} from '../../domain/photometrics/illuminance';
import type {LightOutput} from '../../domain/photometrics/LightOutput';
import {messages} from './messages';
import {useUnits} from './useUnits';

const POINT_COUNT = 31;
const NEAR_FACTOR = 0.5;
const FAR_FACTOR = 2;

interface FalloffCurve extends Pick<ChartSeries, 'label' | 'color' | 'line'> {
  output: LightOutput;
}

interface FalloffChartProps {
  curves: FalloffCurve[];
  /** Marked on each curve. The chart spans half to twice this distance. */
  distanceMeters: number;
  levelFactor?: number;
}

export function FalloffChart({
  curves,
  distanceMeters,
  levelFactor = 1,
}: FalloffChartProps) {
  const {formatMessage} = useIntl();
  const units = useUnits();

  const series = curves.flatMap(({output, ...style}): ChartSeries[] => {
    const getPoint = (distanceFactor: number) => ({
      x: (distanceMeters * distanceFactor) / units.metersPerUnit,
      y:
        (getIlluminance(output, distanceMeters * distanceFactor) *
          levelFactor) /
        units.luxPerUnit,
    });
    const points = times(POINT_COUNT, index =>
      getPoint(
        NEAR_FACTOR + ((FAR_FACTOR - NEAR_FACTOR) * index) / (POINT_COUNT - 1),
      ),
    );
    return [
      {...style, points, hasArea: curves.length === 1},
      {color: style.color, points: [getPoint(1)], line: 'none', hasDots: true},
    ];
  });

  return (
    <Card>
      <LineChart
        label={formatMessage(messages.falloffChart)}
        series={series}
        xAxis={{title: units.lengthSymbol}}
        yAxis={{title: units.levelSymbol, min: 0}}
        height={170}
      />
    </Card>
  );
}
