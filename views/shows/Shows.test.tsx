import {createShow} from '../../domain/patch/records';
import {mergeBatches} from '../../domain/records/tables';
import {selectCurrentShow} from '../../store/records/selectors';
import {
  fillField,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
} from '../../test/launchApp';
import {buildShowRecords} from '../../test/patchBuilders';

async function openShows(options: Parameters<typeof launchApp>[0] = {}) {
  const app = await launchApp({
    ...options,
    records: mergeBatches(buildShowRecords('1/1'), {
      shows: [createShow({name: 'Tour'})],
    }),
  });
  await press('All shows');
  return app;
}

test('renames a show', async () => {
  await openShows();

  await press(/for .?Gala/);
  await press('Rename');
  await fillField('Name', 'Spring Gala');
  await press('Save');

  expect(getVisibleScreen().getByText('Spring Gala')).toBeOnTheScreen();
});

test('makes another show current', async () => {
  const {store} = await openShows();

  await press(/for .?Tour/);
  await press(/^Make current show/);

  expect(selectCurrentShow(store.getState())?.name).toBe('Tour');
});

test('lists a duplicate with its patch', async () => {
  await openShows();

  await press(/for .?Gala/);
  await press('Duplicate');

  expect(
    await getVisibleScreen().findByRole('button', {name: /^Gala copy/}),
  ).toHaveTextContent(/1 fixture/);
});

test('gives a second duplicate its own name', async () => {
  await openShows();
  await press('Actions for Gala');
  await press('Duplicate');

  await press('Actions for Gala');
  await press('Duplicate');

  expect(
    await getVisibleScreen().findByText('Gala copy (2)'),
  ).toBeOnTheScreen();
});

test('asks for a choice after the current show is deleted', async () => {
  await openShows();

  await press(/for .?Gala/);
  await press('Delete');
  await pressBack();

  expect(getVisibleScreen().getByText('Choose a show')).toBeOnTheScreen();
});

test('restores a deleted show as the current one on Undo', async () => {
  const {store} = await openShows();
  await press(/for .?Gala/);
  await press('Delete');

  await press('Undo');

  expect(selectCurrentShow(store.getState())?.name).toBe('Gala');
});

test('opens the paywall instead of creating a show after expiry', async () => {
  const {services} = await openShows({
    prepare: ({billing}) => billing.setStatus('expired'),
  });

  await press('Create show');

  expect(services.navigator.visibleScreenId.getValue()).toMatch('Paywall');
});
