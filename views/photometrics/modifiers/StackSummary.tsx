import round from 'lodash-es/round';
import {useIntl} from 'react-intl';
import {Card, RowGroup} from '../../../components/Card';
import {formatMiredShift} from '../../../components/gels/gelText';
import {Readout} from '../../../components/Readout';
import {ValueRow} from '../../../components/Row';
import {getResultKelvin} from '../../../domain/cct/gelMatches';
import {
  getStopLoss,
  getTotalMiredShift,
  type Gel,
} from '../../../domain/gels/gels';
import {intl} from '../../../helpers/intl';
import {formatFigure} from '../figureText';
import {messages} from '../messages';
import {useSolver} from '../solver/useSolver';
import {useModifiers} from '../useModifiers';
import {useUnits} from '../useUnits';

function describeColorShift(
  gels: Gel[],
  sourceKelvin: number | undefined,
): string | null {
  if (gels.some(gel => gel.miredShift === null)) {
    return intl.formatMessage(messages.unknownShift);
  }
  const miredShift = getTotalMiredShift(gels);
  if (miredShift === 0) {
    return null;
  }
  const resultKelvin = sourceKelvin && getResultKelvin(sourceKelvin, gels);
  return resultKelvin
    ? intl.formatMessage(messages.kelvinChange, {
        sourceKelvin,
        resultKelvin,
      })
    : formatMiredShift(miredShift);
}

export function StackSummary() {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const {gels, transmission} = useModifiers();
  const {solution} = useSolver();
  const stops =
    transmission === null ? null : round(getStopLoss(transmission), 1);
  const colorShift = describeColorShift(gels, solution?.output.kelvin);
  return (
    <RowGroup>
      <Card>
        <Readout
          label={formatMessage(messages.totalLoss)}
          value={stops === null ? null : String(stops)}
          unit={formatMessage(messages.stopsUnit, {stops: stops ?? 0})}
          caption={
            transmission === null
              ? formatMessage(messages.dimmerInvalid)
              : formatMessage(messages.transmission, {
                  percent: formatFigure(transmission * 100),
                })
          }
        />
      </Card>
      {solution && (
        <ValueRow
          label={formatMessage(messages.illuminance)}
          value={formatMessage(messages.levelAt, {
            level: units.formatIlluminance(solution.lux),
            distance: units.formatDistance(solution.distanceMeters),
          })}
        />
      )}
      {colorShift && (
        <ValueRow
          label={formatMessage(messages.colorShift)}
          value={colorShift}
        />
      )}
    </RowGroup>
  );
}
