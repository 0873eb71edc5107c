import type {DmxProtocol} from '../../network/universes';
import {DEFAULT_PRIORITY} from '../../sacn/layout';

export interface OutputSettings {
  protocol: DmxProtocol;
  sacnDestination: 'multicast' | 'unicast';
  artNetDestination: 'nodes' | 'unicast' | 'broadcast';
  /** Dotted IPv4. Valid whenever the protocol's destination is unicast. */
  unicastAddress: string;
  /** 0..200 */
  priority: number;
  /** Sends start code 0xDD, which claims only the controlled slots. */
  usesSlotPriority: boolean;
  /** Empty for the default, which is made from the app and device names. */
  sourceName: string;
}

export const DEFAULT_OUTPUT_SETTINGS: OutputSettings = {
  protocol: 'sacn',
  sacnDestination: 'multicast',
  artNetDestination: 'nodes',
  unicastAddress: '',
  priority: DEFAULT_PRIORITY,
  usesSlotPriority: true,
  sourceName: '',
};

/** Fixed for one run of the output. */
export interface OutputConfig extends OutputSettings {
  /** The 16-byte sACN component identifier of this installation. */
  cid: Uint8Array;
  /** The Art-Net Port-Address of show universe 1. */
  firstArtNetUniverse: number;
}
