import type {NetworkUniverse} from '../../domain/network/universes';
import {PAINT_INTERVAL_MS} from '../../domain/network/viewer/PaintThrottle';
import {createViewer} from '../../domain/network/viewer/Viewer';
import type {SacnDataFields} from '../../domain/sacn/encode';
import {systemClock} from '../../services/systemClock';
import {createNetworkFakes} from '../fakes/network';
import {createCid, createSacnPacket} from '../fakes/network/packets';

/** Needs fake timers. */
export function startViewer(
  target: NetworkUniverse = {protocol: 'sacn', universe: 1},
) {
  const {transport} = createNetworkFakes();
  const viewer = createViewer({clock: systemClock, transport}, target);
  const stopListening = viewer.startListening();

  /** Returns a function that sends one packet with the source's next sequence number. */
  function createSender(
    cidByte: number,
    defaults: Partial<SacnDataFields> = {},
  ) {
    let sequence = 0;
    return (slots: number[], fields: Partial<SacnDataFields> = {}) =>
      transport.deliver(
        createSacnPacket({
          cid: createCid(cidByte),
          sequence: sequence++,
          slots,
          ...defaults,
          ...fields,
        }),
      );
  }

  function getNextSnapshot() {
    jest.advanceTimersByTime(PAINT_INTERVAL_MS);
    return viewer.snapshot.getValue();
  }

  return {
    transport,
    viewer,
    stopListening,
    sendMain: createSender(1),
    sendBackup: createSender(2, {sourceName: 'Backup', priority: 90}),
    getNextSnapshot,
    getLevels: (count = 1) => [
      ...getNextSnapshot().grid.levels.slice(0, count),
    ],
  };
}
