import {isRun, isSymbol} from '../../domain/plot/elements';
import {fillField, getVisibleScreen, press} from '../launchApp';
import {matchPoint} from '../plotBuilders';
import {dragOnCanvas, openPlotEditor, tapCanvas} from '../plotCanvas';

test('acceptance 4: after a line of 100 units is set to 5 m, a 10 m truss measures 200 units', async () => {
  const {getPlot} = await openPlotEditor();
  await press('Scale');
  await dragOnCanvas([-50, 0], [50, 0]);
  await fillField('Real length', '5 m');
  await press('Set scale');

  await press('Truss');
  await fillField('Length', '10 m');
  await dragOnCanvas([-120, 40], [-60, 40]);

  expect(getPlot().elements.find(isRun)?.points).toEqual([
    matchPoint(-120, 40),
    matchPoint(80, 40),
  ]);
});

test('acceptance 5: a fixture dragged near a pipe snaps to it and moves with it', async () => {
  const {getPlot} = await openPlotEditor();
  await press('Truss');
  await press('Type');
  await press('Steel pipe');
  await dragOnCanvas([-128, 0], [128, 0]);
  await press('Symbol');
  await press('Fresnel');
  await tapCanvas([40, 120]);
  await press('Select');

  await dragOnCanvas([40, 120], [60, 10]);
  expect(getPlot().elements.find(isSymbol)).toEqual(matchPoint(60, 0));
  expect(getVisibleScreen().getByText('On pipe')).toBeOnTheScreen();

  await dragOnCanvas([-70, 0], [-50, -90]);
  expect(getPlot().elements.find(isSymbol)).toEqual(matchPoint(80, -90));
});
