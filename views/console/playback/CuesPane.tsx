import PlayCircleOutlined from '@ant-design/icons-svg/es/asn/PlayCircleOutlined';
import SyncOutlined from '@ant-design/icons-svg/es/asn/SyncOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {CueList} from '../../../components/console/CueList';
import {useIsOutputOn} from '../../../components/output/outputGuards';
import {useEngineValue} from '../../../components/output/useEngineValue';
import {ProgressBar} from '../../../components/ProgressBar';
import type {LiveConsole} from '../../../domain/console/LiveConsole';
import {
  findAdjacentCues,
  runCue,
} from '../../../domain/console/playbackActions';
import type {Cue} from '../../../domain/console/records';
import {useServices} from '../../../services/useServices';
import {selectConsoleRecords} from '../../../store/console/selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectTable} from '../../../store/records/selectors';
import {updateRecord} from '../../../store/records/thunks';
import {messages} from '../messages';
import type {WorkspaceProps} from '../useWorkspace';
import {MasterRow, playbackStyles} from './MasterRow';
import {RecordCueButton} from './RecordCueButton';
import {useStageRecorder} from './useStageRecorder';

/** Back corrects a mistake, so it does not take a long cue's own time. */
const MAX_BACK_FADE_SECONDS = 1;

export function CuesPane({
  workspace,
  showId,
}: WorkspaceProps & {showId: string}) {
  const {formatMessage} = useIntl();
  const {engine, choices, updateChoices} = workspace;
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const {updateFromStage} = useStageRecorder(workspace);
  const cues = useAppSelector(state =>
    selectConsoleRecords(state, 'cues', showId),
  );
  const cueId = useEngineValue(engine, ({state}) => state.cueId);
  const lookId = useEngineValue(engine, ({state}) => state.playback.lookId);
  const currentCue = useAppSelector(
    state => selectTable(state, 'cues')[cueId ?? ''],
  );
  const [recordedId, setRecordedId] = useState<string | null>(null);
  const {previous, next} = findAdjacentCues(cues, currentCue);
  const standby = cues.find(({id}) => id === choices.standbyCueId) ?? next;

  function playCue(cue: Cue, fadeSeconds?: number) {
    engine.apply(runCue(cue, fadeSeconds));
    updateChoices({standbyCueId: null});
    setRecordedId(null);
    haptics.play('tick');
  }

  function listActions(cue: Cue) {
    return [
      {
        label: formatMessage(messages.goToCue),
        icon: PlayCircleOutlined,
        onPress: () => playCue(cue),
      },
      {
        label: formatMessage(messages.update),
        icon: SyncOutlined,
        onPress: () =>
          updateFromStage(cue.name, look =>
            dispatch(updateRecord('cues', cue.id, look)),
          ),
      },
    ];
  }

  function renderStatus(cue: Cue) {
    if (cue === standby) {
      return <Badge label={formatMessage(messages.next)} tone="data" />;
    }
    return cue.id === lookId && <FadeStatus live={workspace.live} />;
  }

  return (
    <>
      <CueList
        cues={cues}
        currentCueId={cueId}
        visibleCueId={recordedId ?? cueId}
        // A tap only stands the cue by, so that a stray touch never changes the stage.
        onPress={cue => updateChoices({standbyCueId: cue.id})}
        getActions={listActions}
        renderStatus={renderStatus}
      />
      {cues.length > 0 && (
        <View style={playbackStyles.row}>
          <Button
            label={formatMessage(messages.back)}
            isDisabled={!previous}
            onPress={() =>
              previous &&
              playCue(
                previous,
                Math.min(previous.fadeSeconds, MAX_BACK_FADE_SECONDS),
              )
            }
            style={[playbackStyles.narrowCell, styles.transport]}
          />
          <Button
            variant="primary"
            label={
              standby
                ? formatMessage(messages.goTo, {
                    number: cues.indexOf(standby) + 1,
                  })
                : formatMessage(messages.go)
            }
            isDisabled={!standby}
            onPress={() => standby && playCue(standby)}
            style={[playbackStyles.wideCell, styles.transport]}
          />
        </View>
      )}
      <MasterRow engine={engine}>
        <RecordCueButton
          workspace={workspace}
          showId={showId}
          cues={cues}
          onRecorded={setRecordedId}
        />
      </MasterRow>
    </>
  );
}

function FadeStatus({live: {engine, output}}: {live: LiveConsole}) {
  const {formatMessage} = useIntl();
  const status = useIsOutputOn(output) ? messages.onStage : messages.current;
  const progress = useEngineValue(engine, ({fadeProgress}) => fadeProgress);
  return progress < 1 ? (
    <View style={styles.progress}>
      <ProgressBar
        label={formatMessage(messages.fadeProgress)}
        fraction={progress}
      />
    </View>
  ) : (
    <Badge label={formatMessage(status)} tone="accent" />
  );
}

const styles = StyleSheet.create({
  transport: {minHeight: 60},
  progress: {width: 64},
});
