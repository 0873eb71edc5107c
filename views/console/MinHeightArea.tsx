import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../helpers/useLayoutSize';

/** Gives children the free height. Below minHeight it scrolls rather than crush the faders. */
export function MinHeightArea({
  minHeight,
  children,
}: PropsWithChildren<{minHeight: number}>) {
  const {height, onLayout} = useLayoutSize();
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
