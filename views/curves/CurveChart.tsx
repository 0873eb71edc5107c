import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import {LineChart} from '../../components/charts/LineChart';
import type {ChartSeries} from '../../components/charts/SeriesLine';
import type {CurveAnalysis} from '../../domain/curves/correction';
import {listGuideLevels} from '../../domain/curves/levelSource';
import {MAX_DMX, type CurvePoint} from '../../domain/curves/records';
import {useIsWideLayout} from '../../helpers/theme';
import {messages} from './messages';

function convertPoints(points: CurvePoint[]) {
  return points.map(({dmx, reading}) => ({x: dmx, y: reading}));
}

export function CurveChart({
  analysis,
  unit,
}: {
  analysis: CurveAnalysis;
  unit: string;
}) {
  const {formatMessage} = useIntl();
  const {steps, usedPoints, wrongWayPoints} = analysis;
  const series: ChartSeries[] = [
    {
      label: formatMessage(messages.measured),
      color: 'accent',
      hasDots: true,
      points: convertPoints(usedPoints),
    },
    {
      label: formatMessage(messages.corrected),
      color: 'data',
      points: steps.map(step => ({x: step.inputDmx, y: step.correctedReading})),
    },
    {
      label: formatMessage(messages.target),
      color: 'text',
      line: 'dashed',
      points: steps.map(step => ({x: step.inputDmx, y: step.targetReading})),
    },
    {
      label: formatMessage(messages.wrongWay),
      color: 'danger',
      line: 'none',
      hasDots: true,
      points: convertPoints(wrongWayPoints),
    },
  ];
  return (
    <Card>
      <LineChart
        label={formatMessage(messages.chart)}
        series={series.filter(({points}) => points.length > 0)}
        xAxis={{
          title: formatMessage(messages.dmxLevel),
          min: 0,
          max: MAX_DMX,
          ticks: listGuideLevels(5),
        }}
        yAxis={{title: formatMessage(messages.readingIn, {unit})}}
        height={useIsWideLayout() ? 400 : 220}
      />
    </Card>
  );
}
