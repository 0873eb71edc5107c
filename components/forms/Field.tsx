import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../helpers/theme';
import {CONTROL_HEIGHT, CORNER_RADIUS, spacing} from '../../helpers/tokens';
import {Text} from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const styles = useFieldStyles();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** Short fields side by side. */
export function FieldRow({children}: PropsWithChildren) {
  const styles = useFieldStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={styles.cell}>{child}</View> : null,
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  row: {flexDirection: 'row', gap: spacing.sm},
  value: {flex: 1, paddingVertical: spacing.xs},
  cell: {flex: 1},
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focusedBox: {borderColor: colors.accent},
  invalidBox: {borderColor: colors.danger},
}));
