import type {Effect, Look, Palette} from '../../domain/console/records';
import {intl} from '../../helpers/intl';
import {lookMessages} from './messages';

const {formatMessage} = intl;

/** Returns text such as "24 fixtures · 1 effect". */
export function describeLevels(look: Look | Palette): string {
  const effectCount = 'effectIds' in look ? look.effectIds.length : 0;
  const count = Object.keys(look.levels).length;
  return [
    formatMessage(
      count > 0 ? lookMessages.fixtureCount : lookMessages.noLevels,
      {count},
    ),
    effectCount > 0 &&
      formatMessage(lookMessages.effectCount, {count: effectCount}),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeEffect(effect: Effect): string {
  return formatMessage(lookMessages.effectSummary, {
    target: formatMessage(lookMessages[effect.target]),
    waveform: formatMessage(lookMessages[effect.waveform]),
    rate: effect.cyclesPerMinute,
  });
}
