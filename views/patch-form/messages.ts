import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('patchForm', {
  patchTitle: 'Patch fixtures',
  editTitle: 'Edit fixture',
  readdressTitle:
    'Readdress {count, plural, one {# fixture} other {# fixtures}}',
  fixtureSection: 'Fixture',
  addressSection: 'DMX',
  rigSection: 'On the rig',
  preview: 'Preview',
  fixtureType: 'Fixture type',
  chooseType: 'Choose a fixture',
  chooseMode: 'Choose a mode',
  missingTypeHint: 'The file named “{name}” but didn’t include it',
  unmatchedModeHint: 'This type has no mode called “{name}”',
  quantity: 'Quantity',
  firstNumber: 'First number',
  labelHint: 'Numbered for you',
  tooManyFixtures: 'A show holds at most {max, number} fixtures',
  startAddress: 'Start address',
  breakAddress: 'Break {dmxBreak} address',
  addressHint: 'As 2/5, 2.5 or 517',
  addressRequired: 'Enter an address',
  addressInvalid:
    'Use universe/address, such as 2/5. Addresses run from 1 to 512, and universes from 1 to 63999.',
  step: 'Step',
  stepPlaceholder: 'Footprint',
  stepHint: 'Between start addresses',
  stepRequired: 'Enter a step, as the footprint is unknown',
  wrapsUniverse: 'Wrap to the next universe',
  wrapsUniverseHint: 'When the next fixture won’t fit',
  overlapTitle: 'Overlap',
  overflowTitle: 'Exceeds 512',
  warningLine: '{name}: {warning}',
  moreLines: 'and {count, number} more',
  useAddress: 'Use {address}',
  saveAnyway: 'You can save it as it is. The warning stays in the patch.',
  leftUnpatched:
    '{count, plural, one {# fixture starts} other {# fixtures start}} past the end of the universe and will be unpatched.',
  repeatedNumbers:
    '{count, plural, one {Number {first} is} other {# numbers from {first} are}} already in this show.',
  hiddenRows: '{count, number} more',
});
