import {StyleSheet, View} from 'react-native';
import {READABLE_WIDTH, spacing} from '../helpers/tokens';
import type {ChoiceProps} from './Option';
import {SegmentedControl} from './SegmentedControl';

/** A segmented control fixed below the top bar, which switches the whole screen. */
export function ModeBar<Value>(props: ChoiceProps<Value>) {
  return (
    <View style={styles.bar}>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
