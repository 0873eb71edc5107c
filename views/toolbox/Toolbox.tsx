import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {StatusDot} from '../../components/Badge';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {TrialBanner} from '../../components/subscription/TrialBanner';
import {Text} from '../../components/Text';
import {useObservable} from '../../helpers/useObservable';
import {useSettingsButton} from '../../helpers/useSettingsButton';
import {useTopBar} from '../../helpers/useTopBar';
import type {NetworkInterface} from '../../services/network/ShowNetwork';
import {useServices} from '../../services/useServices';
import {CurrentShowCard} from './CurrentShowCard';
import {messages} from './messages';
import {ToolGrid} from './ToolGrid';
import {LIVE_TOOLS, OFFLINE_TOOLS} from './tools';

export function Toolbox() {
  const {formatMessage} = useIntl();
  const networkInterface = useObservable(
    useServices().showNetwork.activeInterface,
  );
  useTopBar({
    title: formatMessage(messages.title),
    rightButtons: [useSettingsButton()],
  });

  return (
    <ScrollContent isFullWidth>
      <TrialBanner />
      <CurrentShowCard />
      <Section
        title={formatMessage(messages.showNetwork)}
        trailing={<NetworkStatus networkInterface={networkInterface} />}>
        <ToolGrid
          tools={LIVE_TOOLS}
          wideColumnCount={4}
          iconColor="data"
          warning={
            networkInterface ? undefined : formatMessage(messages.needsNetwork)
          }
        />
      </Section>
      <Section title={formatMessage(messages.worksOffline)}>
        <ToolGrid
          tools={OFFLINE_TOOLS}
          wideColumnCount={3}
          iconColor="accent"
        />
      </Section>
    </ScrollContent>
  );
}

function NetworkStatus({
  networkInterface,
}: {
  networkInterface: NetworkInterface | null;
}) {
  const {formatMessage} = useIntl();
  const color = networkInterface ? 'success' : 'textMuted';
  return (
    <View style={styles.status}>
      <StatusDot color={color} />
      <Text variant="label" color={color}>
        {networkInterface
          ? formatMessage(messages[networkInterface.kind], {
              address: networkInterface.address,
            })
          : formatMessage(messages.notConnected)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
