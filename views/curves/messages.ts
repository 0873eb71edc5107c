import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('curves', {
  title: 'Curve Builder',
  emptyTitle: 'No curves yet',
  emptyMessage:
    'Meter a fixture at a few DMX levels, and get a table that makes it dim the way you want.',
  newCurve: 'New curve',
  editCurve: 'Edit curve',
  readingCount: '{count, plural, one {# reading} other {# readings}}',

  fixture: 'Fixture',
  plainChannel: 'Plain channel',
  removeFixture: 'Use a plain channel',
  parameter: 'Parameter',
  unit: 'Meter unit',
  address: 'DMX address',
  addressHint:
    'Optional. With a start address such as 1/17, the app can send each level for you.',

  target: 'Target',
  linear: 'Linear',
  squareLaw: 'Square law',
  sCurve: 'S-curve',
  chart: 'Chart of the measured, target and corrected response',
  measured: 'Measured',
  corrected: 'Corrected',
  wrongWay: 'Wrong way',
  dmxLevel: 'DMX level',
  readingIn: 'Reading ({unit})',
  readings: 'Readings',
  level: 'DMX {dmx} · {fraction, number, percent}',
  readingValue: '{reading, number} {unit}',
  noReadingsTitle: 'No readings yet',
  noReadingsMessage:
    'Fix the meter in the beam, then step through the levels and type what it shows.',
  needsReadings: 'A correction needs at least two readings that differ.',
  wrongWayNote:
    '{count, plural, one {# reading goes} other {# readings go}} the wrong way and {count, plural, one {is} other {are}} left out of the correction. Measure DMX {levels} again.',
  partialNote:
    'The correction uses only DMX {first} to {last}. Measure at 0 and 255 to cover the whole range.',
  fallingNote:
    'The reading falls as the level rises. The correction keeps that direction.',
  takeReadings: 'Take readings',
  addReading: 'Add reading',
  editReading: 'Edit reading',
  deleteReading: 'Delete reading',
  readingDeleted: 'Reading deleted',
  reading: 'Meter reading',
  levelTaken: 'This level already has a reading',

  exportTitle: 'Export curve',
  readingsDescription: 'CSV of what you measured',
  correction: 'Correction',
  correctionDescription: 'CSV of the level to send for each of the 256 inputs',
  qlc: 'QLC+',
  qlcDescription: 'A channel modifier template for QLC+',

  levelCount: 'Number of levels',
  levelCountOption: '{count} levels',
  progress: 'Level {number} of {count}',
  darkHint:
    'This is the starting reading. Ambient light is taken off the others.',
  previous: 'Previous',
  next: 'Next',
  noAddressNote:
    'Set each level on your console, or give the curve an address and the app sends them.',
  unavailableNote:
    'The fixture’s mode or parameter is missing, so set each level on your console.',
  offlineNote:
    'Connect to the show network to send levels. Until then, set them on your console.',
  protectedNote:
    'Levels that would reset the fixture or switch its lamp are skipped.',
});
