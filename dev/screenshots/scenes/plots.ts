import {strToU8} from 'fflate';
import {createScene, fillField, waitForText, type Scene} from '../Scene';

const EMPTY = {data: 'empty'};
const OPEN_ACTIONS = ['Plots', 'Actions for Main Stage'];
const SCAN_ROOM = ['Plots', 'Room scan', /^Scan this room/];

export const scenes: Scene[] = [
  createScene('plots', ['Plots']),
  createScene('plots-empty', ['Plots'], EMPTY),
  createScene('plots-no-results', [
    'Plots',
    fillField('Search plots', 'arena'),
  ]),
  createScene(
    'plots-empty-kind',
    ['Plots', 'New plot', 'Create', 'Back', 'Power'],
    EMPTY,
  ),
  createScene('plots-long-name', [
    'Plots',
    'New plot',
    fillField(
      'Name',
      'The Curious Incident of the Dog in the Night-Time, revision C',
    ),
    'Create',
    'Back',
  ]),
  createScene('plots-actions', OPEN_ACTIONS),
  createScene('plots-attach', [...OPEN_ACTIONS, 'Attach to a show']),
  createScene('plots-new', ['Plots', 'New plot']),
  createScene('plots-new-invalid', [
    'Plots',
    'New plot',
    fillField('Room width', 'wide'),
    'Create',
  ]),
  createScene('room-scan-routes', ['Plots', 'Room scan']),
  createScene('room-scan', SCAN_ROOM),
  createScene('room-scan-discard', [
    ...SCAN_ROOM,
    waitForText('Create plot'),
    'Back',
  ]),
  createScene('room-scan-failed', SCAN_ROOM, {lidar: 'failing'}),
  createScene('room-scan-denied', SCAN_ROOM, {permissions: 'denied'}),
  createScene('room-scan-malformed', [
    'Plots',
    'Room scan',
    ({pickFile}) =>
      pickFile(/^Import a scan file/, {
        name: 'Loft.json',
        bytes: strToU8('{"walls": [{"dimensions"'),
      }),
    waitForText(/complete RoomPlan scan/),
  ]),
];
