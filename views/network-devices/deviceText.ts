import ApartmentOutlined from '@ant-design/icons-svg/es/asn/ApartmentOutlined';
import ControlOutlined from '@ant-design/icons-svg/es/asn/ControlOutlined';
import DesktopOutlined from '@ant-design/icons-svg/es/asn/DesktopOutlined';
import HddOutlined from '@ant-design/icons-svg/es/asn/HddOutlined';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import groupBy from 'lodash-es/groupBy';
import {DEVICE_TYPES, type DeviceType} from '../../domain/network/records';
import {
  PROTOCOL_NAMES,
  type NetworkUniverse,
} from '../../domain/network/universes';
import {formatNumberRanges} from '../../domain/text/formatNumberRanges';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

export const DEVICE_ICONS = {
  console: ControlOutlined,
  node: HddOutlined,
  switch: ApartmentOutlined,
  other: DesktopOutlined,
};

export function getTypeLabel(type: DeviceType): string {
  return intl.formatMessage(messages[`type.${type}`]);
}

export function listTypeOptions() {
  return DEVICE_TYPES.map(value => ({value, label: getTypeLabel(value)}));
}

/** Returns "sACN 1–4, 6 · Art-Net 0". */
export function describeUniversesByProtocol(
  universes: readonly NetworkUniverse[],
): string {
  return Object.values(groupBy(universes, 'protocol'))
    .map(
      group =>
        `${PROTOCOL_NAMES[group[0].protocol]} ${formatNumberRanges(group.map(({universe}) => universe))}`,
    )
    .join(' · ');
}

export function describeAge(thenMs: number, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, thenMs);
  const hourCount = differenceInHours(nowMs, thenMs);
  if (hourCount >= 24) {
    return intl.formatMessage(messages.daysAgo, {
      count: differenceInCalendarDays(nowMs, thenMs),
    });
  }
  if (hourCount >= 1) {
    return intl.formatMessage(messages.hoursAgo, {count: hourCount});
  }
  return intl.formatMessage(
    minuteCount >= 1 ? messages.minutesAgo : messages.justNow,
    {count: minuteCount},
  );
}
