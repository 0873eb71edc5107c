import {formatPath, type Path} from '../geometry/path';
import type {Batch, BatchGroup} from './DrawList';

// A path belongs to one figure or label, so it is always drawn at one resolution.
const pathDataCache = new WeakMap<Path, string>();

/** Returns the SVG path data of a batch. Only new paths are formatted. */
export function formatBatch({paths}: Batch, {resolution}: BatchGroup): string {
  return paths
    .map(path => {
      let pathData = pathDataCache.get(path);
      if (pathData === undefined) {
        pathData = formatPath(path, resolution);
        pathDataCache.set(path, pathData);
      }
      return pathData;
    })
    .join('');
}
