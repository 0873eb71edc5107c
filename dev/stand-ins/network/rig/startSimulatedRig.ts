import {decodeArtNetPacket} from '../../../../domain/artnet/decode';
import type {MemoryTransport} from '../MemoryTransport';
import {
  FRAMES_PER_SECOND,
  listFramePackets,
  listPollReplies,
} from './rigPackets';
import type {Scenario} from './scenarios';

const REPLY_DELAY_MS = 200;

/** Plays a scenario as real packet bytes, while the app has a socket open. Returns the function that stops it. */
export function startSimulatedRig(
  transport: MemoryTransport,
  getScenario: () => Scenario,
  framesPerSecond = FRAMES_PER_SECOND,
): () => void {
  const frameIntervalMs = 1000 / framesPerSecond;
  let frame = 0;
  let nextFrameMs = performance.now();

  const timer = setInterval(() => {
    const timeMs = performance.now();
    // A late timer catches up, by at most a second.
    nextFrameMs = Math.max(nextFrameMs, timeMs - 1000);
    for (; nextFrameMs <= timeMs; nextFrameMs += frameIntervalMs) {
      if (transport.listOpenPorts().length > 0) {
        frame += 1;
        listFramePackets(getScenario(), frame, framesPerSecond).forEach(
          transport.deliver,
        );
      }
    }
  }, frameIntervalMs);

  const unsubscribe = transport.onSend(({bytes}) => {
    if (decodeArtNetPacket(bytes)?.kind === 'poll') {
      setTimeout(
        () => listPollReplies(getScenario()).forEach(transport.deliver),
        REPLY_DELAY_MS,
      );
    }
  });

  return function stopRig() {
    clearInterval(timer);
    unsubscribe();
  };
}
