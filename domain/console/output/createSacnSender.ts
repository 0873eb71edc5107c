import {
  encodeSacnData,
  encodeSacnDiscovery,
  type SacnDataFields,
} from '../../sacn/encode';
import {
  DISCOVERY_GROUP,
  getMulticastGroup,
  PRIORITIES_START_CODE,
} from '../../sacn/layout';
import type {DmxSender, SendPacket} from './DmxSender';
import type {OutputConfig} from './OutputSettings';
import {createIntervalSchedule, createSendSchedule} from './sendSchedule';

const DISCOVERY_INTERVAL_MS = 10_000;
const TERMINATED_PACKET_COUNT = 3;

function createStream(values: Uint8Array) {
  return {
    /** All start codes of a universe share one counter. */
    sequence: 0,
    values,
    shouldSendValues: createSendSchedule(),
    shouldSendPriorities: createSendSchedule(),
  };
}

type Stream = ReturnType<typeof createStream>;

export function createSacnSender(
  config: OutputConfig,
  sendPacket: SendPacket,
): DmxSender {
  const {cid, sourceName, priority} = config;
  // A slot priority of 0 means that the source does not drive the slot.
  const slotPriority = Math.max(1, priority);
  const streams = new Map<number, Stream>();
  const isDiscoveryDue = createIntervalSchedule(DISCOVERY_INTERVAL_MS);

  function sendData(
    universe: number,
    stream: Stream,
    fields: Pick<SacnDataFields, 'slots' | 'startCode' | 'isTerminated'>,
  ) {
    const sequence = stream.sequence++;
    sendPacket(
      encodeSacnData({
        cid,
        sourceName,
        priority,
        universe,
        sequence,
        ...fields,
      }),
      config.sacnDestination === 'unicast'
        ? config.unicastAddress
        : getMulticastGroup(universe),
    );
  }

  return {
    sendDiscovery(timeMs) {
      if (streams.size > 0 && isDiscoveryDue(timeMs)) {
        for (const page of encodeSacnDiscovery(config, [...streams.keys()])) {
          sendPacket(page, DISCOVERY_GROUP);
        }
      }
    },

    sendUniverse(universe, {values, controlledFlags}, timeMs) {
      const stream = streams.get(universe) ?? createStream(values);
      streams.set(universe, stream);
      stream.values = values;
      // Priorities go first, so that a node never applies the zeros of unclaimed slots.
      if (
        config.usesSlotPriority &&
        stream.shouldSendPriorities(controlledFlags, timeMs)
      ) {
        sendData(universe, stream, {
          startCode: PRIORITIES_START_CODE,
          slots: controlledFlags.map(flag => flag * slotPriority),
        });
      }
      if (stream.shouldSendValues(values, timeMs)) {
        sendData(universe, stream, {slots: values});
      }
    },

    endUniverse(universe) {
      const stream = streams.get(universe);
      streams.delete(universe);
      for (let count = 0; stream && count < TERMINATED_PACKET_COUNT; count++) {
        sendData(universe, stream, {slots: stream.values, isTerminated: true});
      }
    },

    hasDestination: () => true,
  };
}
