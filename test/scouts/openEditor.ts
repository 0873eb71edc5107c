import type {NewBlock} from '../../domain/scout/scouts';
import {selectTabContents} from '../../store/scouts/selectors';
import {launchApp} from '../launchApp';
import {buildScout} from './buildScout';

export async function openEditor(blocksByTab: Record<string, NewBlock[]>) {
  const {scout, blocks, records} = buildScout(blocksByTab);
  const app = await launchApp({records});
  await app.openScreen('ScoutEditor', {scoutId: scout.id});
  const listBlocks = (tabIndex = 0) =>
    selectTabContents(app.store.getState(), scout.id)[tabIndex].blocks;
  return {...app, scout, blocks, listBlocks};
}
