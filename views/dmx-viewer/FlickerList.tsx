import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import DisconnectOutlined from '@ant-design/icons-svg/es/asn/DisconnectOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge, StatusDot} from '../../components/Badge';
import {Separator} from '../../components/Card';
import {List} from '../../components/List';
import {Row} from '../../components/Row';
import {ListHeader} from '../../components/Section';
import {StateView} from '../../components/states/StateView';
import {NOT_DRIVEN} from '../../domain/network/merge';
import {
  hasFindings,
  type FlickerSlot,
  type SourceEvent,
} from '../../domain/network/viewer/FlickerFinder';
import type {LevelGrid} from '../../domain/network/viewer/LevelTracker';
import {spacing} from '../../helpers/tokens';
import {messages} from './messages';
import {formatTimeWithSeconds} from './timeText';
import {useUniversePatch} from './useUniversePatch';
import {LIVE_DRAW_DISTANCE, useViewerLayout} from './useViewerLayout';
import {useViewerState} from './useViewerState';
import type {SlotSelection} from './ViewerControls';

/** A string is a heading. */
type FlickerItem = string | FlickerSlot | SourceEvent;

function SourceEventRow({event}: {event: SourceEvent}) {
  const {formatMessage} = useIntl();
  const {kind, sourceTitle, timeMs} = event;
  const isRecovery = kind === 'live' || kind === 'resumed';
  return (
    <Row
      leading={<StatusDot color={isRecovery ? 'success' : 'warning'} />}
      title={formatMessage(messages[`event.${kind}`], {source: sourceTitle})}
      hasFullTitle
      subtitle={formatTimeWithSeconds(timeMs)}
    />
  );
}

function hasLevels({levels}: LevelGrid): boolean {
  return levels.some(level => level !== NOT_DRIVEN);
}

function EmptyLog({viewer}: Pick<SlotSelection, 'viewer'>) {
  const {formatMessage} = useIntl();
  const isSteady = hasLevels(useViewerState(viewer, 'grid'));
  const state = isSteady ? 'steady' : 'noLevels';
  return (
    <StateView
      icon={isSteady ? CheckCircleOutlined : DisconnectOutlined}
      iconColor={isSteady ? 'success' : 'warning'}
      title={formatMessage(messages[`${state}Title`])}
      message={formatMessage(messages[`${state}Message`])}
    />
  );
}

export function FlickerList({
  viewer,
  selectedIndex,
  onSelectSlot,
}: SlotSelection) {
  const {formatMessage} = useIntl();
  const {hasInspector} = useViewerLayout();
  const {formatSlot, describeSlot} = useUniversePatch(viewer.target);
  const flicker = useViewerState(viewer, 'flicker');

  // Always 0..255, because a percentage would hide a flicker of one step.
  const renderSlot = (slot: FlickerSlot) => (
    <Row
      title={[formatSlot(slot.slotIndex), describeSlot(slot.slotIndex)]
        .filter(Boolean)
        .join(' · ')}
      hasFullTitle
      titleColor={slot.slotIndex === selectedIndex ? 'accent' : undefined}
      subtitle={formatMessage(messages.flickerLevels, {
        ...slot,
        time: formatTimeWithSeconds(slot.lastChangeMs),
      })}
      trailing={
        <Badge
          tone="warning"
          label={formatMessage(messages.flickerCount, {count: slot.count})}
        />
      }
      isSelected={slot.slotIndex === selectedIndex}
      onPress={() => onSelectSlot(slot.slotIndex)}
    />
  );

  function renderItem({item}: {item: FlickerItem}) {
    if (typeof item === 'string') {
      return <ListHeader title={item} />;
    }
    return (
      <View style={hasInspector && styles.besideInspector}>
        {'kind' in item ? <SourceEventRow event={item} /> : renderSlot(item)}
        <Separator />
      </View>
    );
  }

  if (!flicker || !hasFindings(flicker)) {
    return <EmptyLog viewer={viewer} />;
  }
  const {slots, sourceEvents} = flicker;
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
      drawDistance={LIVE_DRAW_DISTANCE}
      ItemSeparatorComponent={null}
    />
  );
}

const styles = StyleSheet.create({besideInspector: {marginRight: spacing.lg}});
