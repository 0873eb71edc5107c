import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {
  locateFixtures,
  setSoloFixture,
  toggleBlackout,
} from '../../domain/console/fixtureActions';
import {readChannel} from '../../domain/console/Frame';
import {setRawValue} from '../../domain/console/rawActions';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import {createTask} from '../../domain/tasks/Task';
import {readGdtf} from '../../formats/gdtf/readGdtf';
import {createTestEngine} from '../console/testRig';
import {readCorpusFile, readCorpusJson} from './corpus';

const FILE_NAMES = Object.keys(readCorpusJson<object>('gdtf/expected.json'));

/** Patches the first break of type's first mode at 1/1. */
function createModeTester(type: FixtureType) {
  const engine = createTestEngine({fixture: [type, '1/1']});
  const channels = type.modes[0].channels
    .filter(({dmxBreak, offsets}) => dmxBreak === 1 && offsets.length > 0)
    .map(channel => ({
      ...channel,
      ...type.channelDefinitions[channel.definitionIndex],
    }));
  const dimmers = channels.filter(({attribute}) => attribute === 'Dimmer');
  const emitters = channels.filter(({attribute}) =>
    /^ColorAdd_|^ColorRGB_(Red|Green|Blue)/.test(attribute),
  );
  const intensityChannels = dimmers.length > 0 ? dimmers : emitters;

  function readValues(selected: typeof channels) {
    const universeFrame = engine.renderFrame().get(1)!;
    return selected.map(({offsets}) => readChannel(universeFrame, 1, offsets));
  }

  return {
    name: `${type.name}: ${type.modes[0].name}`,
    engine,
    channels,
    readValues,
    hasIntensity: intensityChannels.length > 0,
    isLit: () => readValues(intensityChannels).some(value => value > 0),
  };
}

let types: FixtureType[];

beforeAll(async () => {
  const fileStore = createMemoryFileStore(
    new Map(FILE_NAMES.map(name => [name, readCorpusFile(`gdtf/${name}`)])),
  );
  types = await Promise.all(
    FILE_NAMES.map(name => readGdtf(fileStore, name, createTask())),
  );
});

/** Returns the names of the controllable modes that satisfy predicate. */
function findModes(
  predicate: (tester: ReturnType<typeof createModeTester>) => boolean,
): string[] {
  const testers = types
    .flatMap(type =>
      type.modes.map(mode => createModeTester({...type, modes: [mode]})),
    )
    .filter(({engine}) => engine.rig.fixtures.length > 0);
  expect(testers.length).toBeGreaterThan(200);
  return testers.filter(predicate).map(({name}) => name);
}

test('every mode is dark when the console takes control of it', () => {
  const litModes = findModes(({engine, isLit}) => {
    engine.apply(setSoloFixture('fixture'));
    engine.apply(setSoloFixture(null));
    return isLit();
  });

  expect(litModes).toEqual([]);
});

test('Locate lights every mode that has an intensity', () => {
  const darkModes = findModes(({engine, hasIntensity, isLit}) => {
    engine.apply(locateFixtures(engine.rig.fixtures));
    return hasIntensity && !isLit();
  });

  expect(darkModes).toEqual([]);
});

test('Locate leaves no shutter closed', () => {
  const closedModes = findModes(({engine, channels, readValues}) => {
    engine.apply(locateFixtures(engine.rig.fixtures));
    const shutters = channels.filter(({attribute}) => attribute === 'Shutter1');
    return readValues(shutters).some((value, index) =>
      shutters[index].ranges.some(
        ({name, from, to}) =>
          /closed/i.test(name) && from <= value && value <= to,
      ),
    );
  });

  expect(closedModes).toEqual([]);
});

test('blackout darkens every located mode', () => {
  const litModes = findModes(({engine, isLit}) => {
    engine.apply(locateFixtures(engine.rig.fixtures));
    engine.apply(toggleBlackout);
    return isLit();
  });

  expect(litModes).toEqual([]);
});

test('no raw value reaches a reset or lamp range', () => {
  const unsafeModes = findModes(({engine, channels, readValues}) =>
    channels.some(channel =>
      channel.ranges
        .filter(range => range.isProtected)
        .some(({from, to}) => {
          engine.apply(
            setRawValue(
              channel.offsets[0],
              to >>> (8 * (channel.byteCount - 1)),
            ),
          );
          const [value] = readValues([channel]);
          return from <= value && value <= to;
        }),
    ),
  );

  expect(unsafeModes).toEqual([]);
});
