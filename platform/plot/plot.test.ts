import {PixelRatio, Platform} from 'react-native';
import type {CoreServices} from '../../services/CoreServices';
import nativeRoomScan from '../../test/fakes/libraries/roomScan';
import {createPlotServices} from '.';

jest.mock('@trimheight/room-scan', () =>
  require('../../test/fakes/libraries/roomScan'),
);

const releaseWakeLock = jest.fn();
const wakeLock = {acquire: (): (() => void) => releaseWakeLock};
const {roomScanner, svgCapture} = createPlotServices({
  wakeLock,
} as CoreServices);
const PIXEL_SIZE = {width: 3600, height: 2400};

function createSvg(base64: string) {
  return {
    toDataURL: jest.fn((callback: (text: string) => void, _options?: object) =>
      callback(base64),
    ),
  };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', {width: 1200, height: 800}],
  ['android', PIXEL_SIZE],
] as const)(
  'requests a PNG in the unit that %s takes',
  async (system, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    const svg = createSvg('AQID');

    await svgCapture.capturePng(svg, PIXEL_SIZE);

    expect(svg.toDataURL.mock.calls[0][1]).toEqual(expectedSize);
  },
);

test('decodes base64 that is broken into lines', async () => {
  expect(
    await svgCapture.capturePng(createSvg('AQID\r\nBA=='), PIXEL_SIZE),
  ).toEqual(new Uint8Array([1, 2, 3, 4]));
});

test('rejects when the view renders nothing', async () => {
  await expect(
    svgCapture.capturePng(createSvg(''), PIXEL_SIZE),
  ).rejects.toThrow('No image');
});

test('returns the JSON of a captured room', async () => {
  nativeRoomScan.captureRoom.mockResolvedValueOnce('{"walls":[]}');

  expect(await roomScanner.captureRoom()).toBe('{"walls":[]}');
});

test('releases the wake lock after a failed capture', async () => {
  releaseWakeLock.mockClear();
  nativeRoomScan.captureRoom.mockRejectedValueOnce(new Error('Tracking lost'));

  await expect(roomScanner.captureRoom()).rejects.toThrow('Tracking lost');
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});
