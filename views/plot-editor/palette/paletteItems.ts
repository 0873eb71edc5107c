import {getFixtureTypeTitle} from '../../../domain/fixtures/FixtureType';
import {
  formatAddresses,
  getFixtureTitle,
  getTypeName,
  resolveFixture,
} from '../../../domain/patch/PatchFixture';
import type {PatchEntry} from '../../../domain/patch/records';
import {createEntryTemplate} from '../../../domain/plot/patchLinks';
import type {PlotContext} from '../../../domain/plot/PlotContext';
import {BUILT_IN_SYMBOLS} from '../../../domain/plot/symbols/catalog';
import {chooseSymbolId} from '../../../domain/plot/symbols/chooseSymbolId';
import type {SymbolCategory} from '../../../domain/plot/symbols/SymbolDefinition';
import {
  createTemplate,
  type SymbolTemplate,
} from '../../../domain/plot/symbols/SymbolTemplate';
import type {StoredRecord} from '../../../domain/records/StoredRecord';
import {sortNaturally} from '../../../domain/text/naturalOrder';

export type PaletteCategory = SymbolCategory | 'tray' | 'downloads';

export interface PaletteItem {
  id: string;
  category: PaletteCategory;
  name: string;
  caption?: string;
  keywords?: string;
  template: SymbolTemplate;
}

function listByName<Item extends StoredRecord & {name: string}>(
  table: Record<string, Item>,
): Item[] {
  return sortNaturally(
    Object.values(table).filter(item => item.deletedAt === null),
    item => item.name,
  );
}

export function listPaletteItems(
  context: PlotContext,
  unplacedEntries: readonly PatchEntry[],
): PaletteItem[] {
  return [
    ...BUILT_IN_SYMBOLS.map(({id, category, name, keywords}) => ({
      id,
      category,
      name,
      keywords,
      template: {symbolId: id},
    })),
    ...listByName(context.customSymbols).map(({id, name}): PaletteItem => ({
      id,
      category: 'custom',
      name,
      template: createTemplate(id, context),
    })),
    ...listByName(context.fixtureTypes)
      .filter(type => type.source !== 'generic')
      .map((type): PaletteItem => ({
        id: type.id,
        category: 'downloads',
        name: type.name,
        caption: type.manufacturer,
        keywords: getFixtureTypeTitle(type),
        template: {
          symbolId: chooseSymbolId(type),
          // With several modes, the choice waits until the fixture is patched.
          fixture: {
            fixtureTypeId: type.id,
            modeName: type.modes.length === 1 ? type.modes[0].name : '',
          },
        },
      })),
    ...unplacedEntries.map((entry): PaletteItem => {
      const fixture = resolveFixture(entry, context.fixtureTypes);
      return {
        id: entry.id,
        category: 'tray',
        name: getFixtureTitle(fixture),
        caption: formatAddresses(entry),
        keywords: `${getTypeName(fixture)} ${entry.positionName}`,
        template: createEntryTemplate(entry, context),
      };
    }),
  ];
}
