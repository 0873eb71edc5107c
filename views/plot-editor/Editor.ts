import type {RefObject} from 'react';
import type {WritableObservable} from '../../domain/events/Observable';
import type {PlacedLabel} from '../../domain/plot/drawing/layoutLabels';
import type {PlotElement} from '../../domain/plot/elements';
import type {Touch} from '../../domain/plot/hitTest';
import type {PlotContext} from '../../domain/plot/PlotContext';
import type {Preview} from '../../domain/plot/Preview';
import type {Plot} from '../../domain/plot/records';
import type {Scene} from '../../domain/plot/Scene';
import type {RecordBatch} from '../../domain/records/tables';
import type {EditHistory} from '../../store/plots/editHistory';
import type {Camera} from './canvas/useCamera';

export type ToolName =
  'select' | 'symbol' | 'label' | 'cable' | 'run' | 'scale' | 'background';

export interface Drag {
  /** Has no side effects. The last preview's plot is saved as one undo step. */
  getPreview(touch: Touch): Preview;
  onFinish?(preview: Preview): void;
}

/** How the current tool answers touches on the canvas. */
export interface ToolHandlers {
  onTap?(touch: Touch): void;
  /** Has no side effects. Returns null to let the finger pan. */
  createDrag?(touch: Touch): Drag | null;
}

/** The open plot and everything that its tools and panels share. */
export interface Editor {
  plot: Plot;
  context: PlotContext;
  scene: Scene;
  camera: Camera;
  history: EditHistory;
  /** Each of these saves one undo step, starting from the latest stored records. */
  edit(change: (plot: Plot) => Plot): void;
  commit(createBatch: (plot: Plot, context: PlotContext) => RecordBatch): void;
  /** Adds elements to the active layer, and selects them. */
  add(elements: PlotElement[]): void;
  selection: PlotElement[];
  selectedIds: string[];
  select(elementIds: string[]): void;
  /** Undefined sends each new element to the layer for its kind. */
  activeLayerId: string | undefined;
  setActiveLayerId(layerId: string | undefined): void;
  toolName: ToolName;
  setToolName(toolName: ToolName): void;
  toolRef: RefObject<ToolHandlers | null>;
  /** What the tool shows on the canvas between drags. */
  toolPreview: WritableObservable<Preview>;
  /** The labels as last drawn, in screen points. */
  labelsRef: RefObject<PlacedLabel[]>;
}

/** Passed as a prop, because sheets see no context from inside their screen. */
export interface EditorProps {
  editor: Editor;
}

export interface EditorSheetProps extends EditorProps {
  onClose: () => void;
}
