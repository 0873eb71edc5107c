import type {FixtureType} from '../../domain/fixtures/FixtureType';

/** Returns the conventional file name, `Manufacturer@Name`, without its extension. */
export function getGdtfStem({manufacturer, name}: FixtureType): string {
  return manufacturer ? `${manufacturer}@${name}` : name;
}
