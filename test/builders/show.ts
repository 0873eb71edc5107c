import {buildFixtureType} from '../../domain/fixtures/buildFixtureType';
import {createDevice} from '../../domain/network/records';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import {createRun, createSymbol} from '../../domain/plot/elements';
import {createLayer, createPlot} from '../../domain/plot/records';
import type {RecordBatch} from '../../domain/records/tables';
import {createTask} from '../../domain/tasks/Task';
import {readGdtf} from '../../formats/gdtf/readGdtf';
import type {FileStore} from '../../services/FileStore';
import {buildProfileGdtf} from './mvr';

export const SHOW_ID = 'show';
export const BACKGROUND_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const createFields = (id: string) => ({
  id,
  name: id,
  updatedAt: 0,
  deletedAt: null,
});
const createShowFields = (id: string) => ({
  ...createFields(id),
  showId: SHOW_ID,
  sortIndex: 0,
});

function buildConsoleRecords() {
  const look = {levels: {spot: {Dimmer: 1}}, effectIds: ['chase']};
  return {
    palettes: [
      {
        ...createShowFields('center'),
        kind: 'position',
        levels: {spot: {Pan: 0.5}},
      },
    ],
    presets: [{...createShowFields('preshow'), ...look}],
    cues: [{...createShowFields('opening'), ...look, fadeSeconds: 3}],
    effects: [
      {
        ...createShowFields('chase'),
        waveform: 'sine',
        target: 'intensity',
        cyclesPerMinute: 60,
        size: 1,
        spread: 0.5,
        patchEntryIds: ['spot', 'haze'],
      },
    ],
  } satisfies RecordBatch;
}

function buildPlot() {
  const layer = createLayer('Fixtures');
  const position = {x: 0, y: 0, layerId: layer.id};
  return createPlot({
    id: 'plot',
    name: 'Main stage',
    showId: SHOW_ID,
    layers: [layer],
    backgroundFilePath: 'files/background.jpg',
    background: {
      x: 0,
      y: 0,
      width: 400,
      height: 300,
      opacity: 1,
      isLocked: true,
    },
    elements: [
      createSymbol({
        ...position,
        symbolId: 'star',
        patchEntryId: 'spot',
        attachedRunId: 'pipe',
        runOffsetUnits: 0,
      }),
      createRun({
        id: 'pipe',
        layerId: layer.id,
        points: [
          {x: 0, y: 0},
          {x: 100, y: 0},
        ],
      }),
      createSymbol({...position, symbolId: 'device', deviceId: 'node'}),
    ],
  });
}

/** Returns a show with one record of every kind, all linked, and writes its files. */
export async function buildCompleteShow(fileStore: FileStore) {
  await fileStore.writeFile('files/profile.gdtf', buildProfileGdtf());
  await fileStore.writeFile('files/background.jpg', BACKGROUND_BYTES);
  const profile = await readGdtf(fileStore, 'files/profile.gdtf', createTask());
  const hazer = buildFixtureType({
    id: 'hazer',
    name: 'Hazer',
    modes: [{name: 'Basic', channels: ['Haze1', 'Fan1']}],
  });
  return {
    shows: [
      createShow({id: SHOW_ID, name: 'Hamlet', venue: 'Teatr Wielki, Łódź'}),
    ],
    fixtureTypes: [{...profile, weightKg: 31}, hazer],
    patchEntries: [
      createPatchEntry({
        id: 'spot',
        showId: SHOW_ID,
        fixtureTypeId: profile.id,
        modeName: 'Spot',
        label: 'Ghost',
        addresses: [{dmxBreak: 1, universe: 2, address: 17}],
        placement: {
          xMeters: 1,
          yMeters: 2,
          zMeters: 6,
          rotationDeg: 90,
          layerName: 'Rig',
        },
      }),
      createPatchEntry({
        id: 'haze',
        showId: SHOW_ID,
        fixtureTypeId: hazer.id,
        modeName: 'Basic',
        sortIndex: 1,
      }),
    ],
    ...buildConsoleRecords(),
    plots: [buildPlot()],
    customSymbols: [
      {
        ...createFields('star'),
        svg: 'M0 0L500 500Z',
        widthMeters: 1,
        lengthMeters: 1,
      },
    ],
    devices: [createDevice({id: 'node', name: 'Node 1', ip: '192.0.2.1'})],
  } satisfies RecordBatch;
}
