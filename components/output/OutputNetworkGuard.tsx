import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Output} from '../../domain/console/output/Output';
import {spacing} from '../../helpers/tokens';
import {useObservable} from '../../helpers/useObservable';
import {useServices} from '../../services/useServices';
import {Banner} from '../Banner';
import {NetworkGuard} from '../states/NetworkGuard';
import {messages} from './messages';

/** Renders nothing unless losing the network has stopped the output. */
export function NetworkLostBanner({output}: {output: Output}) {
  const {formatMessage} = useIntl();
  const {stopCause} = useObservable(output.status);
  return (
    stopCause?.kind === 'networkLost' && (
      <Banner tone="danger" message={formatMessage(messages.networkLost)} />
    )
  );
}

export function OutputNetworkGuard({
  output,
  children,
}: PropsWithChildren<{output: Output}>) {
  const {formatMessage} = useIntl();
  const isOffline = !useObservable(useServices().showNetwork.activeInterface);
  return (
    <>
      {isOffline && (
        <View style={styles.banner}>
          <NetworkLostBanner output={output} />
        </View>
      )}
      <NetworkGuard outcome={formatMessage(messages.offlineOutcome)}>
        {children}
      </NetworkGuard>
    </>
  );
}

const styles = StyleSheet.create({banner: {padding: spacing.lg}});
