import {buildFixtureType} from '../../fixtures/buildFixtureType';
import {resolveFixture} from '../../patch/PatchFixture';
import {createPatchEntry} from '../../patch/records';
import {listLabeledChannels, readChannelValue} from './fixtureValues';

const FIXTURE_TYPE = buildFixtureType({
  name: 'Bar',
  modes: [
    {
      name: 'Cells',
      channels: [{attribute: 'Tilt', byteCount: 2}, 'Dimmer', 'Dimmer'],
    },
  ],
});

function listChannelsAt(address: number) {
  const entry = createPatchEntry({
    showId: 'show',
    fixtureTypeId: FIXTURE_TYPE.id,
    modeName: 'Cells',
    addresses: [{dmxBreak: 1, universe: 1, address}],
  });
  return listLabeledChannels(
    resolveFixture(entry, {[FIXTURE_TYPE.id]: FIXTURE_TYPE}),
    1,
  );
}

test('numbers the labels that repeat', () => {
  expect(listChannelsAt(1).map(({label}) => label)).toEqual([
    'Tilt',
    'Dimmer 1',
    'Dimmer 2',
  ]);
});

test('combines the coarse and fine slots at the start address', () => {
  const [tilt] = listChannelsAt(2);

  expect(readChannelValue(tilt, Int16Array.of(9, 128, 1))?.value).toBe(32769);
});

test('has no value for a channel that runs past slot 512', () => {
  const [tilt] = listChannelsAt(512);

  expect(readChannelValue(tilt, new Int16Array(512))).toBeNull();
});
