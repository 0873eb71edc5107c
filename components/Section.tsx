import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../helpers/tokens';
import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function SectionHeader({title, trailing, style}: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="label" color="textMuted">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** A heading between the full-width rows of a list. */
export function ListHeader(props: Omit<SectionHeaderProps, 'style'>) {
  return <SectionHeader {...props} style={styles.listHeader} />;
}

export function Section({
  title,
  trailing,
  footer,
  style,
  children,
}: PropsWithChildren<SectionHeaderProps & {footer?: string}>) {
  return (
    <View style={[styles.section, style]}>
      <SectionHeader title={title} trailing={trailing} />
      {children}
      {footer ? (
        <Text variant="caption" color="textMuted">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  listHeader: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
