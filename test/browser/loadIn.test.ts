import {readFileSync} from 'node:fs';
import {buildFixtureXml, buildMvr} from '../builders/mvr';
import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

/** Three 16-channel spots. The second starts inside the first. */
const RIG_FILE = {
  name: 'Load-in.mvr',
  bytes: buildMvr([
    buildFixtureXml({name: 'Spot SR', fixtureId: 101, addresses: [1]}),
    buildFixtureXml({name: 'Spot C', fixtureId: 102, addresses: [13]}),
    buildFixtureXml({name: 'Spot SL', fixtureId: 103, addresses: [37]}),
  ]),
};

test('a load-in goes from an MVR with an overlap to a shared fault list', async () => {
  const {page, screen, tap, pickFile} = await openPreview({
    query: {data: 'empty', network: 'none'},
  });
  await pickFile('Import', RIG_FILE);
  await tap('Add to Shows');

  await tap(/^102.*Overlaps 101 on 13–16/, 'Move to 1/17');
  await screen.getByText('Switches on: 1, 5').waitFor();
  await tap('Fault', 'No data', 'Save', 'Next');
  await screen.getByText('Switches on: 1, 3, 6').waitFor();
  await tap('Pass', 'Back');

  await tap('Export', /^Fault list/, 'CSV');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap('Share'),
  ]);

  const lines = readFileSync(await download.path(), 'utf8')
    .trim()
    .split('\r\n');
  expect(lines.slice(1)).toEqual([
    expect.stringMatching(/^102,Spot C,.*,1,17,.*No data$/),
  ]);
});
