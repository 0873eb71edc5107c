import {useCallback, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import type {TabReference} from '../../../domain/scout/scouts';
import {describeSaveError} from '../../../helpers/describeSaveError';
import {useActiveEffect} from '../../../helpers/navigation';
import {useShowToast} from '../../../helpers/toast';
import type {
  CameraControls,
  VideoRecording,
} from '../../../services/media/Camera';
import type {CapturedMedia} from '../../../services/media/MediaPicker';
import {useServices} from '../../../services/useServices';
import {useAppDispatch} from '../../../store/hooks';
import {addMedia} from '../../../store/scouts/mediaThunks';
import {messages} from './messages';

/** Takes photos and video with a CameraView, and adds each to tab. */
export function useCapture(tab: TabReference) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const cameraRef = useRef<CameraControls>(null);
  const videoRef = useRef<{
    recording: Promise<VideoRecording>;
    captured: Promise<void>;
  }>(null);
  const pendingSaveRef = useRef(Promise.resolve());
  const [activity, setActivity] = useState<'idle' | 'photo' | 'video'>('idle');
  const [isVisible, setIsVisible] = useState(false);
  const [addedIds, setAddedIds] = useState<string[]>([]);

  function showFailure(error: unknown) {
    haptics.play('warning');
    showToast({
      message: formatMessage(messages.saveFailed, {
        reason: describeSaveError(error),
      }),
      isError: true,
    });
  }

  /** Saving one at a time keeps the captures in order, and only one decoded photo in memory. */
  function queueSave(media: CapturedMedia) {
    pendingSaveRef.current = pendingSaveRef.current
      .then(() => dispatch(addMedia(tab, media)))
      .then(block => setAddedIds(ids => [...ids, block.id]), showFailure);
  }

  /** Resolves once the camera is free again. Resizing continues after that. */
  async function finishCapture(
    kind: CapturedMedia['kind'],
    capture: Promise<CapturedMedia>,
  ) {
    haptics.play('tick');
    setActivity(kind);
    try {
      queueSave(await capture);
    } catch (error) {
      showFailure(error);
    }
    videoRef.current = null;
    setActivity('idle');
  }

  const stopVideo = useCallback(async () => {
    const video = videoRef.current;
    videoRef.current = null;
    if (video) {
      // finishCapture reports a failure of the recording.
      await Promise.allSettled([
        video.recording.then(({stop}) => stop()),
        video.captured,
      ]);
    }
  }, []);

  useActiveEffect(
    useCallback(() => {
      setIsVisible(true);
      return () => {
        stopVideo();
        setIsVisible(false);
      };
    }, [stopVideo]),
  );

  return {
    cameraRef,
    activity,
    addedIds,
    isCameraActive: isVisible || activity !== 'idle',
    stopVideo,
    takePhoto() {
      if (cameraRef.current) {
        finishCapture('photo', cameraRef.current.takePhoto());
      }
    },
    startVideo() {
      if (cameraRef.current) {
        const recording = cameraRef.current.startVideo();
        videoRef.current = {
          recording,
          captured: finishCapture(
            'video',
            recording.then(({video}) => video),
          ),
        };
      }
    },
  };
}
