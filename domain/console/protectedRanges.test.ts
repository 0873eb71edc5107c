import fc from 'fast-check';
import range from 'lodash-es/range';
import {
  createTestCue,
  createTestEffect,
  createTestEngine,
  RESET_RANGE,
  SPOT_TYPE,
} from '../../test/console/testRig';
import {buildFixtureType} from '../fixtures/buildFixtureType';
import {GENERIC_FIXTURES} from '../fixtures/genericFixtures';
import {COMMAND_HOLD_MS, selectRange, startCommand} from './fixtureActions';
import {runCue, setEffectRunning} from './playbackActions';
import {checkSlot, setRawValue, setRawValues} from './rawActions';

const CONTROL_SLOT = 7;
const DIMMER_WITH_RESET = buildFixtureType({
  name: 'Dimmer with reset',
  modes: [
    {name: 'Mode', channels: [{attribute: 'Dimmer', ranges: [RESET_RANGE]}]},
  ],
});

const isReset = (value: number) => value >= 100 && value <= 149;
const isProtected = (value: number) => isReset(value) || value >= 250;

function createSpotEngine() {
  const engine = createTestEngine({
    spot: [SPOT_TYPE, '1/1'],
    overlapping: [GENERIC_FIXTURES.dimmer, `1/${CONTROL_SLOT}`],
  });
  const renderControl = (timeMs = 0) =>
    engine.renderSlots(CONTROL_SLOT, timeMs)[CONTROL_SLOT - 1];
  return {engine, renderControl};
}

type Engine = ReturnType<typeof createTestEngine>;

test.each<[string, (engine: Engine, value: number) => void]>([
  [
    'a fader',
    (engine, value) => engine.setLevel('spot', 'Control1', value / 255),
  ],
  [
    'a raw fader',
    (engine, value) => engine.apply(setRawValue(CONTROL_SLOT, value)),
  ],
  [
    'an overlapping fixture',
    (engine, value) => engine.setLevel('overlapping', 'Dimmer', value / 255),
  ],
  [
    'a stored cue',
    (engine, value) =>
      engine.apply(
        runCue(createTestCue({levels: {spot: {Control1: value / 255}}})),
      ),
  ],
])('%s reaches every value except the protected ones', (_name, setValue) => {
  const {engine, renderControl} = createSpotEngine();

  const sentValues = range(256).map(value => {
    setValue(engine, value);
    return renderControl();
  });

  expect([...new Set(sentValues)]).toEqual(
    range(256).filter(value => !isProtected(value)),
  );
});

test('a fade jumps over a protected range', () => {
  const engine = createTestEngine({a: [DIMMER_WITH_RESET, '1/1']});

  engine.apply(
    runCue(createTestCue({levels: {a: {Dimmer: 1}}, fadeSeconds: 1})),
  );

  const values = range(1001).map(timeMs => engine.renderSlots(1, timeMs)[0]);
  expect([...new Set(values)]).toEqual(
    range(256).filter(value => !isReset(value)),
  );
});

test('an effect jumps over a protected range', () => {
  const effect = createTestEffect({waveform: 'ramp', patchEntryIds: ['a']});
  const engine = createTestEngine({a: [DIMMER_WITH_RESET, '1/1']}, [effect]);
  engine.setLevel('a', 'Dimmer', 1);

  engine.apply(setEffectRunning(effect, true));

  const values = range(1000).map(timeMs => engine.renderSlots(1, timeMs)[0]);
  expect([...new Set(values)]).toEqual(
    range(256).filter(value => !isReset(value)),
  );
});

test('raw coarse and fine bytes cannot combine into a protected value', () => {
  const reset = {...RESET_RANGE, from: 0x1080, to: 0xe07f};
  const type = buildFixtureType({
    name: 'Wide control',
    modes: [
      {
        name: 'Mode',
        channels: [{attribute: 'Control1', byteCount: 2, ranges: [reset]}],
      },
    ],
  });
  const engine = createTestEngine({a: [type, '1/1']});

  fc.assert(
    fc.property(fc.nat(255), fc.nat(255), (coarse, fine) => {
      engine.apply(setRawValue(1, coarse));
      engine.apply(setRawValue(2, fine));
      const [high, low] = engine.renderSlots(2);
      return high * 256 + low < reset.from || high * 256 + low > reset.to;
    }),
    {seed: 1},
  );
});

test('Thru at Full leaves a control channel at zero', () => {
  const {engine} = createSpotEngine();

  engine.apply(setRawValues(range(1, 9), 255));

  expect(engine.renderSlots(8)).toEqual([255, 255, 255, 255, 255, 255, 0, 255]);
});

test('the channel check leaves a control channel at zero', () => {
  const {engine} = createSpotEngine();
  engine.apply(checkSlot(CONTROL_SLOT - 1, 255));

  engine.apply(checkSlot(CONTROL_SLOT, 255));

  expect(engine.renderSlots(CONTROL_SLOT)).toEqual(Array(CONTROL_SLOT).fill(0));
});

test('selecting a protected range without a command does not send it', () => {
  const {engine, renderControl} = createSpotEngine();

  engine.apply(selectRange(engine.getTarget('spot', 'Control1'), RESET_RANGE));

  expect(isProtected(renderControl())).toBe(false);
});

test('a confirmed command is held, and then the channel returns', () => {
  const {engine, renderControl} = createSpotEngine();

  engine.apply(startCommand(engine.getTarget('spot', 'Control1'), RESET_RANGE));

  expect([0, COMMAND_HOLD_MS - 1, COMMAND_HOLD_MS].map(renderControl)).toEqual([
    124, 124, 0,
  ]);
});
