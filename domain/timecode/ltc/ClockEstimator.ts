import FFT from 'fft.js';
import type {SampleHistory} from './SampleHistory';

/** History is resampled to this rate, so that the cost is the same at every sample rate. */
const ANALYSIS_RATE_HZ = 24000;
const FFT_SIZE = 2048;
const BIN_WIDTH_HZ = ANALYSIS_RATE_HZ / FFT_SIZE;
/** About a third of a half bit, in analysis samples. */
const EDGE_WIDTH = 2;
/** From under half speed at 24 fps to over double speed at 30 fps. */
const MIN_HALF_BIT_RATE_HZ = 1800;
const MAX_HALF_BIT_RATE_HZ = 10000;
/** Noise alone seldom has a bin with this multiple of the mean power. */
const MIN_PEAK_RATIO = 15;
/** The harmonics of the bit rate that the strongest line may be, likeliest first. */
const HARMONIC_NUMBERS = [2, 1, 4, 3];
/** 24, 25 and 30 fps at normal speed. */
const NOMINAL_HALF_BIT_RATES_HZ = [3840, 4000, 4800];

export const ANALYSIS_DURATION_SECONDS =
  (FFT_SIZE + 2 * EDGE_WIDTH) / ANALYSIS_RATE_HZ;

/** Finds the bit rate from the spectrum of the edge energy, which has a line at each of its harmonics. */
export class ClockEstimator {
  private readonly fft = new FFT(FFT_SIZE);
  private readonly integrals = new Array<number>(
    FFT_SIZE + 2 * EDGE_WIDTH,
  ).fill(0);
  private readonly energies = new Array<number>(FFT_SIZE).fill(0);
  private readonly spectrum: number[] = this.fft.createComplexArray();
  private nominalRateIndex = 0;

  constructor(
    private readonly history: SampleHistory,
    private readonly sampleRate: number,
  ) {}

  /** Returns the half-bit periods, in samples, that the latest audio may have. */
  listCandidatePeriods(): number[] {
    this.measureEdgeEnergies();
    const lineHz = this.findStrongestLineHz();
    if (lineHz === null) {
      return [];
    }
    const ratesHz = HARMONIC_NUMBERS.map(
      harmonicNumber => (2 * lineHz) / harmonicNumber,
    ).filter(
      rateHz =>
        rateHz >= MIN_HALF_BIT_RATE_HZ && rateHz <= MAX_HALF_BIT_RATE_HZ,
    );
    // The line may belong to a tone or to mains buzz, so the nominal rates are also tried in turn.
    this.nominalRateIndex =
      (this.nominalRateIndex + 1) % NOMINAL_HALF_BIT_RATES_HZ.length;
    return [...ratesHz, NOMINAL_HALF_BIT_RATES_HZ[this.nominalRateIndex]].map(
      rateHz => this.sampleRate / rateHz,
    );
  }

  private measureEdgeEnergies(): void {
    const {history, integrals, energies} = this;
    const step = this.sampleRate / ANALYSIS_RATE_HZ;
    history.readIntegrals(
      history.endPosition - integrals.length * step,
      step,
      integrals,
    );
    for (let index = 0; index < FFT_SIZE; index++) {
      const edge =
        integrals[index] -
        2 * integrals[index + EDGE_WIDTH] +
        integrals[index + 2 * EDGE_WIDTH];
      energies[index] = edge * edge;
    }
  }

  private findStrongestLineHz(): number | null {
    const {spectrum} = this;
    this.fft.realTransform(spectrum, this.energies);
    const firstBin = Math.floor(MIN_HALF_BIT_RATE_HZ / 2 / BIN_WIDTH_HZ);
    const endBin = Math.ceil(MAX_HALF_BIT_RATE_HZ / BIN_WIDTH_HZ);
    let totalPower = 0;
    let peakPower = 0;
    let peakBin = 0;
    for (let bin = firstBin; bin < endBin; bin++) {
      const real = spectrum[2 * bin];
      const imaginary = spectrum[2 * bin + 1];
      const power = real * real + imaginary * imaginary;
      totalPower += power;
      if (power > peakPower) {
        peakPower = power;
        peakBin = bin;
      }
    }
    const meanPower = totalPower / (endBin - firstBin);
    return peakPower > MIN_PEAK_RATIO * meanPower
      ? peakBin * BIN_WIDTH_HZ
      : null;
  }
}
