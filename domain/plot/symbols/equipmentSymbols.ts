import times from 'lodash-es/times';
import {drawBox, drawCircle, drawRoundedBox, drawRow} from './artwork';
import {defineSymbols, type Port} from './SymbolDefinition';

const RACK_UNIT = drawRoundedBox(483, 220, 20);
const LIGHTNING_BOLT = 'M25-120L-65 15H-5L-25 120L65-20H5z';
const UPLINK_PORT: Port = {id: 'uplink', signal: 'data', x: 0.5, y: 0};
const SIDE_INLET: Port = {id: 'power', signal: 'power', x: 0, y: 0.5};
const REAR_INLET: Port = {id: 'power', signal: 'power', x: 0.5, y: 0};

/** Spreads ports evenly along the front edge. */
function createFrontPorts(count: number, port: Omit<Port, 'x' | 'y'>): Port[] {
  return times(count, index => ({
    ...port,
    id: `${port.id}${index + 1}`,
    x: (index + 0.5) / count,
    y: 1,
  }));
}

function createNetworkPorts(count: number): Port[] {
  return [
    UPLINK_PORT,
    SIDE_INLET,
    ...createFrontPorts(count, {id: 'data', signal: 'data'}),
  ];
}

function createOutlets(count: number): Port[] {
  return createFrontPorts(count, {
    id: 'outlet',
    signal: 'power',
    isOutlet: true,
  });
}

export const NETWORK_SYMBOLS = defineSymbols({category: 'network'}, [
  {
    id: 'console',
    name: 'Console',
    keywords: 'desk board controller',
    ports: createNetworkPorts(3),
    artwork: {
      body: drawRoundedBox(640, 420, 24),
      detail:
        drawRow(2, 290, x => drawBox(260, 140, x, -105)) +
        drawRow(8, 72, x => `M${x} 20V170`),
      solid: drawRow(8, 72, x => drawBox(40, 22, x, 95 + x / 6)),
    },
  },
  {
    id: 'node',
    name: 'Node',
    keywords: 'gateway artnet sacn dmx',
    mount: 'rigging',
    ports: createNetworkPorts(4),
    artwork: {
      body: RACK_UNIT,
      detail:
        drawRow(4, 116, x => drawCircle(38, x, 40)) + drawBox(150, 44, 0, -58),
      solid: drawRow(4, 116, x => drawCircle(10, x, 40)),
    },
  },
  {
    id: 'switch',
    name: 'Switch',
    keywords: 'ethernet network poe',
    ports: createNetworkPorts(8),
    artwork: {
      body: RACK_UNIT,
      detail:
        drawRow(8, 57, x => drawBox(38, 40, x, 62)) +
        'M-90-62H90l-32-22M90-22H-90l32 22',
    },
  },
  {
    id: 'splitter',
    name: 'DMX splitter',
    keywords: 'opto buffer',
    mount: 'rigging',
    ports: createNetworkPorts(5),
    artwork: {
      body: RACK_UNIT,
      detail: drawRow(5, 94, x => `M0-75L${x} 60`),
      solid: drawRow(5, 94, x => drawCircle(18, x, 60)),
    },
  },
  {
    id: 'accessPoint',
    name: 'Wi-Fi access point',
    keywords: 'wireless router wifi',
    ports: createNetworkPorts(1),
    artwork: {
      body: drawCircle(130),
      detail: 'M-80-20q80-80 160 0M-48 18q48-48 96 0',
      solid: drawCircle(15, 0, 55),
    },
  },
  {
    id: 'wirelessDmx',
    name: 'Wireless DMX',
    keywords: 'crmx transmitter receiver radio',
    mount: 'rigging',
    ports: createNetworkPorts(1),
    artwork: {
      body: drawRoundedBox(220, 220, 20),
      detail: 'M0 80V-20M-40-60q-35 40 0 80M40-60q35 40 0 80',
      solid: drawCircle(15, 0, -20),
    },
  },
  {
    id: 'computer',
    name: 'Computer',
    keywords: 'laptop media server',
    ports: createNetworkPorts(1),
    artwork: {
      body: drawBox(300, 200, 0, -35) + 'M-150 65H150L190 135H-190z',
      detail: drawBox(250, 150, 0, -35),
    },
  },
  {
    id: 'device',
    name: 'Network device',
    ports: createNetworkPorts(2),
    artwork: {
      body: RACK_UNIT,
      detail: 'M-180-30H60M-180 30H60',
      solid: drawCircle(20, 160),
    },
  },
]);

export const POWER_SYMBOLS = defineSymbols({category: 'power'}, [
  {
    id: 'distribution',
    name: 'Distro',
    keywords: 'distribution box',
    ports: [REAR_INLET, ...createOutlets(6)],
    artwork: {
      body: drawRoundedBox(600, 480, 24),
      detail: drawRow(6, 94, x => drawCircle(30, x, 180)),
      solid: LIGHTNING_BOLT,
    },
  },
  {
    id: 'generator',
    name: 'Generator',
    keywords: 'genny',
    ports: createOutlets(3),
    artwork: {
      body: drawRoundedBox(2200, 1100, 60),
      detail:
        drawCircle(330) +
        'M-200 0q100-240 200 0t200 0' +
        drawRow(4, 110, x => `M${x - 750} -350v700`),
    },
  },
  {
    id: 'mainsPanel',
    name: 'Mains panel',
    keywords: 'company switch tie-in house supply',
    ports: createOutlets(3),
    artwork: {body: drawBox(700, 280), solid: 'M-350 140L350-140V140z'},
  },
  {
    id: 'dimmerRack',
    name: 'Dimmer rack',
    keywords: 'relay pack',
    ports: [
      REAR_INLET,
      {id: 'dataIn', signal: 'data', x: 0, y: 0.5},
      ...createOutlets(6),
    ],
    artwork: {
      body: drawBox(600, 700),
      detail: drawRow(6, 94, x => drawCircle(30, x, 280)),
      solid: 'M-200 100L200-180V100z',
    },
  },
  {
    id: 'lunchbox',
    name: 'Lunchbox',
    keywords: 'breakout power strip gang box',
    mount: 'rigging',
    ports: [REAR_INLET, ...createOutlets(5)],
    artwork: {
      body: drawRoundedBox(400, 200, 20),
      detail: drawRow(5, 74, x => drawBox(44, 100, x)),
    },
  },
  {
    id: 'wallOutlet',
    name: 'Wall outlet',
    keywords: 'socket receptacle',
    ports: createOutlets(1),
    artwork: {body: drawCircle(110), detail: 'M-35-55V55M35-55V55'},
  },
  {
    id: 'battery',
    name: 'Battery',
    keywords: 'ups power station',
    ports: createOutlets(2),
    artwork: {
      body: drawRoundedBox(500, 320, 24) + drawBox(40, 130, 270),
      solid: LIGHTNING_BOLT,
    },
  },
]);
