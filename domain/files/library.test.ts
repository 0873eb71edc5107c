import {strToU8} from 'fflate';
import keyBy from 'lodash-es/keyBy';
import {detectFileKind, getSharedFileName} from './fileKinds';
import {canMoveInto, createFolderTree} from './FolderTree';
import {
  EMPTY_FILE_FILTER,
  listEntries,
  omitNestedEntries,
  type FileFilter,
  type FileSortOrder,
} from './listEntries';
import {createFileItem, createFolder, type Folder} from './records';
import {createUniqueName} from './uniqueNames';
import {parseWebUrl} from './webUrls';

const outer = createFolder({name: 'Tour'});
const inner = createFolder({name: 'Venues', parentId: outer.id});
const nestedItem = createFileItem({
  name: 'Théâtre plan',
  kind: 'pdf',
  folderId: inner.id,
  category: 'Plots',
  favorite: true,
});
const items = [
  createFileItem({name: 'LX10', kind: 'pdf', sizeBytes: 9, createdAt: 1}),
  createFileItem({name: 'lx2', kind: 'image', sizeBytes: 1, createdAt: 2}),
  nestedItem,
];

const createTree = (folders: Folder[] = [outer, inner]) =>
  createFolderTree(keyBy(folders, 'id'), items);

function listNames(
  filter: Partial<FileFilter>,
  sortOrder: FileSortOrder = 'name',
  tree = createTree(),
) {
  return listEntries(
    tree,
    tree.get(null)!,
    {...EMPTY_FILE_FILTER, ...filter},
    sortOrder,
  ).map(({name}) => name);
}

test.each<[FileSortOrder, string[]]>([
  ['name', ['Tour', 'lx2', 'LX10']],
  ['newest', ['Tour', 'lx2', 'LX10']],
  ['largest', ['Tour', 'LX10', 'lx2']],
])('lists folders, then files by %s', (sortOrder, expected) => {
  expect(listNames({}, sortOrder)).toEqual(expected);
});

test.each<[Partial<FileFilter>, string[]]>([
  [{query: 'theatre'}, ['Théâtre plan']],
  [{query: 'venue'}, ['Venues']],
  [{category: 'Plots'}, ['Théâtre plan']],
  [{isFavoritesOnly: true}, ['Théâtre plan']],
  [{kind: 'pdf'}, ['LX10', 'Théâtre plan']],
])('applies the filter %j at every depth', (filter, expected) => {
  expect(listNames(filter)).toEqual(expected);
});

test('hides what is inside a deleted folder from a search', () => {
  expect(
    listNames(
      {query: 'plan'},
      'name',
      createTree([{...outer, deletedAt: 1}, inner]),
    ),
  ).toEqual([]);
});

test('shows folders that form a cycle at the top level', () => {
  expect(
    createTree([{...outer, parentId: inner.id}, inner]).get(null)!.folders,
  ).toHaveLength(2);
});

test('shows a file whose folder is missing at the top level', () => {
  expect(createTree([]).get(null)!.fileItems).toContain(nestedItem);
});

test.each([
  ['itself', outer.id, false],
  ['its subfolder', inner.id, false],
  ['the top level', null, true],
])('decides whether a folder can move into %s', (_name, folderId, expected) => {
  expect(canMoveInto(createTree().get(folderId)!, [outer])).toBe(expected);
});

test('omits selected entries that go with a selected folder', () => {
  expect(omitNestedEntries(createTree(), [outer, inner, ...items])).toEqual([
    outer,
    items[0],
    items[1],
  ]);
});

test.each([
  ['Plot.pdf', 'Plot (3).pdf'],
  ['Rev 1.2', 'Rev 1.2 (2)'],
  ['New.pdf', 'New.pdf'],
])('makes %p unique as %p', (name, expected) => {
  expect(
    createUniqueName(name, [
      {name: 'plot.pdf'},
      {name: 'Plot (2).pdf'},
      {name: 'Rev 1.2'},
    ]),
  ).toBe(expected);
});

test.each([
  [' example.com/manual?page=2 ', 'https://example.com/manual?page=2'],
  ['Https://example.com', 'https://example.com'],
  ['10.101.0.5:8080', 'http://10.101.0.5:8080'],
  ['node.local', 'http://node.local'],
  ['example.com/User Manual.pdf', 'https://example.com/User%20Manual.pdf'],
  ['tel:0123', null],
  ['file:///etc/hosts', null],
  ['two words.com', null],
  ['https://', null],
])('parses the address %p as %p', (text, expected) => {
  expect(parseWebUrl(text)).toBe(expected);
});

test.each([
  ['%PDF-1.7', 'pdf'],
  ['\r\n%PDF-1.4', 'pdf'],
  ['\x89PNG\r\n', 'image'],
  ['\0\0\0\x18ftypheic', 'image'],
  ['\0\0\0\x18ftypmp42', 'other'],
  ['PK\x03\x04a.pdf%PDF-1.4', 'other'],
])('detects the content %j as %s', (head, expected) => {
  expect(detectFileKind(strToU8(head, true))).toBe(expected);
});

test('shares a renamed file with its extension', () => {
  expect(getSharedFileName({...nestedItem, filePath: 'files/a.pdf'})).toBe(
    'Théâtre plan.pdf',
  );
});
