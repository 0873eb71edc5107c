import chunk from 'lodash-es/chunk';
import type {Device, DeviceType} from '../network/records';
import {sortNaturally} from '../text/naturalOrder';
import {addElements} from './edits/addElements';
import {createSymbol} from './elements';
import {createPlot, type Plot} from './records';
import {DEFAULT_METERS_PER_UNIT} from './scale';

const COLUMN_SPACING_UNITS = 1.1 / DEFAULT_METERS_PER_UNIT;
const ROW_SPACING_UNITS = 1.1 / DEFAULT_METERS_PER_UNIT;
const MIN_COLUMN_COUNT = 3;

/** From top to bottom, in the direction that data flows. */
const SYMBOL_IDS: Record<DeviceType, string> = {
  console: 'console',
  switch: 'switch',
  node: 'node',
  other: 'device',
};

/** Lays out one linked symbol per device. A scan cannot see cabling, so it draws none. */
export function createNetworkPlot(
  devices: readonly Device[],
  name = 'Network layout',
): Plot {
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.ceil(Math.sqrt(devices.length)),
  );
  const sortedDevices = sortNaturally(devices, device => device.ip);
  const rows = Object.keys(SYMBOL_IDS).flatMap(type =>
    chunk(
      sortedDevices.filter(device => device.type === type),
      columnCount,
    ),
  );
  const symbols = rows.flatMap((row, rowIndex) =>
    row.map((device, columnIndex) =>
      createSymbol({
        symbolId: SYMBOL_IDS[device.type],
        deviceId: device.id,
        x: (columnIndex - (row.length - 1) / 2) * COLUMN_SPACING_UNITS,
        y: rowIndex * ROW_SPACING_UNITS,
      }),
    ),
  );
  return addElements(createPlot({name, kind: 'network'}), symbols);
}
