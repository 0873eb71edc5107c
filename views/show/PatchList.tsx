import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {CheckMark} from '../../components/forms/CheckMark';
import {List} from '../../components/List';
import {PatchRow, type PatchRowProps} from '../../components/patch/PatchRow';
import {describeWarnings} from '../../components/patch/patchText';
import {NoResultsState} from '../../components/states/NoResultsState';
import {Touchable} from '../../components/Touchable';
import type {PatchFixture} from '../../domain/patch/PatchFixture';
import {useNavigation} from '../../helpers/navigation';
import {createThemedStyles, useIsWideLayout} from '../../helpers/theme';
import {applyOpacity, CONTROL_HEIGHT, spacing} from '../../helpers/tokens';
import {ListingHeader} from './ListingHeader';
import {PatchTableHeader, PatchTableRow} from './PatchTable';
import {UniverseSidebar} from './UniverseSidebar';
import type {PatchListing} from './usePatchListing';
import type {PatchSelection} from './usePatchSelection';

/** A phone in landscape has no height to spare for fixed headings. */
const TABLE_MIN_WINDOW_HEIGHT = 600;
const SIDEBAR_MIN_WINDOW_WIDTH = 1100;

/** An edit replaces the patch and all its fixtures, but a row reads the patch only for its own warnings. */
function areRowPropsEqual(
  previous: PatchRowProps,
  next: PatchRowProps,
): boolean {
  const {entry, fixtureType} = next.fixture;
  return (
    previous.fixture.entry === entry &&
    previous.fixture.fixtureType === fixtureType &&
    describeWarnings(previous.patch, entry.id) ===
      describeWarnings(next.patch, entry.id)
  );
}

const MemoizedRow = memo(PatchRow, areRowPropsEqual);
const MemoizedTableRow = memo(PatchTableRow, areRowPropsEqual);

export interface PatchListProps {
  listing: PatchListing;
  selection: PatchSelection;
}

export function PatchList({listing, selection}: PatchListProps) {
  const {openScreen} = useNavigation();
  const styles = useThemedStyles();
  const {width, height} = useWindowDimensions();
  const isTable = useIsWideLayout() && height >= TABLE_MIN_WINDOW_HEIGHT;
  const hasSidebar = isTable && width >= SIDEBAR_MIN_WINDOW_WIDTH;
  const {patch, fixtures, scope, filter, order, query} = listing;
  const RowContent = isTable ? MemoizedTableRow : MemoizedRow;
  const header = <ListingHeader listing={listing} hasMap={!hasSidebar} />;

  function openCard({entry}: PatchFixture) {
    openScreen('FixtureCard', {
      patchEntryId: entry.id,
      orderedEntryIds: fixtures.map(other => other.entry.id),
    });
  }

  function renderRow({item}: {item: PatchFixture}) {
    const isSelected = selection.isSelected(item);
    return (
      <Touchable
        role={selection.isActive ? 'checkbox' : 'button'}
        aria-checked={selection.isActive ? isSelected : undefined}
        onPress={() =>
          selection.isActive ? selection.toggleFixture(item) : openCard(item)
        }
        onLongPress={() => selection.extendSelection(item)}
        style={[styles.row, isSelected && styles.selectedRow]}>
        {selection.isActive && <CheckMark isChecked={isSelected} />}
        <RowContent fixture={item} patch={patch} />
      </Touchable>
    );
  }

  return (
    <View style={styles.columns}>
      <View style={styles.main}>
        {isTable && header}
        {isTable && (
          <PatchTableHeader
            order={order}
            onChange={listing.setOrder}
            isIndented={selection.isActive}
          />
        )}
        <List
          scrollResetKey={JSON.stringify([scope, filter, order, query])}
          data={fixtures}
          keyExtractor={({entry}) => entry.id}
          ListHeaderComponent={isTable ? null : header}
          ListEmptyComponent={query ? <NoResultsState query={query} /> : null}
          renderItem={renderRow}
        />
      </View>
      {hasSidebar && patch.universes.length > 0 && (
        <UniverseSidebar listing={listing} />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  columns: {flex: 1, flexDirection: 'row'},
  main: {flex: 1},
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selectedRow: {backgroundColor: applyOpacity(colors.accentFill)},
}));
