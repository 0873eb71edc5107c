import isEqual from 'lodash-es/isEqual';
import lowerCase from 'lodash-es/lowerCase';
import upperFirst from 'lodash-es/upperFirst';
import {formatAddress, type DmxAddress} from '../../domain/patch/address';
import type {StoredRecord} from '../../domain/records/StoredRecord';
import {intl} from '../../helpers/intl';
import {fieldMessages, messages} from './messages';

const REFERENCE_SUFFIX_PATTERN = /(Ids?|Path)$/;
const TIME_FIELD_PATTERN = /At$|^lastSeen$/;

interface Difference {
  label: string;
  /** The two texts are equal when the values are too complex to show. */
  currentText: string;
  otherText: string;
}

function getFieldLabel(field: string): string {
  return field in fieldMessages
    ? intl.formatMessage(fieldMessages[field])
    : upperFirst(lowerCase(field.replace(REFERENCE_SUFFIX_PATTERN, '')));
}

function formatValue(field: string, value: unknown): string {
  if (field === 'deletedAt' || typeof value === 'boolean') {
    return intl.formatMessage(value ? messages.yes : messages.no);
  }
  if (REFERENCE_SUFFIX_PATTERN.test(field)) {
    return '';
  }
  if (value === null || value === undefined || value === '') {
    return intl.formatMessage(messages.emptyValue);
  }
  if (Array.isArray(value)) {
    return field === 'addresses' && value.length > 0
      ? value.map((address: DmxAddress) => formatAddress(address)).join(', ')
      : intl.formatMessage(messages.itemCount, {count: value.length});
  }
  if (typeof value === 'number') {
    return TIME_FIELD_PATTERN.test(field)
      ? intl.formatMessage(messages.time, {time: value})
      : intl.formatNumber(value);
  }
  return typeof value === 'string' ? value : '';
}

export function listDifferences(
  current: StoredRecord,
  other: StoredRecord,
): Difference[] {
  return Object.entries(other)
    .filter(
      ([field, value]) =>
        field !== 'updatedAt' && !isEqual(value, Reflect.get(current, field)),
    )
    .map(([field, value]) => ({
      label: getFieldLabel(field),
      currentText: formatValue(field, Reflect.get(current, field)),
      otherText: formatValue(field, value),
    }));
}
