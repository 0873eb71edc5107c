import range from 'lodash-es/range';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {List} from '../../components/List';
import type {LevelGrid} from '../../domain/network/viewer/LevelTracker';
import {SLOT_COUNT} from '../../domain/patch/address';
import {spacing} from '../../helpers/tokens';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {ChannelCell} from './ChannelCell';
import type {LevelDisplay} from './levelText';
import {useViewerLayout} from './useViewerLayout';
import {useViewerState} from './useViewerState';
import type {SlotSelection} from './ViewerControls';

interface ChannelRowProps extends Omit<SlotSelection, 'viewer'> {
  grid: LevelGrid;
  /** The last row runs past SLOT_COUNT. */
  slotIndexes: number[];
  levelDisplay: LevelDisplay;
}

function isRowUnchanged(
  previous: ChannelRowProps,
  next: ChannelRowProps,
): boolean {
  return (
    previous.slotIndexes === next.slotIndexes &&
    previous.levelDisplay === next.levelDisplay &&
    previous.selectedIndex === next.selectedIndex &&
    next.slotIndexes.every(
      index =>
        previous.grid.levels[index] === next.grid.levels[index] &&
        previous.grid.highlights[index] === next.grid.highlights[index],
    )
  );
}

const ChannelRow = memo(
  ({
    grid,
    slotIndexes,
    levelDisplay,
    selectedIndex,
    onSelectSlot,
  }: ChannelRowProps) => (
    <View style={styles.row}>
      {slotIndexes.map((slotIndex, column) => (
        <View key={column} style={styles.column}>
          {slotIndex < SLOT_COUNT && (
            <ChannelCell
              slotIndex={slotIndex}
              level={grid.levels[slotIndex]}
              levelDisplay={levelDisplay}
              isChanged={grid.highlights[slotIndex] === 1}
              isSelected={slotIndex === selectedIndex}
              onPress={onSelectSlot}
            />
          )}
        </View>
      ))}
    </View>
  ),
  isRowUnchanged,
);

export function ChannelGrid({viewer, ...selection}: SlotSelection) {
  const grid = useViewerState(viewer, 'grid');
  const {levelDisplay} = useAppSelector(selectSettings);
  const {columnCount} = useViewerLayout();
  const rows = useMemo(
    () =>
      range(0, SLOT_COUNT, columnCount).map(first =>
        range(first, first + columnCount),
      ),
    [columnCount],
  );
  return (
    <List
      data={rows}
      renderItem={({item}) => (
        <ChannelRow
          {...selection}
          grid={grid}
          slotIndexes={item}
          levelDisplay={levelDisplay}
        />
      )}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg - 1, paddingBottom: spacing.md},
  row: {flexDirection: 'row'},
  column: {flex: 1, padding: 1},
});
