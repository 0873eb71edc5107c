import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {createTask} from '../../domain/tasks/Task';
import {identifyFile} from '../../formats/identifyFile';
import {recognizeColumns} from '../../formats/patch-list/columns';
import {readListRows} from '../../formats/patch-list/readListRows';
import {readTable} from '../../formats/patch-list/readTable';
import {readCorpusFile, readCorpusJson} from './corpus';

const expectedLists = readCorpusJson<
  Record<string, {rows: {fixtureType: string}[]}>
>('patch-lists/expected.json');

describe.each(Object.entries(expectedLists))('%s', (fileName, expected) => {
  const fileStore = createMemoryFileStore(
    new Map([['list', readCorpusFile(`patch-lists/${fileName}`)]]),
  );

  test('is identified by its content', async () => {
    expect(
      await identifyFile(fileStore, {path: 'list', name: 'list'}, createTask()),
    ).toEqual({kind: 'patchList'});
  });

  test('has the expected rows', async () => {
    const table = await readTable(fileStore, 'list', createTask());

    const {rows} = await readListRows(
      table,
      recognizeColumns(table),
      createTask(),
    );

    expect(
      rows.map(({fields, listedType, addresses, invalidAddress}) => ({
        // Vectorworks writes a hyphen in an empty cell.
        channel: fields.fixtureNumber || '-',
        fixtureType: listedType.typeName,
        universe: addresses[0]?.universe ?? null,
        address: addresses[0]?.address ?? invalidAddress,
      })),
    ).toEqual(
      expected.rows.map(row => ({...row, fixtureType: row.fixtureType.trim()})),
    );
  });
});
