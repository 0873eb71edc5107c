import round from 'lodash-es/round';
import type {Patch} from '../../patch/Patch';
import type {PatchFixture} from '../../patch/PatchFixture';
import type {Show} from '../../patch/records';
import {sumFixtures, type Total} from '../../patch/totals';
import {sortNaturally} from '../../text/naturalOrder';
import {WEIGHT_UNITS} from '../../units/weight';
import type {Report} from '../Report';

export type WeightUnit = 'kg' | 'lb';

export interface PatchReportSource {
  show: Show;
  patch: Patch;
  weightUnit: WeightUnit;
}

export interface FixtureGroup {
  /** Empty for the fixtures that have no value. */
  name: string;
  fixtures: PatchFixture[];
}

/** Returns the groups in natural order of name, with the unnamed group last. */
export function groupFixtures(
  fixtures: readonly PatchFixture[],
  getName: (fixture: PatchFixture) => string,
): FixtureGroup[] {
  const groups = new Map<string, FixtureGroup>();
  for (const fixture of fixtures) {
    const name = getName(fixture);
    const group = groups.get(name) ?? {name, fixtures: []};
    group.fixtures.push(fixture);
    groups.set(name, group);
  }
  return sortNaturally([...groups.values()], ({name}) => name || '\uffff');
}

export function describeCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Rounds to one decimal place. */
export function convertWeight(
  weightKg: number,
  weightUnit: WeightUnit,
): number {
  return round(
    weightUnit === 'kg' ? weightKg : weightKg / WEIGHT_UNITS.feet.kilograms,
    1,
  );
}

function describeTotal(
  {value, unknownCount}: Total,
  formatValue: (value: number) => string,
): string[] {
  if (value === null) {
    return [];
  }
  return [
    formatValue(value) +
      (unknownCount > 0 ? ` (leaves out ${unknownCount})` : ''),
  ];
}

/** Returns text such as "12 fixtures · 174 kg (leaves out 2) · 5400 W". */
export function describeLoad(
  fixtures: readonly PatchFixture[],
  weightUnit: WeightUnit,
): string {
  return [
    describeCount(fixtures.length, 'fixture'),
    ...describeTotal(
      sumFixtures(fixtures, 'weightKg'),
      weightKg => `${convertWeight(weightKg, weightUnit)} ${weightUnit}`,
    ),
    ...describeTotal(
      sumFixtures(fixtures, 'powerWatts'),
      watts => `${round(watts)} W`,
    ),
  ].join(' · ');
}

export function createHeading(
  title: string,
  {show, patch}: PatchReportSource,
): Pick<Report, 'title' | 'subject' | 'revision' | 'details'> {
  return {
    title,
    subject: show.name,
    revision: show.revision,
    details: [
      show.venue,
      show.designer,
      describeCount(patch.fixtures.length, 'fixture'),
      describeCount(patch.universes.length, 'universe'),
      patch.warnings.length > 0
        ? describeCount(patch.warnings.length, 'address conflict')
        : '',
    ].filter(Boolean),
  };
}
