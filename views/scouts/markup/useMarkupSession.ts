import isEqual from 'lodash-es/isEqual';
import {useCallback, useMemo, useState} from 'react';
import type {Mark} from '../../../domain/scout/markup/Mark';
import {
  INK_COLORS,
  INK_WIDTHS,
  type MarkupGesture,
  type MarkupTool,
} from '../../../domain/scout/markup/tools';
import {useAppDispatch} from '../../../store/hooks';
import {updateRecord} from '../../../store/records/thunks';
import type {Drawing} from './useDrawing';

interface MarkupEdit {
  blockId: string;
  previousMarkup: Mark[];
}

export type MarkupSession = ReturnType<typeof useMarkupSession>;

/** The chosen tool and the undo history of one screen's markup mode. */
export function useMarkupSession(startsActive = false) {
  const dispatch = useAppDispatch();
  const [isActive, setIsActive] = useState(startsActive);
  const [isScrolling, setIsScrolling] = useState(false);
  const [tool, setTool] = useState<MarkupTool>({
    kind: 'pen',
    color: INK_COLORS.red,
    width: INK_WIDTHS.medium,
  });
  const [edits, setEdits] = useState<MarkupEdit[]>([]);

  const saveGesture = useCallback(
    (blockId: string, {markup, initialMarkup}: MarkupGesture) => {
      if (!isEqual(markup, initialMarkup)) {
        dispatch(updateRecord('scoutBlocks', blockId, {markup}));
        setEdits(previousEdits => [
          ...previousEdits,
          {blockId, previousMarkup: initialMarkup},
        ]);
      }
    },
    [dispatch],
  );

  const drawing = useMemo(
    (): Drawing | undefined =>
      isActive && !isScrolling ? {tool, saveGesture} : undefined,
    [isActive, isScrolling, saveGesture, tool],
  );

  return {
    isActive,
    isScrolling,
    tool,
    drawing,
    canUndo: edits.length > 0,
    start() {
      setIsActive(true);
      setIsScrolling(false);
    },
    finish() {
      setIsActive(false);
      setEdits([]);
    },
    startScrolling: () => setIsScrolling(true),
    changeTool(changes: Partial<MarkupTool>) {
      // Choosing an ink means drawing with it.
      setTool({
        ...tool,
        kind: tool.kind === 'eraser' ? 'pen' : tool.kind,
        ...changes,
      });
      setIsScrolling(false);
    },
    undoEdit() {
      const {blockId, previousMarkup} = edits[edits.length - 1];
      dispatch(updateRecord('scoutBlocks', blockId, {markup: previousMarkup}));
      setEdits(edits.slice(0, -1));
    },
  };
}
