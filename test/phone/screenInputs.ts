import {strToU8} from 'fflate';
import {readFileSync} from 'node:fs';
import {SAMPLE_ROOM_SCAN} from '../../dev/samples/roomScan';
import {createCurve} from '../../domain/curves/records';
import {createFileItem} from '../../domain/files/records';
import {mergeBatches, type RecordBatch} from '../../domain/records/tables';
import type {FileStore} from '../../services/FileStore';
import type {ScreenProps} from '../../services/screens';
import {buildFixtureXml, buildMvr} from '../builders/mvr';
import {buildCompleteShow, SHOW_ID as showId} from '../builders/show';
import {createTestPhoto} from '../fakes/media/testPhoto';
import {
  buildMemo,
  buildPhoto,
  buildScout,
  PHOTO_PATH,
} from '../scouts/buildScout';

const FILE_CONTENTS = {
  'rig.mvr': buildMvr([buildFixtureXml()]),
  'lamp.ies': strToU8(
    'TILT=NONE\n1 -1 1 3 1 1 2 0 0 0 1 1 100\n0 10 20\n0\n1000 500 0',
  ),
  'room.json': strToU8(JSON.stringify(SAMPLE_ROOM_SCAN)),
  'manual.pdf': strToU8('%PDF-1.7'),
  'tour.stbundle': readFileSync(`${__dirname}/../inputs/version-1.stbundle`),
};

function getFile(name: keyof typeof FILE_CONTENTS) {
  return {name, path: `cache/${name}`};
}

const {
  scout,
  blocks,
  records: scoutRecords,
} = buildScout({
  Kitchen: [buildPhoto(), buildMemo('The panel is in the basement')],
});
const scoutTab = {scoutId: scout.id, tabId: scout.tabs[0].id};

/** Writes the files, and returns the records, that SCREEN_PROPS refers to. */
export async function buildScreenInputs(
  fileStore: FileStore,
): Promise<RecordBatch> {
  for (const [name, bytes] of Object.entries(FILE_CONTENTS)) {
    await fileStore.writeFile(`cache/${name}`, bytes);
  }
  await fileStore.writeFile(PHOTO_PATH, createTestPhoto());
  return mergeBatches(await buildCompleteShow(fileStore), scoutRecords, {
    curves: [createCurve({id: 'curve', name: 'Key light'})],
    fileItems: [
      createFileItem({
        id: 'photo',
        name: 'Dock',
        kind: 'image',
        filePath: PHOTO_PATH,
      }),
    ],
  });
}

/** The type requires an entry for every screen. */
export const SCREEN_PROPS: ScreenProps = {
  About: {},
  BundleImport: {file: getFile('tour.stbundle')},
  Cct: {},
  Console: {showId},
  Curve: {curveId: 'curve'},
  CurveForm: {},
  CurveReadings: {curveId: 'curve'},
  Curves: {},
  CustomFixture: {},
  DeviceForm: {},
  Dip: {},
  DmxViewer: {},
  EditFixture: {patchEntryId: 'spot'},
  FileImport: {file: getFile('manual.pdf')},
  Files: {},
  FileViewer: {fileItemId: 'photo'},
  FixtureCard: {patchEntryId: 'spot'},
  FixtureDetail: {fixtureTypeId: 'hazer'},
  Fixtures: {},
  GdtfAccount: {},
  IesImport: {file: getFile('lamp.ies')},
  Import: {file: getFile('rig.mvr')},
  Legal: {page: 'terms'},
  MeterProfileForm: {},
  NetworkDevice: {deviceId: 'node'},
  NetworkDevices: {},
  PatchFixtures: {showId},
  Paywall: {},
  PdfPreview: {file: getFile('manual.pdf')},
  Photometrics: {},
  PlotEditor: {plotId: 'plot'},
  Plots: {},
  ProfileComparison: {},
  ProtocolDetector: {},
  Readdress: {showId, patchEntryIds: ['spot']},
  RecentlyDeleted: {},
  RigCheck: {},
  RoomCapture: {},
  RoomScanImport: {file: getFile('room.json')},
  ScoutArrange: scoutTab,
  ScoutCamera: {...scoutTab, mode: 'photo'},
  ScoutEditor: {scoutId: scout.id},
  ScoutNotes: {memoId: blocks[1].id},
  Scouts: {},
  ScoutSun: {scoutId: scout.id},
  ScoutTabs: {scoutId: scout.id},
  ScoutViewer: {blockId: blocks[0].id},
  Settings: {},
  ShareFixture: {libraryFixtureId: 'unlisted'},
  ShareSearch: {initialQuery: ''},
  Show: {showId},
  Shows: {},
  Subscription: {},
  Sync: {},
  SyncConflicts: {},
  Timecode: {},
  Toolbox: {},
};
