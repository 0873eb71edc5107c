import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsWideLayout} from '../helpers/theme';
import {spacing} from '../helpers/tokens';

/** Two columns on a tablet, and one above the other on a phone. */
export function Columns({
  first,
  second,
}: {
  first: ReactNode;
  second: ReactNode;
}) {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.lg},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
