import {createScene, fillField, type Scene, type Step} from '../Scene';

const EMPTY = {data: 'empty'};
const OPEN_SHOW = /^Current show/;
const OPEN_FAULTY_SHOW = ['All shows', /^Harbour Festival/];
const SELECT_SPOTS = [
  OPEN_SHOW,
  'U1',
  'More',
  /^Select fixtures/,
  /^101/,
  /^102/,
  /^103/,
];
const EDIT_SPOTS = [...SELECT_SPOTS, 'Edit selected'];
const PATCH_BEAMS = [
  OPEN_SHOW,
  'U3',
  'Patch fixtures',
  fillField('Search fixtures', 'needle'),
  /Needle 200/,
];
const EXPORT_PATCH_SHEET = [OPEN_SHOW, 'Export', /^Patch sheet/];

function searchPatch(query: string): Step[] {
  return ['Search', fillField('Name, position, 1-12 or 2/40', query)];
}

const waitForPdfPage: Step = ({screen}) =>
  screen.frameLocator('iframe').locator('canvas').first().waitFor();

export const scenes: Scene[] = [
  createScene('shows', ['All shows']),
  createScene('shows-empty', ['Shows'], EMPTY),
  createScene(
    'show-empty',
    [
      'Create show',
      fillField('Name', 'Spring Gala at the Old Corn Exchange, second week'),
      'Create',
    ],
    EMPTY,
  ),
  createScene('show-patch', [OPEN_SHOW, 'U1']),
  createScene('show-problems', OPEN_FAULTY_SHOW),
  createScene('show-search', [OPEN_SHOW, ...searchPatch('2/40')]),
  createScene('show-search-no-results', [OPEN_SHOW, ...searchPatch('zebra')]),
  createScene('show-segment-cues', [OPEN_SHOW, 'Cues']),
  createScene('show-segment-plots', [OPEN_SHOW, 'Plots']),
  createScene('show-menu', [OPEN_SHOW, 'More']),
  createScene('show-details', [OPEN_SHOW, 'More', /^Show details/]),
  createScene('show-filter', [OPEN_SHOW, 'More', 'Sort and filter']),
  createScene('show-selection', SELECT_SPOTS),
  createScene('show-bulk-edit', EDIT_SPOTS),
  createScene('show-bulk-circuit', [...EDIT_SPOTS, 'Set circuit']),
  createScene('patch-readdress', [...EDIT_SPOTS, 'Readdress']),
  createScene('patch-fixtures', [
    ...PATCH_BEAMS,
    fillField('Quantity', '8'),
    fillField('Label', 'Beam'),
  ]),
  createScene('patch-overflow', [
    ...PATCH_BEAMS,
    fillField('Start address', '1/505'),
  ]),
  createScene('patch-edit', [OPEN_SHOW, /^104/, 'Edit']),
  createScene('patch-card', [OPEN_SHOW, /^104/]),
  createScene('patch-card-missing-type', [
    ...OPEN_FAULTY_SHOW,
    /Fixture type missing/,
  ]),
  createScene('patch-card-unpatched', [
    ...OPEN_FAULTY_SHOW,
    /^Unpatched ·/,
    /Unpatched$/,
  ]),
  createScene('patch-card-fault-note', [OPEN_SHOW, /^101/, 'Fault', 'No data']),
  createScene('patch-card-fault', [
    OPEN_SHOW,
    /^101/,
    'Fault',
    'No data',
    'Save',
  ]),
  createScene('paperwork-list', [OPEN_SHOW, 'Export']),
  createScene('paperwork-export', EXPORT_PATCH_SHEET),
  createScene('paperwork-preview', [
    ...EXPORT_PATCH_SHEET,
    'Preview',
    waitForPdfPage,
  ]),
];
