import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createShow} from '../../domain/patch/records';
import type {RecordBatch} from '../../domain/records/tables';
import type {ScreenProps} from '../../services/screens';
import {
  selectConsoleRecords,
  type ConsoleTableName,
} from '../../store/console/selectors';
import {getVisibleScreen, launchApp, press} from '../launchApp';
import {readNextFrame, turnOutputOn} from './screenActions';
import {
  createTestCue,
  createTestEntry,
  SPOT_TYPE,
  TEST_SHOW_ID,
} from './testRig';

const {rgb} = GENERIC_FIXTURES;
/** The par is on slots 1-3. The spot's dimmer is slot 4, its gobo 9 and its control 10. */
export const SHOW_RECORDS = {
  shows: [createShow({id: TEST_SHOW_ID, name: 'Gala'})],
  fixtureTypes: [rgb, SPOT_TYPE],
  patchEntries: [
    createTestEntry(rgb, '1/1', {id: 'par', fixtureNumber: '1', label: 'Par'}),
    createTestEntry(SPOT_TYPE, '1/4', {
      id: 'spot',
      fixtureNumber: '2',
      label: 'Key',
      positionName: 'FOH',
    }),
  ],
};
export const CUES = [0.2, 1].map((Dimmer, sortIndex) =>
  createTestCue({
    name: `Scene ${sortIndex + 1}`,
    sortIndex,
    levels: {par: {Dimmer}},
  }),
);

export async function openConsole(
  records: RecordBatch = SHOW_RECORDS,
  props: ScreenProps['Console'] = {},
) {
  const app = await launchApp({records});
  await app.openScreen('Console', props);
  const {transport} = app.services;
  return {
    ...app,
    transport,
    readSlots: (slotCount: number) => readNextFrame(transport, slotCount),
    listRecords: <Name extends ConsoleTableName>(tableName: Name) =>
      selectConsoleRecords(app.store.getState(), tableName, TEST_SHOW_ID),
  };
}

/** The selected fixture is located, and the output is live. */
export async function openLiveConsole(
  ...parameters: Parameters<typeof openConsole>
) {
  const app = await openConsole(...parameters);
  await press('Locate');
  await turnOutputOn();
  return app;
}

/** The output is live with no levels. Opening on the pane skips rendering the faders. */
export async function openLivePane(initialPane: 'looks' | 'cues') {
  const records = {...SHOW_RECORDS, presets: [CUES[0]], cues: CUES};
  const app = await openConsole(records, {initialPane});
  await turnOutputOn();
  return app;
}

export function expectText(text: string | RegExp) {
  expect(getVisibleScreen().getByText(text)).toBeOnTheScreen();
}
