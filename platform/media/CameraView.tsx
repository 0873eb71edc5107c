import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../services/media/Camera';
import {useServices} from '../../services/useServices';
import {createCameraControls} from './cameraControls';

/** The library's device list is empty both while it loads and when there is no camera. */
const DEVICE_TIMEOUT_MS = 5000;

export function CameraView({
  ref,
  mode,
  isActive,
  isTorchOn,
  recordsAudio,
  onReadyChange,
  onError,
}: CameraViewProps) {
  const {fileStore} = useServices();
  const backDevice = useCameraDevice('back');
  const frontDevice = useCameraDevice('front');
  const device = backDevice ?? frontDevice;
  // iOS would otherwise write HEIC, which older Android devices cannot show.
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const videoOutput = useVideoOutput({
    enableAudio: recordsAudio,
    fileType: 'mp4',
  });
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(
    ref,
    () => createCameraControls(fileStore, photoOutput, videoOutput),
    [fileStore, photoOutput, videoOutput],
  );

  const reportMissingDevice = useEffectEvent(() =>
    onError(
      new Error(`No camera device was found within ${DEVICE_TIMEOUT_MS} ms`),
    ),
  );
  useEffect(() => {
    if (!device) {
      const timer = setTimeout(() => reportMissingDevice(), DEVICE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [device]);

  function changeRunning(nextIsRunning: boolean) {
    setIsRunning(nextIsRunning);
    onReadyChange(nextIsRunning);
  }

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={[mode === 'photo' ? photoOutput : videoOutput]}
      isActive={isActive}
      // Setting any torch mode fails without a torch or a running session.
      torchMode={device.hasTorch && isRunning ? torchMode : undefined}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      resizeMode="contain"
      onStarted={() => changeRunning(true)}
      onStopped={() => changeRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
