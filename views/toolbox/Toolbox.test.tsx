import {act} from '@testing-library/react-native';
import {selectCurrentShow} from '../../store/records/selectors';
import {
  fillField,
  getVisibleScreen,
  launchApp,
  press,
} from '../../test/launchApp';
import {buildShowRecords} from '../../test/patchBuilders';

test('creates the first show as the current one', async () => {
  const {store} = await launchApp();

  await press('Create show');
  await fillField('Name', ' Gala ');
  await press('Create');

  expect(selectCurrentShow(store.getState())?.name).toBe('Gala');
});

test('hands a picked file to the import screen on first launch', async () => {
  const {services} = await launchApp();
  services.filePicker.nextFiles.push({
    name: 'rig.mvr',
    bytes: new Uint8Array(),
  });

  await press('Import');

  expect(services.navigator.visibleScreenId.getValue()).toMatch('Import');
});

test('summarizes the current show', async () => {
  await launchApp({records: buildShowRecords('1/1', '1/10', '2/1')});

  expect(
    getVisibleScreen().getAllByText(
      /^(Gala|3 fixtures|2 universes|1 overlap)$/,
    ),
  ).toHaveLength(4);
});

test('marks the four live tools when the network goes away', async () => {
  const {services} = await launchApp();
  expect(getVisibleScreen().queryByText('Needs show network')).toBeNull();

  act(() => services.showNetwork.setInterfaces([]));

  expect(getVisibleScreen().getAllByText('Needs show network')).toHaveLength(4);
});
