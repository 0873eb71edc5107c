import {
  createTestCue,
  createTestEffect,
  createTestEngine,
  fadeToLevels,
  SPOT_TYPE,
} from '../../test/console/testRig';
import {GENERIC_FIXTURES} from '../fixtures/genericFixtures';
import {runCue, setEffectRunning} from './playbackActions';
import type {Effect} from './records';

const {dimmer, rgb} = GENERIC_FIXTURES;

function startEffect(type: typeof dimmer, fields: Partial<Effect>) {
  const effect = createTestEffect({patchEntryIds: ['a', 'b'], ...fields});
  const engine = createTestEngine({a: [type, '1/1'], b: [type, '1/11']}, [
    effect,
  ]);
  engine.setLevel('a', 'Dimmer', 1);
  engine.setLevel('b', 'Dimmer', 1);
  engine.apply(setEffectRunning(effect, true));
  return {engine, effect};
}

test.each([
  ['sine', [218, 255, 0]],
  ['ramp', [32, 64, 191]],
  ['step', [255, 255, 0]],
] as const)('shapes intensity as a %s', (waveform, expected) => {
  const {engine} = startEffect(dimmer, {waveform});

  expect(
    [125, 250, 750].flatMap(timeMs => engine.renderSlots(1, timeMs)),
  ).toEqual(expected);
});

test('limits the depth to the size', () => {
  const {engine} = startEffect(dimmer, {waveform: 'step', size: 0.2});

  expect(engine.renderSlots(1, 750)).toEqual([204]);
});

test('staggers fixtures by the spread', () => {
  const {engine} = startEffect(dimmer, {waveform: 'step', spread: 1});

  const slots = engine.renderSlots(11, 100);
  expect([slots[0], slots[10]]).toEqual([255, 0]);
});

test('steps color through red, green and blue', () => {
  const {engine} = startEffect(rgb, {waveform: 'step', target: 'color'});

  expect([250, 583, 917].map(timeMs => engine.renderSlots(3, timeMs))).toEqual([
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
  ]);
});

test('moves around the current position', () => {
  const {engine} = startEffect(SPOT_TYPE, {target: 'position', size: 0.4});

  engine.setLevel('a', 'Tilt', 0.4);

  expect([0, 500].map(timeMs => engine.renderSlots(4, timeMs)[3])).toEqual([
    51, 153,
  ]);
});

test('keeps its phase across a cue that includes it', () => {
  const {engine, effect} = startEffect(dimmer, {waveform: 'ramp'});
  const cue = createTestCue({
    levels: {a: {Dimmer: 1}},
    effectIds: [effect.id],
  });

  engine.apply(runCue(cue), 300);

  expect(engine.renderSlots(1, 400)).toEqual([102]);
});

// A step is at its low in the second half of each second, where the level is 1 - size.
test('fades out with a cue that omits it', () => {
  const {engine} = startEffect(dimmer, {waveform: 'step'});

  engine.apply(fadeToLevels({a: {Dimmer: 1}}), 750);

  expect(
    [750, 4750, 10_750].flatMap(timeMs => engine.renderSlots(1, timeMs)),
  ).toEqual([0, 102, 255]);
});

test('fades in with a cue that starts it', () => {
  const {engine, effect} = startEffect(dimmer, {waveform: 'step'});
  engine.apply(setEffectRunning(effect, false));

  engine.apply(fadeToLevels({a: {Dimmer: 1}}, [effect.id]));

  expect(engine.renderSlots(1, 2600)).toEqual([189]);
});

test('starts a second fade from the size that the first had reached', () => {
  const {engine} = startEffect(dimmer, {waveform: 'step'});
  engine.apply(fadeToLevels({a: {Dimmer: 1}}), 750);

  engine.apply(fadeToLevels({a: {Dimmer: 1}}), 4750);

  expect(engine.renderSlots(1, 4750)).toEqual([102]);
});

test('stops at once when toggled during a fade', () => {
  const {engine, effect} = startEffect(dimmer, {waveform: 'step'});
  engine.apply(fadeToLevels({a: {Dimmer: 1}}, [effect.id]));

  engine.apply(setEffectRunning(effect, false), 500);

  expect(engine.renderSlots(1, 750)).toEqual([255]);
});

test('stops on a cue that omits it', () => {
  const {engine} = startEffect(dimmer, {waveform: 'ramp'});

  engine.apply(runCue(createTestCue({levels: {a: {Dimmer: 1}}})), 300);

  expect(engine.renderSlots(1, 400)).toEqual([255]);
});
