import {createDevice} from '../../domain/network/records';
import {applyReport} from '../../domain/network/survey/matchDevices';
import {createSurvey} from '../../domain/network/survey/Survey';
import type {RecordBatch} from '../../domain/records/tables';
import {
  listFramePackets,
  listPollReplies,
} from '../stand-ins/network/rig/rigPackets';
import {SCENARIOS, type Scenario} from '../stand-ins/network/rig/scenarios';

const MINUTE_MS = 60_000;

/** Returns the devices that a scan of scenario stored some minutes ago. */
function listScannedDevices(scenario: Scenario, ageMinutes: number) {
  const survey = createSurvey();
  for (const {port, bytes, sourceAddress} of [
    ...listFramePackets(scenario, 1),
    ...listPollReplies(scenario),
  ]) {
    survey.receivePacket(port, bytes, sourceAddress, 0);
  }
  return survey.getResult(0).devices.map(report => ({
    ...applyReport(undefined, report, Date.now() - ageMinutes * MINUTE_MS),
    id: `sample-device-${report.ip}`,
  }));
}

function listUnpluggedNode(
  name: string,
  hostNumber: number,
  ageMinutes: number,
  mac: string | null,
) {
  const node = {
    name,
    address: `10.101.50.${hostNumber}`,
    mac,
    portAddresses: [5, 5],
  };
  return listScannedDevices({consoles: [], nodes: [node]}, ageMinutes);
}

export const SAMPLE_DEVICES = [
  ...listScannedDevices(SCENARIOS.healthy, 14),
  ...listUnpluggedNode('Dimmer Beach', 30, 14, '02:54:48:00:02:30'),
  ...listUnpluggedNode('Spare Node', 40, 25 * 60, null),
  createDevice({
    id: 'sample-device-switch',
    name: 'FOH Switch',
    type: 'switch',
    ip: '10.101.1.2',
    notes: 'Ports 1–8 carry lighting. The fibre to stage is on port 10.',
  }),
];

export function createSample(): RecordBatch {
  return {devices: SAMPLE_DEVICES};
}
