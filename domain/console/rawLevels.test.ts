import {
  createTestEngine,
  fadeToLevels,
  SPOT_TYPE,
  type TestPatch,
} from '../../test/console/testRig';
import {buildFixtureType} from '../fixtures/buildFixtureType';
import {
  createChannelCountFixture,
  GENERIC_FIXTURES,
} from '../fixtures/genericFixtures';
import {getFaderLevel, listFaders} from './faders';
import {setGrandMaster, setSoloFixture} from './fixtureActions';
import {checkSlot, setRawValue} from './rawActions';
import {recordLook} from './recording';

const {dimmer, rgb} = GENERIC_FIXTURES;
const PATCH: TestPatch = {a: [dimmer, '1/1'], b: [dimmer, '1/2']};

test('a fixture fader takes its slot back from a raw value', () => {
  const engine = createTestEngine(PATCH);
  engine.apply(setRawValue(1, 255));

  engine.setLevel('a', 'Dimmer', 0.2);

  expect(engine.renderSlots(1)).toEqual([51]);
});

test('the channel check restores the slot that it leaves', () => {
  const engine = createTestEngine(PATCH);
  engine.setLevel('a', 'Dimmer', 0.2);

  engine.apply(checkSlot(1, 255));
  engine.apply(checkSlot(2, 255));

  expect(engine.renderSlots(2)).toEqual([51, 255]);
});

test('the fixture check shows its fixture alone', () => {
  const engine = createTestEngine(PATCH);
  engine.setLevel('a', 'Dimmer', 1);
  engine.apply(setRawValue(3, 255));

  engine.apply(setSoloFixture('b'));

  expect(engine.renderSlots(3)).toEqual([0, 255, 0]);
});

test('the grand master scales a raw value on a channel known only by its number', () => {
  const engine = createTestEngine({a: [createChannelCountFixture(2), '1/1']});
  engine.apply(setRawValue(1, 200));

  engine.apply(setGrandMaster(0.5));

  expect(engine.renderSlots(1)).toEqual([100]);
});

describe('fixture faders', () => {
  test('show the raw value on their slot', () => {
    const engine = createTestEngine(PATCH);

    engine.apply(setRawValue(1, 51));

    const [fader] = listFaders(engine.rig.fixtures, null);
    expect(getFaderLevel({state: engine.state, fadeProgress: 1}, fader)).toBe(
      0.2,
    );
  });

  test('keep a raw intensity when another attribute moves', () => {
    const engine = createTestEngine({spot: [SPOT_TYPE, '1/1']});
    engine.apply(setRawValue(1, 200));

    engine.setLevel('spot', 'Tilt', 1);

    expect(engine.renderSlots(5)).toEqual([200, 128, 0, 255, 32]);
  });

  test('dim a raw color through a virtual dimmer', () => {
    const engine = createTestEngine({par: [rgb, '1/1']});
    engine.apply(setRawValue(1, 255));

    engine.setLevel('par', 'Dimmer', 0.2);

    expect(engine.renderSlots(3)).toEqual([51, 0, 0]);
  });

  test('apply the defaults over the zeros of a channel check', () => {
    const engine = createTestEngine({par: [rgb, '1/1']});
    [1, 2, 3, 4].forEach(address => engine.apply(checkSlot(address, 255)));

    engine.setLevel('par', 'Dimmer', 1);

    expect(engine.renderSlots(3)).toEqual([255, 255, 255]);
  });

  test('replace a raw value on a slot that overlaps an earlier fixture', () => {
    const engine = createTestEngine({a: [dimmer, '1/1'], b: [dimmer, '1/1']});
    engine.apply(setRawValue(1, 255));

    engine.setLevel('b', 'Dimmer', 0.2);

    expect(engine.renderSlots(1)).toEqual([51]);
  });
});

describe('a recorded look', () => {
  function replayLook(
    engine: ReturnType<typeof createTestEngine>,
    slotCount: number,
  ) {
    engine.apply(fadeToLevels(recordLook(engine.state, engine.rig).levels));
    return engine.renderSlots(slotCount, 10_000);
  }

  test('keeps a raw value whose virtual dimmer is down', () => {
    const engine = createTestEngine({par: [rgb, '1/1']});
    engine.setLevel('par', 'Dimmer', 0.2);
    engine.apply(setRawValue(1, 255));

    expect(replayLook(engine, 3)).toEqual([255, 51, 51]);
  });

  test('leaves a virtual cell dimmer at full under a raw master', () => {
    const batten = buildFixtureType({
      name: 'Batten',
      modes: [{name: 'Cells', channels: ['Dimmer', 'ColorAdd_R', 'Dimmer']}],
    });
    Object.assign(batten.modes[0].channels[2], {
      cell: 'Cell 1',
      offsets: [],
      followerIndexes: [1],
    });
    const engine = createTestEngine({batten: [batten, '1/1']});
    engine.apply(setRawValue(1, 255));
    engine.apply(fadeToLevels(recordLook(engine.state, engine.rig).levels));

    engine.setLevel('batten', 'ColorAdd_R', 1);

    expect(engine.renderSlots(2, 10_000)).toEqual([255, 255]);
  });

  test('keeps the coarse byte beside a raw fine byte', () => {
    const engine = createTestEngine({spot: [SPOT_TYPE, '1/1']});
    engine.setLevel('spot', 'Dimmer', 1);
    engine.apply(setRawValue(3, 7));

    expect(replayLook(engine, 3)).toEqual([255, 128, 7]);
  });
});
