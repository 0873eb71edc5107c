import groupBy from 'lodash-es/groupBy';
import times from 'lodash-es/times';
import {buildFixtureType} from '../../domain/fixtures/buildFixtureType';
import {
  getFixtureTypeTitle,
  getModeFootprint,
  type FixtureMode,
  type FixtureType,
} from '../../domain/fixtures/FixtureType';
import {deriveId} from '../../domain/records/deriveId';
import {createSearchKey} from '../../domain/text/search';
import type {ListedType, ListRow} from './readListRows';

/** The rows of a list that describe their type and mode in the same words. */
export interface TypeGroup extends ListedType {
  key: string;
  fixtureCount: number;
}

export interface TypeMatch {
  fixtureType: FixtureType;
  /** The list's own text when it identifies no mode of the type. */
  modeName: string;
  /** True for a type that is built from the list's footprints. */
  isNew?: boolean;
}

/** By TypeGroup key. A group without a match is imported under its name alone. */
export type TypeMatches = Record<string, TypeMatch | undefined>;

export function getGroupKey({
  manufacturer,
  typeName,
  modeName,
  footprint,
}: ListedType): string {
  return `${manufacturer}\n${typeName}\n${modeName}\n${footprint}`;
}

export function listTypeGroups(rows: readonly ListRow[]): TypeGroup[] {
  const groups = new Map<string, TypeGroup>();
  for (const {listedType} of rows) {
    const key = getGroupKey(listedType);
    const group = groups.get(key) ?? {...listedType, key, fixtureCount: 0};
    group.fixtureCount += 1;
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function getListedTitle({manufacturer, typeName}: ListedType): string {
  return getFixtureTypeTitle({manufacturer, name: typeName}).trim();
}

/** Finds the mode by name, or else the only mode that the list's other facts allow. */
function findListedMode(
  {modes}: FixtureType,
  listed: ListedType,
): FixtureMode | undefined {
  const {modeName, footprint} = listed;
  const candidates = modes.filter(
    mode => footprint === null || getModeFootprint(mode) === footprint,
  );
  const modeKey = createSearchKey(modeName);
  const isOnlyChoice =
    candidates.length === 1 && (footprint !== null || modeName === '');
  return (
    candidates.find(({name}) => name.trim() === modeName) ??
    candidates.find(({name}) => createSearchKey(name) === modeKey) ??
    (isOnlyChoice ? candidates[0] : undefined)
  );
}

function createStoredTypeMatcher(fixtureTypes: readonly FixtureType[]) {
  const keyedTypes = fixtureTypes.map(fixtureType => ({
    fixtureType,
    keys: [fixtureType.name, fixtureType.longName]
      .filter(Boolean)
      .flatMap(name => [name, getFixtureTypeTitle({...fixtureType, name})])
      .map(createSearchKey),
  }));
  return (listed: ListedType): TypeMatch | undefined => {
    const key = createSearchKey(getListedTitle(listed));
    const candidates = keyedTypes
      .filter(({keys}) => keys.includes(key))
      .map(({fixtureType}) => ({
        fixtureType,
        mode: findListedMode(fixtureType, listed),
      }));
    // The list's footprint is worth more than a type that has no such mode.
    const best =
      candidates.find(({mode}) => mode) ??
      (listed.footprint ? undefined : candidates[0]);
    return (
      best && {
        fixtureType: best.fixtureType,
        modeName: best.mode?.name ?? listed.modeName,
      }
    );
  };
}

/** Builds one custom type, with plain channels, from groups that share a name and have footprints. */
function buildListedType(groups: TypeGroup[]): [string, TypeMatch][] {
  const modes = groups.map(({modeName, footprint}) => {
    const isUnique =
      modeName &&
      groups.filter(other => other.modeName === modeName).length === 1;
    return {
      name: isUnique ? modeName : `${modeName} ${footprint} ch`.trim(),
      channels:
        footprint === 1
          ? ['Dimmer']
          : times(footprint!, index => `Channel${index + 1}`),
    };
  });
  const fixtureType = buildFixtureType({
    id: deriveId(`list/${groups.map(({key}) => key).join('/')}`),
    manufacturer: groups[0].manufacturer,
    name: groups[0].typeName,
    modes,
  });
  return groups.map(({key}, index) => [
    key,
    {fixtureType, modeName: modes[index].name, isNew: true},
  ]);
}

/** Matches each group to one of fixtureTypes by name, or else to a new type of the listed footprint. */
export function matchTypes(
  groups: TypeGroup[],
  fixtureTypes: readonly FixtureType[],
): TypeMatches {
  const matchStoredType = createStoredTypeMatcher(fixtureTypes);
  const matches: TypeMatches = Object.fromEntries(
    groups.map(group => [group.key, matchStoredType(group)]),
  );
  const sizedGroups = groups.filter(
    ({key, typeName, footprint}) => !matches[key] && typeName && footprint,
  );
  const newMatches = Object.values(
    groupBy(sizedGroups, getListedTitle),
  ).flatMap(buildListedType);
  return {...matches, ...Object.fromEntries(newMatches)};
}
