import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../../helpers/tokens';

/** A row of controls that scrolls to the screen's edges. */
export function ScrollRow({
  label,
  children,
}: PropsWithChildren<{label?: string}>) {
  return (
    <ScrollView
      horizontal
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
