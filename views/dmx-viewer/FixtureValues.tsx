import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import type {LabeledChannel} from '../../domain/network/viewer/fixtureValues';
import {
  formatAddresses,
  getFixtureTitle,
  type PatchFixture,
} from '../../domain/patch/PatchFixture';
import {spacing} from '../../helpers/tokens';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {AttributeCell} from './AttributeCell';
import {messages} from './messages';
import {useViewerLayout} from './useViewerLayout';
import type {SlotSelection} from './ViewerControls';

/** A pixel fixture can have hundreds of channels. */
const COLLAPSED_CHANNEL_COUNT = 24;
/** An attribute is about as wide as this many cells of the channel grid. */
const CELLS_PER_ATTRIBUTE = 3;

interface FixtureValuesProps extends SlotSelection {
  fixture: PatchFixture;
  channels: LabeledChannel[];
  isExpanded: boolean;
  onExpand: (patchEntryId: string) => void;
}

export function FixtureValues({
  fixture,
  channels,
  viewer,
  isExpanded,
  onExpand,
  selectedIndex,
  onSelectSlot,
}: FixtureValuesProps) {
  const {formatMessage} = useIntl();
  const isPercent = useAppSelector(selectSettings).levelDisplay === 'percent';
  const columnCount = Math.round(
    useViewerLayout().columnCount / CELLS_PER_ATTRIBUTE,
  );
  const shownChannels = isExpanded
    ? channels
    : channels.slice(0, COLLAPSED_CHANNEL_COUNT);

  const renderChannel = (channel: LabeledChannel, index: number) => (
    <AttributeCell
      key={index}
      viewer={viewer}
      channel={channel}
      isPercent={isPercent}
      columnCount={columnCount}
      isSelected={channel.slotIndexes.includes(selectedIndex ?? -1)}
      onPress={onSelectSlot}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="rowTitle"
          numberOfLines={2}
          style={styles.title}>
          {getFixtureTitle(fixture)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatAddresses(fixture.entry)}
        </Text>
      </View>
      {channels.length === 0 ? (
        <Text variant="caption" color="textMuted">
          {formatMessage(messages.unknownChannels)}
        </Text>
      ) : (
        <View style={styles.cells}>{shownChannels.map(renderChannel)}</View>
      )}
      {shownChannels.length < channels.length && (
        <Button
          variant="plain"
          label={formatMessage(messages.showAllChannels, {
            count: channels.length,
          })}
          onPress={() => onExpand(fixture.entry.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  cells: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
});
