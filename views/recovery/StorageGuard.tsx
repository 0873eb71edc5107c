import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {LoadingState} from '../../components/states/LoadingState';
import {commonMessages} from '../../helpers/messages';
import {spacing} from '../../helpers/tokens';
import {useObservable} from '../../helpers/useObservable';
import type {Persistence} from '../../store/persistence/Persistence';
import {messages} from './messages';
import {Recovery} from './Recovery';

/** Renders children once the stored state has loaded, below a banner while writes fail. */
export function StorageGuard({
  persistence,
  children,
}: PropsWithChildren<{persistence: Persistence}>) {
  const {formatMessage} = useIntl();
  const status = useObservable(persistence.status);

  if (status.kind === 'loading') {
    return <LoadingState />;
  }
  if (status.kind === 'loadFailed') {
    return <Recovery error={status.error} persistence={persistence} />;
  }
  return (
    <>
      {status.kind === 'writeFailed' && (
        <View style={styles.banner}>
          <Banner
            tone="danger"
            title={formatMessage(messages.writeFailedTitle)}
            message={formatMessage(messages.writeFailedMessage)}
            action={{
              label: formatMessage(commonMessages.retry),
              onPress: persistence.retry,
            }}
          />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
