import NetInfo from '@react-native-community/netinfo';
import NativeShowNetwork from '@trimheight/show-network';
import {createShowNetwork} from '../../domain/network/createShowNetwork';
import type {Lifecycle} from '../../services/device';
import type {ShowNetwork} from '../../services/network/ShowNetwork';

export function createPhoneShowNetwork(lifecycle: Lifecycle): ShowNetwork {
  const showNetwork = createShowNetwork();

  async function refreshInterfaces() {
    const interfaces = await NativeShowNetwork.listInterfaces();
    showNetwork.setInterfaces(
      interfaces.map(({isWifi, ...fields}) => ({
        ...fields,
        kind: isWifi ? 'wifi' : 'ethernet',
      })),
    );
  }

  // By default netinfo polls a public URL. configure discards listeners, so it comes first.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // netinfo follows only the default network, so it is just one more trigger.
  NetInfo.addEventListener(refreshInterfaces);
  NativeShowNetwork.onInterfacesChanged(refreshInterfaces);
  lifecycle.isForeground.subscribe(refreshInterfaces);
  refreshInterfaces();
  return showNetwork;
}
