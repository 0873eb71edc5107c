import {act} from '@testing-library/react-native';
import {strFromU8} from 'fflate';
import {getVisibleScreen, launchApp, press} from '../../test/launchApp';

function launchWithDamagedRow() {
  return launchApp({
    prepare: ({stateStorage}) =>
      stateStorage.rows.set('record/shows/tour', '1:{"Winter'),
  });
}

test('shows the recovery screen when a stored row is damaged', async () => {
  await launchWithDamagedRow();

  expect(
    getVisibleScreen().getByText(/One saved item is damaged/),
  ).toBeOnTheScreen();
});

test('shares the damaged row verbatim', async () => {
  const {services} = await launchWithDamagedRow();

  await press('Share a copy of the data');

  expect(JSON.parse(strFromU8(services.sharing.sharedFiles[0].bytes))).toEqual({
    'record/shows/tour': '1:{"Winter',
  });
});

test('opens the app without the damaged row on request', async () => {
  await launchWithDamagedRow();

  await press('Open the rest');

  expect(
    getVisibleScreen().getByRole('button', {name: 'DMX Viewer'}),
  ).toBeOnTheScreen();
});

test('shows a banner until a failed write succeeds', async () => {
  const {services, persistence} = await launchApp();
  const setMany = jest
    .spyOn(services.stateStorage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await press('Settings');
  await press('Feet');
  await act(persistence.flush);
  expect(
    getVisibleScreen().getByText('Your latest changes aren’t saved'),
  ).toBeOnTheScreen();

  setMany.mockRestore();
  await press('Try again');

  expect(
    getVisibleScreen().queryByText('Your latest changes aren’t saved'),
  ).toBeNull();
});
