import {getFixtureTypeTitle} from '../../fixtures/FixtureType';
import type {Patch} from '../../patch/Patch';
import {
  formatAddresses,
  getFixtureTitle,
  getTypeName,
  type PatchFixture,
  type TypeIssue,
} from '../../patch/PatchFixture';
import type {PatchEntry} from '../../patch/records';
import {formatSlotRange, listSpans} from '../../patch/slotSpans';
import {
  MAX_LISTED_WARNING_COUNT,
  type PatchWarning,
} from '../../patch/warnings';
import type {ReportCell, ReportColumn} from '../Report';

const TYPE_ISSUE_TEXTS: Record<TypeIssue, string> = {
  missingType: 'Fixture type missing, footprint unknown',
  unmatchedMode: 'Mode not found, footprint unknown',
  placeholder: 'Placeholder type, footprint unknown',
};
const CHECK_TEXTS = {unchecked: '', pass: 'Pass', fault: 'Fault'};

export interface FixtureColumn extends ReportColumn {
  getCell(fixture: PatchFixture, patch: Patch): ReportCell;
}

function describeConflict(warning: PatchWarning, patch: Patch): string {
  if (warning.kind === 'overflow') {
    return `Ends at ${warning.endAddress}, past the 512 limit`;
  }
  const slots = `${warning.universe}/${formatSlotRange(warning)}`;
  if (warning.otherEntryId === warning.entryId) {
    return `Its breaks overlap on ${slots}`;
  }
  const otherTitle = getFixtureTitle(
    patch.fixturesById.get(warning.otherEntryId)!,
  );
  return `Overlaps ${otherTitle || 'another fixture'} on ${slots}`;
}

export function describeConflicts({entry}: PatchFixture, patch: Patch): string {
  const warnings = patch.warningsByEntryId.get(entry.id) ?? [];
  const texts = warnings
    .slice(0, MAX_LISTED_WARNING_COUNT)
    .map(warning => describeConflict(warning, patch));
  return (
    texts.join('; ') + (warnings.length > texts.length ? '; and more' : '')
  );
}

function describeAllProblems(fixture: PatchFixture, patch: Patch): string {
  const {entry, typeIssue} = fixture;
  return [
    describeConflicts(fixture, patch),
    typeIssue && TYPE_ISSUE_TEXTS[typeIssue],
    entry.addresses.length === 0 && 'Unpatched',
  ]
    .filter(Boolean)
    .join('; ');
}

function describeCheck({
  fixtureCheckStatus,
  fixtureCheckNote,
}: PatchEntry): string {
  const text = CHECK_TEXTS[fixtureCheckStatus];
  return fixtureCheckStatus === 'fault' && fixtureCheckNote
    ? `${text}: ${fixtureCheckNote}`
    : text;
}

function getEndAddresses(fixture: PatchFixture): (number | null)[] {
  return listSpans(fixture).map(span =>
    span.footprint === null ? null : span.lastSlot,
  );
}

/** A spreadsheet would read 1/5 as a date, so it gets universe and address apart. */
export function createAddressColumns(patch: Patch): FixtureColumn[] {
  const breakCount = patch.fixtures.reduce(
    (count, {entry}) => Math.max(count, entry.addresses.length),
    1,
  );
  const spreadsheetColumns = Array.from(
    {length: breakCount},
    (_, index): FixtureColumn[] => [
      {
        heading: index === 0 ? 'Universe' : `Break ${index + 1} universe`,
        medium: 'spreadsheet',
        getCell: ({entry}) => entry.addresses[index]?.universe ?? null,
      },
      {
        heading: index === 0 ? 'Address' : `Break ${index + 1} address`,
        medium: 'spreadsheet',
        getCell: ({entry}) => entry.addresses[index]?.address ?? null,
      },
    ],
  );
  return [
    {
      heading: 'Address',
      medium: 'print',
      isKey: true,
      getCell: ({entry}) => formatAddresses(entry) || 'Unpatched',
    },
    ...spreadsheetColumns.flat(),
  ];
}

export const COLUMNS = {
  fixtureNumber: {
    heading: 'Fixture number',
    medium: 'spreadsheet',
    getCell: ({entry}) => entry.fixtureNumber,
  },
  printedNumber: {
    heading: 'No.',
    medium: 'print',
    isKey: true,
    getCell: ({entry}) => entry.fixtureNumber,
  },
  channel: {
    heading: 'Channel',
    isKey: true,
    getCell: ({entry}) => entry.fixtureNumber,
  },
  endAddress: {
    heading: 'End address',
    medium: 'spreadsheet',
    getCell: fixture => getEndAddresses(fixture)[0] ?? null,
  },
  printedEnd: {
    heading: 'End',
    medium: 'print',
    getCell(fixture) {
      const addresses = getEndAddresses(fixture).filter(Boolean);
      return addresses.length === 1 ? addresses[0] : addresses.join(', ');
    },
  },
  footprint: {
    heading: 'Footprint',
    medium: 'spreadsheet',
    getCell: ({footprint}) => footprint,
  },
  printedFootprint: {
    heading: 'Slots',
    medium: 'print',
    getCell: ({footprint}) => footprint ?? 'Unknown',
  },
  manufacturer: {
    heading: 'Manufacturer',
    medium: 'spreadsheet',
    getCell: ({fixtureType}) => fixtureType?.manufacturer ?? '',
  },
  type: {heading: 'Type', medium: 'spreadsheet', getCell: getTypeName},
  printedType: {heading: 'Type', medium: 'print', getCell: describeType},
  mode: {
    heading: 'Mode',
    medium: 'spreadsheet',
    getCell: ({entry}) => entry.modeName,
  },
  printedMode: {
    heading: 'Mode',
    medium: 'print',
    getCell: ({entry, typeIssue}) =>
      typeIssue === 'unmatchedMode'
        ? `${entry.modeName} (not found)`.trim()
        : entry.modeName,
  },
  label: {heading: 'Label', getCell: ({entry}) => entry.label},
  position: {heading: 'Position', getCell: ({entry}) => entry.positionName},
  unit: {heading: 'Unit', getCell: ({entry}) => entry.unitNumber},
  watts: {
    heading: 'Watts',
    getCell: ({fixtureType}) => fixtureType?.powerWatts ?? null,
  },
  color: {heading: 'Colour', getCell: ({entry}) => entry.color},
  circuit: {heading: 'Circuit', getCell: ({entry}) => entry.circuit},
  notes: {heading: 'Notes', getCell: ({entry}) => entry.notes},
  check: {heading: 'Check', getCell: ({entry}) => describeCheck(entry)},
  warnings: {
    heading: 'Warnings',
    medium: 'spreadsheet',
    getCell: describeAllProblems,
  },
} satisfies Record<string, FixtureColumn>;

export function describeType(fixture: PatchFixture): string {
  const title = fixture.fixtureType
    ? getFixtureTypeTitle(fixture.fixtureType)
    : fixture.entry.missingTypeName;
  switch (fixture.typeIssue) {
    case 'missingType':
      return `${title} (type missing)`.trim();
    case 'placeholder':
      return `${title} (placeholder)`;
    default:
      return title;
  }
}
