import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('fixtureCard', {
  title: 'Fixture',
  counter: '{number, number} of {count, number}',
  previous: 'Previous',
  next: 'Next',
  unit: 'Unit {unitNumber}',
  dmxBreak: 'Break {dmxBreak}',
  addressLabel: 'Universe {universe}, address {address}',
  slots: '{count, plural, one {Slot} other {Slots}} {slots}',
  absolute: 'Absolute {absolute}',
  onSwitches: 'Switches on: {numbers}',
  noAddress: 'It has no address yet.',
  patchAt: 'Patch at {address}',
  setAddress: 'Set address',
  moveTo: 'Move to {address}',
  missingType:
    'The imported file didn’t include this fixture type, so its footprint is unknown.',
  unmatchedMode:
    'The fixture type has no such mode, so its footprint is unknown.',
  placeholder:
    'The imported file has only a placeholder for this fixture type, so its footprint is unknown.',
  'missingType.action': 'Choose type',
  'unmatchedMode.action': 'Choose mode',
  'placeholder.action': 'Replace type',
  editNote: 'Edit note',
  openConsole: 'Bring up in Console',
  openViewer: 'Watch universe {universe}',
  openType: 'Channels and specifications',
  deleteFixture: 'Delete fixture',
});
