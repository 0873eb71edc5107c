import {millisecondsInDay} from 'date-fns/constants';
import {createFileItem, createFolder} from '../../domain/files/records';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import {createSymbol} from '../../domain/plot/elements';
import {createPlot} from '../../domain/plot/records';
import {listTableRecords, type RecordBatch} from '../../domain/records/tables';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import {openTestStore} from '../../test/openTestStore';
import {saveRecords} from '../records/thunks';
import {syncIndexChanged} from '../sync/indexSlice';
import {syncStateChanged} from '../sync/slice';
import {
  purgeDeletions,
  restoreDeletion,
  selectDeletions,
} from './recentlyDeleted';
import {startFileCleanup} from './startFileCleanup';

const FILE_PATH = 'files/manual.pdf';
const getTimeDaysAgo = (dayCount: number) =>
  Date.now() - dayCount * millisecondsInDay;
const manual = createFileItem({
  name: 'Manual',
  kind: 'pdf',
  filePath: FILE_PATH,
});
const expiredShow = createShow({name: 'Tour', deletedAt: getTimeDaysAgo(30)});
const expiredType = {...GENERIC_FIXTURES.dimmer, deletedAt: getTimeDaysAgo(31)};

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await services.fileStore.writeText(FILE_PATH, 'content');
});

async function launchCleanup() {
  const context = await openTestStore(services);
  await startFileCleanup(context);
  await context.persistence.flush();
  const {store} = context;
  return {
    ...context,
    listIds: () =>
      listTableRecords(store.getState().records.tables).map(
        ({record}) => record.id,
      ),
  };
}

async function storeRecords(batch: RecordBatch) {
  const {store, persistence} = await openTestStore(services);
  store.dispatch(saveRecords(batch));
  await persistence.flush();
  return {store, persistence};
}

describe('Recently Deleted', () => {
  test('keeps a show for 29 days', async () => {
    await storeRecords({
      shows: [{...expiredShow, deletedAt: getTimeDaysAgo(29.9)}],
    });

    expect((await launchCleanup()).listIds()).toEqual([expiredShow.id]);
  });

  test('purges a show with its patch after 30 days', async () => {
    await storeRecords({
      shows: [expiredShow],
      patchEntries: [createPatchEntry({showId: expiredShow.id})],
    });

    expect((await launchCleanup()).listIds()).toEqual([]);
  });

  test('purges nested folders with their files', async () => {
    const outer = createFolder({name: 'Outer', deletedAt: getTimeDaysAgo(40)});
    const inner = createFolder({name: 'Inner', parentId: outer.id});
    await storeRecords({
      folders: [outer, inner],
      fileItems: [{...manual, folderId: inner.id}],
    });

    expect((await launchCleanup()).listIds()).toEqual([]);
  });

  test('keeps a folder that forms a cycle with a purged one', async () => {
    await storeRecords({
      folders: [
        createFolder({id: 'kept', name: 'Kept', parentId: 'purged'}),
        createFolder({
          id: 'purged',
          name: 'Purged',
          parentId: 'kept',
          deletedAt: 1,
        }),
      ],
      fileItems: [{...manual, folderId: 'kept'}],
    });

    expect((await launchCleanup()).listIds()).toEqual([manual.id, 'kept']);
  });

  test.each([
    ['keeps', null, true],
    ['keeps', getTimeDaysAgo(1), true],
    ['purges', getTimeDaysAgo(30), false],
  ])(
    '%s an expired fixture type according to the show that uses it (%#)',
    async (_verb, deletedAt, isKept) => {
      await storeRecords({
        shows: [{...expiredShow, deletedAt}],
        fixtureTypes: [expiredType],
        patchEntries: [
          createPatchEntry({
            showId: expiredShow.id,
            fixtureTypeId: expiredType.id,
          }),
        ],
      });

      expect((await launchCleanup()).listIds().includes(expiredType.id)).toBe(
        isKept,
      );
    },
  );

  test('keeps an expired custom symbol that a plot uses', async () => {
    const symbol = createSymbol({symbolId: 'star', x: 0, y: 0});
    await storeRecords({
      plots: [createPlot({name: 'Stage', elements: [symbol]})],
      customSymbols: [
        {
          id: 'star',
          name: 'Star',
          svg: '',
          widthMeters: 1,
          lengthMeters: 1,
          updatedAt: 0,
          deletedAt: 1,
        },
      ],
    });

    expect((await launchCleanup()).listIds()).toContain('star');
  });

  test('with sync on, purges only after a sync', async () => {
    const earlier = await storeRecords({shows: [expiredShow]});
    earlier.store.dispatch(syncStateChanged({isEnabled: true}));
    await earlier.persistence.flush();
    const {store, listIds} = await launchCleanup();
    expect(listIds()).toEqual([expiredShow.id]);

    store.dispatch(syncStateChanged({lastSyncedAt: Date.now()}));

    expect(listIds()).toEqual([]);
  });

  test('restores the deleted show around a restored fixture', async () => {
    const {store} = await storeRecords({
      shows: [{...expiredShow, deletedAt: 1}],
      patchEntries: [createPatchEntry({showId: expiredShow.id, deletedAt: 2})],
    });

    store.dispatch(restoreDeletion(selectDeletions(store.getState())[0]));

    expect(selectDeletions(store.getState())).toEqual([]);
  });
});

describe('file cleanup', () => {
  async function hasFileAfterLaunches(launchCount: number) {
    for (let launch = 0; launch < launchCount; launch++) {
      await launchCleanup();
    }
    return services.fileStore.hasFile(FILE_PATH);
  }

  async function hasFileAfterErasing(prepare = () => {}) {
    const {store} = await launchCleanup();
    prepare();
    store.dispatch(purgeDeletions(selectDeletions(store.getState())));
    await jest.advanceTimersByTimeAsync(100);
    return services.fileStore.hasFile(FILE_PATH);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('keeps a file whose record may not have been written yet', async () => {
    expect(await hasFileAfterLaunches(1)).toBe(true);
  });

  test('deletes a file that two launches find unreferenced', async () => {
    expect(await hasFileAfterLaunches(2)).toBe(false);
  });

  test('keeps a file whose record was written between two launches', async () => {
    await launchCleanup();
    await storeRecords({fileItems: [{...manual, deletedAt: Date.now()}]});

    expect(await hasFileAfterLaunches(2)).toBe(true);
  });

  test('keeps the file of a losing version', async () => {
    const {store, persistence} = await storeRecords({});
    store.dispatch(
      syncIndexChanged({
        conflicts: [
          {
            id: 'conflict',
            deviceId: 'tablet',
            tableName: 'fileItems',
            record: manual,
          },
        ],
      }),
    );
    await persistence.flush();

    expect(await hasFileAfterLaunches(2)).toBe(true);
  });

  test('keeps every file while a row is quarantined', async () => {
    services.stateStorage.rows.set('quarantine/record/fileItems/a', '1:{');

    expect(await hasFileAfterLaunches(2)).toBe(true);
  });

  test('frees the file of an erased record at once', async () => {
    await storeRecords({fileItems: [{...manual, deletedAt: Date.now()}]});

    expect(await hasFileAfterErasing()).toBe(false);
  });

  test('keeps an erased record’s file that another record shares', async () => {
    await storeRecords({
      fileItems: [manual, {...manual, id: 'copy', deletedAt: Date.now()}],
    });

    expect(await hasFileAfterErasing()).toBe(true);
  });

  test('keeps the file when the erasure cannot be stored', async () => {
    await storeRecords({fileItems: [{...manual, deletedAt: Date.now()}]});

    const hasFile = await hasFileAfterErasing(() => {
      services.stateStorage.setMany = () =>
        Promise.reject(new Error('Disk full'));
    });

    expect(hasFile).toBe(true);
  });
});
