import {SLOT_COUNT, splitAbsoluteAddress} from '../patch/address';
import type {ConsoleShow, ConsoleState, Playback} from './ConsoleState';
import {getEffectRun, type EffectRun} from './effectRuns';
import {createFixturePlan, type FixturePlan} from './FixturePlan';
import {computePlaybackLevels, resolveLevels} from './levels';
import {computeLocateLevels} from './locate';
import type {Effect, FixtureLevels} from './records';
import type {RigFixture} from './Rig';

/** The part of a frame that does not depend on time. With it, a frame looks up and allocates nothing per fixture. */
interface RenderPlan {
  /** In the order of writing. */
  fixtures: FixturePlan[];
  effects: {
    effect: Effect;
    run: EffectRun;
    /** In phase order. Undefined for a fixture that is not under control. */
    members: (FixturePlan | undefined)[];
  }[];
  /** By universe, for each touched universe. */
  controlledFlags: Map<number, Uint8Array>;
}

// Every input is immutable, so a plan stays valid while its inputs are the same objects.
const fixturePlanCache = new WeakMap<
  RigFixture,
  {playback: Playback; manualLevels: FixtureLevels; plan: FixturePlan}
>();
const renderPlanCache = new WeakMap<
  ConsoleShow,
  {state: ConsoleState; plan: RenderPlan}
>();

function getFixturePlan(
  fixture: RigFixture,
  manualLevels: FixtureLevels,
  playback: Playback,
): FixturePlan {
  const cached = fixturePlanCache.get(fixture);
  if (cached?.playback === playback && cached.manualLevels === manualLevels) {
    return cached.plan;
  }
  const {layout, channels, breaks} =
    cached?.playback === playback
      ? cached.plan
      : createFixturePlan(
          fixture,
          computePlaybackLevels(fixture, playback, 0),
          computePlaybackLevels(fixture, playback, 1),
        );
  const manual = resolveLevels(layout, manualLevels);
  const plan = {fixture, layout, channels, breaks, manual};
  fixturePlanCache.set(fixture, {playback, manualLevels, plan});
  return plan;
}

function buildControlledFlags(
  fixtures: FixturePlan[],
  {rawValues}: ConsoleState,
): Map<number, Uint8Array> {
  const flagsByUniverse = new Map<number, Uint8Array>();
  function ensureFlags(universe: number) {
    let flags = flagsByUniverse.get(universe);
    if (!flags) {
      flags = new Uint8Array(SLOT_COUNT);
      flagsByUniverse.set(universe, flags);
    }
    return flags;
  }

  fixtures.forEach(({fixture}) =>
    fixture.spans.forEach(({universe, firstSlot, lastSlot}) =>
      ensureFlags(universe).fill(1, firstSlot - 1, lastSlot),
    ),
  );
  // The slot of a channel check always has a raw value or a controlled fixture.
  rawValues.forEach((_value, absoluteAddress) => {
    const {universe, address} = splitAbsoluteAddress(absoluteAddress);
    ensureFlags(universe)[address - 1] = 1;
  });
  return flagsByUniverse;
}

function buildRenderPlan(
  {rig, effects}: ConsoleShow,
  state: ConsoleState,
): RenderPlan {
  const fixtures: FixturePlan[] = [];
  const plansById: Record<string, FixturePlan> = Object.create(null);
  Object.keys(state.manualLevels).forEach(id => {
    const fixture = rig.fixturesById.get(id);
    if (fixture) {
      plansById[id] = getFixturePlan(
        fixture,
        state.manualLevels[id],
        state.playback,
      );
      fixtures.push(plansById[id]);
    }
  });

  // The solo fixture is written again last, over its own levels and any overlapping fixture.
  const soloFixture = rig.fixturesById.get(state.soloFixtureId ?? '');
  if (soloFixture) {
    const levels = computeLocateLevels(soloFixture.layout);
    fixtures.push(createFixturePlan(soloFixture, levels, levels));
  }

  return {
    fixtures,
    controlledFlags: buildControlledFlags(fixtures, state),
    effects: effects.flatMap(effect => {
      const run = getEffectRun(state, effect.id);
      return run
        ? {effect, run, members: effect.patchEntryIds.map(id => plansById[id])}
        : [];
    }),
  };
}

export function getRenderPlan(
  show: ConsoleShow,
  state: ConsoleState,
): RenderPlan {
  const cached = renderPlanCache.get(show);
  if (cached?.state === state) {
    return cached.plan;
  }
  const plan = buildRenderPlan(show, state);
  renderPlanCache.set(show, {state, plan});
  return plan;
}
