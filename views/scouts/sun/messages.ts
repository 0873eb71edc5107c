import {defineScopedMessages} from '../../../helpers/intl';

export const messages = defineScopedMessages('scouts.sun', {
  title: 'Sun',
  coordinates: 'Coordinates',
  coordinatesPlaceholder: '51.5014, -0.0724',
  coordinatesHint: 'Type or paste latitude and longitude, or a map link',
  coordinatesInvalid:
    'Use latitude then longitude, such as 51.5014, -0.0724 or 51°30′N 0°04′W',
  linkInvalid:
    'This link has no coordinates in it. Drop a pin in your maps app and copy its numbers.',
  timeZone: 'Local time in {timeZone}',
  useDate: 'Use as the scout’s date',
  emptyTitle: 'Where is the location?',
  emptyMessage:
    'Enter its coordinates for sunrise, sunset, golden hours and the sun’s bearing by hour. It all works offline.',
  alwaysUp: 'The sun doesn’t set on this day.',
  alwaysDown: 'The sun doesn’t rise on this day.',
  path: 'Path across the sky',
  pathFooter:
    'Seen from above with true north up. The rim is the horizon and the centre is overhead.',
  times: 'Times',
  byHour: 'By hour',
  time: 'Time',
  bearing: 'Bearing',
  elevation: 'Elevation',
});
