import type {Preview} from '../../browser/openPreview';
import {getCanvas, openNewPlot, openSamplePlot} from '../../browser/plotCanvas';
import type {Scene} from '../Scene';

const EMPTY = {data: 'empty'};
const STUDIO = 'Studio Theatre';

function createPlotScene(
  name: string,
  plotName: string,
  prepare?: Scene['prepare'],
): Scene {
  return {
    name,
    async prepare(preview) {
      await openSamplePlot(preview, plotName);
      await prepare?.(preview);
    },
  };
}

function drawLine(preview: Preview) {
  return getCanvas(preview).drag([
    [50, 140],
    [306, 140],
  ]);
}

async function findElement({tap, fillField}: Preview, title: string) {
  await tap('Find');
  await fillField('Channel, label, address or position', title);
  await tap(new RegExp(`^${title}`));
}

/** A tablet always shows the fields. */
async function showDetails({page, tap}: Preview) {
  if (page.viewportSize()!.width < 700) {
    await tap('Show details');
  }
}

async function inspectElement(preview: Preview, title: string) {
  await findElement(preview, title);
  await showDetails(preview);
}

export const scenes: Scene[] = [
  {name: 'plots', prepare: ({tap}) => tap('Plots')},
  {name: 'plots-empty', query: EMPTY, prepare: ({tap}) => tap('Plots')},
  {
    name: 'plots-no-results',
    async prepare({tap, fillField}) {
      await tap('Plots');
      await fillField('Search plots', 'arena');
    },
  },
  {name: 'plots-new', prepare: ({tap}) => tap('Plots', 'New plot')},
  {name: 'plot-empty', query: EMPTY, prepare: openNewPlot},
  createPlotScene('plot-main-stage', 'Main Stage'),
  createPlotScene('plot-studio', STUDIO),
  createPlotScene('plot-overhead', 'Loft, scene'),
  createPlotScene('plot-network', 'Show network', ({tap}) => tap('Cable')),
  createPlotScene('plot-power', 'Loft power', preview =>
    inspectElement(preview, 'Interior'),
  ),
  createPlotScene('plot-fixture', 'Main Stage', preview =>
    findElement(preview, '104 Spot'),
  ),
  createPlotScene('plot-fixture-fields', 'Main Stage', preview =>
    inspectElement(preview, '104 Spot'),
  ),
  createPlotScene('plot-run-fields', STUDIO, preview =>
    inspectElement(preview, 'FOH'),
  ),
  createPlotScene('plot-several', STUDIO, async preview => {
    await preview.tap('Select several');
    await getCanvas(preview).drag([
      [10, 60],
      [350, 240],
    ]);
    await showDetails(preview);
  }),
  {
    name: 'plot-truss-tool',
    query: EMPTY,
    async prepare(preview) {
      await openNewPlot(preview);
      await preview.tap('Truss');
      await drawLine(preview);
    },
  },
  createPlotScene('plot-scale-tool', STUDIO, async preview => {
    await preview.tap('Scale');
    await drawLine(preview);
  }),
  createPlotScene('plot-image-tool', STUDIO, ({tap}) => tap('Image')),
  createPlotScene('plot-symbol-tool', STUDIO, ({tap}) =>
    tap('Symbol', 'Profile 19°'),
  ),
  createPlotScene('plot-palette', STUDIO, ({tap}) => tap('Symbol')),
  {
    name: 'plot-tray',
    async prepare(preview) {
      await openNewPlot(preview);
      await preview.tap('Symbol');
    },
  },
  createPlotScene('plot-custom-symbol', STUDIO, async preview => {
    const pad = getCanvas(preview, 'Drawing area');
    await preview.tap('Symbol', 'Draw symbol');
    await pad.drag([
      [60, 40],
      [180, 140],
    ]);
    await preview.tap('Circle');
    await pad.drag([
      [120, 180],
      [160, 180],
    ]);
  }),
  createPlotScene('plot-add-fixtures', STUDIO, async preview => {
    await findElement(preview, 'LX1');
    await preview.tap('Add fixtures');
  }),
  createPlotScene('plot-patch', STUDIO, async preview => {
    await findElement(preview, 'LX1');
    await preview.tap('Patch 6 fixtures');
  }),
  createPlotScene('plot-label-fields', STUDIO, ({tap}) => tap('Label fields')),
  createPlotScene('plot-layers', STUDIO, ({tap}) => tap('Layers')),
  createPlotScene('plot-export', STUDIO, ({tap}) => tap('Export')),
  {name: 'room-scan-routes', prepare: ({tap}) => tap('Plots', 'Room scan')},
  {
    name: 'room-scan',
    prepare: ({tap}) => tap('Plots', 'Room scan', /^Scan this room/),
  },
  {
    name: 'room-scan-failed',
    query: {lidar: 'failing'},
    prepare: ({tap}) => tap('Plots', 'Room scan', /^Scan this room/),
  },
];
