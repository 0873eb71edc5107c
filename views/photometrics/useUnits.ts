import type {NumberField} from '../../components/forms/readNumberField';
import {
  getLengthError,
  LENGTH_INPUT_PROPS,
} from '../../components/plot/lengthRule';
import {LUX_PER_FOOT_CANDLE} from '../../domain/photometrics/illuminance';
import {getBeamDiameter} from '../../domain/photometrics/solver';
import {
  formatLength,
  METERS_PER_FOOT,
  METERS_PER_INCH,
  parseLength,
} from '../../domain/units/length';
import {useAppSelector} from '../../store/hooks';
import {formatFigure, NO_FIGURE} from './figureText';

const NO_BREAK_SPACE = '\u00A0';

/** Reads and formats figures in the user's units of length and light level. */
export function useUnits() {
  const lengthUnit = useAppSelector(state => state.settings.lengthUnit);
  const isLux = useAppSelector(
    state => state.calculators.solver.illuminanceUnit === 'lux',
  );
  const isMetric = lengthUnit === 'meters';
  const lengthSymbol = isMetric ? 'm' : 'ft';
  const formatLux = (lux: number) => `${formatFigure(lux)} lx`;
  const formatFootCandles = (lux: number) =>
    `${formatFigure(lux / LUX_PER_FOOT_CANDLE)} fc`;

  /** These are estimates, so fractions of an inch are left out. */
  function formatDistance(meters: number | null): string {
    if (meters === null) {
      return NO_FIGURE;
    }
    return formatLength(
      isMetric
        ? meters
        : Math.round(meters / METERS_PER_INCH) * METERS_PER_INCH,
      lengthUnit,
    );
  }

  return {
    lengthSymbol,
    levelSymbol: isLux ? 'lx' : 'fc',
    metersPerUnit: isMetric ? 1 : METERS_PER_FOOT,
    luxPerUnit: isLux ? 1 : LUX_PER_FOOT_CANDLE,
    distanceInputProps: {
      unit: lengthSymbol,
      ...(isMetric ? ({inputMode: 'decimal'} as const) : LENGTH_INPUT_PROPS),
    },
    formatIlluminance: isLux ? formatLux : formatFootCandles,
    formatAlternateIlluminance: isLux ? formatFootCandles : formatLux,
    formatDistance,
    formatDiameters: (anglesDeg: number[], distanceMeters: number) =>
      anglesDeg
        .map(angleDeg =>
          formatDistance(getBeamDiameter(angleDeg, distanceMeters)).replace(
            ' ',
            NO_BREAK_SPACE,
          ),
        )
        .join(' × '),
    readDistanceField(text: string): NumberField {
      const error = getLengthError(text, {unit: lengthUnit});
      return {value: error ? null : parseLength(text, lengthUnit), error};
    },
  };
}

export type Units = ReturnType<typeof useUnits>;
