import {createStoredPath} from '../../domain/files/paths';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import type {Task} from '../../domain/tasks/Task';
import {readGdtf} from '../../formats/gdtf/readGdtf';
import {selectTable} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../rootReducer';

/** What GDTF Share knows about a download and the file does not. */
type FixtureOrigin = Partial<
  Pick<FixtureType, 'source' | 'libraryRevisionId' | 'revision'>
>;

/**
 * Stores a copy of the .gdtf file at path, and returns its record. A type that
 * is already stored keeps its id and the user's edits.
 */
export function importGdtfFile(
  path: string,
  task: Task,
  origin: FixtureOrigin = {},
): AppThunk<Promise<FixtureType>> {
  return async (dispatch, getState, {clock, fileStore}) => {
    const parsedType = await readGdtf(fileStore, path, task);
    const getStoredType = (): FixtureType | undefined =>
      selectTable(getState(), 'fixtureTypes')[parsedType.id];

    await task.yieldIfDue();
    let filePath = getStoredType()?.filePath;
    if (!filePath || !(await fileStore.hasFile(filePath))) {
      filePath = createStoredPath('gdtf');
      await fileStore.copyFile(path, filePath);
    }
    const fixtureType = {
      ...parsedType,
      downloadedAt: clock.getTimeMs(),
      ...getStoredType(),
      ...origin,
      filePath,
      deletedAt: null,
    };
    if (parsedType.source === 'placeholder') {
      fixtureType.source = 'placeholder';
    }
    dispatch(saveRecords({fixtureTypes: [fixtureType]}));
    return getStoredType()!;
  };
}
