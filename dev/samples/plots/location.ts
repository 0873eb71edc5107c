import {createRoomPlot} from '../../../domain/plot/createRoomPlot';
import {addElements} from '../../../domain/plot/edits/addElements';
import {createRun, createSymbol} from '../../../domain/plot/elements';
import {createPlot} from '../../../domain/plot/records';
import {readRoomScan} from '../../../formats/room-scan/readRoomScan';
import {SAMPLE_ROOM_SCAN} from '../roomScan';
import {connectPorts, toUnits} from './builders';

type Placement = [
  symbolId: string,
  xMeters: number,
  yMeters: number,
  rotationDeg: number,
  text: string,
];

const OVERHEAD_PLACEMENTS: Placement[] = [
  ['hmi', 1.4, 2.3, 340, 'M18'],
  ['hmi', 5, 2.3, 340, 'M18'],
  ['frame8', 2, 0.9, 0, 'Half grid'],
  ['frame8', 5.6, 0.9, 0, 'Half grid'],
  ['actor', 2.8, -2.2, 270, 'A'],
  ['actor', 5.2, -2.2, 90, 'B'],
  ['camera', 4, -4.6, 180, 'A cam'],
  ['softPanel', 6.8, -3.3, 120, 'Fill 5600 K'],
  ['floppy', 1.9, -3.6, 225, 'Negative'],
  ['bulb', 0.6, -1.4, 0, 'Floor lamp'],
  ['north', 7.6, 2, 20, ''],
];

export function createOverheadPlot() {
  const room = readRoomScan(JSON.stringify(SAMPLE_ROOM_SCAN));
  return addElements(
    createRoomPlot(room, {
      id: 'sample-plot-overhead',
      name: 'Loft, scene 12',
      labelFields: ['fixtureNumber', 'purpose'],
    }),
    [
      ...OVERHEAD_PLACEMENTS.map(([symbolId, x, y, rotationDeg, text]) =>
        createSymbol({...toUnits(x, y), symbolId, rotationDeg, text}),
      ),
      createRun({
        profileId: 'dollyTrack',
        points: [toUnits(2.8, -4.6), toUnits(5.2, -4.6)],
      }),
      createRun({
        profileId: 'move',
        runShape: 'curved',
        points: [toUnits(7.3, -1), toUnits(6.3, -1.3), toUnits(5.5, -1.95)],
      }),
      createRun({
        profileId: 'dimension',
        points: [toUnits(0, -6.8), toUnits(8, -6.8)],
      }),
    ],
  );
}

/** The lunchbox is loaded above 80% of its breaker. */
export function createPowerPlot() {
  const generator = createSymbol({
    ...toUnits(0, 8),
    symbolId: 'generator',
    text: 'Generator',
    supply: {volts: 400, breakerAmps: 63, isThreePhase: true},
    labelOffset: toUnits(2.3, 0.1),
  });
  const distro = createSymbol({
    ...toUnits(0, 5),
    symbolId: 'distribution',
    text: 'Distro A',
    supply: {volts: 400, breakerAmps: 32, isThreePhase: true},
    labelOffset: toUnits(1.6, 0.4),
  });
  const lunchbox = createSymbol({
    ...toUnits(2, 2.5),
    symbolId: 'lunchbox',
    text: 'Interior',
    supply: {volts: 230, breakerAmps: 16},
    labelOffset: toUnits(1.5, 0.6),
  });
  const createLoad = (
    symbolId: string,
    xMeters: number,
    text: string,
    powerWatts: number,
  ) => createSymbol({...toUnits(xMeters, 0), symbolId, text, powerWatts});
  const exteriorLoads = [
    createLoad('hmi', -3.5, 'M18 left', 2000),
    createLoad('hmi', -1.5, 'M18 right', 2000),
  ];
  const interiorLoads = [
    createLoad('softPanel', 0.5, 'Fill', 420),
    createLoad('hardLight', 2, 'Kicker', 1200),
    createLoad('hazer', 3.5, 'Haze', 1500),
  ];
  const powerCable = {cableType: 'power', route: 'straight'} as const;
  return addElements(
    createPlot({id: 'sample-plot-power', name: 'Loft power', kind: 'power'}),
    [
      ...exteriorLoads,
      ...interiorLoads,
      generator,
      distro,
      lunchbox,
      connectPorts([generator, 'outlet2'], [distro, 'power'], {
        cableType: 'feeder',
        route: 'straight',
      }),
      connectPorts([distro, 'outlet6'], [lunchbox, 'power'], powerCable),
      ...exteriorLoads.map((load, index) =>
        connectPorts(
          [distro, `outlet${index + 1}`],
          [load, 'power'],
          powerCable,
        ),
      ),
      ...interiorLoads.map((load, index) =>
        connectPorts(
          [lunchbox, `outlet${2 * index + 1}`],
          [load, 'power'],
          powerCable,
        ),
      ),
    ],
  );
}
