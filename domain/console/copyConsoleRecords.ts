import {createRecordFields} from '../records/StoredRecord';
import type {ConsoleRecords, Look, LookLevels} from './records';

type IdMap = ReadonlyMap<string, string>;

function mapIds(ids: readonly string[], newIds: IdMap): string[] {
  return ids.flatMap(id => newIds.get(id) ?? []);
}

function mapLevels(levels: LookLevels, newIds: IdMap): LookLevels {
  return Object.fromEntries(
    Object.entries(levels)
      .filter(([id]) => newIds.has(id))
      .map(([id, fixtureLevels]) => [newIds.get(id), {...fixtureLevels}]),
  );
}

/**
 * Copies records into the show showId under new ids. patchEntryIds maps each
 * old patch entry id to its copy; a reference that it lacks is dropped.
 */
export function copyConsoleRecords(
  records: ConsoleRecords,
  showId: string,
  patchEntryIds: IdMap,
): ConsoleRecords {
  const createFields = () => ({...createRecordFields(), showId});
  const effects = records.effects.map(effect => ({
    ...effect,
    ...createFields(),
    patchEntryIds: mapIds(effect.patchEntryIds, patchEntryIds),
  }));
  const effectIds = new Map(
    records.effects.map(({id}, index) => [id, effects[index].id]),
  );
  const copyLook = <Item extends Look>(look: Item): Item => ({
    ...look,
    ...createFields(),
    levels: mapLevels(look.levels, patchEntryIds),
    effectIds: mapIds(look.effectIds, effectIds),
  });
  return {
    palettes: records.palettes.map(palette => ({
      ...palette,
      ...createFields(),
      levels: mapLevels(palette.levels, patchEntryIds),
    })),
    presets: records.presets.map(copyLook),
    effects,
    cues: records.cues.map(copyLook),
  };
}
