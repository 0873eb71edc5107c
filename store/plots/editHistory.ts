import {
  createObservable,
  type Observable,
} from '../../domain/events/Observable';
import {
  listBatchRecords,
  type RecordBatch,
  type RecordTables,
} from '../../domain/records/tables';
import {saveRecords, type Undo} from '../records/thunks';
import type {AppThunk} from '../rootReducer';

const MAX_STEP_COUNT = 200;

interface Step {
  batch: RecordBatch;
  revert: Undo;
}

export interface EditHistory {
  status: Observable<{canUndo: boolean; canRedo: boolean}>;
  /** Saves batch as one undo step. An empty batch is no step. */
  commit(batch: RecordBatch): void;
  /**
   * Both return false, and clear the history, when a record of the step has
   * since been changed elsewhere. They never overwrite that change.
   */
  undo(): boolean;
  redo(): boolean;
}

function listVersions(
  tables: RecordTables,
  batch: RecordBatch,
): [id: string, updatedAt: number | undefined][] {
  return listBatchRecords(batch).map(({tableName, record: {id}}) => [
    id,
    tables[tableName][id]?.updatedAt,
  ]);
}

export function createEditHistory(): AppThunk<EditHistory> {
  return (dispatch, getState) => {
    const status = createObservable({canUndo: false, canRedo: false});
    const writtenVersions = new Map<string, number | undefined>();
    let undoSteps: Step[] = [];
    let redoBatches: RecordBatch[] = [];

    function publishStatus() {
      status.setValue({
        canUndo: undoSteps.length > 0,
        canRedo: redoBatches.length > 0,
      });
    }

    function recordWrite(batch: RecordBatch) {
      listVersions(getState().records.tables, batch).forEach(
        ([id, updatedAt]) => writtenVersions.set(id, updatedAt),
      );
      publishStatus();
    }

    /** Clears the history unless the records of batch are as this history last wrote them. */
    function verifyVersions(batch: RecordBatch): boolean {
      const isCurrent = listVersions(getState().records.tables, batch).every(
        ([id, updatedAt]) =>
          !writtenVersions.has(id) || writtenVersions.get(id) === updatedAt,
      );
      if (!isCurrent) {
        undoSteps = [];
        redoBatches = [];
        writtenVersions.clear();
        publishStatus();
      }
      return isCurrent;
    }

    function saveStep(batch: RecordBatch) {
      undoSteps = [
        ...undoSteps,
        {batch, revert: dispatch(saveRecords(batch))},
      ].slice(-MAX_STEP_COUNT);
      recordWrite(batch);
    }

    return {
      status,
      commit(batch) {
        if (listBatchRecords(batch).length === 0) {
          return;
        }
        verifyVersions(batch);
        redoBatches = [];
        saveStep(batch);
      },
      undo() {
        const step = undoSteps.pop();
        if (!step || !verifyVersions(step.batch)) {
          return false;
        }
        step.revert();
        redoBatches.push(step.batch);
        recordWrite(step.batch);
        return true;
      },
      redo() {
        const batch = redoBatches.pop();
        if (!batch || !verifyVersions(batch)) {
          return false;
        }
        saveStep(batch);
        return true;
      },
    };
  };
}
