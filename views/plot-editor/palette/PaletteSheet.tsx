import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ChipRow} from '../../../components/Chip';
import {List} from '../../../components/List';
import {SearchBar} from '../../../components/SearchField';
import {Sheet} from '../../../components/sheets/Sheet';
import {NoResultsState} from '../../../components/states/NoResultsState';
import {StateView} from '../../../components/states/StateView';
import type {PatchEntry} from '../../../domain/patch/records';
import {isSymbol} from '../../../domain/plot/elements';
import type {Plot} from '../../../domain/plot/records';
import {getSymbolDefinition} from '../../../domain/plot/symbols/catalog';
import {SYMBOL_CATEGORIES} from '../../../domain/plot/symbols/SymbolDefinition';
import type {SymbolTemplate} from '../../../domain/plot/symbols/SymbolTemplate';
import {filterByQuery} from '../../../domain/text/search';
import {useIsWideLayout} from '../../../helpers/theme';
import {spacing} from '../../../helpers/tokens';
import type {EditorSheetProps} from '../Editor';
import {CustomSymbolButtons} from './CustomSymbolButtons';
import {paletteMessages} from './messages';
import {listPaletteItems, type PaletteCategory} from './paletteItems';
import {PaletteTile} from './PaletteTile';

const NO_ENTRIES: PatchEntry[] = [];

interface PaletteSheetProps extends EditorSheetProps {
  unplacedEntries?: PatchEntry[];
  /** Called after onClose. */
  onPick: (template: SymbolTemplate) => void;
}

/** The tray comes first, then the category that the plot used last. */
function listCategories(
  {elements, kind}: Plot,
  hasTray: boolean,
): PaletteCategory[] {
  const lastSymbol = elements.filter(isSymbol).pop();
  const kindCategory = kind === 'lighting' ? 'theatre' : kind;
  const firstCategory = lastSymbol
    ? getSymbolDefinition(lastSymbol.symbolId).category
    : kindCategory;
  const categories = new Set<PaletteCategory>([
    'tray',
    firstCategory,
    ...SYMBOL_CATEGORIES,
    'downloads',
  ]);
  return [...categories].slice(hasTray ? 0 : 1);
}

function EmptyCategory({category}: {category: PaletteCategory}) {
  const {formatMessage} = useIntl();
  const name = category === 'custom' ? 'noCustom' : 'noDownloads';
  return (
    <StateView
      icon={BulbOutlined}
      title={formatMessage(paletteMessages[`${name}Title`])}
      message={formatMessage(paletteMessages[`${name}Message`])}
    />
  );
}

export function PaletteSheet({
  editor: {plot, context},
  unplacedEntries = NO_ENTRIES,
  onPick,
  onClose,
}: PaletteSheetProps) {
  const {formatMessage} = useIntl();
  const {fontScale} = useWindowDimensions();
  const columnCount = Math.round(
    (useIsWideLayout() ? 4 : 3) / Math.max(fontScale, 1),
  );
  const [categories] = useState(() =>
    listCategories(plot, unplacedEntries.length > 0),
  );
  const [category, setCategory] = useState(categories[0]);
  const [query, setQuery] = useState('');
  const allItems = useMemo(
    () => listPaletteItems(context, unplacedEntries),
    [context, unplacedEntries],
  );
  const isSearching = query.trim() !== '';
  const items = isSearching
    ? filterByQuery(
        allItems,
        query,
        item => `${item.name} ${item.keywords ?? ''}`,
      )
    : allItems.filter(item => item.category === category);
  const emptyState = isSearching ? (
    <NoResultsState query={query} />
  ) : (
    <EmptyCategory category={category} />
  );

  function pickTemplate(template: SymbolTemplate) {
    onClose();
    onPick(template);
  }

  return (
    <Sheet
      isFullHeight
      title={formatMessage(paletteMessages.title)}
      onClose={onClose}>
      <SearchBar
        label={formatMessage(paletteMessages.search)}
        value={query}
        onChangeText={setQuery}
      />
      {!isSearching && (
        <ChipRow
          label={formatMessage(paletteMessages.category)}
          options={categories.map(value => ({
            value,
            label: formatMessage(paletteMessages[value], {
              count: unplacedEntries.length,
            }),
          }))}
          value={category}
          onChange={setCategory}
        />
      )}
      <List
        ListEmptyComponent={emptyState}
        ListFooterComponent={<CustomSymbolButtons onCreate={pickTemplate} />}
        ListFooterComponentStyle={styles.footer}
        data={items}
        numColumns={columnCount}
        scrollResetKey={`${category} ${query}`}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <PaletteTile
            item={item}
            onPress={() => pickTemplate(item.template)}
          />
        )}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.grid}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
  grid: {paddingHorizontal: spacing.md},
});
