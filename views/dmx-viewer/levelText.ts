import clamp from 'lodash-es/clamp';
import {NOT_DRIVEN} from '../../domain/network/merge';
import type {Settings} from '../../store/settings';

export const MAX_LEVEL = 255;
export const NO_VALUE = '–';

export type LevelDisplay = Settings['levelDisplay'];

/** Only 0 reads 0 and only 1 reads 100, so a low level is distinct from off. */
export function getDisplayPercent(fraction: number): number {
  const isAtLimit = fraction === 0 || fraction === 1;
  return isAtLimit ? fraction * 100 : clamp(Math.round(fraction * 100), 1, 99);
}

export function formatSlotLevel(
  level: number,
  levelDisplay: LevelDisplay,
): string {
  if (level === NOT_DRIVEN) {
    return NO_VALUE;
  }
  return String(
    levelDisplay === 'percent' ? getDisplayPercent(level / MAX_LEVEL) : level,
  );
}
