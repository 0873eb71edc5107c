import {act} from '@testing-library/react-native';
import {TranscriptionError} from '../../domain/scout/TranscriptionError';
import {FAKE_MEMO_DURATION_MS} from '../../test/fakes/media/memos';
import {
  fillField,
  flushUpdates,
  getVisibleScreen,
  press,
} from '../../test/launchApp';
import {buildMemo} from '../../test/scouts/buildScout';
import {openEditor} from '../../test/scouts/openEditor';

describe('camera', () => {
  test('stays open for repeated photos', async () => {
    const {listBlocks} = await openEditor({Kitchen: []});
    await press('Photo');

    await press('Take photo');
    await press('Take photo');

    expect(listBlocks()).toMatchObject([{kind: 'photo'}, {kind: 'photo'}]);
  });

  test('resizes one photo at a time', async () => {
    const {services} = await openEditor({Kitchen: []});
    const resizeSpy = jest
      .spyOn(services.imageProcessor, 'resizeImage')
      .mockReturnValue(new Promise(() => {}));
    await press('Photo');

    await press('Take photo');
    await press('Take photo');

    expect(resizeSpy).toHaveBeenCalledTimes(1);
  });

  test('saves the video when the app goes to the background', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    await press('Video');
    await press('Start recording');

    act(() => services.lifecycle.isForeground.setValue(false));
    await flushUpdates();

    expect(listBlocks()).toMatchObject([{kind: 'video', durationMs: 12_000}]);
  });

  test('links to Settings when the camera is denied', async () => {
    const {services} = await openEditor({Kitchen: []});
    services.permissions.deniedNames.add('camera');

    await press('Photo');
    await press('Open Settings');

    expect(services.links.openAppSettings).toHaveBeenCalled();
  });
});

describe('voice memo', () => {
  test('is saved and transcribed after a call interrupts it', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    await press('Memo');

    act(() => services.memoRecorder.listener!.onInterrupted());
    await flushUpdates();

    expect(listBlocks()).toMatchObject([
      {
        kind: 'memo',
        durationMs: FAKE_MEMO_DURATION_MS,
        body: 'the panel is in the basement',
      },
    ]);
  });

  test('is saved once, and does not restart, when the app goes to the background and returns', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    await press('Memo');

    // Android renders nothing between these two events.
    act(() => [false, true].forEach(services.lifecycle.isForeground.setValue));
    await flushUpdates();

    expect([listBlocks().length, services.memoRecorder.listener]).toEqual([
      1,
      null,
    ]);
  });

  test('shows the transcription failure, and accepts a typed transcript', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    services.transcriber.transcribeFile.mockRejectedValue(
      new TranscriptionError('unsupportedDevice'),
    );
    await press('Memo');
    await press('Stop and save');
    expect(getVisibleScreen().getByRole('alert')).toHaveTextContent(
      /needs Android 13/,
    );

    await press('Type it');
    await fillField('Transcript', 'No lift');

    expect(listBlocks()).toMatchObject([{kind: 'memo', body: 'No lift'}]);
  });

  test('stops playing when another screen opens', async () => {
    const {services} = await openEditor({Kitchen: [buildMemo()]});
    await press('Play memo');
    expect(services.memoPlayer.activePlaybacks.size).toBe(1);

    await press('Photo');

    expect(services.memoPlayer.activePlaybacks.size).toBe(0);
  });
});
