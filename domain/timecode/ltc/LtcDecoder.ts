import type {LtcFrame} from './FrameAssembler';
import {FrameSequence, type Motion} from './FrameSequence';
import {LtcDemodulator} from './LtcDemodulator';

const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 384000;
/** Each misread frame starts a sequence of its own, and must not displace the true one. */
const MAX_SEQUENCE_COUNT = 6;

/** Decodes a stream of audio. A frame is reported only when its neighbors confirm it, and none is inferred. */
export class LtcDecoder {
  private readonly demodulator: LtcDemodulator;
  /** Oldest first, so that a confirmed sequence has the first claim on a frame. */
  private sequences: FrameSequence[] = [];
  private confirmedSequence: FrameSequence | null = null;

  constructor(readonly sampleRate: number) {
    if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
      throw new RangeError(
        `sampleRate must be in ${MIN_SAMPLE_RATE}..${MAX_SAMPLE_RATE}, got ${sampleRate}`,
      );
    }
    this.demodulator = new LtcDemodulator(sampleRate);
  }

  /** Takes the next buffer, of any length, and returns the frames that it confirms. */
  decodeSamples(samples: Float32Array): LtcFrame[] {
    return this.demodulator
      .readFrames(samples)
      .flatMap(frame => this.confirmFrame(frame));
  }

  /** Describes the source of the last confirmed frame. */
  getMotion(): Motion | null {
    return this.confirmedSequence?.getMotion(this.sampleRate) ?? null;
  }

  private confirmFrame(frame: LtcFrame): LtcFrame[] {
    const sequence =
      this.sequences.find(candidate => candidate.appendFrame(frame)) ??
      new FrameSequence(frame);
    const confirmedFrames = sequence.takeConfirmedFrames();
    if (confirmedFrames.length > 0) {
      this.confirmedSequence = sequence;
      this.sequences = [sequence];
    } else if (!this.sequences.includes(sequence)) {
      this.sequences = [...this.sequences, sequence].slice(-MAX_SEQUENCE_COUNT);
    }
    return confirmedFrames;
  }
}
