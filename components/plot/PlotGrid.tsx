import {StyleSheet, View} from 'react-native';
import type {Plot} from '../../domain/plot/records';
import {spacing} from '../../helpers/tokens';
import {List} from '../List';
import {usePictureColumnCount} from '../PictureTile';
import {PlotTile} from './PlotTile';

function renderTile({item}: {item: Plot}) {
  return (
    <View style={styles.cell}>
      <PlotTile key={item.id} plot={item} />
    </View>
  );
}

export function PlotGrid({
  plots,
  scrollResetKey,
}: {
  plots: readonly Plot[];
  scrollResetKey?: string;
}) {
  return (
    <List
      data={plots}
      scrollResetKey={scrollResetKey}
      numColumns={usePictureColumnCount()}
      keyExtractor={plot => plot.id}
      renderItem={renderTile}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - spacing.md / 2,
    paddingBottom: spacing.sm,
  },
  cell: {padding: spacing.md / 2},
});
