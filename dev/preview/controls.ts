import {
  createObservable,
  type WritableObservable,
} from '../../domain/events/Observable';

interface ControlDefinition<Value extends string> {
  /** The query parameter that sets it. */
  name: string;
  label: string;
  /** The first is the default. */
  values: readonly Value[];
  /** The page reloads after a change. */
  needsReload?: boolean;
}

export type Control<Value extends string = string> = ControlDefinition<Value> &
  WritableObservable<Value>;

export const controls: Control[] = [];

/** Adds a simulated condition to the preview's panel. Call it at module level. */
export function defineControl<const Value extends string>(
  definition: ControlDefinition<Value>,
): Control<Value> {
  const control = {...definition, ...createObservable(definition.values[0])};
  controls.push(control);
  return control;
}

export function applyControlValues(query: URLSearchParams): void {
  for (const control of controls) {
    const value = query.get(control.name) ?? control.values[0];
    if (!control.values.includes(value)) {
      throw new RangeError(
        `${control.name} must be one of ${control.values.join(', ')}, got ${value}`,
      );
    }
    control.setValue(value);
  }
}
