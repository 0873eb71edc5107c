import isEqual from 'lodash-es/isEqual';
import type {Clock} from '../../../services/device';
import type {NetworkServices} from '../../../services/network';
import {createObservable, type Observable} from '../../events/Observable';
import {getErrorMessage} from '../../text/getErrorMessage';
import type {Frame} from '../Frame';
import {createOutputRun, type OutputRun} from './createOutputRun';
import {openOutputLink} from './openOutputLink';
import type {OutputConfig} from './OutputSettings';
import {OFF_STATUS, type OutputStatus, type StopCause} from './OutputStatus';

/** 40 frames per second, below the DMX limit of 44. */
export const FRAME_INTERVAL_MS = 25;
/** Nothing follows the last frame to make up for a packet lost on Wi-Fi, so a change in it is repeated. */
const FINAL_FRAME_SEND_COUNT = 3;

export interface OutputServices extends Pick<
  NetworkServices,
  'showNetwork' | 'transport'
> {
  clock: Clock;
}

/** Sends frames to the rig. It opens no socket before start, and never starts by itself. */
export interface Output {
  status: Observable<OutputStatus>;
  /** Ends any current run, and listens before it sends. */
  start(config: OutputConfig): void;
  /** Ends each stream within the call, so it works as the app enters the background. */
  stop(cause?: StopCause): void;
  acceptConflicts(): void;
  /** Holds back the universes in conflict. Before the output is live, it stops instead. */
  declineConflicts(): void;
  reviewDeclinedUniverses(): void;
  /** Listens to universes, most likely first, ahead of need, so that touching one sends at once. */
  setExpectedUniverses(universes: readonly number[]): void;
}

interface FrameSource {
  renderFrame(): Frame;
  /** Returns the last frame of a run, which many nodes go on holding. */
  renderFinalFrame(): Frame;
}

export function createOutput(
  services: OutputServices,
  {renderFrame, renderFinalFrame}: FrameSource,
): Output {
  const {clock, showNetwork} = services;
  const status = createObservable(OFF_STATUS);
  let expectedUniverses: readonly number[] = [];
  let run: OutputRun | null = null;
  let frameTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeNetwork = () => {};

  function endRun(stopCause: StopCause | null) {
    clearTimeout(frameTimer);
    unsubscribeNetwork();
    run?.end();
    run = null;
    status.setValue({...OFF_STATUS, stopCause});
  }

  function stop(cause?: StopCause) {
    if (run) {
      const frame = renderFinalFrame();
      for (let count = 0; count < FINAL_FRAME_SEND_COUNT; count++) {
        run.sendLiveUniverses(frame, clock.getMonotonicTimeMs());
      }
      endRun(cause ?? null);
    }
  }

  function processFrame(currentRun: OutputRun) {
    // Unlike an interval, a chained timeout sends no burst after a stall.
    frameTimer = setTimeout(() => processFrame(currentRun), FRAME_INTERVAL_MS);
    try {
      const nextStatus = currentRun.processFrame(
        renderFrame(),
        expectedUniverses,
        clock.getMonotonicTimeMs(),
      );
      if (!isEqual(nextStatus, status.getValue())) {
        status.setValue(nextStatus);
      }
    } catch (error) {
      endRun({kind: 'failed', reason: getErrorMessage(error)});
    }
  }

  function start(config: OutputConfig) {
    stop();
    const startInterface = showNetwork.activeInterface.getValue();
    if (!startInterface) {
      status.setValue({...OFF_STATUS, stopCause: {kind: 'networkLost'}});
      return;
    }
    // Another interface or address may be another rig, which has not been listened to.
    unsubscribeNetwork = showNetwork.activeInterface.subscribe(current => {
      if (!isEqual(current, startInterface)) {
        endRun({kind: 'networkLost'});
      }
    });
    run = createOutputRun(openOutputLink(services, config, startInterface));
    processFrame(run);
  }

  function answerConflicts(shouldSend: boolean) {
    const universes = status.getValue().conflicts.map(({universe}) => universe);
    run?.answerConflicts(universes, shouldSend);
  }

  return {
    status,
    start,
    stop,
    acceptConflicts: () => answerConflicts(true),
    declineConflicts: () =>
      status.getValue().phase === 'live' ? answerConflicts(false) : stop(),
    reviewDeclinedUniverses: () => run?.clearAnswers(),
    setExpectedUniverses(universes) {
      expectedUniverses = universes;
    },
  };
}
