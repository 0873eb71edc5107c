import sortBy from 'lodash-es/sortBy';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {NetworkBanners} from '../../components/network/NetworkBanners';
import {ValueRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {Sheet} from '../../components/sheets/Sheet';
import type {ProtocolActivity} from '../../domain/network/detector/Detector';
import {
  getNetworkUniverse,
  type DmxProtocol,
} from '../../domain/network/universes';
import {useNavigation} from '../../helpers/navigation';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {formatIdleTime} from './activityText';
import {messages} from './messages';
import {RateChart} from './RateChart';

const MAX_SENDER_ROW_COUNT = 50;

function ViewLevelsButton({protocol}: {protocol: DmxProtocol}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {firstArtNetUniverse} = useAppSelector(selectSettings);
  return (
    <Button
      label={formatMessage(messages.viewLevels)}
      onPress={() =>
        openScreen(
          'DmxViewer',
          getNetworkUniverse(protocol, 1, firstArtNetUniverse),
        )
      }
    />
  );
}

export function ProtocolSheet({
  activity,
  onClose,
}: {
  activity: ProtocolActivity;
  onClose: () => void;
}) {
  const {formatMessage, formatNumber} = useIntl();
  const {protocol, match, rates, packetCount, senders, idleMs, failure} =
    activity;
  const groups = Object.values(protocol.groupsByPort ?? {}).flat();
  const listedSenders = sortBy(senders, sender => -sender.packetCount).slice(
    0,
    MAX_SENDER_ROW_COUNT,
  );
  const omittedCount = senders.length - listedSenders.length;

  return (
    <Sheet
      title={protocol.name}
      footer={
        (protocol.id === 'sacn' || protocol.id === 'artnet') && (
          <ViewLevelsButton protocol={protocol.id} />
        )
      }
      onClose={onClose}>
      <NetworkBanners failure={failure} />
      {match && (
        <>
          <Banner
            tone={match === 'signature' ? 'success' : 'data'}
            message={formatMessage(messages[`${match}Hint`])}
          />
          <Card>
            <RateChart rates={rates} height={130} />
          </Card>
          <Section
            title={formatMessage(messages.senders)}
            footer={
              omittedCount > 0
                ? formatMessage(messages.moreSenders, {count: omittedCount})
                : undefined
            }>
            <RowGroup>
              {listedSenders.map(sender => (
                <ValueRow
                  key={sender.address}
                  label={sender.address}
                  value={formatMessage(messages.packetCount, {
                    count: sender.packetCount,
                  })}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
      <RowGroup>
        <ValueRow
          label={formatMessage(messages.use)}
          value={formatMessage(messages[`use.${protocol.id}`])}
        />
        <ValueRow
          label={formatMessage(messages.lastHeard)}
          value={formatIdleTime(idleMs)}
        />
        <ValueRow
          label={formatMessage(messages.packets)}
          value={formatNumber(packetCount)}
        />
        <ValueRow
          label={formatMessage(messages.ports)}
          value={protocol.ports.join(', ')}
        />
        {groups.length > 0 && (
          <ValueRow
            label={formatMessage(messages.groups)}
            value={groups.join('\n')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
