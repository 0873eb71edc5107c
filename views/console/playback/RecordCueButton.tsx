import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {CueSheet, type CueFields} from '../../../components/console/CueSheet';
import {useRecordingGuard} from '../../../components/output/outputGuards';
import type {Cue} from '../../../domain/console/records';
import {createRecordFields} from '../../../domain/records/StoredRecord';
import {saveCue} from '../../../store/console/thunks';
import {useAppDispatch} from '../../../store/hooks';
import {messages} from '../messages';
import type {WorkspaceProps} from '../useWorkspace';
import {useStageRecorder} from './useStageRecorder';

const DEFAULT_FADE_SECONDS = 3;

interface RecordCueButtonProps extends WorkspaceProps {
  showId: string;
  cues: Cue[];
  onRecorded: (cueId: string) => void;
}

export function RecordCueButton({
  workspace,
  showId,
  cues,
  onRecorded,
}: RecordCueButtonProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {createFromStage} = useStageRecorder(workspace);
  const guardRecording = useRecordingGuard(workspace.live.output);
  const [isOpen, setIsOpen] = useState(false);

  function recordCue({index, ...fields}: CueFields) {
    const cue = {...createRecordFields(), ...fields, showId, sortIndex: index};
    createFromStage(cue.name, look =>
      dispatch(saveCue({...cue, ...look}, index)),
    );
    onRecorded(cue.id);
  }

  return (
    <>
      <Button
        label={formatMessage(messages.recordCue)}
        onPress={guardRecording(() => setIsOpen(true))}
      />
      {isOpen && (
        <CueSheet
          title={formatMessage(messages.recordCue)}
          initialFields={{
            name: formatMessage(messages.cueName, {number: cues.length + 1}),
            fadeSeconds: DEFAULT_FADE_SECONDS,
            index: cues.length,
          }}
          cueCount={cues.length + 1}
          onSubmit={recordCue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
