import range from 'lodash-es/range';
import {startScan, type Scan} from '../../../domain/network/survey/startScan';
import type {NetworkUniverse} from '../../../domain/network/universes';
import {createViewer} from '../../../domain/network/viewer/Viewer';
import {decodeSacnPacket} from '../../../domain/sacn/decode';
import {getMulticastGroup, SACN_PORT} from '../../../domain/sacn/layout';
import {
  createNamespacePair,
  PEER_ADDRESS,
  type NamespacePair,
} from './namespaces';
import {startOla, type Ola} from './startOla';
import {startPhone, type Phone} from './startPhone';
import {waitUntil} from './waitUntil';

/** Every value from 0 to 255 appears twice. */
const LEVELS = range(512).map(index => (index * 7 + (index >> 8)) % 256);

let namespaces: NamespacePair;
let ola: Ola;
let phone: Phone;
let stopListening: () => void;

beforeAll(async () => {
  namespaces = createNamespacePair();
  ola = await startOla(namespaces.peer, {broadcastsArtNet: true});
  phone = await startPhone(namespaces.phone);
});

afterEach(() => stopListening());

afterAll(async () => {
  await phone?.stop();
  await ola?.stop();
  namespaces?.remove();
});

async function receiveLevels(target: NetworkUniverse) {
  const {snapshot, startListening} = createViewer(phone, target);
  stopListening = startListening();
  await ola.patchOutput(target.protocol, target.universe);
  await waitUntil(async () => {
    await ola.sendLevels(target.universe, LEVELS);
    expect(snapshot.getValue().sources).toMatchObject([
      {address: PEER_ADDRESS, status: 'live'},
    ]);
  });
  return snapshot;
}

test.each([
  {protocol: 'sacn', universe: 1},
  {protocol: 'sacn', universe: 63999},
  {protocol: 'artnet', universe: 2},
] as const)("shows OLA's exact levels on $protocol $universe", async target => {
  const snapshot = await receiveLevels(target);

  expect([...snapshot.getValue().grid.levels]).toEqual(LEVELS);
});

test("ends a source on OLA's terminated packets", async () => {
  const snapshot = await receiveLevels({protocol: 'sacn', universe: 3});

  await ola.unpatchOutput('sacn');

  await waitUntil(() =>
    expect(snapshot.getValue().sources).toMatchObject([{status: 'terminated'}]),
  );
});

test('receives each packet once on the last of 64 groups', async () => {
  const sequences: number[] = [];
  const socket = phone.transport.openSocket(SACN_PORT, bytes => {
    const packet = decodeSacnPacket(bytes);
    if (packet?.kind === 'data' && packet.universe === 64) {
      sequences.push(packet.sequence);
    }
  });
  stopListening = socket.close;
  socket.setGroups(range(1, 65).map(getMulticastGroup));
  await ola.patchOutput('sacn', 64);

  await waitUntil(async () => {
    await ola.sendLevels(64, LEVELS);
    expect(sequences.length).toBeGreaterThanOrEqual(5);
  });

  expect(sequences).toEqual(
    range(sequences[0], sequences[0] + sequences.length),
  );
  expect(socket.failure.getValue()).toBeNull();
});

test('discovers OLA as one device on both protocols', async () => {
  let scan: Scan | undefined;
  await ola.patchOutput('sacn', 1);
  const networkInterface = phone.showNetwork.activeInterface.getValue()!;

  stopListening = startScan(
    phone,
    {networkInterface, patchedUniverses: [1]},
    update => (scan = update),
  );

  await waitUntil(async () => {
    await ola.sendLevels(1, LEVELS);
    expect(scan?.devices).toMatchObject([
      {
        name: 'OLA - ArtNet node',
        ip: PEER_ADDRESS,
        protocols: ['sACN', 'Art-Net'],
      },
    ]);
  });
});
