import {createPatchEntry} from '../../../domain/patch/records';
import {createRun, createSymbol} from '../../../domain/plot/elements';
import {createScene} from '../../../domain/plot/Scene';
import {attachToRun, buildContext, buildPlot} from '../../../test/plotBuilders';
import {filterSearchItems, listSearchItems} from './searchItems';

const [firstPipe, tenthPipe] = ['LX1', 'LX10'].map(text =>
  createRun({
    text,
    points: [
      {x: 0, y: 0},
      {x: 100, y: 0},
    ],
  }),
);
const patchEntries = ['2', '12', '112'].map((fixtureNumber, index) =>
  createPatchEntry({
    showId: 'show',
    fixtureNumber,
    color: index === 1 ? 'L201' : '',
    addresses: [{dmxBreak: 1, universe: 1, address: 12 + index}],
  }),
);
const symbols = patchEntries.map(({id}, index) =>
  attachToRun(
    createSymbol({symbolId: 'fresnel', x: 0, y: 0, patchEntryId: id}),
    index === 0 ? firstPipe : tenthPipe,
  ),
);
const items = listSearchItems(
  createScene(
    buildPlot([firstPipe, tenthPipe, ...symbols]),
    buildContext({patchEntries}),
  ),
);

test.each([
  ['12', ['12 Fresnel']],
  ['1-12', ['2 Fresnel', '12 Fresnel']],
  ['1/12', ['2 Fresnel']],
  ['lx1', ['2 Fresnel', 'LX1']],
  ['l201', ['12 Fresnel']],
  ['fres', ['2 Fresnel', '12 Fresnel', '112 Fresnel']],
])('the query %j finds %j', (query, expectedTitles) => {
  expect(filterSearchItems(items, query).map(({title}) => title)).toEqual(
    expectedTitles,
  );
});
