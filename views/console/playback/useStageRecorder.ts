import {useIntl} from 'react-intl';
import {
  hasUnpatchedLevels,
  recordLook,
} from '../../../domain/console/recording';
import type {Look} from '../../../domain/console/records';
import {useShowToast} from '../../../helpers/toast';
import {useServices} from '../../../services/useServices';
import type {Undo} from '../../../store/records/thunks';
import {messages} from '../messages';
import type {Workspace} from '../useWorkspace';

type SaveLook = (look: Look) => Undo;

/** Each returned function passes the stage to saveLook. */
export function useStageRecorder({engine, rig}: Workspace) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const showToast = useShowToast();

  function recordStage(name: string, saveLook: SaveLook, isUpdate: boolean) {
    const {state} = engine.snapshot.getValue();
    const onUndo = saveLook(recordLook(state, rig));
    const isPartial = hasUnpatchedLevels(state, rig);
    haptics.play('success');
    // A toast covers the grand master, so a complete new record only appears in its list.
    if (isPartial || isUpdate) {
      const message = isPartial ? messages.recordedInPart : messages.recorded;
      showToast({message: formatMessage(message, {name}), onUndo});
    }
  }

  return {
    createFromStage: (name: string, saveLook: SaveLook) =>
      recordStage(name, saveLook, false),
    updateFromStage: (name: string, saveLook: SaveLook) =>
      recordStage(name, saveLook, true),
  };
}
