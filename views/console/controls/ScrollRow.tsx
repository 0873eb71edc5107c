import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../../helpers/tokens';

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});

export const SCROLL_ROW_PROPS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  style: styles.row,
  contentContainerStyle: styles.content,
} as const;

/** A row of controls that scrolls to the screen's edges. */
export function ScrollRow({children}: PropsWithChildren) {
  return <ScrollView {...SCROLL_ROW_PROPS}>{children}</ScrollView>;
}
