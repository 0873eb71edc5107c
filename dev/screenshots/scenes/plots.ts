import type {Preview} from '../../browser/openPreview';
import {getCanvas, openNewPlot, openSamplePlot} from '../../browser/plotCanvas';
import type {Scene} from '../Scene';

type Step = string | RegExp | ((preview: Preview) => Promise<unknown>);

const EMPTY = {data: 'empty'};

/** A step that is a name taps that control. */
function defineScene(
  name: string,
  steps: Step[],
  query?: Scene['query'],
): Scene {
  return {
    name,
    query,
    async prepare(preview) {
      for (const step of steps) {
        await (typeof step === 'function' ? step(preview) : preview.tap(step));
      }
    },
  };
}

const openPlot = (name: string) => (preview: Preview) =>
  openSamplePlot(preview, name);
const openStudio = openPlot('Studio Theatre');
const drawLine = (preview: Preview) =>
  getCanvas(preview).drag([
    [50, 140],
    [306, 140],
  ]);

function findElement(title: string): Step[] {
  return [
    'Find',
    ({fillField}) => fillField('Channel, label, address or position', title),
    new RegExp(`^${title}`),
  ];
}

/** A tablet always shows the fields. */
async function showDetails({page, tap}: Preview) {
  if (page.viewportSize()!.width < 700) {
    await tap('Show details');
  }
}

async function sketchSymbol(preview: Preview) {
  const pad = getCanvas(preview, 'Drawing area');
  await pad.drag([
    [60, 40],
    [180, 140],
  ]);
  await preview.tap('Circle');
  await pad.drag([
    [120, 180],
    [160, 180],
  ]);
}

export const scenes: Scene[] = [
  defineScene('plots', ['Plots']),
  defineScene('plots-empty', ['Plots'], EMPTY),
  defineScene('plots-no-results', [
    'Plots',
    ({fillField}) => fillField('Search plots', 'arena'),
  ]),
  defineScene('plots-new', ['Plots', 'New plot']),
  defineScene('plot-empty', [preview => openNewPlot(preview)], EMPTY),
  defineScene('plot-main-stage', [openPlot('Main Stage')]),
  defineScene('plot-studio', [openStudio]),
  defineScene('plot-overhead', [openPlot('Loft, scene')]),
  defineScene('plot-network', [openPlot('Show network'), 'Cable']),
  defineScene('plot-power', [
    openPlot('Loft power'),
    ...findElement('Interior'),
    showDetails,
  ]),
  defineScene('plot-fixture', [
    openPlot('Main Stage'),
    ...findElement('104 Spot'),
  ]),
  defineScene('plot-fixture-fields', [
    openPlot('Main Stage'),
    ...findElement('104 Spot'),
    showDetails,
  ]),
  defineScene('plot-run-fields', [
    openStudio,
    ...findElement('FOH'),
    showDetails,
  ]),
  defineScene('plot-several', [
    openStudio,
    'Select several',
    preview =>
      getCanvas(preview).drag([
        [10, 60],
        [350, 240],
      ]),
    showDetails,
  ]),
  defineScene(
    'plot-truss-tool',
    [preview => openNewPlot(preview), 'Truss', drawLine],
    EMPTY,
  ),
  defineScene('plot-scale-tool', [openStudio, 'Scale', drawLine]),
  defineScene('plot-image-tool', [openStudio, 'Image']),
  defineScene('plot-symbol-tool', [openStudio, 'Symbol', 'Profile 19°']),
  defineScene('plot-palette', [openStudio, 'Symbol']),
  defineScene('plot-tray', [preview => openNewPlot(preview), 'Symbol']),
  defineScene('plot-custom-symbol', [
    openStudio,
    'Symbol',
    'Draw symbol',
    sketchSymbol,
  ]),
  defineScene('plot-add-fixtures', [
    openStudio,
    ...findElement('LX1'),
    'Add fixtures',
  ]),
  defineScene('plot-patch', [
    openStudio,
    ...findElement('LX1'),
    'Patch 6 fixtures',
  ]),
  defineScene('plot-label-fields', [openStudio, 'Label fields']),
  defineScene('plot-layers', [openStudio, 'Layers']),
  defineScene('plot-export', [openStudio, 'Export']),
  defineScene('room-scan-routes', ['Plots', 'Room scan']),
  defineScene('room-scan', ['Plots', 'Room scan', /^Scan this room/]),
  defineScene('room-scan-failed', ['Plots', 'Room scan', /^Scan this room/], {
    lidar: 'failing',
  }),
];
