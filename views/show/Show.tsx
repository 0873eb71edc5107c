import compact from 'lodash-es/compact';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {describePatchSize} from '../../components/patch/patchText';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import {commonMessages} from '../../helpers/messages';
import {useIsWideLayout} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {useTopBar, type TopBarAction} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {useAppSelector} from '../../store/hooks';
import {selectPatch} from '../../store/patch/selectors';
import {selectRecord} from '../../store/records/selectors';
import {FilterSheet} from './FilterSheet';
import {messages} from './messages';
import {PatchPanel} from './PatchPanel';
import {ShowExportSheet} from './ShowExportSheet';
import {ShowMenu} from './ShowMenu';
import {usePatchListing} from './usePatchListing';
import {usePatchSelection} from './usePatchSelection';

const SEGMENTS = ['patch', 'looks', 'cues', 'plots'] as const;

export function Show({showId}: ScreenProps['Show']) {
  const {formatMessage} = useIntl();
  const isWide = useIsWideLayout();
  const show = useAppSelector(state => selectRecord(state, 'shows', showId));
  const patch = useAppSelector(state => selectPatch(state, showId));
  const listing = usePatchListing(patch);
  const selection = usePatchSelection(listing.fixtures);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('patch');
  const [sheetName, setSheetName] = useState<
    'export' | 'filter' | 'menu' | null
  >(null);

  const isListingFixtures = segment === 'patch' && patch.fixtures.length > 0;
  const isSearching = listing.query !== null;
  const closeSheet = () => setSheetName(null);
  const openFilter = () => setSheetName('filter');
  const startSelection = () => selection.selectFixtures([]);

  const buttons = compact<TopBarAction>([
    (isListingFixtures || isSearching) && {
      icon: isSearching ? 'close' : 'search',
      label: formatMessage(
        isSearching ? messages.closeSearch : commonMessages.search,
      ),
      onPress: () => listing.setQuery(isSearching ? null : ''),
    },
    isListingFixtures &&
      isWide && {
        icon: 'filter',
        label: formatMessage(messages.filterButton),
        onPress: openFilter,
      },
    isListingFixtures &&
      isWide && {
        icon: 'select',
        label: formatMessage(messages.selectButton),
        onPress: startSelection,
      },
    {
      icon: 'export',
      label: formatMessage(commonMessages.export),
      onPress: () => setSheetName('export'),
    },
    {
      icon: 'more',
      label: formatMessage(commonMessages.more),
      onPress: () => setSheetName('menu'),
    },
  ]);
  const showBar = show
    ? {
        title: show.name,
        subtitle: describePatchSize(patch),
        rightButtons: buttons,
      }
    : {title: formatMessage(messages.title)};
  const selectionBar = {
    title: formatMessage(messages.selectedCount, {
      count: selection.fixtures.length,
    }),
    subtitle: show?.name,
    rightButtons: [
      {
        label: formatMessage(commonMessages.done),
        onPress: selection.endSelection,
      },
    ],
    onBack: selection.endSelection,
  };
  useTopBar(selection.isActive ? selectionBar : showBar);

  if (!show) {
    return <MissingRecordState />;
  }
  return (
    <>
      <View style={styles.header}>
        {listing.query !== null && (
          <SearchField
            autoFocus
            label={formatMessage(messages.search)}
            value={listing.query}
            onChangeText={listing.setQuery}
          />
        )}
        {!isSearching && (
          <SegmentedControl
            label={formatMessage(messages.segments)}
            options={SEGMENTS.map(value => ({
              value,
              label: formatMessage(messages[value]),
            }))}
            value={segment}
            onChange={value => {
              selection.endSelection();
              setSegment(value);
            }}
          />
        )}
      </View>
      {segment === 'patch' && (
        <PatchPanel showId={showId} listing={listing} selection={selection} />
      )}
      {sheetName === 'export' && (
        <ShowExportSheet show={show} patch={patch} onClose={closeSheet} />
      )}
      {sheetName === 'filter' && (
        <FilterSheet listing={listing} onClose={closeSheet} />
      )}
      <ShowMenu
        show={show}
        isOpen={sheetName === 'menu'}
        patchCommands={isListingFixtures ? {openFilter, startSelection} : null}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
