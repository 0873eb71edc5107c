import type {RefObject} from 'react';
import {Keyboard} from 'react-native';
import {createObservable} from '../../../domain/events/Observable';
import type {Point} from '../../../domain/plot/geometry/point';
import {
  toPlotPoint,
  type Viewport,
} from '../../../domain/plot/geometry/viewport';
import type {Touch} from '../../../domain/plot/hitTest';
import type {Preview} from '../../../domain/plot/Preview';
import {createTouch} from '../../../domain/plot/snapping';
import type {Haptics} from '../../../services/device';
import type {Drag, Editor} from '../Editor';

/** A finger's position on the canvas, and the viewport at that moment. */
export interface ScreenTouch extends Point {
  viewport: Viewport;
}

export type TouchController = ReturnType<typeof createTouchController>;

function toTouch(screenTouch: ScreenTouch): Touch {
  return createTouch(
    toPlotPoint(screenTouch.viewport, screenTouch),
    screenTouch.viewport.zoom,
  );
}

/** Routes touches to the current tool. A drag in progress lives here, outside React and the store. */
export function createTouchController(
  editorRef: RefObject<Editor>,
  haptics: Haptics,
) {
  const dragPreview = createObservable<Preview | null>(null);
  let startTouch: Touch | undefined;
  let drag: Drag | null | undefined;

  const createDrag = () =>
    startTouch && editorRef.current.toolRef.current?.createDrag?.(startTouch);

  function moveDrag(screenTouch: ScreenTouch) {
    // Created on the first move, after a field that lost focus has saved its text.
    drag ??= createDrag();
    const preview = drag?.getPreview(toTouch(screenTouch)) ?? null;
    if (
      preview?.snap &&
      preview.snap.key !== dragPreview.getValue()?.snap?.key
    ) {
      haptics.play('tick');
    }
    dragPreview.setValue(preview);
  }

  function cancelDrag() {
    startTouch = undefined;
    drag = undefined;
    dragPreview.setValue(null);
  }

  return {
    dragPreview,
    moveDrag,
    cancelDrag,
    /** Returns true when the tool takes a drag that starts here. */
    beginTouch(screenTouch: ScreenTouch): boolean {
      Keyboard.dismiss();
      cancelDrag();
      startTouch = toTouch(screenTouch);
      return Boolean(createDrag());
    },
    finishDrag(screenTouch: ScreenTouch) {
      moveDrag(screenTouch);
      const preview = dragPreview.getValue() ?? {};
      const {plot, selectedIds} = preview;
      if (plot) {
        editorRef.current.edit(() => plot);
      }
      if (selectedIds) {
        editorRef.current.select(selectedIds);
      }
      drag?.onFinish?.(preview);
      cancelDrag();
    },
    handleTap(screenTouch: ScreenTouch) {
      editorRef.current.toolRef.current?.onTap?.(toTouch(screenTouch));
    },
  };
}
