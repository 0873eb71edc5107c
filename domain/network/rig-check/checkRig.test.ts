import range from 'lodash-es/range';
import {WIFI_INTERFACE} from '../../../dev/stand-ins/network/interfaces';
import {
  SCENARIOS,
  type Scenario,
} from '../../../dev/stand-ins/network/rig/scenarios';
import {startSimulatedRig} from '../../../dev/stand-ins/network/rig/startSimulatedRig';
import {systemClock} from '../../../services/systemClock';
import {createNetworkFakes} from '../../../test/fakes/network';
import {startScan, type Scan} from '../survey/startScan';
import {checkRig} from './checkRig';

const FRAMES_PER_SECOND = 8;
const SHOW_UNIVERSES = range(1, 7);
const [MAIN, BACKUP] = SCENARIOS.healthy.consoles;
const [NODE, OTHER_NODE] = SCENARIOS.healthy.nodes;

function scanRig(
  scenario: Scenario,
  patchedUniverses = SHOW_UNIVERSES,
  firstArtNetUniverse = 0,
) {
  const {transport} = createNetworkFakes();
  const stopRig = startSimulatedRig(
    transport,
    () => scenario,
    FRAMES_PER_SECOND,
  );
  let scan: Scan | undefined;
  let maxGroupCount = 0;
  startScan(
    {clock: systemClock, transport},
    {networkInterface: WIFI_INTERFACE, patchedUniverses},
    update => {
      scan = update;
    },
  );
  while (!scan?.isComplete) {
    maxGroupCount = Math.max(
      maxGroupCount,
      transport.listJoinedGroups().length,
    );
    jest.advanceTimersByTime(500);
  }
  stopRig();
  return {
    transport,
    scan,
    maxGroupCount,
    findings: checkRig({...scan, patchedUniverses, firstArtNetUniverse}),
  };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
});

describe('scan', () => {
  test('joins discovery and at most eight universes at a time', () => {
    expect(scanRig(SCENARIOS.silent, range(1, 65)).maxGroupCount).toBe(1 + 8);
  });

  test('continues until it has sampled the last of 64 patched universes', () => {
    const consoles = [{...MAIN, protocols: ['sacn' as const], universes: [64]}];

    expect(
      scanRig({consoles, nodes: []}, range(1, 65)).scan.sources,
    ).toMatchObject([{universe: 64}]);
  });

  test('samples a universe that only discovery names', () => {
    const consoles = [
      {...MAIN, protocols: ['sacn' as const], universes: [500]},
    ];

    expect(scanRig({consoles, nodes: []}).scan.sources).toMatchObject([
      {universe: 500},
    ]);
  });

  test('Hog 4: finds a source on a low universe that is neither patched nor announced', () => {
    const consoles = [
      {
        ...MAIN,
        protocols: ['sacn' as const],
        universes: [12],
        omitsDiscovery: true,
      },
    ];

    expect(scanRig({consoles, nodes: []}).scan.sources).toMatchObject([
      {universe: 12},
    ]);
  });

  test('Showtec Node 8: sends only ArtPoll, from port 6454 to the directed broadcast address', () => {
    const {sentPackets} = scanRig(SCENARIOS.silent).transport;

    expect(
      sentPackets.map(({bytes, port, destinationAddress}) => [
        bytes[9],
        port,
        destinationAddress,
      ]),
    ).toEqual(Array(4).fill([0x20, 6454, '10.101.255.255']));
  });

  test('releases its sockets and timers when it completes', () => {
    expect(scanRig(SCENARIOS.silent).transport.listOpenPorts()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('findings', () => {
  test.each(['healthy', 'healthyUnicast'] as const)(
    'finds nothing in the %s rig',
    name => {
      expect(scanRig(SCENARIOS[name]).findings).toEqual([]);
    },
  );

  test.each([
    {kind: 'noData', device: {name: 'Truss 2 SL'}, showUniverses: [5]},
    {kind: 'unchecked', showUniverses: [5, 6]},
    {kind: 'idleOutputs', device: {name: 'Truss 2 SL'}, showUniverses: [5]},
    {kind: 'idleNodes', devices: {length: 3}},
    {
      kind: 'tie',
      priority: 100,
      sourceTitles: ['FOH Console', 'Backup'],
      universes: SHOW_UNIVERSES,
    },
    {
      kind: 'unpatchedPorts',
      device: {name: 'Truss 1 SL'},
      ports: [{portNumber: 4, universe: 11}],
    },
    {
      kind: 'offByOne',
      protocol: 'artnet',
      universes: range(1, 7),
      expectedUniverses: range(0, 6),
    },
    {kind: 'duplicateAddress', ip: '10.101.50.21'},
    {kind: 'duplicateCid', ips: ['10.101.90.101', '10.101.90.102']},
    {kind: 'otherSubnet', device: {ip: '2.0.0.14'}},
    {kind: 'phoneSubnet', devices: {length: 3}},
    {
      kind: 'packetLoss',
      sourceTitle: 'FOH Console',
      lostFraction: expect.closeTo(1 / 12),
    },
  ] as const)('reports only $kind in the scenario of that name', expected => {
    expect(scanRig(SCENARIOS[expected.kind]).findings).toMatchObject([
      expected,
    ]);
  });

  test('reports the one node that is off by one', () => {
    const consoles = [{...MAIN, isUnicast: true}];
    const nodes = [NODE, {...OTHER_NODE, portAddresses: [5, 6]}];

    expect(scanRig({consoles, nodes}).findings[0]).toMatchObject({
      kind: 'offByOne',
      devices: [{name: OTHER_NODE.name}],
      expectedUniverses: [4, 5],
    });
  });

  test('reports a console whose Art-Net is off by one', () => {
    const consoles = [
      {
        ...MAIN,
        protocols: ['artnet' as const],
        universes: [2, 3],
        omitsDiscovery: true,
      },
    ];

    expect(scanRig({consoles, nodes: []}, [1, 2]).findings[0]).toMatchObject({
      kind: 'offByOne',
      universes: [1, 2],
      expectedUniverses: [0, 1],
    });
  });

  test('reports no off-by-one for a neighboring sender when the patch arrives by unicast', () => {
    const mediaServer = {...BACKUP, universes: [7]};
    const consoles = [
      {...MAIN, isUnicast: true, omitsDiscovery: true},
      mediaServer,
    ];

    expect(scanRig({...SCENARIOS.healthy, consoles}).findings).toEqual([]);
  });

  test('numbers an unchecked universe as Art-Net when the rig has no sACN', () => {
    expect(scanRig({consoles: [], nodes: [NODE]}, [9]).findings).toContainEqual(
      {
        kind: 'unchecked',
        showUniverses: [9],
        firstUniverse: {protocol: 'artnet', universe: 8},
      },
    );
  });

  test('names tied Art-Net senders after their devices', () => {
    const consoles = [MAIN, BACKUP].map(sender => ({
      ...sender,
      protocols: ['artnet' as const],
      universes: [1],
    }));

    expect(scanRig({consoles, nodes: []}, [1]).findings).toMatchObject([
      {kind: 'tie', sourceTitles: ['FOH Console', 'Backup']},
    ]);
  });

  test('accepts Art-Net from 1 when the setting says so', () => {
    const consoles = [
      {
        ...MAIN,
        protocols: ['artnet' as const],
        universes: [2],
        omitsDiscovery: true,
      },
    ];

    expect(
      scanRig({consoles, nodes: [{...NODE, portAddresses: [1]}]}, [1], 1)
        .findings,
    ).toEqual([]);
  });

  test('reports no unpatched port when there is no patch', () => {
    expect(scanRig(SCENARIOS.healthyUnicast, []).findings).toEqual([]);
  });
});
