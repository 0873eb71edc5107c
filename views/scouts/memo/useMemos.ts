import without from 'lodash-es/without';
import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {createObservable} from '../../../domain/events/Observable';
import {createPlaybackController} from '../../../domain/scout/playback';
import type {ScoutBlock} from '../../../domain/scout/records';
import {getErrorMessage} from '../../../domain/text/getErrorMessage';
import {useActiveEffect} from '../../../helpers/navigation';
import {useShowToast} from '../../../helpers/toast';
import {useServices} from '../../../services/useServices';
import {useAppDispatch} from '../../../store/hooks';
import {updateRecord} from '../../../store/records/thunks';
import {transcribeMemo} from '../../../store/scouts/mediaThunks';
import type {BlockHost} from '../blocks/BlockHost';
import {messages} from './messages';

/** The playback and transcription of one screen's memos. The result is stable. */
export function useMemos(): Pick<
  BlockHost,
  'playback' | 'transcribingIds' | 'startTranscription'
> {
  const {formatMessage} = useIntl();
  const {memoPlayer} = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  const [memos] = useState(() => {
    const transcribingIds = createObservable<readonly string[]>([]);

    async function startTranscription({id, body, markup}: ScoutBlock) {
      if (transcribingIds.getValue().includes(id)) {
        return;
      }
      transcribingIds.setValue([...transcribingIds.getValue(), id]);
      const failure = await dispatch(transcribeMemo(id));
      transcribingIds.setValue(without(transcribingIds.getValue(), id));
      // The card itself shows the outcome for a memo that had no transcript.
      if (body.trim() === '') {
        return;
      }
      showToast(
        failure
          ? {message: formatMessage(messages[failure]), isError: true}
          : {
              message: formatMessage(messages.replaced),
              onUndo: () =>
                dispatch(updateRecord('scoutBlocks', id, {body, markup})),
            },
      );
    }

    const playback = createPlaybackController(memoPlayer, error =>
      showToast({
        message: formatMessage(messages.playFailed, {
          reason: getErrorMessage(error),
        }),
        isError: true,
      }),
    );
    return {playback, transcribingIds, startTranscription};
  });

  useActiveEffect(useCallback(() => memos.playback.pause, [memos]));
  return memos;
}
