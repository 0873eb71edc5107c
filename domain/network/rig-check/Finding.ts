import type {NetworkInterface} from '../../../services/network/ShowNetwork';
import type {DevicePort, DeviceReport} from '../records';
import type {Conflict} from '../survey/conflicts';
import type {SurveyResult} from '../survey/Survey';
import type {DmxProtocol, NetworkUniverse} from '../universes';

export interface RigCheckInput extends Pick<
  SurveyResult,
  'devices' | 'sources' | 'conflicts'
> {
  networkInterface: NetworkInterface;
  /** The show's universes. With none, only the network itself is checked. */
  patchedUniverses: readonly number[];
  firstArtNetUniverse: number;
}

export type Finding =
  | Conflict
  /** Nothing is received on these show universes, and the device's outputs on them are idle. */
  | {kind: 'noData'; device: DeviceReport; showUniverses: number[]}
  /** Nothing is received and no node reports on them. Unicast would look the same, so it is not a warning. */
  | {kind: 'unchecked'; showUniverses: number[]; firstUniverse: NetworkUniverse}
  /** These show universes have data elsewhere, yet the device's outputs on them are idle. */
  | {kind: 'idleOutputs'; device: DeviceReport; showUniverses: number[]}
  /** As idleOutputs, on every port. Some nodes never report their status, so it is not a warning. */
  | {kind: 'idleNodes'; devices: DeviceReport[]}
  | {
      kind: 'tie';
      protocol: DmxProtocol;
      universes: number[];
      sourceTitles: string[];
      priority: number;
    }
  | {kind: 'unpatchedPorts'; device: DeviceReport; ports: DevicePort[]}
  | {
      kind: 'offByOne';
      devices: DeviceReport[];
      protocol: DmxProtocol;
      universes: number[];
      /** The numbers on the wire that would fit the patch. */
      expectedUniverses: number[];
    }
  | {kind: 'otherSubnet'; device: DeviceReport}
  /** Several devices are detected, and none is in the phone's subnet. */
  | {kind: 'phoneSubnet'; devices: DeviceReport[]}
  | {
      kind: 'packetLoss';
      sourceTitle: string;
      /** 0..1 */
      lostFraction: number;
      worstUniverse: NetworkUniverse;
    };

export function isWarning({kind}: Finding): boolean {
  return kind !== 'unchecked' && kind !== 'idleNodes';
}
