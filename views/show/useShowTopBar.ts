import {useIntl} from 'react-intl';
import {describePatchSize} from '../../components/patch/patchText';
import {usePatchHistory} from '../../components/patch/usePatchHistory';
import type {Show} from '../../domain/patch/records';
import {commonMessages} from '../../helpers/messages';
import {useIsWideLayout} from '../../helpers/theme';
import {useTopBar, type TopBarAction} from '../../helpers/useTopBar';
import {messages} from './messages';
import type {PatchListProps} from './PatchList';

export type ShowSheetName = 'export' | 'filter' | 'menu';

interface ShowTopBarOptions extends PatchListProps {
  show: Show | undefined;
  isListingFixtures: boolean;
  onOpenSheet: (name: ShowSheetName) => void;
}

export function useShowTopBar({
  show,
  listing,
  selection,
  isListingFixtures,
  onOpenSheet,
}: ShowTopBarOptions): void {
  const {formatMessage} = useIntl();
  const isWide = useIsWideLayout();
  const {findLastEdit, undoEdit} = usePatchHistory();
  const lastEdit = show && findLastEdit(show.id);
  const isSearching = listing.query !== null;

  const undoButton: TopBarAction = {
    icon: 'undo',
    label: formatMessage(messages.undoEdit),
    isDisabled: !lastEdit,
    onPress: () => lastEdit && undoEdit(lastEdit),
  };
  // A phone has these in its menu only.
  const wideButtons: TopBarAction[] = [
    {
      icon: 'filter',
      label: formatMessage(messages.filterButton),
      onPress: () => onOpenSheet('filter'),
    },
    {
      icon: 'select',
      label: formatMessage(messages.selectButton),
      onPress: selection.startSelection,
    },
    undoButton,
  ];
  const searchButton: TopBarAction = {
    icon: isSearching ? 'close' : 'search',
    label: formatMessage(
      isSearching ? messages.closeSearch : commonMessages.search,
    ),
    onPress: isSearching ? listing.endSearch : listing.startSearch,
  };
  const rightButtons: TopBarAction[] = [
    ...(isListingFixtures || isSearching ? [searchButton] : []),
    ...(isListingFixtures && isWide ? wideButtons : []),
    {
      icon: 'export',
      label: formatMessage(commonMessages.export),
      onPress: () => onOpenSheet('export'),
    },
    {
      icon: 'more',
      label: formatMessage(commonMessages.more),
      onPress: () => onOpenSheet('menu'),
    },
  ];

  const showBar = show
    ? {
        title: show.name,
        subtitle: describePatchSize(listing.patch),
        rightButtons,
      }
    : {title: formatMessage(messages.title)};
  const selectionBar = {
    title: formatMessage(messages.selectedCount, {
      count: selection.fixtures.length,
    }),
    subtitle:
      selection.fixtures.length === 1
        ? formatMessage(messages.rangeHint)
        : show?.name,
    rightButtons: [
      undoButton,
      {
        label: formatMessage(commonMessages.done),
        onPress: selection.endSelection,
      },
    ],
    onBack: selection.endSelection,
  };
  useTopBar(selection.isActive ? selectionBar : showBar);
}
