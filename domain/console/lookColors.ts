import range from 'lodash-es/range';
import uniq from 'lodash-es/uniq';
import {canMixColor, formatRgb, getMixedColor} from './colorMix';
import {resolveLevels} from './levels';
import type {LookLevels} from './records';
import {findFixtures, type Rig} from './Rig';

const MAX_SAMPLE_COUNT = 100;

/** Returns the distinct colors that lookLevels mixes, as CSS colors. A large look is sampled evenly. */
export function listLookColors(rig: Rig, lookLevels: LookLevels): string[] {
  const ids = Object.keys(lookLevels);
  // An odd step samples both halves of an odd and even split.
  const step = 2 * Math.round(ids.length / MAX_SAMPLE_COUNT / 2) + 1;
  return uniq(
    findFixtures(
      rig,
      range(0, ids.length, step).map(index => ids[index]),
    )
      .filter(({layout}) => canMixColor(layout))
      .map(({id, layout}) => {
        const {levels} = resolveLevels(layout, lookLevels[id]);
        return formatRgb(getMixedColor(layout, levels));
      }),
  );
}
