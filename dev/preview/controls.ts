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

export function setControl(name: string, value: string): void {
  const control = controls.find(candidate => candidate.name === name);
  if (!control) {
    throw new RangeError(`No control is named ${name}`);
  }
  if (!control.values.includes(value)) {
    throw new RangeError(
      `${name} must be one of ${control.values.join(', ')}, got ${value}`,
    );
  }
  control.setValue(value);
}

export function applyControlValues(query: URLSearchParams): void {
  for (const {name, values} of controls) {
    setControl(name, query.get(name) ?? values[0]);
  }
}
