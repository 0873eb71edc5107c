import {waitFor} from '@testing-library/react-native';
import {TEST_LOGIN} from '../../dev/stand-ins/fixture-library/sampleShareApi';
import {createTask} from '../../domain/tasks/Task';
import {fillField, getVisibleScreen, press} from '../../test/launchApp';
import {openShow} from '../../test/openShow';

async function startPatchingSpots() {
  await press('Patch fixtures');
  await press(/Spot 500/);
  await press(/^Basic/);
}

test('patches a numbered batch from the next free address into the next universe', async () => {
  const {listEntries} = await openShow(['1/481']);
  await startPatchingSpots();

  await fillField('Quantity', '2');
  await fillField('First number', '101');
  await fillField('Label', 'Back');
  await press('Save');

  expect(listEntries().slice(1)).toMatchObject([
    {
      fixtureNumber: '101',
      label: 'Back 1',
      addresses: [{universe: 1, address: 497}],
    },
    {
      fixtureNumber: '102',
      label: 'Back 2',
      addresses: [{universe: 2, address: 1}],
    },
  ]);
});

test('moves the default start address back when a smaller mode fits', async () => {
  const {listAddresses} = await openShow(['1/481']);
  await press('Patch fixtures');
  await press(/Spot 500/);
  await press(/^Extended/);

  await press('Mode');
  await press('Basic · 16 ch');
  await press('Save');

  expect(listAddresses()).toEqual(['1/481', '1/497']);
});

test('patches a type that is made from the picker', async () => {
  const {listEntries} = await openShow([]);
  await press('Patch fixtures');
  await press('New fixture');
  await fillField('Name', 'Birdie');
  await press('Add channel');
  await press('Add');
  await press('Save');

  await press(/^Birdie/);
  await press('Save');

  expect(listEntries()).toMatchObject([{modeName: 'Standard'}]);
});

test('previews the last fixture of a batch', async () => {
  await openShow([]);
  await startPatchingSpots();

  await fillField('Quantity', '10');
  await fillField('Step', '20');

  expect(getVisibleScreen().getByText('1/181')).toBeOnTheScreen();
});

test('takes the suggested start address', async () => {
  const {listAddresses} = await openShow(['1/1']);
  await startPatchingSpots();
  await fillField('Start address', '1/10');

  await press('Use 1/17');
  await press('Save');

  expect(listAddresses()).toEqual(['1/1', '1/17']);
});

test('removes a batch on Undo', async () => {
  const {listAddresses} = await openShow(['1/1']);
  await startPatchingSpots();
  await press('Save');

  await press('Undo');

  expect(listAddresses()).toEqual(['1/1']);
});

test('refuses an address above 512', async () => {
  const {listAddresses} = await openShow([]);
  await startPatchingSpots();

  await fillField('Start address', '1/513');
  await press('Save');

  expect(
    getVisibleScreen().getByText(/Addresses run from 1 to 512/),
  ).toBeOnTheScreen();
  expect(listAddresses()).toEqual([]);
});

test('edits the address of one break', async () => {
  const {listAddresses} = await openShow([
    ['1/1 2/1', {fixtureTypeId: 'twoBreak'}],
  ]);
  await press(/Light 1/);
  await press('Edit');

  await fillField('Break 2 address', '1025');
  await press('Save');

  expect(listAddresses()).toEqual(['1/1, 3/1']);
});

test('keeps a missing type through an edit', async () => {
  const {listEntries} = await openShow([
    [
      '1/1',
      {fixtureTypeId: null, missingTypeName: 'Lost', modeName: ' Mode 1 '},
    ],
  ]);
  await press(/Light 1/);
  await press('Edit');

  await fillField('Position', 'LX 2');
  await press('Save');

  expect(listEntries()).toMatchObject([
    {
      positionName: 'LX 2',
      missingTypeName: 'Lost',
      modeName: ' Mode 1 ',
      addresses: [{address: 1}],
    },
  ]);
});

test('opens the paywall instead of the form after expiry', async () => {
  const {services} = await openShow([], {
    prepare: ({billing}) => billing.setStatus('expired'),
  });

  await press('Patch fixtures');

  expect(services.navigator.visibleScreenId.getValue()).toMatch('Paywall');
});

test('patches a fixture that is downloaded from inside the picker', async () => {
  const {services, listAddresses} = await openShow([]);
  await services.fixtureLibrary.signIn(TEST_LOGIN, createTask());
  await press('Patch fixtures');
  await fillField('Search fixtures', 'profile 1200');

  await press('Find on GDTF Share');
  await press(/^Profile 1200/);
  await press('Download');
  await waitFor(() => getVisibleScreen().getByText('Choose a fixture'));
  await press(/^Profile 1200/);
  await press(/^Basic/);
  await press('Save');

  expect(listAddresses()).toEqual(['1/1']);
});
