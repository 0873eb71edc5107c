import {strFromU8, strToU8} from 'fflate';
import {SAMPLE_ROOM_SCAN} from '../../dev/samples/roomScan';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {createCurve} from '../../domain/curves/records';
import {createFolderTree} from '../../domain/files/FolderTree';
import {createFileItem} from '../../domain/files/records';
import {createShowContents} from '../../domain/imports/ShowContents';
import {createPatch} from '../../domain/patch/Patch';
import {createScene} from '../../domain/plot/Scene';
import {createPatchSheet} from '../../domain/report/patch/fixtureReports';
import {createTask} from '../../domain/tasks/Task';
import {openArchive} from '../../formats/archive/openArchive';
import {extractBundle, readBundle} from '../../formats/bundle/readBundle';
import {writeBundle} from '../../formats/bundle/writeBundle';
import {writeReportCsv} from '../../formats/csv/writeCsv';
import {
  writeCorrectionCsv,
  writeQlcModifier,
} from '../../formats/curves/writeCurve';
import {readShareList} from '../../formats/gdtf-share/readShareList';
import {analyzeIes} from '../../formats/ies/analyzeIes';
import {readIes} from '../../formats/ies/readIes';
import {readMvr} from '../../formats/mvr/readMvr';
import {writeMvr} from '../../formats/mvr/writeMvr';
import {recognizeColumns} from '../../formats/patch-list/columns';
import {readListRows} from '../../formats/patch-list/readListRows';
import {parseTable} from '../../formats/patch-list/readTable';
import {writeReportPdf} from '../../formats/pdf/writeReportPdf';
import {writePlotPdf} from '../../formats/plot-pdf/writePlotPdf';
import {readRoomScan} from '../../formats/room-scan/readRoomScan';
import {readShowfile} from '../../formats/showfile/readShowfile';
import {writeShowfile} from '../../formats/showfile/writeShowfile';
import {readSvgPath} from '../../formats/svg/readSvgPath';
import {writeReportXlsx} from '../../formats/xlsx/writeReportXlsx';
import {createAppStore} from '../../store/createAppStore';
import {selectPlotContext} from '../../store/plots/selectors';
import {saveRecords} from '../../store/records/thunks';
import {exportScoutPdf} from '../../store/scouts/exportScoutPdf';
import {readZipText} from '../builders/archives';
import {buildCompleteShow} from '../builders/show';
import {createStoreServices} from '../fakes/createStoreServices';
import {createTestPhoto} from '../fakes/media/testPhoto';
import {
  buildPhoto,
  buildScout,
  buildText,
  PHOTO_PATH,
} from '../scouts/buildScout';

const task = createTask();

async function openShow() {
  const fileStore = createMemoryFileStore();
  const {store, persistence} = createAppStore({
    ...createStoreServices(),
    fileStore,
  });
  await persistence.loaded;
  const batch = await buildCompleteShow(fileStore);
  store.dispatch(saveRecords(batch));
  const {shows, ...records} = batch;
  const contents = createShowContents({show: shows[0], ...records});
  const patch = createPatch(
    batch.patchEntries,
    store.getState().records.tables.fixtureTypes,
  );
  return {
    fileStore,
    store,
    contents,
    report: await createPatchSheet(
      {show: shows[0], patch, weightUnit: 'kg'},
      task,
    ),
  };
}

function readPdfEnds(bytes: Uint8Array): string {
  return strFromU8(bytes.subarray(0, 8)) + strFromU8(bytes.subarray(-6));
}

/** Each returns JSON that holds no id or time, so that two engines give equal results. */
export const formatOperations = {
  async 'MVR and GDTF'() {
    const {fileStore, contents} = await openShow();
    await writeMvr(fileStore, 'tmp/a', {contents, appVersion: '1'}, task);
    const imported = await readMvr(
      await openArchive(fileStore, 'tmp/a', task),
      'Show',
      task,
    );
    return imported.contents.fixtureTypes.map(({modes}) => modes);
  },

  async showfile() {
    const {fileStore, contents} = await openShow();
    await writeShowfile(fileStore, 'tmp/a', contents, task);
    const imported = await readShowfile(
      await openArchive(fileStore, 'tmp/a', task),
      task,
    );
    return imported.contents.show.venue;
  },

  async 'CSV and patch list'() {
    const table = await parseTable(
      await writeReportCsv((await openShow()).report, task),
      task,
    );
    return readListRows(table, recognizeColumns(table), task);
  },

  async XLSX() {
    const {fileStore, report} = await openShow();
    await writeReportXlsx(fileStore, 'tmp/a', report, task);
    return readZipText(
      await fileStore.readFile('tmp/a'),
      'xl/worksheets/sheet1.xml',
    );
  },

  async 'report PDF'() {
    const {bytes} = await writeReportPdf((await openShow()).report, {
      paperName: 'A4',
      timeMs: 0,
      task,
    });
    return readPdfEnds(bytes);
  },

  async 'plot PDF'() {
    const {fileStore, store, contents} = await openShow();
    await fileStore.writeFile(
      contents.plots[0].backgroundFilePath!,
      createTestPhoto(),
    );
    const scene = createScene(
      contents.plots[0],
      selectPlotContext(store.getState()),
    );
    const {bytes} = await writePlotPdf(
      scene,
      {paperName: 'A3'},
      {
        fileStore,
        task,
      },
    );
    return readPdfEnds(bytes);
  },

  async 'scout PDF'() {
    const {fileStore, store} = await openShow();
    await fileStore.writeFile(PHOTO_PATH, createTestPhoto());
    const {scout, records} = buildScout({
      Kitchen: [buildText('Łódź'), buildPhoto()],
    });
    store.dispatch(saveRecords(records));
    await store.dispatch(
      exportScoutPdf(
        {scout, tabIds: [scout.tabs[0].id], includesSun: false},
        'tmp/a',
        task,
      ),
    );
    return readPdfEnds(await fileStore.readFile('tmp/a'));
  },

  async bundle() {
    const fileStore = createMemoryFileStore();
    await fileStore.writeText('files/a.txt', 'Łódź');
    const tree = createFolderTree({}, [
      createFileItem({name: 'Notes', kind: 'other', filePath: 'files/a.txt'}),
    ]);
    await writeBundle(
      fileStore,
      'tmp/a',
      {name: 'Tour', contents: tree.get(null)!, tree},
      task,
    );
    await extractBundle(await readBundle(fileStore, 'tmp/a', task), task);
    return Promise.all(
      (await fileStore.listFiles('files')).map(({path}) =>
        fileStore.readText(path),
      ),
    );
  },

  async SVG() {
    const fileStore = createMemoryFileStore();
    await fileStore.writeText(
      'tmp/a',
      '<svg><rect width="4" height="2"/></svg>',
    );
    return readSvgPath(fileStore, 'tmp/a', task);
  },

  curve() {
    const curve = createCurve({
      name: 'Key',
      points: [
        {dmx: 0, reading: 0},
        {dmx: 128, reading: 25},
        {dmx: 255, reading: 100},
      ],
    });
    return [writeCorrectionCsv(curve), writeQlcModifier(curve)];
  },

  IES: () =>
    analyzeIes(
      readIes(
        strToU8(
          'TILT=NONE\n1 -1 1 3 1 1 2 0 0 0 1 1 100\n0 10 20\n0\n1000 500 0',
        ),
      ),
    ),

  'room scan': () => readRoomScan(JSON.stringify(SAMPLE_ROOM_SCAN)),

  'GDTF Share list': () =>
    readShareList('{"list":[{"rid":1,"fixture":"Théâtre"}]}', task),
};
