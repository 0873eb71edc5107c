import {useIntl} from 'react-intl';
import {
  hasUnpatchedLevels,
  recordLook,
} from '../../../domain/console/recording';
import type {Look} from '../../../domain/console/records';
import {useShowToast} from '../../../helpers/toast';
import type {Undo} from '../../../store/records/thunks';
import {messages} from '../messages';
import type {Workspace} from '../useWorkspace';

/** The returned function passes the stage to saveLook, and reports the result with an Undo. */
export function useStageRecorder({desk, rig}: Workspace) {
  const {formatMessage} = useIntl();
  const showToast = useShowToast();
  return function recordStage(name: string, saveLook: (look: Look) => Undo) {
    const {state} = desk.snapshot.getValue();
    showToast({
      message: formatMessage(
        hasUnpatchedLevels(state, rig)
          ? messages.recordedInPart
          : messages.recorded,
        {name},
      ),
      onUndo: saveLook(recordLook(state, rig)),
    });
  };
}
