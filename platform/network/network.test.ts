import NetInfo from '@react-native-community/netinfo';
import range from 'lodash-es/range';
import {Platform} from 'react-native';
import {createObservable} from '../../domain/events/Observable';
import {getMulticastGroup} from '../../domain/sacn/layout';
import type {Socket} from '../../services/network/Transport';
import {nativeInterfaces} from '../../test/fakes/libraries/showNetwork';
import {udpNetwork} from '../../test/fakes/libraries/udp';
import {createNetworkServices} from '.';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@trimheight/show-network', () =>
  require('../../test/fakes/libraries/showNetwork'),
);
jest.mock('react-native-udp', () => require('../../test/fakes/libraries/udp'));

const PORT = 5568;
const GROUP = '239.255.0.1';
const WIFI = {
  name: 'wlan0',
  isWifi: true,
  address: '10.0.0.2',
  prefixLength: 8,
};
const ETHERNET = {...WIFI, name: 'eth0', isWifi: false, address: '2.0.0.2'};

const openSockets: Socket[] = [];
const waitForNativeCalls = () => jest.advanceTimersByTimeAsync(100);
const listNativeSockets = () => [...udpNetwork.sockets.values()];

async function startServices(interfaces = [WIFI]) {
  nativeInterfaces.setValue(interfaces);
  const isForeground = createObservable(true);
  const {showNetwork, transport} = createNetworkServices({
    lifecycle: {isForeground},
  });
  await waitForNativeCalls();

  async function openSocket(groups = [GROUP], port = PORT) {
    const received: number[][] = [];
    const socket = transport.openSocket(port, bytes =>
      received.push([...bytes]),
    );
    openSockets.push(socket);
    socket.setGroups(groups);
    await waitForNativeCalls();
    return {socket, received};
  }

  return {showNetwork, transport, isForeground, openSocket};
}

beforeEach(() => {
  jest.useFakeTimers();
  udpNetwork.reset();
});

afterEach(async () => {
  openSockets.splice(0).forEach(socket => socket.close());
  await waitForNativeCalls();
});

describe('interfaces', () => {
  test('turns off the internet probe of netinfo', async () => {
    await startServices();

    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });

  test.each([
    ['Ethernet over Wi-Fi', ETHERNET, 'ethernet'],
    [
      'Wi-Fi over a self-assigned address',
      {...ETHERNET, address: '169.254.1.2'},
      'wifi',
    ],
  ])('prefers %s', async (_, wired, expectedKind) => {
    const {showNetwork} = await startServices([WIFI, wired]);

    expect(showNetwork.activeInterface.getValue()?.kind).toBe(expectedKind);
  });

  test('moves sockets and groups to the selected interface', async () => {
    const {showNetwork, openSocket} = await startServices([WIFI, ETHERNET]);
    await openSocket();

    showNetwork.selectInterface('wlan0');
    await waitForNativeCalls();

    expect(listNativeSockets()).toEqual([
      {port: PORT, interfaceName: 'wlan0', groups: new Set([GROUP])},
    ]);
  });

  test('receives again after the network drops and returns', async () => {
    const {received} = await (await startServices()).openSocket();

    nativeInterfaces.setValue([]);
    await waitForNativeCalls();
    nativeInterfaces.setValue([WIFI]);
    await waitForNativeCalls();
    udpNetwork.deliver(PORT, GROUP, [1]);

    expect(received).toEqual([[1]]);
  });
});

describe('reception', () => {
  test.each(['android', 'ios'] as const)(
    'joins a group on a silent network on %s',
    async os => {
      jest.replaceProperty(Platform, 'OS', os);
      const {received} = await (await startServices()).openSocket();

      udpNetwork.deliver(PORT, GROUP, [1]);

      expect(received).toEqual([[1]]);
    },
  );

  test('shares one native socket between the clients of a port', async () => {
    const {openSocket} = await startServices();
    const clients = [await openSocket(), await openSocket()];

    udpNetwork.deliver(PORT, GROUP, [0, 128, 255]);

    expect(listNativeSockets()).toHaveLength(1);
    clients.forEach(({received}) => expect(received).toEqual([[0, 128, 255]]));
  });

  test('leaves only the groups that no other client uses', async () => {
    const {openSocket} = await startServices();
    await openSocket();
    const {socket} = await openSocket([GROUP, '239.255.0.2']);

    socket.close();
    await waitForNativeCalls();

    expect(listNativeSockets()[0].groups).toEqual(new Set([GROUP]));
  });

  test('receives more than 20 groups', async () => {
    const universes = range(1, 65);
    const {openSocket} = await startServices();
    const {received} = await openSocket(universes.map(getMulticastGroup));

    universes.forEach(universe =>
      udpNetwork.deliver(PORT, getMulticastGroup(universe), [universe]),
    );

    expect(received.flat()).toEqual(universes);
  });

  test('delivers each broadcast once when the port has several sockets', async () => {
    const {openSocket} = await startServices();
    const {received} = await openSocket(range(1, 30).map(getMulticastGroup));

    udpNetwork.deliver(PORT, null, [7]);
    udpNetwork.deliver(PORT, null, [7]);

    expect(received).toEqual([[7], [7]]);
  });

  test("discards the phone's own packets", async () => {
    const {received} = await (await startServices()).openSocket();

    udpNetwork.deliver(PORT, null, [1], WIFI.address);

    expect(received).toEqual([]);
  });

  test('releases every native socket and timer on close', async () => {
    const {openSocket} = await startServices();
    const {socket} = await openSocket(range(1, 30).map(getMulticastGroup));

    socket.close();
    await waitForNativeCalls();

    expect(listNativeSockets()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('sending', () => {
  test('sends packets in order that were queued before the bind and the close', async () => {
    const socket = (await startServices()).transport.openSocket(PORT);

    [1, 2, 3].forEach(value => socket.send(Uint8Array.of(value), GROUP));
    socket.close();
    await waitForNativeCalls();

    expect(udpNetwork.sentPackets).toEqual(
      [1, 2, 3].map(value => ({bytes: [value], address: GROUP, port: PORT})),
    );
  });

  test.each(['android', 'ios'] as const)(
    'sends a broadcast on %s',
    async os => {
      jest.replaceProperty(Platform, 'OS', os);
      const socket = (await startServices()).transport.openSocket(PORT);
      openSockets.push(socket);

      socket.send(Uint8Array.of(1), '10.255.255.255');
      await waitForNativeCalls();

      expect(udpNetwork.sentPackets).toEqual([
        {bytes: [1], address: '10.255.255.255', port: PORT},
      ]);
    },
  );

  test('rejects a send to an unreachable host', async () => {
    const {socket} = await (await startServices()).openSocket();
    udpNetwork.unreachableAddresses.add('10.0.0.7');
    const onError = jest.fn();

    socket.send(Uint8Array.of(1), '10.0.0.7').catch(onError);
    await waitForNativeCalls();

    expect(onError).toHaveBeenCalledWith(new Error('EHOSTUNREACH'));
  });
});

describe('failures', () => {
  test('reports a refused bind and keeps no socket', async () => {
    const {socket} = await (await startServices()).openSocket([], 319);

    expect(socket.failure.getValue()).toEqual({
      kind: 'bind',
      port: 319,
      reason: 'EACCES',
    });
    expect(listNativeSockets()).toEqual([]);
  });

  test('reports a failed join until a retry succeeds', async () => {
    udpNetwork.unreachableAddresses.add(GROUP);
    const {socket} = await (await startServices()).openSocket();
    expect(socket.failure.getValue()).toMatchObject({kind: 'join'});

    udpNetwork.unreachableAddresses.clear();
    await jest.advanceTimersByTimeAsync(2100);

    expect(socket.failure.getValue()).toBeNull();
  });

  test('joins the groups that follow a failed join', async () => {
    udpNetwork.unreachableAddresses.add('239.255.0.2');
    const {openSocket} = await startServices();
    const {received} = await openSocket(['239.255.0.2', GROUP]);

    udpNetwork.deliver(PORT, GROUP, [1]);

    expect(received).toEqual([[1]]);
  });

  test('reports and replaces a socket that the system closed', async () => {
    const {socket, received} = await (await startServices()).openSocket();

    udpNetwork.closeFromSystem('ENOTCONN');
    expect(socket.failure.getValue()).toMatchObject({kind: 'closed'});
    await jest.advanceTimersByTimeAsync(2100);
    udpNetwork.deliver(PORT, GROUP, [1]);

    expect(received).toEqual([[1]]);
  });

  test('replaces a silently closed socket on return to the foreground', async () => {
    const {isForeground, openSocket} = await startServices();
    const {received} = await openSocket();
    isForeground.setValue(false);
    listNativeSockets()[0].port = undefined;

    isForeground.setValue(true);
    await waitForNativeCalls();
    udpNetwork.deliver(PORT, GROUP, [1]);

    expect(received).toEqual([[1]]);
  });
});
