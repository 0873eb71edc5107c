import {ARTNET_PORT} from '../../artnet/layout';
import {DISCOVERY_GROUP, ROOT_VECTORS, SACN_PORT} from '../../sacn/layout';
import {
  isMulticastDns,
  isPtp,
  matchAcn,
  matchAll,
  matchAt,
  type Signature,
} from './signatures';

const LLRP_ROOT_VECTOR = 0x0a;

interface ProtocolDefinition {
  name: string;
  /** No two protocols share a port. */
  ports: number[];
  /** The groups on which devices announce themselves. Groups that carry only show data are never joined. */
  groupsByPort?: Record<number, string[]>;
  isBroadcast?: boolean;
  /** Absent when the protocol can be recognized only by its port. */
  signature?: Signature;
}

const DEFINITIONS = {
  sacn: {
    name: 'sACN',
    ports: [SACN_PORT],
    groupsByPort: {[SACN_PORT]: [DISCOVERY_GROUP]},
    signature: matchAcn(Object.values(ROOT_VECTORS)),
  },
  artnet: {
    name: 'Art-Net',
    ports: [ARTNET_PORT],
    isBroadcast: true,
    signature: matchAt(0, 'Art-Net\0'),
  },
  manet3: {
    name: 'MA-Net3',
    ports: [30020],
    groupsByPort: {30020: ['236.4.1.0', '239.4.1.0']},
    signature: matchAt(0, [0x42, 0x53]),
  },
  manet2: {name: 'MA-Net2', ports: [29998, 29999]},
  hognet: {name: 'HogNet', ports: [6600]},
  llrp: {
    name: 'RDMnet LLRP',
    ports: [5569],
    groupsByPort: {5569: ['239.255.250.133', '239.255.250.134']},
    signature: matchAcn([LLRP_ROOT_VECTOR]),
  },
  pathport: {
    name: 'Pathport',
    ports: [3792],
    groupsByPort: {3792: ['239.255.237.2', '239.255.237.255']},
    signature: matchAt(0, [0xed, 0x01]),
  },
  kinet: {
    name: 'KiNET',
    ports: [6038],
    signature: matchAt(0, [0x04, 0x01, 0xdc, 0x4a]),
  },
  shownet: {
    name: 'ShowNet',
    ports: [2501],
    isBroadcast: true,
    signature: matchAt(0, [0x80, 0x8f], [0x20, 0x2f]),
  },
  espnet: {
    name: 'ESP Net',
    ports: [3333],
    isBroadcast: true,
    signature: matchAt(0, 'ESDD', 'ESPP', 'ESPR'),
  },
  sandnet: {
    name: 'SandNet',
    ports: [37895, 37900],
    groupsByPort: {37895: ['237.1.1.1']},
  },
  psn: {
    name: 'PosiStageNet',
    ports: [56565],
    groupsByPort: {56565: ['236.10.10.10']},
    signature: matchAt(0, [0x55, 0x67], [0x56, 0x67]),
  },
  rttrpm: {
    name: 'RTTrPM',
    ports: [24002],
    signature: matchAll(
      matchAt(0, [0x41, 0x54], [0x54, 0x41]),
      matchAt(2, [0x43, 0x34], [0x34, 0x43]),
    ),
  },
  osc: {
    name: 'OSC',
    ports: [8000, 8001],
    signature: matchAll(
      matchAt(0, '/', '#bundle\0'),
      bytes => bytes.length % 4 === 0,
    ),
  },
  citp: {
    name: 'CITP',
    ports: [4809],
    groupsByPort: {4809: ['239.224.0.180', '224.0.0.180']},
    signature: matchAt(0, 'CITP'),
  },
  tcnet: {
    name: 'TCNet',
    ports: [60000, 60001],
    isBroadcast: true,
    signature: matchAt(4, 'TCN'),
  },
  ipmidi: {name: 'ipMIDI', ports: [21928]},
  rtpmidi: {
    name: 'RTP-MIDI',
    ports: [5004, 5005],
    signature: matchAll(
      matchAt(0, [0xff, 0xff]),
      matchAt(2, 'IN', 'OK', 'NO', 'BY', 'CK', 'RS'),
    ),
  },
  dante: {
    name: 'Dante',
    ports: [8702, 8708],
    groupsByPort: {8702: ['224.0.0.231'], 8708: ['224.0.0.233']},
    signature: matchAt(16, 'Audinate'),
  },
  ptp: {
    name: 'PTP',
    ports: [319, 320],
    groupsByPort: {320: ['224.0.1.129']},
    signature: isPtp,
  },
  mdns: {
    name: 'mDNS',
    ports: [5353],
    groupsByPort: {5353: ['224.0.0.251']},
    signature: isMulticastDns,
  },
} satisfies Record<string, ProtocolDefinition>;

export type ProtocolId = keyof typeof DEFINITIONS;

export interface Protocol extends ProtocolDefinition {
  id: ProtocolId;
}

export const PROTOCOLS: Protocol[] = Object.entries(DEFINITIONS).map(
  ([id, definition]) => ({id: id as ProtocolId, ...definition}),
);
