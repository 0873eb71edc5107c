import {waitFor} from '@testing-library/react-native';
import Papa from 'papaparse';
import {fillField, getVisibleScreen, launchApp, press} from '../launchApp';
import {buildShowRecords} from '../patchBuilders';

test('acceptance 1: a 16-channel fixture at 1/505 gets a warning about exceeding 512, and is saved', async () => {
  await launchApp();
  await press('Create show');
  await fillField('Name', 'Gala');
  await press('Create');
  await press('Patch fixtures');
  await press(/Moving Head/);
  await press(/^Spot/);

  await fillField('Start address', '1/505');
  expect(getVisibleScreen().getByText('Exceeds 512')).toBeOnTheScreen();
  await press('Save');

  expect(
    getVisibleScreen().getByRole('button', {name: /1\/505/}),
  ).toHaveTextContent(/Ends at 520, past the 512 limit/);
});

test('acceptance 11: the CSV has one row per patch entry, with universe and address', async () => {
  const {services} = await launchApp({
    records: buildShowRecords('1/1', '', '2/5', [
      '3/1 4/1',
      {fixtureTypeId: 'twoBreak'},
    ]),
  });
  await press(/^Current show/);

  await press('Export');
  await press(/^Patch sheet/);
  await press('CSV');
  await press('Share');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const [file] = services.sharing.sharedFiles;
  const {data} = Papa.parse(Buffer.from(file.bytes).toString(), {
    header: true,
    skipEmptyLines: true,
  });
  expect(file.name).toBe('Gala - Patch sheet.csv');
  expect(data).toMatchObject([
    {'Fixture number': '1', Universe: '1', Address: '1'},
    {'Fixture number': '3', Universe: '2', Address: '5'},
    {'Fixture number': '4', Universe: '3', Address: '1'},
    {'Fixture number': '2', Universe: '', Address: ''},
  ]);
});
