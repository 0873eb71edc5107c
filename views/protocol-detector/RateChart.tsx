import {useIntl} from 'react-intl';
import {LineChart} from '../../components/charts/LineChart';
import {RECENT_TIME_AXIS} from '../../components/network/networkText';
import {messages} from './messages';

const MIN_AXIS_RATE = 5;

export function RateChart({
  rates,
  height,
}: {
  rates: readonly number[];
  height: number;
}) {
  const {formatMessage} = useIntl();
  const points = rates.map((y, index) => ({x: index + 1 - rates.length, y}));
  return (
    <LineChart
      label={formatMessage(messages.chart)}
      height={height}
      series={[{color: 'data', points, hasArea: true}]}
      xAxis={RECENT_TIME_AXIS}
      yAxis={{
        min: 0,
        max: Math.max(...rates) < MIN_AXIS_RATE ? MIN_AXIS_RATE : undefined,
      }}
    />
  );
}
