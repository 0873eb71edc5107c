import keyBy from 'lodash-es/keyBy';
import type {FixtureType} from '../../../domain/fixtures/FixtureType';
import type {ImportedShow} from '../../../domain/imports/ShowContents';
import type {DmxAddress} from '../../../domain/patch/address';
import {createPatch} from '../../../domain/patch/Patch';
import {getTypeName} from '../../../domain/patch/PatchFixture';
import {createTask} from '../../../domain/tasks/Task';
import {readGdtf} from '../../../formats/gdtf/readGdtf';
import {identifyFile} from '../../../formats/identifyFile';
import {readMvr} from '../../../formats/mvr/readMvr';
import {recognizeColumns} from '../../../formats/patch-list/columns';
import {readListRows} from '../../../formats/patch-list/readListRows';
import {readTable} from '../../../formats/patch-list/readTable';
import type {Table} from '../../../formats/patch-list/Table';
import {readShowfile} from '../../../formats/showfile/readShowfile';
import {describeImportError} from '../../../helpers/describeImportError';
import {createMemoryFileStore} from '../../stand-ins/core/MemoryFileStore';
import type {InspectedFile, Inspector} from '../Inspector';

function describeFixtureType({
  manufacturer,
  name,
  source,
  weightKg,
  powerWatts,
  modes,
}: FixtureType) {
  return {
    manufacturer,
    name,
    isPlaceholder: source === 'placeholder',
    weightKg,
    powerWatts,
    modes: modes.map(mode => ({
      name: mode.name,
      footprints: Object.fromEntries(
        mode.breaks.map(({dmxBreak, footprint}) => [dmxBreak, footprint]),
      ),
    })),
  };
}

function describeAddress([first]: (DmxAddress | undefined)[]) {
  return {universe: first?.universe ?? null, address: first?.address ?? null};
}

function describeShow({contents, unreadableFiles}: ImportedShow) {
  const {fixtures} = createPatch(
    contents.patchEntries,
    keyBy(contents.fixtureTypes, 'id'),
  );
  return {
    rows: fixtures.map(fixture => ({
      fixtureNumber: fixture.entry.fixtureNumber,
      fixtureType: getTypeName(fixture),
      mode: fixture.entry.modeName,
      ...describeAddress(fixture.entry.addresses),
      label: fixture.entry.label,
      footprint: fixture.footprint,
    })),
    warnings: unreadableFiles.map(
      ({name, error}) => `${name}: ${describeImportError(error)}`,
    ),
  };
}

async function describeTable(table: Table) {
  const mapping = recognizeColumns(table);
  if (mapping.address === undefined && mapping.typeName === undefined) {
    throw new Error(
      'No heading names an address or a fixture type. The app asks the user to choose the columns.',
    );
  }
  const {rows} = await readListRows(table, mapping, createTask());
  const warnings = rows
    .filter(row => row.invalidAddress)
    .map(
      row =>
        `row ${row.rowNumber}: cannot read the address "${row.invalidAddress}"`,
    );
  return {
    rows: rows.map(({fields, listedType, addresses}) => ({
      fixtureNumber: fields.fixtureNumber,
      fixtureType: listedType.typeName,
      mode: listedType.modeName,
      ...describeAddress(addresses),
      label: fields.label,
    })),
    warnings:
      mapping.address === undefined
        ? ['no heading names an address']
        : warnings,
  };
}

async function describeFile({name, bytes}: InspectedFile): Promise<object> {
  const fileStore = createMemoryFileStore(new Map([[name, bytes]]));
  const task = createTask();
  const file = await identifyFile(fileStore, {path: name, name}, task);
  switch (file.kind) {
    case 'gdtf':
      return describeFixtureType(await readGdtf(fileStore, name, task));
    case 'mvr':
      return describeShow(await readMvr(file.archive, name, task));
    case 'showfile':
      return describeShow(await readShowfile(file.archive, task));
    case 'patchList':
      return describeTable(await readTable(fileStore, name, task));
    default:
      throw new Error('It is in no format that inspect reads.');
  }
}

/** GDTF, MVR, showfiles and patch lists, through the import router. */
export const inspector: Inspector = {
  isFallback: true,
  canRead: () => true,
  read: file =>
    describeFile(file).catch(cause => {
      throw new Error(`${file.name}: ${describeImportError(cause)}`, {cause});
    }),
};
