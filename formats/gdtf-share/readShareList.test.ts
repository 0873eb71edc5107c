import fc from 'fast-check';
import {searchLibrary} from '../../domain/fixtures/library';
import {createTask} from '../../domain/tasks/Task';
import {readShareList, type ShareListEntry} from './readShareList';

function readEntries(list: ShareListEntry[]) {
  return readShareList(JSON.stringify({result: true, list}), createTask());
}

async function searchNames(list: ShareListEntry[], query: string) {
  return searchLibrary(await readEntries(list), query).map(({name}) => name);
}

test('groups revisions with the manufacturer first and then the newest', async () => {
  const fixtures = await readEntries([
    {rid: 1, fixture: 'Spot', uploader: 'User', lastModified: 300},
    {rid: 2, fixture: ' SPOT', uploader: 'Manuf.', lastModified: 100},
    {rid: 3, fixture: 'Spot', uploader: 'Manuf.', lastModified: 200},
  ]);

  expect(fixtures.map(({revisions}) => revisions.map(({id}) => id))).toEqual([
    [3, 2, 1],
  ]);
});

test('accepts numbers as strings', async () => {
  const [fixture] = await readEntries([
    {
      rid: '7',
      filesize: '2048',
      lastModified: '10',
      modes: [{name: 4, dmxfootprint: '16'}],
    },
  ]);

  expect(fixture.revisions[0]).toMatchObject({
    id: 7,
    sizeBytes: 2048,
    modifiedAt: 10_000,
    modes: [{name: '4', footprint: 16}],
  });
});

test.each([
  '',
  '<html>Sign in to the Wi-Fi</html>',
  'null',
  '{"result":false}',
])('rejects the body %p', async body => {
  await expect(readShareList(body, createTask())).rejects.toMatchObject({
    failure: 'invalidResponse',
  });
});

test('keeps every revision of any list', async () => {
  const entry = fc.record({
    rid: fc.integer({min: 1}),
    fixture: fc.option(fc.string({maxLength: 2})),
    manufacturer: fc.option(fc.string({maxLength: 1})),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(entry), async list => {
      expect(
        (await readEntries(list)).flatMap(({revisions}) => revisions),
      ).toHaveLength(list.length);
    }),
    {seed: 1},
  );
});

test('finds words in any order, ignoring case and punctuation', async () => {
  const list = [
    {rid: 1, manufacturer: 'ARRI', fixture: 'SkyPanel S60-C'},
    {rid: 2, manufacturer: 'ARRI', fixture: 'SkyPanel S30-C'},
  ];

  expect(await searchNames(list, 's60 skypanel')).toEqual(['SkyPanel S60-C']);
});

test('ranks manufacturer uploads first', async () => {
  const list = [
    {rid: 1, fixture: 'A Spot', uploader: 'User'},
    {rid: 2, fixture: 'B Spot', uploader: 'Manuf.'},
  ];

  expect(await searchNames(list, 'spot')).toEqual(['B Spot', 'A Spot']);
});

test('ranks a match at the start of a word above one across words', async () => {
  const list = [
    {rid: 1, fixture: 'Atlas 600'},
    {rid: 2, fixture: 'Panel S60'},
  ];

  expect(await searchNames(list, 's60')).toEqual(['Panel S60', 'Atlas 600']);
});
