import {
  createScene,
  fillField,
  setControl,
  waitForText,
  type Scene,
  type Step,
} from '../Scene';

function typeLevel(name: string, percent: number): Step[] {
  return [
    `Type a level for ${name}`,
    fillField('Level', String(percent)),
    'Set',
  ];
}

const rotateScreen: Step = ({page}) => {
  const {width, height} = page.viewportSize()!;
  return page.setViewportSize({width: height, height: width});
};

const OPEN = /^Console/;
const OPEN_SELECTION = /^101 /;
const SELECT_WASH: Step[] = [
  OPEN_SELECTION,
  fillField('Search fixtures', '201'),
  /^201 /,
  'Select 1',
];
const MIX_COLOR = Object.entries({
  Dimmer: 80,
  Green: 46,
  Blue: 12,
  White: 30,
}).flatMap(([name, percent]) => typeLevel(name, percent));

const OPEN_NEW_SHOW: Step[] = [
  'Create show',
  fillField('Name', 'Cabaret'),
  'Create',
  'Patch fixtures',
  /^Moving Head/,
  /^Wash/,
  'Save',
  'Looks',
  'Open Console',
  ({page}) =>
    page.getByText('Added 1 fixture').last().waitFor({state: 'hidden'}),
];

const OPEN_CURVES = /^Curve Builder/;
const OPEN_CURVE = [OPEN_CURVES, /^Par dimmer match/];

export const scenes: Scene[] = [
  createScene('console', [OPEN]),
  createScene('console-live', [
    OPEN,
    ...SELECT_WASH,
    ...MIX_COLOR,
    'Output',
    'Send anyway',
  ]),
  createScene('console-conflict', [
    OPEN,
    'Locate',
    'Output',
    ({page}) => page.getByRole('dialog').waitFor(),
  ]),
  createScene('console-leave', [OPEN, 'Output', 'Blackout', 'Back']),
  createScene('console-position', [OPEN, 'Locate', 'Position']),
  createScene('console-rotated', [OPEN, 'Locate', rotateScreen]),
  createScene('console-beam', [OPEN, 'Locate', 'Beam']),
  createScene('console-ranges', [OPEN, 'Output', 'Control', /^Control: /]),
  createScene('console-color-picker', [OPEN, 'Magenta', 'Colour picker']),
  createScene('console-selection', [OPEN, OPEN_SELECTION, 'Profile 700']),
  createScene('console-settings', [OPEN, /^Output is off/]),
  createScene('console-channels', [OPEN, 'Locate', 'Channels']),
  createScene('console-keypad', [
    OPEN,
    'Channels',
    'Keypad',
    '1',
    'Thru',
    '2',
    '4',
    'At',
    '5',
    '0',
    'Enter',
  ]),
  createScene('console-channel-check', [
    OPEN,
    'Channels',
    'Channel check',
    'Start check',
    'Next',
  ]),
  createScene('console-presets', [OPEN, 'Looks', 'Sunset']),
  createScene('console-effects', [OPEN, 'Looks', 'Finale', 'Effects']),
  createScene('console-new-effect', [OPEN, 'Looks', 'Effects', 'New effect']),
  createScene('console-cues', [OPEN, 'Cues', 'Go 1', 'Go 2', 'Go 3']),
  createScene('console-check-summary', [OPEN, 'Check']),
  createScene('console-check', [OPEN, 'Check', /^(Start|Continue) check/]),
  createScene('console-fault', [
    OPEN,
    'Check',
    /^(Start|Continue) check/,
    'Fault',
  ]),
  createScene('console-check-export', [OPEN, 'Check', 'Export fault list']),
  createScene('console-menu', [OPEN, 'More']),
  createScene('console-level', [
    OPEN,
    'Type a level for Dimmer',
    fillField('Level', '120'),
  ]),
  createScene('console-release', [OPEN, 'Locate', 'Release']),
  createScene('console-reset', [
    OPEN,
    'Output',
    'Control',
    /^Control: /,
    'Reset',
  ]),
  createScene(
    'console-reset-sending',
    [OPEN, 'Output', 'Control', /^Control: /, 'Reset', 'Send'],
    {rig: 'healthyUnicast'},
  ),
  createScene('console-dimmers', [
    OPEN,
    OPEN_SELECTION,
    'Ellipsoidal 26°',
    /^Select \d/,
    ...typeLevel('Dimmer', 60),
  ]),
  createScene('console-cells', [
    OPEN,
    OPEN_SELECTION,
    'Cell Bar 8',
    /^Select \d/,
    'Locate',
  ]),
  createScene('console-settings-artnet', [
    OPEN,
    /^Output is off/,
    'Art-Net',
    'One address',
  ]),
  createScene('console-palettes', [
    OPEN,
    'Looks',
    ({screen}) => screen.getByLabel('Kind of look').getByText('Colour').tap(),
  ]),
  createScene('console-record-cue', [OPEN, 'Cues', 'Record cue']),
  createScene(
    'console-failed',
    [OPEN, 'Locate', 'Output', waitForText(/^Output stopped/)],
    {sockets: 'failing'},
  ),
  createScene('console-denied', [OPEN], {permissions: 'denied'}),
  createScene(
    'console-typed-fixture',
    [OPEN, 'Fixture at an address', /^Moving Head/, /^Wash/],
    {
      data: 'empty',
    },
  ),
  createScene('console-no-cues', [...OPEN_NEW_SHOW, 'Cues'], {
    data: 'empty',
  }),
  createScene('console-no-looks', [...OPEN_NEW_SHOW, 'Looks'], {
    data: 'empty',
  }),
  createScene('console-no-show', [OPEN], {data: 'empty'}),
  createScene('console-offline', [
    OPEN,
    'Output',
    setControl('network', 'none'),
  ]),
  createScene('curves', [OPEN_CURVES]),
  createScene('curves-empty', [OPEN_CURVES], {data: 'empty'}),
  createScene('curve', OPEN_CURVE),
  createScene('curve-falling', [OPEN_CURVES, /^Profile cyan flag/, 'S-curve']),
  createScene('curve-form', [...OPEN_CURVE, 'Edit curve']),
  createScene('curve-empty', [
    OPEN_CURVES,
    'New curve',
    fillField('Name', 'Cyc dimmer'),
    'Save',
  ]),
  createScene('curve-reading', [...OPEN_CURVE, /^DMX 0 /]),
  createScene('curve-export', [...OPEN_CURVE, 'Export', 'QLC+']),
  createScene('curve-readings', [
    ...OPEN_CURVE,
    'Take readings',
    'Output',
    'Next',
    'Next',
    waitForText('Output is live'),
  ]),
];
