import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ShowCues} from '../../components/console/ShowCues';
import {ShowLooks} from '../../components/console/ShowLooks';
import {ModeBar} from '../../components/ModeBar';
import {ShowPlots} from '../../components/plot/ShowPlots';
import {SearchBar} from '../../components/SearchField';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import type {ScreenProps} from '../../services/screens';
import {useAppSelector} from '../../store/hooks';
import {selectPatch} from '../../store/patch/selectors';
import {selectRecord} from '../../store/records/selectors';
import {messages} from './messages';
import {PatchFilterSheet} from './PatchFilterSheet';
import {PatchPanel} from './PatchPanel';
import {ShowExportSheet} from './ShowExportSheet';
import {ShowMenu} from './ShowMenu';
import {usePatchListing} from './usePatchListing';
import {usePatchSelection} from './usePatchSelection';
import {useShowTopBar, type ShowSheetName} from './useShowTopBar';

const SEGMENTS = ['patch', 'looks', 'cues', 'plots'] as const;

export function Show({showId}: ScreenProps['Show']) {
  const {formatMessage} = useIntl();
  const show = useAppSelector(state => selectRecord(state, 'shows', showId));
  const patch = useAppSelector(state => selectPatch(state, showId));
  const listing = usePatchListing(patch);
  const selection = usePatchSelection(listing.fixtures);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('patch');
  const [sheetName, setSheetName] = useState<ShowSheetName | null>(null);

  const isListingFixtures = segment === 'patch' && patch.fixtures.length > 0;
  const closeSheet = () => setSheetName(null);
  const openFilter = () => setSheetName('filter');
  useShowTopBar({
    show,
    listing,
    selection,
    isListingFixtures,
    onOpenSheet: setSheetName,
  });

  if (!show) {
    return <MissingRecordState />;
  }
  return (
    <>
      {listing.query === null ? (
        <ModeBar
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
      ) : (
        <SearchBar
          autoFocus
          label={formatMessage(messages.search)}
          value={listing.query}
          onChangeText={listing.setQuery}
        />
      )}
      {segment === 'patch' && (
        <PatchPanel showId={showId} listing={listing} selection={selection} />
      )}
      {segment === 'looks' && <ShowLooks showId={showId} />}
      {segment === 'cues' && <ShowCues showId={showId} />}
      {segment === 'plots' && <ShowPlots showId={showId} />}
      {sheetName === 'export' && (
        <ShowExportSheet show={show} patch={patch} onClose={closeSheet} />
      )}
      {sheetName === 'filter' && (
        <PatchFilterSheet listing={listing} onClose={closeSheet} />
      )}
      <ShowMenu
        show={show}
        isOpen={sheetName === 'menu'}
        patchCommands={
          isListingFixtures
            ? {openFilter, startSelection: selection.startSelection}
            : null
        }
        onClose={closeSheet}
      />
    </>
  );
}
