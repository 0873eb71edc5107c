import {defineScopedMessages} from '../../helpers/intl';

export const plotMessages = defineScopedMessages('plot', {
  lighting: 'Lighting',
  network: 'Network',
  power: 'Power',
  kind: 'Kind',
  show: 'Show',
  noShow: 'No show',
  showHint: 'A plot in a show shares its patch.',
  newPlot: 'New plot',
  defaultName: 'Plot {number}',
  copyName: '{name} copy',
  duplicated: 'Duplicated “{name}”',
  symbolCount:
    '{count, plural, =0 {No symbols} one {# symbol} other {# symbols}}',
  attach: 'Attach to a show',
  attached: 'Attached “{name}” to {showName}',
  detached: '“{name}” is no longer in a show',
  changeKind: 'Change kind',
  roomWidth: 'Room width',
  roomDepth: 'Room depth',
  roomHint: 'Type the room’s size to start with its walls.',
  optional: 'Optional',
  lengthRequired: 'Enter a length',
  lengthMalformed: 'Use a length, such as 3.8 m or 12′6″',
  lengthOutOfRange: 'Use {min} to {max}',
  emptyShowTitle: 'No plots in this show',
  emptyShowMessage:
    'Draw the rig and place the patched fixtures on it. Their numbers and addresses stay in step with the patch.',
});
