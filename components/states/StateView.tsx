import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles} from '../../helpers/theme';
import {PILL_RADIUS, spacing, type ColorName} from '../../helpers/tokens';
import {Button, type ButtonProps} from '../Button';
import {Icon} from '../icons/Icon';
import type {IconDefinition} from '../icons/iconShape';
import {Text} from '../Text';

export interface StateViewProps extends PropsWithChildren {
  icon: IconDefinition;
  iconColor?: ColorName;
  title: string;
  /** The cause, and what to do next. */
  message: string;
  actions?: ButtonProps[];
}

/** Fills the space of missing content. Use it directly for an empty state. */
export function StateView({
  icon,
  iconColor = 'accent',
  title,
  message,
  actions = [],
  children,
}: StateViewProps) {
  const styles = useThemedStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <View style={styles.content}>
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={40} color={iconColor} />
        </View>
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
        <Text variant="paragraph" color="textMuted" style={styles.text}>
          {message}
        </Text>
        {children}
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  content: {
    width: '100%',
    maxWidth: 380,
    alignItems: 'center',
    gap: spacing.md,
  },
  iconCircle: {
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surface,
  },
  text: {maxWidth: '100%', textAlign: 'center'},
  actions: {
    minWidth: 200,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
}));
