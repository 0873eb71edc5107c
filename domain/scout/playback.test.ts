import {createFakeMemoPlayer} from '../../test/fakes/media/memos';
import {createPlaybackController} from './playback';

const FIRST_MEMO = {id: 'first', filePath: 'files/first.wav'};
const SECOND_MEMO = {id: 'second', filePath: 'files/second.wav'};

jest.useFakeTimers();

function createController() {
  const player = createFakeMemoPlayer();
  const onError = jest.fn();
  const listStartTimes = () =>
    [...player.activePlaybacks].map(({startMs}) => startMs);
  return {
    player,
    onError,
    listStartTimes,
    ...createPlaybackController(player, onError),
  };
}

test('plays from the position that was chosen while paused', async () => {
  const controller = createController();
  await controller.seekTo(FIRST_MEMO, 5000);

  await controller.togglePlayback(FIRST_MEMO);

  expect(controller.listStartTimes()).toEqual([5000]);
});

test('replaces the output on a seek during playback', async () => {
  const controller = createController();
  await controller.togglePlayback(FIRST_MEMO);

  await controller.seekTo(FIRST_MEMO, 9000);

  expect(controller.listStartTimes()).toEqual([9000]);
});

test('plays only the later memo when two start together', async () => {
  const controller = createController();

  await Promise.all([
    controller.togglePlayback(FIRST_MEMO),
    controller.togglePlayback(SECOND_MEMO),
  ]);

  expect([
    controller.player.activePlaybacks.size,
    controller.state.getValue().memoId,
  ]).toEqual([1, 'second']);
});

test('reports a file that cannot be played, and stops', async () => {
  const controller = createController();
  const error = new Error('Failed to decode');
  jest.spyOn(controller.player, 'startPlayback').mockRejectedValue(error);

  await controller.togglePlayback(FIRST_MEMO);

  expect(controller.onError).toHaveBeenCalledWith(error);
  expect(controller.state.getValue().isPlaying).toBe(false);
});
