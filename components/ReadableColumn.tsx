import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {READABLE_WIDTH, spacing} from '../helpers/tokens';

/** Centers a list on a tablet, at the width of a BottomBar's buttons. */
export function ReadableColumn({children}: PropsWithChildren) {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH + 2 * spacing.lg,
    alignSelf: 'center',
  },
});
