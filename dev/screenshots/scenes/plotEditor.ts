import {strToU8} from 'fflate';
import {
  getCanvas,
  openNewPlot,
  openSamplePlot,
  type Position,
} from '../../browser/plotCanvas';
import {createNotePdf} from '../../samples/sampleFileContents';
import {
  createScene,
  fillField,
  waitForText,
  type Scene,
  type Step,
} from '../Scene';

const EMPTY = {data: 'empty'};
const MAIN_STAGE = 'Main Stage';
const STUDIO = 'Studio Theatre';
const OVERHEAD = 'Loft, scene';

function createPlotScene(
  name: string,
  plotName: string,
  steps: Step[] = [],
): Scene {
  return createScene(name, [
    preview => openSamplePlot(preview, plotName),
    ...steps,
  ]);
}

function dragFinger(start: Position, end: Position, canvasName?: string): Step {
  return preview => getCanvas(preview, canvasName).drag([start, end]);
}

function searchElements(query: string): Step[] {
  return ['Find', fillField('Channel, address or name', query)];
}

function selectElement(title: string): Step[] {
  return [...searchElements(title), new RegExp(`^${title}`)];
}

/** A tablet always shows the fields. */
const showDetails: Step = async ({page, tap}) => {
  if (page.viewportSize()!.width < 700) {
    await tap('Show details');
  }
};

function inspectElement(title: string): Step[] {
  return [...selectElement(title), showDetails];
}

function importSvg(text: string, expectedText: string | RegExp): Step[] {
  return [
    'Symbol',
    ({pickFile}) =>
      pickFile('Import SVG', {name: 'Fan.svg', bytes: strToU8(text)}),
    waitForText(expectedText),
  ];
}

const drawLine = dragFinger([50, 140], [306, 140]);

const PICK_PDF: Step[] = [
  openNewPlot,
  'Trace a plan',
  async ({pickFile}) =>
    pickFile('File or PDF', {
      name: 'plan.pdf',
      bytes: await createNotePdf('Ground plan', []),
    }),
  ({screen}) =>
    screen.getByRole('button', {name: 'Use page', disabled: false}).waitFor(),
];

export const scenes: Scene[] = [
  createScene('plot-empty', [openNewPlot], EMPTY),
  createPlotScene('plot-main-stage', MAIN_STAGE),
  createPlotScene('plot-studio', STUDIO),
  createPlotScene('plot-overhead', OVERHEAD),
  createPlotScene('plot-network', 'Show network', ['Cable']),
  createPlotScene('plot-power', 'Loft power', inspectElement('Interior')),
  createPlotScene('plot-find', MAIN_STAGE, searchElements('101-112')),
  createPlotScene('plot-fixture', MAIN_STAGE, selectElement('104 Spot')),
  createPlotScene(
    'plot-fixture-fields',
    MAIN_STAGE,
    inspectElement('104 Spot'),
  ),
  createPlotScene('plot-run-fields', STUDIO, inspectElement('FOH')),
  createPlotScene('plot-run-weight', STUDIO, [
    ...inspectElement('FOH'),
    ({screen}) => screen.getByText(/^Structure/).scrollIntoViewIfNeeded(),
  ]),
  createPlotScene('plot-cable-fields', STUDIO, inspectElement('DMX')),
  createPlotScene('plot-door', OVERHEAD, selectElement('Door')),
  createPlotScene('plot-several', STUDIO, [
    'Select several',
    dragFinger([10, 60], [350, 240]),
    showDetails,
  ]),
  createScene('plot-truss-tool', [openNewPlot, 'Truss', drawLine], EMPTY),
  createPlotScene('plot-scale-tool', STUDIO, ['Scale', drawLine]),
  createPlotScene('plot-label-tool', STUDIO, ['Label']),
  createPlotScene('plot-label-text', STUDIO, [
    'Label',
    preview => getCanvas(preview).tap([100, 100]),
    fillField('Text', 'Keep clear'),
  ]),
  createPlotScene('plot-image-tool', STUDIO, ['Image']),
  createScene('plot-image-page', PICK_PDF, EMPTY),
  createScene(
    'plot-image',
    [...PICK_PDF, 'Use page', waitForText('Opacity')],
    EMPTY,
  ),
  createScene(
    'plot-tracing',
    [
      ...PICK_PDF,
      'Use page',
      waitForText('Opacity'),
      'Truss',
      drawLine,
      'Type',
      'Wall',
      dragFinger([50, 80], [306, 80]),
      'Image',
    ],
    EMPTY,
  ),
  createScene('plot-image-denied', [openNewPlot, 'Image', 'Camera'], {
    ...EMPTY,
    permissions: 'denied',
  }),
  createPlotScene('plot-symbol-tool', STUDIO, ['Symbol', 'Profile 19°']),
  createPlotScene('plot-palette', STUDIO, ['Symbol']),
  createPlotScene('plot-palette-empty', STUDIO, ['Symbol', 'Custom']),
  createScene('plot-tray', [openNewPlot, 'Symbol']),
  createPlotScene('plot-custom-symbol', STUDIO, [
    'Symbol',
    'Draw symbol',
    dragFinger([60, 40], [180, 140], 'Drawing area'),
    'Circle',
    dragFinger([120, 180], [160, 180], 'Drawing area'),
  ]),
  createPlotScene(
    'plot-svg',
    STUDIO,
    importSvg(
      '<svg><circle r="20"/><path d="M-20 0H20M0-20V20"/></svg>',
      'Longest side',
    ),
  ),
  createPlotScene(
    'plot-svg-failed',
    STUDIO,
    importSvg('<svg></svg>', /has no shapes/),
  ),
  createPlotScene('plot-add-fixtures', STUDIO, [
    ...selectElement('LX1'),
    'Add fixtures',
  ]),
  createPlotScene('plot-patch', STUDIO, [
    ...selectElement('LX1'),
    'Patch 6 fixtures',
  ]),
  createPlotScene('plot-label-fields', STUDIO, ['Label fields']),
  createPlotScene('plot-layers', STUDIO, ['Layers']),
  createPlotScene('plot-layer-actions', STUDIO, [
    'Layers',
    ({screen}) =>
      screen
        .getByRole('button', {name: /^Rigging/})
        .last()
        .tap(),
  ]),
  createPlotScene('plot-export', STUDIO, ['Export']),
  createPlotScene('plot-title-block', STUDIO, [
    'Export',
    'Title block and notes',
  ]),
];
