import keyBy from 'lodash-es/keyBy';
import {addElements} from '../domain/plot/edits/addElements';
import type {PlotElement} from '../domain/plot/elements';
import type {PlotContext} from '../domain/plot/PlotContext';
import {findElement} from '../domain/plot/plotIndex';
import {createPlot, type Plot} from '../domain/plot/records';
import {createScene} from '../domain/plot/Scene';
import type {RecordBatch} from '../domain/records/tables';

export {attachToRun, connectPorts} from '../dev/samples/plots/builders';

/** One unit of the plot is a centimeter. */
export function buildPlot(
  elements: PlotElement[],
  fields: Partial<Plot> = {},
): Plot {
  return addElements(
    createPlot({name: 'Test plot', scaleMetersPerUnit: 0.01, ...fields}),
    elements,
  );
}

export function buildContext(records: RecordBatch = {}): PlotContext {
  return {
    customSymbols: keyBy(records.customSymbols, 'id'),
    devices: keyBy(records.devices, 'id'),
    fixtureTypes: keyBy(records.fixtureTypes, 'id'),
    patchEntries: keyBy(records.patchEntries, 'id'),
    shows: keyBy(records.shows, 'id'),
    lengthUnit: 'meters',
  };
}

export function buildScene(elements: PlotElement[], fields?: Partial<Plot>) {
  return createScene(buildPlot(elements, fields), buildContext());
}

/** Returns the version of element that plot holds. */
export function getCurrent<Element extends PlotElement>(
  plot: Plot,
  element: Element,
): Element {
  return findElement(plot, element.id) as Element;
}

export function matchPoint(x: number, y: number) {
  return expect.objectContaining({x: expect.closeTo(x), y: expect.closeTo(y)});
}
