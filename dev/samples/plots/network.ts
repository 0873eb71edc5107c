import {createNetworkPlot} from '../../../domain/plot/createNetworkPlot';
import {addElements} from '../../../domain/plot/edits/addElements';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import {isSymbol} from '../../../domain/plot/elements';
import {SAMPLE_DEVICES} from '../devices.sample';
import {SAMPLE_SHOW} from '../show.sample';
import {connectPorts, toUnits} from './builders';

const ETHERNET = {cableType: 'ethernet', route: 'elbow'} as const;
const SWITCH_PORT_IDS = ['data1', 'data4', 'data8'];

export function createShowNetworkPlot() {
  const listDevices = (type: string, count: number) =>
    SAMPLE_DEVICES.filter(device => device.type === type).slice(0, count);
  const plot = createNetworkPlot(
    [
      ...listDevices('console', 1),
      ...listDevices('switch', 1),
      ...listDevices('node', 3),
    ],
    'Show network',
  );
  const [desk, networkSwitch, ...nodes] = plot.elements.filter(isSymbol);
  const cabledPlot = addElements(
    updateElements(plot, [desk, networkSwitch], {
      labelOffset: toUnits(0.7, 0.05),
    }),
    [
      connectPorts([desk, 'data2'], [networkSwitch, 'uplink'], ETHERNET),
      ...nodes.map((node, index) =>
        connectPorts(
          [networkSwitch, SWITCH_PORT_IDS[index]],
          [node, 'uplink'],
          ETHERNET,
        ),
      ),
    ],
  );
  return {...cabledPlot, id: 'sample-plot-network', showId: SAMPLE_SHOW.id};
}
