import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLayoutSize} from '../../helpers/useLayoutSize';

const MIN_HEIGHT = 380;

/** Gives children the free height. In landscape or with large text, it scrolls rather than crush the faders. */
export function MinHeightArea({children}: PropsWithChildren) {
  const {height, onLayout} = useLayoutSize();
  const minHeight = MIN_HEIGHT * Math.sqrt(useWindowDimensions().fontScale);
  return (
    <ScrollView
      onLayout={onLayout}
      scrollEnabled={height < minHeight}
      style={styles.area}>
      <View style={{height: Math.max(height, minHeight)}}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({area: {flex: 1}});
