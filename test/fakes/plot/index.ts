import {SAMPLE_ROOM_SCAN} from '../../../dev/samples/roomScan';
import type {Size} from '../../../domain/plot/geometry/bounds';
import type {PlotServices} from '../../../services/plot';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

export function createPlotFakes() {
  const roomScanner = {
    hasLidar: true,
    isSupported: (): boolean => roomScanner.hasLidar,
    captureRoom: async (): Promise<string | null> =>
      JSON.stringify(SAMPLE_ROOM_SCAN),
  };
  const capturedSizes: Size[] = [];
  const svgCapture = {
    capturedSizes,
    async capturePng(_svg: unknown, pixelSize: Size) {
      capturedSizes.push(pixelSize);
      return new Uint8Array(PNG_SIGNATURE);
    },
  };
  return {roomScanner, svgCapture} satisfies PlotServices;
}
