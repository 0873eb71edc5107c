import keyBy from 'lodash-es/keyBy';
import sortBy from 'lodash-es/sortBy';
import type {Patch} from '../patch/Patch';
import {applyPlotProperties} from '../plot/applyPlotProperties';
import type {Task} from '../tasks/Task';
import type {ShowContents} from './ShowContents';

/** Returns the patch of contents as its plots draw it. Where two plots show one fixture, the one changed last wins. */
export async function createPlottedPatch(
  patch: Patch,
  contents: ShowContents,
  task: Task,
): Promise<Patch> {
  await task.yieldIfDue();
  const context = {
    customSymbols: keyBy(contents.customSymbols, 'id'),
    devices: keyBy(contents.devices, 'id'),
    fixtureTypes: keyBy(contents.fixtureTypes, 'id'),
    patchEntries: keyBy(contents.patchEntries, 'id'),
    shows: {[contents.show.id]: contents.show},
    // No property that paperwork takes from a plot is a length.
    lengthUnit: 'meters' as const,
  };
  await task.yieldIfDue();
  return applyPlotProperties(
    patch,
    sortBy(contents.plots, 'updatedAt'),
    context,
  );
}
