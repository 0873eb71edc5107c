import times from 'lodash-es/times';
import type {PatchFixture} from './PatchFixture';

export const MAX_FIXTURE_NUMBER = 999_999_999;

const LAST_NUMBER_PATTERN = /\d{1,9}(?=\D*$)/;
const TRAILING_NUMBER_PATTERN = /\d$/;
const INTEGER_PATTERN = /^\d{1,9}$/;

/** Adds increment to the last number in text, keeping its leading zeros. */
export function incrementText(text: string, increment: number): string {
  return text.replace(LAST_NUMBER_PATTERN, digits =>
    String(Number(digits) + increment).padStart(digits.length, '0'),
  );
}

/** "Spot" gives Spot 1, Spot 2, and "Spot 7" gives Spot 7, Spot 8. A single label stays as typed. */
export function createLabels(label: string, count: number): string[] {
  const needsNumber =
    count > 1 && label !== '' && !TRAILING_NUMBER_PATTERN.test(label);
  const firstLabel = needsNumber ? `${label} 1` : label;
  return times(count, index => incrementText(firstLabel, index));
}

export function getNextFixtureNumber(
  fixtures: readonly PatchFixture[],
): number {
  return fixtures
    .map(({entry}) => entry.fixtureNumber)
    .filter(fixtureNumber => INTEGER_PATTERN.test(fixtureNumber))
    .reduce(
      (next, fixtureNumber) => Math.max(next, Number(fixtureNumber) + 1),
      1,
    );
}
