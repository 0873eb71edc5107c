import mapValues from 'lodash-es/mapValues';
import pick from 'lodash-es/pick';
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import {formatAddress, parseAddress} from '../../domain/patch/address';
import {listBreaks} from '../../domain/patch/addressing';
import {
  resolveFixture,
  type FixtureTypesById,
} from '../../domain/patch/PatchFixture';
import type {PatchEntry} from '../../domain/patch/records';

const TEXT_FIELDS = [
  'fixtureNumber',
  'label',
  'positionName',
  'unitNumber',
  'circuit',
  'color',
  'notes',
] as const;
const TYPE_FIELDS = ['fixtureTypeId', 'missingTypeName', 'modeName'] as const;

export type EntryValues = ReturnType<typeof createEntryValues>;

export function createEntryValues(
  entry: PatchEntry,
  fixtureTypes: FixtureTypesById,
) {
  // An import can address a break that the mode lacks, and saving must keep it.
  const breaks = [
    ...listBreaks(resolveFixture(entry, fixtureTypes)),
    ...entry.addresses,
  ];
  return {
    ...pick(entry, [...TEXT_FIELDS, ...TYPE_FIELDS]),
    breaks: sortBy(uniq(breaks.map(({dmxBreak}) => dmxBreak))).map(dmxBreak => {
      const address = entry.addresses.find(
        other => other.dmxBreak === dmxBreak,
      );
      return {dmxBreak, text: address ? formatAddress(address) : ''};
    }),
  };
}

export function applyEntryValues(
  entry: PatchEntry,
  values: EntryValues,
): PatchEntry {
  return {
    ...entry,
    ...mapValues(pick(values, TEXT_FIELDS), text => text.trim()),
    ...pick(values, TYPE_FIELDS),
    addresses: values.breaks.flatMap(({dmxBreak, text}) => {
      const address = parseAddress(text);
      return address ? {dmxBreak, ...address} : [];
    }),
  };
}
