import NativeRoomScan from '@trimheight/room-scan';
import {PixelRatio, Platform} from 'react-native';
import type {CoreServices} from '../../services/CoreServices';
import type {PlotServices} from '../../services/plot';
import {requestPng} from '../../services/plot/requestPng';

export function createPlotServices({wakeLock}: CoreServices): PlotServices {
  return {
    roomScanner: {
      isSupported: () => NativeRoomScan?.isSupported() ?? false,
      async captureRoom() {
        if (!NativeRoomScan) {
          throw new Error('Room capture requires iOS');
        }
        const releaseWakeLock = wakeLock.acquire();
        return NativeRoomScan.captureRoom().finally(releaseWakeLock);
      },
    },
    svgCapture: {
      capturePng(svg, {width, height}) {
        // iOS takes points and multiplies them by the screen scale. Android takes pixels.
        const divisor = Platform.OS === 'ios' ? PixelRatio.get() : 1;
        return requestPng(svg, {
          width: width / divisor,
          height: height / divisor,
        });
      },
    },
  };
}
