import {
  createTestCue,
  createTestEngine,
  fadeToLevels,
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
} from './playbackActions';
import {setRawValue} from './rawActions';
import {recordLook, recordPalette} from './recording';
import type {PaletteKind} from './records';

const {dimmer, rgb, rgbw} = GENERIC_FIXTURES;
const hazer = buildFixtureType({
  name: 'Hazer',
  modes: [{name: 'Mode', channels: ['Haze1']}],
});

describe('cues', () => {
  test('fades continuous attributes and snaps wheels', () => {
    const engine = createTestEngine({spot: [SPOT_TYPE, '1/1']});

    engine.apply(fadeToLevels({spot: {Dimmer: 1, Gobo1: 15 / 255}}));

    const slots = engine.renderSlots(6, 2000);
    expect({dimmer: slots[0], gobo: slots[5]}).toEqual({dimmer: 51, gobo: 15});
  });

  test('starts a second fade from where the first had reached', () => {
    const engine = createTestEngine({a: [dimmer, '1/1']});
    engine.apply(fadeToLevels({a: {Dimmer: 1}}));

    engine.apply(fadeToLevels({a: {Dimmer: 0}}), 4000);

    expect(
      [4000, 9000].flatMap(timeMs => engine.renderSlots(1, timeMs)),
    ).toEqual([102, 51]);
  });

  test('fades out an omitted fixture in the color that it had', () => {
    const engine = createTestEngine({a: [rgb, '1/1']});
    engine.setLevel('a', 'Dimmer', 1);
    engine.setLevel('a', 'ColorAdd_G', 0);

    engine.apply(fadeToLevels({}));

    expect(engine.renderSlots(3, 8000)).toEqual([51, 0, 51]);
  });

  test('stops an omitted hazer', () => {
    const engine = createTestEngine({a: [hazer, '1/1']});
    engine.setLevel('a', 'Haze1', 1);

    engine.apply(fadeToLevels({}));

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

    engine.apply(fadeToLevels({a: {Dimmer: 1, ColorAdd_R: 0, ColorAdd_G: 0}}));

    expect(engine.renderSlots(3, 4000)).toEqual([0, 0, 102]);
  });

  test('fades the color of a lit fixture', () => {
    const engine = createTestEngine({a: [rgb, '1/1']});
    engine.setLevel('a', 'Dimmer', 1);

    engine.apply(fadeToLevels({a: {Dimmer: 1, ColorAdd_R: 0, ColorAdd_G: 0}}));

    expect(engine.renderSlots(3, 4000)).toEqual([153, 153, 255]);
  });

  test('lets a fader override a running fade', () => {
    const engine = createTestEngine({a: [dimmer, '1/1']});
    engine.apply(fadeToLevels({a: {Dimmer: 1}}));

    engine.setLevel('a', 'Dimmer', 0.2);

    expect(engine.renderSlots(1, 9000)).toEqual([51]);
  });

  test('leaves raw values on unpatched slots', () => {
    const engine = createTestEngine({a: [dimmer, '1/1']});
    engine.apply(setRawValue(1, 200));
    engine.apply(setRawValue(2, 200));

    engine.apply(fadeToLevels({}));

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

    engine.apply(fadeToLevels({a: {Dimmer: 1}, removed: {Dimmer: 1}}));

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
