import {
  createTestEffect,
  createTestRig,
  fadeToLevels,
} from '../../test/console/testRig';
import {GENERIC_FIXTURES} from '../fixtures/genericFixtures';
import {createConsoleEngine} from './ConsoleEngine';
import {setEffectRunning} from './playbackActions';
import {recordLook} from './recording';

function createShow(address: string) {
  return {
    rig: createTestRig({a: [GENERIC_FIXTURES.dimmer, address]}),
    effects: [],
  };
}

/** The dimmer at 1/1 has finished fading to full. */
function createLitEngine() {
  let timeMs = 0;
  const clock = {getTimeMs: () => timeMs, getMonotonicTimeMs: () => timeMs};
  const engine = createConsoleEngine(clock, createShow('1/1'));
  engine.apply(fadeToLevels({a: {Dimmer: 1}}));
  timeMs = 10_000;
  return engine;
}

test('reuses the frame while no level changes', () => {
  const engine = createLitEngine();

  expect(engine.renderFrame()).toBe(engine.renderFrame());
});

test('renders again after a repatch', () => {
  const engine = createLitEngine();
  engine.renderFrame();

  engine.setShow(createShow('1/2'));

  expect([...engine.renderFrame().get(1)!.values.subarray(0, 2)]).toEqual([
    0, 255,
  ]);
});

test('does not record an effect that was deleted while it ran', () => {
  const engine = createLitEngine();
  const show = {...createShow('1/1'), effects: [createTestEffect({})]};
  engine.setShow(show);
  engine.apply(setEffectRunning(show.effects[0], true));

  engine.setShow({...show, effects: []});

  expect(
    recordLook(engine.snapshot.getValue().state, show.rig).effectIds,
  ).toEqual([]);
});
