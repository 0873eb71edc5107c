import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import {openTestStore} from '../../test/openTestStore';
import {bindCidToDevice} from './bindCidToDevice';
import {prepareOutputConfig} from './thunks';

async function launchAndGetCid(services: FakeServices) {
  const context = await openTestStore(services);
  await bindCidToDevice(context);
  const {cid} = context.store.dispatch(prepareOutputConfig('Phone'));
  await context.persistence.flush();
  return cid;
}

test('keeps the CID after a restart', async () => {
  const services = createFakeServices();
  const firstCid = await launchAndGetCid(services);

  expect(await launchAndGetCid(services)).toEqual(firstCid);
});

test('creates a new CID on a device restored from a backup', async () => {
  const services = createFakeServices();
  const firstCid = await launchAndGetCid(services);
  const restored = {
    ...createFakeServices(),
    stateStorage: services.stateStorage,
  };

  expect(await launchAndGetCid(restored)).not.toEqual(firstCid);
});
