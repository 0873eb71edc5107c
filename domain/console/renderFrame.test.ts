import {createTestEngine, SPOT_TYPE} from '../../test/console/testRig';
import {buildFixtureType, type ChannelSpec} from '../fixtures/buildFixtureType';
import {
  createChannelCountFixture,
  GENERIC_FIXTURES,
} from '../fixtures/genericFixtures';
import {
  locateFixtures,
  selectRange,
  setFaderLevel,
  setGrandMaster,
  shiftLevels,
  toggleBlackout,
} from './fixtureActions';
import {setRawValue} from './rawActions';

const {dimmer, rgb} = GENERIC_FIXTURES;

function buildType(channels: ChannelSpec[]) {
  return buildFixtureType({name: 'Test', modes: [{name: 'Mode', channels}]});
}

/** Slots: master dimmer, then a dimmer and red for each of two cells. */
function buildBarType() {
  const type = buildType([
    'Dimmer',
    'Dimmer',
    'ColorAdd_R',
    'Dimmer',
    'ColorAdd_R',
  ]);
  ['', 'Left', 'Left', 'Right', 'Right'].forEach((cell, index) => {
    type.modes[0].channels[index].cell = cell;
  });
  return type;
}

describe('fixtures', () => {
  test('renders no universe before anything is touched', () => {
    const engine = createTestEngine({spot: [SPOT_TYPE, '1/1']});

    expect(engine.renderFrame().size).toBe(0);
  });

  test('renders only the universes of controlled fixtures', () => {
    const engine = createTestEngine({a: [dimmer, '1/1'], b: [dimmer, '2/1']});

    engine.setLevel('b', 'Dimmer', 1);

    expect([...engine.renderFrame().keys()]).toEqual([2]);
  });

  test('applies every default except intensity to a controlled fixture', () => {
    const engine = createTestEngine({spot: [SPOT_TYPE, '1/1']});

    engine.setLevel('spot', 'Tilt', 1);

    expect(engine.renderSlots(7)).toEqual([0, 128, 0, 255, 32, 0, 0]);
  });

  test('claims only the slots of controlled fixtures', () => {
    const engine = createTestEngine({a: [dimmer, '1/1'], b: [rgb, '1/2']});

    engine.setLevel('b', 'Dimmer', 0);

    const {controlledFlags} = engine.renderFrame().get(1)!;
    expect([...controlledFlags.subarray(0, 5)]).toEqual([0, 1, 1, 1, 0]);
  });

  test.each([
    [1, 0x12, [0x12]],
    [2, 0x1234, [0x12, 0x34]],
    [3, 0x123456, [0x12, 0x34, 0x56]],
    [4, 0xfedcba98, [0xfe, 0xdc, 0xba, 0x98]],
  ])('writes a %i-byte channel coarse first', (byteCount, value, expected) => {
    const type = buildType([{attribute: 'Zoom', byteCount}]);
    const engine = createTestEngine({a: [type, '1/1']});

    engine.setLevel('a', 'Zoom', value / (256 ** byteCount - 1));

    expect(engine.renderSlots(byteCount)).toEqual(expected);
  });

  test('gives an overlapped slot to the fixture that changed last', () => {
    const engine = createTestEngine({a: [dimmer, '1/1'], b: [dimmer, '1/1']});
    engine.setLevel('a', 'Dimmer', 1);
    engine.setLevel('b', 'Dimmer', 0);

    engine.setLevel('a', 'Dimmer', 0.2);

    expect(engine.renderSlots(1)).toEqual([51]);
  });

  test('shifts each fixture from its own level', () => {
    const engine = createTestEngine({a: [dimmer, '1/1'], b: [dimmer, '1/2']});
    engine.setLevel('b', 'Dimmer', 0.4);
    const shift = {name: 'Dimmer', cellName: null, delta: 0.2};

    engine.apply(shiftLevels(engine.rig.fixtures, [shift]));

    expect(engine.renderSlots(2)).toEqual([51, 153]);
  });

  test('drops the slots of a fixture past 512', () => {
    const engine = createTestEngine({a: [rgb, '1/511']});

    engine.setLevel('a', 'Dimmer', 1);

    expect([...engine.renderFrame().keys()]).toEqual([1]);
    expect(engine.renderSlots(512)).toEqual([...Array(510).fill(0), 255, 255]);
  });

  test('sends the middle of a named range', () => {
    const engine = createTestEngine({spot: [SPOT_TYPE, '1/1']});
    const stars = {name: 'Stars', from: 10, to: 20};

    engine.apply(selectRange(engine.getTarget('spot', 'Gobo1'), stars));

    expect(engine.renderSlots(6)[5]).toBe(15);
  });

  test('locates a dimmer that is numbered', () => {
    const engine = createTestEngine({a: [buildType(['Dimmer1']), '1/1']});

    engine.apply(locateFixtures(engine.rig.fixtures));

    expect(engine.renderSlots(1)).toEqual([255]);
  });

  test('locates a fixture centered, open and at full', () => {
    const engine = createTestEngine({spot: [SPOT_TYPE, '1/1']});
    engine.setLevel('spot', 'Gobo1', 0.05);

    engine.apply(locateFixtures(engine.rig.fixtures));

    expect(engine.renderSlots(7)).toEqual([255, 128, 0, 128, 32, 0, 0]);
  });
});

describe('dimmers', () => {
  test('multiplies the followers of a virtual dimmer', () => {
    const engine = createTestEngine({a: [rgb, '1/1']});

    engine.setLevel('a', 'ColorAdd_G', 0.5);
    engine.setLevel('a', 'Dimmer', 0.4);

    expect(engine.renderSlots(3)).toEqual([102, 51, 102]);
  });

  test('starts emitters dark when the file gives them no dimmer', () => {
    const type = buildType(['ColorAdd_R']);
    type.modes[0].channels.pop();
    const engine = createTestEngine({a: [type, '1/1']});

    engine.setLevel('a', 'ColorAdd_R', 1);

    expect(engine.renderSlots(1)).toEqual([0]);
  });

  test('holds cell dimmers at full under a raised master', () => {
    const engine = createTestEngine({bar: [buildBarType(), '1/1']});

    engine.setLevel('bar', 'Dimmer', 0.2);

    expect(engine.renderSlots(5)).toEqual([51, 255, 255, 255, 255]);
  });

  test('keeps cell dimmers at zero while their master is at zero', () => {
    const engine = createTestEngine({bar: [buildBarType(), '1/1']});

    engine.setLevel('bar', 'ColorAdd_R', 0.2);

    expect(engine.renderSlots(5)).toEqual([0, 0, 51, 0, 51]);
  });

  test('sets one cell alone', () => {
    const engine = createTestEngine({bar: [buildBarType(), '1/1']});

    engine.apply(
      setFaderLevel(engine.getTarget('bar', 'ColorAdd_R', 'Left'), 0.2),
    );

    expect(engine.renderSlots(5)).toEqual([0, 0, 51, 0, 255]);
  });

  test('replaces the level of one cell when all cells are set', () => {
    const engine = createTestEngine({bar: [buildBarType(), '1/1']});
    engine.apply(
      setFaderLevel(engine.getTarget('bar', 'ColorAdd_R', 'Right'), 0.2),
    );

    engine.setLevel('bar', 'ColorAdd_R', 0.4);

    expect(engine.renderSlots(5)).toEqual([0, 0, 102, 0, 102]);
  });
});

describe('masters', () => {
  /** The spot is on slots 1-7, the RGB fixture on 8-10, and slot 11 is raw. */
  function createLitEngine() {
    const engine = createTestEngine({
      spot: [SPOT_TYPE, '1/1'],
      par: [rgb, '1/8'],
    });
    engine.apply(locateFixtures(engine.rig.fixtures));
    engine.apply(setRawValue(11, 200));
    return engine;
  }

  test('blackout zeroes dimmers, virtual dimmers and raw slots only', () => {
    const engine = createLitEngine();

    engine.apply(toggleBlackout);

    expect(engine.renderSlots(11)).toEqual([
      0, 128, 0, 128, 32, 0, 0, 0, 0, 0, 0,
    ]);
  });

  test('blackout zeroes the channels of a fixture known only by its footprint', () => {
    const engine = createTestEngine({a: [createChannelCountFixture(2), '1/1']});
    engine.setLevel('a', 'Channel2', 1);

    engine.apply(toggleBlackout);

    expect(engine.renderSlots(2)).toEqual([0, 0]);
  });

  test('rendering the same state twice gives the same frame', () => {
    const engine = createLitEngine();
    engine.apply(setGrandMaster(0.5));

    expect(engine.renderFrame()).toEqual(engine.renderFrame());
  });

  test('blackout toggles back to the same levels', () => {
    const engine = createLitEngine();
    const expected = engine.renderSlots(11);

    engine.apply(toggleBlackout);
    engine.apply(toggleBlackout);

    expect(engine.renderSlots(11)).toEqual(expected);
  });

  test('the grand master scales intensity only', () => {
    const engine = createLitEngine();

    engine.apply(setGrandMaster(0.2));

    expect(engine.renderSlots(11)).toEqual([
      51, 128, 0, 128, 32, 0, 0, 51, 51, 51, 40,
    ]);
  });

  test('the grand master leaves a raw slot that the patch knows as tilt', () => {
    const engine = createTestEngine({spot: [SPOT_TYPE, '1/1']});
    engine.apply(setRawValue(4, 200));

    engine.apply(setGrandMaster(0.2));

    expect(engine.renderSlots(4)[3]).toBe(200);
  });
});
