import type {MemoPlayer} from '../../services/media/memos';
import {createObservable} from '../events/Observable';
import type {BlockOfKind} from './records';

const POSITION_INTERVAL_MS = 100;

type Memo = Pick<BlockOfKind<'memo'>, 'id' | 'filePath'>;

interface PlaybackState {
  memoId: string | null;
  positionMs: number;
  isPlaying: boolean;
}

const IDLE_STATE: PlaybackState = {
  memoId: null,
  positionMs: 0,
  isPlaying: false,
};

export type PlaybackController = ReturnType<typeof createPlaybackController>;

/** Plays one memo at a time, and remembers where it was paused. */
export function createPlaybackController(
  player: MemoPlayer,
  onError: (error: unknown) => void,
) {
  const state = createObservable(IDLE_STATE);
  let requestCount = 0;
  let stopOutput: (() => void) | undefined;

  function pause() {
    requestCount += 1;
    stopOutput?.();
    stopOutput = undefined;
    state.setValue({...state.getValue(), isPlaying: false});
  }

  function reset() {
    pause();
    state.setValue(IDLE_STATE);
  }

  async function playFrom(memo: Memo, startMs: number) {
    pause();
    const requestIndex = requestCount;
    const publishPosition = (positionMs: number) =>
      state.setValue({memoId: memo.id, positionMs, isPlaying: true});
    publishPosition(startMs);
    try {
      const playback = await player.startPlayback(memo.filePath, {
        startMs,
        onEnded: reset,
        onInterrupted: pause,
      });
      if (requestIndex !== requestCount) {
        await playback.stop();
        return;
      }
      const timer = setInterval(
        () => publishPosition(playback.getPositionMs()),
        POSITION_INTERVAL_MS,
      );
      stopOutput = () => {
        clearInterval(timer);
        playback.stop().catch(onError);
      };
    } catch (error) {
      reset();
      onError(error);
    }
  }

  return {
    state,
    pause,
    async togglePlayback(memo: Memo) {
      const {memoId, positionMs, isPlaying} = state.getValue();
      if (memoId === memo.id && isPlaying) {
        pause();
      } else {
        await playFrom(memo, memoId === memo.id ? positionMs : 0);
      }
    },
    async seekTo(memo: Memo, positionMs: number) {
      if (state.getValue().isPlaying) {
        await playFrom(memo, positionMs);
      } else {
        state.setValue({memoId: memo.id, positionMs, isPlaying: false});
      }
    },
  };
}
