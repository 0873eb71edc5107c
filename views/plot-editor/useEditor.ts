import {useMemo, useRef, useState} from 'react';
import {createObservable} from '../../domain/events/Observable';
import type {PlacedLabel} from '../../domain/plot/drawing/layoutLabels';
import {addElements} from '../../domain/plot/edits/addElements';
import {isEditable} from '../../domain/plot/hitTest';
import {listElements} from '../../domain/plot/plotIndex';
import type {Preview} from '../../domain/plot/Preview';
import type {Plot} from '../../domain/plot/records';
import {createScene} from '../../domain/plot/Scene';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {createEditHistory} from '../../store/plots/editHistory';
import {selectPlotContext} from '../../store/plots/selectors';
import {commitPlotBatch, editPlot} from '../../store/plots/thunks';
import {useCamera} from './canvas/useCamera';
import type {Editor, ToolHandlers, ToolName} from './Editor';

export function useEditor(plot: Plot): Editor {
  const dispatch = useAppDispatch();
  const context = useAppSelector(selectPlotContext);
  const scene = useMemo(() => createScene(plot, context), [context, plot]);
  const camera = useCamera(scene);
  const [history] = useState(() => dispatch(createEditHistory()));
  const [toolPreview] = useState(() => createObservable<Preview>({}));
  const [toolName, setToolName] = useState<ToolName>('select');
  const [activeLayerId, setActiveLayerId] = useState<string>();
  const [requestedIds, select] = useState<string[]>([]);
  const toolRef = useRef<ToolHandlers>(null);
  const labelsRef = useRef<PlacedLabel[]>([]);

  const selection = useMemo(
    () =>
      listElements(plot, requestedIds).filter(element =>
        isEditable(plot, element),
      ),
    [plot, requestedIds],
  );
  const selectedIds = useMemo(() => selection.map(({id}) => id), [selection]);
  const edit: Editor['edit'] = change =>
    dispatch(editPlot(history, plot.id, change));

  return {
    plot,
    context,
    scene,
    camera,
    history,
    edit,
    commit: createBatch =>
      dispatch(commitPlotBatch(history, plot.id, createBatch)),
    add(elements) {
      edit(latestPlot => addElements(latestPlot, elements, activeLayerId));
      select(elements.map(({id}) => id));
    },
    selection,
    selectedIds,
    select,
    activeLayerId,
    setActiveLayerId,
    toolName,
    setToolName,
    toolRef,
    toolPreview,
    labelsRef,
  };
}
