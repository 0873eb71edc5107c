import {act} from '@testing-library/react-native';
import {strFromU8} from 'fflate';
import type {UdpPacket} from '../../dev/stand-ins/network/MemoryTransport';
import type {Scenario} from '../../dev/stand-ins/network/rig/scenarios';
import {startSimulatedRig} from '../../dev/stand-ins/network/rig/startSimulatedRig';
import {createSacnPacket} from '../fakes/network/packets';
import {getVisibleScreen, launchApp, press} from '../launchApp';

type Tool = 'DmxViewer' | 'NetworkDevices' | 'ProtocolDetector' | 'RigCheck';

export const SCAN_DURATION_MS = 11_000;
const RIG_FRAMES_PER_SECOND = 2;

export const advanceTime = (durationMs: number) =>
  act(async () => jest.advanceTimersByTime(durationMs));
export const getCell = (slot: number) =>
  getVisibleScreen().getByLabelText(new RegExp(`^Channel ${slot},`));
export const expectText = (text: string | RegExp) =>
  expect(getVisibleScreen().getByText(text)).toBeOnTheScreen();

/** Makes lists render about three rows in the enclosing block's tests. A full grid is slow to render. */
export function limitRenderedRows(): void {
  const layout = jest.requireMock(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  );
  let measureItem: jest.SpyInstance;
  beforeAll(() => {
    measureItem = jest
      .spyOn(layout, 'measureItemLayout')
      .mockReturnValue({x: 0, y: 0, width: 390, height: 420});
  });
  afterAll(() => measureItem.mockRestore());
}

/** The result ends at the highest slot in levelsBySlot. */
function createSlots(levelsBySlot: Record<number, number>) {
  const length = Math.max(...Object.keys(levelsBySlot).map(Number));
  return Array.from({length}, (_, index) => levelsBySlot[index + 1] ?? 0);
}

/** Needs fake timers. */
export async function openTool(
  tool: Tool,
  options: Parameters<typeof launchApp>[0] = {},
) {
  const app = await launchApp(options);
  const {transport, sharing} = app.services;
  await app.openScreen(tool);
  let sequence = 0;

  async function replayPackets(...packets: UdpPacket[]) {
    transport.replay(packets.map((packet, timeMs) => ({...packet, timeMs})));
    await advanceTime(100);
  }

  return {
    ...app,
    transport,
    replayPackets,
    /** Sends one packet on sACN universe 1 for each argument. */
    sendLevels: (...frames: Record<number, number>[]) =>
      replayPackets(
        ...frames.map(frame =>
          createSacnPacket({sequence: sequence++, slots: createSlots(frame)}),
        ),
      ),
    async scanRig(scenario: Scenario) {
      const stopRig = startSimulatedRig(
        transport,
        () => scenario,
        RIG_FRAMES_PER_SECOND,
      );
      await press('Scan');
      await advanceTime(SCAN_DURATION_MS);
      stopRig();
    },
    async shareCsv() {
      await press(/^CSV/);
      await press('Share');
      await advanceTime(100);
      return strFromU8(sharing.sharedFiles[0].bytes);
    },
  };
}
