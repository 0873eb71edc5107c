import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../helpers/useLayoutSize';

const MIN_HEIGHT = 320;

/** Gives children the free height. Below MIN_HEIGHT it scrolls rather than crush the faders. */
export function MinHeightArea({children}: PropsWithChildren) {
  const {height, onLayout} = useLayoutSize();
  return (
    <ScrollView
      onLayout={onLayout}
      scrollEnabled={height < MIN_HEIGHT}
      style={styles.area}>
      <View style={{height: Math.max(height, MIN_HEIGHT)}}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({area: {flex: 1}});
