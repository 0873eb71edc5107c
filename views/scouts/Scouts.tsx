import CompassOutlined from '@ant-design/icons-svg/es/asn/CompassOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import isEqual from 'lodash-es/isEqual';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {List} from '../../components/List';
import {usePictureColumnCount} from '../../components/PictureTile';
import {useValueWhileVisible} from '../../components/plot/useValueWhileVisible';
import {SearchBar} from '../../components/SearchField';
import {NoResultsState} from '../../components/states/NoResultsState';
import {StateView} from '../../components/states/StateView';
import {createScout, createTab} from '../../domain/scout/scouts';
import {useIsScreenVisible, useNavigation} from '../../helpers/navigation';
import {spacing} from '../../helpers/tokens';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useSettingsButton} from '../../helpers/useSettingsButton';
import {useTopBar} from '../../helpers/useTopBar';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveRecords} from '../../store/records/thunks';
import {searchScouts, selectScouts} from '../../store/scouts/selectors';
import {messages} from './messages';
import {ScoutDetailsSheet, type ScoutDetails} from './ScoutDetailsSheet';
import {ScoutTile} from './ScoutTile';

export function Scouts() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  const guardAction = useEntitlementGuard();
  const columnCount = usePictureColumnCount();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const hasScouts = useAppSelector(state => selectScouts(state).length > 0);
  const isVisible = useIsScreenVisible();
  // A covered list must not search every block again for each keystroke in the editor.
  const matches = useValueWhileVisible(
    useAppSelector(
      state => searchScouts(state, isVisible ? query : ''),
      isEqual,
    ),
  );
  useTopBar({
    title: formatMessage(messages.title),
    rightButtons: [useSettingsButton()],
  });

  function addScout(details: ScoutDetails) {
    const scout = createScout({
      ...details,
      createdAt: clock.getTimeMs(),
      tabs: [createTab(formatMessage(messages.firstTab))],
    });
    dispatch(saveRecords({scouts: [scout]}));
    setQuery('');
    openScreen('ScoutEditor', {scoutId: scout.id});
  }

  return (
    <>
      {hasScouts ? (
        <>
          <SearchBar
            label={formatMessage(messages.search)}
            value={query}
            onChangeText={setQuery}
          />
          {matches.length === 0 ? (
            <NoResultsState query={query} />
          ) : (
            <List
              data={matches}
              scrollResetKey={query}
              numColumns={columnCount}
              keyExtractor={({scout}) => scout.id}
              ItemSeparatorComponent={null}
              contentContainerStyle={styles.tiles}
              renderItem={({item}) => (
                <View style={styles.tile}>
                  <ScoutTile match={item} query={query} />
                </View>
              )}
            />
          )}
        </>
      ) : (
        <StateView
          icon={CompassOutlined}
          title={formatMessage(messages.emptyTitle)}
          message={formatMessage(messages.emptyMessage)}
        />
      )}
      <BottomBar>
        <Button
          variant="primary"
          icon={PlusOutlined}
          label={formatMessage(messages.newScout)}
          onPress={guardAction(() => setIsCreating(true))}
        />
      </BottomBar>
      {isCreating && (
        <ScoutDetailsSheet
          onSubmit={addScout}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {paddingHorizontal: spacing.sm, paddingBottom: spacing.sm},
  tile: {padding: spacing.sm},
});
