import mapValues from 'lodash-es/mapValues';
import {listTableRecords} from '../../domain/records/tables';
import {createFakeServices} from '../../test/fakes/createFakeServices';
import version1Rows from '../../test/inputs/version-1.stored-state.json';
import {openTestStore} from '../../test/openTestStore';

async function loadRows(rows: Record<string, string>) {
  const services = createFakeServices();
  await services.stateStorage.setMany(rows);
  const {store, persistence} = await openTestStore(services);
  await persistence.flush();
  return store.getState();
}

/** Decodes without the app's reader. No value of a sample has more than two rows. */
function decodeRows(rows: Record<string, string>, prefix: string) {
  return Object.keys(rows)
    .filter(key => key.startsWith(prefix) && !key.includes('#'))
    .map(key => ({
      name: key.slice(prefix.length),
      value: JSON.parse(rows[key].slice(2) + (rows[`${key}#1`] ?? '')),
    }));
}

describe('stored state version 1', () => {
  test('loads one record of every table', async () => {
    const {tables} = (await loadRows(version1Rows)).records;

    expect(mapValues(tables, table => Object.keys(table))).toMatchObject({
      cues: ['cue'],
      curves: ['curve'],
      customModifiers: ['modifier'],
      customSymbols: ['symbol'],
      devices: ['device'],
      effects: ['effect'],
      fileItems: ['file'],
      fixtureTypes: ['type'],
      folders: ['folder'],
      palettes: ['palette'],
      patchEntries: ['fixture'],
      photometricProfiles: ['profile'],
      plots: ['plot'],
      presets: ['preset'],
      scoutBlocks: ['block'],
      scouts: ['scout'],
      shows: ['show'],
    });
  });

  test('loads every field of every record and tombstone', async () => {
    const {tables, tombstones} = (await loadRows(version1Rows)).records;

    expect([
      ...listTableRecords(tables),
      ...Object.values(tombstones).map(tombstone => ({tombstone})),
    ]).toMatchObject(
      decodeRows(version1Rows, 'record/').map(({value}) => value),
    );
  });

  test.each(decodeRows(version1Rows, 'slice/'))(
    'loads the slice $name',
    async ({name, value}) => {
      expect(await loadRows(version1Rows)).toMatchObject({[name]: value});
    },
  );
});
