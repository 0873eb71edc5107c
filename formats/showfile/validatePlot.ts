import chunk from 'lodash-es/chunk';
import {ValidationError} from 'yup';
import {findDanglingReferences} from '../../domain/plot/findDanglingReferences';
import type {Plot} from '../../domain/plot/records';
import {parsePlotRecords} from '../../domain/plot/recordSchemas';
import type {Task} from '../../domain/tasks/Task';

const ELEMENTS_PER_STEP = 10;
/** The fields by which one element refers to another, which may lie in another step. */
const LINK_FIELDS = new Set(['attachedRunId', 'port']);

function removeLinks(elements: unknown[]): unknown[] {
  return JSON.parse(
    JSON.stringify(elements, (key, value) =>
      LINK_FIELDS.has(key) ? undefined : value,
    ),
  );
}

/** Validates an untrusted plot a few elements at a time, and then its links. Throws ValidationError. */
export async function validatePlot(record: unknown, task: Task): Promise<void> {
  const plot: Plot = Object(record);
  const validateWithElements = (elements: unknown) =>
    parsePlotRecords({plots: [{...plot, elements}], customSymbols: []});

  validateWithElements(Array.isArray(plot.elements) ? [] : plot.elements);
  for (const elements of chunk(plot.elements, ELEMENTS_PER_STEP)) {
    await task.yieldIfDue();
    validateWithElements(removeLinks(elements));
  }
  const [problem] = findDanglingReferences(plot);
  if (problem) {
    throw new ValidationError(problem);
  }
}
