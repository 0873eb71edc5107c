import {MAX_PORT_ADDRESS} from '../artnet/portAddress';
import {MAX_UNIVERSE} from '../patch/address';

export type DmxProtocol = 'sacn' | 'artnet';

/** A universe as numbered on the wire. For Art-Net it is the Port-Address. */
export interface NetworkUniverse {
  protocol: DmxProtocol;
  universe: number;
}

export const PROTOCOL_NAMES: Record<DmxProtocol, string> = {
  sacn: 'sACN',
  artnet: 'Art-Net',
};

export const UNIVERSE_RANGES: Record<
  DmxProtocol,
  {minimum: number; maximum: number}
> = {
  sacn: {minimum: 1, maximum: MAX_UNIVERSE},
  artnet: {minimum: 0, maximum: MAX_PORT_ADDRESS},
};

export function isValidUniverse({protocol, universe}: NetworkUniverse) {
  const {minimum, maximum} = UNIVERSE_RANGES[protocol];
  return universe >= minimum && universe <= maximum;
}

/** The result is invalid when the show universe is beyond Art-Net's range. */
export function getNetworkUniverse(
  protocol: DmxProtocol,
  showUniverse: number,
  firstArtNetUniverse: number,
): NetworkUniverse {
  const offset = protocol === 'artnet' ? firstArtNetUniverse - 1 : 0;
  return {protocol, universe: showUniverse + offset};
}

/** Returns 0, which no show uses, for Art-Net 0 when firstArtNetUniverse is 1. */
export function getShowUniverse(
  {protocol, universe}: NetworkUniverse,
  firstArtNetUniverse: number,
): number {
  return protocol === 'artnet' ? universe + 1 - firstArtNetUniverse : universe;
}

/** Returns a number that is unique across protocols and sorts sACN first. */
export function getUniverseKey({protocol, universe}: NetworkUniverse): number {
  return protocol === 'sacn' ? universe : MAX_UNIVERSE + 1 + universe;
}

export function isSameUniverse(
  first: NetworkUniverse,
  second: NetworkUniverse,
) {
  return (
    first.universe === second.universe && first.protocol === second.protocol
  );
}
