import {createLiveConsole} from '../../domain/console/LiveConsole';
import {
  DEFAULT_OUTPUT_SETTINGS,
  type OutputConfig,
} from '../../domain/console/output/OutputSettings';
import {setRawValue} from '../../domain/console/rawActions';
import {createNetworkFakes} from '../fakes/network';
import {createTestRig, SPOT_TYPE} from './testRig';

export const OUTPUT_CONFIG: OutputConfig = {
  ...DEFAULT_OUTPUT_SETTINGS,
  cid: new Uint8Array(16).fill(1),
  firstArtNetUniverse: 0,
};

/** Slot 1/1 is at 200, and the output is off. It needs fake timers. */
export function createConsole() {
  const clock = {
    getTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => Date.now(),
  };
  const network = createNetworkFakes();
  const rig = createTestRig({spot: [SPOT_TYPE, '1/11']});
  const live = createLiveConsole({...network, clock}, {rig, effects: []});
  live.engine.apply(setRawValue(1, 200));
  return {
    ...live,
    ...network,
    rig,
    getStatus: live.output.status.getValue,
    async startOutput(settings?: Partial<OutputConfig>) {
      live.output.start({...OUTPUT_CONFIG, ...settings});
      await jest.advanceTimersByTimeAsync(5000);
    },
  };
}

export async function startConsole(settings?: Partial<OutputConfig>) {
  const live = createConsole();
  await live.startOutput(settings);
  return live;
}
