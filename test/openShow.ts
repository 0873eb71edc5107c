import {formatAddresses} from '../domain/patch/PatchFixture';
import {selectPatch} from '../store/patch/selectors';
import {launchApp} from './launchApp';
import {buildShowRecords, TEST_SHOW, type EntrySpec} from './patchBuilders';

/** Starts the app with one show, and opens its patch. */
export async function openShow(
  specs: EntrySpec[],
  options: Parameters<typeof launchApp>[0] = {},
) {
  const app = await launchApp({
    ...options,
    records: buildShowRecords(...specs),
  });
  await app.openScreen('Show', {showId: TEST_SHOW.id});
  const listEntries = () =>
    selectPatch(app.store.getState(), TEST_SHOW.id).fixtures.map(
      ({entry}) => entry,
    );
  return {
    ...app,
    listEntries,
    listAddresses: () => listEntries().map(formatAddresses),
  };
}
