import {locateChannels} from './locateChannels';

const ADDRESSES = [
  {dmxBreak: 1, universe: 1, address: 10},
  {dmxBreak: 2, universe: 2, address: 1},
];

test('returns the slot indexes of the breaks on the given universe', () => {
  const pan = {dmxBreak: 1, offsets: [1, 3]};
  const dimmer = {dmxBreak: 2, offsets: [1]};

  expect(locateChannels([pan, dimmer], ADDRESSES, 1)).toEqual([
    {channel: pan, address: 10, slotIndexes: [9, 11]},
  ]);
});

test('omits a virtual channel', () => {
  expect(locateChannels([{dmxBreak: 1, offsets: []}], ADDRESSES, 1)).toEqual(
    [],
  );
});
