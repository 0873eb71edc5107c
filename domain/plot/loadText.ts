import round from 'lodash-es/round';
import type {LengthUnit} from '../units/length';
import {formatWeight} from '../units/weight';
import type {PowerLoad, RunLoad} from './loads';

const TEXT_SEPARATOR = ' · ';

export function joinTexts(
  texts: readonly (string | false | null | undefined)[],
): string {
  return texts.filter(Boolean).join(TEXT_SEPARATOR);
}

function formatUnknownCount(unknownCount: number): string {
  return unknownCount > 0 ? ` + ${unknownCount} unknown` : '';
}

export function formatWatts(watts: number): string {
  return `${Math.round(watts)} W`;
}

export function formatRunLoad(
  {structureKg, attachedKg, unknownCount}: RunLoad,
  unit: LengthUnit,
): string {
  return (
    formatWeight(structureKg + attachedKg, unit) +
    formatUnknownCount(unknownCount)
  );
}

export function formatPowerLoad({
  watts,
  amps,
  unknownCount,
}: PowerLoad): string {
  return (
    joinTexts([formatWatts(watts), amps !== null && `${round(amps, 1)} A`]) +
    formatUnknownCount(unknownCount)
  );
}
