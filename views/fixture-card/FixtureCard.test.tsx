import {universeViewed} from '../../store/network/slice';
import {getVisibleScreen, press} from '../../test/launchApp';
import {openShow} from '../../test/openShow';

test('shows the switches of the next fixture', async () => {
  await openShow(['1/1', '1/21']);
  await press(/Light 1/);

  await press('Next');

  expect(
    getVisibleScreen().getByText('Switches on: 1, 3, 5'),
  ).toBeOnTheScreen();
});

test('opens the viewer on Art-Net when that was last viewed', async () => {
  const {store, services} = await openShow(['2/1']);
  store.dispatch(universeViewed({protocol: 'artnet', universe: 9}));
  await press(/Light 1/);
  const openScreen = jest
    .spyOn(services.navigator, 'openScreen')
    .mockResolvedValue();

  await press('Watch universe 2');

  expect(openScreen.mock.calls[0][1]).toEqual({
    name: 'DmxViewer',
    props: {protocol: 'artnet', universe: 1},
  });
});

test('moves an overlapping fixture to the nearest address that fits', async () => {
  const {listAddresses} = await openShow(['1/33', '1/45']);
  await press(/Light 2/);

  await press('Move to 1/49');

  expect(listAddresses()).toEqual(['1/33', '1/49']);
});

test('patches an unpatched fixture at the next free address', async () => {
  const {listAddresses} = await openShow(['1/1', '']);
  await press(/Light 2/);

  await press('Patch at 1/17');

  expect(listAddresses()).toEqual(['1/1', '1/17']);
});

test('returns to the patch after the last fixture', async () => {
  const {services} = await openShow(['1/1']);
  await press(/Light 1/);

  await press('Done');

  expect(services.navigator.visibleScreenId.getValue()).toMatch(/^Show\d*$/);
});
