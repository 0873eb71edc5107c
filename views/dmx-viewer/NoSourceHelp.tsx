import sortBy from 'lodash-es/sortBy';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {RowGroup} from '../../components/Card';
import {ActiveUniverseRow} from '../../components/network/ActiveUniverseRow';
import {
  describeInterface,
  useDescribeUniverse,
} from '../../components/network/networkText';
import {Row} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {ARTNET_PORT} from '../../domain/artnet/layout';
import {getSubnetMask} from '../../domain/network/ipv4';
import {listActiveUniverses} from '../../domain/network/survey/activeUniverses';
import {
  getShowUniverse,
  getUniverseKey,
  PROTOCOL_NAMES,
} from '../../domain/network/universes';
import {getMulticastGroup, SACN_PORT} from '../../domain/sacn/layout';
import {useObservable} from '../../helpers/useObservable';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {messages} from './messages';
import {useViewerState} from './useViewerState';
import type {ViewerControls} from './ViewerControls';

const MAX_SUGGESTION_COUNT = 4;

type NoSourceHelpProps = Pick<ViewerControls, 'viewer' | 'onChangeUniverse'>;

function Suggestions({viewer, onChangeUniverse}: NoSourceHelpProps) {
  const {formatMessage} = useIntl();
  const sources = useViewerState(viewer, 'otherSources');
  const {firstArtNetUniverse} = useAppSelector(selectSettings);
  const showUniverse = getShowUniverse(viewer.target, firstArtNetUniverse);
  const nearest = sortBy(
    listActiveUniverses({sources, announcedUniverses: [], devices: []}),
    candidate =>
      Math.abs(getShowUniverse(candidate, firstArtNetUniverse) - showUniverse),
  ).slice(0, MAX_SUGGESTION_COUNT);
  if (nearest.length === 0) {
    return null;
  }
  return (
    <Section title={formatMessage(messages.heardInstead)}>
      <RowGroup>
        {nearest.map(activeUniverse => (
          <ActiveUniverseRow
            key={getUniverseKey(activeUniverse)}
            activeUniverse={activeUniverse}
            onChoose={onChangeUniverse}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Replaces the grid when nothing arrives: what is being listened to, and the likely causes. */
export function NoSourceHelp(props: NoSourceHelpProps) {
  const {formatMessage} = useIntl();
  const {showNetwork, links} = useServices();
  const describeUniverse = useDescribeUniverse();
  const networkInterface = useObservable(showNetwork.activeInterface);
  const otherInterface = useObservable(showNetwork.interfaces).find(
    ({name}) => name !== networkInterface?.name,
  );
  if (!networkInterface) {
    return null;
  }
  const {target} = props.viewer;
  const {address, prefixLength} = networkInterface;
  const isSacn = target.protocol === 'sacn';

  return (
    <ScrollContent>
      <Banner
        tone="data"
        title={formatMessage(messages.silentTitle, {
          universe: describeUniverse(target),
        })}
        message={formatMessage(messages.silentMessage, {
          networkInterface: describeInterface(networkInterface),
          port: isSacn ? SACN_PORT : ARTNET_PORT,
          group: isSacn ? getMulticastGroup(target.universe) : 'none',
        })}
      />
      <Suggestions {...props} />
      <Section title={formatMessage(messages.likelyCauses)}>
        <RowGroup>
          {otherInterface && (
            <Row
              title={formatMessage(messages['cause.interface'])}
              subtitle={formatMessage(messages['cause.interface.hint'], {
                networkInterface: describeInterface(otherInterface),
              })}
              hasChevron
              onPress={() => showNetwork.selectInterface(otherInterface.name)}
            />
          )}
          <Row
            title={formatMessage(messages['cause.unicast'])}
            subtitle={formatMessage(
              messages[`cause.unicast.${target.protocol}`],
              {address},
            )}
          />
          <Row
            title={formatMessage(messages['cause.protocol'])}
            subtitle={formatMessage(messages['cause.protocol.hint'], {
              protocol: PROTOCOL_NAMES[isSacn ? 'artnet' : 'sacn'],
            })}
          />
          <Row
            title={formatMessage(messages['cause.number'])}
            subtitle={formatMessage(messages['cause.number.hint'])}
          />
          <Row
            title={formatMessage(messages['cause.subnet'])}
            subtitle={formatMessage(messages['cause.subnet.hint'], {
              address,
              mask: getSubnetMask(prefixLength),
            })}
          />
          <Row
            title={formatMessage(messages['cause.permission'])}
            subtitle={formatMessage(messages['cause.permission.hint'])}
            hasChevron
            onPress={links.openAppSettings}
          />
        </RowGroup>
      </Section>
    </ScrollContent>
  );
}
