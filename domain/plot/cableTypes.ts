export type Signal = 'data' | 'power';

interface CableDefinition {
  name: string;
  signal: Signal;
  /** The usual limit for one run. */
  maxLengthMeters?: number;
}

const definitions = {
  dmx: {name: 'DMX', signal: 'data', maxLengthMeters: 300},
  ethernet: {name: 'Ethernet', signal: 'data', maxLengthMeters: 100},
  fiber: {name: 'Fibre', signal: 'data'},
  power: {name: 'Power', signal: 'power'},
  multicable: {name: 'Multicable', signal: 'power'},
  feeder: {name: 'Feeder', signal: 'power'},
} satisfies Record<string, CableDefinition>;

export type CableType = keyof typeof definitions;
export const CABLE_DEFINITIONS: Record<CableType, CableDefinition> =
  definitions;
export const CABLE_TYPES = Object.keys(definitions) as CableType[];
