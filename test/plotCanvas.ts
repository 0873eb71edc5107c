import {act, fireEvent} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {addElements} from '../domain/plot/edits/addElements';
import type {PlotElement} from '../domain/plot/elements';
import {createPlot} from '../domain/plot/records';
import type {RecordBatch, RecordTables} from '../domain/records/tables';
import {saveRecords} from '../store/records/thunks';
import {flushUpdates, getVisibleScreen, launchApp} from './launchApp';

const CANVAS_SIZE = {width: 390, height: 600};

/** In screen points from the center of the canvas, where an empty plot has its origin at zoom 1. */
type Position = [x: number, y: number];

function toCanvasPoint([x, y]: Position) {
  return {x: x + CANVAS_SIZE.width / 2, y: y + CANVAS_SIZE.height / 2};
}

async function fireGesture(
  testId: string,
  events: Parameters<typeof fireGestureHandler>[1],
) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

export async function layOutCanvas(): Promise<void> {
  fireEvent(getVisibleScreen().getByLabelText('Plot canvas'), 'layout', {
    nativeEvent: {layout: CANVAS_SIZE},
  });
  await flushUpdates();
}

export function dragOnCanvas(start: Position, end: Position): Promise<void> {
  const endEvent = {
    ...toCanvasPoint(end),
    translationX: end[0] - start[0],
    translationY: end[1] - start[1],
  };
  return fireGesture('plot.pan', [
    {state: State.BEGAN, ...toCanvasPoint(start)},
    {state: State.ACTIVE, ...toCanvasPoint(start)},
    {state: State.ACTIVE, ...endEvent},
    {state: State.END, ...endEvent},
  ]);
}

export function tapCanvas(position: Position): Promise<void> {
  return fireGesture(
    'plot.tap',
    [State.BEGAN, State.ACTIVE, State.END].map(state => ({
      state,
      ...toCanvasPoint(position),
    })),
  );
}

/** Zooms about the top left corner. */
export function pinchCanvas(scale: number): Promise<void> {
  return fireGesture('plot.pinch', [
    {state: State.BEGAN, scale: 1},
    {state: State.ACTIVE, scale: 1},
    {state: State.ACTIVE, scale},
    {state: State.END, scale},
  ]);
}

/** Types into an inspector field and leaves it, which saves the text. */
export async function commitField(label: string, text: string): Promise<void> {
  const findInput = () =>
    getVisibleScreen()
      .getAllByLabelText(label)
      .find(element => 'onChangeText' in element.props)!;
  fireEvent.changeText(findInput(), text);
  fireEvent(findInput(), 'blur');
  await flushUpdates();
}

/** Opens the editor with one screen point to a plot unit. The plot belongs to the first show of records. */
export async function openPlotEditor(
  elements: PlotElement[] = [],
  records: RecordBatch = {},
) {
  const plot = createPlot({
    name: 'Test plot',
    showId: records.shows?.[0].id ?? null,
  });
  const app = await launchApp({
    records: {...records, plots: [plot, ...(records.plots ?? [])]},
  });
  await app.openScreen('PlotEditor', {plotId: plot.id});
  // Opening a plot with content would zoom to fit it.
  await layOutCanvas();
  await act(async () =>
    app.store.dispatch(saveRecords({plots: [addElements(plot, elements)]})),
  );
  await flushUpdates();
  const getTables = (): RecordTables => app.store.getState().records.tables;
  return {...app, getTables, getPlot: () => getTables().plots[plot.id]};
}
