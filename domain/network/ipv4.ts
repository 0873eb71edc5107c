export interface Subnet {
  address: string;
  /** 0..32 */
  prefixLength: number;
}

// A decimal keypad offers a comma in place of the dot in many regions.
const ADDRESS_PATTERN = /^\d{1,3}([.,]\d{1,3}){3}$/;

/** Returns typed text as a canonical dotted address, or null when it is not one. */
export function parseIpAddress(text: string): string | null {
  if (!ADDRESS_PATTERN.test(text.trim())) {
    return null;
  }
  const octets = text.split(/[.,]/).map(Number);
  return octets.every(octet => octet <= 255) ? octets.join('.') : null;
}

export function splitOctets(address: string): number[] {
  return address.split('.').map(Number);
}

/** Returns the address as an unsigned 32-bit number, which also sorts it. */
export function getAddressNumber(address: string): number {
  return splitOctets(address).reduce((total, octet) => total * 256 + octet, 0);
}

function formatAddressNumber(value: number): string {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 255).join('.');
}

function getHostMask(prefixLength: number): number {
  return 2 ** (32 - prefixLength) - 1;
}

export function getSubnetMask(prefixLength: number): string {
  return formatAddressNumber(~getHostMask(prefixLength));
}

/** Returns the subnet's directed broadcast address. */
export function getBroadcastAddress({address, prefixLength}: Subnet): string {
  return formatAddressNumber(
    getAddressNumber(address) | getHostMask(prefixLength),
  );
}

/** Returns the first host address of the subnet that is not subnet.address. */
export function getNeighborAddress({address, prefixLength}: Subnet): string {
  const network = getAddressNumber(address) & ~getHostMask(prefixLength);
  const firstHost = formatAddressNumber(network + 1);
  return firstHost === address ? formatAddressNumber(network + 2) : firstHost;
}

export function isInSubnet(address: string, subnet: Subnet): boolean {
  return (
    getBroadcastAddress({...subnet, address}) === getBroadcastAddress(subnet)
  );
}

export function isMulticastAddress(address: string): boolean {
  const firstOctet = parseInt(address, 10);
  return firstOctet >= 224 && firstOctet <= 239;
}
