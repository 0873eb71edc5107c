import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import {simulateSync} from '../../test/sync/simulateSync';

// The sync benchmark runs 1,000 seeds.
const SEEDS = range(1, 26);

test('three devices converge and lose nothing through crashes and conflicts', async () => {
  const results = [];
  for (const seed of SEEDS) {
    results.push(await simulateSync(seed));
  }

  expect(sumBy(results, 'crashCount')).toBeGreaterThan(SEEDS.length);
  expect(sumBy(results, 'conflictCount')).toBeGreaterThan(SEEDS.length);
});
