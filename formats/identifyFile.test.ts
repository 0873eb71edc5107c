import {strToU8} from 'fflate';
import {createMemoryFileStore} from '../dev/stand-ins/core/MemoryFileStore';
import {createTask} from '../domain/tasks/Task';
import {buildZip} from '../test/builders/archives';
import {buildMvr, buildProfileGdtf} from '../test/builders/mvr';
import {identifyFile} from './identifyFile';

function identifyBytes(name: string, bytes: Uint8Array) {
  return identifyFile(
    createMemoryFileStore(new Map([['file', bytes]])),
    {name, path: 'file'},
    createTask(),
  );
}

test.each([
  ['mvr', 'Rig.gdtf', buildMvr([])],
  ['gdtf', 'download', buildProfileGdtf()],
  ['showfile', 'Tour.zip', buildZip({'show.json': '{}'})],
  [
    'bundle',
    'download',
    buildZip({'bundle.json': '{}', 'files/show.json': '{}'}),
  ],
  ['ies', 'Spot.txt', strToU8('IESNA:LM-63-2002\nTILT=NONE\n')],
  [
    'roomScan',
    'download',
    strToU8(
      '{"walls":[{"dimensions":[1,2,0],"transform":[],"confidence":{}}]}',
    ),
  ],
  ['patchList', 'download', strToU8('\ufeffChannel;Address\n1;1/1')],
  ['patchList', 'Liste.csv', strToU8('Kanal;Adresse\n1;1/1')],
  [
    'patchList',
    'UTF-16.txt',
    Buffer.from('\ufeffChannel\tType\tAddress\r\n', 'utf16le'),
  ],
  ['other', 'Manual.csv', strToU8('%PDF-1.7')],
  ['other', 'Notes.txt', strToU8('Load in at 8')],
  ['other', 'Budget.xlsx', buildZip({'xl/workbook.xml': ''})],
])('identifies %s in a file named %s', async (kind, name, bytes) => {
  expect(await identifyBytes(name, bytes)).toMatchObject({kind});
});

describe.each(['mvr', 'gdtf', 'stshow'])('a .%s file', extension => {
  test.each([
    ['empty', new Uint8Array(), /emptyFile/],
    ['truncated', buildMvr([]).subarray(0, 300), /truncatedArchive/],
    ['a PDF', strToU8('%PDF-1.7'), /notArchive/],
    [
      'another kind of ZIP',
      buildZip({'photo.jpg': ''}),
      /missingEntry|notShowfile/,
    ],
  ])('is refused when it is %s', async (_name, bytes, expected) => {
    await expect(identifyBytes(`Tour.${extension}`, bytes)).rejects.toThrow(
      expected,
    );
  });
});
