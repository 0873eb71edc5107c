import {ValidationError} from 'yup';
import {parseConsoleRecords} from '../../domain/console/recordSchemas';
import {ImportError} from '../../domain/imports/ImportError';
import {parsePlotRecords} from '../../domain/plot/recordSchemas';
import type {Task} from '../../domain/tasks/Task';
import {fixtureTypeSchema, hasValidIndexes} from './fixtureTypeSchema';
import type {ShowfileTable} from './layout';
import {idSchema} from './schemaParts';
import {deviceSchema, patchEntrySchema, showSchema} from './showSchemas';
import {validatePlot} from './validatePlot';

const STRICT = {strict: true};
const NO_CONSOLE_RECORDS = {palettes: [], presets: [], effects: [], cues: []};

async function checkSchema(
  table: ShowfileTable | 'show',
  record: unknown,
  task: Task,
): Promise<void> {
  switch (table) {
    case 'show':
      showSchema.validateSync(record, STRICT);
      break;
    case 'patchEntries':
      patchEntrySchema.validateSync(record, STRICT);
      break;
    case 'devices':
      deviceSchema.validateSync(record, STRICT);
      break;
    case 'fixtureTypes':
      if (!hasValidIndexes(fixtureTypeSchema.validateSync(record, STRICT))) {
        throw new ValidationError('a channel index does not resolve');
      }
      break;
    case 'plots':
      await validatePlot(record, task);
      break;
    case 'customSymbols':
      parsePlotRecords({
        plots: [],
        customSymbols: [record],
      }).customSymbols.forEach(({id}) =>
        idSchema.label('id').validateSync(id, STRICT),
      );
      break;
    default:
      parseConsoleRecords({...NO_CONSOLE_RECORDS, [table]: [record]});
  }
}

/** Throws an ImportError that names the first invalid field of an untrusted record. */
export async function validateRecord(
  table: ShowfileTable | 'show',
  record: unknown,
  task: Task,
): Promise<void> {
  try {
    await checkSchema(table, record ?? null, task);
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new ImportError(
        {kind: 'invalidContent', detail: `in ${table}, ${error.message}`},
        {cause: error},
      );
    }
    throw error;
  }
}
