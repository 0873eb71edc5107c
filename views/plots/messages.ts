import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('plots', {
  title: 'Plots',
  search: 'Search plots',
  all: 'All',
  emptyTitle: 'No plots yet',
  emptyMessage:
    'Sketch a rig, a network or a power plan to scale, and hand over a drafted sheet.',
  emptyKindTitle:
    'No {kind, select, lighting {lighting} network {network} other {power}} plots',
  emptyKindMessage: 'Create one, or choose All to see the others.',
  roomScan: 'Room scan',
  scan: 'Scan this room',
  scanDescription:
    'Walk around the room with the camera. The plot scales itself.',
  importScan: 'Import a scan file',
  importScanDescription:
    'A RoomPlan JSON file from an iPhone or iPad with LiDAR.',
  typeRoom: 'Type the room’s size',
  typeRoomDescription: 'Starts with four walls at real size.',
  scanFailed: 'Couldn’t scan the room',
  importFailed: 'Couldn’t import “{name}”',
  malformed: 'It isn’t a complete RoomPlan scan. Export it again as JSON.',
  noWalls: 'The scan has no walls. Scan again slowly, with the lights on.',
  tooLarge: 'The file is larger than the 100 MB limit.',
  discardTitle: 'Discard this scan?',
  discardMessage: 'It is saved only when you create the plot.',
  discard: 'Discard',
  scannedRoom: 'Scanned room',
  size: 'Size',
  sizeValue: '{width} × {depth}',
  walls: 'Walls',
  doors: 'Doors',
  windows: 'Windows',
  realUnits:
    'The scan carries real units, so there is no scale to set. Check critical distances with a tape.',
  createPlot: 'Create plot',
});
