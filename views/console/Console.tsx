import {useState} from 'react';
import {useIntl} from 'react-intl';
import {
  useIsOutputOn,
  useLeaveGuard,
} from '../../components/output/outputGuards';
import {OutputNetworkGuard} from '../../components/output/OutputNetworkGuard';
import {OutputSettingsSheet} from '../../components/output/OutputSettingsSheet';
import {useEngineValue} from '../../components/output/useEngineValue';
import {setSoloFixture} from '../../domain/console/fixtureActions';
import {commonMessages} from '../../helpers/messages';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {CheckSummarySheet} from './check/CheckSummarySheet';
import {FixtureCheck} from './check/FixtureCheck';
import {ConsoleLayout} from './ConsoleLayout';
import {ConsoleMenu} from './ConsoleMenu';
import {TypedFixtureSheet} from './fixtures/TypedFixtureSheet';
import {messages} from './messages';
import {Panes} from './Panes';
import {useWorkspace} from './useWorkspace';

type SheetName = 'menu' | 'check' | 'settings' | 'typedFixture';

export function Console(props: ScreenProps['Console']) {
  const {formatMessage} = useIntl();
  const workspace = useWorkspace(props);
  const {live, show} = workspace;
  const {onBack, leaveSheet} = useLeaveGuard(live.output);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const soloId = useEngineValue(live.engine, ({state}) => state.soloFixtureId);
  const closeSheet = () => setSheet(null);
  const editTypedFixture = () => setSheet('typedFixture');
  const showName = show?.name ?? formatMessage(messages.noShow);

  function showCheckSummary() {
    live.engine.apply(setSoloFixture(null));
    setSheet('check');
  }

  useTopBar({
    title: formatMessage(messages.title),
    // The top bar stays visible when a sheet covers the output bar.
    subtitle: useIsOutputOn(live.output)
      ? formatMessage(messages.outputOn, {show: showName})
      : showName,
    rightButtons: [
      {label: formatMessage(messages.check), onPress: showCheckSummary},
      {
        icon: 'more',
        label: formatMessage(commonMessages.more),
        onPress: () => setSheet('menu'),
      },
    ],
    onBack,
  });

  return (
    <>
      <OutputNetworkGuard output={live.output}>
        <ConsoleLayout live={live}>
          {soloId ? (
            <FixtureCheck
              workspace={workspace}
              fixtureIds={checkedIds}
              currentId={soloId}
              onFinish={showCheckSummary}
            />
          ) : (
            <Panes
              workspace={workspace}
              onEditTypedFixture={editTypedFixture}
            />
          )}
        </ConsoleLayout>
      </OutputNetworkGuard>
      {sheet === 'menu' && (
        <ConsoleMenu
          onEditSettings={() => setSheet('settings')}
          onEditTypedFixture={editTypedFixture}
          onClose={closeSheet}
        />
      )}
      {sheet === 'check' && (
        <CheckSummarySheet
          workspace={workspace}
          onStart={setCheckedIds}
          onClose={closeSheet}
        />
      )}
      {sheet === 'typedFixture' && (
        <TypedFixtureSheet workspace={workspace} onClose={closeSheet} />
      )}
      {sheet === 'settings' && (
        <OutputSettingsSheet output={live.output} onClose={closeSheet} />
      )}
      {leaveSheet}
    </>
  );
}
