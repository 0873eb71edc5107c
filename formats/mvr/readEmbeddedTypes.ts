import uniq from 'lodash-es/uniq';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import {ImportError} from '../../domain/imports/ImportError';
import type {UnreadableFile} from '../../domain/imports/ShowContents';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import {getBaseName, type Archive, type ArchiveEntry} from '../archive/Archive';
import {readEmbeddedGdtf} from '../gdtf/readEmbeddedGdtf';

interface EmbeddedTypes {
  /** Undefined when the file is missing or unreadable. */
  typesBySpec: Map<string, FixtureType | undefined>;
  unreadableFiles: UnreadableFile[];
}

/** A GDTFSpec often lacks the extension, and sometimes differs from the entry in case. */
function createEntryFinder({entries}: Archive) {
  const normalizeName = (name: string) => getBaseName(name).normalize();
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
  const entriesByLowerCaseName = new Map(
    entries
      .filter(({name}) => /\.gdtf$/i.test(name))
      .map(entry => [normalizeName(entry.name).toLowerCase(), entry]),
  );
  return (spec: string) => {
    const lowerCaseSpec = normalizeName(spec.trim()).toLowerCase();
    return (
      entriesByName.get(spec) ??
      entriesByName.get(`${spec}.gdtf`) ??
      entriesByLowerCaseName.get(lowerCaseSpec) ??
      entriesByLowerCaseName.get(`${lowerCaseSpec}.gdtf`)
    );
  };
}

/** Reads the fixture files that specs name, and no other entry. */
export async function readEmbeddedTypes(
  archive: Archive,
  specs: string[],
  task: Task,
): Promise<EmbeddedTypes> {
  const findSpecEntry = createEntryFinder(archive);
  const entries = uniq(specs.flatMap(spec => findSpecEntry(spec) ?? []));
  const typesByEntry = new Map<ArchiveEntry | undefined, FixtureType>();
  const unreadableFiles: UnreadableFile[] = [];

  for (const [index, entry] of entries.entries()) {
    const subtask = createSubtask(
      task,
      index / entries.length,
      (index + 1) / entries.length,
    );
    try {
      typesByEntry.set(entry, await readEmbeddedGdtf(archive, entry, subtask));
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      // One bad fixture file must not cost the crew the rest of the patch.
      unreadableFiles.push({name: getBaseName(entry.name), error});
    }
  }
  return {
    typesBySpec: new Map(
      specs.map(spec => [spec, typesByEntry.get(findSpecEntry(spec))]),
    ),
    unreadableFiles,
  };
}
