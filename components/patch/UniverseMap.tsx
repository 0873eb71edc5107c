import {useIntl} from 'react-intl';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SLOT_COUNT} from '../../domain/patch/address';
import {findNextFreeSlot} from '../../domain/patch/freeAddresses';
import type {Patch} from '../../domain/patch/Patch';
import {
  countSlots,
  listUniverseSpans,
  type SlotSpan,
} from '../../domain/patch/slotSpans';
import {createThemedStyles, useColors} from '../../helpers/theme';
import {spacing, type ColorName} from '../../helpers/tokens';
import {Card} from '../Card';
import {Text} from '../Text';
import {patchMessages} from './messages';

const BAR_HEIGHT = 20;
/** The gap after a fixture, in slots. A narrow fixture gives up a quarter of its width. */
const MAX_GAP_WIDTH = 1.5;
/** From bottom to top. */
const LAYER_COLORS = ['textMuted', 'data', 'success', 'warning'] as const;
/** The width of the mark at the start of a fixture whose footprint is unknown. */
const UNKNOWN_MARK_SLOT_COUNT = 4;

interface UniverseMapProps {
  patch: Patch;
  universe: number;
  /** The entries that the screen is about. */
  highlightedIds?: ReadonlySet<string>;
}

function getSpanPath(span: SlotSpan): string {
  const slotCount =
    span.footprint === null ? UNKNOWN_MARK_SLOT_COUNT : countSlots(span);
  const width = slotCount - Math.min(MAX_GAP_WIDTH, slotCount / 4);
  return `M${span.firstSlot - 1} 0h${width}v1h${-width}z`;
}

/** The 512 slots of a universe as a bar, with a block for each fixture. */
export function UniverseMap({
  patch,
  universe,
  highlightedIds,
}: UniverseMapProps) {
  const {formatMessage} = useIntl();
  const colors = useColors();
  const styles = useThemedStyles();
  const spans = listUniverseSpans(patch.fixturesByUniverse, universe);
  const nextFreeSlot = findNextFreeSlot(spans);
  const noFreeSlotMessage = spans.some(({footprint}) => footprint === null)
    ? patchMessages.nextFreeUnknown
    : patchMessages.universeFull;

  function getSpanColor({entryId, footprint}: SlotSpan): ColorName {
    if (patch.warningsByEntryId.has(entryId)) {
      return 'warning';
    }
    if (highlightedIds?.has(entryId)) {
      return 'success';
    }
    return footprint === null ? 'textMuted' : 'data';
  }

  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <Text variant="rowTitle">
          {formatMessage(patchMessages.universe, {universe})}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatMessage(
            nextFreeSlot === null ? noFreeSlotMessage : patchMessages.nextFree,
            {slot: nextFreeSlot},
          )}
        </Text>
      </View>
      <View style={styles.bar}>
        <Svg
          aria-hidden
          width="100%"
          height={BAR_HEIGHT}
          viewBox={`0 0 ${SLOT_COUNT} 1`}
          preserveAspectRatio="none">
          {LAYER_COLORS.map(color => (
            <Path
              key={color}
              fill={colors[color]}
              d={spans
                .filter(span => getSpanColor(span) === color)
                .map(getSpanPath)
                .join('')}
            />
          ))}
        </Svg>
      </View>
    </Card>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  card: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bar: {
    borderRadius: 5,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
}));
