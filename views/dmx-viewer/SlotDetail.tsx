import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Card, RowGroup} from '../../components/Card';
import {LineChart} from '../../components/charts/LineChart';
import {RECENT_TIME_AXIS} from '../../components/network/networkText';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {NOT_DRIVEN} from '../../domain/network/merge';
import {readChannelValue} from '../../domain/network/viewer/fixtureValues';
import {
  HISTORY_DURATION_MS,
  HISTORY_INTERVAL_MS,
} from '../../domain/network/viewer/LevelHistory';
import type {Viewer} from '../../domain/network/viewer/Viewer';
import {
  formatAddresses,
  getFixtureTitle,
  getTypeName,
} from '../../domain/patch/PatchFixture';
import {useNavigation} from '../../helpers/navigation';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {formatSlotLevel, MAX_LEVEL} from './levelText';
import {messages} from './messages';
import type {SlotProps} from './SlotProps';
import {SlotSources} from './SlotSources';
import {useUniversePatch} from './useUniversePatch';
import {useViewerState} from './useViewerState';

export function SlotSummary({viewer, slotIndex}: SlotProps) {
  const {formatMessage} = useIntl();
  const {show, findChannel, formatSlot, describeSlot} = useUniversePatch(
    viewer.target,
  );
  const {levels} = useViewerState(viewer, 'grid');
  const level = levels[slotIndex];
  const channel = findChannel(slotIndex);
  const rangeName = channel && readChannelValue(channel, levels)?.rangeName;
  return (
    <View>
      <Text variant="rowTitle">
        {formatMessage(
          level === NOT_DRIVEN ? messages.slotNoSource : messages.slotLevel,
          {
            address: formatSlot(slotIndex),
            level,
            percent: formatSlotLevel(level, 'percent'),
          },
        )}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={3}>
        {describeSlot(slotIndex) ||
          formatMessage(show ? messages.notPatched : messages.noShow, {
            show: show?.name,
          })}
      </Text>
      {rangeName ? <Text variant="label">{rangeName}</Text> : null}
    </View>
  );
}

function HistoryChart({viewer, slotIndex}: SlotProps) {
  const {formatMessage} = useIntl();
  const {levelDisplay} = useAppSelector(selectSettings);
  const points = useViewerState(viewer, 'history').map((frame, index) => ({
    x: (index * HISTORY_INTERVAL_MS - HISTORY_DURATION_MS) / 1000,
    y: frame[slotIndex],
  }));
  // The line breaks wherever the channel had no source.
  const runs: (typeof points)[] = [[]];
  for (const point of points) {
    if (point.y === NOT_DRIVEN) {
      runs.push([]);
    } else {
      runs[runs.length - 1].push(point);
    }
  }
  return (
    <LineChart
      label={formatMessage(messages.history)}
      height={150}
      series={runs
        .filter(run => run.length > 0)
        .map(run => ({color: 'accent', points: run, hasArea: true}))}
      xAxis={RECENT_TIME_AXIS}
      yAxis={{
        min: 0,
        max: MAX_LEVEL,
        ticks: [0, 128, MAX_LEVEL],
        formatTick: level => formatSlotLevel(level, levelDisplay),
      }}
    />
  );
}

export function SlotDetail(props: SlotProps) {
  const {openScreen} = useNavigation();
  const owners = useUniversePatch(props.viewer.target).findOwners(
    props.slotIndex,
  );
  return (
    <>
      <Card>
        <SlotSummary {...props} />
        <HistoryChart {...props} />
      </Card>
      <SlotSources {...props} />
      {owners.length > 0 && (
        <RowGroup>
          {owners.map(({fixture, offset}) => (
            <Row
              key={`${fixture.entry.id}/${offset}`}
              icon={BulbOutlined}
              title={getFixtureTitle(fixture)}
              subtitle={`${getTypeName(fixture)} · ${formatAddresses(fixture.entry)}`}
              hasChevron
              onPress={() =>
                openScreen('FixtureCard', {patchEntryId: fixture.entry.id})
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** The side panel of a wide screen. */
export function SlotInspector({
  viewer,
  slotIndex,
}: {
  viewer: Viewer;
  slotIndex: number | null;
}) {
  const {formatMessage} = useIntl();
  return slotIndex === null ? (
    <Card>
      <Text variant="paragraph" color="textMuted">
        {formatMessage(messages.slotHint)}
      </Text>
    </Card>
  ) : (
    <SlotDetail viewer={viewer} slotIndex={slotIndex} />
  );
}
