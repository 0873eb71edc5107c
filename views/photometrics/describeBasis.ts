import {
  getBasis,
  getFarFieldMeters,
  isLevelReliable,
} from '../../domain/photometrics/illuminance';
import type {LightOutput} from '../../domain/photometrics/LightOutput';
import {intl} from '../../helpers/intl';
import {messages} from './messages';
import type {Units} from './useUnits';

/** Says how the level at a distance was obtained. */
export function describeBasis(
  output: LightOutput,
  distanceMeters: number,
  units: Units,
) {
  const basis = getBasis(output, distanceMeters);
  return {
    isReliable: isLevelReliable(output, distanceMeters),
    text: intl.formatMessage(messages[`basis.${basis}`], {
      distance: units.formatDistance(getFarFieldMeters(output)),
    }),
  };
}
