export interface Reading {
  distanceMeters: number;
  lux: number;
}

/** Peak candela, or at least one on-axis reading, with distance rising and lux falling. */
export type Intensity = {candela: number} | {readings: Reading[]};

/** Full widths. Beam is to 50% of the peak, and field to 10%. An absent angle is unknown. */
export interface BeamAngles {
  beamAngleDeg?: number;
  fieldAngleDeg?: number;
  /** The other axis of an oval beam. */
  crossBeamAngleDeg?: number;
  crossFieldAngleDeg?: number;
  /** An advertised angle with no stated threshold. */
  nominalAngleDeg?: number;
}

export type LightOutput = Intensity &
  BeamAngles & {
    /** The largest dimension of the luminous opening. */
    sizeMeters?: number;
    kelvin?: number;
    /** As on a cyc light, whose beam is not a cone. */
    isPeakOffAxis?: boolean;
  };
