import {lightFormat} from 'date-fns/lightFormat';
import type {Device} from '../../domain/network/records';
import type {Show} from '../../domain/patch/records';
import type {Report, ReportCell} from '../../domain/report/Report';
import {intl} from '../../helpers/intl';
import {describeUniversesByProtocol, getTypeLabel} from './deviceText';
import {messages} from './messages';

const COLUMNS: [
  heading: keyof typeof messages,
  getCell: (device: Device) => ReportCell,
][] = [
  ['name', ({name}) => name],
  ['type', ({type}) => getTypeLabel(type)],
  ['ip', ({ip}) => ip],
  ['mac', ({mac}) => mac],
  ['protocol', ({protocols}) => protocols.join(', ')],
  [
    'sends',
    ({report}) => describeUniversesByProtocol(report?.sentUniverses ?? []),
  ],
  [
    'outputs',
    ({report}) =>
      describeUniversesByProtocol(
        report?.ports.filter(({direction}) => direction === 'output') ?? [],
      ),
  ],
  ['firmware', ({report}) => report?.firmware ?? null],
  [
    'lastSeen',
    ({lastSeen}) =>
      lastSeen === null ? null : lightFormat(lastSeen, 'yyyy-MM-dd HH:mm'),
  ],
  ['notes', ({notes}) => notes],
];

export function createSchedule(
  devices: readonly Device[],
  show: Show | undefined,
): Report {
  const {formatMessage} = intl;
  return {
    title: formatMessage(messages.schedule),
    subject: show?.name ?? formatMessage(messages.scheduleSubject),
    details: [formatMessage(messages.deviceCount, {count: devices.length})],
    columns: COLUMNS.map(([name]) => ({
      heading: formatMessage(messages[name]),
      isKey: name === 'name',
    })),
    sections: [
      {
        rows: devices.map(device => ({
          cells: COLUMNS.map(([, getCell]) => getCell(device)),
        })),
      },
    ],
  };
}
