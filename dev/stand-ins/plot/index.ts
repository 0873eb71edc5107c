import type {PlotServices} from '../../../services/plot';
import {requestPng} from '../../../services/plot/requestPng';
import {defineControl} from '../../preview/controls';
import {SAMPLE_ROOM_SCAN} from '../../samples/roomScan';

const lidarControl = defineControl({
  name: 'lidar',
  label: 'LiDAR',
  values: ['working', 'failing', 'none'],
});

export function createPlotStandIns(): PlotServices {
  return {
    roomScanner: {
      isSupported: () => lidarControl.getValue() !== 'none',
      async captureRoom() {
        if (lidarControl.getValue() === 'failing') {
          throw new Error('World tracking failed.');
        }
        return JSON.stringify(SAMPLE_ROOM_SCAN);
      },
    },
    svgCapture: {capturePng: requestPng},
  };
}
