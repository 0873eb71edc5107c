import {useIntl} from 'react-intl';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {
  getIlluminance,
  isLevelReliable,
} from '../../../domain/photometrics/illuminance';
import type {Solution} from '../../../domain/photometrics/solver';
import type {ColorName} from '../../../helpers/tokens';
import {FalloffChart} from '../FalloffChart';
import {FigureTable} from '../FigureTable';
import {formatStop} from '../figureText';
import {messages} from '../messages';
import {useExposure} from '../useExposure';
import {useUnits} from '../useUnits';

/** About one stop apart. */
const DISTANCE_FACTORS = [0.5, 0.7, 1, 1.4, 2];

function getRowColor(rowIndex: number): ColorName {
  if (rowIndex === 0) {
    return 'textMuted';
  }
  return DISTANCE_FACTORS[rowIndex - 1] === 1 ? 'accent' : 'text';
}

export function Falloff({
  solution: {output, distanceMeters, levelFactor},
}: {
  solution: Solution;
}) {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const {exposure} = useExposure();
  const headings = [
    messages.distance,
    messages.illuminance,
    messages.stopHeading,
  ].map(heading => formatMessage(heading));
  const distances = DISTANCE_FACTORS.map(factor => distanceMeters * factor);
  const isUnreliable = (meters: number) => !isLevelReliable(output, meters);
  const rows = distances.map(meters => {
    const lux = getIlluminance(output, meters) * levelFactor;
    return [
      units.formatDistance(meters) + (isUnreliable(meters) ? ' *' : ''),
      units.formatIlluminance(lux),
      formatStop(lux, exposure),
    ];
  });
  return (
    <Section title={formatMessage(messages.falloff)}>
      <FalloffChart
        curves={[{output, color: 'accent'}]}
        distanceMeters={distanceMeters}
        levelFactor={levelFactor}
      />
      <FigureTable rows={[headings, ...rows]} getCellColor={getRowColor} />
      {distances.some(isUnreliable) && (
        <Text variant="caption" color="textMuted">
          {formatMessage(messages.unreliableRows)}
        </Text>
      )}
    </Section>
  );
}
