import {readNumberField} from '../../components/forms/readNumberField';
import type {Exposure} from '../../domain/photometrics/exposure';
import {useCalculatorState} from '../../store/calculators/useCalculatorState';
import {FRAME_RATE_RULE, ISO_RULE, SHUTTER_ANGLE_RULE} from './fieldRules';

export function useExposure() {
  const [{isoText, frameRateText, shutterAngleText, meterConstant}] =
    useCalculatorState('exposure');
  const iso = readNumberField(isoText, ISO_RULE);
  const frameRate = readNumberField(frameRateText, FRAME_RATE_RULE);
  const shutterAngle = readNumberField(shutterAngleText, SHUTTER_ANGLE_RULE);
  const exposure: Exposure | null =
    iso.value && frameRate.value && shutterAngle.value
      ? {
          iso: iso.value,
          framesPerSecond: frameRate.value,
          shutterAngleDeg: shutterAngle.value,
          meterConstant,
        }
      : null;
  return {exposure, fields: {iso, frameRate, shutterAngle}};
}
