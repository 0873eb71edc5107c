import {
  getBroadcastAddress,
  getNeighborAddress,
  getSubnetMask,
  isInSubnet,
  parseIpAddress,
} from './ipv4';
import {parseMacAddress} from './records';
import {getNetworkUniverse, getShowUniverse} from './universes';

test.each([
  ['2.0.0.14', 8, '255.0.0.0', '2.255.255.255', '2.0.0.1'],
  ['192.168.4.1', 22, '255.255.252.0', '192.168.7.255', '192.168.4.2'],
])(
  'derives the addresses of %s/%d',
  (address, prefixLength, mask, broadcast, neighbor) => {
    expect(getSubnetMask(prefixLength)).toBe(mask);
    expect(getBroadcastAddress({address, prefixLength})).toBe(broadcast);
    expect(getNeighborAddress({address, prefixLength})).toBe(neighbor);
  },
);

test.each([
  ['10.101.255.1', true],
  ['10.102.0.1', false],
])('decides whether %s is in 10.101.50.12/16', (address, expected) => {
  expect(isInSubnet(address, {address: '10.101.50.12', prefixLength: 16})).toBe(
    expected,
  );
});

test.each([
  [' 010.101.050.002 ', '10.101.50.2'],
  ['10,101,50,2', '10.101.50.2'],
  ['10.101.50', null],
  ['10.101.50.256', null],
  ['10.0.0.1/admin', null],
])('parses the IP address %j as %j', (text, expected) => {
  expect(parseIpAddress(text)).toBe(expected);
});

test.each([
  ['00-1A-2B-3C-4D-5E', '00:1a:2b:3c:4d:5e'],
  ['001a.2b3c.4d5e', '00:1a:2b:3c:4d:5e'],
  ['00:1a:2b:3c:4d', null],
  ['00:00:00:00:00:00', null],
])('parses the MAC address %j as %j', (text, expected) => {
  expect(parseMacAddress(text)).toBe(expected);
});

test.each([0, 1])(
  'maps show universe 1 to Art-Net %d and back',
  firstArtNetUniverse => {
    const networkUniverse = getNetworkUniverse(
      'artnet',
      1,
      firstArtNetUniverse,
    );

    expect(networkUniverse.universe).toBe(firstArtNetUniverse);
    expect(getShowUniverse(networkUniverse, firstArtNetUniverse)).toBe(1);
  },
);
