import type {NewBlock} from '../../domain/scout/scouts';
import {writePhoto} from '../../test/fakes/media/images';
import {openTestStore} from '../../test/openTestStore';
import {buildMemo, buildScout, buildText} from '../../test/scouts/buildScout';
import {saveRecords} from '../records/thunks';
import {addBlock, moveBlock, setBlockBody} from './blockThunks';
import {addMedia, transcribeMemo} from './mediaThunks';
import {searchScouts, selectTabBlocks, selectTabContents} from './selectors';
import {deleteTab, updateTabs} from './tabThunks';

async function openScout(blocksByTab: Record<string, NewBlock[]>) {
  const {store, services} = await openTestStore();
  const built = buildScout(blocksByTab);
  store.dispatch(saveRecords(built.records));
  const listBodies = () =>
    selectTabContents(store.getState(), built.scout.id).map(({blocks}) =>
      blocks.map(({body}) => body),
    );
  return {...built, store, services, listBodies};
}

const buildTexts = (...bodies: string[]) => bodies.map(body => buildText(body));

test('rewrites only the moved block on a reorder', async () => {
  const {store, tabs, blocks, listBodies} = await openScout({
    Kitchen: buildTexts('a', 'b', 'c'),
  });
  const before = selectTabBlocks(store.getState(), tabs[0]);

  store.dispatch(moveBlock(blocks[2].id, {...tabs[0], index: 1}));

  expect(listBodies()).toEqual([['a', 'c', 'b']]);
  expect(
    selectTabBlocks(store.getState(), tabs[0]).filter(
      block => !before.includes(block),
    ),
  ).toHaveLength(1);
});

test('keeps the tab contents by reference when another scout changes', async () => {
  const {store, scout} = await openScout({Kitchen: buildTexts('a')});
  const expectedContents = selectTabContents(store.getState(), scout.id);

  store.dispatch(saveRecords(buildScout({Hall: buildTexts('b')}).records));

  expect(selectTabContents(store.getState(), scout.id)).toBe(expectedContents);
});

test('keeps the order when no sort key remains between two blocks', async () => {
  const {store, tabs, blocks, listBodies} = await openScout({
    Kitchen: buildTexts('first', 'second', 'last'),
  });
  const bodies = Array.from({length: 80}, (_, index) => String(index));

  bodies.forEach(body =>
    store.dispatch(addBlock(tabs[0], buildText(body), blocks[1].id)),
  );

  expect(listBodies()).toEqual([
    ['first', 'second', ...bodies.reverse(), 'last'],
  ]);
});

test('keeps a later edit when a move to another tab is undone', async () => {
  const {store, tabs, blocks, listBodies} = await openScout({
    Kitchen: buildTexts('a', 'b'),
    Power: buildTexts('c'),
  });
  const undoMove = store.dispatch(moveBlock(blocks[0].id, tabs[1]));
  store.dispatch(setBlockBody(blocks[0].id, 'edited'));

  undoMove();

  expect(listBodies()).toEqual([['edited', 'b'], ['c']]);
});

test('deletes the blocks of a deleted tab', async () => {
  const {store, scout, listBodies} = await openScout({
    Kitchen: buildTexts('a'),
    Power: buildTexts('b'),
  });

  store.dispatch(deleteTab(scout.id, 0));

  expect(listBodies()).toEqual([['b']]);
});

test('restores a deleted tab at its index, with its blocks', async () => {
  const {store, scout, listBodies} = await openScout({
    Kitchen: buildTexts('a'),
    Power: buildTexts('b'),
  });
  const undoDeletion = store.dispatch(deleteTab(scout.id, 0));

  undoDeletion();

  expect(listBodies()).toEqual([['a'], ['b']]);
});

test('shows a block in the first tab when sync has removed its own', async () => {
  const {store, scout, listBodies} = await openScout({
    Kitchen: [],
    Power: buildTexts('b'),
  });

  store.dispatch(updateTabs(scout.id, tabs => tabs.slice(0, 1)));

  expect(listBodies()).toEqual([['b']]);
});

test.each([
  ['LOFT', [undefined]],
  ['basement', ['panel in the basement']],
  ['mill café basement', ['Cafe next door']],
  ['attic', []],
])(
  'searches titles, notes and transcripts for "%s"',
  async (query, expectedBodies) => {
    const {store} = await openScout({
      Kitchen: [
        buildText('Cafe next door'),
        buildMemo('panel in the basement'),
      ],
    });

    expect(
      searchScouts(store.getState(), query).map(({block}) => block?.body),
    ).toEqual(expectedBodies);
  },
);

test('adds no block when its file cannot be stored', async () => {
  const {store, services, tabs, listBodies} = await openScout({
    Kitchen: buildTexts('a'),
  });
  const photo = await writePhoto(services.fileStore);
  jest
    .spyOn(services.fileStore, 'moveFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(store.dispatch(addMedia(tabs[0], photo))).rejects.toThrow(
    'ENOSPC',
  );

  expect(listBodies()).toEqual([['a']]);
});

test('keeps a video whose still cannot be extracted', async () => {
  const {store, services, tabs} = await openScout({Kitchen: []});
  await services.fileStore.writeText('tmp/clip.mp4', 'video');
  jest
    .spyOn(services.imageProcessor, 'extractVideoFrame')
    .mockRejectedValue(new Error('Unsupported codec'));

  const block = await store.dispatch(
    addMedia(tabs[0], {kind: 'video', path: 'tmp/clip.mp4', durationMs: 1000}),
  );

  expect(block).toMatchObject({
    kind: 'video',
    filePath: expect.stringMatching(/^files/),
    thumbnailFilePath: null,
  });
});

test('puts a transcript after text that was typed during recognition', async () => {
  const {store, blocks, listBodies} = await openScout({Kitchen: [buildMemo()]});
  const transcription = store.dispatch(transcribeMemo(blocks[0].id));

  store.dispatch(setBlockBody(blocks[0].id, 'typed'));
  await transcription;

  expect(listBodies()).toEqual([['typed\nthe panel is in the basement']]);
});

test('keeps the old transcript when a retry fails', async () => {
  const {store, services, blocks, listBodies} = await openScout({
    Kitchen: [buildMemo('old')],
  });
  services.permissions.deniedNames.add('speechRecognition');

  expect(await store.dispatch(transcribeMemo(blocks[0].id))).toBe(
    'permissionDenied',
  );
  expect(listBodies()).toEqual([['old']]);
});
