import {millisecondsInDay} from 'date-fns/constants';
import {detectFileKind, SIGNATURE_LENGTH} from '../../domain/files/fileKinds';
import {createStoredPath, getExtension} from '../../domain/files/paths';
import {
  createFileItem,
  createFolder,
  type FileItem,
} from '../../domain/files/records';
import type {RecordBatch} from '../../domain/records/tables';
import {writeGdtf} from '../../formats/gdtf/writeGdtf';
import type {Services} from '../../services/Services';
import {createNetworkDiagramPng, createNotePdf} from './sampleFileContents';
import {SAMPLE_FIXTURE_TYPES} from './sampleFixtureTypes';

export async function createSample({
  fileStore,
  clock,
}: Services): Promise<RecordBatch> {
  const getTimeDaysAgo = (dayCount: number) =>
    clock.getTimeMs() - dayCount * millisecondsInDay;
  const tour = createFolder({name: 'Tour pack'});
  const venues = createFolder({name: 'Venues', parentId: tour.id});
  const fixtures = createFolder({name: 'Fixture data'});
  const oldPack = createFolder({
    name: 'Autumn pack',
    deletedAt: getTimeDaysAgo(12),
  });

  async function storeFile(
    name: string,
    bytes: Uint8Array,
    fields: Partial<FileItem>,
  ) {
    const filePath = createStoredPath(getExtension(name));
    await fileStore.writeFile(filePath, bytes);
    const kind = detectFileKind(bytes.subarray(0, SIGNATURE_LENGTH));
    return createFileItem({
      name,
      kind,
      filePath,
      sizeBytes: bytes.length,
      createdAt: getTimeDaysAgo(5),
      ...fields,
    });
  }

  const schedule = await createNotePdf('Get-in schedule', [
    '08:00  Unload, mark out, rig motors',
    '10:00  Hang and cable the trusses',
    '12:30  Rig check, then fly to trim',
    '14:00  Focus',
    '17:00  Update positions',
  ]);
  const power = await createNotePdf('Power and rigging', [
    '200 A three phase, upstage left',
    '63 A three phase, front of house',
    'Grid at 14 m, 500 kg per point',
  ]);

  return {
    folders: [tour, venues, fixtures, oldPack],
    fileItems: await Promise.all([
      storeFile('Get-in schedule.pdf', schedule, {
        favorite: true,
        createdAt: getTimeDaysAgo(1),
      }),
      storeFile('Show network.png', await createNetworkDiagramPng(), {
        category: 'Network diagrams',
      }),
      createFileItem({
        kind: 'link',
        name: 'FOH switch',
        url: 'http://10.101.0.2',
        favorite: true,
      }),
      createFileItem({
        kind: 'link',
        name: 'Art-Net specification',
        url: 'https://art-net.org.uk',
        category: 'Manuals',
      }),
      storeFile(
        'Lighting rider, with power, rigging and local crew requirements for every venue (revision C).pdf',
        power,
        {folderId: tour.id},
      ),
      storeFile('Power and rigging.pdf', power, {
        folderId: venues.id,
        category: 'Plots',
      }),
      storeFile('Profile 700.gdtf', writeGdtf(SAMPLE_FIXTURE_TYPES.profile), {
        folderId: fixtures.id,
      }),
      storeFile('Draft schedule.pdf', schedule, {
        folderId: tour.id,
        deletedAt: getTimeDaysAgo(2),
      }),
    ]),
  };
}
