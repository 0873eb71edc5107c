import partition from 'lodash-es/partition';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {describeInterface} from '../../components/network/networkText';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {NetworkGuard} from '../../components/states/NetworkGuard';
import {Text} from '../../components/Text';
import {
  createDetector,
  type ProtocolActivity,
} from '../../domain/network/detector/Detector';
import type {ProtocolId} from '../../domain/network/detector/protocols';
import {useActiveEffect} from '../../helpers/navigation';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {useObservable} from '../../helpers/useObservable';
import {useTopBar} from '../../helpers/useTopBar';
import {useServices} from '../../services/useServices';
import {messages} from './messages';
import {ProtocolRow} from './ProtocolRow';
import {ProtocolSheet} from './ProtocolSheet';
import {TrafficCard} from './TrafficCard';

function LiveDetector() {
  const {formatMessage} = useIntl();
  const services = useServices();
  const [detector] = useState(() => createDetector(services));
  const [selectedId, setSelectedId] = useState<ProtocolId | null>(null);
  const activities = useObservable(detector.activities);
  useActiveEffect(detector.startListening);
  useKeepAwake();

  const [detected, undetected] = partition(activities, ({match}) => match);
  const selected = activities.find(({protocol}) => protocol.id === selectedId);
  const renderRows = (group: ProtocolActivity[]) => (
    <RowGroup>
      {group.map(activity => (
        <ProtocolRow
          key={activity.protocol.id}
          activity={activity}
          onPress={() => setSelectedId(activity.protocol.id)}
        />
      ))}
    </RowGroup>
  );

  return (
    <ScrollContent isFullWidth>
      <Columns
        first={
          <>
            <TrafficCard activities={activities} />
            {detected.length > 0 && (
              <Section
                title={formatMessage(messages.heard, {count: detected.length})}>
                {renderRows(detected)}
              </Section>
            )}
          </>
        }
        second={
          <Section
            title={formatMessage(messages.notHeard, {
              count: undetected.length,
            })}>
            <Text variant="caption" color="textMuted">
              {formatMessage(messages.notHeardNote)}
            </Text>
            {renderRows(undetected)}
          </Section>
        }
      />
      {selected && (
        <ProtocolSheet
          activity={selected}
          onClose={() => setSelectedId(null)}
        />
      )}
    </ScrollContent>
  );
}

export function ProtocolDetector() {
  const {formatMessage} = useIntl();
  const networkInterface = useObservable(
    useServices().showNetwork.activeInterface,
  );
  const subtitle = networkInterface
    ? describeInterface(networkInterface)
    : undefined;
  useTopBar({title: formatMessage(messages.title), subtitle});
  return (
    <NetworkGuard outcome={formatMessage(messages.offlineOutcome)}>
      {/* Another network starts another count. */}
      <LiveDetector key={subtitle} />
    </NetworkGuard>
  );
}
