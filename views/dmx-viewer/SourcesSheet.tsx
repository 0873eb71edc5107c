import CheckCircleFilled from '@ant-design/icons-svg/es/asn/CheckCircleFilled';
import EyeOutlined from '@ant-design/icons-svg/es/asn/EyeOutlined';
import {useIntl} from 'react-intl';
import {Badge} from '../../components/Badge';
import {RowGroup} from '../../components/Card';
import {Row, type RowProps} from '../../components/Row';
import {Sheet} from '../../components/sheets/Sheet';
import {getSourceTitle} from '../../domain/network/Source';
import type {Viewer} from '../../domain/network/viewer/Viewer';
import {intl} from '../../helpers/intl';
import {messages} from './messages';
import {listSourceStatuses, type SourceStatus} from './sourceStatus';
import {useIsFinderRunning, useViewerState} from './useViewerState';

function describeSource({source, rate}: SourceStatus): string {
  const packetCounts = intl.formatMessage(messages.packetCounts, {
    lostCount: source.lostPacketCount,
    outOfOrderCount: source.outOfOrderCount,
  });
  return `${source.address}\n${[rate, packetCounts].filter(Boolean).join(' · ')}`;
}

export function SourcesSheet({
  viewer,
  onClose,
}: {
  viewer: Viewer;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const statuses = listSourceStatuses(useViewerState(viewer, 'sources'));
  const selectedId = useViewerState(viewer, 'selectedSourceId');
  // A change of source would read as flicker.
  const isLocked = useIsFinderRunning(viewer);

  function getChoiceProps(sourceId: string | null): Partial<RowProps> {
    const isSelected = sourceId === selectedId;
    function selectSource() {
      viewer.selectSource(sourceId);
      onClose();
    }
    return {
      isSelected,
      icon: isSelected ? CheckCircleFilled : EyeOutlined,
      iconColor: isSelected ? 'accent' : 'textMuted',
      onPress: isLocked ? undefined : selectSource,
    };
  }

  return (
    <Sheet title={formatMessage(messages.sources)} onClose={onClose}>
      <RowGroup>
        <Row
          {...getChoiceProps(null)}
          title={formatMessage(messages.merge)}
          subtitle={formatMessage(messages.mergeHint)}
        />
        {statuses.map(status => (
          <Row
            key={status.source.id}
            {...getChoiceProps(status.source.id)}
            title={getSourceTitle(status.source)}
            subtitle={describeSource(status)}
            trailing={<Badge {...status.badge} />}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
