import type {Clock} from '../../services/device';
import {createObservable, type Observable} from '../events/Observable';
import {splitAbsoluteAddress} from '../patch/address';
import {
  INITIAL_CONSOLE_STATE,
  type ConsoleAction,
  type ConsoleShow,
  type ConsoleState,
} from './ConsoleState';
import type {Frame} from './Frame';
import {getFadeProgress} from './levels';
import {renderFrame} from './renderFrame';
import {findFixtures} from './Rig';

/** What a screen draws. */
export interface EngineSnapshot {
  state: ConsoleState;
  /** 0..1, as of the last action or refresh. */
  fadeProgress: number;
}

/** Holds the console's state outside Redux, and binds the pure actions and renderer to a clock. */
export interface ConsoleEngine {
  snapshot: Observable<EngineSnapshot>;
  apply(action: ConsoleAction): void;
  setShow(show: ConsoleShow): void;
  /** Brings the snapshot up to date with a running fade or command. */
  refreshSnapshot(): void;
  renderFrame(): Frame;
  /** Returns the universes of renderFrame without rendering. */
  listTouchedUniverses(): number[];
  reset(): void;
}

export function createConsoleEngine(
  clock: Clock,
  initialShow: ConsoleShow,
): ConsoleEngine {
  let show = initialShow;
  const snapshot = createObservable<EngineSnapshot>({
    state: INITIAL_CONSOLE_STATE,
    fadeProgress: 1,
  });

  function apply(action: ConsoleAction) {
    const timeMs = clock.getMonotonicTimeMs();
    const previous = snapshot.getValue();
    const state = action(previous.state, {rig: show.rig, timeMs});
    const fadeProgress = getFadeProgress(state.playback, timeMs);
    if (state !== previous.state || fadeProgress !== previous.fadeProgress) {
      snapshot.setValue({state, fadeProgress});
    }
  }

  return {
    snapshot,
    apply,
    setShow(nextShow) {
      show = nextShow;
    },
    refreshSnapshot: () =>
      apply((state, {timeMs}) =>
        state.command && timeMs >= state.command.endTimeMs
          ? {...state, command: null}
          : state,
      ),
    renderFrame: () =>
      renderFrame(show, snapshot.getValue().state, clock.getMonotonicTimeMs()),
    listTouchedUniverses() {
      const {manualLevels, rawValues} = snapshot.getValue().state;
      const addresses = [
        ...findFixtures(show.rig, Object.keys(manualLevels)).flatMap(
          ({entry}) => entry.addresses,
        ),
        ...[...rawValues.keys()].map(splitAbsoluteAddress),
      ];
      return [...new Set(addresses.map(({universe}) => universe))];
    },
    reset: () => apply(() => INITIAL_CONSOLE_STATE),
  };
}
