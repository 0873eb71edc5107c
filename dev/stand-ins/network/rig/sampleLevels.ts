import clamp from 'lodash-es/clamp';
import keyBy from 'lodash-es/keyBy';
import memoize from 'lodash-es/memoize';
import {getMaxValue} from '../../../../domain/fixtures/FixtureType';
import {
  listLabeledChannels,
  type LabeledChannel,
} from '../../../../domain/network/viewer/fixtureValues';
import {SLOT_COUNT} from '../../../../domain/patch/address';
import {createPatch} from '../../../../domain/patch/Patch';
import {SAMPLE_FIXTURE_TYPES} from '../../../samples/sampleFixtureTypes';
import {SAMPLE_PATCH_ENTRIES} from '../../../samples/show.sample';

const FADE_CYCLE_MS = 9000;
const FADE_DURATION_MS = 1200;

/** A cool look. Each attribute lists fractions that repeat along the fixture numbers. */
const LOOK: Record<string, number[]> = {
  Dimmer: [0.6, 1, 0.8, 0],
  Pan: [0.38, 0.5, 0.62],
  Tilt: [0.3, 0.375],
  ColorSub_C: [0.7, 0],
  ColorSub_M: [0.25, 0, 0],
  ColorAdd_R: [0.1, 0.6],
  ColorAdd_G: [0.35, 0],
  ColorAdd_B: [1],
  ColorAdd_W: [0],
  Gobo1: [0.15, 0],
  Zoom: [0.25, 0.7],
};

/** Fixture numbers whose attribute fades back and forth. */
const FADING_ATTRIBUTES: Record<number, string> = {
  102: 'Dimmer',
  105: 'Pan',
  201: 'Dimmer',
  203: 'ColorAdd_B',
  301: 'Tilt',
  401: 'ColorAdd_B',
  501: 'ColorAdd_B',
  601: 'Dimmer',
};

interface SampleChannel extends LabeledChannel {
  fixtureNumber: number;
}

function writeChannel(
  levels: Uint8Array,
  {definition, slotIndexes, fixtureNumber}: SampleChannel,
  factor: number,
) {
  const {attribute, byteCount, defaultValue} = definition;
  const fractions = LOOK[attribute];
  const value = fractions
    ? Math.round(
        fractions[fixtureNumber % fractions.length] *
          factor *
          getMaxValue(byteCount),
      )
    : defaultValue;
  slotIndexes.forEach((slotIndex, byteIndex) => {
    levels[slotIndex] = value >> (8 * (byteCount - 1 - byteIndex));
  });
}

const getLook = memoize((universe: number) => {
  const {fixtures} = createPatch(
    SAMPLE_PATCH_ENTRIES,
    keyBy(SAMPLE_FIXTURE_TYPES, 'id'),
  );
  const channels = fixtures.flatMap(fixture =>
    listLabeledChannels(fixture, universe).map(channel => ({
      ...channel,
      fixtureNumber: Number(fixture.entry.fixtureNumber),
    })),
  );
  const heldLevels = new Uint8Array(SLOT_COUNT);
  channels.forEach(channel => writeChannel(heldLevels, channel, 1));
  const fadingChannels = channels.filter(
    ({fixtureNumber, definition}) =>
      FADING_ATTRIBUTES[fixtureNumber] === definition.attribute,
  );
  return {heldLevels, fadingChannels};
});

/** Returns 0.4..1: two holds with a fade between them. */
function getFadeFactor(timeMs: number): number {
  const triangleMs = Math.abs((timeMs % FADE_CYCLE_MS) - FADE_CYCLE_MS / 2);
  const position = (triangleMs - FADE_CYCLE_MS / 4) / FADE_DURATION_MS + 0.5;
  return 0.4 + 0.6 * clamp(position, 0, 1);
}

/** Returns what a console running the sample show sends on one of its universes. */
export function getSampleLevels(universe: number, timeMs: number): Uint8Array {
  const {heldLevels, fadingChannels} = getLook(universe);
  const levels = heldLevels.slice();
  for (const channel of fadingChannels) {
    const staggerMs = channel.fixtureNumber * 700;
    writeChannel(levels, channel, getFadeFactor(timeMs + staggerMs));
  }
  return levels;
}
