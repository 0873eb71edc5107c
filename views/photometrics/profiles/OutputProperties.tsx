import {useIntl} from 'react-intl';
import {RowGroup} from '../../../components/Card';
import {ValueRow} from '../../../components/Row';
import type {LightOutput} from '../../../domain/photometrics/LightOutput';
import {formatAngles, formatCandela, listBeamWidths} from '../figureText';
import {messages} from '../messages';
import {useUnits} from '../useUnits';

export function OutputProperties({output}: {output: LightOutput}) {
  const {formatMessage} = useIntl();
  const units = useUnits();
  return (
    <RowGroup>
      {'readings' in output ? (
        output.readings.map(({distanceMeters, lux}) => (
          <ValueRow
            key={distanceMeters}
            label={formatMessage(messages.atDistance, {
              distance: units.formatDistance(distanceMeters),
            })}
            value={units.formatIlluminance(lux)}
          />
        ))
      ) : (
        <ValueRow
          label={formatMessage(messages.peakIntensity)}
          value={formatCandela(output.candela)}
        />
      )}
      {listBeamWidths(output).map(({kind, anglesDeg}) => (
        <ValueRow
          key={kind}
          label={formatMessage(messages[`${kind}Angle`])}
          value={formatAngles(anglesDeg)}
        />
      ))}
      {output.kelvin ? (
        <ValueRow
          label={formatMessage(messages.colorTemperature)}
          value={`${output.kelvin} K`}
        />
      ) : null}
    </RowGroup>
  );
}
