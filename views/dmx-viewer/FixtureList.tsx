import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import sortBy from 'lodash-es/sortBy';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {List} from '../../components/List';
import {StateView} from '../../components/states/StateView';
import {listLabeledChannels} from '../../domain/network/viewer/fixtureValues';
import {listSpans} from '../../domain/patch/slotSpans';
import {useNavigation} from '../../helpers/navigation';
import {FixtureValues} from './FixtureValues';
import {messages} from './messages';
import {useUniversePatch} from './useUniversePatch';
import {LIVE_DRAW_DISTANCE} from './useViewerLayout';
import type {SlotSelection, ViewerControls} from './ViewerControls';

export function FixtureList({
  onChangeMode,
  ...selection
}: SlotSelection & Pick<ViewerControls, 'onChangeMode'>) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {show, universe, fixtures} = useUniversePatch(selection.viewer.target);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const items = useMemo(
    () =>
      sortBy(
        fixtures,
        fixture =>
          listSpans(fixture).find(span => span.universe === universe)?.address,
      ).map(fixture => ({
        fixture,
        channels: listLabeledChannels(fixture, universe),
      })),
    [fixtures, universe],
  );

  if (items.length === 0) {
    const reason = show ? 'noFixtures' : 'noShow';
    return (
      <StateView
        icon={BulbOutlined}
        title={formatMessage(messages[`${reason}Title`])}
        message={formatMessage(messages[`${reason}Message`], {
          show: show?.name,
        })}
        actions={[
          {
            label: formatMessage(messages.openShows),
            onPress: () => openScreen('Shows'),
          },
          {
            label: formatMessage(messages.channelView),
            onPress: () => onChangeMode('channels'),
          },
        ]}
      />
    );
  }
  return (
    <List
      data={items}
      keyExtractor={({fixture}) => fixture.entry.id}
      renderItem={({item}) => (
        <FixtureValues
          {...item}
          {...selection}
          isExpanded={item.fixture.entry.id === expandedId}
          onExpand={setExpandedId}
        />
      )}
      drawDistance={LIVE_DRAW_DISTANCE}
      ItemSeparatorComponent={null}
    />
  );
}
