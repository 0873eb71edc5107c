import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import {useIntl} from 'react-intl';
import {Badge, StatusDot} from '../../components/Badge';
import {List} from '../../components/List';
import {Row} from '../../components/Row';
import {ListHeader} from '../../components/Section';
import {StateView} from '../../components/states/StateView';
import {
  hasFindings,
  type FlickerSlot,
  type FlickerSummary,
  type SourceEvent,
} from '../../domain/network/viewer/FlickerFinder';
import {messages} from './messages';
import {formatTimeWithSeconds} from './timeText';
import {useUniversePatch} from './useUniversePatch';
import type {SlotSelection} from './ViewerControls';

/** A string is a heading. */
type FlickerItem = string | FlickerSlot | SourceEvent;

export function FlickerList({
  viewer,
  flicker,
  selectedIndex,
  onSelectSlot,
}: SlotSelection & {flicker: FlickerSummary}) {
  const {formatMessage} = useIntl();
  const {formatSlot, describeSlot} = useUniversePatch(viewer.target);
  const {slots, sourceEvents} = flicker;

  function renderItem({item}: {item: FlickerItem}) {
    if (typeof item === 'string') {
      return <ListHeader title={item} />;
    }
    if ('kind' in item) {
      return (
        <Row
          leading={
            <StatusDot
              color={
                item.kind === 'live' || item.kind === 'resumed'
                  ? 'success'
                  : 'warning'
              }
            />
          }
          title={formatMessage(messages[`event.${item.kind}`], {
            source: item.sourceTitle,
          })}
          value={formatTimeWithSeconds(item.timeMs)}
        />
      );
    }
    // Always 0..255, because a percentage would hide a flicker of one step.
    return (
      <Row
        title={[formatSlot(item.slotIndex), describeSlot(item.slotIndex)]
          .filter(Boolean)
          .join(' · ')}
        subtitle={formatMessage(messages.flickerLevels, {
          ...item,
          time: formatTimeWithSeconds(item.lastChangeMs),
        })}
        trailing={
          <Badge
            tone="warning"
            label={formatMessage(messages.flickerCount, {count: item.count})}
          />
        }
        isSelected={item.slotIndex === selectedIndex}
        onPress={() => onSelectSlot(item.slotIndex)}
      />
    );
  }

  if (!hasFindings(flicker)) {
    return (
      <StateView
        icon={CheckCircleOutlined}
        iconColor="success"
        title={formatMessage(messages.steadyTitle)}
        message={formatMessage(messages.steadyMessage)}
      />
    );
  }
  const items: FlickerItem[] = [
    formatMessage(messages.movedChannels, {count: slots.length}),
    ...slots,
  ];
  if (sourceEvents.length > 0) {
    items.push(
      formatMessage(messages.sourceEvents),
      ...[...sourceEvents].reverse(),
    );
  }
  return (
    <List
      data={items}
      getItemType={item => typeof item}
      renderItem={renderItem}
    />
  );
}
