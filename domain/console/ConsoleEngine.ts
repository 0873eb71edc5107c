import differenceBy from 'lodash-es/differenceBy';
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
import {setEffectRunning} from './playbackActions';
import {renderFrame} from './renderFrame';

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

/** True while a later frame of state may differ from the one at timeMs. */
function isAnimated(
  {playback, effectStartTimesMs, command}: ConsoleState,
  timeMs: number,
): boolean {
  return (
    getFadeProgress(playback, timeMs) < 1 ||
    effectStartTimesMs.size > 0 ||
    command !== null
  );
}

export function createConsoleEngine(
  clock: Clock,
  initialShow: ConsoleShow,
): ConsoleEngine {
  let show = initialShow;
  let staticFrame: {
    state: ConsoleState;
    show: ConsoleShow;
    frame: Frame;
  } | null = null;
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
      const deletedEffects = differenceBy(show.effects, nextShow.effects, 'id');
      show = nextShow;
      deletedEffects.forEach(effect => apply(setEffectRunning(effect, false)));
    },
    refreshSnapshot: () =>
      apply((state, {timeMs}) =>
        state.command && timeMs >= state.command.endTimeMs
          ? {...state, command: null}
          : state,
      ),
    renderFrame() {
      const {state} = snapshot.getValue();
      if (staticFrame?.state === state && staticFrame.show === show) {
        return staticFrame.frame;
      }
      const timeMs = clock.getMonotonicTimeMs();
      const frame = renderFrame(show, state, timeMs);
      staticFrame = isAnimated(state, timeMs) ? null : {state, show, frame};
      return frame;
    },
    listTouchedUniverses() {
      const {manualLevels, rawValues} = snapshot.getValue().state;
      const universes = new Set<number>();
      Object.keys(manualLevels).forEach(id =>
        show.rig.fixturesById
          .get(id)
          ?.spans.forEach(({universe}) => universes.add(universe)),
      );
      rawValues.forEach((_value, address) =>
        universes.add(splitAbsoluteAddress(address).universe),
      );
      return [...universes];
    },
    reset: () => apply(() => INITIAL_CONSOLE_STATE),
  };
}
