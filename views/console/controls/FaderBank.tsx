import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {spacing} from '../../../helpers/tokens';
import {MIN_FADER_WIDTH} from './Fader';

const ITEM_WIDTH = MIN_FADER_WIDTH + spacing.sm;

interface FaderBankProps<Item> {
  items: readonly Item[];
  initialIndex?: number;
  getKey: (item: Item) => string;
  renderFader: (item: Item) => ReactElement;
}

/** A long row of faders. FlatList does not recycle them, so a drag can never pass to another. */
export function FaderBank<Item>({
  items,
  initialIndex,
  getKey,
  renderFader,
}: FaderBankProps<Item>) {
  return (
    <FlatList
      horizontal
      data={items}
      initialScrollIndex={initialIndex}
      getItemLayout={(_data, index) => ({
        index,
        length: ITEM_WIDTH,
        offset: index * ITEM_WIDTH,
      })}
      windowSize={5}
      contentContainerStyle={styles.content}
      keyExtractor={item => getKey(item)}
      renderItem={({item}) => (
        <View style={styles.item}>{renderFader(item)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg},
  item: {width: ITEM_WIDTH, flexDirection: 'row', paddingRight: spacing.sm},
});
