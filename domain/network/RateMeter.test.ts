import range from 'lodash-es/range';
import {createRateMeter} from './RateMeter';

/** 40 packets a second for 3.2 s. */
const SEND_TIMES_MS = range(0, 3200, 25);

test.each([
  ['at the first packet', 0, 600],
  ['across the end of a window', 1200, 1800],
])('measures 40 Hz with a stall %s', (_, stallStartMs, stallEndMs) => {
  const {countPacket} = createRateMeter();

  const rates = SEND_TIMES_MS.map(timeMs =>
    countPacket(timeMs >= stallStartMs ? Math.max(timeMs, stallEndMs) : timeMs),
  );

  expect(rates.filter(rate => rate !== null)).toEqual([40, 40]);
});

test('measures 40 Hz when a paint splits the first burst', () => {
  const {countPacket} = createRateMeter();

  const rates = SEND_TIMES_MS.map(timeMs =>
    countPacket(Math.max(timeMs, timeMs === 0 ? 600 : 650)),
  );

  expect(rates.find(rate => rate !== null)).toBe(40);
});
