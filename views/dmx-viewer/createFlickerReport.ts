import memoize from 'lodash-es/memoize';
import type {FlickerLog} from '../../domain/network/viewer/FlickerFinder';
import type {Report, ReportCell, ReportRow} from '../../domain/report/Report';
import {intl} from '../../helpers/intl';
import {messages} from './messages';
import {formatTimeWithSeconds, formatTimestamp} from './timeText';

const COLUMN_NAMES = [
  'time',
  'event',
  'channel',
  'fixture',
  'start',
  'level',
  'minimum',
  'maximum',
  'count',
] as const;

function createRow(
  fields: Partial<Record<(typeof COLUMN_NAMES)[number], ReportCell>>,
): ReportRow {
  return {cells: COLUMN_NAMES.map(name => fields[name] ?? null)};
}

export function createFlickerReport(
  {startedAtMs, endedAtMs, slots, entries, omittedCount}: FlickerLog,
  universeTitle: string,
  describeSlot: (slotIndex: number) => string,
): Report {
  const {formatMessage} = intl;
  const getSlotFields = memoize((slotIndex: number) => ({
    channel: slotIndex + 1,
    fixture: describeSlot(slotIndex),
  }));
  const totals = slots.map(slot =>
    createRow({
      ...slot,
      ...getSlotFields(slot.slotIndex),
      time: formatTimestamp(slot.lastChangeMs),
      event: formatMessage(messages.logTotal),
      start: slot.startLevel,
    }),
  );
  const timeline = entries.map(entry =>
    createRow({
      time: formatTimestamp(entry.timeMs),
      ...(entry.kind === 'deviation'
        ? {
            ...getSlotFields(entry.slotIndex),
            event: formatMessage(messages.logDeviation),
            start: entry.startLevel,
            level: entry.level,
          }
        : {
            event: formatMessage(messages[`event.${entry.kind}`], {
              source: entry.sourceTitle,
            }),
          }),
    }),
  );
  return {
    title: formatMessage(messages.flickerLog),
    subject: universeTitle,
    details: [
      formatMessage(messages.logPeriod, {
        start: formatTimeWithSeconds(startedAtMs),
        end: formatTimeWithSeconds(endedAtMs),
      }),
    ],
    columns: COLUMN_NAMES.map(name => ({
      heading: formatMessage(messages[`log.${name}`]),
      isKey: name === 'channel',
    })),
    sections: [
      {
        title: formatMessage(messages.movedChannels, {count: slots.length}),
        rows: totals,
      },
      {title: formatMessage(messages.logTimeline), rows: timeline},
    ],
    notes:
      omittedCount > 0
        ? [formatMessage(messages.logOmitted, {count: omittedCount})]
        : [],
  };
}
