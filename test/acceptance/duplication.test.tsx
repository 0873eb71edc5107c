import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {selectOwnedRecords} from '../../store/imports/selectShowContents';
import {selectRecords} from '../../store/records/selectors';
import {buildCompleteShow, SHOW_ID} from '../builders/show';
import {getVisibleScreen, launchApp, press} from '../launchApp';

test('acceptance 10: a duplicate of a show with cues and plots has equal counts', async () => {
  const {store} = await launchApp({
    records: await buildCompleteShow(createMemoryFileStore()),
  });
  function countRecords(showId: string) {
    const {patchEntries, palettes, presets, effects, cues, plots} =
      selectOwnedRecords(store.getState(), showId);
    return [patchEntries, palettes, presets, effects, cues, plots].map(
      records => records.length,
    );
  }

  await press('All shows');
  await press(/for .?Hamlet/);
  await press('Duplicate');
  await getVisibleScreen().findByText('Hamlet copy');

  const copy = selectRecords(store.getState(), 'shows').find(
    show => show.name === 'Hamlet copy',
  );
  expect(countRecords(SHOW_ID)).toEqual([2, 1, 1, 1, 1, 1]);
  expect(countRecords(copy!.id)).toEqual(countRecords(SHOW_ID));
});
