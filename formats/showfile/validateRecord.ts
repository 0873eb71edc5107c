import * as v from 'valibot';
import {ValidationError} from 'yup';
import {parseConsoleRecords} from '../../domain/console/recordSchemas';
import {ImportError} from '../../domain/imports/ImportError';
import {findDanglingReferences} from '../../domain/plot/findDanglingReferences';
import type {Plot} from '../../domain/plot/records';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import type {Task} from '../../domain/tasks/Task';
import {fixtureTypeSchema} from './fixtureTypeSchema';
import type {ShowfileTable} from './layout';
import {customSymbolSchema, elementSchema, plotSchema} from './plotSchemas';
import {deviceSchema, patchEntrySchema, showSchema} from './showSchemas';

// These tables can hold thousands of items, for which Yup takes many seconds on Hermes.
const SCHEMAS: Partial<Record<ShowfileTable | 'show', v.GenericSchema>> = {
  show: showSchema,
  patchEntries: patchEntrySchema,
  fixtureTypes: fixtureTypeSchema,
  plots: plotSchema,
  customSymbols: customSymbolSchema,
  devices: deviceSchema,
};
const NO_CONSOLE_RECORDS = {palettes: [], presets: [], effects: [], cues: []};

function createInvalidError(location: string, problem: string): ImportError {
  return new ImportError({
    kind: 'invalidContent',
    detail: `in ${location}, ${problem}`,
  });
}

function checkSchema(
  location: string,
  schema: v.GenericSchema,
  value: unknown,
): void {
  const issue = v.safeParse(schema, value, {abortEarly: true}).issues?.[0];
  if (issue) {
    const path = v.getDotPath(issue);
    throw createInvalidError(
      path ? `${location}.${path}` : location,
      issue.message,
    );
  }
}

function checkConsoleRecord(table: string, record: unknown): void {
  try {
    parseConsoleRecords({...NO_CONSOLE_RECORDS, [table]: [record]});
  } catch (error) {
    throw error instanceof ValidationError
      ? createInvalidError(table, error.message)
      : error;
  }
}

async function checkPlotElements(plot: Plot, task: Task): Promise<void> {
  await mapInSteps(plot.elements, task, element =>
    checkSchema('plots.elements', elementSchema, element),
  );
  await task.yieldIfDue();
  const [problem] = findDanglingReferences(plot);
  if (problem) {
    throw createInvalidError('plots', problem);
  }
}

/** Throws an ImportError that names the first invalid field of an untrusted record. */
export async function validateRecord(
  table: ShowfileTable | 'show',
  record: unknown,
  task: Task,
): Promise<void> {
  const schema = SCHEMAS[table];
  if (schema) {
    checkSchema(table, schema, record);
  } else {
    checkConsoleRecord(table, record);
  }
  if (table === 'plots') {
    await checkPlotElements(record as Plot, task);
  }
}
