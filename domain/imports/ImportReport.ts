import keyBy from 'lodash-es/keyBy';
import {createPatch, type Patch} from '../patch/Patch';
import {
  getShortName,
  getTypeName,
  type PatchFixture,
  type TypeIssue,
} from '../patch/PatchFixture';
import type {PatchWarning} from '../patch/warnings';
import type {Task} from '../tasks/Task';
import type {ImportedShow} from './ShowContents';

export type FindingKind =
  | PatchWarning['kind']
  | TypeIssue
  | 'ambiguousFootprint'
  | 'partlyPatched'
  | 'unpatched';

/** One reason why imported fixtures need attention. */
export interface Finding {
  kind: FindingKind;
  fixtureCount: number;
  /** The distinct types for a type issue, and otherwise the fixtures. */
  names: string[];
}

/** From the most to the least urgent. */
const FINDING_KINDS: FindingKind[] = [
  'overlap',
  'overflow',
  'missingType',
  'unmatchedMode',
  'placeholder',
  'ambiguousFootprint',
  'partlyPatched',
  'unpatched',
];

function hasFinding(
  patch: Patch,
  fixture: PatchFixture,
  kind: FindingKind,
): boolean {
  const {entry, footprint, mode, typeIssue} = fixture;
  switch (kind) {
    case 'overlap':
    case 'overflow':
      return (
        patch.warningsByEntryId
          .get(entry.id)
          ?.some(warning => warning.kind === kind) ?? false
      );
    case 'ambiguousFootprint':
      return mode?.strictFootprint !== undefined;
    case 'partlyPatched':
      return (
        entry.addresses.length > 0 &&
        entry.addresses.length < (mode?.breaks.length ?? 0)
      );
    case 'unpatched':
      return entry.addresses.length === 0 && footprint !== 0;
    default:
      return typeIssue === kind;
  }
}

function createFinding(patch: Patch, kind: FindingKind): Finding {
  const fixtures = patch.fixtures.filter(fixture =>
    hasFinding(patch, fixture, kind),
  );
  const names = fixtures.map(fixture =>
    fixture.typeIssue === kind || kind === 'ambiguousFootprint'
      ? getTypeName(fixture)
      : getShortName(fixture),
  );
  return {
    kind,
    fixtureCount: fixtures.length,
    names: [...new Set(names)].filter(Boolean),
  };
}

export interface TypeUsage {
  /** The first fixture of this type and mode. */
  fixture: PatchFixture;
  fixtureCount: number;
}

/** Counts fixtures by type and mode, the most numerous first. */
function listTypeUsages({fixtures}: Patch): TypeUsage[] {
  const usages = new Map<string, TypeUsage>();
  for (const fixture of fixtures) {
    const {fixtureTypeId, missingTypeName, modeName} = fixture.entry;
    const key = `${fixtureTypeId ?? missingTypeName}\n${modeName}`;
    const usage = usages.get(key) ?? {fixture, fixtureCount: 0};
    usage.fixtureCount += 1;
    usages.set(key, usage);
  }
  return [...usages.values()].sort(
    (first, second) => second.fixtureCount - first.fixtureCount,
  );
}

/** What the user reviews before adding a show. */
export interface ImportReport extends ImportedShow {
  patch: Patch;
  findings: Finding[];
  typeUsages: TypeUsage[];
}

export async function createImportReport(
  imported: ImportedShow,
  task: Task,
): Promise<ImportReport> {
  const {patchEntries, fixtureTypes} = imported.contents;
  await task.yieldIfDue();
  const patch = createPatch(patchEntries, keyBy(fixtureTypes, 'id'));
  const findings: Finding[] = [];
  for (const kind of FINDING_KINDS) {
    await task.yieldIfDue();
    findings.push(createFinding(patch, kind));
  }
  return {
    ...imported,
    patch,
    findings: findings.filter(({fixtureCount}) => fixtureCount > 0),
    typeUsages: listTypeUsages(patch),
  };
}
