import {decodeArtNetPacket} from '../../artnet/decode';
import {ARTNET_PORT} from '../../artnet/layout';
import {decodeSacnPacket} from '../../sacn/decode';
import {SACN_PORT} from '../../sacn/layout';
import {createReceiver} from '../Receiver';
import type {DeviceReport} from '../records';
import type {SourceSummary} from '../Source';
import {findConflicts, type Conflict} from './conflicts';
import {listDeviceReports, type SentUniverse} from './deviceReports';
import {createHostTable} from './HostTable';

const DISCOVERY_TIMEOUT_MS = 20_000;

export interface AnnouncedUniverse extends SentUniverse {
  name: string;
}

export interface SurveyResult {
  devices: DeviceReport[];
  sources: SourceSummary[];
  announcedUniverses: AnnouncedUniverse[];
  conflicts: Conflict[];
  isLimitReached: boolean;
}

/** Tracks every host and source of the network from its packets. Times are monotonic. */
export function createSurvey() {
  const receiver = createReceiver();
  const hostTable = createHostTable();

  const listSources = () => receiver.table.listUniverses().flat();

  function listAnnouncedUniverses(timeMs: number): AnnouncedUniverse[] {
    return hostTable.listHosts().flatMap(({address, senders}) =>
      senders.flatMap(({name, pages}) =>
        [...pages.values()]
          .filter(({receivedMs}) => timeMs - receivedMs < DISCOVERY_TIMEOUT_MS)
          .flatMap(({universes}) => universes)
          .map(universe => ({
            protocol: 'sacn' as const,
            universe,
            address,
            name,
          })),
      ),
    );
  }

  function receiveSacn(bytes: Uint8Array, address: string, timeMs: number) {
    const packet = decodeSacnPacket(bytes);
    if (packet && packet.kind !== 'sync') {
      hostTable.recordSacn(packet, address, timeMs);
    }
    if (packet?.kind === 'data') {
      receiver.receiveSacn(packet, address, timeMs);
    }
  }

  function receiveArtNet(bytes: Uint8Array, address: string, timeMs: number) {
    const packet = decodeArtNetPacket(bytes);
    if (packet) {
      hostTable.recordArtNet(packet, address, timeMs);
    }
    if (packet?.kind === 'dmx') {
      receiver.receiveArtDmx(packet, address, timeMs);
    }
  }

  return {
    receiver,
    listSources,
    listAnnouncedUniverses,
    receivePacket(
      port: number,
      bytes: Uint8Array,
      address: string,
      timeMs: number,
    ) {
      if (port === SACN_PORT) {
        receiveSacn(bytes, address, timeMs);
      } else if (port === ARTNET_PORT) {
        receiveArtNet(bytes, address, timeMs);
      }
    },
    getResult(timeMs: number): SurveyResult {
      const hosts = hostTable.listHosts();
      const sources = listSources().map(source => ({...source}));
      const announcedUniverses = listAnnouncedUniverses(timeMs);
      return {
        devices: listDeviceReports(hosts, [...sources, ...announcedUniverses]),
        sources,
        announcedUniverses,
        conflicts: findConflicts(hosts),
        isLimitReached:
          hostTable.isLimitReached() || receiver.table.isLimitReached(),
      };
    },
  };
}
