import type {FixtureType} from '../../domain/fixtures/FixtureType';
import type {Patch} from '../../domain/patch/Patch';
import {
  getShortName,
  getTypeName,
  type PatchFixture,
} from '../../domain/patch/PatchFixture';
import {formatSlotRange} from '../../domain/patch/slotSpans';
import {
  MAX_LISTED_WARNING_COUNT,
  type PatchWarning,
} from '../../domain/patch/warnings';
import {intl} from '../../helpers/intl';
import {describeModeFootprint, getModeLabel} from '../fixtures/fixtureText';
import type {Option} from '../Option';
import {patchMessages} from './messages';

const SEPARATOR = ' · ';

export function describeWarning(warning: PatchWarning, patch: Patch): string {
  if (warning.kind === 'overflow') {
    return intl.formatMessage(patchMessages.overflow, {
      endAddress: warning.endAddress,
    });
  }
  const name = getShortName(patch.fixturesById.get(warning.otherEntryId)!);
  return intl.formatMessage(
    warning.otherEntryId === warning.entryId
      ? patchMessages.ownOverlap
      : patchMessages.overlap,
    {
      name: name || intl.formatMessage(patchMessages.unnamed),
      slots: formatSlotRange(warning),
    },
  );
}

/** Returns the overlaps and overflows of one fixture, one a line. Empty when it has none. */
export function describeWarnings(patch: Patch, entryId: string): string {
  const warnings = patch.warningsByEntryId.get(entryId) ?? [];
  const text = warnings
    .slice(0, MAX_LISTED_WARNING_COUNT)
    .map(warning => describeWarning(warning, patch))
    .join('\n');
  return warnings.length > MAX_LISTED_WARNING_COUNT
    ? `${text}, ${intl.formatMessage(patchMessages.moreWarnings)}`
    : text;
}

/** Returns "Basic · 16 ch". The reason takes the place of an unknown footprint. */
export function describeMode({
  entry,
  typeIssue,
  footprint,
}: PatchFixture): string {
  return [
    entry.modeName.trim(),
    intl.formatMessage(patchMessages[typeIssue ?? 'footprint'], {footprint}),
  ]
    .filter(Boolean)
    .join(SEPARATOR);
}

export function describeTypeAndMode(fixture: PatchFixture): string {
  return [getTypeName(fixture), describeMode(fixture)]
    .filter(Boolean)
    .join(SEPARATOR);
}

/** Each value is an index into type.modes. */
export function listModeOptions(type: FixtureType): Option<number>[] {
  return type.modes.map((mode, index) => ({
    value: index,
    label: getModeLabel(mode) + SEPARATOR + describeModeFootprint(type, mode),
  }));
}

/** Empty unless the fixture check found a fault. */
export function describeFault({entry}: PatchFixture): string {
  return entry.fixtureCheckStatus === 'fault'
    ? [intl.formatMessage(patchMessages.fault), entry.fixtureCheckNote]
        .filter(Boolean)
        .join(': ')
    : '';
}

export function getDisplayLabel(fixture: PatchFixture): string {
  return (
    fixture.entry.label ||
    getTypeName(fixture) ||
    intl.formatMessage(patchMessages.unnamed)
  );
}

/** Returns "148 fixtures · 6 universes". */
export function describePatchSize({fixtures, universes}: Patch): string {
  return [
    intl.formatMessage(patchMessages.fixtureCount, {count: fixtures.length}),
    universes.length > 0 &&
      intl.formatMessage(patchMessages.universeCount, {
        count: universes.length,
      }),
  ]
    .filter(Boolean)
    .join(SEPARATOR);
}
