import {
  createScene,
  fillField,
  setControl,
  waitForText,
  type Scene,
} from '../Scene';

const TIMECODE = /^Timecode/;
const RECEIVE_STEPS = [TIMECODE, 'Receive', waitForText('Locked')];
const JAM_STEPS = [
  TIMECODE,
  'Jam',
  'Jam to input',
  waitForText('running free'),
];

export const scenes: Scene[] = [
  createScene('timecode-generate', [TIMECODE]),
  createScene('timecode-errors', [
    TIMECODE,
    fillField('Start time', '01:00:00:45'),
    fillField('User bits', 'XYZ'),
    fillField('Output level', '6'),
  ]),
  createScene('timecode-sending', [TIMECODE, 'Start']),
  createScene('timecode-speaker-warning', [TIMECODE, 'Start'], {
    audioOutput: 'builtIn',
  }),
  createScene('timecode-leave', [TIMECODE, 'Start', 'Back']),
  createScene('timecode-stopped', [
    TIMECODE,
    'Start',
    setControl('appState', 'background'),
    waitForText('Timecode stopped'),
    setControl('appState', 'foreground'),
  ]),
  createScene('timecode-denied', [TIMECODE, 'Receive'], {
    permissions: 'denied',
  }),
  createScene('timecode-no-signal', [TIMECODE, 'Receive'], {
    timecodeSource: 'none',
  }),
  createScene('timecode-receive', RECEIVE_STEPS),
  createScene('timecode-lost', [
    ...RECEIVE_STEPS,
    setControl('timecodeSource', 'none'),
    waitForText('Signal lost'),
  ]),
  createScene('timecode-jam-waiting', [TIMECODE, 'Jam', 'Jam to input'], {
    timecodeSource: 'none',
  }),
  createScene('timecode-jam', JAM_STEPS),
  createScene('timecode-full-screen', [...JAM_STEPS, 'Full screen']),
];
