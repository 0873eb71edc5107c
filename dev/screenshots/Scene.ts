import type {Preview, PreviewOptions} from '../browser/openPreview';

/** One screen or state. Each file in scenes/ exports a list of them as `scenes`. */
export interface Scene {
  name: string;
  query?: PreviewOptions['query'];
  /** Reaches the state from the Toolbox, as a user would. */
  prepare?: (preview: Preview) => Promise<unknown>;
}
