import chunk from 'lodash-es/chunk';
import orderBy from 'lodash-es/orderBy';
import {
  LibraryError,
  type LibraryFixture,
  type LibraryRevision,
} from '../../domain/fixtures/library';
import type {Task} from '../../domain/tasks/Task';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {splitSearchTerms} from '../../domain/text/search';

const ENTRIES_PER_STEP = 250;

/** The API document shows numbers both as numbers and as strings. */
type Numeric = number | string;

export interface ShareListEntry {
  rid: Numeric;
  fixture?: Numeric | null;
  manufacturer?: Numeric | null;
  revision?: Numeric | null;
  /** Unix seconds. */
  lastModified?: Numeric;
  uploader?: string;
  filesize?: Numeric;
  modes?: {name?: Numeric | null; dmxfootprint?: Numeric}[] | null;
}

function readText(value: Numeric | null | undefined): string {
  return String(value ?? '').trim();
}

function readNumber(value: Numeric | undefined): number {
  return Number(value) || 0;
}

function parseEntries(json: string): ShareListEntry[] {
  let list: unknown;
  try {
    list = JSON.parse(json)?.list;
  } catch (error) {
    throw new LibraryError(
      'invalidResponse',
      `The fixture list is not JSON: ${getErrorMessage(error)}`,
    );
  }
  if (!Array.isArray(list)) {
    throw new LibraryError('invalidResponse', 'The response has no list array');
  }
  return list.filter(entry => readNumber(entry?.rid) > 0);
}

function readRevision(entry: ShareListEntry): LibraryRevision {
  return {
    id: readNumber(entry.rid),
    name: readText(entry.revision),
    source: entry.uploader === 'Manuf.' ? 'manufacturer' : 'userUpload',
    modifiedAt: readNumber(entry.lastModified) * 1000,
    sizeBytes: readNumber(entry.filesize),
    modes: (entry.modes ?? []).map(mode => ({
      name: readText(mode.name),
      footprint: readNumber(mode.dmxfootprint),
    })),
  };
}

function addEntry(
  fixtures: Map<string, LibraryFixture>,
  entry: ShareListEntry,
) {
  const manufacturer = readText(entry.manufacturer);
  const name = readText(entry.fixture);
  // Uploads that start from a copy share a UUID, so revisions are grouped by name.
  const id = `${manufacturer}\n${name}`.toLowerCase();
  const revision = readRevision(entry);
  const fixture = fixtures.get(id);
  if (fixture) {
    fixture.revisions = orderBy(
      [...fixture.revisions, revision],
      [({source}) => source === 'manufacturer', 'modifiedAt'],
      ['desc', 'desc'],
    );
  } else {
    const terms = splitSearchTerms(`${manufacturer} ${name}`);
    fixtures.set(id, {
      id,
      manufacturer,
      name,
      revisions: [revision],
      searchKey: terms.join(''),
      wordKey: ` ${terms.join(' ')}`,
    });
  }
}

/** Reads the body of getList.php. Fixtures are ordered by manufacturer and name. */
export async function readShareList(
  json: string,
  task: Task,
): Promise<LibraryFixture[]> {
  const fixtures = new Map<string, LibraryFixture>();
  for (const entries of chunk(parseEntries(json), ENTRIES_PER_STEP)) {
    await task.yieldIfDue();
    entries.forEach(entry => addEntry(fixtures, entry));
  }
  return [...fixtures.keys()].sort().map(id => fixtures.get(id)!);
}
