import type {Preview} from '../../browser/openPreview';
import type {Scene} from '../Scene';

/** A control to tap, a wait in milliseconds, or a text to wait for. */
type Step = string | RegExp | number | {text: RegExp};

const SCAN_TIMEOUT_MS = 30_000;
const VIEWER = /^DMX Viewer/;
const DEVICES = /^Network Devices/;
const DETECTOR = /^Protocol Detector/;
const SCAN: Step[] = [
  DEVICES,
  'Scan',
  {text: /to check$|^No problems|^Nothing answered/},
];
const RIG_CHECK: Step[] = [DEVICES, /^Rig Check/, {text: /^Check again$/}];
const SELECT_CHANNEL: Step[] = [VIEWER, /^Channel 24,/, 6000];

async function runSteps({page, tap}: Preview, steps: Step[]) {
  for (const step of steps) {
    if (typeof step === 'number') {
      await page.waitForTimeout(step);
    } else if (typeof step === 'string' || step instanceof RegExp) {
      await tap(step);
    } else {
      await page
        .getByText(step.text)
        .first()
        .waitFor({timeout: SCAN_TIMEOUT_MS});
    }
  }
}

function createScene(
  name: string,
  steps: Step[],
  query?: Scene['query'],
): Scene {
  return {name, query, prepare: preview => runSteps(preview, steps)};
}

export const scenes: Scene[] = [
  createScene('viewer', SELECT_CHANNEL),
  createScene('viewer-artnet', [
    VIEWER,
    'Art-Net',
    'Show percent',
    2500,
    'Pause',
  ]),
  {
    name: 'viewer-channel',
    query: {rig: 'tie'},
    async prepare(preview) {
      await runSteps(preview, SELECT_CHANNEL);
      // A wide screen already shows the detail.
      await preview.screen.getByText(/^1\/24 · /).tap();
    },
  },
  createScene('viewer-sources', [VIEWER, 2000, 'More', /^Sources/], {
    rig: 'packetLoss',
  }),
  createScene('viewer-universes', [VIEWER, 'Art-Net', /^Art-Net 0/, 1500]),
  createScene('viewer-fixtures', [VIEWER, 'More', /^Fixture view/, 1200]),
  createScene('viewer-flicker', [VIEWER, 500, 'Find flicker', 5000], {
    rig: 'flicker',
  }),
  createScene(
    'viewer-silent',
    [VIEWER, ...Array(4).fill('Next universe'), {text: /^Heard instead/}],
    {rig: 'noData'},
  ),
  createScene('viewer-failure', [VIEWER, 2500], {sockets: 'failing'}),
  createScene('viewer-offline', [VIEWER], {network: 'none'}),
  createScene('viewer-denied', [VIEWER], {permissions: 'denied'}),
  createScene('devices', SCAN, {rig: 'loadIn'}),
  createScene('devices-empty', [DEVICES], {data: 'empty'}),
  createScene('devices-scanning', [DEVICES, 'Scan', 2500], {rig: 'large'}),
  createScene('devices-nothing', SCAN, {data: 'empty', rig: 'silent'}),
  createScene('devices-offline', [DEVICES], {network: 'none'}),
  createScene('devices-filter', [DEVICES, 'Filter', 'Node']),
  createScene('devices-interface', [DEVICES, 'More', /^This phone/], {
    network: 'both',
  }),
  createScene(
    'devices-detail',
    [DEVICES, 'Scan', {text: /^Online/}, /^Truss 2 SL/],
    {rig: 'loadIn'},
  ),
  createScene('devices-form', [DEVICES, 'More', /^Add device/]),
  createScene('rig-check', RIG_CHECK, {rig: 'loadIn'}),
  createScene('rig-check-healthy', RIG_CHECK),
  createScene('rig-check-off-by-one', RIG_CHECK, {rig: 'offByOne'}),
  createScene('rig-check-partial', RIG_CHECK, {rig: 'idleNodes'}),
  createScene('detector', [DETECTOR, 8000]),
  createScene('detector-detail', [DETECTOR, 4000, /^Art-Net/]),
  createScene('detector-silent', [DETECTOR, 1200], {
    rig: 'silent',
    sockets: 'failing',
  }),
];
