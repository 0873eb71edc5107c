import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../helpers/theme';
import {READABLE_WIDTH, spacing} from '../helpers/tokens';
import {ButtonRow} from './ButtonRow';

/** A screen's main actions, within reach of the thumb. */
export function BottomBar({children}: PropsWithChildren) {
  const styles = useThemedStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: {width: '100%', maxWidth: READABLE_WIDTH},
}));
