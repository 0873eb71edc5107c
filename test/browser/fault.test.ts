import {buildFixtureXml, buildMvr} from '../builders/mvr';
import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

/** The simulated rig flickers slot 8, which is this fixture's cyan. */
const RIG_FILE = {
  name: 'Tour.mvr',
  bytes: buildMvr([buildFixtureXml({name: 'Spot SL', fixtureId: 101})]),
};

test('a scan leads through Rig Check to a flickering fixture, and then to a plot', async () => {
  const {screen, tap, pickFile} = await openPreview({
    query: {data: 'empty', rig: 'flicker'},
  });
  await pickFile('Import', RIG_FILE);
  await tap('Add to Shows');
  await screen.getByText('Spot SL').first().waitFor();

  await tap('Back', /^Network Devices/, 'Scan', /^3 things to check/);
  await tap(/^Truss 1 SL has 3 ports outside the patch/, /^Port 1/);
  await tap('Find flicker');
  expect(await screen.getByText(/^1\/8 · /).textContent()).toBe(
    '1/8 · 101 Spot SL · Cyan',
  );

  await tap('Back', 'Close and clear', 'Back', 'Back', 'Send to Quick Plot');
  await screen
    .getByRole('img', {name: 'Plot canvas'})
    .getByText('Truss 1 SL')
    .first()
    .waitFor();
});
