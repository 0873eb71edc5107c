import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {READABLE_WIDTH, spacing} from '../helpers/tokens';

/** The padded, scrolling body of a screen. */
export function ScrollContent({
  isFullWidth,
  children,
}: PropsWithChildren<{isFullWidth?: boolean}>) {
  return (
    <ScrollView
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !isFullWidth && styles.readable]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.md},
  readable: {
    width: '100%',
    maxWidth: READABLE_WIDTH + 2 * spacing.lg,
    alignSelf: 'center',
  },
});
