import type {FindingKind} from '../../domain/imports/ImportReport';
import type {ListField} from '../../formats/patch-list/columns';
import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('import', {
  reading: 'Reading {name}…',
  failedTitle: 'Couldn’t import “{name}”',
  failedMessage: '{reason} Nothing was changed.',
  chooseAnother: 'Choose another file',
  keepInFiles: 'Keep it in Files',

  showTitle: 'Import show',
  showName: 'Show name',
  nameInUse: 'You already have “{name}”. It stays as it is.',
  fixtures: '{count, plural, one {Fixture} other {Fixtures}}',
  universes: '{count, plural, one {Universe} other {Universes}}',
  plots: '{count, plural, one {Plot} other {Plots}}',
  looks: '{count, plural, one {Look} other {Looks}}',
  cues: '{count, plural, one {Cue} other {Cues}}',
  attention: 'Needs attention',
  allClearTitle: 'Nothing needs attention',
  allClear: 'Every fixture has a type, a mode and an address of its own.',
  noFixturesTitle: 'No fixtures in this file',
  noFixtures:
    'If you expected some, check that they were included in the export.',
  unreadableFile: 'Couldn’t read {name}',
  moreNames: '{names} and {count, number} more',
  equipment: 'Equipment',
  moreTypes: 'And {count, number} more.',
  noType: 'No type',
  quantity: '× {count, number}',
  footprint: '{count} ch',
  unknownFootprint: 'Footprint unknown',
  paperworkOnly: 'Patch sheet only',
  addToShows: 'Add to Shows',
  adding: 'Adding to Shows',
  addFailed: 'Couldn’t add the show',
  added:
    'Imported {count, plural, one {# fixture} other {# fixtures}}. This is now the current show.',

  fixtureTitle: 'Import fixture',
  fixtureAddedTitle: 'Added to Fixtures',
  fixtureAdded: 'It’s ready to patch, plot and control.',
  placeholderTitle: 'Added as a placeholder',
  placeholderFixture:
    'A visualiser generated it, so its footprints and channels may be wrong. Use the manufacturer’s file if you can.',
  noModesTitle: 'Added with no DMX modes',
  noModes: 'This file describes no channels, so it can’t be patched.',
  modes: 'Modes',
  openFixture: 'Open fixture',

  listTitle: 'Import patch list',
  listSections: 'Section',
  columns: 'Columns',
  types: 'Types',
  rows: 'Preview',
  columnsHint: 'Tap a field to choose the column that it comes from.',
  notPatchList: 'Not a patch list? Keep it in Files',
  notImported: 'Not imported',
  numberedColumn: 'Column {number}',
  noAddressTitle: 'No address column',
  noAddress: 'Choose one, or every fixture comes in unpatched.',
  invalidAddressesTitle:
    '{count, plural, one {# address} other {# addresses}} can’t be read',
  invalidAddresses:
    'Row {rowNumber, number} has “{text}”. Write addresses as 2/5 or 517, and check that a spreadsheet hasn’t turned them into dates. Otherwise they come in unpatched.',
  invalidAddress: 'Row {rowNumber, number}: can’t read “{text}”',
  skippedRows:
    '{count, plural, one {Row {rowNumbers} holds no fixture and is} other {Rows {rowNumbers} hold no fixture and are}} left out.',
  unpatched: 'Unpatched',
  notMatched: 'Not matched. Tap to choose a type.',
  modeNotMatched: '{name} · tap to choose a mode',
  newType: 'New custom type · {footprint}',
  clearMatch: 'Clear the match for {name}',
  continue: 'Continue with {count, plural, one {# fixture} other {# fixtures}}',
});

export const findingTitles = defineScopedMessages<FindingKind>(
  'import.finding',
  {
    overlap:
      '{count, plural, one {# fixture overlaps} other {# fixtures overlap}}',
    overflow:
      '{count, plural, one {# fixture runs} other {# fixtures run}} past 512',
    missingType:
      '{count, plural, one {# fixture has} other {# fixtures have}} no type file',
    unmatchedMode:
      '{count, plural, one {# fixture has} other {# fixtures have}} an unknown mode',
    placeholder:
      '{count, plural, one {# fixture uses a placeholder} other {# fixtures use placeholders}}',
    ambiguousFootprint:
      '{count, plural, one {# fixture has} other {# fixtures have}} an uncertain footprint',
    partlyPatched:
      '{count, plural, one {# fixture is} other {# fixtures are}} partly patched',
    unpatched:
      '{count, plural, one {# fixture is} other {# fixtures are}} unpatched',
  },
);

export const findingAdvice = defineScopedMessages<FindingKind>(
  'import.advice',
  {
    overlap: 'Readdress in the patch, unless it’s intended.',
    overflow: 'The patch offers an address that fits.',
    ambiguousFootprint:
      'Consoles disagree about this fixture file. Check the footprint in the manual.',
    partlyPatched:
      'The mode needs an address for each DMX break. Add the rest in the patch.',
    missingType: 'Replace the type to get footprints.',
    unmatchedMode: 'Choose a mode in the patch.',
    placeholder: 'Replace with the real type to get footprints.',
    unpatched: 'Set addresses in the patch.',
  },
);

export const fieldNames = defineScopedMessages<ListField>('import.field', {
  fixtureNumber: 'Fixture number',
  label: 'Label',
  universe: 'Universe',
  address: 'Address',
  manufacturer: 'Manufacturer',
  typeName: 'Fixture type',
  modeName: 'Mode',
  footprint: 'Footprint',
  positionName: 'Position',
  unitNumber: 'Unit number',
  color: 'Colour',
  circuit: 'Circuit',
  notes: 'Notes',
});
