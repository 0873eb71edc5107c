import {strFromU8} from 'fflate';

const GENERATION_SIZE = 2048;

/**
 * Every socket on a port receives each broadcast. The returned function is
 * true for a packet that another socket has recently delivered. A repeat on
 * the same socket is a new packet.
 */
export function createDuplicateFilter() {
  let recentIndexes = new Map<string, number>();
  let olderIndexes = new Map<string, number>();

  return function isDuplicate(
    bytes: Uint8Array,
    senderAddress: string,
    socketIndex: number,
  ): boolean {
    const key = `${senderAddress} ${strFromU8(bytes, true)}`;
    const firstIndex =
      recentIndexes.get(key) ?? olderIndexes.get(key) ?? socketIndex;
    if (recentIndexes.size >= GENERATION_SIZE) {
      olderIndexes = recentIndexes;
      recentIndexes = new Map();
    }
    recentIndexes.set(key, firstIndex);
    return firstIndex !== socketIndex;
  };
}
