import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {createThemedStyles} from '../helpers/theme';
import {CORNER_RADIUS, spacing} from '../helpers/tokens';

export function Card({style, ...props}: ViewProps) {
  const styles = useThemedStyles();
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

/** A card of rows with a hairline between them. */
export function RowGroup({children}: PropsWithChildren) {
  const styles = useThemedStyles();
  return (
    <View style={styles.surface}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separator}>{child}</View>
      ))}
    </View>
  );
}

/** The hairline between list rows. Pass it as ItemSeparatorComponent. */
export function Separator() {
  return <View style={useThemedStyles().separator} />;
}

const useThemedStyles = createThemedStyles(colors => ({
  surface: {
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: {padding: spacing.md, gap: spacing.md},
  separator: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
