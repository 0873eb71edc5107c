import type {Size} from '../../plot/geometry/bounds';
import type {Point} from '../../plot/geometry/point';

export type Box = Point & Size;

export type StrokeKind = 'pen' | 'highlighter' | 'arrow';

/** Points and width are in the units of a MarkupSurface, with y pointing down. */
export interface Stroke {
  kind: StrokeKind;
  color: string;
  width: number;
  points: Point[];
  /**
   * An index into the block's body. Points are relative to the center of the
   * word at that index, or to the origin of the picture or plot when it is null.
   */
  anchorIndex: number | null;
}

/** Indexes into a block's body. end is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextHighlight extends TextRange {
  kind: 'textHighlight';
  color: string;
}

export type Mark = Stroke | TextHighlight;
