import {createFileItem, createFolder} from '../../domain/files/records';
import {openTestStore} from '../../test/openTestStore';
import {selectRecord} from '../records/selectors';
import {saveRecords, updateRecord} from '../records/thunks';
import {saveToFiles} from './saveToFiles';
import {moveEntries} from './thunks';

test('keeps a rename that arrived while the folder picker was open', async () => {
  const {store} = await openTestStore();
  const folder = createFolder({name: 'Venues'});
  const item = createFileItem({name: 'Plan', kind: 'link'});
  store.dispatch(saveRecords({folders: [folder], fileItems: [item]}));
  store.dispatch(updateRecord('fileItems', item.id, {name: 'Arena plan'}));

  store.dispatch(moveEntries({folders: [], fileItems: [item]}, folder.id));

  expect(selectRecord(store.getState(), 'fileItems', item.id)).toMatchObject({
    name: 'Arena plan',
    folderId: folder.id,
  });
});

test('leaves no stored file when one of several cannot be saved', async () => {
  const {store, services} = await openTestStore();
  await services.fileStore.writeText('tmp/present.pdf', '%PDF-1.7');
  const files = ['present.pdf', 'missing.pdf'].map(name => ({
    name,
    path: `tmp/${name}`,
  }));

  await expect(store.dispatch(saveToFiles(files))).rejects.toThrow('missing');

  expect(await services.fileStore.listFiles('files')).toEqual([]);
});
