import uniqBy from 'lodash-es/uniqBy';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Columns} from '../../components/Columns';
import {UniverseMap} from '../../components/patch/UniverseMap';
import {ScrollContent} from '../../components/ScrollContent';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import {getFixtureTitle} from '../../domain/patch/PatchFixture';
import {sortFixtures} from '../../domain/patch/sortFixtures';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useIsWideLayout} from '../../helpers/theme';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectPatch} from '../../store/patch/selectors';
import {selectTable} from '../../store/records/selectors';
import {AddressCard} from './AddressCard';
import {CheckResultControls} from './CheckResultControls';
import {FixtureDetails} from './FixtureDetails';
import {FixtureWarnings} from './FixtureWarnings';
import {messages} from './messages';

export function FixtureCard({
  patchEntryId,
  orderedEntryIds,
}: ScreenProps['FixtureCard']) {
  const {formatMessage} = useIntl();
  const {openScreen, closeScreen} = useNavigation();
  const {haptics} = useServices();
  const isWide = useIsWideLayout();
  const patch = useAppSelector(state =>
    selectPatch(
      state,
      selectTable(state, 'patchEntries')[patchEntryId]?.showId,
    ),
  );
  const [entryId, setEntryId] = useState(patchEntryId);
  // The order stays fixed, so that an edit does not change what Next leads to.
  const [allEntryIds] = useState(
    () =>
      orderedEntryIds ??
      sortFixtures(patch.fixtures, {key: 'number'}).map(({entry}) => entry.id),
  );
  useKeepAwake();

  const fixture = patch.fixturesById.get(entryId);
  const entryIds = allEntryIds.filter(id => patch.fixturesById.has(id));
  const index = entryIds.indexOf(entryId);
  const isLast = index === entryIds.length - 1;
  const openEditor = () => openScreen('EditFixture', {patchEntryId: entryId});

  useTopBar({
    title:
      (fixture && getFixtureTitle(fixture)) || formatMessage(messages.title),
    subtitle:
      fixture &&
      formatMessage(messages.counter, {
        number: index + 1,
        count: entryIds.length,
      }),
    rightButtons: fixture && [
      {
        icon: 'edit',
        label: formatMessage(commonMessages.edit),
        onPress: openEditor,
      },
    ],
  });

  function showFixtureAt(nextIndex: number) {
    haptics.play('tick');
    setEntryId(entryIds[nextIndex]);
  }

  if (!fixture) {
    return <MissingRecordState />;
  }
  return (
    <>
      <ScrollContent isFullWidth>
        <Columns
          first={
            <>
              <AddressCard fixture={fixture} />
              <FixtureWarnings
                fixture={fixture}
                patch={patch}
                onEdit={openEditor}
              />
            </>
          }
          second={
            <>
              <CheckResultControls key={entryId} fixture={fixture} />
              {isWide &&
                uniqBy(fixture.entry.addresses, 'universe').map(
                  ({universe}) => (
                    <UniverseMap
                      key={universe}
                      patch={patch}
                      universe={universe}
                      highlightedIds={new Set([entryId])}
                    />
                  ),
                )}
              <FixtureDetails fixture={fixture} />
            </>
          }
        />
      </ScrollContent>
      <BottomBar>
        <Button
          label={formatMessage(messages.previous)}
          isDisabled={index <= 0}
          onPress={() => showFixtureAt(index - 1)}
        />
        <Button
          variant="primary"
          label={formatMessage(isLast ? commonMessages.done : messages.next)}
          onPress={isLast ? closeScreen : () => showFixtureAt(index + 1)}
        />
      </BottomBar>
    </>
  );
}
