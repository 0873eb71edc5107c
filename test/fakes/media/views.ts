import {createElement, useEffect, useImperativeHandle} from 'react';
import {createEmitter} from '../../../domain/events/Observable';
import {createTemporaryPath} from '../../../domain/files/paths';
import type {
  CameraViewProps,
  VideoViewProps,
} from '../../../services/media/Camera';
import type {DatePickerProps} from '../../../services/media/DatePicker';
import type {CapturedMedia} from '../../../services/media/MediaPicker';
import {useServices} from '../../../services/useServices';
import {writePhoto} from './images';

export function FakeCameraView({
  ref,
  isActive,
  onReadyChange,
}: CameraViewProps) {
  const {fileStore} = useServices();
  useEffect(() => onReadyChange(isActive), [isActive, onReadyChange]);
  useImperativeHandle(ref, () => ({
    takePhoto: () => writePhoto(fileStore),
    async startVideo() {
      const path = createTemporaryPath('mp4');
      await fileStore.writeFile(path, new Uint8Array(8));
      const finished = createEmitter<CapturedMedia>();
      return {
        video: new Promise(finished.subscribe),
        stop: async () =>
          finished.emit({kind: 'video', path, durationMs: 12_000}),
      };
    },
  }));
  return null;
}

export function FakeVideoView({path}: VideoViewProps) {
  return createElement('VideoView', {testID: `video:${path}`});
}

export function FakeDatePickerView(props: DatePickerProps) {
  return createElement('DatePicker', {...props, testID: 'date picker'});
}
