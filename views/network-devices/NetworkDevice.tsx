import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import GlobalOutlined from '@ant-design/icons-svg/es/asn/GlobalOutlined';
import upperFirst from 'lodash-es/upperFirst';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {ValueRow} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import {Text} from '../../components/Text';
import type {Device} from '../../domain/network/records';
import {intl} from '../../helpers/intl';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useOpenUrl} from '../../helpers/useOpenUrl';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectRecord} from '../../store/records/selectors';
import {describeAge, getTypeLabel} from './deviceText';
import {DeviceUniverses} from './DeviceUniverses';
import {DuplicateBanner} from './DuplicateBanner';
import {messages} from './messages';

/** Omits what is unknown. */
function listProperties(
  {name, ip, mac, type, protocols, lastSeen, report}: Device,
  nowMs: number,
) {
  const {formatMessage} = intl;
  const usesDhcp = report?.usesDhcp ?? null;
  const properties = [
    [messages.type, getTypeLabel(type)],
    [messages.ip, ip],
    [
      messages.addressing,
      usesDhcp !== null &&
        formatMessage(usesDhcp ? messages.dhcp : messages.staticAddress),
    ],
    [messages.mac, mac],
    [messages.protocol, protocols.join(', ')],
    [messages.reportedName, report?.name !== name && report?.name],
    [
      messages.style,
      report?.style &&
        report.style !== type &&
        formatMessage(messages[`style.${report.style}`]),
    ],
    [messages.firmware, report?.firmware],
    [messages.nodeReport, report?.nodeReport],
    [
      messages.lastSeen,
      lastSeen === null
        ? formatMessage(messages.neverSeen)
        : upperFirst(describeAge(lastSeen, nowMs)),
    ],
  ] as const;
  return properties.flatMap(([message, value]) =>
    value ? {label: formatMessage(message), value} : [],
  );
}

export function NetworkDevice({deviceId}: ScreenProps['NetworkDevice']) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {clock} = useServices();
  const openUrl = useOpenUrl();
  const device = useAppSelector(state =>
    selectRecord(state, 'devices', deviceId),
  );
  useTopBar({title: device?.name ?? formatMessage(messages.device)});
  if (!device) {
    return <MissingRecordState />;
  }

  const notes = device.notes !== '' && (
    <Section title={formatMessage(messages.notes)}>
      <Card>
        <Text selectable variant="paragraph">
          {device.notes}
        </Text>
      </Card>
    </Section>
  );
  const properties = (
    <Section title={formatMessage(messages.device)}>
      <RowGroup>
        {listProperties(device, clock.getTimeMs()).map(property => (
          <ValueRow key={property.label} {...property} />
        ))}
      </RowGroup>
    </Section>
  );
  const {ports = [], sentUniverses = []} = device.report ?? {};
  const hasUniverses = ports.length + sentUniverses.length > 0;

  return (
    <>
      <ScrollContent isFullWidth={hasUniverses}>
        <DuplicateBanner device={device} />
        {notes}
        {hasUniverses ? (
          <Columns
            first={
              <DeviceUniverses ports={ports} sentUniverses={sentUniverses} />
            }
            second={properties}
          />
        ) : (
          properties
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          icon={GlobalOutlined}
          label={formatMessage(messages.openWebPage)}
          isDisabled={device.ip === ''}
          onPress={() => openUrl(`http://${device.ip}/`)}
        />
        <Button
          icon={EditOutlined}
          label={formatMessage(commonMessages.edit)}
          onPress={() => openScreen('DeviceForm', {deviceId})}
        />
      </BottomBar>
    </>
  );
}
