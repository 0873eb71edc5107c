import type {FixtureType} from '../fixtures/FixtureType';
import {GENERIC_FIXTURES} from '../fixtures/genericFixtures';
import type {Device} from '../network/records';
import type {PatchEntry} from '../patch/records';
import type {SymbolElement} from './elements';
import type {PlotContext} from './PlotContext';
import {getSymbolDefinition} from './symbols/catalog';

export const FIXTURE_TEXT_FIELDS = [
  'label',
  'fixtureNumber',
  'unitNumber',
  'color',
  'circuit',
] as const;
export type FixtureTextField = (typeof FIXTURE_TEXT_FIELDS)[number];

/** What a symbol stands for, read from its linked records where it has them. */
export interface SymbolProperties extends Pick<
  PatchEntry,
  FixtureTextField | 'modeName'
> {
  entry?: PatchEntry;
  device?: Device;
  fixtureType?: FixtureType;
  typeName: string;
  weightKg: number | null;
  powerWatts: number | null;
}

/** A patched dimmer does not say which kind of fixture it powers. */
export function isConventional(entry: PatchEntry): boolean {
  return entry.fixtureTypeId === GENERIC_FIXTURES.dimmer.id;
}

export function getSymbolName(symbolId: string, context: PlotContext): string {
  return (
    context.customSymbols[symbolId]?.name ?? getSymbolDefinition(symbolId).name
  );
}

/** A symbol whose patch entry is deleted counts as unpatched until the entry is restored. */
export function getSymbolProperties(
  symbol: SymbolElement,
  context: PlotContext,
): SymbolProperties {
  const storedEntry = context.patchEntries[symbol.patchEntryId ?? ''];
  const entry = storedEntry?.deletedAt === null ? storedEntry : undefined;
  const device: Device | undefined = context.devices[symbol.deviceId ?? ''];
  const fields = entry ?? symbol.fixture ?? {};
  const fixtureType: FixtureType | undefined =
    context.fixtureTypes[fields.fixtureTypeId ?? ''];
  // "Dimmer" says less about a conventional fixture than its symbol does.
  const modelName = fixtureType?.source === 'generic' ? '' : fixtureType?.name;
  return {
    entry,
    device,
    fixtureType,
    label: entry?.label ?? device?.name ?? symbol.text,
    fixtureNumber: fields.fixtureNumber ?? '',
    unitNumber: fields.unitNumber ?? '',
    color: fields.color ?? '',
    circuit: fields.circuit ?? '',
    modeName: fields.modeName ?? '',
    typeName:
      modelName ||
      entry?.missingTypeName ||
      getSymbolName(symbol.symbolId, context),
    weightKg: symbol.weightKg ?? fixtureType?.weightKg ?? null,
    powerWatts: symbol.powerWatts ?? fixtureType?.powerWatts ?? null,
  };
}
