import {useState} from 'react';
import type {DrawHandlers} from '../../../components/media/drawGesture';
import {createObservable} from '../../../domain/events/Observable';
import type {MarkupSurface} from '../../../domain/scout/markup/surface';
import {
  extendGesture,
  startGesture,
  type MarkupGesture,
  type MarkupTool,
} from '../../../domain/scout/markup/tools';
import type {ScoutBlock} from '../../../domain/scout/records';
import {useObservable} from '../../../helpers/useObservable';

/** Present while a touch on a block draws. */
export interface Drawing {
  tool: MarkupTool;
  saveGesture(blockId: string, gesture: MarkupGesture): void;
}

/** Returns a block's markup with the stroke in progress. One touch is saved as one edit. */
export function useDrawing(
  block: ScoutBlock,
  surface: MarkupSurface,
  drawing: Drawing | undefined,
) {
  // Several touch events can arrive between two renders.
  const [activeGesture] = useState(() =>
    createObservable<MarkupGesture | null>(null),
  );
  const markup = useObservable(activeGesture)?.markup ?? block.markup;

  const drawHandlers: DrawHandlers | undefined = drawing && {
    onStart(point) {
      activeGesture.setValue(
        startGesture(
          {tool: drawing.tool, surface, markup: block.markup},
          point,
        ),
      );
    },
    onMove(point) {
      const gesture = activeGesture.getValue();
      activeGesture.setValue(gesture && extendGesture(gesture, point));
    },
    onEnd() {
      const gesture = activeGesture.getValue();
      if (gesture) {
        drawing.saveGesture(block.id, gesture);
        activeGesture.setValue(null);
      }
    },
    onCancel: () => activeGesture.setValue(null),
  };
  return {markup, drawHandlers};
}
