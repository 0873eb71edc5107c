import {createDevice} from '../../domain/network/records';
import {createNetworkPlot} from '../../domain/plot/createNetworkPlot';
import {openTestStore} from '../../test/openTestStore';
import {selectRecord} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import {saveCombinedDevice} from './saveCombinedDevice';

test('links a plot symbol of the newer record to the combined device', async () => {
  const {store} = await openTestStore();
  const older = createDevice({name: 'Truss 1'});
  const newer = createDevice({name: 'Node'});
  const plot = createNetworkPlot([newer]);
  store.dispatch(saveRecords({devices: [older, newer], plots: [plot]}));

  store.dispatch(saveCombinedDevice({older, newer}));

  expect(selectRecord(store.getState(), 'plots', plot.id)).toMatchObject({
    elements: [{deviceId: older.id}],
  });
});
