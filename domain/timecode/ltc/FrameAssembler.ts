import {
  DATA_BIT_COUNT,
  decodeFrameBits,
  FRAME_BIT_COUNT,
  HALF_BITS_PER_FRAME,
  type FrameContent,
} from './frameBits';
import {getConfidence, hasConflictingBit} from './frameQuality';

/** The sync word with the bit received last as the least significant. */
const FORWARD_SYNC_WORD = 0b0011111111111101;
const REVERSE_SYNC_WORD = 0b1011111111111100;
const WORD_MASK = 0xffff;
const RING_SIZE = 256;
const RING_MASK = RING_SIZE - 1;
const BOUNDARY_COUNT = FRAME_BIT_COUNT + 1;
/** Below this confidence a boundary is missing, and its bits would be guesses. */
const MIN_CONFIDENCE = 0.5;

export interface LtcFrame extends FrameContent {
  isReversed: boolean;
  /** Fractional sample positions, in order of arrival. */
  startPosition: number;
  endPosition: number;
  /** The natural log of the odds that the frame's weakest transition was read correctly. */
  confidence: number;
  /** True when the middle of a bit contradicts its boundaries. */
  hasConflict: boolean;
}

/**
 * Turns the edge at each half bit into frames. Every bit boundary has a
 * transition, and a bit is 1 when both of its boundaries go the same way.
 * Either alternate half bit may be the boundary, so both are searched for sync.
 */
export class FrameAssembler {
  hasSeenSyncWord = false;
  private readonly edges = new Float64Array(RING_SIZE);
  private readonly positions = new Float64Array(RING_SIZE);
  /** The 16 bits that end at each half bit. */
  private readonly words = new Uint16Array(RING_SIZE);
  private readonly boundaryEdges = new Float64Array(BOUNDARY_COUNT);
  private readonly middleEdges = new Float64Array(FRAME_BIT_COUNT);
  private readonly bits = new Uint8Array(FRAME_BIT_COUNT);
  private readonly frames: LtcFrame[] = [];
  private pendingFrame: LtcFrame | null = null;
  private lastIndex = 0;

  readonly addEdge = (edge: number, position: number): void => {
    const {edges, words} = this;
    const index = (this.lastIndex + 1) & RING_MASK;
    const previousIndex = (index - 2) & RING_MASK;
    const bit = edge * edges[previousIndex] > 0 ? 1 : 0;
    const word = ((words[previousIndex] << 1) | bit) & WORD_MASK;
    edges[index] = edge;
    words[index] = word;
    this.positions[index] = position;
    this.lastIndex = index;
    if (word === FORWARD_SYNC_WORD || word === REVERSE_SYNC_WORD) {
      this.hasSeenSyncWord = true;
    }

    const isReversed =
      words[(index - 2 * DATA_BIT_COUNT) & RING_MASK] === REVERSE_SYNC_WORD;
    const frame =
      word === FORWARD_SYNC_WORD || isReversed
        ? this.readFrame({isReversed: word !== FORWARD_SYNC_WORD})
        : null;

    // A filtered signal can also read, less clearly, half a bit early or late.
    const {pendingFrame} = this;
    if (
      pendingFrame &&
      (!frame || frame.confidence <= pendingFrame.confidence)
    ) {
      this.frames.push(pendingFrame);
      this.pendingFrame = null;
    } else {
      this.pendingFrame = frame;
    }
  };

  /** Returns the frames completed since the last call. They are plausible, but not confirmed. */
  takeFrames(): LtcFrame[] {
    return this.frames.splice(0);
  }

  private readFrame({isReversed}: {isReversed: boolean}): LtcFrame | null {
    const {bits, boundaryEdges, middleEdges, edges, positions, lastIndex} =
      this;
    const firstIndex = (lastIndex - HALF_BITS_PER_FRAME) & RING_MASK;
    for (let index = 0; index < BOUNDARY_COUNT; index++) {
      boundaryEdges[index] = edges[(firstIndex + 2 * index) & RING_MASK];
    }
    for (let index = 0; index < FRAME_BIT_COUNT; index++) {
      bits[index] = boundaryEdges[index] * boundaryEdges[index + 1] > 0 ? 1 : 0;
      const middleEdge = edges[(firstIndex + 2 * index + 1) & RING_MASK];
      middleEdges[index] =
        boundaryEdges[isReversed ? index + 1 : index] > 0
          ? middleEdge
          : -middleEdge;
    }
    const hasConflict = hasConflictingBit(bits, middleEdges);
    const content = decodeFrameBits(isReversed ? bits.reverse() : bits);
    const confidence = getConfidence(boundaryEdges);
    return content && confidence >= MIN_CONFIDENCE
      ? {
          ...content,
          isReversed,
          confidence,
          hasConflict,
          startPosition: positions[firstIndex],
          endPosition: positions[lastIndex],
        }
      : null;
  }
}
