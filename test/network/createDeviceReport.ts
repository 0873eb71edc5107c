import type {DeviceReport} from '../../domain/network/records';

/** The defaults describe an Art-Net node with no ports. */
export function createDeviceReport(
  fields: Partial<DeviceReport> = {},
): DeviceReport {
  return {
    ip: '10.0.0.1',
    mac: '02:00:00:00:00:01',
    name: 'Node',
    type: 'node',
    protocols: ['Art-Net'],
    cids: [],
    style: 'node',
    firmware: '',
    nodeReport: '',
    usesDhcp: true,
    ports: [],
    sentUniverses: [],
    ...fields,
  };
}
