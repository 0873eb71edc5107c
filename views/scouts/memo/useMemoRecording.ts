import {useCallback, useRef, useState} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import type {ScoutBlock} from '../../../domain/scout/records';
import type {TabReference} from '../../../domain/scout/scouts';
import {describeSaveError} from '../../../helpers/describeSaveError';
import {useActiveEffect} from '../../../helpers/navigation';
import {useShowToast} from '../../../helpers/toast';
import type {MemoRecording} from '../../../services/media/memos';
import {useServices} from '../../../services/useServices';
import {useAppDispatch} from '../../../store/hooks';
import {addMemo} from '../../../store/scouts/mediaThunks';
import {messages} from './messages';

interface RecordingOptions {
  tab: TabReference;
  onSaved: (memo: ScoutBlock) => void;
  /** Asks the caller to unmount. */
  onEnded: () => void;
}

/** Records while mounted and in the foreground. However it ends, the audio so far is saved as a memo. */
export function useMemoRecording(options: RecordingOptions) {
  const {formatMessage} = useIntl();
  const {haptics, lifecycle, memoRecorder} = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [{tab, onSaved, onEnded}] = useState(options);
  const hasStartedRef = useRef(false);
  const [progress, setProgress] = useState<{
    levels: number[];
    durationMs: number;
  }>();

  useActiveEffect(
    useCallback(() => {
      // Android may return to the foreground before it has rendered the unmount.
      if (hasStartedRef.current) {
        return;
      }
      hasStartedRef.current = true;
      const levels: number[] = [];
      let interruption: {error?: Error} | undefined;

      function showError(message: MessageDescriptor, error: unknown) {
        showToast({
          message: formatMessage(message, {reason: describeSaveError(error)}),
          isError: true,
        });
      }

      async function saveRecording(recording: MemoRecording) {
        try {
          onSaved(await dispatch(addMemo(tab, await recording.stop(), levels)));
        } catch (error) {
          showError(messages.saveFailed, error);
          return;
        }
        haptics.play(interruption ? 'warning' : 'success');
        if (interruption?.error) {
          showError(messages.endedEarly, interruption.error);
        } else if (interruption) {
          showToast({
            message: formatMessage(messages.interrupted),
            isError: true,
          });
        }
      }

      function interruptRecording(error?: Error) {
        interruption = {error};
        onEnded();
      }

      const started = memoRecorder
        .startRecording({
          onLevel(level, durationMs) {
            levels.push(level);
            setProgress({levels, durationMs});
          },
          onInterrupted: interruptRecording,
        })
        .catch(error => {
          showError(messages.recordFailed, error);
          onEnded();
        });

      return () => {
        if (!lifecycle.isForeground.getValue()) {
          interruptRecording();
        }
        started.then(recording => recording && saveRecording(recording));
      };
    }, [
      dispatch,
      formatMessage,
      haptics,
      lifecycle,
      memoRecorder,
      onEnded,
      onSaved,
      showToast,
      tab,
    ]),
  );
  return progress;
}
