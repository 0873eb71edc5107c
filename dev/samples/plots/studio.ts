import {addElements} from '../../../domain/plot/edits/addElements';
import {
  createRun,
  createSymbol,
  type RunElement,
  type SymbolElement,
} from '../../../domain/plot/elements';
import {createPlot, LABEL_PRESETS} from '../../../domain/plot/records';
import {attachToRun, chainFixtures, connectPorts, toUnits} from './builders';

type Unit = [
  xMeters: number,
  purpose: string,
  color: string,
  rotationDeg: number,
];

function hangUnits(
  run: RunElement,
  firstChannel: number,
  fields: Pick<SymbolElement, 'symbolId' | 'weightKg' | 'powerWatts'>,
  units: Unit[],
) {
  return units.map(([xMeters, text, color, rotationDeg], index) =>
    attachToRun(
      createSymbol({
        ...fields,
        x: toUnits(xMeters, 0).x,
        y: run.points[0].y,
        text,
        rotationDeg,
        fixture: {
          fixtureNumber: String(firstChannel + index),
          unitNumber: String(index + 1),
          color,
        },
      }),
      run,
    ),
  );
}

/** A small theatre rig that has not been patched yet. */
export function createStudioPlot() {
  const truss = createRun({
    text: 'Upstage truss',
    profileId: 'box30',
    points: [toUnits(-4.5, 7), toUnits(4.5, 7)],
  });
  const electric = createRun({
    text: 'LX1',
    trimMeters: 5.5,
    points: [toUnits(-4.5, 3), toUnits(4.5, 3)],
  });
  const frontPipe = createRun({
    text: 'FOH',
    runShape: 'curved',
    points: [toUnits(-4.5, -2.4), toUnits(0, -3.3), toUnits(4.5, -2.4)],
  });
  const movers = hangUnits(
    truss,
    101,
    {symbolId: 'largeMovingProfile', weightKg: 28, powerWatts: 750},
    [
      [3.3, 'Back SL', '', 0],
      [1.1, 'Back SLC', '', 0],
      [-1.1, 'Back SRC', '', 0],
      [-3.3, 'Back SR', '', 0],
    ],
  );
  const washes = hangUnits(
    electric,
    11,
    {symbolId: 'fresnel', weightKg: 4, powerWatts: 650},
    [
      [3.75, 'SL cool', 'L201', 45],
      [2.25, 'SL warm', 'R02', 0],
      [0.75, 'C cool', 'L201', 0],
      [-0.75, 'C warm', 'R02', 0],
      [-2.25, 'SR cool', 'L201', 0],
      [-3.75, 'SR warm', 'R02', 315],
    ],
  );
  const profiles = hangUnits(
    frontPipe,
    1,
    {symbolId: 'profile26', weightKg: 7, powerWatts: 575},
    [
      [3.4, 'DSL', 'L202', 160],
      [1.2, 'DSC', 'R02', 175],
      [-1.2, 'DSC', 'L202', 185],
      [-3.4, 'DSR', 'R02', 200],
    ],
  );
  const node = createSymbol({
    ...toUnits(-4.4, 8.3),
    symbolId: 'node',
    text: 'Node 1',
    labelOffset: toUnits(0, 0.4),
  });
  const plot = createPlot({
    id: 'sample-plot-studio',
    name: 'Studio Theatre',
    labelFields: [...LABEL_PRESETS.theatre, 'runWeight'],
  });
  return addElements(plot, [
    createRun({
      profileId: 'outline',
      points: [
        toUnits(-5.2, 0),
        toUnits(-5.2, 9.2),
        toUnits(5.2, 9.2),
        toUnits(5.2, 0),
      ],
    }),
    createRun({
      profileId: 'outline',
      runShape: 'curved',
      points: [toUnits(-5.2, 0), toUnits(0, -0.8), toUnits(5.2, 0)],
    }),
    createRun({
      profileId: 'centerLine',
      points: [toUnits(0, -4.2), toUnits(0, 9.5)],
    }),
    createRun({
      profileId: 'plasterLine',
      points: [toUnits(-5.2, 0), toUnits(5.2, 0)],
    }),
    truss,
    electric,
    frontPipe,
    node,
    ...movers,
    ...washes,
    ...profiles,
    connectPorts([node, 'data4'], [movers[3], 'dataIn']),
    ...chainFixtures([...movers].reverse()),
  ]);
}
