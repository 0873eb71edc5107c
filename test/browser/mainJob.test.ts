import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {buildFixtureXml, buildMvr} from '../builders/mvr';
import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

const RIG = {
  name: 'Gala.mvr',
  bytes: buildMvr([
    buildFixtureXml({fixtureId: 101, name: 'Lectern', addresses: [1]}),
    buildFixtureXml({fixtureId: 102, name: 'Piano', addresses: [17]}),
    buildFixtureXml({fixtureId: 201, name: 'Drums', addresses: [513]}),
  ]),
};

test('a new user imports an MVR, shares its patch as CSV and finds a fixture on the live levels', async () => {
  const {page, screen, tap, pickFile} = await openPreview({
    query: {data: 'empty'},
  });

  await pickFile('Import', RIG);
  await tap('Add to Shows');
  await screen.getByRole('button', {name: /Piano.*1\/17/}).waitFor();

  await tap('Export', /^Patch sheet/, 'CSV');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap('Share'),
  ]);
  const {data: rows} = Papa.parse(readFileSync(await download.path(), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  expect(rows).toMatchObject([
    {'Fixture number': '101', Universe: '1', Address: '1'},
    {'Fixture number': '102', Universe: '1', Address: '17'},
    {'Fixture number': '201', Universe: '2', Address: '1'},
  ]);

  await tap('Back', /^DMX Viewer/, /^Channel 21, \d/);
  const slotCard = screen.getByRole('button', {name: /^1\/21 · \d/});
  expect(await slotCard.textContent()).toContain('102 Piano · Dimmer');
});
