import {
  getModeFootprint,
  type FixtureType,
} from '../../../domain/fixtures/FixtureType';
import {LibraryError} from '../../../domain/fixtures/library';
import type {Task} from '../../../domain/tasks/Task';
import {writeGdtf} from '../../../formats/gdtf/writeGdtf';
import type {ShareListEntry} from '../../../formats/gdtf-share/readShareList';
import type {FileStore} from '../../../services/FileStore';
import type {
  GdtfShareApi,
  ShareDownload,
} from '../../../services/fixture-library/FixtureLibrary';
import {SAMPLE_FIXTURE_TYPES} from '../../samples/sampleFixtureTypes';

export const TEST_LOGIN = {userName: 'crew', password: 'trimheight'};

const FIRST_UPLOAD_SECONDS = Date.UTC(2026, 2, 1) / 1000;
const UPLOAD_INTERVAL_SECONDS = 17 * 24 * 60 * 60;

function listUploads(): FixtureType[] {
  const {profile, wash, beam, bar, par} = SAMPLE_FIXTURE_TYPES;
  const createUpload = (
    base: FixtureType,
    name: string,
    revision: string,
    source: FixtureType['source'] = 'manufacturer',
  ) => ({...base, id: name, name, revision, source});
  return [
    createUpload(profile, 'Profile 1200', 'Release 1.0'),
    createUpload(profile, 'Profile 1200', 'Release 1.1'),
    createUpload(profile, 'Profile 1200', 'Tour edit', 'userUpload'),
    createUpload(profile, 'Profile 350', 'Release 2.0'),
    createUpload(wash, 'Wash 37', 'Release 1.3'),
    createUpload(wash, 'Wash 7', 'Release 1.0'),
    createUpload(beam, 'Needle 400 IP', 'Firmware 3'),
    createUpload(bar, 'Cell Bar 8 IP', 'Firmware 1'),
    createUpload(par, 'Quad Par 18', 'From the manual', 'userUpload'),
    createUpload(par, 'Quad Par 7', 'First draft', 'userUpload'),
  ];
}

function createListEntry(type: FixtureType, index: number): ShareListEntry {
  return {
    rid: index + 1,
    manufacturer: type.manufacturer,
    fixture: type.name,
    revision: type.revision,
    lastModified: FIRST_UPLOAD_SECONDS + index * UPLOAD_INTERVAL_SECONDS,
    uploader: type.source === 'manufacturer' ? 'Manuf.' : 'User',
    filesize: writeGdtf(type).length,
    modes: type.modes.map(mode => ({
      name: mode.name,
      dmxfootprint: getModeFootprint(mode),
    })),
  };
}

/** Serves sample fixtures. simulateTransfer runs before each call, and can delay or fail it. */
export function createSampleShareApi(
  fileStore: FileStore,
  simulateTransfer: (task: Task) => Promise<void>,
) {
  let sessionNumber = 1;
  const getCookie = () => `session=${sessionNumber}`;

  async function authorize({cookie, task}: ShareDownload) {
    await simulateTransfer(task);
    if (cookie !== getCookie()) {
      throw new LibraryError('unauthorized', 'The session has expired');
    }
  }

  const api: GdtfShareApi = {
    async logIn({userName, password}, task) {
      await simulateTransfer(task);
      if (
        userName !== TEST_LOGIN.userName ||
        password !== TEST_LOGIN.password
      ) {
        throw new LibraryError(
          'unauthorized',
          'The credentials are not TEST_LOGIN',
        );
      }
      return getCookie();
    },
    clearCookies: async () => {},
    async downloadList(download) {
      await authorize(download);
      await fileStore.writeText(
        download.targetPath,
        JSON.stringify({
          result: true,
          list: listUploads().map(createListEntry),
        }),
      );
    },
    async downloadRevision(revisionId, download) {
      await authorize(download);
      await fileStore.writeFile(
        download.targetPath,
        writeGdtf(listUploads()[revisionId - 1]),
      );
    },
  };

  return {
    ...api,
    expireSession() {
      sessionNumber += 1;
    },
  };
}
