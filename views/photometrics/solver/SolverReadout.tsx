import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Readout} from '../../../components/Readout';
import {
  getCandela,
  isLevelReliable,
} from '../../../domain/photometrics/illuminance';
import type {Solution} from '../../../domain/photometrics/solver';
import {spacing} from '../../../helpers/tokens';
import type {CalculatorsState} from '../../../store/calculators/slice';
import {formatFigure, formatStop} from '../figureText';
import {messages} from '../messages';
import {useExposure} from '../useExposure';
import {useModifiers} from '../useModifiers';
import {useUnits, type Units} from '../useUnits';

type Unknown = CalculatorsState['solver']['unknown'];

function formatResult(
  unknown: Unknown,
  {output, lux, distanceMeters}: Solution,
  units: Units,
) {
  switch (unknown) {
    case 'illuminance':
      return {
        value: formatFigure(lux / units.luxPerUnit),
        unit: units.levelSymbol,
      };
    case 'distance':
      return {value: units.formatDistance(distanceMeters)};
    case 'intensity':
      return {value: formatFigure(getCandela(output)), unit: 'cd'};
  }
}

export function SolverReadout({
  unknown,
  solution,
}: {
  unknown: Unknown;
  solution: Solution | null;
}) {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const {exposure} = useExposure();
  // The stack is stored, so it may be left over from an earlier job.
  const modifierNote =
    useModifiers().transmission === 1
      ? ''
      : ` · ${formatMessage(messages.withModifiers)}`;
  const label = formatMessage(messages[unknown]);
  const formatIlluminance =
    unknown === 'illuminance'
      ? units.formatAlternateIlluminance
      : units.formatIlluminance;
  return (
    <View style={styles.readout}>
      {solution ? (
        <Readout
          {...formatResult(unknown, solution, units)}
          label={label}
          caption={`${formatIlluminance(solution.lux)} · ${formatStop(solution.lux, exposure)}${modifierNote}`}
          color={
            isLevelReliable(solution.output, solution.distanceMeters)
              ? 'text'
              : 'warning'
          }
        />
      ) : (
        <Readout
          label={label}
          value={null}
          caption={formatMessage(messages.noResult)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({readout: {paddingVertical: spacing.xs}});
