import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {commonMessages} from '../../helpers/messages';
import {useColors} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {Button} from '../Button';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';
import {messages} from './messages';

interface LoadingStateProps {
  message?: string;
  /** 0..1. Without it, a spinner shows. */
  fraction?: number;
  onCancel?: () => void;
}

export function LoadingState({message, fraction, onCancel}: LoadingStateProps) {
  const {formatMessage} = useIntl();
  const colors = useColors();
  const label = message ?? formatMessage(messages.loading);
  return (
    <View style={styles.container}>
      {fraction === undefined ? (
        <ActivityIndicator
          aria-label={label}
          size="large"
          color={colors.accent}
        />
      ) : (
        <ProgressBar label={label} fraction={fraction} />
      )}
      {message ? (
        <Text variant="paragraph" color="textMuted" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {onCancel && (
        <Button
          label={formatMessage(commonMessages.cancel)}
          onPress={onCancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  message: {textAlign: 'center'},
});
