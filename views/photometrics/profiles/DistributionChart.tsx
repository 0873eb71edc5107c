import {useIntl} from 'react-intl';
import {Card} from '../../../components/Card';
import {LineChart} from '../../../components/charts/LineChart';
import {Section} from '../../../components/Section';
import type {IesAnalysis} from '../../../formats/ies/analyzeIes';
import {messages} from '../messages';

/** The chart leaves out the angles beyond which intensity stays under this fraction of the peak. */
const VISIBLE_FRACTION = 0.02;
const MARGIN_FACTOR = 1.25;

export function DistributionChart({
  analysis: {sections, output},
}: {
  analysis: IesAnalysis;
}) {
  const {formatMessage} = useIntl();
  const litPoints = sections
    .flat()
    .filter(({candela}) => candela >= VISIBLE_FRACTION * output.candela);
  const maxAngleDeg =
    MARGIN_FACTOR *
    Math.max(5, ...litPoints.map(({angleDeg}) => Math.abs(angleDeg)));
  const [mainPoints, crossPoints] = sections.map(section =>
    section
      .filter(({angleDeg}) => Math.abs(angleDeg) <= maxAngleDeg)
      .map(({angleDeg, candela}) => ({x: angleDeg, y: candela})),
  );
  return (
    <Section title={formatMessage(messages.distribution)}>
      <Card>
        <LineChart
          label={formatMessage(messages.distribution)}
          series={[
            {
              label: formatMessage(messages.mainPlane),
              color: 'accent',
              points: mainPoints,
              hasArea: true,
            },
            {
              label: formatMessage(messages.crossPlane),
              color: 'data',
              points: crossPoints,
              line: 'dashed',
            },
          ]}
          xAxis={{formatTick: angleDeg => `${angleDeg}°`}}
          yAxis={{title: 'cd', min: 0}}
          height={170}
        />
      </Card>
    </Section>
  );
}
