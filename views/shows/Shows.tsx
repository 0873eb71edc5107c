import ProfileOutlined from '@ant-design/icons-svg/es/asn/ProfileOutlined';
import orderBy from 'lodash-es/orderBy';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {List} from '../../components/List';
import {patchMessages} from '../../components/patch/messages';
import {PatchBadges} from '../../components/patch/PatchBadges';
import {describePatchSize} from '../../components/patch/patchText';
import {useCreateShow} from '../../components/patch/useCreateShow';
import {useShowActions} from '../../components/patch/useShowActions';
import {SearchBar} from '../../components/SearchField';
import type {Action} from '../../components/sheets/ActionSheet';
import {NoResultsState} from '../../components/states/NoResultsState';
import {StateView} from '../../components/states/StateView';
import {SwipeRow} from '../../components/SwipeRow';
import type {Show} from '../../domain/patch/records';
import {filterByQuery} from '../../domain/text/search';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useIsWideLayout} from '../../helpers/theme';
import {useImportFile} from '../../helpers/usePickFiles';
import {useTopBar} from '../../helpers/useTopBar';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectPatch} from '../../store/patch/selectors';
import {selectCurrentShow, selectRecords} from '../../store/records/selectors';
import {settingsChanged} from '../../store/settings';
import {messages} from './messages';

const MIN_SEARCHABLE_SHOW_COUNT = 8;

export function Shows() {
  const {formatMessage} = useIntl();
  const shows = useAppSelector(state => selectRecords(state, 'shows'));
  const creation = useCreateShow();
  const showActions = useShowActions();
  const importFile = useImportFile();
  const [query, setQuery] = useState('');
  useTopBar({title: formatMessage(messages.title)});

  const matchingShows = filterByQuery(
    shows,
    query,
    show => `${show.name} ${show.venue}`,
  );
  return (
    <>
      {(shows.length >= MIN_SEARCHABLE_SHOW_COUNT || query !== '') && (
        <SearchBar
          label={formatMessage(messages.search)}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {shows.length === 0 ? (
        <StateView
          icon={ProfileOutlined}
          title={formatMessage(messages.emptyTitle)}
          message={formatMessage(messages.emptyMessage)}
        />
      ) : (
        <List
          data={orderBy(matchingShows, 'createdAt', 'desc')}
          keyExtractor={show => show.id}
          ListEmptyComponent={<NoResultsState query={query} />}
          renderItem={({item}) => (
            <ShowRow show={item} actions={showActions.listActions(item)} />
          )}
        />
      )}
      <BottomBar>
        <Button
          label={formatMessage(commonMessages.import)}
          onPress={importFile}
        />
        <Button
          variant="primary"
          label={formatMessage(patchMessages.createShow)}
          onPress={creation.startCreating}
        />
      </BottomBar>
      {creation.sheet}
      {showActions.sheet}
    </>
  );
}

function ShowRow({show, actions}: {show: Show; actions: Action[]}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const currentShow = useAppSelector(selectCurrentShow);
  const patch = useAppSelector(state => selectPatch(state, show.id));
  const isWide = useIsWideLayout();
  const isCurrent = show.id === currentShow?.id;

  function openShow() {
    // Looking at another show must not repatch the console, so only the first choice is implicit.
    if (!currentShow) {
      dispatch(settingsChanged({currentShowId: show.id}));
    }
    openScreen('Show', {showId: show.id});
  }

  return (
    <SwipeRow
      title={show.name}
      subtitle={[show.venue, !isWide && describePatchSize(patch)]
        .filter(Boolean)
        .join('\n')}
      leading={
        <IconTile
          icon={ProfileOutlined}
          color={isCurrent ? 'accent' : 'textMuted'}
        />
      }
      trailing={
        <>
          {isCurrent && (
            <Badge tone="accent" label={formatMessage(messages.current)} />
          )}
          {isWide && (
            <View style={styles.badges}>
              <PatchBadges patch={patch} />
            </View>
          )}
        </>
      }
      actions={actions}
      onPress={openShow}
    />
  );
}

const styles = StyleSheet.create({badges: {maxWidth: '55%'}});
