import {
  createScene,
  fillField,
  setControl,
  waitForText,
  type Scene,
  type Step,
} from '../Scene';

function waitForTimeout(timeoutMs: number): Step {
  return ({page}) => page.waitForTimeout(timeoutMs);
}

const VIEWER = /^DMX Viewer/;
const DEVICES = /^Network Devices/;
const DETECTOR = /^Protocol Detector/;
const SCAN_STEPS = [
  DEVICES,
  'Scan',
  waitForText(/to check$|^No problems|^Nothing answered/),
];
const RIG_CHECK_STEPS = [DEVICES, /^Rig Check/, waitForText(/^Check again$/)];
const CHANNEL_STEPS = [VIEWER, /^Channel 24,/, waitForTimeout(3000)];
const FLICKER_STEPS = [VIEWER, waitForText(/^Priority/), 'Find flicker'];
const FLICKER_LOG_STEPS = [...FLICKER_STEPS, waitForText(/^3 channels moved/)];

export const scenes: Scene[] = [
  createScene('viewer', CHANNEL_STEPS),
  createScene('viewer-artnet', [
    VIEWER,
    'Art-Net',
    'Show percent',
    waitForTimeout(2500),
    'Pause',
  ]),
  createScene(
    'viewer-channel',
    [...CHANNEL_STEPS, ({screen}) => screen.getByText(/^1\/24 · /).tap()],
    {rig: 'tie'},
  ),
  createScene('viewer-menu', [VIEWER, 'More']),
  createScene(
    'viewer-sources',
    [VIEWER, waitForTimeout(2000), 'More', /^Sources/],
    {rig: 'packetLoss'},
  ),
  createScene('viewer-universes', [
    VIEWER,
    'Art-Net',
    /^Art-Net 0/,
    waitForText(/^sACN universe 1$/),
  ]),
  createScene('viewer-universe-error', [
    VIEWER,
    /^Universe 1/,
    fillField('Universe', '64000'),
  ]),
  createScene('viewer-fixtures', [
    VIEWER,
    'More',
    /^Fixture view/,
    waitForText(/ Hz$/),
  ]),
  createScene('viewer-fixtures-no-show', [VIEWER, 'More', /^Fixture view/], {
    data: 'empty',
  }),
  createScene('viewer-flicker', FLICKER_LOG_STEPS, {rig: 'flicker'}),
  createScene(
    'viewer-flicker-steady',
    [VIEWER, 'Next universe', ...FLICKER_STEPS.slice(1)],
    {rig: 'flicker'},
  ),
  createScene('viewer-flicker-export', [...FLICKER_LOG_STEPS, 'Export log'], {
    rig: 'flicker',
  }),
  createScene(
    'viewer-flicker-source-lost',
    [...FLICKER_STEPS, setControl('rig', 'silent'), waitForText(/was lost$/)],
    {rig: 'flicker'},
  ),
  createScene('viewer-source-lost', [
    VIEWER,
    waitForText(/^Priority/),
    setControl('rig', 'silent'),
    waitForText(/^Lost$/),
  ]),
  createScene('viewer-flicker-close', [...FLICKER_LOG_STEPS, 'Back'], {
    rig: 'flicker',
  }),
  createScene(
    'viewer-no-source',
    [VIEWER, ...Array(4).fill('Next universe'), waitForText(/^Heard instead/)],
    {rig: 'noData'},
  ),
  createScene('viewer-failure', [VIEWER, waitForTimeout(2500)], {
    sockets: 'failing',
  }),
  createScene('viewer-offline', [VIEWER], {network: 'none'}),
  createScene('viewer-denied', [VIEWER], {permissions: 'denied'}),
  createScene('devices', SCAN_STEPS, {rig: 'loadIn'}),
  createScene('devices-empty', [DEVICES], {data: 'empty'}),
  createScene('devices-scanning', [DEVICES, 'Scan', waitForText(/^Online/)], {
    rig: 'large',
  }),
  createScene('devices-nothing', SCAN_STEPS, {data: 'empty', rig: 'silent'}),
  createScene('devices-offline', [DEVICES], {network: 'none'}),
  createScene('devices-menu', [DEVICES, 'More']),
  createScene('devices-filter', [DEVICES, 'Filter', 'Node']),
  createScene('devices-no-matches', [DEVICES, 'Filter', 'Other', 'Done']),
  createScene('devices-interface', [DEVICES, 'More', /^This phone/], {
    network: 'both',
  }),
  createScene(
    'devices-detail',
    [DEVICES, 'Scan', waitForText(/^Online/), /^Truss 2 SL/],
    {rig: 'loadIn'},
  ),
  createScene(
    'devices-duplicate',
    [DEVICES, 'Scan', waitForText(/^Online/), /^Spare Node/],
    {rig: 'changedAddress'},
  ),
  createScene('devices-form', [DEVICES, 'More', /^Add device/]),
  createScene('devices-form-errors', [
    DEVICES,
    'More',
    /^Add device/,
    fillField('IP address', '10.101.1'),
    'Save',
  ]),
  createScene('rig-check', RIG_CHECK_STEPS, {rig: 'loadIn'}),
  createScene('rig-check-running', [
    DEVICES,
    /^Rig Check/,
    waitForTimeout(2000),
  ]),
  createScene('rig-check-healthy', RIG_CHECK_STEPS),
  createScene('rig-check-off-by-one', RIG_CHECK_STEPS, {rig: 'offByOne'}),
  createScene('rig-check-partial', RIG_CHECK_STEPS, {rig: 'idleNodes'}),
  createScene('rig-check-no-show', RIG_CHECK_STEPS, {
    data: 'empty',
    rig: 'tie',
  }),
  createScene('detector', [DETECTOR, waitForText(/^5 protocols/)]),
  createScene('detector-detail', [
    DETECTOR,
    waitForText(/^5 protocols/),
    /^Art-Net/,
  ]),
  createScene('detector-failure', [DETECTOR, waitForTimeout(1200)], {
    rig: 'silent',
    sockets: 'failing',
  }),
];
