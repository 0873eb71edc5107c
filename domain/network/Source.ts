import {DEFAULT_PRIORITY} from '../sacn/layout';
import {createRateMeter, type RateMeter} from './RateMeter';
import type {NetworkUniverse} from './universes';

/** What a screen shows about one sender on one universe. */
export interface SourceSummary extends NetworkUniverse {
  /** The CID for sACN; the address and physical port for Art-Net. */
  id: string;
  /** Empty for Art-Net, whose data packets carry no name. */
  name: string;
  address: string;
  status: 'live' | 'lost' | 'terminated';
  /** Art-Net has no priority, so its sources all have the default. */
  priority: number;
  /** Per-address priorities. 0 or a missing slot is not driven. */
  slotPriorities: Uint8Array | null;
  /** The latest levels. Slots past its length are not driven. */
  levels: Uint8Array;
  isPreview: boolean;
  /** Level packets only. Null during the first second. */
  packetsPerSecond: number | null;
  packetCount: number;
  lostPacketCount: number;
  outOfOrderCount: number;
}

export interface Source extends SourceSummary {
  /** Empty for Art-Net. */
  cid: Uint8Array;
  /** Null until a packet sets it. */
  sequence: number | null;
  sequenceStep: number;
  /** Art-Net only: the count of packets from its address, on all universes, at its latest packet. */
  hostPacketCount: number;
  /** Monotonic time of the latest level packet. */
  lastReceivedMs: number;
  lastAcceptedMs: number;
  slotPrioritiesReceivedMs: number;
  rateMeter: RateMeter;
}

const NO_BYTES = new Uint8Array(0);

export function createSource(
  fields: Pick<Source, 'protocol' | 'universe' | 'id' | 'address'> &
    Partial<Source>,
  timeMs: number,
): Source {
  return {
    name: '',
    status: 'live',
    priority: DEFAULT_PRIORITY,
    slotPriorities: null,
    levels: NO_BYTES,
    isPreview: false,
    packetsPerSecond: null,
    packetCount: 0,
    lostPacketCount: 0,
    outOfOrderCount: 0,
    lastReceivedMs: timeMs,
    cid: NO_BYTES,
    sequence: null,
    sequenceStep: 0,
    hostPacketCount: 0,
    lastAcceptedMs: timeMs,
    slotPrioritiesReceivedMs: timeMs,
    rateMeter: createRateMeter(),
    ...fields,
  };
}

/** True when the source takes part in the merge. */
export function isDriving(source: SourceSummary): boolean {
  return source.status === 'live' && !source.isPreview;
}

export function getSourceTitle({
  name,
  address,
}: Pick<SourceSummary, 'name' | 'address'>): string {
  return name || address;
}
