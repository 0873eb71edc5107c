import type {DmxProtocol} from '../../network/universes';
import type {OutputSettings} from './OutputSettings';

/** Another sender on a show universe. */
export interface OtherSource {
  universe: number;
  protocol: DmxProtocol;
  /** Empty when the sender has not given one. */
  name: string;
  address: string;
  /** Null for Art-Net. The two differ only with per-address priority. */
  priorities: {min: number; max: number} | null;
  /** True when it sends start code 0xDD, and so may leave some slots to others. */
  hasSlotPriorities: boolean;
}

/** What our output does to the stage beside another source. */
export type MergeOutcome =
  | 'overridesUniverse'
  | 'overridesControlledSlots'
  | 'highestLevelWins'
  | 'isOverridden'
  | 'dependsOnSlot'
  | 'dependsOnNode'
  | 'otherIsOutranked';

function isOutranked(
  {universe, priorities}: OtherSource,
  sources: readonly OtherSource[],
): boolean {
  return sources.some(
    source =>
      priorities &&
      source.priorities &&
      !source.hasSlotPriorities &&
      source.universe === universe &&
      source.priorities.min > priorities.max,
  );
}

/** sources holds every other sender, because one that is outranked has no part in the stage. */
export function getMergeOutcome(
  {protocol, priority, usesSlotPriority}: OutputSettings,
  other: OtherSource,
  sources: readonly OtherSource[],
): MergeOutcome {
  if (isOutranked(other, sources)) {
    return 'otherIsOutranked';
  }
  if (protocol !== other.protocol) {
    return 'dependsOnNode';
  }
  const {min, max} = other.priorities ?? {min: priority, max: priority};
  if (priority > max) {
    return usesSlotPriority ? 'overridesControlledSlots' : 'overridesUniverse';
  }
  if (priority < min) {
    return 'isOverridden';
  }
  return min === max ? 'highestLevelWins' : 'dependsOnSlot';
}
