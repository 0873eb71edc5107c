import {ImportError} from '../domain/imports/ImportError';
import {MAX_NESTING_DEPTH} from '../domain/imports/limits';

function checkDepth(container: object, depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ImportError({kind: 'nestingTooDeep'});
  }
  for (const child of Object.values(container)) {
    if (typeof child === 'object' && child !== null) {
      checkDepth(child, depth + 1);
    }
  }
}

/** Parses untrusted JSON within the nesting limit. entryName names it in an ImportError. */
export function parseJson(text: string, entryName: string): unknown {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    // Hermes reports its own nesting limit as a RangeError.
    throw new ImportError(
      cause instanceof RangeError
        ? {kind: 'nestingTooDeep'}
        : {kind: 'corruptEntry', entryName},
      {cause},
    );
  }
  checkDepth([value], 0);
  return value;
}
