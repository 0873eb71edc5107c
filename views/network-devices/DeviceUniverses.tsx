import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {useDescribeUniverse} from '../../components/network/networkText';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import type {DevicePort, DeviceReport} from '../../domain/network/records';
import {
  getUniverseKey,
  type NetworkUniverse,
} from '../../domain/network/universes';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';

const COLLAPSED_ROW_COUNT = 16;
const ROW_COUNT_STEP = 64;

function PortBadge({port}: {port: DevicePort}) {
  const {formatMessage} = useIntl();
  if (port.isMerging) {
    return <Badge tone="warning" label={formatMessage(messages.portMerging)} />;
  }
  return port.isActive ? (
    <Badge tone="success" label={formatMessage(messages.portActive)} />
  ) : (
    <Badge label={formatMessage(messages.portIdle)} />
  );
}

/** A device's ports and the universes that it sends. Each opens in the viewer. */
export function DeviceUniverses({
  ports,
  sentUniverses,
}: Pick<DeviceReport, 'ports' | 'sentUniverses'>) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const describeUniverse = useDescribeUniverse();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const openViewer = ({protocol, universe}: NetworkUniverse) =>
    openScreen('DmxViewer', {protocol, universe});

  return (
    <>
      {ports.length > 0 && (
        <Section
          title={formatMessage(messages.ports)}
          footer={formatMessage(messages.portsFooter)}>
          <RowGroup>
            {ports.slice(0, rowCount).map(port => (
              <Row
                key={`${port.portNumber} ${port.direction}`}
                title={formatMessage(messages[`port.${port.direction}`], {
                  portNumber: port.portNumber,
                })}
                subtitle={describeUniverse(port)}
                trailing={<PortBadge port={port} />}
                hasChevron
                onPress={() => openViewer(port)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {sentUniverses.length > 0 && (
        <Section title={formatMessage(messages.sends)}>
          <RowGroup>
            {sentUniverses.slice(0, rowCount).map(universe => (
              <Row
                key={getUniverseKey(universe)}
                title={describeUniverse(universe)}
                hasChevron
                onPress={() => openViewer(universe)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {Math.max(ports.length, sentUniverses.length) > rowCount && (
        <Button
          variant="plain"
          label={formatMessage(messages.showMore)}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}
