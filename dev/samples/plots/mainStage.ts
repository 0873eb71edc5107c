import sortBy from 'lodash-es/sortBy';
import {addElements} from '../../../domain/plot/edits/addElements';
import {
  createLabel,
  createRun,
  createSymbol,
  type RunElement,
} from '../../../domain/plot/elements';
import {createPlot} from '../../../domain/plot/records';
import {chooseSymbolId} from '../../../domain/plot/symbols/chooseSymbolId';
import {SAMPLE_FIXTURE_TYPES} from '../sampleFixtureTypes';
import {SAMPLE_PATCH_ENTRIES, SAMPLE_SHOW} from '../show.sample';
import {attachToRun, toUnits} from './builders';

const ROTATIONS_DEG: Record<string, number> = {
  'FOH truss': 180,
  Apron: 180,
  'Cyc floor': 180,
  'SR truss': 270,
  'SL truss': 90,
};

function createTruss(
  text: string,
  trimMeters: number,
  ...points: RunElement['points']
) {
  return createRun({text, trimMeters, points, profileId: 'box40'});
}

/** The sample show's rig. Its two hazers wait in the tray. */
export function createMainStagePlot() {
  const trusses = [
    createTruss('FOH truss', 8, toUnits(-7, -5), toUnits(7, -5)),
    createTruss('Downstage truss', 7, toUnits(-8, 0), toUnits(8, 0)),
    createTruss('Mid truss', 7.5, toUnits(-8, 3.5), toUnits(8, 3.5)),
    createTruss('Upstage truss', 8, toUnits(-8, 7), toUnits(8, 7)),
    createTruss('SR truss', 6, toUnits(-9.5, -1), toUnits(-9.5, 9)),
    createTruss('SL truss', 6, toUnits(9.5, -1), toUnits(9.5, 9)),
  ];
  const fixtureTypes = Object.values(SAMPLE_FIXTURE_TYPES);
  const placedEntries = SAMPLE_PATCH_ENTRIES.filter(
    entry => entry.fixtureTypeId !== SAMPLE_FIXTURE_TYPES.hazer.id,
  );
  const symbols = sortBy(placedEntries, entry => Number(entry.unitNumber)).map(
    ({id, fixtureTypeId, placement, positionName}) => {
      const truss = trusses.find(({text}) => text === positionName);
      const symbol = createSymbol({
        ...toUnits(placement!.xMeters, placement!.yMeters),
        symbolId: chooseSymbolId(
          fixtureTypes.find(type => type.id === fixtureTypeId)!,
        ),
        patchEntryId: id,
        widthMeters:
          fixtureTypeId === SAMPLE_FIXTURE_TYPES.bar.id ? 1.2 : undefined,
        rotationDeg: ROTATIONS_DEG[positionName] ?? 0,
      });
      return truss ? attachToRun(symbol, truss) : symbol;
    },
  );
  const plot = createPlot({
    id: 'sample-plot-main-stage',
    name: 'Main Stage',
    showId: SAMPLE_SHOW.id,
    labelFields: [
      'fixtureNumber',
      'address',
      'unitNumber',
      'color',
      'runLength',
      'runWeight',
    ],
    notes: 'Trims are from the deck to the bottom chord.',
  });
  return addElements(plot, [
    createRun({
      profileId: 'outline',
      points: [
        toUnits(-10.2, -3),
        toUnits(-10.2, 12),
        toUnits(10.2, 12),
        toUnits(10.2, -3),
      ],
    }),
    createRun({
      profileId: 'outline',
      runShape: 'curved',
      points: [toUnits(-10.2, -3), toUnits(0, -3.9), toUnits(10.2, -3)],
    }),
    createRun({
      profileId: 'centerLine',
      points: [toUnits(0, -6.8), toUnits(0, 12.5)],
    }),
    createLabel({...toUnits(-6, 11.65), text: 'Cyclorama', size: 'small'}),
    ...trusses,
    ...symbols,
  ]);
}
