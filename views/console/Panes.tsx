import ProfileOutlined from '@ant-design/icons-svg/es/asn/ProfileOutlined';
import union from 'lodash-es/union';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StateView} from '../../components/states/StateView';
import {useIsWideLayout} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {useIsLandscapePhone} from '../../helpers/useIsLandscapePhone';
import {ChannelsPane} from './channels/ChannelsPane';
import {FixturesPane} from './fixtures/FixturesPane';
import {messages} from './messages';
import {CuesPane} from './playback/CuesPane';
import {LooksPane} from './playback/LooksPane';
import type {PaneName} from './usePaneChoices';
import {usePatchActions} from './usePatchActions';
import type {WorkspaceProps} from './useWorkspace';

const MANUAL_PANES: PaneName[] = ['fixtures', 'channels'];
const PLAYBACK_PANES: PaneName[] = ['looks', 'cues'];

interface PanesProps extends WorkspaceProps {
  onEditTypedFixture: () => void;
}

/** One pane at a time on a phone. A tablet shows playback beside the faders. */
export function Panes(props: PanesProps) {
  const isLandscapePhone = useIsLandscapePhone();
  const isWide = useIsWideLayout() && !isLandscapePhone;
  return (
    <View style={styles.columns}>
      <PaneColumn
        {...props}
        names={isWide ? MANUAL_PANES : [...MANUAL_PANES, ...PLAYBACK_PANES]}
        style={styles.mainColumn}
      />
      {isWide && (
        <PaneColumn
          {...props}
          names={PLAYBACK_PANES}
          style={styles.sideColumn}
        />
      )}
    </View>
  );
}

function PaneColumn({
  workspace,
  onEditTypedFixture,
  names,
  style,
}: PanesProps & {names: PaneName[]; style: ViewStyle}) {
  const {formatMessage} = useIntl();
  const {
    show,
    choices: {recentPanes},
    updateChoices,
  } = workspace;
  const name = recentPanes.find(pane => names.includes(pane)) ?? names[0];
  return (
    <View style={style}>
      <View style={styles.tabs}>
        <SegmentedControl
          label={formatMessage(messages.pane)}
          options={names.map(value => ({
            value,
            label: formatMessage(messages[value]),
          }))}
          value={name}
          onChange={pane =>
            updateChoices({recentPanes: union([pane], recentPanes)})
          }
        />
      </View>
      {name === 'fixtures' && (
        <FixturesPane
          workspace={workspace}
          onEditTypedFixture={onEditTypedFixture}
        />
      )}
      {name === 'channels' && <ChannelsPane workspace={workspace} />}
      {name === 'looks' && show && (
        <LooksPane workspace={workspace} showId={show.id} />
      )}
      {name === 'cues' && show && (
        <CuesPane workspace={workspace} showId={show.id} />
      )}
      {PLAYBACK_PANES.includes(name) && !show && (
        <ShowRequiredState workspace={workspace} />
      )}
    </View>
  );
}

function ShowRequiredState({workspace}: WorkspaceProps) {
  const {formatMessage} = useIntl();
  return (
    <StateView
      icon={ProfileOutlined}
      title={formatMessage(messages.showRequiredTitle)}
      message={formatMessage(messages.showRequiredMessage)}
      actions={usePatchActions(workspace)}
    />
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', paddingBottom: spacing.sm},
  mainColumn: {flex: 1},
  sideColumn: {width: '38%', minWidth: 340},
  tabs: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
