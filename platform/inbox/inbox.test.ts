import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {createInboxServices} from '.';

async function setUp(texts: Record<string, string>) {
  const fileStore = createMemoryFileStore();
  for (const [name, text] of Object.entries(texts)) {
    await fileStore.writeText(`incoming/${name}`, text);
  }
  return {fileStore, ...createInboxServices({fileStore})};
}

test('moves a received file to a path that does not come from its name', async () => {
  const {inbox, fileStore} = await setUp({
    'a.data': 'content',
    'a.name': '../Rig.MVR',
  });

  const file = await inbox.takeFile();

  expect(file).toEqual({
    name: '../Rig.MVR',
    path: expect.stringMatching(/^tmp\/[\w-]+\.mvr$/),
  });
  expect(await fileStore.readText(file!.path!)).toBe('content');
});

test('hands out each file once', async () => {
  const {inbox} = await setUp({'a.data': 'content', 'a.name': 'Rig.mvr'});

  await inbox.takeFile();

  expect(await inbox.takeFile()).toBeNull();
});

test('ignores a copy that is still in progress', async () => {
  const {inbox} = await setUp({'a.data': 'cont'});

  expect(await inbox.takeFile()).toBeNull();
});

test('reports a failed copy by name', async () => {
  const {inbox} = await setUp({'a.name': 'Rig.mvr'});

  expect(await inbox.takeFile()).toEqual({name: 'Rig.mvr', path: null});
});
