import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('dip', {
  title: 'DIP Switches',
  address: 'Address',
  switch: 'Switch {switchNumber}',
  footprint: 'Footprint',
  channelUnit: 'ch',
  allOff: 'All off: not a DMX address',
  overLimit: 'Over 512: not a DMX address',
  noValue: 'Enter an address or tap the switches',
  onSwitches:
    '{count, plural, one {Switch} other {Switches}} {switchNumbers} on',
  needsTenSwitches: 'Nine switches reach 511. Choose 10 switches.',
  span: 'Uses {startAddress}–{endAddress}',
  overflow: 'Ends at {endAddress}, past the 512 limit',
  switchCount: 'Number of switches',
  switches: '{count} switches',
  upsideDown: 'Upside down',
  upsideDownDescription: 'As it looks on a hung fixture',
  previous: 'Previous',
  previousAddress: 'Previous: {address}',
  next: 'Next',
  nextAddress: 'Next: {address}',
  universeFull: 'Universe full',
});
