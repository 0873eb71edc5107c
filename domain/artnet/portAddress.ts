export const MAX_PORT_ADDRESS = 32767;
export const MAX_PORT_ADDRESS_PARTS = {net: 127, subnet: 15, universe: 15};

type PortAddressParts = typeof MAX_PORT_ADDRESS_PARTS;

/** Masks each part, because some nodes repeat the subnet in the universe's high bits. */
export function joinPortAddress({net, subnet, universe}: PortAddressParts) {
  return ((net & 127) << 8) | ((subnet & 15) << 4) | (universe & 15);
}

export function splitPortAddress(portAddress: number): PortAddressParts {
  return {
    net: portAddress >> 8,
    subnet: (portAddress >> 4) & 15,
    universe: portAddress & 15,
  };
}

/** Returns `net:subnet:universe`. */
export function formatPortAddress(portAddress: number): string {
  const {net, subnet, universe} = splitPortAddress(portAddress);
  return `${net}:${subnet}:${universe}`;
}
