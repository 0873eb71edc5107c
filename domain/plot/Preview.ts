import type {Signal} from './cableTypes';
import type {Snap} from './edits/dragElements';
import type {Bounds} from './geometry/bounds';
import type {Point} from './geometry/point';
import type {Plot} from './records';

/** What the canvas shows over the stored plot while a tool is at work. */
export interface Preview {
  /** The plot as it would be if the drag ended now. */
  plot?: Plot;
  /** Replaces the selection when the drag ends. */
  selectedIds?: string[];
  snap?: Snap;
  /** A length or an angle. */
  readout?: string;
  marquee?: Bounds;
  referenceLine?: [Point, Point];
  /** Marks the ports that take this signal. */
  portSignal?: Signal;
}
