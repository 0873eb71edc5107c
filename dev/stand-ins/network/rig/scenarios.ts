import range from 'lodash-es/range';
import type {DmxProtocol} from '../../../../domain/network/universes';

export interface SimulatedConsole {
  name: string;
  address: string;
  /** Repeated to fill the CID. */
  cidByte: number;
  priority: number;
  protocols: DmxProtocol[];
  /** Show universes. Universe 1 goes out as Art-Net 0. */
  universes: number[];
  /** Sends only to the nodes, so the phone hears no levels. */
  isUnicast?: boolean;
  omitsDiscovery?: boolean;
  /** Every frame whose number is a multiple of this is lost. */
  lossInterval?: number;
  /** Slots of universe 1 that change for a single frame at intervals. */
  flickerSlots?: number[];
  /** The first slots of each universe change on every frame. */
  effectSlotCount?: number;
}

export interface SimulatedNode {
  name: string;
  address: string;
  mac: string | null;
  /** The Art-Net Port-Address of each output. */
  portAddresses: number[];
}

export interface Scenario {
  consoles: SimulatedConsole[];
  nodes: SimulatedNode[];
}

const MAIN: SimulatedConsole = {
  name: 'FOH Console',
  address: '10.101.90.101',
  cidByte: 0xa1,
  priority: 100,
  protocols: ['sacn', 'artnet'],
  universes: range(1, 7),
};
const BACKUP: SimulatedConsole = {
  ...MAIN,
  name: 'Backup',
  address: '10.101.90.102',
  cidByte: 0xb2,
  priority: 90,
  protocols: ['sacn'],
};

function createNode(
  name: string,
  hostNumber: number,
  portAddresses: number[],
): SimulatedNode {
  const mac = `02:54:48:00:00:${hostNumber.toString(16).padStart(2, '0')}`;
  return {name, address: `10.101.50.${hostNumber}`, mac, portAddresses};
}

const TRUSS_1 = createNode('Truss 1 SL', 21, [0, 1, 2, 3]);
const TRUSS_2 = createNode('Truss 2 SL', 22, [0, 1, 4, 5]);
const FLOOR = createNode('Floor Package', 23, [2, 2, 3, 3, 5, 5, 0, 1]);
const FLOOR_ON_OTHER_SUBNET = {...FLOOR, address: '2.0.0.14'};

const HEALTHY: Scenario = {
  consoles: [MAIN, BACKUP],
  nodes: [TRUSS_1, TRUSS_2, FLOOR],
};
const changeConsoles = (changes: Partial<SimulatedConsole>) =>
  HEALTHY.consoles.map(sender => ({...sender, ...changes}));
const WITHOUT_UNIVERSE_5 = changeConsoles({universes: [1, 2, 3, 4, 6]});

function createFestivalRig(nodeCount: number, universeCount: number): Scenario {
  return {
    consoles: [
      {
        ...MAIN,
        name: 'Festival main stage lighting console, front of house tower',
        universes: range(1, universeCount + 1),
      },
      BACKUP,
    ],
    nodes: range(20, 20 + nodeCount).map(number =>
      createNode(
        `Upstage video wall surround, ladder ${number}, four-port node`,
        number,
        [0, 1, 2, number % universeCount],
      ),
    ),
  };
}

const createEffectRig = (effectSlotCount: number): Scenario => ({
  ...HEALTHY,
  consoles: changeConsoles({effectSlotCount}),
});

/** The rig of the sample show. Each Rig Check finding has the scenario of its name. */
export const SCENARIOS = {
  healthy: HEALTHY,
  healthyUnicast: {...HEALTHY, consoles: changeConsoles({isUnicast: true})},
  loadIn: {
    consoles: WITHOUT_UNIVERSE_5,
    nodes: [TRUSS_1, TRUSS_2, FLOOR_ON_OTHER_SUBNET],
  },
  flicker: {
    ...HEALTHY,
    consoles: [{...MAIN, flickerSlots: [8, 11, 88]}, BACKUP],
  },
  noData: {...HEALTHY, consoles: WITHOUT_UNIVERSE_5},
  unchecked: {consoles: changeConsoles({isUnicast: true}), nodes: [TRUSS_1]},
  idleOutputs: {...HEALTHY, consoles: [WITHOUT_UNIVERSE_5[0], BACKUP]},
  idleNodes: {...HEALTHY, consoles: changeConsoles({protocols: ['sacn']})},
  tie: {...HEALTHY, consoles: changeConsoles({priority: 100})},
  unpatchedPorts: {
    ...HEALTHY,
    nodes: [{...TRUSS_1, portAddresses: [0, 1, 2, 11]}, TRUSS_2, FLOOR],
  },
  offByOne: {
    ...HEALTHY,
    nodes: HEALTHY.nodes.map(node => ({
      ...node,
      portAddresses: node.portAddresses.map(portAddress => portAddress + 1),
    })),
  },
  duplicateAddress: {
    ...HEALTHY,
    nodes: [TRUSS_1, {...TRUSS_2, address: TRUSS_1.address}, FLOOR],
  },
  duplicateCid: {...HEALTHY, consoles: changeConsoles({cidByte: 0})},
  otherSubnet: {...HEALTHY, nodes: [TRUSS_1, TRUSS_2, FLOOR_ON_OTHER_SUBNET]},
  phoneSubnet: {
    consoles: [
      {...MAIN, address: '2.0.0.1'},
      {...BACKUP, address: '2.0.0.2'},
    ],
    nodes: [FLOOR_ON_OTHER_SUBNET],
  },
  packetLoss: {...HEALTHY, consoles: [{...MAIN, lossInterval: 12}, BACKUP]},
  changedAddress: {
    ...HEALTHY,
    nodes: [{...createNode('Spare Node', 41, [5, 5]), mac: null}],
  },
  smallEffect: createEffectRig(48),
  largeEffect: createEffectRig(480),
  manyUniverses: {...HEALTHY, consoles: [{...MAIN, universes: range(1, 61)}]},
  medium: createFestivalRig(23, 8),
  large: createFestivalRig(230, 16),
  silent: {consoles: [], nodes: []},
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
