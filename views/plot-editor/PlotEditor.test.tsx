import {waitFor} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {createLargePlot} from '../../dev/samples/plots/largePlot';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import {
  createRun,
  createSymbol,
  isCable,
  isSymbol,
} from '../../domain/plot/elements';
import {createPlot} from '../../domain/plot/records';
import {createTestPhoto} from '../../test/fakes/media/testPhoto';
import {
  fillField,
  getVisibleScreen,
  press,
  pressBack,
} from '../../test/launchApp';
import {connectPorts, matchPoint} from '../../test/plotBuilders';
import {
  commitField,
  dragOnCanvas,
  layOutCanvas,
  openPlotEditor,
  pinchCanvas,
  tapCanvas,
} from '../../test/plotCanvas';

const show = createShow({name: 'Tour'});
const {dimmer} = GENERIC_FIXTURES;
const entry = createPatchEntry({
  showId: show.id,
  fixtureTypeId: dimmer.id,
  modeName: dimmer.modes[0].name,
  fixtureNumber: '7',
  label: 'Key',
  addresses: [{dmxBreak: 1, universe: 1, address: 1}],
});
const showRecords = {
  shows: [show],
  fixtureTypes: [dimmer],
  patchEntries: [entry],
};
const pipe = createRun({
  text: 'LX1',
  points: [
    {x: -128, y: -100},
    {x: 128, y: -100},
  ],
});
const fixture = createSymbol({symbolId: 'par', x: 0, y: 0});

function countCanvasNodes(): number {
  return getVisibleScreen()
    .getByLabelText('Plot canvas')
    .findAll(({type}) => typeof type === 'string' && type.startsWith('RNSVG'))
    .length;
}

describe('editing', () => {
  test('undoes and redoes a drag as one step', async () => {
    const {getPlot} = await openPlotEditor([fixture]);
    await dragOnCanvas([0, 0], [50, 60]);

    await press('Undo');
    expect(getPlot().elements).toEqual([matchPoint(0, 0)]);
    await press('Redo');
    expect(getPlot().elements).toEqual([matchPoint(50, 60)]);
  });

  test('plugs a dragged cable into two ports with a haptic tick', async () => {
    const node = createSymbol({symbolId: 'node', x: 100, y: 100});
    const {getPlot, services} = await openPlotEditor([fixture, node]);
    await press('Cable');

    await dragOnCanvas([100, 100], [3, 3]);

    expect(
      getPlot()
        .elements.find(isCable)
        ?.points.map(end => end.port?.elementId),
    ).toEqual([node.id, fixture.id]);
    expect(services.haptics.play).toHaveBeenCalledWith('tick');
  });

  test('saves typed text when the selection changes before the field loses focus', async () => {
    const {getPlot} = await openPlotEditor([fixture]);
    await tapCanvas([0, 0]);
    await press('Show details');
    await fillField('Colour', 'L201');

    await tapCanvas([150, 150]);

    expect(getPlot().elements.find(isSymbol)?.fixture?.color).toBe('L201');
  });

  test('aligns the symbols inside a dragged box', async () => {
    const {getPlot} = await openPlotEditor([
      fixture,
      createSymbol({symbolId: 'par', x: 60, y: 30}),
    ]);
    await press('Select several');
    await dragOnCanvas([-60, -60], [120, 90]);
    await press('Show details');

    await press('Align bottom');

    expect(getPlot().elements).toEqual([matchPoint(0, 30), matchPoint(60, 30)]);
  });

  test('moves a run to a typed distance upstage', async () => {
    const {getPlot} = await openPlotEditor([pipe]);
    await tapCanvas([0, -100]);
    await press('Show details');

    await commitField('Upstage', '2 m');

    expect(getPlot().elements).toMatchObject([
      {points: [matchPoint(-128, -64), matchPoint(128, -64)]},
    ]);
  });

  test('leaves a locked layer untouched by a drag', async () => {
    const {getPlot} = await openPlotEditor([fixture]);
    await press('Layers');
    await press('Lock Fixtures');
    await press('Close');

    await dragOnCanvas([0, 0], [50, 60]);

    expect(getPlot().elements).toEqual([matchPoint(0, 0)]);
  });

  test('pastes into another plot', async () => {
    const otherPlot = createPlot({name: 'Other'});
    const {getTables, openScreen} = await openPlotEditor([fixture], {
      plots: [otherPlot],
    });
    await tapCanvas([0, 0]);
    await press('Copy');
    await pressBack();
    await openScreen('PlotEditor', {plotId: otherPlot.id});
    await layOutCanvas();

    await press('Paste');

    expect(getTables().plots[otherPlot.id].elements).toMatchObject([
      {symbolId: 'par'},
    ]);
  });

  test('warns when a source is loaded above 80% of its breaker', async () => {
    const outlet = createSymbol({
      symbolId: 'wallOutlet',
      x: 100,
      y: 100,
      supply: {volts: 120},
    });
    const load = {...fixture, powerWatts: 2000};
    await openPlotEditor([
      outlet,
      load,
      connectPorts([outlet, 'outlet1'], [load, 'power'], {cableType: 'power'}),
    ]);
    await tapCanvas([100, 100]);
    await press('Show details');

    await commitField('Breaker', '20');

    expect(
      getVisibleScreen().getByText(/Above 80%: 83% of the 20 A breaker/),
    ).toBeOnTheScreen();
  });

  test('mounts fewer than 500 SVG nodes for 2,000 elements at every zoom', async () => {
    await openPlotEditor(createLargePlot().elements);
    const nodeCounts = [countCanvasNodes()];

    for (const scale of [0.1, 4, 1.75, 2.3, 3]) {
      await pinchCanvas(scale);
      nodeCounts.push(countCanvasNodes());
    }

    expect(new Set(nodeCounts).size).toBeGreaterThan(3);
    expect(Math.max(...nodeCounts)).toBeLessThan(500);
  });
});

describe('the patch', () => {
  test('writes an address typed on the plot to the patch entry', async () => {
    const {getTables} = await openPlotEditor(
      [{...fixture, patchEntryId: entry.id}],
      showRecords,
    );
    await tapCanvas([0, 0]);
    await press('Show details');

    await commitField('Address', '517');

    expect(getTables().patchEntries[entry.id].addresses).toEqual([
      {dmxBreak: 1, universe: 2, address: 5},
    ]);
  });

  test('sets the color of linked and unlinked fixtures together', async () => {
    const {getPlot, getTables} = await openPlotEditor(
      [
        fixture,
        createSymbol({symbolId: 'par', x: 60, y: 0, patchEntryId: entry.id}),
      ],
      showRecords,
    );
    await press('Select several');
    await press('Select all');
    await press('Show details');

    await commitField('Colour', 'L201');

    expect(getPlot().elements[0]).toMatchObject({fixture: {color: 'L201'}});
    expect(getTables().patchEntries[entry.id].color).toBe('L201');
  });

  test('gives a fixture from the tray the position of the pipe that it is placed on', async () => {
    const {getTables} = await openPlotEditor([pipe], showRecords);
    await press('1 to place');
    await press('7 Key');

    await tapCanvas([20, -95]);

    expect(getTables().patchEntries[entry.id].positionName).toBe('LX1');
  });

  test('patches the fixtures added to a run at the next free numbers and addresses', async () => {
    const {getPlot, getTables} = await openPlotEditor([pipe], showRecords);
    await tapCanvas([0, -100]);
    await press('Add fixtures');
    await press('Fixtures');
    await press('New symbols');
    await fillField('How many', '2');
    await press('Place');

    await press('Patch 2 fixtures');
    await press('Fixture');
    await press(new RegExp(`^${dimmer.name}`));
    await press(/^8-bit/);
    await press('Add to patch');

    const entries = getPlot()
      .elements.filter(isSymbol)
      .map(symbol => getTables().patchEntries[symbol.patchEntryId!]);
    expect(entries).toMatchObject([
      {
        fixtureNumber: '8',
        unitNumber: '1',
        positionName: 'LX1',
        addresses: [{universe: 1, address: 2}],
      },
      {
        fixtureNumber: '9',
        unitNumber: '2',
        positionName: 'LX1',
        addresses: [{universe: 1, address: 3}],
      },
    ]);
  });
});

describe('files', () => {
  test('stores a photo as the background', async () => {
    const {getPlot, services} = await openPlotEditor();
    services.mediaPicker.nextPhotos.push(createTestPhoto());
    await press('Image');

    await press('Photos');

    expect(
      await services.fileStore.hasFile(getPlot().backgroundFilePath!),
    ).toBe(true);
  });

  test('offers the settings when the camera is denied', async () => {
    const {services} = await openPlotEditor();
    services.permissions.deniedNames.add('camera');
    await press('Image');
    await press('Camera');

    await press(/open settings/i);

    expect(services.links.openAppSettings).toHaveBeenCalled();
  });

  test('places a symbol imported from SVG at its typed size', async () => {
    const {getPlot, services} = await openPlotEditor();
    services.filePicker.nextFiles.push({
      name: 'Fan.svg',
      bytes: strToU8('<svg><rect width="40" height="20"/></svg>'),
    });
    await press('Symbol');
    await press('Import SVG');
    await fillField('Longest side', '80 cm');
    await press('Save');

    await tapCanvas([0, 0]);

    expect(getPlot().elements).toMatchObject([
      {widthMeters: 0.8, lengthMeters: 0.4},
    ]);
  });

  test('shares a PNG of at least 3,000 pixels', async () => {
    const {services} = await openPlotEditor([pipe]);
    await press('Export');
    await press('PNG');

    await press('Share');

    await waitFor(() =>
      expect(services.sharing.sharedFiles).toMatchObject([
        {name: 'Test plot.png'},
      ]),
    );
    expect(services.svgCapture.capturedSizes[0].width).toBeGreaterThanOrEqual(
      3000,
    );
  });
});
