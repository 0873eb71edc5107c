import times from 'lodash-es/times';
import {addElements} from '../../../domain/plot/edits/addElements';
import {
  createLabel,
  createRun,
  createSymbol,
} from '../../../domain/plot/elements';
import {createPlot} from '../../../domain/plot/records';
import {attachToRun, chainFixtures, toUnits} from './builders';

const TRUSS_COUNT = 100;
const TRUSSES_PER_ROW = 5;
const FIXTURES_PER_TRUSS = 15;
const SYMBOL_IDS = [
  'movingProfile',
  'movingWash',
  'profile26',
  'ledPar',
  'blinder2',
];

/** 2,000 elements over 70 by 60 m: 100 trusses, each with 15 fixtures, 3 cables and a note. */
export function createLargePlot() {
  const elements = times(TRUSS_COUNT).flatMap(trussIndex => {
    const x = (trussIndex % TRUSSES_PER_ROW) * 14 - 34;
    const y = Math.floor(trussIndex / TRUSSES_PER_ROW) * 3 - 30;
    const truss = createRun({
      text: `LX${trussIndex + 1}`,
      profileId: 'box40',
      points: [toUnits(x, y), toUnits(x + 12, y)],
    });
    const fixtures = times(FIXTURES_PER_TRUSS, index =>
      attachToRun(
        createSymbol({
          ...toUnits(x + 0.4 + index * 0.8, y),
          symbolId: SYMBOL_IDS[index % SYMBOL_IDS.length],
          fixture: {
            fixtureNumber: String(trussIndex * FIXTURES_PER_TRUSS + index + 1),
            unitNumber: String(index + 1),
            color: 'L201',
          },
        }),
        truss,
      ),
    );
    const note = createLabel({
      ...toUnits(x + 10, y - 1.2),
      text: `Zone ${trussIndex + 1}`,
    });
    return [truss, ...fixtures, ...chainFixtures(fixtures.slice(0, 4)), note];
  });
  return addElements(createPlot({name: 'Arena'}), elements);
}
