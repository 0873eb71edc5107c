import type {Preview, PreviewOptions} from '../browser/openPreview';

/** One screen or state. Each file in scenes/ exports a list of them as `scenes`. */
export interface Scene {
  name: string;
  query?: PreviewOptions['query'];
  /** Reaches the state from the Toolbox, as a user would. */
  prepare?: (preview: Preview) => Promise<unknown>;
}

/** A name is tapped, and a function is run. */
export type Step = string | RegExp | ((preview: Preview) => Promise<unknown>);

export function createScene(
  name: string,
  steps: Step[],
  query?: Scene['query'],
): Scene {
  return {
    name,
    query,
    async prepare(preview) {
      for (const step of steps) {
        await (typeof step === 'function' ? step(preview) : preview.tap(step));
      }
    },
  };
}

export function fillField(label: string, text: string): Step {
  return preview => preview.fillField(label, text);
}

export function setControl(name: string, value: string): Step {
  return preview => preview.setControl(name, value);
}

export function waitForText(text: string | RegExp): Step {
  return ({screen}) => screen.getByText(text).first().waitFor();
}
