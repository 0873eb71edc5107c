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
}

/** What our output does to the stage beside another source. */
export type MergeOutcome =
  | 'overridesUniverse'
  | 'overridesControlledSlots'
  | 'highestLevelWins'
  | 'isOverridden'
  | 'dependsOnSlot'
  | 'dependsOnNode';

export function getMergeOutcome(
  {protocol, priority, usesSlotPriority}: OutputSettings,
  other: OtherSource,
): MergeOutcome {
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
