import uniq from 'lodash-es/uniq';
import {canMixColor, formatRgb, getMixedColor} from './colorMix';
import {resolveLevels} from './levels';
import type {LookLevels} from './records';
import {findFixtures, type Rig} from './Rig';

/** Returns the distinct colors that lookLevels mixes, as CSS colors. */
export function listLookColors(rig: Rig, lookLevels: LookLevels): string[] {
  return uniq(
    findFixtures(rig, Object.keys(lookLevels))
      .filter(({layout}) => canMixColor(layout))
      .map(({id, layout}) => {
        const {levels} = resolveLevels(layout, lookLevels[id]);
        return formatRgb(getMixedColor(layout, levels));
      }),
  );
}
