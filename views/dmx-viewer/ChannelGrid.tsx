import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {List} from '../../components/List';
import {SLOT_COUNT} from '../../domain/patch/address';
import {spacing} from '../../helpers/tokens';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {ChannelCell} from './ChannelCell';
import {LIVE_DRAW_DISTANCE, useViewerLayout} from './useViewerLayout';
import type {SlotSelection} from './ViewerControls';

/** Each cell subscribes to its own level, so a paint does not render the list. */
export function ChannelGrid({
  viewer,
  selectedIndex,
  onSelectSlot,
}: SlotSelection) {
  const {levelDisplay} = useAppSelector(selectSettings);
  const {columnCount} = useViewerLayout();
  const rows = useMemo(
    () => chunk(range(SLOT_COUNT), columnCount),
    [columnCount],
  );
  return (
    <View role="grid" style={styles.grid}>
      <List
        data={rows}
        renderItem={({item: slotIndexes}) => (
          <View style={styles.row}>
            {slotIndexes.map((slotIndex, column) => (
              <ChannelCell
                key={column}
                viewer={viewer}
                slotIndex={slotIndex}
                levelDisplay={levelDisplay}
                columnCount={columnCount}
                isSelected={slotIndex === selectedIndex}
                onPress={onSelectSlot}
              />
            ))}
          </View>
        )}
        drawDistance={LIVE_DRAW_DISTANCE}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
  content: {paddingHorizontal: spacing.lg - 1, paddingBottom: spacing.md},
  row: {flexDirection: 'row'},
});
