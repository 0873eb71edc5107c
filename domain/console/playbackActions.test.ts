import {
  createTestCue,
  createTestEffect,
  createTestEngine,
  SPOT_TYPE,
} from '../../test/console/testRig';
import {buildFixtureType} from '../fixtures/buildFixtureType';
import {GENERIC_FIXTURES} from '../fixtures/genericFixtures';
import {setGrandMaster} from './fixtureActions';
import {
  clearStage,
  findAdjacentCues,
  matchPalette,
  runCue,
  setEffectRunning,
} from './playbackActions';
import {setRawValue} from './rawActions';
import {recordLook, recordPalette} from './recording';
import type {Effect, LookLevels, PaletteKind} from './records';

const {dimmer, rgb, rgbw} = GENERIC_FIXTURES;
const hazer = buildFixtureType({
  name: 'Hazer',
  modes: [{name: 'Mode', channels: ['Haze1']}],
});

function fadeTo(levels: LookLevels, effectIds: string[] = []) {
  return runCue(createTestCue({levels, effectIds, fadeSeconds: 10}));
}

describe('cues', () => {
  test('fades continuous attributes and snaps wheels', () => {
    const engine = createTestEngine({spot: [SPOT_TYPE, '1/1']});

    engine.apply(fadeTo({spot: {Dimmer: 1, Gobo1: 15 / 255}}));

    const slots = engine.renderSlots(6, 2000);
    expect({dimmer: slots[0], gobo: slots[5]}).toEqual({dimmer: 51, gobo: 15});
  });

  test('starts a second fade from where the first had reached', () => {
    const engine = createTestEngine({a: [dimmer, '1/1']});
    engine.apply(fadeTo({a: {Dimmer: 1}}));

    engine.apply(fadeTo({a: {Dimmer: 0}}), 4000);

    expect(
      [4000, 9000].flatMap(timeMs => engine.renderSlots(1, timeMs)),
    ).toEqual([102, 51]);
  });

  test('fades out an omitted fixture in the color that it had', () => {
    const engine = createTestEngine({a: [rgb, '1/1']});
    engine.setLevel('a', 'Dimmer', 1);
    engine.setLevel('a', 'ColorAdd_G', 0);

    engine.apply(fadeTo({}));

    expect(engine.renderSlots(3, 8000)).toEqual([51, 0, 51]);
  });

  test('stops an omitted hazer', () => {
    const engine = createTestEngine({a: [hazer, '1/1']});
    engine.setLevel('a', 'Haze1', 1);

    engine.apply(fadeTo({}));

    expect(engine.renderSlots(1, 10_000)).toEqual([0]);
  });

  test('clearing the stage stops a hazer', () => {
    const engine = createTestEngine({a: [hazer, '1/1']});
    engine.setLevel('a', 'Haze1', 1);

    engine.apply(clearStage);

    expect(engine.renderSlots(1)).toEqual([0]);
  });

  test('fades a dark fixture up in its new color', () => {
    const engine = createTestEngine({a: [rgb, '1/1']});

    engine.apply(fadeTo({a: {Dimmer: 1, ColorAdd_R: 0, ColorAdd_G: 0}}));

    expect(engine.renderSlots(3, 4000)).toEqual([0, 0, 102]);
  });

  test('fades the color of a lit fixture', () => {
    const engine = createTestEngine({a: [rgb, '1/1']});
    engine.setLevel('a', 'Dimmer', 1);

    engine.apply(fadeTo({a: {Dimmer: 1, ColorAdd_R: 0, ColorAdd_G: 0}}));

    expect(engine.renderSlots(3, 4000)).toEqual([153, 153, 255]);
  });

  test('lets a fader override a running fade', () => {
    const engine = createTestEngine({a: [dimmer, '1/1']});
    engine.apply(fadeTo({a: {Dimmer: 1}}));

    engine.setLevel('a', 'Dimmer', 0.2);

    expect(engine.renderSlots(1, 9000)).toEqual([51]);
  });

  test('leaves raw values on unpatched slots', () => {
    const engine = createTestEngine({a: [dimmer, '1/1']});
    engine.apply(setRawValue(1, 200));
    engine.apply(setRawValue(2, 200));

    engine.apply(fadeTo({}));

    expect(engine.renderSlots(2, 5000)).toEqual([100, 200]);
  });

  test('keeps its position when the current cue is deleted', () => {
    const [previous, deleted, next] = [0, 1, 2].map(sortIndex =>
      createTestCue({sortIndex}),
    );

    expect(findAdjacentCues([previous, next], deleted)).toEqual({
      previous,
      next,
    });
  });

  test('ignores a fixture that has left the patch', () => {
    const engine = createTestEngine({a: [dimmer, '1/1']});

    engine.apply(fadeTo({a: {Dimmer: 1}, removed: {Dimmer: 1}}));

    expect(engine.renderSlots(2, 10_000)).toEqual([255, 0]);
  });
});

describe('recording', () => {
  test('a look survives a new address and fixture type', () => {
    const before = createTestEngine({a: [rgb, '2/100']});
    before.setLevel('a', 'Dimmer', 1);
    before.setLevel('a', 'ColorAdd_G', 0.2);
    const after = createTestEngine({a: [rgbw, '1/2']});

    after.apply(runCue(createTestCue(recordLook(before.state, before.rig))));

    expect(after.renderSlots(4)).toEqual([0, 255, 51, 255]);
  });

  test('a look reproduces raw values on patched slots', () => {
    const before = createTestEngine({a: [rgb, '1/1']});
    before.apply(setRawValue(2, 77));
    const after = createTestEngine({a: [rgb, '1/1']});

    after.apply(runCue(createTestCue(recordLook(before.state, before.rig))));

    expect(after.renderSlots(3)).toEqual([0, 77, 0]);
  });

  test('a look is not scaled by the grand master', () => {
    const engine = createTestEngine({a: [dimmer, '1/1']});
    engine.setLevel('a', 'Dimmer', 0.8);

    engine.apply(setGrandMaster(0.5));

    expect(recordLook(engine.state, engine.rig).levels).toEqual({
      a: {Dimmer: 0.8},
    });
  });

  test('a palette holds one group of the fixtures that have it', () => {
    const engine = createTestEngine({a: [rgb, '1/1'], b: [dimmer, '1/4']});
    engine.setLevel('a', 'Dimmer', 1);
    engine.setLevel('a', 'ColorAdd_B', 0);

    expect(recordPalette(engine.state, engine.rig.fixtures, 'color')).toEqual({
      a: {ColorAdd_R: 1, ColorAdd_G: 1, ColorAdd_B: 0},
    });
  });

  test.each<[PaletteKind, string[]]>([
    ['beam', ['a', 'b']],
    ['position', ['a']],
  ])('a %s palette from fixture a applies to %j', (kind, expectedIds) => {
    const {fixtures} = createTestEngine({
      a: [SPOT_TYPE, '1/1'],
      b: [SPOT_TYPE, '1/8'],
      c: [rgb, '1/20'],
    }).rig;
    const palette = {...createTestCue({levels: {a: {}}}), kind};

    expect([...matchPalette(palette, [fixtures[0]], fixtures).keys()]).toEqual(
      expectedIds,
    );
  });
});

describe('effects', () => {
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

    expect(
      [250, 583, 917].map(timeMs => engine.renderSlots(3, timeMs)),
    ).toEqual([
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

    engine.apply(fadeTo({a: {Dimmer: 1}}), 750);

    expect(
      [750, 4750, 10_750].flatMap(timeMs => engine.renderSlots(1, timeMs)),
    ).toEqual([0, 102, 255]);
  });

  test('fades in with a cue that starts it', () => {
    const {engine, effect} = startEffect(dimmer, {waveform: 'step'});
    engine.apply(setEffectRunning(effect, false));

    engine.apply(fadeTo({a: {Dimmer: 1}}, [effect.id]));

    expect(engine.renderSlots(1, 2600)).toEqual([189]);
  });

  test('starts a second fade from the size that the first had reached', () => {
    const {engine} = startEffect(dimmer, {waveform: 'step'});
    engine.apply(fadeTo({a: {Dimmer: 1}}), 750);

    engine.apply(fadeTo({a: {Dimmer: 1}}), 4750);

    expect(engine.renderSlots(1, 4750)).toEqual([102]);
  });

  test('stops at once by hand during a fade', () => {
    const {engine, effect} = startEffect(dimmer, {waveform: 'step'});
    engine.apply(fadeTo({a: {Dimmer: 1}}, [effect.id]));

    engine.apply(setEffectRunning(effect, false), 500);

    expect(engine.renderSlots(1, 750)).toEqual([255]);
  });

  test('stops on a cue that omits it', () => {
    const {engine} = startEffect(dimmer, {waveform: 'ramp'});

    engine.apply(runCue(createTestCue({levels: {a: {Dimmer: 1}}})), 300);

    expect(engine.renderSlots(1, 400)).toEqual([255]);
  });
});
